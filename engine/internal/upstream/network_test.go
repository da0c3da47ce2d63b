package upstream

import (
	"net"
	"net/netip"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// IsLocalAddress only binds a socket, so these tests send nothing.

func TestEveryInterfaceAddressIsLocal(t *testing.T) {
	interfaceAddresses, err := net.InterfaceAddrs()
	require.NoError(t, err)
	checkedCount := 0
	for _, interfaceAddress := range interfaceAddresses {
		if address := netip.MustParsePrefix(interfaceAddress.String()).Addr(); address.Is4() {
			isLocal, err := SystemNetwork{}.IsLocalAddress(address)
			require.NoError(t, err)
			require.True(t, isLocal, address)
			checkedCount++
		}
	}
	require.Positive(t, checkedCount)
}

func TestUnassignedAddressIsNotLocal(t *testing.T) {
	isLocal, err := SystemNetwork{}.IsLocalAddress(netip.MustParseAddr("203.0.113.99"))
	require.NoError(t, err)
	require.False(t, isLocal)
}

func TestReadReportsResetThatWriteAlreadyReported(t *testing.T) {
	listener, err := net.ListenTCP("tcp4", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	defer listener.Close()
	stream, err := SystemNetwork{}.DialTCP(t.Context(), listener.Addr().(*net.TCPAddr).AddrPort())
	require.NoError(t, err)
	defer stream.Close()
	serverConn, err := listener.AcceptTCP()
	require.NoError(t, err)
	require.NoError(t, serverConn.SetLinger(0))
	require.NoError(t, serverConn.Close())
	for err == nil {
		_, err = stream.Write([]byte{0})
	}

	_, err = stream.ReadChunk(1)

	require.ErrorIs(t, err, syscall.ECONNRESET)
}
