package forward

import (
	"net/netip"
	"slices"
)

const (
	dnsPort           = 53
	groupPrefixLength = 24
)

// listBlockedPrefixes returns the destinations that no client may reach.
func listBlockedPrefixes(config Config) []netip.Prefix {
	return []netip.Prefix{
		netip.MustParsePrefix("0.0.0.0/8"),
		netip.MustParsePrefix("127.0.0.0/8"),
		netip.MustParsePrefix("169.254.0.0/16"),
		netip.MustParsePrefix("224.0.0.0/4"),
		netip.MustParsePrefix("255.255.255.255/32"),
		config.TunnelSubnet,
		netip.PrefixFrom(config.GroupAddress, groupPrefixLength),
	}
}

func (f *Forwarder) isInBlockedPrefix(address netip.Addr) bool {
	return slices.ContainsFunc(f.blockedPrefixes, func(prefix netip.Prefix) bool {
		return prefix.Contains(address)
	})
}

func (f *Forwarder) isDNSServer(destination netip.AddrPort) bool {
	return destination == netip.AddrPortFrom(f.config.ServerAddress, dnsPort)
}

// admitDestination reports whether a flow to address may be opened, and counts
// the drop if not. The phone's addresses change, so the result is not cached.
func (f *Forwarder) admitDestination(address netip.Addr) bool {
	if f.isInBlockedPrefix(address) {
		f.Drops.BlockedDestinations.Add(1)
		return false
	}
	isLocal, err := f.config.Network.IsLocalAddress(address)
	switch {
	case err != nil:
		f.Drops.RefusedFlows.Add(1)
		return false
	case isLocal:
		f.Drops.BlockedDestinations.Add(1)
		return false
	default:
		return true
	}
}
