// Package tunnel runs the WireGuard device and connects it to the forwarder.
package tunnel

import (
	"context"
	"fmt"
	"net/netip"
	"sync"
	"sync/atomic"

	"golang.zx2c4.com/wireguard/device"

	"tetherline/engine/internal/dns"
	"tetherline/engine/internal/forward"
	"tetherline/engine/internal/upstream"
)

// Dependencies holds what a Tunnel takes from its process.
type Dependencies struct {
	Network    upstream.Network
	ResolveDNS dns.ResolveFunc
	Limits     forward.Limits
}

// A Tunnel is a listening WireGuard endpoint. It is safe for concurrent use.
type Tunnel struct {
	config          Config
	device          *device.Device
	forwarder       *forward.Forwarder
	sessionGate     sessionGate
	ipv6PacketCount atomic.Uint64

	mutex sync.Mutex
	// peers holds every peer ever configured, in order of first appearance.
	peers []*peer
}

// Start validates config and returns once the socket is bound. If another
// socket has the port, the error wraps syscall.EADDRINUSE.
func Start(ctx context.Context, config Config, dependencies Dependencies) (*Tunnel, error) {
	if err := config.validate(); err != nil {
		return nil, err
	}
	if err := config.validatePeers(config.Peers); err != nil {
		return nil, err
	}
	socket, err := listenWithRetry(ctx, netip.AddrPortFrom(config.ListenAddress, config.ListenPort))
	if err != nil {
		return nil, err
	}
	bind := newBind(socket)
	forwarder, err := forward.New(forward.Config{
		ServerAddress: config.ServerAddress,
		TunnelSubnet:  config.TunnelSubnet,
		GroupAddress:  config.ListenAddress,
		Network:       dependencies.Network,
		ResolveDNS:    dependencies.ResolveDNS,
		Limits:        dependencies.Limits,
	})
	if err != nil {
		_ = socket.Close()
		return nil, err
	}

	t := &Tunnel{config: config, forwarder: forwarder}
	t.device = device.NewDevice(newTUNDevice(forwarder, bind, &t.sessionGate), bind, newDeviceLogger(&t.ipv6PacketCount))
	if err := t.startDevice(); err != nil {
		t.Close()
		_ = socket.Close()
		return nil, err
	}
	go t.watchSessions()
	return t, nil
}

func (t *Tunnel) startDevice() error {
	if err := t.device.SetPrivateKey(device.NoisePrivateKey(t.config.PrivateKey)); err != nil {
		return fmt.Errorf("set privateKey: %w", err)
	}
	if err := t.device.Up(); err != nil {
		return fmt.Errorf("start WireGuard device: %w", err)
	}
	return t.SetPeers(t.config.Peers)
}

// CloseFlows returns once every TCP flow is reset and every UDP mapping closed.
func (t *Tunnel) CloseFlows() {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	for _, peer := range t.peers {
		if peer.isEnabled() {
			peer.forwardPeer.CloseFlows()
		}
	}
}

// Close closes every flow and releases the socket.
func (t *Tunnel) Close() {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.disablePeers(func(*peer) bool { return true })
	t.device.Close()
}
