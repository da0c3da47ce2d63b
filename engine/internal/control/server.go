// Package control speaks the engine's JSON-RPC protocol with the app.
package control

import (
	"context"
	"errors"
	"io"
	"log"
	"sync/atomic"
	"time"

	"github.com/sourcegraph/jsonrpc2"

	"tetherline/engine/internal/forward"
	"tetherline/engine/internal/tunnel"
	"tetherline/engine/internal/upstream"
)

const (
	statsInterval = time.Second
	// drainTimeout bounds the wait for pending responses at the end of the input.
	drainTimeout = 300 * time.Millisecond

	// The engine's own messages stop at these numbers of unread lines, so that
	// they never fill the output queue and block.
	maxBacklogForStats = 32
	maxBacklogForDNS   = outputQueueLength / 2
)

var errOutputBacklog = errors.New("the app is not reading stdout")

type server struct {
	network   upstream.Network
	limits    forward.Limits
	stream    *lineStream
	startedAt time.Time
	// tunnel is nil until startTunnel succeeds.
	tunnel atomic.Pointer[tunnel.Tunnel]
}

// Serve handles the requests on input, one at a time and in order. When input
// ends, it closes every flow and returns.
func Serve(input io.Reader, output io.Writer, network upstream.Network, limits forward.Limits) {
	s := &server{network: network, limits: limits, stream: newLineStream(input, output), startedAt: time.Now()}
	ctx, cancel := context.WithCancel(context.Background())
	defer cancel()
	// The library would log every late DNS response, and parts of bad messages.
	silentLogger := jsonrpc2.SetLogger(log.New(io.Discard, "", 0))
	jsonrpc2.NewConn(ctx, s.stream, jsonrpc2.HandlerWithError(s.handleRequest), silentLogger)
	go s.sendStatsTicks(ctx)

	<-s.stream.inputEnded
	select {
	case <-s.stream.flushed:
	case <-time.After(drainTimeout):
	}
	if activeTunnel := s.tunnel.Load(); activeTunnel != nil {
		activeTunnel.Close()
	}
}

// sendStatsTicks skips a tick while the app is behind with reading. The
// counters are cumulative, so the next tick makes up for it.
func (s *server) sendStatsTicks(ctx context.Context) {
	ticker := time.NewTicker(statsInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			if s.tunnel.Load() != nil && s.stream.countQueuedLines() < maxBacklogForStats {
				// Conn.Notify would scan the JSON three more times, which is 10% of
				// an idle session's CPU time with 253 peers.
				_ = s.stream.WriteObject(map[string]any{"jsonrpc": "2.0", "method": "statsTick", "params": s.getStats()})
			}
		case <-ctx.Done():
			return
		}
	}
}

// resolveDNS asks the app to resolve query with the system's resolver.
func (s *server) resolveDNS(ctx context.Context, conn *jsonrpc2.Conn, query []byte) ([]byte, error) {
	if s.stream.countQueuedLines() >= maxBacklogForDNS {
		return nil, errOutputBacklog
	}
	params := struct {
		Query []byte `json:"query"`
	}{Query: query}
	var result struct {
		Response []byte `json:"response"`
	}
	err := conn.Call(ctx, "resolveDns", params, &result)
	return result.Response, err
}
