package tunnel

import (
	"context"
	"errors"
	"net"
	"net/netip"
	"syscall"
	"time"
)

const (
	// Android assigns the group owner's address after it reports the group.
	listenRetryTimeout  = 3 * time.Second
	listenRetryInterval = 50 * time.Millisecond

	// All peers share the socket. Large buffers absorb Wi-Fi's bursts, and keep
	// the packets queued for a sleeping client from blocking the others.
	socketBufferSize = 4 << 20
)

// listenWithRetry binds a UDP socket to address only, waiting for the address
// to be assigned.
func listenWithRetry(ctx context.Context, address netip.AddrPort) (*net.UDPConn, error) {
	ctx, cancel := context.WithTimeout(ctx, listenRetryTimeout)
	defer cancel()
	for {
		socket, err := net.ListenUDP("udp4", net.UDPAddrFromAddrPort(address))
		if err == nil {
			// The system may grant less, which costs only throughput.
			_ = socket.SetReadBuffer(socketBufferSize)
			_ = socket.SetWriteBuffer(socketBufferSize)
			return socket, nil
		}
		if !errors.Is(err, syscall.EADDRNOTAVAIL) {
			return nil, err
		}
		select {
		case <-time.After(listenRetryInterval):
		case <-ctx.Done():
			return nil, err
		}
	}
}
