package forward

import (
	"context"
	"errors"
	"net/netip"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"gvisor.dev/gvisor/pkg/tcpip/header"

	"tetherline/engine/internal/testpacket"
	"tetherline/engine/internal/upstream"
)

var errOffline = errors.New("the test network is offline")

// An offlineNetwork opens no socket. It records the addresses that passed the
// blocked prefixes.
type offlineNetwork struct {
	probeErr  error
	mutex     sync.Mutex
	addresses []netip.Addr
}

func (*offlineNetwork) DialTCP(context.Context, netip.AddrPort) (*upstream.Stream, error) {
	return nil, errOffline
}

func (*offlineNetwork) ListenUDP() (upstream.DatagramSocket, error) {
	return nil, errOffline
}

func (n *offlineNetwork) IsLocalAddress(address netip.Addr) (bool, error) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	n.addresses = append(n.addresses, address)
	return false, n.probeErr
}

func (n *offlineNetwork) listAddresses() []netip.Addr {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	return slices.Clone(n.addresses)
}

func startForwarder(t *testing.T, network *offlineNetwork) *Forwarder {
	t.Helper()
	forwarder, err := New(Config{
		ServerAddress: netip.MustParseAddr("10.66.0.1"),
		TunnelSubnet:  netip.MustParsePrefix("10.66.0.0/24"),
		GroupAddress:  netip.MustParseAddr("192.168.49.1"),
		Network:       network,
		ResolveDNS:    func(context.Context, []byte) ([]byte, error) { return nil, errOffline },
		Limits:        GetDefaultLimits(),
	})
	require.NoError(t, err)
	peer := forwarder.AddPeer(testClient.Addr())
	t.Cleanup(func() {
		forwarder.RemovePeer(peer)
		forwarder.Close()
	})
	return forwarder
}

func TestGroupSubnetIsBlockedAndItsNeighbourIsNot(t *testing.T) {
	network := &offlineNetwork{}
	forwarder := startForwarder(t, network)

	for _, destination := range []string{"192.168.49.1:53", "192.168.49.200:80", "192.168.49.255:80", "192.168.50.1:80"} {
		forwarder.WritePackets([][]byte{testpacket.BuildUDP(testClient, netip.MustParseAddrPort(destination), nil)}, 0)
	}

	require.EqualValues(t, 3, forwarder.Drops.BlockedDestinations.Load())
	require.Equal(t, []netip.Addr{netip.MustParseAddr("192.168.50.1")}, network.listAddresses())
}

func TestFlowIsRefusedWhenTheLocalAddressProbeFails(t *testing.T) {
	forwarder := startForwarder(t, &offlineNetwork{probeErr: errOffline})

	require.False(t, forwarder.admitDestination(testServer.Addr()))

	require.EqualValues(t, 1, forwarder.Drops.RefusedFlows.Load())
}

func buildFragments(datagram []byte) (first, second header.IPv4) {
	first = testpacket.BuildIPv4(testClient.Addr(), testServer.Addr(), header.UDPProtocolNumber, datagram[:16])
	first.SetFlagsFragmentOffset(header.IPv4FlagMoreFragments, 0)
	second = testpacket.BuildIPv4(testClient.Addr(), testServer.Addr(), header.UDPProtocolNumber, datagram[16:])
	second.SetFlagsFragmentOffset(0, 16)
	return first, second
}

func FuzzWritePackets(f *testing.F) {
	datagram := testpacket.BuildUDP(testClient, testServer, make([]byte, 32))
	firstFragment, secondFragment := buildFragments(datagram.Payload())
	dnsServer := netip.MustParseAddrPort("10.66.0.1:53")
	f.Add([]byte(firstFragment), []byte(secondFragment))
	f.Add([]byte(datagram), []byte(testpacket.BuildUDP(testClient, dnsServer, make([]byte, 12))))
	f.Add([]byte(testpacket.BuildSYN(testClient, dnsServer)), []byte(buildData(1, "query")))
	f.Add([]byte(testpacket.BuildSYN(testClient, testServer)), []byte(testpacket.BuildIPv6()))
	f.Fuzz(func(t *testing.T, firstPacket, secondPacket []byte) {
		network := &offlineNetwork{}
		forwarder := startForwarder(t, network)

		forwarder.WritePackets([][]byte{firstPacket, secondPacket}, 0)

		for _, address := range network.listAddresses() {
			require.False(t, forwarder.isInBlockedPrefix(address), address)
		}
	})
}
