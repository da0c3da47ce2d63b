package forward

import (
	"bytes"
	"errors"
	"io"
	"sync/atomic"
	"time"

	"gvisor.dev/gvisor/pkg/buffer"
	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/transport/tcp"
	"gvisor.dev/gvisor/pkg/waiter"
)

const (
	keepaliveProbeCount = 4

	// The netstack limits a send buffer's payload, but each write also costs it
	// about 800 bytes. So the writes in a run of small ones are counted as well.
	maxSmallWriteSize   = 512
	smallWriteRunLength = 64
)

var errClientReset = errors.New("client connection was reset or timed out")

// A clientStream is the netstack's end of a client's TCP connection. One
// goroutine may read while another writes; aborting the endpoint unblocks both.
type clientStream struct {
	endpoint     *tcp.Endpoint
	events       *waiter.Queue
	handshakeRTT time.Duration

	sendBufferSize atomic.Int64
	// Only the writing goroutine uses these.
	smallWriteCount int
	smallWriteBytes int

	readable <-chan struct{}
	writable <-chan struct{}
	// hangupEvents receives when the connection may have ended; see isClosed.
	hangupEvents <-chan struct{}
}

func newClientStream(endpoint tcpip.Endpoint, events *waiter.Queue, handshakeRTT time.Duration, limits Limits) *clientStream {
	// A TCP endpoint accepts any value for these options.
	_ = endpoint.SetSockOpt(new(tcpip.KeepaliveIdleOption(limits.KeepaliveIdle)))
	_ = endpoint.SetSockOpt(new(tcpip.KeepaliveIntervalOption(limits.KeepaliveInterval)))
	_ = endpoint.SetSockOptInt(tcpip.KeepaliveCountOption, keepaliveProbeCount)
	endpoint.SocketOptions().SetKeepAlive(true)
	// An explicit size disables the netstack's own growth, which has no total bound.
	endpoint.SocketOptions().SetSendBufferSize(minSendBufferSize, true)

	s := &clientStream{
		endpoint:     endpoint.(*tcp.Endpoint),
		events:       events,
		handshakeRTT: handshakeRTT,
		readable:     subscribeToEvents(events, waiter.ReadableEvents|waiter.EventHUp),
		writable:     subscribeToEvents(events, waiter.WritableEvents|waiter.EventHUp),
		hangupEvents: subscribeToEvents(events, waiter.EventHUp),
	}
	s.sendBufferSize.Store(minSendBufferSize)
	return s
}

func subscribeToEvents(events *waiter.Queue, mask waiter.EventMask) <-chan struct{} {
	entry, notifications := waiter.NewChannelEntry(mask)
	events.EventRegister(&entry)
	return notifications
}

// ReadChunk implements stream.
func (s *clientStream) ReadChunk(maxSize int) (*buffer.View, error) {
	for {
		chunk := buffer.NewView(max(1, min(s.countUnreadBytes(), maxSize)))
		_, err := s.endpoint.Read(&tcpip.LimitedWriter{W: chunk, N: int64(min(chunk.Capacity(), maxSize))}, tcpip.ReadOptions{})
		if err == nil {
			return chunk, nil
		}
		chunk.Release()

		switch err.(type) {
		case *tcpip.ErrWouldBlock:
			<-s.readable
		case *tcpip.ErrClosedForReceive:
			// A reset is reported once, and Write may have received the report.
			if s.getState() == tcp.StateError {
				return nil, errClientReset
			}
			return nil, io.EOF
		default:
			return nil, errClientReset
		}
	}
}

// Write implements stream.
func (s *clientStream) Write(data []byte) (int, error) {
	s.limitSmallWrites(len(data))
	reader := bytes.NewReader(data)
	for reader.Len() > 0 {
		// Atomic keeps the bytes read from reader equal to the bytes accepted.
		_, err := s.endpoint.Write(reader, tcpip.WriteOptions{Atomic: true})
		switch err.(type) {
		case nil:
		case *tcpip.ErrWouldBlock:
			<-s.writable
		default:
			return len(data) - reader.Len(), errClientReset
		}
	}
	return len(data), nil
}

// limitSmallWrites blocks after each run of small writes until the client has
// acknowledged the run before it. The upstream socket joins the data meanwhile.
func (s *clientStream) limitSmallWrites(size int) {
	if s.smallWriteCount == smallWriteRunLength {
		s.waitUntilBufferedAtMost(s.smallWriteBytes)
		s.smallWriteCount, s.smallWriteBytes = 0, 0
	}
	if size <= maxSmallWriteSize {
		s.smallWriteCount++
		s.smallWriteBytes += size
	} else {
		s.smallWriteCount, s.smallWriteBytes = 0, 0
	}
}

// CloseWrite implements stream.
func (s *clientStream) CloseWrite() error {
	if s.endpoint.Shutdown(tcpip.ShutdownWrite) != nil {
		return errClientReset
	}
	return nil
}

// waitUntilBufferedAtMost blocks until at most byteCount bytes, which is 1 or
// more, are unacknowledged or the connection has ended. Only the writing
// goroutine may call it.
func (s *clientStream) waitUntilBufferedAtMost(byteCount int) {
	// The endpoint shows how full its buffer is only by being writable.
	s.applySendBufferSize(int64(byteCount) + 1)
	for !s.isWritable() {
		<-s.writable
	}
	s.applySendBufferSize(s.sendBufferSize.Load())
}

func (s *clientStream) setSendBufferSize(size int) {
	s.sendBufferSize.Store(int64(size))
	s.applySendBufferSize(int64(size))
}

func (s *clientStream) applySendBufferSize(size int64) {
	// Without the lock, an ACK being processed could restore the previous size.
	s.endpoint.LockUser()
	s.endpoint.SocketOptions().SetSendBufferSize(size, false)
	s.endpoint.UnlockUser()
	s.endpoint.WakeupWriters()
}

func (s *clientStream) isWritable() bool {
	return s.endpoint.Readiness(waiter.WritableEvents) != 0
}

func (s *clientStream) countUnreadBytes() int {
	// This option fails only on a listening endpoint.
	byteCount, _ := s.endpoint.GetSockOptInt(tcpip.ReceiveQueueSizeOption)
	return byteCount
}

func (s *clientStream) getState() tcp.EndpointState {
	return tcp.EndpointState(s.endpoint.State())
}

// isClosed reports whether the connection has ended, in order or not.
func (s *clientStream) isClosed() bool {
	state := s.getState()
	return state == tcp.StateTimeWait || state == tcp.StateClose || state == tcp.StateError
}
