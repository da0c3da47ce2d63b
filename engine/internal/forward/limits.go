package forward

import (
	"syscall"
	"time"
)

// Limits holds the bounds and timeouts of forwarding.
type Limits struct {
	FlowsPerPeer int
	TotalFlows   int

	// Buffer bytes are what TCP flows hold beyond their minimum buffers.
	BufferBytesPerPeer int
	TotalBufferBytes   int

	DNSQueriesPerPeer int
	TotalDNSQueries   int
	DNSTimeout        time.Duration

	// ConnectTimeout covers the upstream dial and the client's handshake.
	ConnectTimeout time.Duration
	// A silent client is probed after KeepaliveIdle, then every
	// KeepaliveInterval.
	KeepaliveIdle     time.Duration
	KeepaliveInterval time.Duration
	// A flow is reset when a client ignores MaxRetransmitCount retransmissions.
	MaxRetransmitCount    int
	HalfClosedIdleTimeout time.Duration
	UDPIdleTimeout        time.Duration
}

// reservedDescriptorCount leaves room for the descriptors that are not flows.
const reservedDescriptorCount = 64

// GetDefaultLimits returns the limits that the engine ships with.
func GetDefaultLimits() Limits {
	return Limits{
		FlowsPerPeer: 4096,
		TotalFlows:   clampToDescriptorLimit(8192),

		BufferBytesPerPeer: 16 << 20,
		TotalBufferBytes:   32 << 20,

		// Android's resolver accepts 256 concurrent queries from one app.
		DNSQueriesPerPeer: 100,
		TotalDNSQueries:   240,
		DNSTimeout:        5 * time.Second,

		ConnectTimeout:        30 * time.Second,
		KeepaliveIdle:         time.Minute,
		KeepaliveInterval:     15 * time.Second,
		MaxRetransmitCount:    50,
		HalfClosedIdleTimeout: 5 * time.Minute,
		UDPIdleTimeout:        time.Minute,
	}
}

func clampToDescriptorLimit(flowCount int) int {
	var limit syscall.Rlimit
	if err := syscall.Getrlimit(syscall.RLIMIT_NOFILE, &limit); err != nil {
		return flowCount
	}
	return int(min(limit.Cur, uint64(flowCount+reservedDescriptorCount))) - reservedDescriptorCount
}
