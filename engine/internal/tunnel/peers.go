package tunnel

import (
	"fmt"
	"net/netip"
	"slices"
	"time"

	"golang.zx2c4.com/wireguard/device"

	"tetherline/engine/internal/forward"
)

// resetFlushDelay lets the resets of closed flows reach a peer before its keys
// are destroyed, so that its apps fail at once instead of timing out.
// wireguard-go has no call that waits for its queues.
const resetFlushDelay = 50 * time.Millisecond

// A peer is the state of one peer ID. It outlives removal.
type peer struct {
	config PeerConfig
	// forwardPeer is nil while the peer is removed.
	forwardPeer *forward.Peer
	// previousCounters sums the peer's earlier periods in the device.
	previousCounters deviceCounters
}

func (p *peer) isEnabled() bool {
	return p.forwardPeer != nil
}

// SetPeers makes configs the whole set of enabled peers. It returns once the
// flows of removed and re-keyed peers are closed. An invalid set changes
// nothing.
func (t *Tunnel) SetPeers(configs []PeerConfig) error {
	if err := t.config.validatePeers(configs); err != nil {
		return err
	}
	t.mutex.Lock()
	defer t.mutex.Unlock()

	t.disablePeers(func(p *peer) bool {
		return !slices.ContainsFunc(configs, func(config PeerConfig) bool {
			return config.ID == p.config.ID && config.hasSameIdentity(p.config)
		})
	})
	for _, config := range configs {
		p := t.findOrAddPeer(config.ID)
		if p.isEnabled() {
			p.setRateLimit(config.RateLimitBitsPerSecond)
		} else if err := t.enablePeer(p, config); err != nil {
			return err
		}
	}
	return nil
}

func (t *Tunnel) findOrAddPeer(id string) *peer {
	index := slices.IndexFunc(t.peers, func(p *peer) bool { return p.config.ID == id })
	if index >= 0 {
		return t.peers[index]
	}
	p := &peer{config: PeerConfig{ID: id}}
	t.peers = append(t.peers, p)
	return p
}

func (p *peer) setRateLimit(bitsPerSecond *float64) {
	if bitsPerSecond == nil {
		p.forwardPeer.SetRateLimit(0)
	} else {
		p.forwardPeer.SetRateLimit(*bitsPerSecond)
	}
}

func (t *Tunnel) enablePeer(p *peer, config PeerConfig) error {
	endpoint := config.LastEndpoint
	if p.previousCounters.endpoint.IsValid() && config.hasSameIdentity(p.config) {
		endpoint = p.previousCounters.endpoint
	}
	p.config = config
	p.forwardPeer = t.forwarder.AddPeer(config.TunnelAddress)
	p.setRateLimit(config.RateLimitBitsPerSecond)

	settings := fmt.Sprintf("public_key=%x\npreshared_key=%x\nallowed_ip=%s/32\n",
		config.PublicKey[:], config.PresharedKey[:], config.TunnelAddress)
	if err := t.device.IpcSet(settings); err != nil {
		return fmt.Errorf("add peer to WireGuard device: %w", err)
	}
	if endpoint.IsValid() {
		t.initiateHandshake(config.PublicKey, endpoint)
	}
	return nil
}

// initiateHandshake reconnects a returning client in one round trip. Left
// alone, it would use its old session for 15 s before starting a handshake.
func (t *Tunnel) initiateHandshake(publicKey Key, endpoint netip.AddrPort) {
	devicePeer := t.device.LookupPeer(device.NoisePublicKey(publicKey))
	devicePeer.SetEndpointFromPacket(newEndpoint(endpoint))
	// The device logs a failure and retries by itself.
	_ = devicePeer.SendHandshakeInitiation(false)
}

// disablePeers removes the enabled peers that isSelected accepts.
func (t *Tunnel) disablePeers(isSelected func(*peer) bool) {
	var selected []*peer
	flowCount := 0
	for _, p := range t.peers {
		if p.isEnabled() && isSelected(p) {
			selected = append(selected, p)
			flowCount += p.forwardPeer.CountFlows()
			t.forwarder.RemovePeer(p.forwardPeer)
			p.forwardPeer = nil
		}
	}
	if flowCount > 0 {
		time.Sleep(resetFlushDelay)
	}
	counters := readDeviceCounters(t.device)
	for _, p := range selected {
		p.previousCounters = p.previousCounters.add(counters[p.config.PublicKey])
		t.device.RemovePeer(device.NoisePublicKey(p.config.PublicKey))
	}
}
