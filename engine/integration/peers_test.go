package integration_test

import (
	"net/netip"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tetherline/engine/internal/forward"
	"tetherline/engine/internal/testbed"
	"tetherline/engine/internal/testpacket"
	"tetherline/engine/internal/tunnel"
)

func TestRemovingPeerClosesItsFlows(t *testing.T) {
	engine, client := startWithClient(t)
	_, serverConn := openFlow(t, client)
	requireUDPEcho(t, client.ListenUDP(), testbed.StartUDPEchoServer(t), 1)
	client.DialTCP(dnsServer)
	engine.WaitForFlowCount(client, 3)

	engine.SetPeers()

	requireServerReset(t, serverConn)
	require.Zero(t, engine.GetPeerStats(client).OpenFlows)
}

func TestRemovingPeerCancelsItsPendingDial(t *testing.T) {
	engine, client := startWithClient(t, disableConnectTimeout)
	client.SendPacket(testpacket.BuildSYN(getSourceAddress(client, 40000), testbed.UnresponsiveDestination))
	engine.WaitForFlowCount(client, 1)

	// setPeers returns only once the flow has ended.
	engine.SetPeers()

	require.Zero(t, engine.GetPeerStats(client).OpenFlows)
}

func TestRemovingPeerClosesFlowThatAwaitsItsACK(t *testing.T) {
	engine, client := startWithClient(t, disableConnectTimeout)
	serverConn := openHalfOpenFlow(t, client)

	engine.SetPeers()

	requireServerReset(t, serverConn)
}

func TestRemovedPeersSessionNoLongerForwards(t *testing.T) {
	engine, client := startWithClient(t)
	otherClient := engine.AddClient()
	requireTCPEcho(t, client)
	engine.SetPeers(otherClient)
	server, sentCount := testbed.ListenUDP(t, 1), client.CountSentMessages()

	testbed.SendDatagram(t, client.ListenUDP(), nil, server.Address)
	testbed.WaitUntil(t, "the datagram is sent", func() bool { return client.CountSentMessages() > sentCount })
	requireTCPEcho(t, otherClient)

	require.NotContains(t, engine.Network.ListDestinations(), server.Address)
}

func TestRekeyingPeerClosesItsFlows(t *testing.T) {
	engine, client := startWithClient(t)
	_, serverConn := openFlow(t, client)

	client.Peer.PresharedKey = new(testbed.GenerateKey())
	engine.SetPeers(client)

	requireServerReset(t, serverConn)
}

func TestPeerChangesLeaveAnotherPeersTransferIntact(t *testing.T) {
	engine, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)
	payload := generatePayload(4 << 20)
	go func() { _, _ = serverConn.Write(payload) }()
	requireNextMebibyte := func() {
		requireReceived(t, clientConn, payload[:1<<20])
		payload = payload[1<<20:]
	}
	requireNextMebibyte()
	handshakeAt := engine.GetPeerStats(client).LastHandshakeAt

	otherClient := engine.AddClient()
	openFlow(t, otherClient)
	requireNextMebibyte()
	otherClient.Peer.PublicKey = testbed.GenerateKey()
	engine.SetPeers(client, otherClient)
	requireNextMebibyte()
	engine.SetPeers(client)
	requireNextMebibyte()

	require.Equal(t, handshakeAt, engine.GetPeerStats(client).LastHandshakeAt)
}

func TestAddressOfRemovedPeerServesNewPeerInSameRequest(t *testing.T) {
	engine, oldClient := startWithClient(t)
	newClient := engine.NewClient()
	oldClient.Peer.TunnelAddress = newClient.Peer.TunnelAddress
	engine.SetPeers(oldClient)

	engine.SetPeers(newClient)

	requireTCPEcho(t, newClient)
}

func waitForHandshakeAfter(t *testing.T, engine *testbed.Engine, client *testbed.Client, earlier tunnel.PeerStats) {
	t.Helper()
	testbed.WaitUntil(t, "a new handshake completes", func() bool {
		handshakeAt := engine.GetPeerStats(client).LastHandshakeAt
		return handshakeAt != nil && *handshakeAt > *earlier.LastHandshakeAt
	})
}

