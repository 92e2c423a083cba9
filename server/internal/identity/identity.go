// Package identity describes an authenticated caller, independently of how accounts are stored.
package identity

import "context"

// Identity is the subject of an access token.
type Identity struct {
	UserID    string
	SessionID string
}

// Verifier checks credentials. A refusal is an *apperror.Error; any other error is a failure to check.
type Verifier interface {
	// VerifyAccessToken returns the subject of a valid token whose session is still open.
	VerifyAccessToken(ctx context.Context, accessToken string) (Identity, error)
	// VerifySession returns nil if the caller's session is still open.
	VerifySession(ctx context.Context, caller Identity) error
}
