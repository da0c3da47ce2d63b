package forward

import (
	"fmt"
	"math"
	"net/netip"
	"time"

	"gvisor.dev/gvisor/pkg/tcpip"
	"gvisor.dev/gvisor/pkg/tcpip/header"
	"gvisor.dev/gvisor/pkg/tcpip/network/ipv4"
	"gvisor.dev/gvisor/pkg/tcpip/stack"
	"gvisor.dev/gvisor/pkg/tcpip/transport/tcp"
	"gvisor.dev/gvisor/pkg/tcpip/transport/udp"
)

const (
	nicID tcpip.NICID = 1
	// The client is one hop away, so a longer backoff would only delay recovery
	// from a gap in Wi-Fi coverage.
	maxRetransmitTimeout = 2 * time.Second
)

// startNetstack creates a stack that accepts packets for every address and
// answers from that address.
func (f *Forwarder) startNetstack() error {
	f.stack = stack.New(stack.Options{
		NetworkProtocols:   []stack.NetworkProtocolFactory{ipv4.NewProtocol},
		TransportProtocols: []stack.TransportProtocolFactory{tcp.NewProtocol, udp.NewProtocol},
	})
	// Flow limits bound the pending handshakes. The netstack's own bound would
	// ignore a SYN instead of refusing it.
	tcpForwarder := tcp.NewForwarder(f.stack, minReceiveBufferSize, math.MaxInt, f.handleTCPRequest)
	f.stack.SetTransportProtocolHandler(tcp.ProtocolNumber, tcpForwarder.HandlePacket)
	f.stack.SetTransportProtocolHandler(udp.ProtocolNumber, f.handleReassembledDatagram)
	f.stack.SetRouteTable([]tcpip.Route{{Destination: header.IPv4EmptySubnet, NIC: nicID}})

	setupErrors := []tcpip.Error{
		f.stack.CreateNIC(nicID, f.link),
		f.stack.SetPromiscuousMode(nicID, true),
		f.stack.SetSpoofing(nicID, true),
	}
	for _, option := range listTCPOptions(f.config.Limits) {
		setupErrors = append(setupErrors, f.stack.SetTransportProtocolOption(tcp.ProtocolNumber, option))
	}
	for _, err := range setupErrors {
		if err != nil {
			f.stack.Destroy()
			return fmt.Errorf("configure netstack: %s", err)
		}
	}
	return nil
}

// listTCPOptions keeps the defaults of Reno and SACK. Under random loss the
// netstack's CUBIC is slower than Reno.
func listTCPOptions(limits Limits) []tcpip.SettableTransportProtocolOption {
	return []tcpip.SettableTransportProtocolOption{
		// Max sets the window scale.
		&tcpip.TCPReceiveBufferSizeRangeOption{Min: 1, Default: minReceiveBufferSize, Max: maxReceiveBufferSize},
		// RACK is off. After a timeout it re-enters fast recovery, counts the lost
		// segments as in flight, and so repairs only two for each further timeout.
		new(tcpip.TCPRecovery(0)),
		new(tcpip.TCPMaxRTOOption(maxRetransmitTimeout)),
		new(tcpip.TCPMaxRetriesOption(limits.MaxRetransmitCount)),
		// Without a listener, an endpoint in TIME-WAIT ignores a SYN that reuses
		// its ports. WireGuard's replay filter already rejects old duplicates.
		new(tcpip.TCPTimeWaitTimeoutOption(0)),
		// An endpoint that retransmits its FIN forgets the client's, and waits
		// for another in FIN-WAIT-2.
		new(tcpip.TCPLingerTimeoutOption(0)),
	}
}

func toNetipAddress(address tcpip.Address) netip.Addr {
	return netip.AddrFrom4(address.As4())
}
