package quota

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestGrantsUpToLimitAndAgainAfterRelease(t *testing.T) {
	quota := New(3)
	require.True(t, quota.Acquire(3))
	require.False(t, quota.Acquire(1))

	quota.Release(1)

	require.True(t, quota.Acquire(1))
}

func TestChildrenShareParentsLimit(t *testing.T) {
	parent := New(3)
	first, second := parent.NewChild(2), parent.NewChild(2)
	require.True(t, first.Acquire(2))

	require.False(t, second.Acquire(2))

	require.Equal(t, 0, second.CountUsed())
	require.Equal(t, 1, second.CountAvailable())
}
