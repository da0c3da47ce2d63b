package forward

import (
	"slices"
	"sync"
	"time"

	"gvisor.dev/gvisor/pkg/tcpip/header"
	"gvisor.dev/gvisor/pkg/tcpip/seqnum"
)

const (
	realtimeDelayTolerance = 500 * time.Microsecond
	// Frequent loss keeps TCP's window small, so that any delay lowers its rate:
	// 4 ms at 1% loss cut 164 Mbit/s to 25. The tolerance therefore restarts from
	// 0 at each loss, and grows by 1 ms every lossFreeDivisor ms.
	lossFreeDivisor = 64
)

// GetDelayTolerance returns how long packets may now wait to be batched without
// harming a call or a TCP flow.
func (f *Forwarder) GetDelayTolerance() time.Duration {
	now := time.Now()
	tolerance := f.loss.getLossFreeDuration(now) / lossFreeDivisor
	if f.realtime.isActive(now) {
		return min(tolerance, realtimeDelayTolerance)
	}
	return tolerance
}

// A lossDetector notices loss on the client link, in either direction, by the
// selective ACKs that it causes. The zero value is ready for concurrent use.
type lossDetector struct {
	mutex      sync.Mutex
	lastLossAt time.Time
}

func (d *lossDetector) recordSegment(segment header.TCP) {
	// A block below the cumulative ACK reports a duplicate, not a loss (RFC 2883).
	ackNumber := seqnum.Value(segment.AckNumber())
	if slices.ContainsFunc(segment.ParsedOptions().SACKBlocks, func(block header.SACKBlock) bool {
		return ackNumber.LessThan(block.Start)
	}) {
		d.mutex.Lock()
		defer d.mutex.Unlock()
		d.lastLossAt = time.Now()
	}
}

func (d *lossDetector) getLossFreeDuration(now time.Time) time.Duration {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	return now.Sub(d.lastLossAt)
}
