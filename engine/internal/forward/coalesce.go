package forward

import (
	"bytes"
	"math"

	"gvisor.dev/gvisor/pkg/buffer"
	"gvisor.dev/gvisor/pkg/tcpip/header"
)

// A coalescer reduces one batch of inbound TCP packets to fewer, equivalent
// ones, because the netstack's cost is per packet. It joins the consecutive
// data segments of a flow, and drops an ACK that the flow's next ACK covers.
// gVisor's gro package does only the former, and its Flush can leave packets
// behind. The zero value is ready for use.
type coalescer struct {
	runs []packetRun
}

// A packetRun is a packet and the payloads to append to it.
type packetRun struct {
	packet header.IPv4
	// segment is packet's payload, or nil if packet is a fragment or malformed.
	segment     header.TCP
	payloads    [][]byte
	payloadSize int
}

// addPacket retains packet, a valid IPv4 packet, until flushPackets.
func (c *coalescer) addPacket(packet header.IPv4) {
	segment := parseSegment(packet)
	run := c.findLastRun(packet, segment)
	switch {
	case run != nil && run.isCoveredBy(segment):
		run.packet, run.segment = packet, segment
	case run != nil && run.isContinuedBy(segment):
		run.payloads = append(run.payloads, segment.Payload())
		run.payloadSize += len(segment.Payload())
	default:
		c.runs = append(c.runs, packetRun{packet: packet, segment: segment})
	}
}

// flushPackets passes ownership of each resulting packet to deliver. The
// packets of a flow keep their order. TCP checksums are not updated.
func (c *coalescer) flushPackets(deliver func(*buffer.View)) {
	for _, run := range c.runs {
		deliver(run.buildPacket())
	}
	c.runs = nil
}

func parseSegment(packet header.IPv4) header.TCP {
	segment := header.TCP(packet.Payload())
	if packet.TransportProtocol() != header.TCPProtocolNumber || isFragment(packet) || len(segment) < header.TCPMinimumSize {
		return nil
	}
	if offset := int(segment.DataOffset()); offset < header.TCPMinimumSize || offset > len(segment) {
		return nil
	}
	return segment
}

func (c *coalescer) findLastRun(packet header.IPv4, segment header.TCP) *packetRun {
	for index := len(c.runs) - 1; index >= 0 && segment != nil; index-- {
		run := &c.runs[index]
		if run.segment != nil &&
			run.segment.SourcePort() == segment.SourcePort() &&
			run.segment.DestinationPort() == segment.DestinationPort() &&
			bytes.Equal(run.packet.SourceAddressSlice(), packet.SourceAddressSlice()) &&
			bytes.Equal(run.packet.DestinationAddressSlice(), packet.DestinationAddressSlice()) {
			return run
		}
	}
	return nil
}

// isCoveredBy reports whether the run is an ACK that says nothing beyond next.
// Duplicate and selective ACKs signal loss, so they are always delivered.
func (r *packetRun) isCoveredBy(next header.TCP) bool {
	return isPureACK(r.segment) && isPureACK(next) &&
		next.SequenceNumber() == r.segment.SequenceNumber() &&
		int32(next.AckNumber()-r.segment.AckNumber()) > 0
}

func isPureACK(segment header.TCP) bool {
	return segment.Flags() == header.TCPFlagAck && len(segment.Payload()) == 0 &&
		len(segment.ParsedOptions().SACKBlocks) == 0
}

// isContinuedBy reports whether next carries the following bytes and otherwise
// the same header.
func (r *packetRun) isContinuedBy(next header.TCP) bool {
	return isPlainData(r.segment) && isPlainData(next) &&
		next.SequenceNumber() == r.segment.SequenceNumber()+uint32(len(r.segment.Payload())+r.payloadSize) &&
		next.AckNumber() == r.segment.AckNumber() &&
		next.WindowSize() == r.segment.WindowSize() &&
		bytes.Equal(next.Options(), r.segment.Options()) &&
		len(r.packet)+r.payloadSize+len(next.Payload()) <= math.MaxUint16
}

func isPlainData(segment header.TCP) bool {
	return segment.Flags()&^header.TCPFlagPsh == header.TCPFlagAck && len(segment.Payload()) > 0
}

func (r *packetRun) buildPacket() *buffer.View {
	view := buffer.NewViewSize(len(r.packet) + r.payloadSize)
	joined := header.IPv4(view.AsSlice())
	size := copy(joined, r.packet)
	for _, payload := range r.payloads {
		size += copy(joined[size:], payload)
	}
	joined.SetTotalLength(uint16(size))
	joined.SetChecksum(0)
	joined.SetChecksum(^joined.CalculateChecksum())
	return view
}
