package integration_test

import (
	"encoding/json"
	"maps"
	"net"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"

	"tetherline/engine/internal/testbed"
)

func tryListenUDP(address string, port uint16) error {
	socket, err := net.ListenUDP("udp4", net.UDPAddrFromAddrPort(netip.AddrPortFrom(netip.MustParseAddr(address), port)))
	if err != nil {
		return err
	}
	return socket.Close()
}

func TestTunnelBindsOnlyListenAddress(t *testing.T) {
	engine, _ := startWithClient(t)

	require.Error(t, tryListenUDP("127.0.0.1", engine.Config.ListenPort))
	require.NoError(t, tryListenUDP("127.0.0.2", engine.Config.ListenPort))
}

func TestOccupiedPortGivesPortInUseAndAllowsRetry(t *testing.T) {
	t.Parallel()
	engine := testbed.NewEngine(t)
	engine.Config.ListenPort = testbed.ListenUDP(t, 1).Address.Port()

	require.Equal(t, "PORT_IN_USE", testbed.GetErrorCode(engine.Call("startTunnel", engine.Config, nil)))

	engine.StartTunnel()
	requireTCPEcho(t, engine.AddClient())
}

func TestUnassignedListenAddressGivesTunnelFailed(t *testing.T) {
	t.Parallel()
	engine := testbed.NewEngine(t)
	engine.Config.ListenAddress = netip.MustParseAddr("203.0.113.99")
	engine.Config.ListenPort = testbed.GetListenPort()

	require.Equal(t, "TUNNEL_FAILED", testbed.GetErrorCode(engine.Call("startTunnel", engine.Config, nil)))
}

func TestInvalidStartParamsGiveTunnelFailed(t *testing.T) {
	t.Parallel()
	engine := testbed.NewEngine(t)
	engine.Config.ListenPort = testbed.GetListenPort()
	encoded, err := json.Marshal(engine.Config)
	require.NoError(t, err)
	var validParams map[string]any
	require.NoError(t, json.Unmarshal(encoded, &validParams))

	for field, invalidValues := range map[string][]any{
		"listenAddress": {nil, "", "0.0.0.0", "::1", "phone"},
		"listenPort":    {nil, 0, -1, 65536, "51820"},
		"privateKey":    {nil, "", "c2hvcnQ=", "not base64"},
		"serverAddress": {nil, "10.67.0.1"},
		"tunnelSubnet":  {nil, "10.66.0.0", "fd00::/64"},
		"peers":         {nil, "none", []any{nil}},
	} {
		for _, value := range invalidValues {
			params := maps.Clone(validParams)
			params[field] = value
			require.Equal(t, "TUNNEL_FAILED", testbed.GetErrorCode(engine.Call("startTunnel", params, nil)), "%s=%v", field, value)
		}
	}
}

func TestSecondStartFailsAndLeavesTunnelRunning(t *testing.T) {
	engine, client := startWithClient(t)

	require.Equal(t, "TUNNEL_FAILED", testbed.GetErrorCode(engine.Call("startTunnel", engine.Config, nil)))

	requireTCPEcho(t, client)
}

func TestClosingStdinResetsFlowsAndFreesPort(t *testing.T) {
	t.Parallel()
	engine := testbed.StartEngineProcess(t)
	_, serverConn := openFlow(t, engine.AddClient())

	engine.Stop()

	requireServerReset(t, serverConn)
	require.NoError(t, tryListenUDP("127.0.0.1", engine.Config.ListenPort))
	require.Empty(t, engine.Stderr.String())
}
