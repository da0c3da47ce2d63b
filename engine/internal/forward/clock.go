package forward

import (
	"time"

	"gvisor.dev/gvisor/pkg/tcpip"
)

// minTimerDelay suppresses spurious tail loss probes. The netstack probes after
// two round trips, as little as 2 ms, and halves its window if the data was
// merely delayed, which on Wi-Fi it often is.
const minTimerDelay = 30 * time.Millisecond

// A netstackClock is a tcpip.Clock whose timers run for at least minTimerDelay.
type netstackClock struct {
	tcpip.Clock
}

type netstackTimer struct {
	tcpip.Timer
}

func (c netstackClock) AfterFunc(delay time.Duration, callback func()) tcpip.Timer {
	return netstackTimer{c.Clock.AfterFunc(extendDelay(delay), callback)}
}

func (t netstackTimer) Reset(delay time.Duration) {
	t.Timer.Reset(extendDelay(delay))
}

// extendDelay keeps a delay of 0, which is how TIME-WAIT is disabled.
func extendDelay(delay time.Duration) time.Duration {
	if delay == 0 {
		return 0
	}
	return max(delay, minTimerDelay)
}
