package forward

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestOnlyASteadyStreamOfSmallDatagramsIsRealtime(t *testing.T) {
	for name, test := range map[string]struct {
		size, count       int
		interval, silence time.Duration
		isExpected        bool
	}{
		"call":          {160, 50, 20 * time.Millisecond, 0, true},
		"ended call":    {160, 50, 20 * time.Millisecond, time.Second, false},
		"QUIC download": {1350, 50, time.Millisecond, 0, false},
		"QUIC request":  {160, 3, time.Millisecond, 0, false},
		"keepalives":    {160, 50, time.Second, 0, false},
	} {
		t.Run(name, func(t *testing.T) {
			var detector realtimeDetector
			now := time.Now()
			for range test.count {
				now = now.Add(test.interval)
				detector.recordDatagram(test.size, now)
			}
			require.Equal(t, test.isExpected, detector.isActive(now.Add(test.silence)))
		})
	}
}
