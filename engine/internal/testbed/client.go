package testbed

import (
	"context"
	"fmt"
	"net"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.zx2c4.com/wireguard/device"
	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/adapters/gonet"
	"gvisor.dev/gvisor/pkg/tcpip/network/ipv4"
	"gvisor.dev/gvisor/pkg/tcpip/stack"
	"gvisor.dev/gvisor/pkg/tcpip/transport/tcp"

	"tetherline/engine/internal/tunnel"
)

// A Client is a device that runs wireguard-go.
type Client struct {
	// Peer is what Engine.SetPeers sends for this client. Editing it does not
	// change the device.
	Peer tunnel.PeerConfig

	t     testing.TB
	stack *clientStack
	bind  *clientBind
}

// AddClient starts a client and adds it to the enabled peers.
func (e *Engine) AddClient() *Client {
	e.t.Helper()
	return e.enableClient(e.NewClient())
}

// AddNestedClient is AddClient for a client whose WireGuard packets travel
// through outer's tunnel.
func (e *Engine) AddNestedClient(outer *Client) *Client {
	e.t.Helper()
	return e.enableClient(e.startClient(outer.ListenUDP(), translateAddress(e.getEndpoint(), publicPrefix)))
}

func (e *Engine) enableClient(client *Client) *Client {
	e.t.Helper()
	e.Config.Peers = append(e.Config.Peers, client.Peer)
	e.sendPeers()
	return client
}

// NewClient starts a client that the engine does not know yet.
func (e *Engine) NewClient() *Client {
	e.t.Helper()
	socket := ListenUDP(e.t, 1)
	require.NoError(e.t, socket.SetReadBuffer(4<<20))
	return e.startClient(socket, e.getEndpoint())
}

func (e *Engine) getEndpoint() netip.AddrPort {
	return netip.AddrPortFrom(e.Config.ListenAddress, e.Config.ListenPort)
}

func (e *Engine) startClient(socket net.PacketConn, endpoint netip.AddrPort) *Client {
	e.t.Helper()
	e.clientNumber++
	address := netip.AddrFrom4([4]byte{10, 66, 0, e.clientNumber})
	privateKey, serverKey := GenerateKey(), e.Config.PrivateKey.DerivePublicKey()
	c := &Client{
		Peer: tunnel.PeerConfig{
			ID:            fmt.Sprintf("client-%d", e.clientNumber),
			PublicKey:     privateKey.DerivePublicKey(),
			PresharedKey:  new(GenerateKey()),
			TunnelAddress: address,
		},
		t:     e.t,
		stack: newClientStack(e.t, address),
		bind:  &clientBind{socket: socket},
	}
	wireGuard := device.NewDevice(c.stack, c.bind, device.NewLogger(device.LogLevelSilent, ""))
	e.t.Cleanup(wireGuard.Close)
	require.NoError(e.t, wireGuard.IpcSet(fmt.Sprintf(
		"private_key=%x\npublic_key=%x\npreshared_key=%x\nendpoint=%s\nallowed_ip=0.0.0.0/0\nallowed_ip=::/0\n",
		privateKey[:], serverKey[:], c.Peer.PresharedKey[:], endpoint)))
	require.NoError(e.t, wireGuard.Up())
	return c
}

// SetLoss makes the client's link lose the packets that shouldDrop selects.
func (c *Client) SetLoss(shouldDrop DropFunc) {
	c.bind.shouldDrop.Store(&shouldDrop)
}

// LeaveGroup makes the client's link lose every packet.
func (c *Client) LeaveGroup() {
	c.SetLoss(func() bool { return true })
}

// IgnorePackets makes the client's operating system drop every packet, while
// its WireGuard session stays up.
func (c *Client) IgnorePackets() {
	require.Nil(c.t, c.stack.DisableNIC(clientNICID))
}

// CountSentMessages returns the number of WireGuard messages sent.
func (c *Client) CountSentMessages() int { return int(c.bind.sentCount.Load()) }

// CountReceivedMessages returns the number of WireGuard messages received.
func (c *Client) CountReceivedMessages() int { return int(c.bind.receivedCount.Load()) }

// CountReceivedPackets returns the number of IP packets out of the tunnel.
func (c *Client) CountReceivedPackets() int { return int(c.stack.receivedCount.Load()) }

// SendPacket sends any IP packet through the tunnel.
func (c *Client) SendPacket(packet []byte) {
	c.stack.sendPacket(packet)
}

func toFullAddress(address netip.AddrPort) tcpip.FullAddress {
	return tcpip.FullAddress{Addr: tcpip.AddrFrom4(address.Addr().As4()), Port: address.Port()}
}

// TryDialTCP connects to destination from sourcePort, or from any port if that
// is 0. It may be called from any goroutine.
func (c *Client) TryDialTCP(sourcePort uint16, destination netip.AddrPort) (*gonet.TCPConn, error) {
	ctx, cancel := context.WithTimeout(c.t.Context(), Timeout)
	defer cancel()
	var source tcpip.FullAddress
	if sourcePort != 0 {
		source = toFullAddress(netip.AddrPortFrom(c.Peer.TunnelAddress, sourcePort))
	}
	conn, err := gonet.DialTCPWithBind(ctx, c.stack.Stack, source, toFullAddress(destination), ipv4.ProtocolNumber)
	if err != nil {
		return nil, err
	}
	return conn, conn.SetDeadline(time.Now().Add(Timeout))
}

// DialTCP connects to destination, or fails the test.
func (c *Client) DialTCP(destination netip.AddrPort) *gonet.TCPConn {
	c.t.Helper()
	conn, err := c.TryDialTCP(0, destination)
	require.NoError(c.t, err)
	return conn
}

// ResetTCP aborts one of the client's connections with RST.
func (c *Client) ResetTCP(conn *gonet.TCPConn) {
	local := toFullAddress(conn.LocalAddr().(*net.TCPAddr).AddrPort())
	remote := toFullAddress(conn.RemoteAddr().(*net.TCPAddr).AddrPort())
	id := stack.TransportEndpointID{LocalAddress: local.Addr, LocalPort: local.Port, RemoteAddress: remote.Addr, RemotePort: remote.Port}
	c.stack.FindTransportEndpoint(ipv4.ProtocolNumber, tcp.ProtocolNumber, id, clientNICID).Abort()
}

// ListenUDP opens a socket on a new port of the client.
func (c *Client) ListenUDP() *gonet.UDPConn {
	c.t.Helper()
	socket, err := gonet.DialUDP(c.stack.Stack, &tcpip.FullAddress{}, nil, ipv4.ProtocolNumber)
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = socket.Close() })
	return socket
}
