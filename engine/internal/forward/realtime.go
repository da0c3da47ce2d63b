package forward

import (
	"sync"
	"time"
)

const (
	// Voice and game packets are small, and arrive at least ten times a second.
	maxRealtimePayloadSize = 600
	maxRealtimePacketGap   = 100 * time.Millisecond
	// A few small datagrams are more likely a QUIC request than a call.
	minRealtimePacketCount = 10
)

// A realtimeDetector recognises a call or a game by its steady stream of small
// datagrams. The zero value is ready for concurrent use.
type realtimeDetector struct {
	mutex        sync.Mutex
	lastPacketAt time.Time
	packetCount  int
}

func (d *realtimeDetector) recordDatagram(payloadSize int, now time.Time) {
	if payloadSize > maxRealtimePayloadSize {
		return
	}
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if now.Sub(d.lastPacketAt) > maxRealtimePacketGap {
		d.packetCount = 0
	}
	d.lastPacketAt = now
	d.packetCount++
}

func (d *realtimeDetector) isActive(now time.Time) bool {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	return d.packetCount >= minRealtimePacketCount && now.Sub(d.lastPacketAt) <= maxRealtimePacketGap
}
