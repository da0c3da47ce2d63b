package forward

import (
	"slices"
	"sync"
	"time"

	"gvisor.dev/gvisor/pkg/tcpip/header"
	"gvisor.dev/gvisor/pkg/tcpip/seqnum"
)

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
