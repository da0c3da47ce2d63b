package forward

import (
	"gvisor.dev/gvisor/pkg/buffer"
	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/header"
	"gvisor.dev/gvisor/pkg/tcpip/link/channel"
	"gvisor.dev/gvisor/pkg/tcpip/stack"
)

// A link is the netstack's network interface. It is a channel.Endpoint whose
// output goes to the outboundQueue.
type link struct {
	*channel.Endpoint
	outbound *outboundQueue
	loss     *lossDetector
}

func newLink(outbound *outboundQueue, loss *lossDetector) *link {
	endpoint := channel.New(0, MTU, "")
	// WireGuard has authenticated every byte, which is stronger than a checksum.
	endpoint.LinkEPCapabilities = stack.CapabilityRXChecksumOffload
	// Segmentation offload would save 15% of a download's CPU time, but after
	// loss it can leave a flow with data in flight and no retransmission timer.
	endpoint.SupportedGSOKind = stack.GSONotSupported
	return &link{Endpoint: endpoint, outbound: outbound, loss: loss}
}

// WritePackets implements stack.LinkWriter.
func (l *link) WritePackets(packets stack.PacketBufferList) (int, tcpip.Error) {
	for _, packet := range packets.AsSlice() {
		// The only other packets are ICMP errors, and the tunnel carries no ICMP.
		if packet.TransportProtocolNumber == header.TCPProtocolNumber {
			l.loss.recordSegment(packet.TransportHeader().Slice())
			l.outbound.pushSegment(packet.IncRef())
		}
	}
	return packets.Len(), nil
}

// deliverPacket hands an IPv4 packet to the netstack, which takes ownership.
func (l *link) deliverPacket(view *buffer.View) {
	packet := stack.NewPacketBuffer(stack.PacketBufferOptions{Payload: buffer.MakeWithView(view)})
	l.InjectInbound(header.IPv4ProtocolNumber, packet)
	packet.DecRef()
}
