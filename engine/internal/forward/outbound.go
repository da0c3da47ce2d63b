package forward

import (
	"sync/atomic"

	"gvisor.dev/gvisor/pkg/tcpip/stack"
)

const (
	// Send buffers bound the TCP segments in flight, so this is rarely reached.
	segmentQueueLength  = 8192
	datagramQueueLength = 1024
)

// An outboundQueue holds the packets on their way to peers. Producers never
// block: a packet that does not fit is dropped. UDP has its own queue so that
// a call does not wait behind a download.
type outboundQueue struct {
	segments  chan *stack.PacketBuffer
	datagrams chan *stack.PacketBuffer
	// pushSignal holds a token if a packet arrived since the last wait.
	pushSignal chan struct{}
	closed     chan struct{}

	lastDatagramID atomic.Uint32
}

func newOutboundQueue() *outboundQueue {
	return &outboundQueue{
		segments:   make(chan *stack.PacketBuffer, segmentQueueLength),
		datagrams:  make(chan *stack.PacketBuffer, datagramQueueLength),
		pushSignal: make(chan struct{}, 1),
		closed:     make(chan struct{}),
	}
}

func (q *outboundQueue) pushSegment(packet *stack.PacketBuffer) {
	q.pushPacket(q.segments, packet)
}

func (q *outboundQueue) pushPacket(queue chan<- *stack.PacketBuffer, packet *stack.PacketBuffer) {
	select {
	case queue <- packet:
	default:
		packet.DecRef()
	}
	select {
	case q.pushSignal <- struct{}{}:
	default:
	}
}

func (q *outboundQueue) isEmpty() bool {
	return len(q.segments) == 0 && len(q.datagrams) == 0
}

func (q *outboundQueue) close() {
	close(q.closed)
}

// WaitForPackets blocks until ReadPackets has a packet to return. It reports
// false if the Forwarder is closed.
func (f *Forwarder) WaitForPackets() bool {
	for f.outbound.isEmpty() {
		select {
		case <-f.outbound.pushSignal:
		case <-f.outbound.closed:
			return false
		}
	}
	return true
}

// ReadPackets moves queued packets to buffers[i][offset:], stores their
// lengths in sizes and returns their number. It does not block. Only one
// goroutine may call it and WaitForPackets.
func (f *Forwarder) ReadPackets(buffers [][]byte, sizes []int, offset int) int {
	count := 0
	for count < len(buffers) && !f.outbound.isEmpty() {
		// The queues alternate, so that neither can starve the other.
		for _, queue := range [...]chan *stack.PacketBuffer{f.outbound.datagrams, f.outbound.segments} {
			if count < len(buffers) && len(queue) > 0 {
				packet := <-queue
				sizes[count] = copyPacket(buffers[count][offset:], packet)
				packet.DecRef()
				count++
			}
		}
	}
	return count
}

func copyPacket(destination []byte, packet *stack.PacketBuffer) int {
	size := 0
	views, skipCount := packet.AsViewList()
	for view := views.Front(); view != nil; view = view.Next() {
		skipped := min(skipCount, view.Size())
		skipCount -= skipped
		size += copy(destination[size:], view.AsSlice()[skipped:])
	}
	return size
}
