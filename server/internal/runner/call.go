package runner

import (
	"context"
	"errors"
	"strings"

	"boothnote.app/server/internal/model"
)

// CallModel runs call in one of limiter's slots, on behalf of userID. The timeout starts after the
// wait for the slot. A call that returns model.ErrInvalidOutput is repeated once.
func CallModel[T any](ctx context.Context, limiter *Limiter, userID string, call func(context.Context) (T, error)) (T, error) {
	var output T
	release, err := limiter.acquireSlot(ctx, userID)
	if err != nil {
		return output, err
	}
	defer release()

	callWithTimeout := func() (T, error) {
		callCtx, cancel := context.WithTimeout(ctx, limiter.timeout)
		defer cancel()
		return call(callCtx)
	}
	output, err = callWithTimeout()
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
