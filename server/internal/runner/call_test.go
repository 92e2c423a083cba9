package runner

import (
	"context"
	"fmt"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"boothnote.app/server/internal/model"
)

func TestBacklogOfOneAccountDelaysAnotherByOneCall(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := NewLimiter(1, time.Hour)
		callForOneMinute := func(userID string) {
			_, err := CallModel(t.Context(), limiter, userID, func(context.Context) (time.Time, error) {
				return <-time.After(time.Minute), nil
			})
			assert.NoError(t, err)
		}
		var backlog sync.WaitGroup
		defer backlog.Wait()
		for range 100 {
			backlog.Go(func() { callForOneMinute("first") })
		}
		synctest.Wait()
		startedAt := time.Now()

		callForOneMinute("second")

		assert.Equal(t, 2*time.Minute, time.Since(startedAt))
	})
}

func TestConnectTimeoutIsClassifiedAsUnavailable(t *testing.T) {
	err := fmt.Errorf("%w: %w", model.ErrUnavailable, context.DeadlineExceeded)

	assert.Equal(t, FailureModelUnavailable, classifyFailure(err))
}
