package upstream

import (
	"errors"
	"net"
	"net/netip"
	"syscall"
)

// A DatagramSocket is an unconnected upstream UDP socket.
type DatagramSocket interface {
	// Send sends payload without blocking. A datagram that the kernel does not
	// accept is lost, as on any network.
	Send(payload []byte, destination netip.AddrPort)

	// Receive calls handle for each datagram until the socket is closed or
	// fails. The payload is valid only during the call.
	Receive(handle func(payload []byte, source netip.AddrPort))

	// Close releases the socket and makes Receive return. It must not be
	// called from handle.
	Close()
}

type udpSocket struct {
	conn    *net.UDPConn
	rawConn syscall.RawConn
}

func newUDPSocket(conn *net.UDPConn) (DatagramSocket, error) {
	rawConn, err := conn.SyscallConn()
	if err != nil {
		return nil, errors.Join(err, conn.Close())
	}
	return &udpSocket{conn: conn, rawConn: rawConn}, nil
}

func (s *udpSocket) Send(payload []byte, destination netip.AddrPort) {
	_ = s.rawConn.Control(func(descriptor uintptr) {
		address := syscall.SockaddrInet4{Addr: destination.Addr().As4(), Port: int(destination.Port())}
		_ = syscall.Sendto(int(descriptor), payload, 0, &address)
	})
}

func (s *udpSocket) Receive(handle func(payload []byte, source netip.AddrPort)) {
	var receiveErr error
	receiveWhenReadable := func(descriptor uintptr) bool {
		receiveErr = receiveDatagram(int(descriptor), handle)
		return !errors.Is(receiveErr, syscall.EAGAIN)
	}
	for {
		if err := s.rawConn.Read(receiveWhenReadable); err != nil || receiveErr != nil {
			return
		}
	}
}

func receiveDatagram(descriptor int, handle func(payload []byte, source netip.AddrPort)) error {
	scratch := readBuffers.Get().(*readBuffer)
	defer readBuffers.Put(scratch)

	size, sender, err := syscall.Recvfrom(descriptor, scratch[:], 0)
	if err != nil {
		return err
	}
	if source, ok := sender.(*syscall.SockaddrInet4); ok {
		handle(scratch[:size], netip.AddrPortFrom(netip.AddrFrom4(source.Addr), uint16(source.Port)))
	}
	return nil
}

func (s *udpSocket) Close() {
	_ = s.conn.Close()
}
