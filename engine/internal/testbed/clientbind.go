package testbed

import (
	"net"
	"net/netip"
	"sync/atomic"

	"golang.zx2c4.com/wireguard/conn"
)

// A DropFunc decides whether the link loses its next packet. It is called for
// both directions, concurrently.
type DropFunc func() bool

// A clientBind is a conn.Bind over any socket, with simulated loss.
type clientBind struct {
	socket        net.PacketConn
	isOpen        atomic.Bool
	shouldDrop    atomic.Pointer[DropFunc]
	sentCount     atomic.Int64
	receivedCount atomic.Int64
}

func (b *clientBind) Open(uint16) ([]conn.ReceiveFunc, uint16, error) {
	b.isOpen.Store(true)
	return []conn.ReceiveFunc{b.receivePacket}, 0, nil
}

func (b *clientBind) Close() error {
	if !b.isOpen.Load() {
		return nil
	}
	return b.socket.Close()
}

func (b *clientBind) isNextPacketLost() bool {
	shouldDrop := b.shouldDrop.Load()
	return shouldDrop != nil && (*shouldDrop)()
}

func (b *clientBind) receivePacket(buffers [][]byte, sizes []int, endpoints []conn.Endpoint) (int, error) {
	for {
		size, sender, err := b.socket.ReadFrom(buffers[0])
		if err != nil {
			return 0, net.ErrClosed
		}
		if !b.isNextPacketLost() {
			b.receivedCount.Add(1)
			sizes[0], endpoints[0] = size, &conn.StdNetEndpoint{AddrPort: sender.(*net.UDPAddr).AddrPort()}
			return 1, nil
		}
	}
}

func (b *clientBind) Send(buffers [][]byte, endpoint conn.Endpoint) error {
	destination := net.UDPAddrFromAddrPort(endpoint.(*conn.StdNetEndpoint).AddrPort)
	for _, buffer := range buffers {
		if b.isNextPacketLost() {
			continue
		}
		if _, err := b.socket.WriteTo(buffer, destination); err != nil {
			return err
		}
		b.sentCount.Add(1)
	}
	return nil
}

func (*clientBind) ParseEndpoint(text string) (conn.Endpoint, error) {
	address, err := netip.ParseAddrPort(text)
	return &conn.StdNetEndpoint{AddrPort: address}, err
}

func (*clientBind) SetMark(uint32) error { return nil }
func (*clientBind) BatchSize() int       { return 1 }
