package integration_test

import (
	"io"
	"net"
	"net/netip"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tetherline/engine/internal/forward"
	"tetherline/engine/internal/testbed"
)

func resetServerConn(t *testing.T, serverConn *net.TCPConn) {
	t.Helper()
	require.NoError(t, serverConn.SetLinger(0))
	require.NoError(t, serverConn.Close())
}

func TestDownloadArrivesIntact(t *testing.T) {
	_, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)
	requireTransfer(t, serverConn, clientConn, 8<<20)
}

func TestManySmallResponsesArriveOneByOne(t *testing.T) {
	_, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)
	for range 300 {
		requireTransfer(t, serverConn, clientConn, 10)
	}
}

func TestUploadArrivesIntact(t *testing.T) {
	_, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)
	requireTransfer(t, clientConn, serverConn, 8<<20)
}

func TestShippedRuntimeSettingsCarryBothDirectionsAtOnce(t *testing.T) {
	t.Parallel()
	conn := testbed.StartEngineProcess(t).AddClient().DialTCP(testbed.StartTCPEchoServer(t))
	requireTransfer(t, conn, conn, 8<<20)
}

func TestClosedPortIsRefused(t *testing.T) {
	_, client := startWithClient(t)
	// The server listens on this port of 127.0.0.1 only.
	server := testbed.StartTCPEchoServer(t)
	requireRefused(t, client, netip.AddrPortFrom(server.Addr().Next(), server.Port()))
}

func TestUnresponsiveServerIsRefusedAfterConnectTimeout(t *testing.T) {
	_, client := startWithClient(t, func(limits *forward.Limits) { limits.ConnectTimeout = 50 * time.Millisecond })
	requireRefused(t, client, testbed.UnresponsiveDestination)
}

func TestResponseArrivesAfterClientHalfClose(t *testing.T) {
	_, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)

	require.NoError(t, clientConn.CloseWrite())
	_, err := serverConn.Read(make([]byte, 1))

	require.ErrorIs(t, err, io.EOF)
	requireTransfer(t, serverConn, clientConn, 1<<20)
}

func TestUploadContinuesAfterServerHalfClose(t *testing.T) {
	_, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)

	require.NoError(t, serverConn.CloseWrite())
	_, err := clientConn.Read(make([]byte, 1))

	require.ErrorIs(t, err, io.EOF)
	requireTransfer(t, clientConn, serverConn, 1<<20)
}

func TestFlowIsReleasedAfterBothSidesClose(t *testing.T) {
	engine, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)
	require.Equal(t, 1, engine.GetPeerStats(client).OpenFlows)

	require.NoError(t, serverConn.Close())
	require.NoError(t, clientConn.Close())

	engine.WaitForFlowCount(client, 0)
}

func TestFlowIsReleasedWhenItsLastFINIsRetransmitted(t *testing.T) {
	engine, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)
	require.NoError(t, clientConn.CloseWrite())
	_, err := io.ReadAll(serverConn)
	require.NoError(t, err)
	var packetCount atomic.Int64
	// The first of these may be the ACK of the client's FIN.
	client.SetLoss(func() bool { return packetCount.Add(1) <= 2 })

	require.NoError(t, serverConn.Close())

	engine.WaitForFlowCount(client, 0)
}

func TestServerResetReachesClient(t *testing.T) {
	_, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)
	resetServerConn(t, serverConn)
	requireClientReset(t, clientConn)
}

func TestServerResetDuringUploadIsNotTurnedIntoFIN(t *testing.T) {
	_, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)
	writeErr := make(chan error, 1)
	go func() {
		_, err := clientConn.Write(make([]byte, 64<<20))
		writeErr <- err
	}()
	_, err := io.CopyN(io.Discard, serverConn, 1<<20)
	require.NoError(t, err)

	resetServerConn(t, serverConn)

	// The client's stack reports the reset to only one of its two callers.
	_, readErr := clientConn.Read(make([]byte, 1))
	require.Contains(t, readErr.Error()+testbed.ReceiveValue(t, writeErr).Error(), "connection reset")
}

func TestDataBeforeServerResetReachesClient(t *testing.T) {
	_, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)
	message := []byte("413 Content Too Large")

	_, err := serverConn.Write(message)
	require.NoError(t, err)
	resetServerConn(t, serverConn)

	received, err := io.ReadAll(clientConn)
	require.Equal(t, message, received)
	require.ErrorContains(t, err, "connection reset")
}

func TestSlowClientGetsWholeResponseDespiteWritingToClosedServer(t *testing.T) {
	engine, client := startWithClient(t)
	// The response fits the upstream socket's buffer, and takes 2 s to relay.
	response := generatePayload(20_000)
	client.Peer.RateLimitBitsPerSecond = new(80e3)
	engine.SetPeers(client)
	clientConn, serverConn := openFlow(t, client)
	_, err := serverConn.Write(response)
	require.NoError(t, err)
	require.NoError(t, serverConn.Close())

	for part := range slices.Chunk(response, 2000) {
		_, _ = clientConn.Write([]byte("window update"))
		requireReceived(t, clientConn, part)
	}
}

func TestClientResetReachesServer(t *testing.T) {
	_, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)
	client.ResetTCP(clientConn)
	requireServerReset(t, serverConn)
}

func TestClientResetAfterHalfCloseReleasesFlow(t *testing.T) {
	engine, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)
	require.NoError(t, clientConn.CloseWrite())
	_, err := io.ReadAll(serverConn)
	require.NoError(t, err)

	client.ResetTCP(clientConn)

	engine.WaitForFlowCount(client, 0)
}

func TestClosedClientsUploadIsDeliveredDespiteItsReset(t *testing.T) {
	engine, client := startWithClient(t)
	// The upload fits the engine's buffer, and takes 2 s to relay.
	upload := generatePayload(10_000)
	client.Peer.RateLimitBitsPerSecond = new(32e3)
	engine.SetPeers(client)
	clientConn, serverConn := openFlow(t, client)
	_, err := clientConn.Write(upload)
	require.NoError(t, err)
	require.NoError(t, clientConn.Close())
	requireReceived(t, serverConn, upload[:4000])

	// The closed client answers this with a reset.
	_, err = serverConn.Write([]byte{0})

	require.NoError(t, err)
	requireReceived(t, serverConn, upload[4000:])
}

func TestSourcePortIsReusableAfterServerCloses(t *testing.T) {
	engine, client := startWithClient(t)
	server := testbed.StartTCPServer(t, func(conn *net.TCPConn) { _ = conn.Close() })

	for range 3 {
		var conn net.Conn
		testbed.WaitUntil(t, "the client's own stack has released the port", func() bool {
			var err error
			conn, err = client.TryDialTCP(40000, server)
			return err == nil
		})
		_, err := io.ReadAll(conn)
		require.NoError(t, err)
		require.NoError(t, conn.Close())
		engine.WaitForFlowCount(client, 0)
	}
}

func TestIdleHalfClosedFlowIsReset(t *testing.T) {
	engine, client := startWithClient(t, func(limits *forward.Limits) { limits.HalfClosedIdleTimeout = 50 * time.Millisecond })
	clientConn, _ := openFlow(t, client)

	require.NoError(t, clientConn.CloseWrite())

	requireClientReset(t, clientConn)
	engine.WaitForFlowCount(client, 0)
}
