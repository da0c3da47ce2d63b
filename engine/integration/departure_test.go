package integration_test

import (
	"io"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tetherline/engine/internal/forward"
	"tetherline/engine/internal/testbed"
	"tetherline/engine/internal/testpacket"
)

func shortenKeepalive(limits *forward.Limits) {
	limits.KeepaliveIdle = 50 * time.Millisecond
	limits.KeepaliveInterval = 500 * time.Millisecond
}

func shortenRetransmission(limits *forward.Limits) {
	limits.MaxRetransmitCount = 4
}

func TestDepartedClientsIdleFlowIsReset(t *testing.T) {
	engine, client := startWithClient(t, shortenKeepalive, shortenRetransmission)
	_, serverConn := openFlow(t, client)

	client.LeaveGroup()

	requireServerReset(t, serverConn)
	engine.WaitForFlowCount(client, 0)
}

func TestDepartedClientsDownloadIsReleased(t *testing.T) {
	engine, client := startWithClient(t, shortenRetransmission)
	_, err := io.CopyN(io.Discard, client.DialTCP(testbed.StartBulkDataServer(t)), 100<<10)
	require.NoError(t, err)

	client.LeaveGroup()

	engine.WaitForFlowCount(client, 0)
}

func TestDepartedClientsUnfinishedHandshakeIsReleased(t *testing.T) {
	engine, client := startWithClient(t, func(limits *forward.Limits) { limits.ConnectTimeout = time.Second })
	serverConn := openHalfOpenFlow(t, client)

	requireServerReset(t, serverConn)
	engine.WaitForFlowCount(client, 0)
}

func TestClientThatAnswersKeepalivesKeepsItsFlow(t *testing.T) {
	_, client := startWithClient(t, shortenKeepalive)
	clientConn, serverConn := openFlow(t, client)

	packetCount := client.CountReceivedPackets()
	testbed.WaitUntil(t, "6 probes have arrived", func() bool { return client.CountReceivedPackets() >= packetCount+6 })

	requireTransfer(t, serverConn, clientConn, 100)
}

func TestDepartedClientsRxBytesStopWhileServerKeepsSending(t *testing.T) {
	engine, client := startWithClient(t)
	server := testbed.ListenUDP(t, 1)
	client.SendPacket(testpacket.BuildUDP(getSourceAddress(client, 5000), server.Address, nil))
	_, mappedAddress := testbed.ReceiveDatagram(t, server)
	client.LeaveGroup()
	before := engine.GetPeerStats(client)

	testbed.SendDatagram(t, server, generatePayload(1000), mappedAddress)

	testbed.WaitUntil(t, "txBytes grows", func() bool { return engine.GetPeerStats(client).TxBytes > before.TxBytes })
	require.Equal(t, before.RxBytes, engine.GetPeerStats(client).RxBytes)
}
