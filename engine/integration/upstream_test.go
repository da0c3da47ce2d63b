package integration_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tetherline/engine/internal/testbed"
)

func TestNewFlowsAreRefusedUntilUpstreamReturns(t *testing.T) {
	engine, client := startWithClient(t)

	engine.Network.SetDown(true)
	requireRefused(t, client, testbed.StartTCPEchoServer(t))

	engine.Network.SetDown(false)
	requireTCPEcho(t, client)
}

func TestUDPMappingWorksAgainWhenUpstreamReturns(t *testing.T) {
	engine, client := startWithClient(t)
	socket, echoServer := client.ListenUDP(), testbed.StartUDPEchoServer(t)
	engine.Network.SetDown(true)
	testbed.SendDatagram(t, socket, nil, echoServer)
	testbed.WaitUntil(t, "the send has failed", func() bool { return len(engine.Network.ListDestinations()) > 0 })

	engine.Network.SetDown(false)

	requireUDPEcho(t, socket, echoServer, 10)
}

func TestCloseFlowsResetsBothSides(t *testing.T) {
	engine, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)

	engine.CloseFlows()

	require.Zero(t, engine.GetPeerStats(client).OpenFlows)
	requireClientReset(t, clientConn)
	requireServerReset(t, serverConn)
}

func TestCloseFlowsEndsStalledDownload(t *testing.T) {
	engine, client := startWithClient(t)
	client.DialTCP(testbed.StartBulkDataServer(t))
	testbed.WaitUntil(t, "the client's window is full", func() bool { return engine.GetPeerStats(client).TxBytes > 100<<10 })

	engine.CloseFlows()

	require.Zero(t, engine.GetPeerStats(client).OpenFlows)
}

func TestClientPortWorksAgainAfterCloseFlows(t *testing.T) {
	engine, client := startWithClient(t)
	socket, echoServer := client.ListenUDP(), testbed.StartUDPEchoServer(t)
	requireUDPEcho(t, socket, echoServer, 10)

	engine.CloseFlows()

	require.Zero(t, engine.GetPeerStats(client).OpenFlows)
	requireUDPEcho(t, socket, echoServer, 10)
}
