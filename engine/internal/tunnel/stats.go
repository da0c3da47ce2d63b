package tunnel

import "net/netip"

// Stats holds counters that are cumulative for the life of the Tunnel.
type Stats struct {
	Peers []PeerStats `json:"peers"`
	Drops DropStats   `json:"drops"`
}

// PeerStats describes one peer ID, enabled or removed. Byte counts are of
// WireGuard messages, as in `wg show`.
type PeerStats struct {
	ID      string `json:"id"`
	RxBytes uint64 `json:"rxBytes"`
	TxBytes uint64 `json:"txBytes"`
	// LastHandshakeAt is in epoch milliseconds, and nil before the first one.
	LastHandshakeAt *int64 `json:"lastHandshakeAt"`
	OpenFlows       int    `json:"openFlows"`
	// Endpoint is the client's address and port in the group, once known.
	Endpoint netip.AddrPort `json:"endpoint,omitzero"`
}

// DropStats counts what was not forwarded, by cause.
type DropStats struct {
	ICMPPacketCount          uint64 `json:"icmpPacketCount"`
	IPv6PacketCount          uint64 `json:"ipv6PacketCount"`
	UnsupportedProtocolCount uint64 `json:"unsupportedProtocolCount"`
	BlockedDestinationCount  uint64 `json:"blockedDestinationCount"`
	RefusedFlowCount         uint64 `json:"refusedFlowCount"`
}

// GetStats returns the current counters.
func (t *Tunnel) GetStats() Stats {
	t.mutex.Lock()
	defer t.mutex.Unlock()

	currentCounters := readDeviceCounters(t.device)
	peers := make([]PeerStats, len(t.peers))
	for index, p := range t.peers {
		counters, openFlows := p.previousCounters, 0
		if p.isEnabled() {
			counters, openFlows = counters.add(currentCounters[p.config.PublicKey]), p.forwardPeer.CountFlows()
		}
		peers[index] = PeerStats{
			ID:        p.config.ID,
			RxBytes:   counters.rxBytes,
			TxBytes:   counters.txBytes,
			OpenFlows: openFlows,
			Endpoint:  counters.endpoint,
		}
		if counters.lastHandshakeMs != 0 {
			peers[index].LastHandshakeAt = new(counters.lastHandshakeMs)
		}
	}

	drops := &t.forwarder.Drops
	return Stats{Peers: peers, Drops: DropStats{
		ICMPPacketCount:          drops.ICMPPackets.Load(),
		IPv6PacketCount:          t.ipv6PacketCount.Load(),
		UnsupportedProtocolCount: drops.UnsupportedProtocols.Load(),
		BlockedDestinationCount:  drops.BlockedDestinations.Load(),
		RefusedFlowCount:         drops.RefusedFlows.Load(),
	}}
}
