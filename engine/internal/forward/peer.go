package forward

import (
	"context"
	"net/netip"
	"sync"
	"time"

	"tetherline/engine/internal/dns"
	"tetherline/engine/internal/quota"
	"tetherline/engine/internal/ratelimit"
)

const (
	// baseRTTLifetime lets the base round-trip time rise when a client moves away.
	baseRTTLifetime = time.Minute
	// A longer handshake shows a radio that was asleep, not the link's delay.
	maxBaseRTT = 30 * time.Millisecond
)

// A Peer holds the flows and limits of one tunnel address.
type Peer struct {
	forwarder       *Forwarder
	address         netip.Addr
	flowQuota       *quota.Quota
	bufferQuota     *quota.Quota
	dns             *dns.Responder
	uploadLimiter   *ratelimit.Limiter
	downloadLimiter *ratelimit.Limiter

	mutex sync.Mutex
	// group is nil once the peer is removed.
	group             *flowGroup
	baseRTT           time.Duration
	baseRTTMeasuredAt time.Time
}

// A flowGroup is the set of flows that are closed together.
type flowGroup struct {
	// ctx ends when the flows must close.
	ctx     context.Context
	cancel  context.CancelFunc
	running sync.WaitGroup
	// udpMappings is keyed by the client's port and guarded by Peer.mutex.
	udpMappings map[uint16]*udpMapping
}

func newFlowGroup() *flowGroup {
	ctx, cancel := context.WithCancel(context.Background())
	return &flowGroup{ctx: ctx, cancel: cancel, udpMappings: make(map[uint16]*udpMapping)}
}

func newPeer(f *Forwarder, address netip.Addr) *Peer {
	limits := f.config.Limits
	return &Peer{
		forwarder:   f,
		address:     address,
		flowQuota:   f.flowQuota.NewChild(limits.FlowsPerPeer),
		bufferQuota: f.bufferQuota.NewChild(limits.BufferBytesPerPeer),
		dns: &dns.Responder{
			Resolve:    f.config.ResolveDNS,
			Timeout:    limits.DNSTimeout,
			QueryQuota: f.dnsQueryQuota.NewChild(limits.DNSQueriesPerPeer),
		},
		uploadLimiter:   ratelimit.New(),
		downloadLimiter: ratelimit.New(),
		group:           newFlowGroup(),
	}
}

// SetRateLimit limits the payload rate of each direction, for open flows too.
// A bitsPerSecond of 0 removes the limit.
func (p *Peer) SetRateLimit(bitsPerSecond float64) {
	p.uploadLimiter.SetRate(bitsPerSecond)
	p.downloadLimiter.SetRate(bitsPerSecond)
}

// CountFlows returns the number of open flows, including those still connecting.
func (p *Peer) CountFlows() int {
	return p.flowQuota.CountUsed()
}

// CloseFlows resets every TCP flow and closes every UDP mapping, and returns
// once their sockets are released. New flows are accepted meanwhile. It must
// not be called after RemovePeer.
func (p *Peer) CloseFlows() {
	p.closeFlowGroup(newFlowGroup())
}

func (p *Peer) closeFlowGroup(nextGroup *flowGroup) {
	p.mutex.Lock()
	group := p.group
	p.group = nextGroup
	p.mutex.Unlock()

	group.cancel()
	group.running.Wait()
}

// updateBaseRTT returns the least of sample and the recent earlier samples,
// which is the link's round-trip time without queueing.
func (p *Peer) updateBaseRTT(sample time.Duration) time.Duration {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if sample < p.baseRTT || time.Since(p.baseRTTMeasuredAt) > baseRTTLifetime {
		p.baseRTT, p.baseRTTMeasuredAt = min(sample, maxBaseRTT), time.Now()
	}
	return p.baseRTT
}

// getFlowGroup returns nil if the peer is removed.
func (p *Peer) getFlowGroup() *flowGroup {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.group
}

// beginFlow admits a flow and returns its group, which the caller passes to
// endFlow. It returns nil if the peer is removed or at a flow limit.
func (p *Peer) beginFlow() *flowGroup {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.group == nil {
		return nil
	}
	if !p.flowQuota.Acquire(1) {
		p.forwarder.Drops.RefusedFlows.Add(1)
		return nil
	}
	p.group.running.Add(1)
	return p.group
}

func (p *Peer) endFlow(group *flowGroup) {
	p.flowQuota.Release(1)
	group.running.Done()
}
