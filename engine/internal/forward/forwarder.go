// Package forward turns the IPv4 packets of peers into upstream sockets. TCP
// is terminated by gVisor's netstack and relayed; UDP is mapped directly.
package forward

import (
	"net/netip"
	"sync"

	"gvisor.dev/gvisor/pkg/tcpip/stack"

	"tetherline/engine/internal/dns"
	"tetherline/engine/internal/quota"
	"tetherline/engine/internal/upstream"
)

// MTU is the size of the largest packet inside the tunnel.
const MTU = 1420

// Config holds what a Forwarder needs for its whole life.
type Config struct {
	// ServerAddress is the engine's address in TunnelSubnet. It serves DNS.
	ServerAddress netip.Addr
	TunnelSubnet  netip.Prefix
	// GroupAddress is the phone's address in the Wi-Fi Direct group.
	GroupAddress netip.Addr
	Network      upstream.Network
	ResolveDNS   dns.ResolveFunc
	Limits       Limits
}

// A Forwarder consumes the packets that peers send (WritePackets) and produces
// the packets to send to them (ReadPackets). It trusts source addresses, which
// WireGuard has authenticated. It is safe for concurrent use.
type Forwarder struct {
	Drops Drops

	config          Config
	blockedPrefixes []netip.Prefix
	outbound        *outboundQueue
	link            *link
	stack           *stack.Stack
	realtime        realtimeDetector
	loss            lossDetector

	flowQuota     *quota.Quota
	bufferQuota   *quota.Quota
	dnsQueryQuota *quota.Quota

	peersMutex sync.RWMutex
	peers      map[netip.Addr]*Peer
}

// New returns a Forwarder with no peers.
func New(config Config) (*Forwarder, error) {
	f := &Forwarder{
		config:          config,
		blockedPrefixes: listBlockedPrefixes(config),
		outbound:        newOutboundQueue(),
		flowQuota:       quota.New(config.Limits.TotalFlows),
		bufferQuota:     quota.New(config.Limits.TotalBufferBytes),
		dnsQueryQuota:   quota.New(config.Limits.TotalDNSQueries),
		peers:           make(map[netip.Addr]*Peer),
	}
	f.link = newLink(f.outbound, &f.loss)
	if err := f.startNetstack(); err != nil {
		return nil, err
	}
	return f, nil
}

// AddPeer starts forwarding the packets from address, which no other peer has.
func (f *Forwarder) AddPeer(address netip.Addr) *Peer {
	peer := newPeer(f, address)
	f.peersMutex.Lock()
	defer f.peersMutex.Unlock()
	f.peers[address] = peer
	return peer
}

// RemovePeer stops forwarding peer's packets and returns once its flows are
// closed.
func (f *Forwarder) RemovePeer(peer *Peer) {
	f.peersMutex.Lock()
	delete(f.peers, peer.address)
	f.peersMutex.Unlock()
	peer.closeFlowGroup(nil)
}

// findPeer returns nil if no peer has address.
func (f *Forwarder) findPeer(address netip.Addr) *Peer {
	f.peersMutex.RLock()
	defer f.peersMutex.RUnlock()
	return f.peers[address]
}

// Close stops the netstack and makes WaitForPackets report false. The caller
// removes the peers first.
func (f *Forwarder) Close() {
	f.stack.Destroy()
	f.outbound.close()
}
