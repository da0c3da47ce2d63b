package tunnel

import (
	"net/netip"
	"sync"
	"time"

	"golang.zx2c4.com/wireguard/device"
	"gvisor.dev/gvisor/pkg/tcpip/header"
)

const (
	sessionCheckInterval = 5 * time.Second
	// A client that is present renews its session well before this age, and a
	// check sees this age before the session ends.
	expiringSessionAge = device.RejectAfterTime - 2*sessionCheckInterval
)

// A sessionGate drops the packets for peers whose session has expired, except
// for one per handshake attempt. wireguard-go would hold up to 8,192 packets
// for each such peer. On Android all peers share 4,096 buffers, so a stream to
// a client that has left would stop everyone's traffic. The zero value admits
// every packet and is ready for concurrent use.
type sessionGate struct {
	mutex sync.Mutex
	// lastAdmittedAt has an entry for each tunnel address without a session.
	lastAdmittedAt map[netip.Addr]time.Time
}

// setExpiredAddresses replaces the set of tunnel addresses without a session.
func (g *sessionGate) setExpiredAddresses(addresses []netip.Addr) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	previous := g.lastAdmittedAt
	g.lastAdmittedAt = make(map[netip.Addr]time.Time)
	for _, address := range addresses {
		g.lastAdmittedAt[address] = previous[address]
	}
}

// recordInboundPacket notes that packet's sender has a session.
func (g *sessionGate) recordInboundPacket(packet header.IPv4) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	delete(g.lastAdmittedAt, netip.AddrFrom4(packet.SourceAddress().As4()))
}

func (g *sessionGate) admitOutboundPacket(packet header.IPv4) bool {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if len(g.lastAdmittedAt) == 0 {
		return true
	}
	address := netip.AddrFrom4(packet.DestinationAddress().As4())
	admittedAt, isExpired := g.lastAdmittedAt[address]
	if !isExpired {
		return true
	}
	if time.Since(admittedAt) < device.RekeyTimeout {
		return false
	}
	g.lastAdmittedAt[address] = time.Now()
	return true
}

// watchSessions keeps the gate up to date until the device is closed.
func (t *Tunnel) watchSessions() {
	ticker := time.NewTicker(sessionCheckInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			t.sessionGate.setExpiredAddresses(t.listExpiredAddresses())
		case <-t.device.Wait():
			return
		}
	}
}

func (t *Tunnel) listExpiredAddresses() []netip.Addr {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	counters := readDeviceCounters(t.device)
	var addresses []netip.Addr
	for _, p := range t.peers {
		handshakeMs := counters[p.config.PublicKey].lastHandshakeMs
		if p.isEnabled() && handshakeMs != 0 && time.Since(time.UnixMilli(handshakeMs)) > expiringSessionAge {
			addresses = append(addresses, p.config.TunnelAddress)
		}
	}
	return addresses
}
