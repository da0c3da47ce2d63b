package forward

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"tetherline/engine/internal/quota"
)

const testQuotaSize = 8 << 20

func newTestBuffer(bufferQuota *quota.Quota, isWithinSize bool) *flowBuffer {
	return initFlowBuffer(&flowBuffer{
		quota:             bufferQuota,
		minSize:           minSendBufferSize,
		maxSize:           maxSendBufferSize,
		getTargetDuration: func() time.Duration { return 20 * time.Millisecond },
		applySize:         func(int) {},
		isWithinSize:      func() bool { return isWithinSize },
	})
}

// transferForOneSecond runs on synctest's simulated clock.
func transferForOneSecond(b *flowBuffer, bytesPerSecond int) {
	for range 1000 {
		time.Sleep(time.Millisecond)
		b.recordTransfer(bytesPerSecond / 1000)
	}
}

func TestBufferFollowsTheRateUpAndDown(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		b := newTestBuffer(quota.New(testQuotaSize), true)
		for _, bytesPerSecond := range []int{20e6, 5e6} {
			transferForOneSecond(b, bytesPerSecond)
			require.InEpsilon(t, bytesPerSecond/50, b.getSize(), 0.1)
		}
	})
}

func TestNewTargetDurationResizesBufferAtOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		b := newTestBuffer(quota.New(testQuotaSize), true)
		transferForOneSecond(b, 20e6)
		previousSize := b.getSize()

		b.getTargetDuration = func() time.Duration { return 5 * time.Millisecond }
		b.recordTransfer(1)

		require.Equal(t, previousSize/4, b.getSize())

		b.getTargetDuration = func() time.Duration { return 10 * time.Millisecond }
		b.recordTransfer(1)

		require.Equal(t, previousSize/4*2, b.getSize())
	})
}

func TestIdleBufferReturnsItsCharge(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		bufferQuota := quota.New(testQuotaSize)
		transferForOneSecond(newTestBuffer(bufferQuota, true), 20e6)
		require.Positive(t, bufferQuota.CountUsed())

		time.Sleep(2 * bufferIdleTimeout)

		require.Zero(t, bufferQuota.CountUsed())
	})
}

func TestStalledBufferStaysChargedUntilReleased(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		bufferQuota := quota.New(testQuotaSize)
		b := newTestBuffer(bufferQuota, false)
		transferForOneSecond(b, 20e6)

		time.Sleep(2 * bufferIdleTimeout)

		require.Positive(t, bufferQuota.CountUsed())
		b.release()
		require.Zero(t, bufferQuota.CountUsed())
	})
}

func TestBuffersTogetherStayWithinTheQuota(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		bufferQuota := quota.New(testQuotaSize)
		totalGrowth := 0
		for range 20 {
			b := newTestBuffer(bufferQuota, false)
			defer b.release()
			transferForOneSecond(b, 100e6)
			totalGrowth += b.getSize() - minSendBufferSize
		}
		require.LessOrEqual(t, totalGrowth, testQuotaSize)
	})
}
