package forward

import (
	"net/netip"

	"gvisor.dev/gvisor/pkg/tcpip/header"
	"gvisor.dev/gvisor/pkg/tcpip/stack"
)

// WritePackets forwards or drops the IPv4 packets in buffers[i][offset:]. It
// does not block or retain buffers.
func (f *Forwarder) WritePackets(buffers [][]byte, offset int) {
	var segments coalescer
	defer segments.flushPackets(f.link.deliverPacket)
	for _, packetBuffer := range buffers {
		packet := header.IPv4(packetBuffer[offset:])
		if !packet.IsValid(len(packet)) {
			continue
		}
		packet = packet[:packet.TotalLength()]
		if !f.admitPacket(packet) {
			continue
		}
		if packet.TransportProtocol() == header.UDPProtocolNumber && !isFragment(packet) {
			f.handleUDPPacket(packet)
			continue
		}
		if segment := parseSegment(packet); segment != nil {
			f.loss.recordSegment(segment)
		}
		segments.addPacket(packet)
	}
}

// admitPacket reports whether packet's protocol and destination may be
// forwarded, and counts the drop if not.
func (f *Forwarder) admitPacket(packet header.IPv4) bool {
	switch packet.TransportProtocol() {
	case header.TCPProtocolNumber, header.UDPProtocolNumber:
	case header.ICMPv4ProtocolNumber:
		f.Drops.ICMPPackets.Add(1)
		return false
	default:
		f.Drops.UnsupportedProtocols.Add(1)
		return false
	}
	// The server address is checked again once the port is known.
	destination := toNetipAddress(packet.DestinationAddress())
	if destination != f.config.ServerAddress && f.isInBlockedPrefix(destination) {
		f.Drops.BlockedDestinations.Add(1)
		return false
	}
	return true
}

func isFragment(packet header.IPv4) bool {
	return packet.More() || packet.FragmentOffset() != 0
}

func (f *Forwarder) handleUDPPacket(packet header.IPv4) {
	datagram := header.UDP(packet.Payload())
	if len(datagram) < header.UDPMinimumSize {
		return
	}
	size := int(datagram.Length())
	if size < header.UDPMinimumSize || size > len(datagram) {
		return
	}
	f.handleDatagram(
		netip.AddrPortFrom(toNetipAddress(packet.SourceAddress()), datagram.SourcePort()),
		netip.AddrPortFrom(toNetipAddress(packet.DestinationAddress()), datagram.DestinationPort()),
		datagram[header.UDPMinimumSize:size],
	)
}

// handleReassembledDatagram receives the UDP datagrams that arrived in
// fragments, which are the only ones to pass through the netstack.
func (f *Forwarder) handleReassembledDatagram(id stack.TransportEndpointID, packet *stack.PacketBuffer) bool {
	payloadSize := int(header.UDP(packet.TransportHeader().Slice()).Length()) - header.UDPMinimumSize
	if payloadSize >= 0 && payloadSize <= packet.Data().Size() {
		client, destination := splitEndpointID(id)
		f.handleDatagram(client, destination, packet.Data().AsRange().Capped(payloadSize).ToSlice())
	}
	return true
}

func splitEndpointID(id stack.TransportEndpointID) (client, destination netip.AddrPort) {
	return netip.AddrPortFrom(toNetipAddress(id.RemoteAddress), id.RemotePort),
		netip.AddrPortFrom(toNetipAddress(id.LocalAddress), id.LocalPort)
}
