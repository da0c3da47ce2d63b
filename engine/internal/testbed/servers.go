package testbed

import (
	"io"
	"net"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func getLoopbackAddress(hostNumber byte) netip.AddrPort {
	return netip.AddrPortFrom(netip.AddrFrom4([4]byte{127, 0, 0, hostNumber}), 0)
}

// StartTCPServer calls handle for each connection, in its own goroutine, and
// returns the address at which clients reach the server.
func StartTCPServer(t testing.TB, handle func(conn *net.TCPConn)) netip.AddrPort {
	t.Helper()
	listener, err := net.ListenTCP("tcp4", net.TCPAddrFromAddrPort(getLoopbackAddress(1)))
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for {
			conn, err := listener.AcceptTCP()
			if err != nil {
				return
			}
			_ = conn.SetDeadline(time.Now().Add(Timeout))
			go handle(conn)
		}
	}()
	return translateAddress(listener.Addr().(*net.TCPAddr).AddrPort(), publicPrefix)
}

// StartTCPEchoServer returns the address of a server that echoes until EOF.
func StartTCPEchoServer(t testing.TB) netip.AddrPort {
	t.Helper()
	return StartTCPServer(t, func(conn *net.TCPConn) {
		defer conn.Close()
		_, _ = io.Copy(conn, conn)
	})
}

// StartBulkDataServer returns the address of a server that writes until its
// connection fails.
func StartBulkDataServer(t testing.TB) netip.AddrPort {
	t.Helper()
	chunk := make([]byte, 32<<10)
	return StartTCPServer(t, func(conn *net.TCPConn) {
		defer conn.Close()
		_ = conn.SetWriteBuffer(len(chunk))
		for {
			if _, err := conn.Write(chunk); err != nil {
				return
			}
		}
	})
}

// A UDPServer is a loopback socket that clients reach at Address.
type UDPServer struct {
	*net.UDPConn
	Address netip.AddrPort
}

// ListenUDP opens a socket on 127.0.0.hostNumber.
func ListenUDP(t testing.TB, hostNumber byte) *UDPServer {
	t.Helper()
	conn, err := net.ListenUDP("udp4", net.UDPAddrFromAddrPort(getLoopbackAddress(hostNumber)))
	require.NoError(t, err)
	t.Cleanup(func() { _ = conn.Close() })
	return &UDPServer{UDPConn: conn, Address: translateAddress(conn.LocalAddr().(*net.UDPAddr).AddrPort(), publicPrefix)}
}

// StartUDPEchoServer returns the address of a server that echoes datagrams.
func StartUDPEchoServer(t testing.TB) netip.AddrPort {
	t.Helper()
	server := ListenUDP(t, 1)
	go func() {
		buffer := make([]byte, maxDatagramSize)
		for {
			size, sender, err := server.ReadFromUDPAddrPort(buffer)
			if err != nil {
				return
			}
			_, _ = server.WriteToUDPAddrPort(buffer[:size], sender)
		}
	}()
	return server.Address
}

const maxDatagramSize = 1 << 16

// SendDatagram sends payload from a client's or a server's socket.
func SendDatagram(t testing.TB, socket net.PacketConn, payload []byte, destination netip.AddrPort) {
	t.Helper()
	_, err := socket.WriteTo(payload, net.UDPAddrFromAddrPort(destination))
	require.NoError(t, err)
}

// ReceiveDatagram returns the next datagram on socket, or fails the test.
func ReceiveDatagram(t testing.TB, socket net.PacketConn) (payload []byte, sender netip.AddrPort) {
	t.Helper()
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(Timeout)))
	buffer := make([]byte, maxDatagramSize)
	size, address, err := socket.ReadFrom(buffer)
	require.NoError(t, err)
	return buffer[:size], address.(*net.UDPAddr).AddrPort()
}
