package account

import (
	"context"
	"fmt"
	"net/netip"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/language"
	"boothnote.app/server/internal/postgres"
)

var (
	errEmailTaken         = apperror.New(apperror.EmailTaken, "This email already has an account. Sign in instead.")
	errInvalidCredentials = apperror.New(apperror.InvalidCredentials, "The email or password is incorrect.")
)

// SignUp creates an account and opens a session. An unsupported languageTag gives English.
func (s *Service) SignUp(ctx context.Context, credentials Credentials, languageTag string, clientAddress netip.Addr) (Session, error) {
	email, password, err := normalizeCredentials(credentials)
	if err != nil {
		return Session{}, err
	}
	// The attempt is counted before bcrypt runs, and also if the email is taken.
	limiter := s.newRateLimiter(signUpLimit, email, clientAddress)
	if err := s.database.Write(ctx, func(tx postgres.Tx) error { return limiter.admitEvent(ctx, tx) }); err != nil {
		return Session{}, err
	}
	passwordHash, err := hashPassword(password, s.bcryptCost)
	if err != nil {
		return Session{}, err
	}
	preferredLanguage := language.English
	if match, isSupported := language.Resolve(languageTag); isSupported {
		preferredLanguage = match.Tag
	}

	var session Session
	err = s.database.Write(ctx, func(tx postgres.Tx) error {
		user, err := tx.CreateUser(ctx, email, passwordHash, preferredLanguage)
		if postgres.IsNotFound(err) {
			return errEmailTaken
		}
		if err != nil {
			return fmt.Errorf("create user: %w", err)
		}
		session, err = s.openSession(ctx, tx, user)
		return err
	})
	return session, err
}

// SignIn opens a session. An unknown email is refused and limited exactly like a wrong password.
func (s *Service) SignIn(ctx context.Context, credentials Credentials, clientAddress netip.Addr) (Session, error) {
	email, err := normalizeEmail(credentials.Email)
	if err != nil {
		return Session{}, err
	}
	limiter := s.newRateLimiter(signInFailureLimit, email, clientAddress)
	// This check only saves the cost of bcrypt. The one under the lock decides.
	if err := limiter.checkLimit(ctx, s.database.Queries); err != nil {
		return Session{}, err
	}
	verifiedHash, err := s.verifyPassword(ctx, email, credentials.Password)
	if err != nil {
		return Session{}, err
	}

	return s.attemptSession(ctx, limiter, email, errInvalidCredentials, func(_ postgres.Tx, user postgres.User) (bool, error) {
		// The hashes also differ if a reset replaced the password while bcrypt ran.
		return user.PasswordHash == verifiedHash, nil
	})
}

// verifyPassword returns the account's password hash if password matches it, and "" otherwise.
func (s *Service) verifyPassword(ctx context.Context, email, password string) (string, error) {
	user, err := s.database.GetUserByEmail(ctx, email)
	if postgres.IsNotFound(err) {
		user.PasswordHash = s.dummyPasswordHash
	} else if err != nil {
		return "", fmt.Errorf("read user by email: %w", err)
	}
	if !matchesPassword(user.PasswordHash, password) {
		return "", nil
	}
	return user.PasswordHash, nil
}

// attemptSession opens a session if email has an account and authorize accepts it. Otherwise it
// commits a failure to limiter and returns refusal. Concurrent attempts are decided one at a time,
// so a burst learns the outcome of no more guesses than the limit allows.
func (s *Service) attemptSession(
	ctx context.Context,
	limiter rateLimiter,
	email string,
	refusal error,
	authorize func(postgres.Tx, postgres.User) (bool, error),
) (Session, error) {
	var session Session
	var isAuthorized bool
	err := s.database.Write(ctx, func(tx postgres.Tx) error {
		if err := limiter.lockAndCheckLimit(ctx, tx); err != nil {
			return err
		}
		user, err := tx.LockUserByEmail(ctx, email)
		if postgres.IsNotFound(err) {
			return limiter.recordEvent(ctx, tx)
		}
		if err != nil {
			return fmt.Errorf("lock user by email: %w", err)
		}
		if isAuthorized, err = authorize(tx, user); err != nil {
			return err
		}
		if !isAuthorized {
			return limiter.recordEvent(ctx, tx)
		}
		session, err = s.openSession(ctx, tx, user)
		return err
	})
	if err == nil && !isAuthorized {
		return Session{}, refusal
	}
	return session, err
}
