package account

import (
	"context"
	"crypto/hmac"
	"fmt"
	"net/netip"
	"strings"
	"time"

	"golang.org/x/text/width"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/postgres"
)

const (
	resetCodeLifetime    = 15 * time.Minute
	maxResetAttemptCount = 5
)

var errInvalidResetCode = apperror.New(apperror.InvalidResetCode, "That code is incorrect or has expired. Check it or ask for a new one.")

// RequestPasswordReset enqueues an email with a reset code. It runs the same statements whether or
// not the email has an account, so that neither its result nor its duration reveals which.
func (s *Service) RequestPasswordReset(ctx context.Context, emailInput string, clientAddress netip.Addr) error {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return err
	}
	limiter := s.newRateLimiter(resetRequestLimit, email, clientAddress)
	return s.database.Write(ctx, func(tx postgres.Tx) error {
		if err := limiter.admitEvent(ctx, tx); err != nil {
			return err
		}
		user, err := tx.GetUserByEmail(ctx, email)
		if err != nil && !postgres.IsNotFound(err) {
			return fmt.Errorf("read user by email: %w", err)
		}
		if _, err := s.jobs.InsertTx(ctx, tx.Pgx, resetEmailArgs{UserID: user.ID}, nil); err != nil {
			return fmt.Errorf("enqueue reset email: %w", err)
		}
		return nil
	})
}

// ConfirmPasswordReset sets the password in credentials if code is the account's current reset
// code. It ends every session of the account and opens a new one.
func (s *Service) ConfirmPasswordReset(ctx context.Context, credentials Credentials, code string, clientAddress netip.Addr) (Session, error) {
	email, password, err := normalizeCredentials(credentials)
	if err != nil {
		return Session{}, err
	}
	limiter := s.newRateLimiter(resetFailureLimit, email, clientAddress)
	if err := limiter.checkLimit(ctx, s.database.Queries); err != nil {
		return Session{}, err
	}
	// Hashing first keeps bcrypt outside the locks.
	passwordHash, err := hashPassword(password, s.bcryptCost)
	if err != nil {
		return Session{}, err
	}

	return s.attemptSession(ctx, limiter, email, errInvalidResetCode, func(tx postgres.Tx, user postgres.User) (bool, error) {
		codeHash, err := tx.CountResetAttempt(ctx, user.ID, maxResetAttemptCount)
		if err != nil && !postgres.IsNotFound(err) {
			return false, fmt.Errorf("count reset attempt of user %s: %w", user.ID, err)
		}
		if !hmac.Equal(codeHash, s.hashResetCode(user.ID, normalizeResetCode(code))) {
			return false, nil
		}
		if err := s.replacePassword(ctx, tx, user, passwordHash); err != nil {
			return false, fmt.Errorf("replace password of user %s: %w", user.ID, err)
		}
		return true, nil
	})
}

func (s *Service) replacePassword(ctx context.Context, tx postgres.Tx, user postgres.User, passwordHash string) error {
	if err := tx.UpdatePasswordHash(ctx, user.ID, passwordHash); err != nil {
		return err
	}
	if err := tx.DeleteResetCode(ctx, user.ID); err != nil {
		return err
	}
	// The failed sign-ins that led to the reset must not lock out the user's other phones.
	if err := tx.DeleteRateLimitEvents(ctx, s.hashEmail(user.Email)); err != nil {
		return err
	}
	if err := tx.DeleteUserSessions(ctx, user.ID); err != nil {
		return err
	}
	return tx.Notify(ctx, postgres.ChannelSessionsEnded, user.ID)
}

func (s *Service) hashResetCode(userID, code string) []byte {
	return hashWithSecret(s.secret, "reset_code", userID, code)
}

// normalizeResetCode removes white space and maps full-width digits to ASCII.
func normalizeResetCode(input string) string {
	return width.Narrow.String(strings.Join(strings.Fields(input), ""))
}
