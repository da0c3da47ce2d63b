//go:build !linux

package tunnel

import (
	"net"
	"net/netip"
)

// A batchIO moves one datagram at a time on the systems that run the engine
// only for development. batch_linux.go states the contract.
type batchIO struct {
	socket *net.UDPConn
}

func newBatchIO(socket *net.UDPConn) *batchIO {
	return &batchIO{socket: socket}
}

func (b *batchIO) receive(buffers [][]byte, handle func(index, size int, source netip.AddrPort)) (int, error) {
	size, source, err := b.socket.ReadFromUDPAddrPort(buffers[0])
	if err != nil {
		return 0, err
	}
	handle(0, size, source)
	return 1, nil
}

func (b *batchIO) send(buffers [][]byte, destination netip.AddrPort) (int, error) {
	if _, err := b.socket.WriteToUDPAddrPort(buffers[0], destination); err != nil {
		return 0, err
	}
	return 1, nil
}
