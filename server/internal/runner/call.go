package runner

import (
	"context"
	"errors"
	"strings"
	"time"

	"golang.org/x/sync/semaphore"

	"boothnote.app/server/internal/model"
)

// Limiter bounds the number and the duration of this process's calls to one model server.
type Limiter struct {
	slots   *semaphore.Weighted
	timeout time.Duration
}

// NewLimiter returns a Limiter that allows concurrency calls at once, each for at most timeout.
func NewLimiter(concurrency int, timeout time.Duration) *Limiter {
	return &Limiter{slots: semaphore.NewWeighted(int64(concurrency)), timeout: timeout}
}

// CallModel waits for a slot, in order of arrival, and then runs call. The timeout starts after the
// wait. A call that returns model.ErrInvalidOutput is repeated once.
func CallModel[T any](ctx context.Context, limiter *Limiter, call func(context.Context) (T, error)) (T, error) {
	var output T
	if err := limiter.slots.Acquire(ctx, 1); err != nil {
		return output, err
	}
	defer limiter.slots.Release(1)

	callWithTimeout := func() (T, error) {
		callCtx, cancel := context.WithTimeout(ctx, limiter.timeout)
		defer cancel()
		return call(callCtx)
	}
	output, err := callWithTimeout()
	if errors.Is(err, model.ErrInvalidOutput) {
		output, err = callWithTimeout()
	}
	if err != nil {
		return output, &modelError{cause: err}
	}
	return output, nil
}

// CleanOutput returns model text that PostgreSQL can store and that a user may push back: trimmed,
// valid UTF-8 without NUL, and at most maxLength code points.
func CleanOutput(text string, maxLength int) string {
	codePoints := []rune(strings.TrimSpace(strings.ReplaceAll(text, "\x00", "")))
	return strings.TrimSpace(string(codePoints[:min(len(codePoints), maxLength)]))
}
