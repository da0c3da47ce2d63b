package integration_test

import (
	"io"
	"net"
	"net/netip"
	"os"
	"runtime"
	"testing"

	"github.com/stretchr/testify/require"

	"tetherline/engine/internal/forward"
	"tetherline/engine/internal/testbed"
)

func TestServes253Peers(t *testing.T) {
	t.Parallel()
	engine := testbed.StartEngine(t)
	clients := make([]*testbed.Client, 253)
	for index := range clients {
		clients[index] = engine.NewClient()
	}
	engine.SetPeers(clients...)
	echoServer := testbed.StartTCPEchoServer(t)

	for _, client := range clients {
		conn := client.DialTCP(echoServer)
		requireTransfer(t, conn, conn, 100)
	}

	for _, peer := range engine.GetStats().Peers {
		require.Equal(t, 1, peer.OpenFlows, peer.ID)
	}
}

func countDescriptors(t *testing.T) int {
	t.Helper()
	entries, err := os.ReadDir("/dev/fd")
	require.NoError(t, err)
	return len(entries)
}

// respondAndClose closes first, so that TIME-WAIT stays on the server's port
// instead of filling the host's ephemeral range.
func respondAndClose(conn *net.TCPConn) {
	defer conn.Close()
	_, _ = conn.Write([]byte("response"))
}

func runShortFlow(client *testbed.Client, server netip.AddrPort) error {
	conn, err := client.TryDialTCP(0, server)
	if err != nil {
		return err
	}
	defer conn.Close()
	_, err = io.ReadAll(conn)
	return err
}

// It counts for the whole process, so it does not run in parallel.
func TestTenThousandShortFlowsLeaveNoDescriptorOrGoroutine(t *testing.T) {
	engine := testbed.StartEngine(t)
	client, server := engine.AddClient(), testbed.StartTCPServer(t, respondAndClose)
	requireUDPEcho(t, client.ListenUDP(), testbed.StartUDPEchoServer(t), 1)
	engine.CloseFlows()
	descriptorCount, goroutineCount := countDescriptors(t), runtime.NumGoroutine()
	const workerCount, flowsPerWorker = 20, 500

	workerErrs := make(chan error, workerCount)
	for range workerCount {
		go func() {
			var err error
			for index := 0; index < flowsPerWorker && err == nil; index++ {
				err = runShortFlow(client, server)
			}
			workerErrs <- err
		}()
	}
	for range workerCount {
		require.NoError(t, <-workerErrs)
	}

	engine.WaitForFlowCount(client, 0)
	testbed.WaitUntil(t, "descriptors are at baseline", func() bool { return countDescriptors(t) <= descriptorCount })
	testbed.WaitUntil(t, "goroutines are at baseline", func() bool { return runtime.NumGoroutine() <= goroutineCount })
}

func TestPeerAtItsFlowLimitIsRefusedAndSparesOtherPeers(t *testing.T) {
	engine, client := startWithClient(t, func(limits *forward.Limits) { limits.FlowsPerPeer = 2 })
	openFlow(t, client)
	udpServer := testbed.StartUDPEchoServer(t)
	requireUDPEcho(t, client.ListenUDP(), udpServer, 1)

	testbed.SendDatagram(t, client.ListenUDP(), nil, udpServer)
	requireRefused(t, client, testbed.StartTCPEchoServer(t))

	require.EqualValues(t, 2, engine.GetStats().Drops.RefusedFlowCount)
	requireTCPEcho(t, engine.AddClient())
}

func TestTotalFlowLimitRefusesAnyPeerUntilAFlowEnds(t *testing.T) {
	engine, client := startWithClient(t, func(limits *forward.Limits) { limits.TotalFlows = 1 })
	otherClient := engine.AddClient()
	clientConn, _ := openFlow(t, client)
	requireRefused(t, otherClient, testbed.StartTCPEchoServer(t))

	client.ResetTCP(clientConn)
	engine.WaitForFlowCount(client, 0)

	requireTCPEcho(t, otherClient)
}

func TestTransferCompletesWithNoBufferQuota(t *testing.T) {
	_, client := startWithClient(t, func(limits *forward.Limits) { limits.TotalBufferBytes = 0 })
	conn := client.DialTCP(testbed.StartTCPEchoServer(t))
	requireTransfer(t, conn, conn, 1<<20)
}
