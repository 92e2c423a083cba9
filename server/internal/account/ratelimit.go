package account

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/postgres"
)

// One IPv6 subscriber controls a whole prefix of this length.
const ipv6PrefixLength = 64

// rateLimit caps the events of one action within a rolling window. The cap per network address is
// far higher than the cap per email, because all visitors in a hall share one address.
type rateLimit struct {
	action string
	window time.Duration
	// maxPerEmail is 0 for a limit that counts only addresses.
	maxPerEmail   int
	maxPerAddress int
}

var (
	signUpLimit        = rateLimit{action: "sign_up", window: time.Hour, maxPerAddress: 2000}
	signInFailureLimit = rateLimit{action: "sign_in_failure", window: 15 * time.Minute, maxPerEmail: 10, maxPerAddress: 300}
	resetRequestLimit  = rateLimit{action: "reset_request", window: time.Hour, maxPerEmail: 5, maxPerAddress: 100}
	resetFailureLimit  = rateLimit{action: "reset_failure", window: 24 * time.Hour, maxPerEmail: 20, maxPerAddress: 1000}
)

// rateLimiter applies one rateLimit to the email and network address of one request.
type rateLimiter struct {
	limit rateLimit
	// subjects has the email first, so that all transactions take their locks in the same order.
	subjects []rateLimitSubject
}

type rateLimitSubject struct {
	hash     []byte
	maxCount int
}

func (s *Service) newRateLimiter(limit rateLimit, email string, address netip.Addr) rateLimiter {
	var subjects []rateLimitSubject
	if limit.maxPerEmail > 0 {
		subjects = append(subjects, rateLimitSubject{hash: s.hashEmail(email), maxCount: limit.maxPerEmail})
	}
	addressHash := hashWithSecret(s.secret, "address", formatNetwork(address))
	return rateLimiter{limit: limit, subjects: append(subjects, rateLimitSubject{hash: addressHash, maxCount: limit.maxPerAddress})}
}

func (s *Service) hashEmail(email string) []byte {
	return hashWithSecret(s.secret, "email", email)
}

func formatNetwork(address netip.Addr) string {
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
	}
	return address.String()
}

// checkLimit returns a too_many_attempts error if either subject has reached its cap.
func (r rateLimiter) checkLimit(ctx context.Context, queries *postgres.Queries) error {
	var retryAt time.Time
	for _, subject := range r.subjects {
		limitEnd, err := queries.GetRateLimitEnd(ctx, subject.hash, r.limit.action, subject.maxCount)
		if err != nil && !postgres.IsNotFound(err) {
			return fmt.Errorf("read %s events: %w", r.limit.action, err)
		}
		if limitEnd.After(retryAt) {
			retryAt = limitEnd
		}
	}
	if retryAt.IsZero() {
		return nil
	}
	return apperror.NewRateLimit(apperror.TooManyAttempts, "Too many attempts.", retryAt)
}

// lockAndCheckLimit is checkLimit with a result that holds until tx ends, across server processes.
func (r rateLimiter) lockAndCheckLimit(ctx context.Context, tx postgres.Tx) error {
	for _, subject := range r.subjects {
		if err := tx.LockRateLimitSubject(ctx, subject.hash); err != nil {
			return fmt.Errorf("lock %s events: %w", r.limit.action, err)
		}
	}
	return r.checkLimit(ctx, tx.Queries)
}

// admitEvent records one event, or returns the error of checkLimit.
func (r rateLimiter) admitEvent(ctx context.Context, tx postgres.Tx) error {
	if err := r.lockAndCheckLimit(ctx, tx); err != nil {
		return err
	}
	return r.recordEvent(ctx, tx)
}

func (r rateLimiter) recordEvent(ctx context.Context, tx postgres.Tx) error {
	expiresAt := time.Now().Add(r.limit.window)
	for _, subject := range r.subjects {
		if err := tx.CreateRateLimitEvent(ctx, subject.hash, r.limit.action, expiresAt); err != nil {
			return fmt.Errorf("record %s event: %w", r.limit.action, err)
		}
	}
	return nil
}
