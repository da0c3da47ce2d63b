// Package wakeup reduces how often the process wakes during a bulk transfer,
// as interrupt moderation does in a network card.
//
// A link that is slower than the CPU delivers packets one at a time, and a
// wakeup costs several times as much as the packet that caused it. Go's poller
// wakes for every packet on any socket, even one that no goroutine is reading.
// So the Moderator suspends the runtime's only thread, and the packets that
// arrive meanwhile are handled as one batch.
package wakeup

import (
	"runtime"
	"runtime/metrics"
	"sync"
	"time"
)

const (
	// Only large packets count as bulk traffic, so requests, games and calls
	// are never delayed unless a transfer runs beside them.
	minBulkPacketSize = 1000
	// rateWindow is the period over which the bulk packet rate is measured.
	rateWindow = 20 * time.Millisecond
	// minBulkPacketCount per rateWindow is about 10 Mbit/s.
	minBulkPacketCount = 18

	// The interval between wakeups aims at this many packets per wakeup.
	targetBatchSize = 64
	minInterval     = time.Millisecond
	maxInterval     = 4 * time.Millisecond
	// A shorter suspension costs more than the wakeups that it saves.
	minSuspension = 100 * time.Microsecond
)

// A Moderator is safe for concurrent use. It has no effect unless GOMAXPROCS
// is 1.
type Moderator struct {
	getDelayTolerance func() time.Duration
	// trafficSignal holds a token if packets passed since the last suspension.
	trafficSignal chan struct{}
	closed        chan struct{}

	mutex           sync.Mutex
	windowStartedAt time.Time
	bulkPacketCount int
	// interval is 0 unless the last window held bulk traffic.
	interval time.Duration
}

// StartModerator returns a running Moderator, which the caller closes. It
// never suspends for longer than getDelayTolerance returns.
func StartModerator(getDelayTolerance func() time.Duration) *Moderator {
	m := &Moderator{getDelayTolerance: getDelayTolerance, trafficSignal: make(chan struct{}, 1), closed: make(chan struct{})}
	if runtime.GOMAXPROCS(0) == 1 {
		go m.suspendBetweenBatches()
	}
	return m
}

// Close stops the Moderator.
func (m *Moderator) Close() {
	close(m.closed)
}

// RecordBatch reports packets that were sent to or received from peers.
func (m *Moderator) RecordBatch(packetCount int, getPacketSize func(index int) int) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if now := time.Now(); now.Sub(m.windowStartedAt) >= rateWindow {
		m.interval = chooseInterval(m.bulkPacketCount, now.Sub(m.windowStartedAt))
		m.windowStartedAt, m.bulkPacketCount = now, 0
	}
	for index := range packetCount {
		if getPacketSize(index) >= minBulkPacketSize {
			m.bulkPacketCount++
		}
	}
	if m.interval > 0 {
		select {
		case m.trafficSignal <- struct{}{}:
		default:
		}
	}
}

// chooseInterval returns the time between wakeups for bulkPacketCount packets
// per elapsed, or 0 for no moderation.
func chooseInterval(bulkPacketCount int, elapsed time.Duration) time.Duration {
	if bulkPacketCount == 0 {
		return 0
	}
	packetInterval := elapsed / time.Duration(bulkPacketCount)
	if packetInterval > rateWindow/minBulkPacketCount {
		return 0
	}
	return min(max(targetBatchSize*packetInterval, minInterval), maxInterval)
}

func (m *Moderator) getInterval() time.Duration {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return min(m.interval, m.getDelayTolerance())
}

func (m *Moderator) suspendBetweenBatches() {
	runnableCount := []metrics.Sample{{Name: "/sched/goroutines/runnable:goroutines"}}
	var resumedAt time.Time
	for {
		select {
		case <-m.trafficSignal:
		case <-m.closed:
			return
		}
		if m.getInterval() < minSuspension {
			continue
		}
		// Every packet already read is sent on before the thread is suspended.
		for {
			runtime.Gosched()
			if metrics.Read(runnableCount); runnableCount[0].Value.Uint64() == 0 {
				break
			}
		}
		select {
		case <-m.trafficSignal:
		default:
		}
		// A saturated engine has used up the interval and is not suspended.
		if remaining := m.getInterval() - time.Since(resumedAt); remaining >= minSuspension {
			suspendThread(remaining)
		}
		resumedAt = time.Now()
	}
}
