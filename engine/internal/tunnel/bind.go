package tunnel

import (
	"fmt"
	"net"
	"net/netip"
	"runtime"
	"sync"
	"sync/atomic"

	"golang.zx2c4.com/wireguard/conn"
)

// batchSize is the most packets per system call and per goroutine handoff.
const batchSize = 64

// A bind is a conn.Bind over one bound socket; wireguard-go's own listens on
// every address. It uses sendmmsg and recvmmsg where they exist, and no UDP
// segmentation offload, which stalls on some Android drivers. It can be opened
// once.
type bind struct {
	socket *net.UDPConn
	isOpen atomic.Bool

	// Only the device's one receiving goroutine uses these.
	receiver        *batchIO
	lastSource      *conn.StdNetEndpoint
	countSinceYield int

	sendMutex sync.Mutex
	sender    *batchIO
}

func newBind(socket *net.UDPConn) *bind {
	return &bind{
		socket:     socket,
		receiver:   newBatchIO(socket),
		lastSource: newEndpoint(netip.AddrPort{}),
		sender:     newBatchIO(socket),
	}
}

func newEndpoint(address netip.AddrPort) *conn.StdNetEndpoint {
	return &conn.StdNetEndpoint{AddrPort: address}
}

// Open implements conn.Bind. The socket's own port replaces the requested one.
func (b *bind) Open(uint16) ([]conn.ReceiveFunc, uint16, error) {
	if b.isOpen.Swap(true) {
		return nil, 0, conn.ErrBindAlreadyOpen
	}
	return []conn.ReceiveFunc{b.receivePackets}, b.socket.LocalAddr().(*net.UDPAddr).AddrPort().Port(), nil
}

// Close implements conn.Bind. The device also calls it before Open.
func (b *bind) Close() error {
	if !b.isOpen.Load() {
		return nil
	}
	return b.socket.Close()
}

func (b *bind) receivePackets(buffers [][]byte, sizes []int, endpoints []conn.Endpoint) (int, error) {
	// Finishing a full batch first leaves a backlog in the socket, instead of in
	// wireguard-go's queues at 64 KiB a packet. After a partial one, reading at
	// once finds the socket empty and lets the next batch accumulate.
	if b.countSinceYield >= batchSize {
		runtime.Gosched()
		b.countSinceYield = 0
	}

	count, err := b.receiver.receive(buffers, func(index, size int, source netip.AddrPort) {
		if source != b.lastSource.AddrPort {
			b.lastSource = newEndpoint(source)
		}
		sizes[index], endpoints[index] = size, b.lastSource
	})
	if err != nil {
		// The device retries a wrapped error, but stops receiving at a net.Error.
		return 0, fmt.Errorf("receive: %w", err)
	}
	b.countSinceYield += count
	return count, nil
}

// Send implements conn.Bind. It blocks while the socket's buffer is full.
func (b *bind) Send(buffers [][]byte, endpoint conn.Endpoint) error {
	destination, ok := endpoint.(*conn.StdNetEndpoint)
	if !ok {
		return conn.ErrWrongEndpointType
	}
	b.sendMutex.Lock()
	defer b.sendMutex.Unlock()
	for len(buffers) > 0 {
		count, err := b.sender.send(buffers, destination.AddrPort)
		if err != nil {
			return err
		}
		buffers = buffers[count:]
	}
	return nil
}

// waitForSend blocks while a Send is in progress, by taking its lock.
func (b *bind) waitForSend() {
	b.sendMutex.Lock()
	defer b.sendMutex.Unlock()
}

// ParseEndpoint implements conn.Bind.
func (*bind) ParseEndpoint(text string) (conn.Endpoint, error) {
	address, err := netip.ParseAddrPort(text)
	return newEndpoint(address), err
}

// SetMark implements conn.Bind. The engine sets no mark.
func (*bind) SetMark(uint32) error { return nil }

// BatchSize implements conn.Bind.
func (*bind) BatchSize() int { return batchSize }
