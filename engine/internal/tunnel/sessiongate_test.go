package tunnel

import (
	"net/netip"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"tetherline/engine/internal/testpacket"
)

var (
	server        = netip.MustParseAddrPort("203.0.113.1:5000")
	expiredClient = netip.MustParseAddrPort("10.66.0.2:5000")
	otherClient   = netip.MustParseAddrPort("10.66.0.3:5000")
)

func newGate() *sessionGate {
	gate := &sessionGate{}
	gate.setExpiredAddresses([]netip.Addr{expiredClient.Addr()})
	return gate
}

// countAdmittedPackets offers 100 packets over 10 simulated seconds.
func countAdmittedPackets(t *testing.T, gate *sessionGate, client netip.AddrPort) (count int) {
	t.Helper()
	synctest.Test(t, func(*testing.T) {
		for range 100 {
			if gate.admitOutboundPacket(testpacket.BuildUDP(server, client, nil)) {
				count++
			}
			time.Sleep(100 * time.Millisecond)
		}
	})
	return count
}

func TestExpiredPeerGetsOnePacketPerHandshakeAttempt(t *testing.T) {
	require.Equal(t, 2, countAdmittedPackets(t, newGate(), expiredClient))
}

func TestOtherPeerGetsEveryPacket(t *testing.T) {
	require.Equal(t, 100, countAdmittedPackets(t, newGate(), otherClient))
}

func TestPeerThatSendsAgainGetsEveryPacket(t *testing.T) {
	gate := newGate()

	gate.recordInboundPacket(testpacket.BuildUDP(expiredClient, server, nil))

	require.Equal(t, 100, countAdmittedPackets(t, gate, expiredClient))
}
