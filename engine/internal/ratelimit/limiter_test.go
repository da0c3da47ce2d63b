package ratelimit

import (
	"context"
	"fmt"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

// These tests run on synctest's simulated clock, so their rates are exact.

const measureDuration = 10 * time.Second

// A load offers traffic to a Limiter and counts what passes.
type load struct {
	limiter       *Limiter
	ctx           context.Context
	senders       sync.WaitGroup
	streamBytes   atomic.Int64
	datagramBytes atomic.Int64
	droppedCount  atomic.Int64
}

func runWithLoad(t *testing.T, bitsPerSecond float64, test func(*testing.T, *load)) {
	t.Helper()
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithCancel(t.Context())
		l := &load{limiter: New(), ctx: ctx}
		defer l.senders.Wait()
		defer cancel()
		l.limiter.SetRate(bitsPerSecond)
		test(t, l)
	})
}

func (l *load) startStreams(streamCount int) {
	for range streamCount {
		l.senders.Go(func() {
			for size := l.limiter.GetChunkSize(); l.limiter.WaitForStream(l.ctx, size) == nil; size = l.limiter.GetChunkSize() {
				l.streamBytes.Add(int64(size))
			}
		})
	}
}

func (l *load) startDatagrams(size int, interval time.Duration) {
	l.senders.Go(func() {
		for ; l.ctx.Err() == nil; time.Sleep(interval) {
			if l.limiter.AllowDatagram(size) {
				l.datagramBytes.Add(int64(size))
			} else {
				l.droppedCount.Add(1)
			}
		}
	})
}

// measureBitsPerSecond lets the initial burst pass, and then measures.
func (l *load) measureBitsPerSecond() float64 {
	time.Sleep(time.Second)
	l.streamBytes.Store(0)
	l.datagramBytes.Store(0)
	time.Sleep(measureDuration)
	return 8 * float64(l.streamBytes.Load()+l.datagramBytes.Load()) / measureDuration.Seconds()
}

func TestStreamsShareTheRate(t *testing.T) {
	for _, bitsPerSecond := range []float64{64e3, 5e6, 500e6} {
		for _, streamCount := range []int{1, 100} {
			t.Run(fmt.Sprintf("%g bit/s, %d streams", bitsPerSecond, streamCount), func(t *testing.T) {
				runWithLoad(t, bitsPerSecond, func(t *testing.T, l *load) {
					l.startStreams(streamCount)
					require.InEpsilon(t, bitsPerSecond, l.measureBitsPerSecond(), 0.02)
				})
			})
		}
	}
}

func TestDatagramsOfAnySizeKeepToTheRate(t *testing.T) {
	for _, size := range []int{200, 1400, 30000} {
		t.Run(fmt.Sprint(size), func(t *testing.T) {
			runWithLoad(t, 1e6, func(t *testing.T, l *load) {
				l.startDatagrams(size, time.Millisecond)
				require.InEpsilon(t, 1e6, l.measureBitsPerSecond(), 0.03)
			})
		})
	}
}

func TestEmptyDatagramsAreLimitedToo(t *testing.T) {
	runWithLoad(t, 8000, func(t *testing.T, l *load) {
		l.startDatagrams(0, time.Millisecond)
		time.Sleep(time.Second)
		require.Greater(t, l.droppedCount.Load(), int64(900))
	})
}

func TestCallLosesNothingBesideSaturatingStreams(t *testing.T) {
	runWithLoad(t, 1e6, func(t *testing.T, l *load) {
		l.startStreams(100)
		l.startDatagrams(160, 20*time.Millisecond)

		require.InEpsilon(t, 1e6, l.measureBitsPerSecond(), 0.02)
		require.Zero(t, l.droppedCount.Load())
	})
}

func TestDatagramFloodDoesNotStopStreams(t *testing.T) {
	runWithLoad(t, 1e6, func(t *testing.T, l *load) {
		l.startStreams(1)
		l.startDatagrams(1400, time.Millisecond)

		require.InEpsilon(t, 1e6, l.measureBitsPerSecond(), 0.02)
		require.Positive(t, l.streamBytes.Load())
	})
}

func TestNewRateAppliesToRunningStreams(t *testing.T) {
	runWithLoad(t, 50e6, func(t *testing.T, l *load) {
		l.startStreams(1)
		for _, bitsPerSecond := range []float64{2e6, 20e6} {
			l.limiter.SetRate(bitsPerSecond)
			require.InEpsilon(t, bitsPerSecond, l.measureBitsPerSecond(), 0.02)
		}
	})
}

func TestRemovedLimitNeitherWaitsNorDrops(t *testing.T) {
	runWithLoad(t, 8, func(t *testing.T, l *load) {
		l.limiter.SetRate(0)
		startedAt := time.Now()

		require.NoError(t, l.limiter.WaitForStream(l.ctx, 1<<30))

		require.True(t, l.limiter.AllowDatagram(1<<16))
		require.Zero(t, time.Since(startedAt))
	})
}
