// Package ratelimit limits the payload rate of one direction of one peer.
package ratelimit

import (
	"context"
	"math"
	"time"

	"golang.org/x/time/rate"
)

const (
	// chunkDuration is the share of the rate that a stream takes per turn.
	chunkDuration = 10 * time.Millisecond
	minChunkSize  = 512

	// burstDuration absorbs late timers, which would otherwise lower the rate.
	burstDuration = 50 * time.Millisecond
	// minBurstSize admits an unfragmented datagram at any rate.
	minBurstSize = 2048

	// maxDatagramDeficit is how far datagrams may run ahead of the rate. Streams
	// keep the bucket empty, so without it a download would starve a call.
	maxDatagramDeficit = 100 * time.Millisecond
	// minDatagramCost limits datagrams that are little more than headers.
	minDatagramCost = 64
)

// A Limiter shares one rate between streams, which wait, and datagrams, which
// are dropped. It is safe for concurrent use.
type Limiter struct {
	bucket *rate.Limiter
	// streamSemaphore is held by the one stream that is waiting for tokens. It keeps
	// the bucket's deficit to one chunk, however many streams there are.
	streamSemaphore chan struct{}
}

// New returns a Limiter that has no limit until SetRate is called.
func New() *Limiter {
	return &Limiter{bucket: rate.NewLimiter(rate.Inf, 0), streamSemaphore: make(chan struct{}, 1)}
}

// SetRate changes the rate for all later data. A bitsPerSecond of 0 removes
// the limit.
func (l *Limiter) SetRate(bitsPerSecond float64) {
	if bitsPerSecond == 0 {
		l.bucket.SetLimit(rate.Inf)
		return
	}
	bytesPerSecond := rate.Limit(bitsPerSecond / 8)
	l.bucket.SetBurst(max(minBurstSize, countBytes(bytesPerSecond, burstDuration)))
	l.bucket.SetLimit(bytesPerSecond)
}

// GetChunkSize returns the number of bytes that a stream should send per turn.
func (l *Limiter) GetChunkSize() int {
	return max(minChunkSize, countBytes(l.bucket.Limit(), chunkDuration))
}

// WaitForStream blocks until a stream may send byteCount bytes. It returns
// ctx's error if ctx ends first.
func (l *Limiter) WaitForStream(ctx context.Context, byteCount int) error {
	for byteCount > 0 && l.bucket.Limit() != rate.Inf {
		chunkSize := min(byteCount, l.GetChunkSize())
		if err := l.waitForChunk(ctx, chunkSize); err != nil {
			return err
		}
		byteCount -= chunkSize
	}
	return nil
}

func (l *Limiter) waitForChunk(ctx context.Context, chunkSize int) error {
	select {
	case l.streamSemaphore <- struct{}{}:
		defer func() { <-l.streamSemaphore }()
	case <-ctx.Done():
		return ctx.Err()
	}
	select {
	case <-time.After(l.takeTokens(time.Now(), chunkSize)):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}

// AllowDatagram reports whether a datagram of byteCount bytes may be sent now.
func (l *Limiter) AllowDatagram(byteCount int) bool {
	limit := l.bucket.Limit()
	if limit == rate.Inf {
		return true
	}
	now := time.Now()
	maxDeficit := l.GetChunkSize() + countBytes(limit, maxDatagramDeficit)
	if l.bucket.TokensAt(now) < -float64(maxDeficit) {
		return false
	}
	l.takeTokens(now, max(byteCount, minDatagramCost))
	return true
}

// takeTokens debits byteCount, which may exceed the burst size, and returns
// the time until the bucket has no deficit.
func (l *Limiter) takeTokens(now time.Time, byteCount int) time.Duration {
	var delay time.Duration
	for ; byteCount > 0; byteCount -= minBurstSize {
		delay = l.bucket.ReserveN(now, min(byteCount, minBurstSize)).DelayFrom(now)
	}
	return delay
}

func countBytes(bytesPerSecond rate.Limit, duration time.Duration) int {
	return int(min(float64(bytesPerSecond)*duration.Seconds(), math.MaxInt32))
}
