package test

import (
	"crypto/sha256"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/test/apitest"
)

func postRefresh(server *apitest.Server, session api.Session) apitest.Response {
	return server.NewClient().Post("/auth/refresh", apitest.Object{"refreshToken": session.RefreshToken})
}

func refreshSession(server *apitest.Server, session api.Session) api.Session {
	return apitest.Decode[api.Session](postRefresh(server, session), http.StatusOK)
}

func openSecondSession(server *apitest.Server, session api.Session) api.Session {
	return apitest.Decode[api.Session](postSignIn(server.NewClient(), session.User.Email, apitest.Password), http.StatusOK)
}

func requireSessionOpen(server *apitest.Server, session api.Session) {
	server.NewSessionClient(session).Get("/sync").RequireStatus(http.StatusOK)
}

func requireSessionEnded(server *apitest.Server, session api.Session) {
	server.NewSessionClient(session).Get("/sync").RequireError(http.StatusUnauthorized, apperror.Unauthorized)
	postRefresh(server, session).RequireError(http.StatusUnauthorized, apperror.SessionExpired)
}

func parseClaims(t *testing.T, session api.Session) jwt.MapClaims {
	t.Helper()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(session.AccessToken, claims)
	require.NoError(t, err)
	return claims
}

func TestAccessTokenExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	claims := parseClaims(t, apitest.StartServer(t).SignUp().Session)

	actual := time.Duration(claims["exp"].(float64)-claims["iat"].(float64)) * time.Second

	assert.Equal(t, 15*time.Minute, actual)
}

func TestAccessTokenIsAcceptedOnlyAsIssued(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	session := server.SignUp().Session
	secret := []byte(apitest.JWTSecret)
	for name, testCase := range map[string]struct {
		method         jwt.SigningMethod
		key            any
		changedClaims  jwt.MapClaims
		expectedStatus int
	}{
		"unchanged":       {jwt.SigningMethodHS256, secret, nil, http.StatusOK},
		"unsigned":        {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, nil, http.StatusUnauthorized},
		"other algorithm": {jwt.SigningMethodHS512, secret, nil, http.StatusUnauthorized},
		"other secret":    {jwt.SigningMethodHS256, []byte("another-secret-0123456789-0123456789"), nil, http.StatusUnauthorized},
		"expired":         {jwt.SigningMethodHS256, secret, jwt.MapClaims{"exp": time.Now().Unix() - 1}, http.StatusUnauthorized},
		"other user":      {jwt.SigningMethodHS256, secret, jwt.MapClaims{"sub": server.SignUp().Session.User.ID}, http.StatusUnauthorized},
	} {
		claims := parseClaims(t, session)
		maps.Copy(claims, testCase.changedClaims)
		token, err := jwt.NewWithClaims(testCase.method, claims).SignedString(testCase.key)
		require.NoError(t, err)

		actual := server.NewSessionClient(api.Session{AccessToken: token}).Get("/sync").Status

		assert.Equal(t, testCase.expectedStatus, actual, name)
	}
}

func TestRefreshTokenStillWorksAfterALostResponse(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	session := server.SignUp().Session
	refreshSession(server, session)

	requireSessionOpen(server, refreshSession(server, refreshSession(server, session)))
}

func TestEarlierSuccessorWorksAfterARepeatedRefresh(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	session := server.SignUp().Session
	firstSuccessor := refreshSession(server, session)
	refreshSession(server, session)

	postRefresh(server, firstSuccessor).RequireStatus(http.StatusOK)
}

func TestRefreshTokenEndsWhenItsSuccessorIsUsed(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	session := server.SignUp().Session
	unusedSuccessor := refreshSession(server, session)
	refreshSession(server, refreshSession(server, session))

	postRefresh(server, session).RequireError(http.StatusUnauthorized, apperror.SessionExpired)
	postRefresh(server, unusedSuccessor).RequireError(http.StatusUnauthorized, apperror.SessionExpired)
}

func TestConcurrentRefreshesAllSucceedAndStoreABoundedTokenCount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	session := server.SignUp().Session

	actual := countConcurrentStatuses(30, func(int) apitest.Response { return postRefresh(server, session) })

	assert.Equal(t, map[int]int{http.StatusOK: 30}, actual)
	assert.Equal(t, 21, queryValue[int](t, server, "SELECT count(*) FROM refresh_tokens"))
}

func TestRefreshTokenIsStoredAsItsHash(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	expected := sha256.Sum256([]byte(server.SignUp().Session.RefreshToken))

	assert.Equal(t, expected[:], queryValue[[]byte](t, server, "SELECT token_hash FROM refresh_tokens"))
}

func TestRefreshRestartsTheIdleTimeout(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	session := server.SignUp().Session
	for range 2 {
		executeStatement(t, server, "UPDATE sessions SET expires_at = expires_at - interval '179 days'")
		session = refreshSession(server, session)
	}

	requireSessionOpen(server, session)
}

func TestSessionEndsAfter180IdleDays(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	session := server.SignUp().Session

	executeStatement(t, server, "UPDATE sessions SET expires_at = expires_at - 180 * interval '24 hours'")

	requireSessionEnded(server, session)
}

func TestSignOutEndsOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	session := server.SignUp().Session
	otherSession := openSecondSession(server, session)

	server.NewClient().Post("/auth/sign-out", apitest.Object{"refreshToken": session.RefreshToken}).RequireStatus(http.StatusNoContent)

	requireSessionEnded(server, session)
	requireSessionOpen(server, otherSession)
}

func TestSignOutAcceptsAnUnknownToken(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient()

	client.Post("/auth/sign-out", apitest.Object{"refreshToken": "unknown\x00"}).RequireStatus(http.StatusNoContent)
}

func TestCleanupDeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUp().Session.User.Email
	requestResetCode(t, server, email)
	for _, table := range []string{"sessions", "password_reset_codes", "rate_limit_events"} {
		executeStatement(t, server, "UPDATE "+table+" SET expires_at = now()")
	}
	currentSession := server.SignUp().Session

	require.NoError(t, server.Database.DeleteExpiredAccountRows(t.Context()))

	for table, expected := range map[string]int{"sessions": 1, "refresh_tokens": 1, "password_reset_codes": 0, "rate_limit_events": 1} {
		assert.Equal(t, expected, queryValue[int](t, server, "SELECT count(*) FROM "+table), table)
	}
	requireSessionOpen(server, currentSession)
}
