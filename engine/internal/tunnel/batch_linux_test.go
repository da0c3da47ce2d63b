package tunnel

import (
	"net"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

func listenOnLoopback(t *testing.T) (*batchIO, netip.AddrPort) {
	t.Helper()
	socket, err := net.ListenUDP("udp4", &net.UDPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	t.Cleanup(func() { _ = socket.Close() })
	return newBatchIO(socket), socket.LocalAddr().(*net.UDPAddr).AddrPort()
}

func TestOneCallSendsAWholeBatchInOrder(t *testing.T) {
	sender, senderAddress := listenOnLoopback(t)
	receiver, receiverAddress := listenOnLoopback(t)

	sentCount, err := sender.send([][]byte{[]byte("a"), []byte("bc"), []byte("def")}, receiverAddress)

	require.NoError(t, err)
	require.Equal(t, 3, sentCount)
	var payloads []string
	buffers := [][]byte{make([]byte, 8), make([]byte, 8)}
	for len(payloads) < sentCount {
		_, err := receiver.receive(buffers, func(index, size int, source netip.AddrPort) {
			require.Equal(t, senderAddress, source)
			payloads = append(payloads, string(buffers[index][:size]))
		})
		require.NoError(t, err)
	}
	require.Equal(t, []string{"a", "bc", "def"}, payloads)
}
