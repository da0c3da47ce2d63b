package integration_test

import (
	"math/rand/v2"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"tetherline/engine/internal/testbed"
)

func newRandomLoss(probability float64) testbed.DropFunc {
	var mutex sync.Mutex
	random := rand.New(rand.NewPCG(1, 2))
	return func() bool {
		mutex.Lock()
		defer mutex.Unlock()
		return random.Float64() < probability
	}
}

func newBurstLoss(burstLength, period int64) testbed.DropFunc {
	var packetCount atomic.Int64
	return func() bool { return packetCount.Add(1)%period >= period-burstLength }
}

func TestTransfersStayIntactUnderLoss(t *testing.T) {
	t.Parallel()
	for name, shouldDrop := range map[string]testbed.DropFunc{
		"1%":          newRandomLoss(0.01),
		"5%":          newRandomLoss(0.05),
		"bursts of 8": newBurstLoss(8, 400),
	} {
		t.Run(name, func(t *testing.T) {
			_, client := startWithClient(t)
			clientConn, serverConn := openFlow(t, client)
			var lostCount atomic.Int64
			client.SetLoss(func() bool { return shouldDrop() && lostCount.Add(1) > 0 })

			requireTransfer(t, serverConn, clientConn, 1<<20)
			requireTransfer(t, clientConn, serverConn, 1<<20)

			require.Positive(t, lostCount.Load())
		})
	}
}

func TestWireGuardTunnelWorksInsideTheTunnel(t *testing.T) {
	_, outerClient := startWithClient(t)
	// Both tunnels have the same MTU, so every full packet is fragmented.
	innerClient := testbed.StartEngine(t).AddNestedClient(outerClient)

	conn := innerClient.DialTCP(testbed.StartTCPEchoServer(t))

	requireTransfer(t, conn, conn, 512<<10)
}
