package tunnel

import (
	"errors"
	"log"
	"strings"
	"sync/atomic"
	"syscall"
	"time"

	"golang.org/x/time/rate"
	"golang.zx2c4.com/wireguard/device"
)

// ipv6DropMessage is wireguard-go's only report of an IPv6 packet, which its
// allowed-IPs filter drops before the forwarder could count it.
const ipv6DropMessage = "IPv6 packet with disallowed source address"

// newDeviceLogger returns a logger that counts IPv6 packets and prints at most
// one error every ten seconds. Of an error's arguments it prints only system
// error numbers, because the others hold keys and addresses.
func newDeviceLogger(ipv6PacketCount *atomic.Uint64) *device.Logger {
	throttle := &rate.Sometimes{Interval: 10 * time.Second}
	return &device.Logger{
		Verbosef: func(format string, _ ...any) {
			if strings.HasPrefix(format, ipv6DropMessage) {
				ipv6PacketCount.Add(1)
			}
		},
		Errorf: func(format string, arguments ...any) {
			throttle.Do(func() { log.Printf("wireguard: "+format, redactArguments(arguments)...) })
		},
	}
}

func redactArguments(arguments []any) []any {
	redacted := make([]any, len(arguments))
	for index, argument := range arguments {
		redacted[index] = "[redacted]"
		if err, ok := argument.(error); ok {
			if errno, ok := errors.AsType[syscall.Errno](err); ok {
				redacted[index] = errno
			}
		}
	}
	return redacted
}
