package forward

import "time"

const (
	realtimeDelayTolerance = 500 * time.Microsecond
	// Frequent loss keeps TCP's window small, so that any delay lowers its rate:
	// 4 ms at 1% loss cut 164 Mbit/s to 25. The tolerance is therefore a small
	// fraction of the time since the last loss.
	lossFreeTimePerDelay = 64
)

// GetDelayTolerance returns how long packets may now wait to be batched without
// harming a call or a TCP flow.
func (f *Forwarder) GetDelayTolerance() time.Duration {
	now := time.Now()
	tolerance := f.loss.getLossFreeDuration(now) / lossFreeTimePerDelay
	if f.realtime.isActive(now) {
		return min(tolerance, realtimeDelayTolerance)
	}
	return tolerance
}
