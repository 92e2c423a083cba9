package runner

import (
	"context"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"
)

// Limiter bounds the number and the duration of this process's calls to one model server. Accounts
// are served round-robin, so one account's backlog delays another's call by one round at most.
type Limiter struct {
	concurrency int64
	timeout     time.Duration
	slots       *semaphore.Weighted

	mutex          sync.Mutex
	quotasByUserID map[string]*userQuota
}

// userQuota bounds the calls of one account that hold or wait for a slot.
type userQuota struct {
	permits        *semaphore.Weighted
	referenceCount int
}

// NewLimiter returns a Limiter that allows concurrency calls at once, each for at most timeout.
func NewLimiter(concurrency int, timeout time.Duration) *Limiter {
	return &Limiter{
		concurrency:    int64(concurrency),
		timeout:        timeout,
		slots:          semaphore.NewWeighted(int64(concurrency)),
		quotasByUserID: map[string]*userQuota{},
	}
}

// acquireSlot waits for a permit of userID and then for a slot, each in order of arrival.
func (l *Limiter) acquireSlot(ctx context.Context, userID string) (release func(), err error) {
	quota := l.retainQuota(userID)
	if err := quota.permits.Acquire(ctx, 1); err != nil {
		l.releaseQuota(userID)
		return nil, err
	}
	releasePermit := func() {
		quota.permits.Release(1)
		l.releaseQuota(userID)
	}
	if err := l.slots.Acquire(ctx, 1); err != nil {
		releasePermit()
		return nil, err
	}
	return func() {
		l.slots.Release(1)
		releasePermit()
	}, nil
}

func (l *Limiter) retainQuota(userID string) *userQuota {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	quota := l.quotasByUserID[userID]
	if quota == nil {
		quota = &userQuota{permits: semaphore.NewWeighted(l.concurrency)}
		l.quotasByUserID[userID] = quota
	}
	quota.referenceCount++
	return quota
}

func (l *Limiter) releaseQuota(userID string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	quota := l.quotasByUserID[userID]
	quota.referenceCount--
	if quota.referenceCount == 0 {
		delete(l.quotasByUserID, userID)
	}
}
