package wakeup

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

// measureInterval returns the interval chosen for a steady stream of packets.
func measureInterval(t *testing.T, packetSize, packetsPerSecond int, isLatencyCritical bool) (interval time.Duration) {
	t.Helper()
	synctest.Test(t, func(*testing.T) {
		moderator := &Moderator{isLatencyCritical: func() bool { return isLatencyCritical }}
		for range packetsPerSecond / 10 {
			moderator.RecordBatch(1, func(int) int { return packetSize })
			time.Sleep(time.Second / time.Duration(packetsPerSecond))
		}
		interval = moderator.getInterval()
	})
	return interval
}

func TestSmallPacketsAreNotModerated(t *testing.T) {
	require.Zero(t, measureInterval(t, 200, 50_000, false))
}

func TestSlowTransferIsNotModerated(t *testing.T) {
	require.Zero(t, measureInterval(t, 1420, 300, false))
}

func TestIntervalShortensAsRateRises(t *testing.T) {
	require.Equal(t, maxInterval, measureInterval(t, 1420, 2000, false))
	require.Equal(t, minInterval, measureInterval(t, 1420, 200_000, false))
}

func TestCallShortensInterval(t *testing.T) {
	require.Equal(t, latencyCriticalInterval, measureInterval(t, 1420, 2000, true))
}
