package tunnel

import (
	"errors"
	"fmt"
	"net/netip"
)

// maxPeerCount bounds memory and the size of the statistics message.
const maxPeerCount = 1024

// Config holds the parameters of startTunnel.
type Config struct {
	ListenAddress netip.Addr   `json:"listenAddress"`
	ListenPort    uint16       `json:"listenPort"`
	PrivateKey    Key          `json:"privateKey"`
	ServerAddress netip.Addr   `json:"serverAddress"`
	TunnelSubnet  netip.Prefix `json:"tunnelSubnet"`
	Peers         []PeerConfig `json:"peers"`
}

// PeerConfig describes one enabled client.
type PeerConfig struct {
	ID            string     `json:"id"`
	PublicKey     Key        `json:"publicKey"`
	PresharedKey  *Key       `json:"presharedKey"`
	TunnelAddress netip.Addr `json:"tunnelAddress"`
	// RateLimitBitsPerSecond applies to each direction. Nil means no limit.
	RateLimitBitsPerSecond *float64 `json:"rateLimitBitsPerSecond,omitempty"`
	// LastEndpoint is PeerStats.Endpoint from an earlier process, if known.
	LastEndpoint netip.AddrPort `json:"lastEndpoint,omitzero"`
}

// hasSameIdentity reports whether the peer's session and flows stay valid when
// its configuration changes from c to other.
func (c PeerConfig) hasSameIdentity(other PeerConfig) bool {
	return c.PublicKey == other.PublicKey && *c.PresharedKey == *other.PresharedKey && c.TunnelAddress == other.TunnelAddress
}

// validate checks every field but Peers.
func (c Config) validate() error {
	switch {
	case !c.ListenAddress.Is4() || c.ListenAddress.IsUnspecified() || c.ListenAddress.IsMulticast():
		return errors.New("listenAddress must be one unicast IPv4 address")
	case c.ListenPort == 0:
		return errors.New("listenPort must be in 1-65535")
	case c.PrivateKey == Key{}:
		return errors.New("privateKey is required")
	case !c.TunnelSubnet.Addr().Is4():
		return errors.New("tunnelSubnet must be an IPv4 prefix")
	case !c.TunnelSubnet.Contains(c.ServerAddress):
		return errors.New("serverAddress must be in tunnelSubnet")
	default:
		return nil
	}
}

func (c Config) validatePeers(peers []PeerConfig) error {
	if peers == nil {
		return errors.New("peers must be an array")
	}
	if len(peers) > maxPeerCount {
		return fmt.Errorf("peers has %d entries, more than %d", len(peers), maxPeerCount)
	}
	ids := make(map[string]bool)
	publicKeys := map[Key]bool{c.PrivateKey.DerivePublicKey(): true}
	addresses := map[netip.Addr]bool{c.ServerAddress: true}
	for index, peer := range peers {
		var errorMessage string
		switch {
		case peer.ID == "" || ids[peer.ID]:
			errorMessage = "id must be non-empty and unique"
		case peer.PublicKey == Key{} || publicKeys[peer.PublicKey]:
			errorMessage = "publicKey is required, and must differ from the server's and every other peer's"
		case peer.PresharedKey == nil:
			errorMessage = "presharedKey is required"
		case !c.TunnelSubnet.Contains(peer.TunnelAddress) || addresses[peer.TunnelAddress]:
			errorMessage = "tunnelAddress must be in tunnelSubnet, and differ from serverAddress and every other peer's"
		case peer.RateLimitBitsPerSecond != nil && *peer.RateLimitBitsPerSecond < 1:
			errorMessage = "rateLimitBitsPerSecond must be at least 1, or absent"
		case peer.LastEndpoint.IsValid() && !peer.LastEndpoint.Addr().Is4():
			errorMessage = "lastEndpoint must be an IPv4 address and port, or absent"
		}
		if errorMessage != "" {
			return fmt.Errorf("peers[%d].%s", index, errorMessage)
		}
		ids[peer.ID], publicKeys[peer.PublicKey], addresses[peer.TunnelAddress] = true, true, true
	}
	return nil
}
