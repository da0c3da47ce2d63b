package testbed

import (
	"context"
	"net/netip"
	"os"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.zx2c4.com/wireguard/tun"
	"gvisor.dev/gvisor/pkg/buffer"
	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/header"
	"gvisor.dev/gvisor/pkg/tcpip/link/channel"
	"gvisor.dev/gvisor/pkg/tcpip/network/ipv4"
	"gvisor.dev/gvisor/pkg/tcpip/stack"
	"gvisor.dev/gvisor/pkg/tcpip/transport/tcp"
	"gvisor.dev/gvisor/pkg/tcpip/transport/udp"

	"tetherline/engine/internal/forward"
)

const (
	clientNICID       = 1
	clientQueueLength = 2048
)

// A clientStack is a client's operating system, presented as a tun.Device. It
// verifies the checksums of the packets that it receives.
type clientStack struct {
	*stack.Stack
	link          *channel.Endpoint
	events        chan tun.Event
	receivedCount atomic.Int64
}

func newClientStack(t testing.TB, address netip.Addr) *clientStack {
	t.Helper()
	s := &clientStack{
		Stack: stack.New(stack.Options{
			NetworkProtocols:   []stack.NetworkProtocolFactory{ipv4.NewProtocol},
			TransportProtocols: []stack.TransportProtocolFactory{tcp.NewProtocol, udp.NewProtocol},
		}),
		link:   channel.New(clientQueueLength, forward.MTU, ""),
		events: make(chan tun.Event),
	}
	require.Nil(t, s.CreateNIC(clientNICID, s.link))
	require.Nil(t, s.AddProtocolAddress(clientNICID, tcpip.ProtocolAddress{
		Protocol:          ipv4.ProtocolNumber,
		AddressWithPrefix: tcpip.AddrFrom4(address.As4()).WithPrefix(),
	}, stack.AddressProperties{}))
	s.SetRouteTable([]tcpip.Route{{Destination: header.IPv4EmptySubnet, NIC: clientNICID}})
	// This is a 128 KiB window, which keeps 300 stalled downloads affordable.
	require.Nil(t, s.SetTransportProtocolOption(tcp.ProtocolNumber,
		&tcpip.TCPReceiveBufferSizeRangeOption{Min: 4096, Default: 256 << 10, Max: 256 << 10}))
	return s
}

func newPacketBuffer(packet []byte) *stack.PacketBuffer {
	return stack.NewPacketBuffer(stack.PacketBufferOptions{Payload: buffer.MakeWithData(packet)})
}

func (s *clientStack) sendPacket(packet []byte) {
	var packets stack.PacketBufferList
	packets.PushBack(newPacketBuffer(packet))
	defer packets.DecRef()
	_, _ = s.link.WritePackets(packets)
}

func (s *clientStack) Read(buffers [][]byte, sizes []int, offset int) (int, error) {
	packet := s.link.ReadContext(context.Background())
	if packet == nil {
		return 0, os.ErrClosed
	}
	defer packet.DecRef()
	view := packet.ToView()
	defer view.Release()
	sizes[0] = copy(buffers[0][offset:], view.AsSlice())
	return 1, nil
}

func (s *clientStack) Write(buffers [][]byte, offset int) (int, error) {
	for _, packetBytes := range buffers {
		s.receivedCount.Add(1)
		packet := newPacketBuffer(packetBytes[offset:])
		s.link.InjectInbound(ipv4.ProtocolNumber, packet)
		packet.DecRef()
	}
	return len(buffers), nil
}

func (s *clientStack) Close() error {
	s.link.Close()
	s.Destroy()
	close(s.events)
	return nil
}

func (s *clientStack) Events() <-chan tun.Event { return s.events }
func (*clientStack) File() *os.File             { return nil }
func (*clientStack) MTU() (int, error)          { return forward.MTU, nil }
func (*clientStack) Name() (string, error)      { return "client", nil }
func (*clientStack) BatchSize() int             { return 1 }
