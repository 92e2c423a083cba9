package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/identity"
	"boothnote.app/server/internal/postgres"
)

const (
	// Trade shows are months apart.
	sessionIdleTimeout = 180 * 24 * time.Hour
	// Each repetition of a refresh issues another successor, and the client may hold any of them.
	maxSuccessorCount = 20
)

var (
	errUnauthorized   = apperror.New(apperror.Unauthorized, "Sign in to continue.")
	errSessionExpired = apperror.New(apperror.SessionExpired, "Your session has ended. Sign in again.")
)

// Session is a pair of tokens and the user they belong to.
type Session struct {
	AccessToken  string
	RefreshToken string
	User         postgres.User
}

// VerifyAccessToken implements identity.Verifier.
func (s *Service) VerifyAccessToken(ctx context.Context, accessToken string) (identity.Identity, error) {
	caller, err := parseAccessToken(s.secret, accessToken)
	if err != nil {
		return identity.Identity{}, errUnauthorized
	}
	if err := s.VerifySession(ctx, caller); err != nil {
		return identity.Identity{}, err
	}
	return caller, nil
}

// VerifySession implements identity.Verifier.
func (s *Service) VerifySession(ctx context.Context, caller identity.Identity) error {
	isOpen, err := s.database.IsSessionOpen(ctx, caller.SessionID, caller.UserID)
	if err != nil {
		return fmt.Errorf("read session %s: %w", caller.SessionID, err)
	}
	if !isOpen {
		return errUnauthorized
	}
	return nil
}

// RefreshSession issues new tokens and restarts the idle timeout. refreshToken stays valid until
// one of its successors is used, so a lost response signs nobody out.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (Session, error) {
	usedHash := hashRefreshToken(refreshToken)
	var session Session
	err := s.database.Write(ctx, func(tx postgres.Tx) error {
		row, err := tx.ExtendSession(ctx, time.Now().Add(sessionIdleTimeout), usedHash)
		if postgres.IsNotFound(err) {
			return errSessionExpired
		}
		if err != nil {
			return fmt.Errorf("extend session: %w", err)
		}
		// Another refresh may have superseded the token while this one waited for the session's lock.
		isCurrent, err := tx.HasRefreshToken(ctx, usedHash)
		if err != nil {
			return fmt.Errorf("read refresh token of session %s: %w", row.ID, err)
		}
		if !isCurrent {
			return errSessionExpired
		}
		user, err := tx.GetUser(ctx, row.UserID)
		if err != nil {
			return fmt.Errorf("read user %s: %w", row.UserID, err)
		}
		if session, err = s.issueTokens(ctx, tx, user, row.ID, usedHash); err != nil {
			return err
		}
		return tx.DeleteSupersededRefreshTokens(ctx, row.ID, usedHash, maxSuccessorCount)
	})
	return session, err
}

// SignOut ends the session of refreshToken. An unknown token is not an error.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	return s.database.Write(ctx, func(tx postgres.Tx) error {
		userID, err := tx.DeleteSessionByToken(ctx, hashRefreshToken(refreshToken))
		if postgres.IsNotFound(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("delete session: %w", err)
		}
		return tx.Notify(ctx, postgres.ChannelSessionsEnded, userID)
	})
}

func (s *Service) openSession(ctx context.Context, tx postgres.Tx, user postgres.User) (Session, error) {
	sessionID, err := tx.CreateSession(ctx, user.ID, time.Now().Add(sessionIdleTimeout))
	if err != nil {
		return Session{}, fmt.Errorf("create session for user %s: %w", user.ID, err)
	}
	return s.issueTokens(ctx, tx, user, sessionID, nil)
}

func (s *Service) issueTokens(ctx context.Context, tx postgres.Tx, user postgres.User, sessionID string, parentHash []byte) (Session, error) {
	refreshToken := rand.Text()
	if err := tx.CreateRefreshToken(ctx, hashRefreshToken(refreshToken), sessionID, parentHash); err != nil {
		return Session{}, fmt.Errorf("store refresh token of session %s: %w", sessionID, err)
	}
	accessToken, err := signAccessToken(s.secret, identity.Identity{UserID: user.ID, SessionID: sessionID}, time.Now())
	if err != nil {
		return Session{}, err
	}
	return Session{AccessToken: accessToken, RefreshToken: refreshToken, User: user}, nil
}
