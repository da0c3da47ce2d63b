// Package testpacket builds IP packets for tests, including those that no
// network stack would send. Transport checksums are left at 0.
package testpacket

import (
	"net/netip"

	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/header"
)

const timeToLive = 64

// BuildIPv4 returns an IPv4 packet that carries payload.
func BuildIPv4(source, destination netip.Addr, protocol tcpip.TransportProtocolNumber, payload []byte) header.IPv4 {
	packet := header.IPv4(append(make([]byte, header.IPv4MinimumSize), payload...))
	packet.Encode(&header.IPv4Fields{
		TotalLength: uint16(len(packet)),
		TTL:         timeToLive,
		Protocol:    uint8(protocol),
		SrcAddr:     tcpip.AddrFrom4(source.As4()),
		DstAddr:     tcpip.AddrFrom4(destination.As4()),
	})
	packet.SetChecksum(^packet.CalculateChecksum())
	return packet
}

// BuildIPv6 returns an IPv6 packet with no payload.
func BuildIPv6() header.IPv6 {
	packet := header.IPv6(make([]byte, header.IPv6MinimumSize))
	packet.Encode(&header.IPv6Fields{
		TransportProtocol: header.UDPProtocolNumber,
		HopLimit:          timeToLive,
		SrcAddr:           tcpip.AddrFrom16(netip.MustParseAddr("2001:db8::1").As16()),
		DstAddr:           tcpip.AddrFrom16(netip.MustParseAddr("2001:db8::2").As16()),
	})
	return packet
}

// BuildUDP returns an IPv4 packet with a UDP datagram.
func BuildUDP(source, destination netip.AddrPort, payload []byte) header.IPv4 {
	datagram := header.UDP(append(make([]byte, header.UDPMinimumSize), payload...))
	datagram.Encode(&header.UDPFields{SrcPort: source.Port(), DstPort: destination.Port(), Length: uint16(len(datagram))})
	return BuildIPv4(source.Addr(), destination.Addr(), header.UDPProtocolNumber, datagram)
}

// A Segment describes a TCP segment. The length of Options is a multiple of 4.
type Segment struct {
	Flags          header.TCPFlags
	SequenceNumber uint32
	AckNumber      uint32
	Options        []byte
	Payload        string
}

// BuildTCP returns an IPv4 packet with a TCP segment.
func BuildTCP(source, destination netip.AddrPort, segment Segment) header.IPv4 {
	encoded := header.TCP(append(make([]byte, header.TCPMinimumSize), segment.Options...))
	encoded.Encode(&header.TCPFields{
		SrcPort:    source.Port(),
		DstPort:    destination.Port(),
		SeqNum:     segment.SequenceNumber,
		AckNum:     segment.AckNumber,
		DataOffset: uint8(len(encoded)),
		Flags:      segment.Flags,
		WindowSize: 1 << 15,
	})
	return BuildIPv4(source.Addr(), destination.Addr(), header.TCPProtocolNumber, append(encoded, segment.Payload...))
}

// BuildSYN returns an IPv4 packet that opens a TCP connection.
func BuildSYN(source, destination netip.AddrPort) header.IPv4 {
	return BuildTCP(source, destination, Segment{Flags: header.TCPFlagSyn})
}
