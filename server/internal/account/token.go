package account

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"boothnote.app/server/internal/identity"
)

const accessTokenLifetime = 15 * time.Minute

type accessClaims struct {
	jwt.RegisteredClaims
	SessionID string `json:"sid"`
}

func signAccessToken(secret []byte, caller identity.Identity, now time.Time) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   caller.UserID,
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(accessTokenLifetime)),
		},
		SessionID: caller.SessionID,
	}).SignedString(secret)
	if err != nil {
		return "", fmt.Errorf("sign access token: %w", err)
	}
	return token, nil
}

func parseAccessToken(secret []byte, token string) (identity.Identity, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
	)
	if err != nil {
		return identity.Identity{}, fmt.Errorf("parse access token: %w", err)
	}
	return identity.Identity{UserID: claims.Subject, SessionID: claims.SessionID}, nil
}

// hashRefreshToken needs no key or salt, because a refresh token has 128 random bits. Sessions
// therefore survive a change of JWT_SECRET.
func hashRefreshToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

// hashWithSecret hashes values that are easy to guess, such as a reset code or an email address,
// so that a copy of the database does not reveal them.
func hashWithSecret(secret []byte, parts ...string) []byte {
	mac := hmac.New(sha256.New, secret)
	mac.Write([]byte(strings.Join(parts, "\x00")))
	return mac.Sum(nil)
}
