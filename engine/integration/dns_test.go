package integration_test

import (
	"context"
	"encoding/binary"
	"errors"
	"io"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/net/dns/dnsmessage"

	"tetherline/engine/internal/forward"
	"tetherline/engine/internal/testbed"
	"tetherline/engine/internal/testdns"
)

var dnsServer = getServerPort(53)

func exchangeOverUDP(t *testing.T, client *testbed.Client, query []byte) dnsmessage.Message {
	t.Helper()
	socket := client.ListenUDP()
	testbed.SendDatagram(t, socket, query, dnsServer)
	response, sender := testbed.ReceiveDatagram(t, socket)
	require.Equal(t, dnsServer, sender)
	return testdns.ParseMessage(t, response)
}

func exchangeOverTCP(t *testing.T, conn io.ReadWriter, query []byte) dnsmessage.Message {
	t.Helper()
	_, err := conn.Write(append(binary.BigEndian.AppendUint16(nil, uint16(len(query))), query...))
	require.NoError(t, err)
	var size uint16
	require.NoError(t, binary.Read(conn, binary.BigEndian, &size))
	response := make([]byte, size)
	_, err = io.ReadFull(conn, response)
	require.NoError(t, err)
	return testdns.ParseMessage(t, response)
}

func neverResolve(ctx context.Context, _ []byte) ([]byte, error) {
	<-ctx.Done()
	return nil, ctx.Err()
}

func TestAppAnswersDNSOverUDP(t *testing.T) {
	engine, client := startWithClient(t)
	engine.SetResolver(testdns.NewResolver(1))

	response := exchangeOverUDP(t, client, testdns.BuildQuery(dnsmessage.TypeA, 0))

	require.Equal(t, &testdns.Record, response.Answers[0].Body)
}

func TestDNSOverTCPCarriesLargeResponsesOnOneConnection(t *testing.T) {
	engine, client := startWithClient(t)
	engine.SetResolver(testdns.NewResolver(200))
	conn := client.DialTCP(dnsServer)

	for range 2 {
		require.Len(t, exchangeOverTCP(t, conn, testdns.BuildQuery(dnsmessage.TypeA, 0)).Answers, 200)
	}
}

func TestDNSWorksAfterUpstreamChange(t *testing.T) {
	engine, client := startWithClient(t)
	engine.SetResolver(testdns.NewResolver(1))
	query := testdns.BuildQuery(dnsmessage.TypeA, 0)
	require.Len(t, exchangeOverTCP(t, client.DialTCP(dnsServer), query).Answers, 1)

	engine.CloseFlows()

	require.Len(t, exchangeOverUDP(t, client, query).Answers, 1)
	require.Len(t, exchangeOverTCP(t, client.DialTCP(dnsServer), query).Answers, 1)
}

func TestResolveDNSErrorGivesServerFailure(t *testing.T) {
	engine, client := startWithClient(t)
	engine.SetResolver(func(context.Context, []byte) ([]byte, error) { return nil, errors.New("no upstream") })

	response := exchangeOverUDP(t, client, testdns.BuildQuery(dnsmessage.TypeA, 0))

	require.Equal(t, dnsmessage.RCodeServerFailure, response.RCode)
}

func TestUnansweredResolveDNSGivesServerFailure(t *testing.T) {
	engine, client := startWithClient(t, func(limits *forward.Limits) { limits.DNSTimeout = 50 * time.Millisecond })
	engine.SetResolver(neverResolve)

	response := exchangeOverUDP(t, client, testdns.BuildQuery(dnsmessage.TypeA, 0))

	require.Equal(t, dnsmessage.RCodeServerFailure, response.RCode)
}

func TestPeerAtItsDNSLimitLeavesOtherPeersResolving(t *testing.T) {
	engine, client := startWithClient(t, func(limits *forward.Limits) {
		limits.DNSQueriesPerPeer = 1
		limits.DNSTimeout = time.Hour
	})
	otherClient := engine.AddClient()
	query := testdns.BuildQuery(dnsmessage.TypeA, 0)
	asked := make(chan struct{})
	engine.SetResolver(func(ctx context.Context, query []byte) ([]byte, error) {
		close(asked)
		return neverResolve(ctx, query)
	})
	testbed.SendDatagram(t, client.ListenUDP(), query, dnsServer)
	testbed.ReceiveValue(t, asked)
	engine.SetResolver(testdns.NewResolver(1))

	require.Equal(t, dnsmessage.RCodeServerFailure, exchangeOverUDP(t, client, query).RCode)
	require.Len(t, exchangeOverUDP(t, otherClient, query).Answers, 1)
}

func TestDNSToAnotherAddressIsOrdinaryTraffic(t *testing.T) {
	engine, client := startWithClient(t)
	resolver := netip.MustParseAddrPort("192.0.2.53:53")

	testbed.SendDatagram(t, client.ListenUDP(), testdns.BuildQuery(dnsmessage.TypeAAAA, 0), resolver)
	requireTCPEcho(t, client)

	require.Contains(t, engine.Network.ListDestinations(), resolver)
}
