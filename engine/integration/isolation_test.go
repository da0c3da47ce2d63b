package integration_test

import (
	"net"
	"net/netip"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
	"gvisor.dev/gvisor/pkg/tcpip/header"

	"tetherline/engine/internal/testbed"
	"tetherline/engine/internal/testpacket"
	"tetherline/engine/internal/tunnel"
)

// requireBlocked requires that a SYN and a datagram to destination are counted
// and never reach the engine's Network.
func requireBlocked(t *testing.T, engine *testbed.Engine, client *testbed.Client, destination netip.AddrPort) {
	t.Helper()
	expectedCount := engine.GetStats().Drops.BlockedDestinationCount + 2

	client.SendPacket(testpacket.BuildSYN(getSourceAddress(client, 40000), destination))
	client.SendPacket(testpacket.BuildUDP(getSourceAddress(client, 40000), destination, nil))

	testbed.WaitUntil(t, "both packets to "+destination.String()+" are counted", func() bool {
		return engine.GetStats().Drops.BlockedDestinationCount == expectedCount
	})
	require.NotContains(t, engine.Network.ListDestinations(), destination)
}

func TestBlockedRangesAreNeverDialled(t *testing.T) {
	engine, client := startWithClient(t)
	for _, address := range []string{
		"0.0.0.0", "0.1.2.3", "127.0.0.1", "127.255.0.1", "169.254.1.1", "224.0.0.251", "239.255.255.250",
		"255.255.255.255", "10.66.0.0", "10.66.0.1", "10.66.0.200", "10.66.0.255",
	} {
		requireBlocked(t, engine, client, netip.AddrPortFrom(netip.MustParseAddr(address), 8080))
	}
}

func TestPhoneAddressAssignedAfterStartIsBlocked(t *testing.T) {
	engine, client := startWithClient(t)
	phoneAddress := netip.MustParseAddr("192.168.1.23")
	requireRefused(t, client, netip.AddrPortFrom(phoneAddress, 80))

	engine.Network.AddLocalAddress(phoneAddress)

	requireBlocked(t, engine, client, netip.AddrPortFrom(phoneAddress, 8080))
}

func TestPrivateAddressOnUpstreamNetworkIsDialled(t *testing.T) {
	engine, client := startWithClient(t)
	printer := netip.MustParseAddrPort("192.168.1.50:631")

	requireRefused(t, client, printer)

	require.Contains(t, engine.Network.ListDestinations(), printer)
}

func TestClientCannotReachAnotherClient(t *testing.T) {
	engine, client := startWithClient(t)
	otherClient := engine.AddClient()
	socket, echoServer := otherClient.ListenUDP(), testbed.StartUDPEchoServer(t)
	requireUDPEcho(t, socket, echoServer, 1)

	requireBlocked(t, engine, client, getSourceAddress(otherClient, 8080))

	requireUDPEcho(t, socket, echoServer, 1)
	require.Equal(t, 2, otherClient.CountReceivedPackets())
}

func TestClientCannotUseAnotherClientsSourceAddress(t *testing.T) {
	engine, client := startWithClient(t)
	otherClient := engine.AddClient()
	server := testbed.ListenUDP(t, 1)

	client.SendPacket(testpacket.BuildUDP(getSourceAddress(otherClient, 5000), server.Address, []byte("spoofed")))
	client.SendPacket(testpacket.BuildUDP(getSourceAddress(client, 5000), server.Address, []byte("own")))

	payload, _ := testbed.ReceiveDatagram(t, server)
	require.Equal(t, "own", string(payload))
	require.Zero(t, engine.GetPeerStats(otherClient).OpenFlows)
}

// sendFirstDatagram returns once client has started a handshake, and a later
// client has completed one and been served.
func sendFirstDatagram(t *testing.T, engine *testbed.Engine, client *testbed.Client) (destination netip.AddrPort) {
	t.Helper()
	destination = testbed.StartUDPEchoServer(t)
	testbed.SendDatagram(t, client.ListenUDP(), nil, destination)
	testbed.WaitUntil(t, "the handshake is sent", func() bool { return client.CountSentMessages() > 0 })
	requireTCPEcho(t, engine.AddClient())
	return destination
}

func TestClientWithWrongKeyGetsNoReply(t *testing.T) {
	engine, client := startWithClient(t)
	client.Peer.PublicKey = testbed.GenerateKey()
	engine.SetPeers(client)

	destination := sendFirstDatagram(t, engine, client)

	require.Zero(t, client.CountReceivedMessages())
	require.NotContains(t, engine.Network.ListDestinations(), destination)
}

func TestClientWithWrongPresharedKeyGetsNoSession(t *testing.T) {
	engine, client := startWithClient(t)
	client.Peer.PresharedKey = new(testbed.GenerateKey())
	engine.SetPeers(client)

	destination := sendFirstDatagram(t, engine, client)

	require.Nil(t, engine.GetPeerStats(client).LastHandshakeAt)
	require.NotContains(t, engine.Network.ListDestinations(), destination)
}

func TestDisabledClientGetsNoReply(t *testing.T) {
	engine, client := startWithClient(t)
	engine.SetPeers()

	destination := sendFirstDatagram(t, engine, client)

	require.Zero(t, client.CountReceivedMessages())
	require.NotContains(t, engine.Network.ListDestinations(), destination)
}

func TestInboundConnectionToAFlowsExternalPortIsRefused(t *testing.T) {
	_, client := startWithClient(t)
	_, serverConn := openFlow(t, client)

	_, err := net.Dial("tcp4", serverConn.RemoteAddr().String())

	require.ErrorIs(t, err, syscall.ECONNREFUSED)
}

func TestICMPAndIPv6AndOtherProtocolsAreDroppedAndCounted(t *testing.T) {
	engine, client := startWithClient(t)
	source, echoServer := client.Peer.TunnelAddress, testbed.StartUDPEchoServer(t)
	echoRequest := []byte{byte(header.ICMPv4Echo), 0, 0xf7, 0xff, 0, 0, 0, 0}
	const greProtocolNumber = 47

	client.SendPacket(testpacket.BuildIPv4(source, echoServer.Addr(), header.ICMPv4ProtocolNumber, echoRequest))
	client.SendPacket(testpacket.BuildIPv4(source, testbed.ServerAddress, header.ICMPv4ProtocolNumber, echoRequest))
	client.SendPacket(testpacket.BuildIPv4(source, echoServer.Addr(), greProtocolNumber, nil))
	client.SendPacket(testpacket.BuildIPv6())
	requireUDPEcho(t, client.ListenUDP(), echoServer, 1)

	require.Equal(t, tunnel.DropStats{ICMPPacketCount: 2, IPv6PacketCount: 1, UnsupportedProtocolCount: 1}, engine.GetStats().Drops)
	require.Equal(t, 1, client.CountReceivedPackets())
}
