package tunnel

import (
	"os"
	"runtime"

	"golang.zx2c4.com/wireguard/tun"

	"tetherline/engine/internal/forward"
	"tetherline/engine/internal/wakeup"
)

// A tunDevice presents the forwarder to wireguard-go as a tun.Device.
type tunDevice struct {
	forwarder   *forward.Forwarder
	bind        *bind
	sessionGate *sessionGate
	moderator   *wakeup.Moderator
	events      chan tun.Event
}

func newTUNDevice(forwarder *forward.Forwarder, bind *bind, gate *sessionGate) *tunDevice {
	return &tunDevice{
		forwarder:   forwarder,
		bind:        bind,
		sessionGate: gate,
		moderator:   wakeup.StartModerator(forwarder.GetDelayTolerance),
		events:      make(chan tun.Event),
	}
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
	count := d.forwarder.ReadPackets(buffers, sizes, offset)
	for index := range count {
		if !d.sessionGate.admitOutboundPacket(buffers[index][offset:]) {
			// The device skips an empty packet.
			sizes[index] = 0
		}
	}
	d.moderator.RecordBatch(count, func(index int) int { return sizes[index] })
	return count, nil
}

// Write consumes one or more packets from one peer, whose IPv4 source address
// the device has checked.
func (d *tunDevice) Write(buffers [][]byte, offset int) (int, error) {
	d.sessionGate.recordInboundPacket(buffers[0][offset:])
	d.forwarder.WritePackets(buffers, offset)
	d.moderator.RecordBatch(len(buffers), func(index int) int { return len(buffers[index]) - offset })
	return len(buffers), nil
}

func (d *tunDevice) Close() error {
	d.forwarder.Close()
	d.moderator.Close()
	close(d.events)
	return nil
}

func (d *tunDevice) Events() <-chan tun.Event { return d.events }
func (*tunDevice) File() *os.File             { return nil }
func (*tunDevice) MTU() (int, error)          { return forward.MTU, nil }
func (*tunDevice) Name() (string, error)      { return "tetherline", nil }
func (*tunDevice) BatchSize() int             { return batchSize }
