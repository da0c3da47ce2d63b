package forward

import "sync/atomic"

// Drops counts what the Forwarder did not forward, by cause.
type Drops struct {
	ICMPPackets          atomic.Uint64
	UnsupportedProtocols atomic.Uint64
	BlockedDestinations  atomic.Uint64
	RefusedFlows         atomic.Uint64
}
