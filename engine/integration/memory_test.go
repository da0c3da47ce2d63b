//go:build linux && !race

package integration_test

import (
	"io"
	"testing"

	"github.com/stretchr/testify/require"

	"tetherline/engine/internal/testbed"
)

// The race detector multiplies memory use, so these tests run without it.

const maxRSS = 128_000_000

func TestStalledDownloadsStayUnder128MB(t *testing.T) {
	t.Parallel()
	engine := testbed.StartEngineProcess(t)
	client, server := engine.AddClient(), testbed.StartBulkDataServer(t)

	for range 300 {
		// Reading first lets the flow's buffer grow before it stalls.
		_, err := io.CopyN(io.Discard, client.DialTCP(server), 256<<10)
		require.NoError(t, err)
	}
	requireTCPEcho(t, client)

	engine.WaitForFlowCount(client, 300)
	t.Logf("peak RSS: %d MB", engine.GetPeakRSS()/1e6)
	require.Less(t, engine.GetPeakRSS(), maxRSS)
}

func TestSmallWritesToDepartedClientAreNotQueuedOneByOne(t *testing.T) {
	t.Parallel()
	engine := testbed.StartEngineProcess(t)
	client := engine.AddClient()
	serverConns := make([]io.Writer, 100)
	for index := range serverConns {
		_, serverConns[index] = openFlow(t, client)
	}
	client.LeaveGroup()

	// Queued one by one, these writes would take 160 MB.
	for range 2000 {
		for _, conn := range serverConns {
			_, err := conn.Write([]byte{0})
			require.NoError(t, err)
		}
		// The round trip lets the engine read each write separately.
		engine.GetStats()
	}

	t.Logf("peak RSS: %d MB", engine.GetPeakRSS()/1e6)
	require.Less(t, engine.GetPeakRSS(), maxRSS/2)
}

func Test4096UDPMappingsStayUnder128MB(t *testing.T) {
	t.Parallel()
	engine := testbed.StartEngineProcess(t)
	client, echoServer := engine.AddClient(), testbed.StartUDPEchoServer(t)

	for range 4096 {
		requireUDPEcho(t, client.ListenUDP(), echoServer, 1000)
	}

	require.Equal(t, 4096, engine.GetPeerStats(client).OpenFlows)
	t.Logf("peak RSS: %d MB", engine.GetPeakRSS()/1e6)
	require.Less(t, engine.GetPeakRSS(), maxRSS)
}
