package tunnel

import (
	"os"
	"runtime"

	"golang.zx2c4.com/wireguard/tun"

	"tetherline/engine/internal/forward"
)

// A tunDevice presents the forwarder to wireguard-go as a tun.Device.
type tunDevice struct {
	forwarder *forward.Forwarder
	bind      *bind
	events    chan tun.Event
}

func newTUNDevice(forwarder *forward.Forwarder, bind *bind) *tunDevice {
	return &tunDevice{forwarder: forwarder, bind: bind, events: make(chan tun.Event)}
}

// Read returns the packets for peers, and os.ErrClosed after Close.
func (d *tunDevice) Read(buffers [][]byte, sizes []int, offset int) (int, error) {
	if !d.forwarder.WaitForPackets() {
		return 0, os.ErrClosed
	}
	// Yielding lets producers fill the batch and the previous batch be sent. A
	// backlog then stays in the forwarder's bounded queue, instead of in
	// wireguard-go's queues at 64 KiB a packet.
	runtime.Gosched()
	d.bind.waitForSend()
	return d.forwarder.ReadPackets(buffers, sizes, offset), nil
}

// Write consumes the packets from one peer.
func (d *tunDevice) Write(buffers [][]byte, offset int) (int, error) {
	d.forwarder.WritePackets(buffers, offset)
	return len(buffers), nil
}

func (d *tunDevice) Close() error {
	d.forwarder.Close()
	close(d.events)
	return nil
}

func (d *tunDevice) Events() <-chan tun.Event { return d.events }
func (*tunDevice) File() *os.File             { return nil }
func (*tunDevice) MTU() (int, error)          { return forward.MTU, nil }
func (*tunDevice) Name() (string, error)      { return "tetherline", nil }
func (*tunDevice) BatchSize() int             { return batchSize }
