package forward

import (
	"context"
	"errors"
	"io"
	"sync"
	"sync/atomic"
	"time"

	"gvisor.dev/gvisor/pkg/buffer"
	"gvisor.dev/gvisor/pkg/tcpip/transport/tcp"

	"tetherline/engine/internal/ratelimit"
	"tetherline/engine/internal/upstream"
)

const (
	maxChunkSize = 64 << 10
	// The data that preceded a server's reset is still delivered, because it is
	// often the end of a response. resetFlushTimeout is how long that may stall.
	resetFlushTimeout = maxRetransmitTimeout + time.Second
)

// A stream is one of the two TCP connections of a flow.
type stream interface {
	// ReadChunk waits for data and returns up to maxSize bytes, which the caller
	// releases. It returns io.EOF after a FIN and another error after a reset.
	ReadChunk(maxSize int) (*buffer.View, error)
	// Write blocks until all of data is buffered.
	Write(data []byte) (int, error)
	// CloseWrite sends FIN after the data already written.
	CloseWrite() error
}

// A relay copies one TCP flow in both directions. It passes on FIN as a
// half-close and any failure as a reset.
type relay struct {
	peer   *Peer
	client *clientStream
	server *upstream.Stream

	// abort resets both connections.
	abort         context.CancelFunc
	lastActiveAt  atomic.Pointer[time.Time]
	isUploadEnded atomic.Bool
}

// run returns when both connections are released. It resets them if ctx ends.
func (r *relay) run(ctx context.Context) {
	ctx, r.abort = context.WithCancel(ctx)
	defer r.abort()
	r.recordActivity()

	sendBuffer := newSendBuffer(r.client, r.peer)
	defer sendBuffer.release()
	receiveBuffer := newReceiveBuffer(r.client, r.peer)
	defer receiveBuffer.release()

	var copiers sync.WaitGroup
	uploadEnded := make(chan error, 1)
	downloadEnded := make(chan error, 1)
	copiers.Go(func() {
		err := r.copyStream(ctx, r.server, r.client, r.peer.uploadLimiter, receiveBuffer)
		r.isUploadEnded.Store(true)
		uploadEnded <- err
	})
	copiers.Go(func() {
		err := r.copyStream(ctx, r.client, r.server, r.peer.downloadLimiter, sendBuffer)
		downloadEnded <- err
		if err != nil && !errors.Is(err, errClientReset) {
			r.client.waitUntilBufferedAtMost(1)
			r.abort()
		}
	})

	if r.waitForOrderlyClose(ctx, uploadEnded, downloadEnded) || r.finishUploadAfterReset(ctx, uploadEnded) {
		r.server.Close()
	} else {
		r.server.Reset()
		r.client.endpoint.Abort()
	}
	r.abort()
	copiers.Wait()
	r.client.endpoint.Close()
}

// waitForOrderlyClose reports true once both FINs are passed on and the client
// has acknowledged everything, or false once the flow must be reset.
func (r *relay) waitForOrderlyClose(ctx context.Context, uploadEnded, downloadEnded <-chan error) bool {
	finCount := 0
	for finCount < 2 || !r.client.isClosed() {
		var err error
		select {
		case err = <-uploadEnded:
		case err = <-downloadEnded:
		case <-r.client.hangupEvents:
			if r.isClientReset() {
				return false
			}
			continue
		case <-ctx.Done():
			return false
		}

		// Each direction ends once, so at most two timers are deferred.
		switch {
		case errors.Is(err, errClientReset):
			return false
		case err != nil:
			defer r.abortWhenIdle(resetFlushTimeout).stop()
		case finCount == 0:
			finCount++
			defer r.abortWhenIdle(r.peer.forwarder.config.Limits.HalfClosedIdleTimeout).stop()
		default:
			finCount++
			// The endpoint goes on to deliver what it holds, and then hangs up.
			r.client.endpoint.Close()
		}
	}
	return true
}

// finishUploadAfterReset handles a client that sent all its data and a FIN,
// and then answered the server with a reset. That data was acknowledged, so it
// is still passed on. It reports whether that was the case and succeeded.
func (r *relay) finishUploadAfterReset(ctx context.Context, uploadEnded <-chan error) bool {
	if r.client.getState() != tcp.StateClose || r.isUploadEnded.Load() {
		return false
	}
	defer r.abortWhenIdle(resetFlushTimeout).stop()
	select {
	case err := <-uploadEnded:
		return err == nil
	case <-ctx.Done():
		return false
	}
}

// isClientReset reports whether the client's connection ended abnormally. A
// reset after the client's FIN leaves StateClose, with an error recorded.
func (r *relay) isClientReset() bool {
	state := r.client.getState()
	return state == tcp.StateError || state == tcp.StateClose && r.client.endpoint.LastError() != nil
}

// copyStream returns nil once it has passed on source's FIN.
func (r *relay) copyStream(ctx context.Context, destination, source stream, limiter *ratelimit.Limiter, clientBuffer *flowBuffer) error {
	for {
		// A stalled flow holds one chunk, so chunks scale with its buffer.
		chunk, err := source.ReadChunk(min(maxChunkSize, clientBuffer.getSize()/4, limiter.GetChunkSize()))
		if errors.Is(err, io.EOF) {
			return destination.CloseWrite()
		}
		if err != nil {
			return err
		}
		size := chunk.Size()
		if err = limiter.WaitForStream(ctx, size); err == nil {
			_, err = destination.Write(chunk.AsSlice())
		}
		chunk.Release()
		if err != nil {
			return err
		}
		clientBuffer.recordTransfer(size)
		r.recordActivity()
	}
}

func (r *relay) recordActivity() {
	r.lastActiveAt.Store(new(time.Now()))
}

func (r *relay) abortWhenIdle(timeout time.Duration) *idleTimer {
	return startIdleTimer(timeout, func() time.Time { return *r.lastActiveAt.Load() }, r.abort)
}