// The client sends nothing, so the engine must start the handshake.
func TestEngineReconnectsPeerThatIsEnabledAgain(t *testing.T) {
	engine, client := startWithClient(t)
	requireUDPEcho(t, client.ListenUDP(), testbed.StartUDPEchoServer(t), 1)
	earlier := engine.GetPeerStats(client)

	engine.SetPeers()
	engine.SetPeers(client)

	waitForHandshakeAfter(t, engine, client, earlier)
	requireTCPEcho(t, client)
}

func restartEngine(t *testing.T, engine *testbed.Engine, peer tunnel.PeerConfig) *testbed.Engine {
	t.Helper()
	engine.Stop()
	restarted := testbed.NewEngine(t)
	restarted.Config = engine.Config
	restarted.Config.Peers = []tunnel.PeerConfig{peer}
	require.NoError(t, restarted.Call("startTunnel", restarted.Config, nil))
	return restarted
}

func TestRestartedEngineReconnectsPeerAtItsLastEndpoint(t *testing.T) {
	engine, client := startWithClient(t)
	requireUDPEcho(t, client.ListenUDP(), testbed.StartUDPEchoServer(t), 1)
	earlier := engine.GetPeerStats(client)
	client.Peer.LastEndpoint = earlier.Endpoint

	restarted := restartEngine(t, engine, client.Peer)

	waitForHandshakeAfter(t, restarted, client, earlier)
	requireTCPEcho(t, client)
}

// This takes the 15 s after which WireGuard gives up a silent session.
func TestClientReconnectsByItselfAfterRestart(t *testing.T) {
	engine, client := startWithClient(t)
	socket, echoServer := client.ListenUDP(), testbed.StartUDPEchoServer(t)
	requireUDPEcho(t, socket, echoServer, 1)
	earlier := engine.GetPeerStats(client)
	restarted := restartEngine(t, engine, client.Peer)

	testbed.SendDatagram(t, socket, nil, echoServer)

	waitForHandshakeAfter(t, restarted, client, earlier)
	requireTCPEcho(t, client)
}

func TestInvalidPeerSetIsRejectedAndChangesNothing(t *testing.T) {
	engine, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)
	first := engine.NewClient().Peer
	for caseName, invalidate := range map[string]func(*tunnel.PeerConfig){
		"id: empty":                     func(peer *tunnel.PeerConfig) { peer.ID = "" },
		"id: duplicate":                 func(peer *tunnel.PeerConfig) { peer.ID = first.ID },
		"publicKey: zero":               func(peer *tunnel.PeerConfig) { peer.PublicKey = tunnel.Key{} },
		"publicKey: duplicate":          func(peer *tunnel.PeerConfig) { peer.PublicKey = first.PublicKey },
		"publicKey: the server's":       func(peer *tunnel.PeerConfig) { peer.PublicKey = engine.Config.PrivateKey.DerivePublicKey() },
		"presharedKey: null":            func(peer *tunnel.PeerConfig) { peer.PresharedKey = nil },
		"tunnelAddress: duplicate":      func(peer *tunnel.PeerConfig) { peer.TunnelAddress = first.TunnelAddress },
		"tunnelAddress: the server's":   func(peer *tunnel.PeerConfig) { peer.TunnelAddress = testbed.ServerAddress },
		"tunnelAddress: another subnet": func(peer *tunnel.PeerConfig) { peer.TunnelAddress = netip.MustParseAddr("10.67.0.2") },
		"rateLimitBitsPerSecond: zero":  func(peer *tunnel.PeerConfig) { peer.RateLimitBitsPerSecond = new(0.0) },
		"lastEndpoint: IPv6":            func(peer *tunnel.PeerConfig) { peer.LastEndpoint = netip.MustParseAddrPort("[::1]:1") },
	} {
		second := engine.NewClient().Peer
		invalidate(&second)
		err := engine.Call("setPeers", map[string]any{"peers": []tunnel.PeerConfig{first, second}}, nil)
		field, _, _ := strings.Cut(caseName, ":")
		require.ErrorContains(t, err, "peers[1]."+field, caseName)
	}
	require.ErrorContains(t, engine.Call("setPeers", struct{}{}, nil), "peers must be an array")

	require.Len(t, engine.GetStats().Peers, 1)
	requireTransfer(t, serverConn, clientConn, 100)
}

func disableConnectTimeout(limits *forward.Limits) {
	limits.ConnectTimeout = time.Hour
}
