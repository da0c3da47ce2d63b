package testbed

import (
	"context"
	"net/netip"
	"slices"
	"sync"
	"syscall"

	"tetherline/engine/internal/upstream"
)

// Clients address the server on 127.0.0.N as 203.0.113.N, because the engine
// blocks loopback destinations.
var (
	publicPrefix   = netip.MustParsePrefix("203.0.113.0/24")
	loopbackPrefix = netip.MustParsePrefix("127.0.0.0/24")
)

func translateAddress(address netip.AddrPort, prefix netip.Prefix) netip.AddrPort {
	octets := prefix.Addr().As4()
	octets[3] = address.Addr().As4()[3]
	return netip.AddrPortFrom(netip.AddrFrom4(octets), address.Port())
}

// A Network is an upstream.Network that reaches only the test's own servers.
// It records every other destination and sends nothing to it.
type Network struct {
	system upstream.SystemNetwork

	mutex          sync.Mutex
	destinations   []netip.AddrPort
	localAddresses []netip.Addr
	isDown         bool
}

// UnresponsiveDestination is a destination whose dial never completes.
var UnresponsiveDestination = netip.MustParseAddrPort("198.51.100.1:80")

// ListDestinations returns every destination that the engine tried to reach.
func (n *Network) ListDestinations() []netip.AddrPort {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	return slices.Clone(n.destinations)
}

// AddLocalAddress assigns address to the simulated phone.
func (n *Network) AddLocalAddress(address netip.Addr) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	n.localAddresses = append(n.localAddresses, address)
}

// SetDown makes dials and sends fail, as without a default route.
func (n *Network) SetDown(isDown bool) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	n.isDown = isDown
}

// routeDestination records destination and reports whether it is reachable.
func (n *Network) routeDestination(destination netip.AddrPort) bool {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	if !slices.Contains(n.destinations, destination) {
		n.destinations = append(n.destinations, destination)
	}
	return !n.isDown && publicPrefix.Contains(destination.Addr())
}

// DialTCP implements upstream.Network.
func (n *Network) DialTCP(ctx context.Context, destination netip.AddrPort) (*upstream.Stream, error) {
	if n.routeDestination(destination) {
		return n.system.DialTCP(ctx, translateAddress(destination, loopbackPrefix))
	}
	if destination == UnresponsiveDestination {
		<-ctx.Done()
	}
	return nil, syscall.ENETUNREACH
}

// ListenUDP implements upstream.Network.
func (n *Network) ListenUDP() (upstream.DatagramSocket, error) {
	socket, err := n.system.ListenUDP()
	return translatingSocket{DatagramSocket: socket, network: n}, err
}

// IsLocalAddress implements upstream.Network.
func (n *Network) IsLocalAddress(address netip.Addr) (bool, error) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	return slices.Contains(n.localAddresses, address), nil
}

type translatingSocket struct {
	upstream.DatagramSocket
	network *Network
}

func (s translatingSocket) Send(payload []byte, destination netip.AddrPort) {
	if s.network.routeDestination(destination) {
		s.DatagramSocket.Send(payload, translateAddress(destination, loopbackPrefix))
	}
}

func (s translatingSocket) Receive(handle func(payload []byte, source netip.AddrPort)) {
	s.DatagramSocket.Receive(func(payload []byte, source netip.AddrPort) {
		handle(payload, translateAddress(source, publicPrefix))
	})
}
