package forward

import (
	"context"
	"net/netip"
	"sync"
	"time"

	"tetherline/engine/internal/upstream"
)

// handleDatagram forwards a datagram from a client. It does not retain payload.
func (f *Forwarder) handleDatagram(client, destination netip.AddrPort, payload []byte) {
	peer := f.findPeer(client.Addr())
	if peer == nil {
		return
	}
	group := peer.getFlowGroup()
	if group == nil {
		return
	}
	if f.isDNSServer(destination) {
		peer.dns.AnswerDatagram(group.ctx, payload, func(response []byte) {
			f.outbound.sendDatagram(destination, client, response)
		})
		return
	}

	mapping := peer.findUDPMapping(group, client.Port())
	isContacted := mapping != nil && mapping.hasContacted(destination.Addr())
	if !isContacted && !f.admitDestination(destination.Addr()) {
		return
	}
	if mapping == nil {
		mapping = peer.openUDPMapping(client)
	}
	if mapping != nil {
		mapping.sendUpstream(destination, payload)
	}
}

// A udpMapping is the upstream socket of one client port, whatever the
// destination (RFC 4787 endpoint-independent mapping). It passes on replies
// only from addresses that it has sent to.
type udpMapping struct {
	peer   *Peer
	client netip.AddrPort
	socket upstream.DatagramSocket

	mutex        sync.Mutex
	contacted    addressSet
	lastActiveAt time.Time
}

func (p *Peer) findUDPMapping(group *flowGroup, clientPort uint16) *udpMapping {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return group.udpMappings[clientPort]
}

// openUDPMapping returns nil if the flow is refused.
func (p *Peer) openUDPMapping(client netip.AddrPort) *udpMapping {
	group := p.beginFlow()
	if group == nil {
		return nil
	}
	socket, err := p.forwarder.config.Network.ListenUDP()
	if err != nil {
		p.forwarder.Drops.RefusedFlows.Add(1)
		p.endFlow(group)
		return nil
	}
	mapping := &udpMapping{peer: p, client: client, socket: socket, lastActiveAt: time.Now()}
	p.mutex.Lock()
	group.udpMappings[client.Port()] = mapping
	p.mutex.Unlock()

	go func() {
		defer p.endFlow(group)
		mapping.relayReplies(group)
	}()
	return mapping
}

// relayReplies returns when the mapping has expired or group is closed.
func (m *udpMapping) relayReplies(group *flowGroup) {
	// The mapping is unlisted first, so that no datagram meets a closed socket.
	closeMapping := sync.OnceFunc(func() {
		m.peer.mutex.Lock()
		delete(group.udpMappings, m.client.Port())
		m.peer.mutex.Unlock()
		m.socket.Close()
	})
	defer closeMapping()
	defer context.AfterFunc(group.ctx, closeMapping)()

	idleTimer := startIdleTimer(m.peer.forwarder.config.Limits.UDPIdleTimeout, m.getLastActiveAt, closeMapping)
	defer idleTimer.stop()

	m.socket.Receive(m.handleReply)
}

func (m *udpMapping) sendUpstream(destination netip.AddrPort, payload []byte) {
	m.mutex.Lock()
	m.contacted.add(destination.Addr())
	m.lastActiveAt = time.Now()
	m.mutex.Unlock()

	if m.peer.uploadLimiter.AllowDatagram(len(payload)) {
		m.socket.Send(payload, destination)
	}
}

func (m *udpMapping) handleReply(payload []byte, source netip.AddrPort) {
	if !m.hasContacted(source.Addr()) {
		return
	}
	now := time.Now()
	m.mutex.Lock()
	m.lastActiveAt = now
	m.mutex.Unlock()

	m.peer.forwarder.realtime.recordDatagram(source.Port(), len(payload), now)
	if m.peer.downloadLimiter.AllowDatagram(len(payload)) {
		m.peer.forwarder.outbound.sendDatagram(source, m.client, payload)
	}
}

func (m *udpMapping) hasContacted(address netip.Addr) bool {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.contacted.contains(address)
}

func (m *udpMapping) getLastActiveAt() time.Time {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.lastActiveAt
}
