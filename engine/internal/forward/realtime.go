package forward

import (
	"sync"
	"time"
)

const (
	// Voice and game packets are small, and arrive at least ten times a second.
	maxRealtimePayloadSize = 600
	maxRealtimePacketGap   = 100 * time.Millisecond
	// QUIC's small datagrams are mostly the ACKs of an ordinary transfer.
	quicPort = 443
)

// A realtimeDetector recognises a call or a game by the small datagrams that
// servers send to any peer. The zero value is ready for concurrent use.
type realtimeDetector struct {
	mutex        sync.Mutex
	lastPacketAt time.Time
}

func (d *realtimeDetector) recordDatagram(serverPort uint16, payloadSize int, now time.Time) {
	if payloadSize <= maxRealtimePayloadSize && serverPort != quicPort {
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
