package integration_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tetherline/engine/internal/testbed"
)

func TestDownloadCountsAsTxBytes(t *testing.T) {
	engine, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)
	const size = 1 << 20

	requireTransfer(t, serverConn, clientConn, size)

	testbed.WaitUntil(t, "txBytes covers the download", func() bool { return engine.GetPeerStats(client).TxBytes > size })
	require.Less(t, engine.GetPeerStats(client).RxBytes, uint64(size/4))
}

func TestLastHandshakeAtIsNullThenEpochMilliseconds(t *testing.T) {
	engine, client := startWithClient(t)
	require.Nil(t, engine.GetPeerStats(client).LastHandshakeAt)
	startedAt := time.Now().Truncate(time.Millisecond)

	requireTCPEcho(t, client)

	require.WithinRange(t, time.UnixMilli(*engine.GetPeerStats(client).LastHandshakeAt), startedAt, time.Now())
}

func TestCountersSurviveRemovalAndRekeying(t *testing.T) {
	engine, client := startWithClient(t)
	requireTCPEcho(t, client)
	engine.SetPeers()
	final := engine.GetPeerStats(client)
	require.Positive(t, final.RxBytes)

	client.Peer.PublicKey = testbed.GenerateKey()
	engine.SetPeers(client)

	require.Equal(t, final, engine.GetPeerStats(client))
}

func TestStatsTicksListPeersWithRisingUptime(t *testing.T) {
	engine, client := startWithClient(t)

	first, second := testbed.ReceiveValue(t, engine.Ticks), testbed.ReceiveValue(t, engine.Ticks)

	require.Greater(t, second.UptimeMs, first.UptimeMs)
	require.Equal(t, client.Peer.ID, second.Peers[0].ID)
}
