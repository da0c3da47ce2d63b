package forward

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestAddressSetEvictsOnlyAddressesNotAddedRecently(t *testing.T) {
	var set addressSet
	active, first := netip.MustParseAddr("203.0.113.1"), netip.MustParseAddr("10.0.0.0")

	for index, address := 0, first; index < 3*addressGenerationSize; index, address = index+1, address.Next() {
		if index%100 == 0 {
			set.add(active)
		}
		set.add(address)
		require.True(t, set.contains(active))
	}

	require.False(t, set.contains(first))
}
