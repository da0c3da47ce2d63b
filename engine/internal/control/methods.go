package control

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"syscall"
	"time"

	"github.com/sourcegraph/jsonrpc2"

	"tetherline/engine/internal/tunnel"
)

// codeServerError is the JSON-RPC code of a valid request that failed.
const codeServerError = -32000

// Stats is the result of getStats and the params of statsTick.
type Stats struct {
	UptimeMs int64 `json:"uptimeMs"`
	tunnel.Stats
}

func (s *server) handleRequest(ctx context.Context, conn *jsonrpc2.Conn, request *jsonrpc2.Request) (any, error) {
	emptyResult := struct{}{}
	switch request.Method {
	case "startTunnel":
		if err := s.startTunnel(ctx, conn, request); err != nil {
			return nil, newStartError(err)
		}
		return emptyResult, nil
	case "setPeers":
		if err := s.setPeers(request); err != nil {
			return nil, &jsonrpc2.Error{Code: jsonrpc2.CodeInvalidParams, Message: err.Error()}
		}
		return emptyResult, nil
	case "closeFlows":
		if activeTunnel := s.tunnel.Load(); activeTunnel != nil {
			activeTunnel.CloseFlows()
		}
		return emptyResult, nil
	case "getStats":
		return s.getStats(), nil
	default:
		return nil, &jsonrpc2.Error{Code: jsonrpc2.CodeMethodNotFound, Message: "method not found"}
	}
}

func (s *server) startTunnel(ctx context.Context, conn *jsonrpc2.Conn, request *jsonrpc2.Request) error {
	if s.tunnel.Load() != nil {
		return errors.New("the tunnel is already started")
	}
	var config tunnel.Config
	if err := decodeParams(request, &config); err != nil {
		return err
	}
	started, err := tunnel.Start(ctx, config, tunnel.Dependencies{
		Network: s.network,
		Limits:  s.limits,
		ResolveDNS: func(ctx context.Context, query []byte) ([]byte, error) {
			return s.resolveDNS(ctx, conn, query)
		},
	})
	s.tunnel.Store(started)
	return err
}

func newStartError(cause error) *jsonrpc2.Error {
	code := "TUNNEL_FAILED"
	if errors.Is(cause, syscall.EADDRINUSE) {
		code = "PORT_IN_USE"
	}
	err := &jsonrpc2.Error{Code: codeServerError, Message: cause.Error()}
	err.SetError(map[string]string{"code": code})
	return err
}

func (s *server) setPeers(request *jsonrpc2.Request) error {
	activeTunnel := s.tunnel.Load()
	if activeTunnel == nil {
		return errors.New("the tunnel is not started")
	}
	var params struct {
		Peers []tunnel.PeerConfig `json:"peers"`
	}
	if err := decodeParams(request, &params); err != nil {
		return err
	}
	return activeTunnel.SetPeers(params.Peers)
}

func (s *server) getStats() Stats {
	stats := tunnel.Stats{Peers: []tunnel.PeerStats{}}
	if activeTunnel := s.tunnel.Load(); activeTunnel != nil {
		stats = activeTunnel.GetStats()
	}
	return Stats{UptimeMs: time.Since(s.startedAt).Milliseconds(), Stats: stats}
}

func decodeParams(request *jsonrpc2.Request, params any) error {
	if request.Params == nil {
		return errors.New("params is required")
	}
	if err := json.Unmarshal(*request.Params, params); err != nil {
		return fmt.Errorf("invalid params: %w", err)
	}
	return nil
}
