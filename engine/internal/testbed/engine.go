package testbed

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/netip"
	"slices"
	"sync/atomic"
	"testing"

	"github.com/sourcegraph/jsonrpc2"
	"github.com/stretchr/testify/require"

	"tetherline/engine/internal/control"
	"tetherline/engine/internal/dns"
	"tetherline/engine/internal/forward"
	"tetherline/engine/internal/tunnel"
)

// ServerAddress is the engine's address inside the tunnel.
var ServerAddress = netip.MustParseAddr("10.66.0.1")

// An Engine is the app's side of a running engine.
type Engine struct {
	// Network is nil if the engine runs in another process.
	Network *Network
	Config  tunnel.Config
	// Ticks receives the statsTick notifications that fit its buffer.
	Ticks chan control.Stats

	t            testing.TB
	conn         *jsonrpc2.Conn
	waitForExit  func()
	resolve      atomic.Pointer[dns.ResolveFunc]
	clientNumber byte
}

// StartEngine runs an engine in this process and starts its tunnel. Each of
// changeLimits edits the default limits.
func StartEngine(t testing.TB, changeLimits ...func(*forward.Limits)) *Engine {
	t.Helper()
	engine := NewEngine(t, changeLimits...)
	engine.StartTunnel()
	return engine
}

// NewEngine is StartEngine without the startTunnel request.
func NewEngine(t testing.TB, changeLimits ...func(*forward.Limits)) *Engine {
	t.Helper()
	limits := forward.GetDefaultLimits()
	for _, change := range changeLimits {
		change(&limits)
	}
	network := &Network{}
	appEnd, engineEnd := net.Pipe()
	exited := make(chan struct{})
	go func() {
		defer close(exited)
		control.Serve(engineEnd, engineEnd, network, limits)
	}()
	engine := connectEngine(t, appEnd, func() { ReceiveValue(t, exited) })
	engine.Network = network
	return engine
}

func connectEngine(t testing.TB, stdio io.ReadWriteCloser, waitForExit func()) *Engine {
	e := &Engine{Config: NewConfig(), Ticks: make(chan control.Stats, 1), t: t, waitForExit: waitForExit, clientNumber: 1}
	handler := jsonrpc2.AsyncHandler(jsonrpc2.HandlerWithError(e.handleRequest).SuppressErrClosed())
	e.conn = jsonrpc2.NewConn(context.Background(), jsonrpc2.NewPlainObjectStream(stdio), handler, jsonrpc2.SetLogger(silentLogger{}))
	t.Cleanup(e.Stop)
	return e
}

type silentLogger struct{}

func (silentLogger) Printf(string, ...any) {}

// NewConfig returns valid startTunnel params, except that ListenPort is unset.
func NewConfig() tunnel.Config {
	return tunnel.Config{
		ListenAddress: getLoopbackAddress(1).Addr(),
		PrivateKey:    GenerateKey(),
		ServerAddress: ServerAddress,
		TunnelSubnet:  netip.PrefixFrom(ServerAddress, 24).Masked(),
		Peers:         []tunnel.PeerConfig{},
	}
}

// GenerateKey returns a clamped random key, usable as any kind of key.
func GenerateKey() tunnel.Key {
	var key tunnel.Key
	_, _ = rand.Read(key[:])
	key[0] &= 248
	key[31] = key[31]&127 | 64
	return key
}

var lastListenPort atomic.Uint32

// GetListenPort returns a port that no other call in this process returns. It
// is below the ephemeral range, so no other test socket can take it.
func GetListenPort() uint16 {
	return uint16(20000 + lastListenPort.Add(1))
}

// StartTunnel sends startTunnel with Config, on a free port.
func (e *Engine) StartTunnel() {
	e.t.Helper()
	for {
		e.Config.ListenPort = GetListenPort()
		err := e.Call("startTunnel", e.Config, nil)
		if GetErrorCode(err) != "PORT_IN_USE" {
			require.NoError(e.t, err)
			return
		}
	}
}

// GetErrorCode returns error.data.code of a JSON-RPC error, or "".
func GetErrorCode(err error) string {
	var data struct{ Code string }
	if rpcErr, ok := errors.AsType[*jsonrpc2.Error](err); ok && rpcErr.Data != nil {
		_ = json.Unmarshal(*rpcErr.Data, &data)
	}
	return data.Code
}

// Stop closes the engine's input and waits for it to exit.
func (e *Engine) Stop() {
	if e.conn.Close() != jsonrpc2.ErrClosed { //nolint:errorlint // Close returns it unwrapped.
		e.waitForExit()
	}
}

// Call sends a request and decodes its result.
func (e *Engine) Call(method string, params, result any) error {
	ctx, cancel := context.WithTimeout(context.Background(), Timeout)
	defer cancel()
	return e.conn.Call(ctx, method, params, result)
}

// SetResolver sets the function that answers resolveDns.
func (e *Engine) SetResolver(resolve dns.ResolveFunc) {
	e.resolve.Store(&resolve)
}

func (e *Engine) handleRequest(ctx context.Context, _ *jsonrpc2.Conn, request *jsonrpc2.Request) (any, error) {
	var params struct {
		control.Stats
		Query []byte `json:"query"`
	}
	if err := json.Unmarshal(*request.Params, &params); err != nil {
		return nil, err
	}
	if request.Method == "statsTick" {
		select {
		case e.Ticks <- params.Stats:
		default:
		}
		return nil, nil
	}
	resolve := e.resolve.Load()
	if request.Method != "resolveDns" || resolve == nil {
		return nil, fmt.Errorf("unexpected request %s", request.Method)
	}
	response, err := (*resolve)(ctx, params.Query)
	return map[string][]byte{"response": response}, err
}

// SetPeers makes clients the whole set of enabled peers.
func (e *Engine) SetPeers(clients ...*Client) {
	e.t.Helper()
	e.Config.Peers = []tunnel.PeerConfig{}
	for _, client := range clients {
		e.Config.Peers = append(e.Config.Peers, client.Peer)
	}
	e.sendPeers()
}

func (e *Engine) sendPeers() {
	e.t.Helper()
	require.NoError(e.t, e.Call("setPeers", map[string]any{"peers": e.Config.Peers}, nil))
}

// CloseFlows sends closeFlows.
func (e *Engine) CloseFlows() {
	e.t.Helper()
	require.NoError(e.t, e.Call("closeFlows", struct{}{}, nil))
}

// GetStats sends getStats.
func (e *Engine) GetStats() control.Stats {
	e.t.Helper()
	var stats control.Stats
	require.NoError(e.t, e.Call("getStats", struct{}{}, &stats))
	return stats
}

// GetPeerStats returns client's entry of getStats.
func (e *Engine) GetPeerStats(client *Client) tunnel.PeerStats {
	e.t.Helper()
	peers := e.GetStats().Peers
	index := slices.IndexFunc(peers, func(peer tunnel.PeerStats) bool { return peer.ID == client.Peer.ID })
	require.GreaterOrEqual(e.t, index, 0, "getStats lists %s", client.Peer.ID)
	return peers[index]
}

// WaitForFlowCount waits until client has expectedCount open flows.
func (e *Engine) WaitForFlowCount(client *Client, expectedCount int) {
	e.t.Helper()
	WaitUntil(e.t, fmt.Sprintf("%s has %d flows", client.Peer.ID, expectedCount), func() bool {
		return e.GetPeerStats(client).OpenFlows == expectedCount
	})
}
