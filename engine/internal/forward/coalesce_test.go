package forward

import (
	"net/netip"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gvisor.dev/gvisor/pkg/buffer"
	"gvisor.dev/gvisor/pkg/tcpip/header"

	"tetherline/engine/internal/testpacket"
)

var (
	testClient = netip.MustParseAddrPort("10.66.0.2:40000")
	testServer = netip.MustParseAddrPort("203.0.113.1:443")
	sackOption = []byte{1, 1, 5, 10, 0, 0, 0, 50, 0, 0, 0, 60}
)

func buildData(sequenceNumber uint32, payload string) header.IPv4 {
	return testpacket.BuildTCP(testClient, testServer, testpacket.Segment{Flags: header.TCPFlagAck, SequenceNumber: sequenceNumber, Payload: payload})
}

func buildACK(ackNumber uint32, options []byte) header.IPv4 {
	return testpacket.BuildTCP(testClient, testServer, testpacket.Segment{Flags: header.TCPFlagAck, AckNumber: ackNumber, Options: options})
}

func coalescePackets(packets ...header.IPv4) (results []header.IPv4) {
	var segments coalescer
	for _, packet := range packets {
		segments.addPacket(packet)
	}
	segments.flushPackets(func(view *buffer.View) { results = append(results, view.ToSlice()) })
	return results
}

func TestJoinsConsecutiveDataAcrossAnotherFlowsPacket(t *testing.T) {
	otherFlow := testpacket.BuildSYN(netip.AddrPortFrom(testClient.Addr(), 40001), testServer)

	results := coalescePackets(buildData(10, "ab"), otherFlow, buildData(12, "cd"), buildData(14, "e"))

	require.Equal(t, []header.IPv4{buildData(10, "abcde"), otherFlow}, results)
}

func TestKeepsOnlyTheLastOfAdvancingACKs(t *testing.T) {
	results := coalescePackets(buildACK(1<<32-10, nil), buildACK(10, nil), buildACK(20, nil))
	require.Equal(t, []header.IPv4{buildACK(20, nil)}, results)
}

func TestLeavesPacketsThatCarryDistinctInformation(t *testing.T) {
	fin := testpacket.BuildTCP(testClient, testServer, testpacket.Segment{Flags: header.TCPFlagAck | header.TCPFlagFin, SequenceNumber: 12, Payload: "c"})
	largePayload := strings.Repeat("a", 40000)
	for name, packets := range map[string][]header.IPv4{
		"gap in the data":  {buildData(10, "ab"), buildData(13, "d")},
		"FIN":              {buildData(10, "ab"), fin},
		"over 65535 bytes": {buildData(0, largePayload), buildData(40000, largePayload)},
		"duplicate ACK":    {buildACK(10, nil), buildACK(10, nil)},
		"reordered ACK":    {buildACK(20, nil), buildACK(10, nil)},
		"selective ACK":    {buildACK(10, sackOption), buildACK(20, nil)},
	} {
		t.Run(name, func(t *testing.T) { require.Equal(t, packets, coalescePackets(packets...)) })
	}
}

func FuzzCoalescer(f *testing.F) {
	f.Add(buildData(10, "ab").Payload(), buildData(12, "cd").Payload())
	f.Add(buildACK(10, nil).Payload(), buildACK(20, sackOption).Payload())
	f.Fuzz(func(t *testing.T, firstSegment, secondSegment []byte) {
		if max(len(firstSegment), len(secondSegment)) > header.IPv4MaximumPayloadSize {
			t.Skip()
		}
		packets := []header.IPv4{
			testpacket.BuildIPv4(testClient.Addr(), testServer.Addr(), header.TCPProtocolNumber, firstSegment),
			testpacket.BuildIPv4(testClient.Addr(), testServer.Addr(), header.TCPProtocolNumber, secondSegment),
		}

		results := coalescePackets(packets...)

		if len(results) == 2 {
			require.Equal(t, packets, results)
			return
		}
		require.True(t, results[0].IsValid(len(results[0])) && results[0].IsChecksumValid())
		expectedPayload := slices.Concat(header.TCP(firstSegment).Payload(), header.TCP(secondSegment).Payload())
		require.Equal(t, string(expectedPayload), string(header.TCP(results[0].Payload()).Payload()))
	})
}
