package forward

import (
	"sync"
	"time"
)

const (
	// Voice and game packets are small and frequent. The first one already counts,
	// so that a call does not start behind a full queue.
	maxRealtimePayloadSize = 600
	maxRealtimePacketGap   = 100 * time.Millisecond

	// The small datagrams from these ports are lookups or a transfer's ACKs.
	ntpPort  = 123
	quicPort = 443
)

// A realtimeDetector recognises a call or a game by the small datagrams that
// servers send to any peer. The zero value is ready for concurrent use.
type realtimeDetector struct {
	mutex        sync.Mutex
	lastPacketAt time.Time
}

func (d *realtimeDetector) recordDatagram(serverPort uint16, payloadSize int, now time.Time) {
	if payloadSize <= maxRealtimePayloadSize && serverPort != dnsPort && serverPort != ntpPort && serverPort != quicPort {
		d.mutex.Lock()
		defer d.mutex.Unlock()
		d.lastPacketAt = now
	}
}

func (d *realtimeDetector) isActive(now time.Time) bool {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	return now.Sub(d.lastPacketAt) <= maxRealtimePacketGap
}
