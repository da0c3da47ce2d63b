package forward

import (
	"context"
	"errors"
	"net/netip"
	"time"

	"gvisor.dev/gvisor/pkg/tcpip/adapters/gonet"
	"gvisor.dev/gvisor/pkg/tcpip/header"
	"gvisor.dev/gvisor/pkg/tcpip/stack"
	"gvisor.dev/gvisor/pkg/tcpip/transport/tcp"
	"gvisor.dev/gvisor/pkg/waiter"
)

const abortRetryInterval = 5 * time.Millisecond

// handleTCPRequest runs in its own goroutine for each SYN, until the flow ends.
func (f *Forwarder) handleTCPRequest(request *tcp.ForwarderRequest) {
	client, destination := splitEndpointID(request.ID())
	peer := f.findPeer(client.Addr())
	isDNS := f.isDNSServer(destination)
	if peer == nil || !isDNS && !f.admitDestination(destination.Addr()) {
		request.Complete(true)
		return
	}
	group := peer.beginFlow()
	if group == nil {
		request.Complete(true)
		return
	}
	defer peer.endFlow(group)

	if isDNS {
		peer.serveDNSStream(group.ctx, request)
	} else if relay := peer.connectRelay(group.ctx, request, destination); relay != nil {
		relay.run(group.ctx)
	}
}

// connectRelay dials destination before it completes the client's handshake,
// so that the client sees a closed port as refused. It returns nil on failure.
func (p *Peer) connectRelay(ctx context.Context, request *tcp.ForwarderRequest, destination netip.AddrPort) *relay {
	ctx, cancel := context.WithTimeout(ctx, p.forwarder.config.Limits.ConnectTimeout)
	defer cancel()

	server, err := p.forwarder.config.Network.DialTCP(ctx, destination)
	if err != nil {
		request.Complete(true)
		return nil
	}
	client, err := p.forwarder.acceptClient(ctx, request)
	if err != nil {
		server.Reset()
		return nil
	}
	return &relay{peer: p, client: client, server: server}
}

func (p *Peer) serveDNSStream(ctx context.Context, request *tcp.ForwarderRequest) {
	connectCtx, cancel := context.WithTimeout(ctx, p.forwarder.config.Limits.ConnectTimeout)
	client, err := p.forwarder.acceptClient(connectCtx, request)
	cancel()
	if err != nil {
		return
	}
	defer client.endpoint.Close()
	defer context.AfterFunc(ctx, client.endpoint.Abort)()
	p.dns.ServeStream(ctx, gonet.NewTCPConn(client.events, client.endpoint))
}

// acceptClient completes request with a handshake, or fails when ctx ends.
func (f *Forwarder) acceptClient(ctx context.Context, request *tcp.ForwarderRequest) (*clientStream, error) {
	id := request.ID()
	handshakeEnded := make(chan struct{})
	defer close(handshakeEnded)
	defer context.AfterFunc(ctx, func() { f.abortHandshake(id, handshakeEnded) })()

	events := new(waiter.Queue)
	startedAt := time.Now()
	endpoint, err := request.CreateEndpoint(events)
	request.Complete(err != nil)
	if err != nil {
		return nil, errors.New(err.String())
	}
	return newClientStream(endpoint, events, time.Since(startedAt), f.config.Limits), nil
}

// abortHandshake unblocks CreateEndpoint, which has no cancellation of its
// own. It retries because the endpoint may not be registered yet.
func (f *Forwarder) abortHandshake(id stack.TransportEndpointID, handshakeEnded <-chan struct{}) {
	for {
		if endpoint := f.stack.FindTransportEndpoint(header.IPv4ProtocolNumber, tcp.ProtocolNumber, id, nicID); endpoint != nil {
			endpoint.Abort()
		}
		select {
		case <-handshakeEnded:
			return
		case <-time.After(abortRetryInterval):
		}
	}
}
