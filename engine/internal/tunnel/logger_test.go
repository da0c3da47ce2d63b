package tunnel

import (
	"fmt"
	"net"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestLogKeepsOnlyTheSystemError(t *testing.T) {
	sendErr := &net.OpError{Op: "write", Addr: &net.UDPAddr{IP: net.IPv4(192, 168, 49, 7)}, Err: syscall.ENETUNREACH}

	line := fmt.Sprintf("%v: %v", redactArguments([]any{"peer(AbCd…WxYz)", sendErr})...)

	require.Equal(t, "[redacted]: network is unreachable", line)
}
