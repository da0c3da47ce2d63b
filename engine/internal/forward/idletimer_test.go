package forward

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

func TestIdleTimerFiresOneTimeoutAfterTheLastActivity(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		lastActiveAt := time.Now().Add(45 * time.Second)
		firedAt := make(chan time.Time)

		startIdleTimer(time.Minute, func() time.Time { return lastActiveAt }, func() { firedAt <- time.Now() })

		require.Equal(t, lastActiveAt.Add(time.Minute), <-firedAt)
	})
}
