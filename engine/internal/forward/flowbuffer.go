package forward

import (
	"sync"
	"time"

	"tetherline/engine/internal/quota"
)

const (
	minSendBufferSize = 32 << 10
	maxSendBufferSize = 1 << 20
	// The netstack advertises half of a receive buffer as its window.
	minReceiveBufferSize = 64 << 10
	maxReceiveBufferSize = 2 << 20

	// A send buffer bounds the data in flight, and so the queue that a download
	// builds in front of the radio, where calls wait behind it.
	sendBufferDuration    = 40 * time.Millisecond
	receiveBufferDuration = 200 * time.Millisecond

	// During a call the buffer covers only the link's jitter, which on a radio
	// is several times its least round-trip time.
	realtimeRoundTripCount = 8

	// quotaShareDivisor makes buffers grow less as the quota runs out, so that
	// the first flows cannot take all of it.
	quotaShareDivisor = 8
	bufferIdleTimeout = 5 * time.Second
)

// A flowBuffer sizes one netstack buffer of a TCP flow to hold a target
// duration of that flow's traffic. Every byte above minSize is charged to a quota.
type flowBuffer struct {
	quota             *quota.Quota
	minSize           int
	maxSize           int
	getTargetDuration func() time.Duration
	applySize         func(size int)
	// isWithinSize reports whether the buffered data fits the applied size.
	isWithinSize func() bool

	mutex          sync.Mutex
	size           int
	chargedSize    int
	targetDuration time.Duration
	// A period lasts until one buffer's worth of data has passed.
	periodStartedAt time.Time
	periodByteCount int
	idleTimer       *time.Timer
	isReleased      bool
}

func newSendBuffer(client *clientStream, peer *Peer) *flowBuffer {
	baseRTT := peer.updateBaseRTT(client.handshakeRTT)
	return initFlowBuffer(&flowBuffer{
		quota:   peer.bufferQuota,
		minSize: minSendBufferSize,
		maxSize: maxSendBufferSize,
		getTargetDuration: func() time.Duration {
			// The netstack refills a buffer when half is empty, hence two round trips.
			duration := 2*baseRTT + sendBufferDuration
			if peer.forwarder.realtime.isActive(time.Now()) {
				return min(duration, realtimeRoundTripCount*baseRTT)
			}
			return duration
		},
		applySize:    client.setSendBufferSize,
		isWithinSize: client.isWritable,
	})
}

func newReceiveBuffer(client *clientStream, peer *Peer) *flowBuffer {
	return initFlowBuffer(&flowBuffer{
		quota:             peer.bufferQuota,
		minSize:           minReceiveBufferSize,
		maxSize:           maxReceiveBufferSize,
		getTargetDuration: func() time.Duration { return receiveBufferDuration },
		applySize:         func(size int) { client.endpoint.SocketOptions().SetReceiveBufferSize(int64(size), true) },
		isWithinSize:      func() bool { return client.countUnreadBytes() < minReceiveBufferSize },
	})
}

func initFlowBuffer(b *flowBuffer) *flowBuffer {
	b.size = b.minSize
	b.chargedSize = b.minSize
	b.targetDuration = b.getTargetDuration()
	b.periodStartedAt = time.Now()
	return b
}

func (b *flowBuffer) getSize() int {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.size
}

// recordTransfer accounts for byteCount bytes that passed through the buffer.
// The buffer grows quickly and shrinks slowly, so that a pause of the radio
// costs little throughput. A new target duration applies at once.
func (b *flowBuffer) recordTransfer(byteCount int) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.periodByteCount += byteCount
	previousDuration := b.targetDuration
	b.targetDuration = b.getTargetDuration()

	switch {
	case b.targetDuration != previousDuration:
		b.startPeriod(scaleSize(b.size, b.targetDuration, previousDuration))
	case b.periodByteCount >= b.size:
		targetSize := scaleSize(b.periodByteCount, b.targetDuration, time.Since(b.periodStartedAt))
		b.startPeriod(min(max(targetSize, b.size-b.size/8), 2*b.size))
	}
}

func scaleSize(size int, numerator, denominator time.Duration) int {
	return int(int64(size) * int64(numerator) / int64(max(denominator, time.Microsecond)))
}

// startPeriod resizes the buffer and restarts the measurement. The caller
// holds the mutex.
func (b *flowBuffer) startPeriod(size int) {
	previousSize := b.size
	b.resize(min(max(size, b.minSize), b.maxSize))
	// The bytes that fill added space have not passed through the link.
	b.periodStartedAt, b.periodByteCount = time.Now(), min(previousSize-b.size, 0)
}

// resize grows the buffer as far towards size as the quota allows, or shrinks
// it. The caller holds the mutex.
func (b *flowBuffer) resize(size int) {
	if b.isReleased {
		return
	}
	growth := min(size-b.chargedSize, b.quota.CountAvailable()/quotaShareDivisor)
	if growth > 0 && b.quota.Acquire(growth) {
		b.chargedSize += growth
	}
	if size = min(size, b.chargedSize); size != b.size {
		b.size = size
		b.applySize(size)
	}
	if b.chargedSize > b.size && b.isWithinSize() {
		b.quota.Release(b.chargedSize - b.size)
		b.chargedSize = b.size
	}

	if b.chargedSize == b.minSize {
		return
	}
	if b.idleTimer == nil {
		b.idleTimer = time.AfterFunc(bufferIdleTimeout, b.shrinkToMinimum)
	} else {
		b.idleTimer.Reset(bufferIdleTimeout)
	}
}

func (b *flowBuffer) shrinkToMinimum() {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.resize(b.minSize)
}

// release returns the charge to the quota and ends all resizing.
func (b *flowBuffer) release() {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.isReleased = true
	b.quota.Release(b.chargedSize - b.minSize)
	b.chargedSize = b.minSize
	if b.idleTimer != nil {
		b.idleTimer.Stop()
	}
}
