package forward

import (
	"sync"
	"time"
)

// An idleTimer detects inactivity without being reset for every packet.
type idleTimer struct {
	mutex     sync.Mutex
	timer     *time.Timer
	isStopped bool
}

// startIdleTimer calls onIdle once, when timeout has passed since both this
// call and the time that getLastActiveAt returns.
func startIdleTimer(timeout time.Duration, getLastActiveAt func() time.Time, onIdle func()) *idleTimer {
	t := &idleTimer{}
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.timer = time.AfterFunc(timeout, func() {
		if remaining := timeout - time.Since(getLastActiveAt()); remaining > 0 {
			t.restart(remaining)
		} else {
			onIdle()
		}
	})
	return t
}

func (t *idleTimer) restart(delay time.Duration) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if !t.isStopped {
		t.timer.Reset(delay)
	}
}

func (t *idleTimer) stop() {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.isStopped = true
	t.timer.Stop()
}
