package forward

import (
	"math"
	"net/netip"

	"gvisor.dev/gvisor/pkg/buffer"
	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/checksum"
	"gvisor.dev/gvisor/pkg/tcpip/header"
	"gvisor.dev/gvisor/pkg/tcpip/stack"
)

const (
	timeToLive = 64
	// Fragment offsets are multiples of 8 bytes.
	maxFragmentPayloadSize = (MTU - header.IPv4MinimumSize) &^ 7
)

// sendDatagram queues a UDP datagram for client, in fragments if it exceeds
// the MTU. It does not retain payload.
func (q *outboundQueue) sendDatagram(source, client netip.AddrPort, payload []byte) {
	fields := header.IPv4Fields{
		ID:       uint16(q.lastDatagramID.Add(1)),
		TTL:      timeToLive,
		Protocol: uint8(header.UDPProtocolNumber),
		SrcAddr:  tcpip.AddrFrom4(source.Addr().As4()),
		DstAddr:  tcpip.AddrFrom4(client.Addr().As4()),
	}
	datagram := buffer.NewViewSize(header.UDPMinimumSize + len(payload))
	defer datagram.Release()
	encodeDatagram(datagram.AsSlice(), &fields, source.Port(), client.Port(), payload)

	for offset := 0; offset < datagram.Size(); offset += maxFragmentPayloadSize {
		end := min(offset+maxFragmentPayloadSize, datagram.Size())
		fields.FragmentOffset = uint16(offset)
		fields.Flags = 0
		if end < datagram.Size() {
			fields.Flags = header.IPv4FlagMoreFragments
		}
		q.pushPacket(q.datagrams, buildIPv4Packet(fields, datagram.AsSlice()[offset:end]))
	}
}

func encodeDatagram(datagram header.UDP, ip *header.IPv4Fields, sourcePort, destinationPort uint16, payload []byte) {
	size := uint16(len(datagram))
	datagram.Encode(&header.UDPFields{SrcPort: sourcePort, DstPort: destinationPort, Length: size})
	copy(datagram.Payload(), payload)

	pseudoHeaderSum := header.PseudoHeaderChecksum(header.UDPProtocolNumber, ip.SrcAddr, ip.DstAddr, size)
	sum := ^checksum.Checksum(datagram, pseudoHeaderSum)
	if sum == 0 {
		// A checksum of 0 means that none was computed (RFC 768).
		sum = math.MaxUint16
	}
	datagram.SetChecksum(sum)
}

func buildIPv4Packet(fields header.IPv4Fields, payload []byte) *stack.PacketBuffer {
	view := buffer.NewViewSize(header.IPv4MinimumSize + len(payload))
	packet := header.IPv4(view.AsSlice())
	fields.TotalLength = uint16(len(packet))
	packet.Encode(&fields)
	packet.SetChecksum(^packet.CalculateChecksum())
	copy(packet.Payload(), payload)
	return stack.NewPacketBuffer(stack.PacketBufferOptions{Payload: buffer.MakeWithView(view)})
}
