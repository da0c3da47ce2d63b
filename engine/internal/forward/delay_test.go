package forward

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

func TestOnlyARecentCallOrLossLowersDelayTolerance(t *testing.T) {
	recordDatagram := func(serverPort uint16, payloadSize int) func(*Forwarder) {
		return func(f *Forwarder) { f.realtime.recordDatagram(serverPort, payloadSize, time.Now()) }
	}
	// sackOption covers sequence numbers 50 to 60.
	recordSACK := func(ackNumber uint32) func(*Forwarder) {
		return func(f *Forwarder) { f.loss.recordSegment(buildACK(ackNumber, sackOption).Payload()) }
	}
	for name, test := range map[string]struct {
		record    func(*Forwarder)
		elapsed   time.Duration
		isLowered bool
	}{
		"call":              {recordDatagram(3478, 160), 20 * time.Millisecond, true},
		"ended call":        {recordDatagram(3478, 160), time.Second, false},
		"large datagram":    {recordDatagram(3478, 1350), 0, false},
		"QUIC ACK":          {recordDatagram(quicPort, 40), 0, false},
		"DNS response":      {recordDatagram(dnsPort, 100), 0, false},
		"loss":              {recordSACK(10), 20 * time.Millisecond, true},
		"earlier loss":      {recordSACK(10), time.Second, false},
		"duplicate segment": {recordSACK(60), 0, false},
	} {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				var forwarder Forwarder
				test.record(&forwarder)
				time.Sleep(test.elapsed)
				require.Equal(t, test.isLowered, forwarder.GetDelayTolerance() < time.Millisecond)
			})
		})
	}
}
