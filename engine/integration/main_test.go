// Package integration_test drives the whole engine through its protocol, with
// real WireGuard clients.
package integration_test

import (
	"bytes"
	"crypto/rand"
	"io"
	"net"
	"net/netip"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
	"gvisor.dev/gvisor/pkg/tcpip/adapters/gonet"

	"tetherline/engine/internal/forward"
	"tetherline/engine/internal/testbed"
	"tetherline/engine/internal/testpacket"
)

func TestMain(m *testing.M) {
	testbed.RunMain(m)
}

// startWithClient marks t as parallel and returns an engine with one client.
func startWithClient(t *testing.T, changeLimits ...func(*forward.Limits)) (*testbed.Engine, *testbed.Client) {
	t.Helper()
	t.Parallel()
	engine := testbed.StartEngine(t, changeLimits...)
	return engine, engine.AddClient()
}

// openFlow returns both ends of a new TCP flow.
func openFlow(t *testing.T, client *testbed.Client) (clientConn *gonet.TCPConn, serverConn *net.TCPConn) {
	t.Helper()
	accepted := make(chan *net.TCPConn, 1)
	clientConn = client.DialTCP(testbed.StartTCPServer(t, func(conn *net.TCPConn) { accepted <- conn }))
	serverConn = testbed.ReceiveValue(t, accepted)
	t.Cleanup(func() { _ = serverConn.Close() })
	requireTransfer(t, serverConn, clientConn, 1)
	return clientConn, serverConn
}

func generatePayload(size int) []byte {
	payload := make([]byte, size)
	_, _ = rand.Read(payload)
	return payload
}

// requireTransfer sends size random bytes and requires them to arrive intact.
func requireTransfer(t *testing.T, sender io.Writer, receiver io.Reader, size int) {
	t.Helper()
	payload := generatePayload(size)
	writeErr := make(chan error, 1)
	go func() {
		_, err := sender.Write(payload)
		writeErr <- err
	}()
	requireReceived(t, receiver, payload)
	require.NoError(t, testbed.ReceiveValue(t, writeErr))
}

func requireReceived(t *testing.T, receiver io.Reader, expected []byte) {
	t.Helper()
	received := make([]byte, len(expected))
	_, err := io.ReadFull(receiver, received)
	require.NoError(t, err)
	require.True(t, bytes.Equal(expected, received), "received bytes differ from sent bytes")
}

// requireTCPEcho requires that client can open a new flow. Packets are handled
// in order, so it also shows that the engine has handled the earlier ones.
func requireTCPEcho(t *testing.T, client *testbed.Client) {
	t.Helper()
	conn := client.DialTCP(testbed.StartTCPEchoServer(t))
	defer conn.Close()
	requireTransfer(t, conn, conn, 100)
}

func requireUDPEcho(t *testing.T, socket net.PacketConn, echoServer netip.AddrPort, size int) {
	t.Helper()
	payload := generatePayload(size)
	testbed.SendDatagram(t, socket, payload, echoServer)
	received, sender := testbed.ReceiveDatagram(t, socket)
	require.Equal(t, payload, received)
	require.Equal(t, echoServer, sender)
}

func requireClientReset(t *testing.T, clientConn io.Reader) {
	t.Helper()
	_, err := io.Copy(io.Discard, clientConn)
	require.ErrorContains(t, err, "connection reset")
}

func requireServerReset(t *testing.T, serverConn io.Reader) {
	t.Helper()
	_, err := io.Copy(io.Discard, serverConn)
	require.ErrorIs(t, err, syscall.ECONNRESET)
}

func requireRefused(t *testing.T, client *testbed.Client, destination netip.AddrPort) {
	t.Helper()
	_, err := client.TryDialTCP(0, destination)
	require.ErrorContains(t, err, "connection was refused")
}

func getSourceAddress(client *testbed.Client, port uint16) netip.AddrPort {
	return netip.AddrPortFrom(client.Peer.TunnelAddress, port)
}

// openHalfOpenFlow returns the server's end of a flow whose client never sends
// the handshake's last ACK.
func openHalfOpenFlow(t *testing.T, client *testbed.Client) *net.TCPConn {
	t.Helper()
	client.IgnorePackets()
	accepted := make(chan *net.TCPConn, 1)
	server := testbed.StartTCPServer(t, func(conn *net.TCPConn) { accepted <- conn })
	client.SendPacket(testpacket.BuildSYN(getSourceAddress(client, 40000), server))
	serverConn := testbed.ReceiveValue(t, accepted)
	t.Cleanup(func() { _ = serverConn.Close() })
	testbed.WaitUntil(t, "the SYN-ACK has arrived", func() bool { return client.CountReceivedPackets() > 0 })
	return serverConn
}

func getServerPort(port uint16) netip.AddrPort {
	return netip.AddrPortFrom(testbed.ServerAddress, port)
}
