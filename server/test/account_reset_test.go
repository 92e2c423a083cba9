package test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/width"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/notification"
	"boothnote.app/server/test/apitest"
)

const (
	newPassword    = "a brand new password"
	wrongResetCode = "wrong"
)

var resetCodePattern = regexp.MustCompile(`\b\d{6}\b`)

func postResetRequest(server *apitest.Server, email string) apitest.Response {
	return server.NewClient().Post("/auth/password-reset", apitest.Object{"email": email})
}

func postResetConfirmation(server *apitest.Server, email, code, password string) apitest.Response {
	return server.NewClient().Post("/auth/password-reset/confirm", apitest.Object{"email": email, "code": code, "password": password})
}

func requestResetCode(t *testing.T, server *apitest.Server, email string) string {
	t.Helper()
	messageCount := len(server.SMTP.ListMessages())
	postResetRequest(server, email).RequireStatus(http.StatusNoContent)
	apitest.WaitUntil(t, "the reset email arrives", func() bool { return len(server.SMTP.ListMessages()) > messageCount })
	message := server.SMTP.ListMessages()[0]
	require.Equal(t, email, message.To)
	code := resetCodePattern.FindString(message.Text)
	require.Contains(t, message.HTML, ">"+code+"<")
	return code
}

func requireResetCodeRefused(server *apitest.Server, email, code string) api.Error {
	return postResetConfirmation(server, email, code, newPassword).RequireError(http.StatusBadRequest, apperror.InvalidResetCode)
}

func TestResetReplacesThePassword(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUp().Session.User.Email

	postResetConfirmation(server, email, requestResetCode(t, server, email), newPassword).RequireStatus(http.StatusOK)

	postSignIn(server.NewClient(), email, apitest.Password).RequireError(http.StatusUnauthorized, apperror.InvalidCredentials)
	postSignIn(server.NewClient(), email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetEndsTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	oldSession := server.SignUp().Session
	email := oldSession.User.Email

	response := postResetConfirmation(server, email, requestResetCode(t, server, email), newPassword)

	requireSessionOpen(server, apitest.Decode[api.Session](response, http.StatusOK))
	requireSessionEnded(server, oldSession)
}

func TestResetClosesTheSocketsOfTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	email, socket := client.Session.User.Email, client.OpenSocket()

	postResetConfirmation(server, email, requestResetCode(t, server, email), newPassword).RequireStatus(http.StatusOK)

	assert.Equal(t, notification.CloseUnauthorized, socket.ReadCloseCode())
}

func TestResetLiftsTheSignInLimit(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUp().Session.User.Email
	exhaustSignInLimit(server, email)

	postResetConfirmation(server, email, requestResetCode(t, server, email), newPassword).RequireStatus(http.StatusOK)

	postSignIn(server.NewClient(), email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetCodeMayContainSpacesAndFullWidthDigits(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUp().Session.User.Email
	code := requestResetCode(t, server, email)

	postResetConfirmation(server, email, code[:3]+" "+width.Widen.String(code[3:]), newPassword).RequireStatus(http.StatusOK)
}

func TestResetCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUp().Session.User.Email
	code := requestResetCode(t, server, email)

	actual := countConcurrentStatuses(4, func(int) apitest.Response { return postResetConfirmation(server, email, code, newPassword) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 3}, actual)
}

func TestResetCodeExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUp().Session.User.Email
	code := requestResetCode(t, server, email)

	executeStatement(t, server, "UPDATE password_reset_codes SET expires_at = expires_at - interval '15 minutes'")

	requireResetCodeRefused(server, email, code)
}

func TestFiveWrongAttemptsEndTheCodeUntilANewOneIsRequested(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUp().Session.User.Email
	code := requestResetCode(t, server, email)
	for range 5 {
		requireResetCodeRefused(server, email, wrongResetCode)
	}

	requireResetCodeRefused(server, email, code)
	postResetConfirmation(server, email, requestResetCode(t, server, email), newPassword).RequireStatus(http.StatusOK)
}

func TestTwentyWrongAttemptsAlsoBlockANewCode(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUp().Session.User.Email
	for range 20 {
		requireResetCodeRefused(server, email, wrongResetCode)
	}

	response := postResetConfirmation(server, email, requestResetCode(t, server, email), newPassword)

	response.RequireError(http.StatusTooManyRequests, apperror.TooManyAttempts)
}

func TestRejectedPasswordDoesNotConsumeTheCode(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUp().Session.User.Email
	code := requestResetCode(t, server, email)

	postResetConfirmation(server, email, code, "short").RequireError(http.StatusBadRequest, apperror.PasswordTooShort)

	postResetConfirmation(server, email, code, newPassword).RequireStatus(http.StatusOK)
}

func TestResetCodeOfAnotherAccountIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	otherCode := requestResetCode(t, server, server.SignUp().Session.User.Email)

	requireResetCodeRefused(server, server.SignUp().Session.User.Email, otherCode)
}

func TestResetCodeIsNotStoredInClear(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	code := requestResetCode(t, server, server.SignUp().Session.User.Email)

	assert.NotContains(t, string(queryValue[[]byte](t, server, "SELECT code_hash FROM password_reset_codes")), code)
	assert.NotContains(t, queryValue[string](t, server, "SELECT string_agg((args - 'userId')::text, '') FROM river_job"), code)
}

func TestResetRequestLimitIsTheSameWithAndWithoutAnAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for _, email := range []string{server.SignUp().Session.User.Email, "nobody@example.com"} {
		for range 5 {
			postResetRequest(server, email).RequireStatus(http.StatusNoContent)
		}

		failure := postResetRequest(server, email).RequireError(http.StatusTooManyRequests, apperror.TooManyAttempts)

		assert.WithinDuration(t, time.Now().Add(time.Hour), *failure.RetryAt, time.Minute)
	}
}

func TestWrongResetCodeGetsTheSameAnswerWithAndWithoutAnAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUp().Session.User.Email
	requestResetCode(t, server, email)

	assert.Equal(t, requireResetCodeRefused(server, email, wrongResetCode), requireResetCodeRefused(server, "nobody@example.com", wrongResetCode))
}

func TestResetRequestWithoutAnAccountSendsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	postResetRequest(server, "nobody@example.com").RequireStatus(http.StatusNoContent)

	waitForCompletedJobs(t, server, "send_reset_code")
	assert.Empty(t, server.SMTP.ListMessages())
}

func waitForCompletedJobs(t *testing.T, server *apitest.Server, kind string) {
	t.Helper()
	apitest.WaitUntil(t, "every "+kind+" job is completed", func() bool {
		return queryValue[int](t, server, "SELECT count(*) FROM river_job WHERE kind = $1 AND state <> 'completed'", kind) == 0
	})
}
