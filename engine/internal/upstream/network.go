// Package upstream opens sockets on the phone's own network.
package upstream

import (
	"context"
	"errors"
	"net"
	"net/netip"
	"syscall"
	"time"

	"golang.org/x/sys/unix"
)

// A Network opens the upstream side of flows. It applies no policy: the caller
// decides which destinations are allowed.
type Network interface {
	// DialTCP connects to destination, or fails when ctx ends.
	DialTCP(ctx context.Context, destination netip.AddrPort) (*Stream, error)

	// ListenUDP opens a socket on an ephemeral port.
	ListenUDP() (DatagramSocket, error)

	// IsLocalAddress reports whether address is assigned to this host now. It
	// returns an error if it cannot tell.
	IsLocalAddress(address netip.Addr) (bool, error)
}

// SystemNetwork is the Network of the operating system's default route.
type SystemNetwork struct{}

// udpReadBufferSize holds the datagrams that arrive between two wakeups.
const udpReadBufferSize = 512 << 10

// Each keepalive probe wakes the cellular radio, so probes are far less
// frequent than Go's default of 15 s.
var dialer = net.Dialer{Control: limitUnsentData, KeepAliveConfig: net.KeepAliveConfig{
	Enable:   true,
	Idle:     2 * time.Minute,
	Interval: 30 * time.Second,
	Count:    4,
}}

// maxUnsentSize keeps an upload's progress, as the client sees it, close to
// what has left the phone. The kernel would otherwise accept megabytes.
const maxUnsentSize = 256 << 10

func limitUnsentData(_, _ string, rawConn syscall.RawConn) error {
	return rawConn.Control(func(descriptor uintptr) {
		// A flow works without the option.
		_ = unix.SetsockoptInt(int(descriptor), unix.IPPROTO_TCP, unix.TCP_NOTSENT_LOWAT, maxUnsentSize)
	})
}

// DialTCP implements Network.
func (SystemNetwork) DialTCP(ctx context.Context, destination netip.AddrPort) (*Stream, error) {
	// Dialer.DialTCP would bind first, and so take a port that no other flow can
	// share until its TIME-WAIT ends.
	conn, err := dialer.DialContext(ctx, "tcp4", destination.String())
	if err != nil {
		return nil, err
	}
	return newStream(conn.(*net.TCPConn))
}

// ListenUDP implements Network.
func (SystemNetwork) ListenUDP() (DatagramSocket, error) {
	conn, err := net.ListenUDP("udp4", nil)
	if err != nil {
		return nil, err
	}
	// The system may grant less, which costs only packets in a burst.
	_ = conn.SetReadBuffer(udpReadBufferSize)
	return newUDPSocket(conn)
}

// IsLocalAddress implements Network. Android denies apps the interface list,
// so it tests whether a socket can be bound to address.
func (SystemNetwork) IsLocalAddress(address netip.Addr) (bool, error) {
	descriptor, err := syscall.Socket(syscall.AF_INET, syscall.SOCK_DGRAM, 0)
	if err != nil {
		return false, err
	}
	defer syscall.Close(descriptor)

	err = syscall.Bind(descriptor, &syscall.SockaddrInet4{Addr: address.As4()})
	if errors.Is(err, syscall.EADDRNOTAVAIL) {
		return false, nil
	}
	return err == nil, err
}
