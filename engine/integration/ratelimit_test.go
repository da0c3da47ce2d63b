package integration_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tetherline/engine/internal/testbed"
)

// The accuracy of the rate is tested on a simulated clock in package ratelimit.
// These tests show where the limit applies, with bounds that a slow machine
// cannot break.

// A transfer of 1 MiB would take minutes at this rate.
const minimalBitsPerSecond = 8000.0

func TestRateLimitAppliesToOpenFlowInEachDirection(t *testing.T) {
	engine, client := startWithClient(t)
	clientConn, serverConn := openFlow(t, client)
	const bytesPerSecond = 200_000

	client.Peer.RateLimitBitsPerSecond = new(8.0 * bytesPerSecond)
	engine.SetPeers(client)

	downloadStartedAt := time.Now()
	requireTransfer(t, serverConn, clientConn, bytesPerSecond)
	require.Greater(t, time.Since(downloadStartedAt), 900*time.Millisecond)
	uploadStartedAt := time.Now()
	requireTransfer(t, clientConn, serverConn, bytesPerSecond)
	require.Greater(t, time.Since(uploadStartedAt), 900*time.Millisecond)
}

func TestRemovingRateLimitReleasesOpenFlow(t *testing.T) {
	engine, client := startWithClient(t)
	client.Peer.RateLimitBitsPerSecond = new(minimalBitsPerSecond)
	engine.SetPeers(client)
	clientConn, serverConn := openFlow(t, client)
	payload := generatePayload(1 << 20)
	go func() { _, _ = serverConn.Write(payload) }()
	requireReceived(t, clientConn, payload[:1])

	client.Peer.RateLimitBitsPerSecond = nil
	engine.SetPeers(client)

	requireReceived(t, clientConn, payload[1:])
}

func TestRateLimitSlowsNoOtherPeer(t *testing.T) {
	engine, limitedClient := startWithClient(t)
	otherClient := engine.NewClient()
	limitedClient.Peer.RateLimitBitsPerSecond = new(minimalBitsPerSecond)
	engine.SetPeers(limitedClient, otherClient)
	requireReceived(t, limitedClient.DialTCP(testbed.StartBulkDataServer(t)), []byte{0})

	conn := otherClient.DialTCP(testbed.StartTCPEchoServer(t))

	requireTransfer(t, conn, conn, 1<<20)
}

func TestRateLimitDropsExcessDatagrams(t *testing.T) {
	engine, client := startWithClient(t)
	socket, server := client.ListenUDP(), testbed.ListenUDP(t, 1)
	testbed.SendDatagram(t, socket, nil, server.Address)
	testbed.ReceiveDatagram(t, server)
	client.Peer.RateLimitBitsPerSecond = new(minimalBitsPerSecond)
	engine.SetPeers(client)
	const sentCount = 30

	for range sentCount {
		testbed.SendDatagram(t, socket, make([]byte, 1000), server.Address)
	}
	// The refusal shows that the engine has handled the datagrams before it.
	requireRefused(t, client, getServerPort(80))
	client.Peer.RateLimitBitsPerSecond = nil
	engine.SetPeers(client)
	testbed.SendDatagram(t, socket, nil, server.Address)

	receivedCount := 0
	for payload, _ := testbed.ReceiveDatagram(t, server); len(payload) > 0; payload, _ = testbed.ReceiveDatagram(t, server) {
		receivedCount++
	}
	require.Less(t, receivedCount, sentCount/2)
}
