package integration_test

import (
	"fmt"
	"io"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tetherline/engine/internal/forward"
	"tetherline/engine/internal/testbed"
)

func TestDatagramsOfAnySizeAreEchoed(t *testing.T) {
	_, client := startWithClient(t)
	socket, echoServer := client.ListenUDP(), testbed.StartUDPEchoServer(t)
	// 1,392 bytes is the largest payload that needs no fragments.
	for _, size := range []int{0, 1, 1392, 1393, 1472, 4000, 30000} {
		t.Run(fmt.Sprint(size), func(t *testing.T) { requireUDPEcho(t, socket, echoServer, size) })
	}
}

func TestOneClientPortHasOneExternalPortForAllDestinations(t *testing.T) {
	engine, client := startWithClient(t)
	socket, firstServer, secondServer := client.ListenUDP(), testbed.ListenUDP(t, 1), testbed.ListenUDP(t, 2)

	testbed.SendDatagram(t, socket, nil, firstServer.Address)
	testbed.SendDatagram(t, socket, nil, secondServer.Address)

	_, firstSender := testbed.ReceiveDatagram(t, firstServer)
	_, secondSender := testbed.ReceiveDatagram(t, secondServer)
	require.Equal(t, firstSender.Port(), secondSender.Port())
	require.Equal(t, 1, engine.GetPeerStats(client).OpenFlows)
}

func TestDatagramFromUncontactedAddressIsDropped(t *testing.T) {
	_, client := startWithClient(t)
	socket, server, uncontacted := client.ListenUDP(), testbed.ListenUDP(t, 1), testbed.ListenUDP(t, 2)
	testbed.SendDatagram(t, socket, nil, server.Address)
	_, mappedAddress := testbed.ReceiveDatagram(t, server)

	testbed.SendDatagram(t, uncontacted, []byte("unsolicited"), mappedAddress)
	testbed.SendDatagram(t, server, []byte("reply"), mappedAddress)

	payload, _ := testbed.ReceiveDatagram(t, socket)
	require.Equal(t, "reply", string(payload))
}

func TestReplyFromAnotherPortOfContactedAddressArrives(t *testing.T) {
	_, client := startWithClient(t)
	socket, server, otherPort := client.ListenUDP(), testbed.ListenUDP(t, 1), testbed.ListenUDP(t, 1)
	testbed.SendDatagram(t, socket, nil, server.Address)
	_, mappedAddress := testbed.ReceiveDatagram(t, server)

	testbed.SendDatagram(t, otherPort, nil, mappedAddress)

	_, sender := testbed.ReceiveDatagram(t, socket)
	require.Equal(t, otherPort.Address, sender)
}

func TestClientPortWorksAgainAfterItsMappingExpires(t *testing.T) {
	engine, client := startWithClient(t, func(limits *forward.Limits) { limits.UDPIdleTimeout = 2 * time.Second })
	socket, echoServer := client.ListenUDP(), testbed.StartUDPEchoServer(t)
	requireUDPEcho(t, socket, echoServer, 10)

	engine.WaitForFlowCount(client, 0)

	requireUDPEcho(t, socket, echoServer, 10)
}

func TestCallLosesNoPacketBesideDownload(t *testing.T) {
	t.Parallel()
	client := testbed.StartEngineProcess(t).AddClient()
	download := client.DialTCP(testbed.StartBulkDataServer(t))
	defer download.Close()
	_, err := io.CopyN(io.Discard, download, 1<<20)
	require.NoError(t, err)
	go func() { _, _ = io.Copy(io.Discard, download) }()

	socket, echoServer := client.ListenUDP(), testbed.StartUDPEchoServer(t)
	ticker := time.NewTicker(time.Second / 50)
	defer ticker.Stop()
	for range 50 {
		<-ticker.C
		requireUDPEcho(t, socket, echoServer, 160)
	}
}
