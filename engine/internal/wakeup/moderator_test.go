package wakeup

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

// measureInterval returns the interval chosen for a steady stream of packets.
func measureInterval(t *testing.T, packetSize, packetsPerSecond int, delayTolerance time.Duration) (interval time.Duration) {
	t.Helper()
	synctest.Test(t, func(*testing.T) {
		moderator := &Moderator{getDelayTolerance: func() time.Duration { return delayTolerance }}
		for range packetsPerSecond / 10 {
			moderator.RecordBatch(1, func(int) int { return packetSize })
			time.Sleep(time.Second / time.Duration(packetsPerSecond))
		}
		interval = moderator.getInterval()
	})
	return interval
}

func TestSmallPacketsAreNotModerated(t *testing.T) {
	require.Zero(t, measureInterval(t, 200, 50_000, time.Hour))
}

func TestSlowTransferIsNotModerated(t *testing.T) {
	require.Zero(t, measureInterval(t, 1420, 300, time.Hour))
}

func TestIntervalShortensAsRateRises(t *testing.T) {
	require.Equal(t, maxInterval, measureInterval(t, 1420, 2000, time.Hour))
	require.Equal(t, minInterval, measureInterval(t, 1420, 200_000, time.Hour))
}

func TestDelayToleranceBoundsInterval(t *testing.T) {
	require.Equal(t, time.Millisecond/2, measureInterval(t, 1420, 2000, time.Millisecond/2))
}
