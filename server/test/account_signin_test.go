package test

import (
	"net/http"
	"net/netip"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/app"
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/test/apitest"
)

const wrongPassword = "not the password"

func postSignUp(server *apitest.Server, email, password string) apitest.Response {
	return server.NewClient().Post("/auth/sign-up", apitest.Object{"email": email, "password": password})
}

func postSignIn(client *apitest.Client, email, password string) apitest.Response {
	return client.Post("/auth/sign-in", apitest.Object{"email": email, "password": password})
}

func exhaustSignInLimit(server *apitest.Server, email string) {
	for range 10 {
		postSignIn(server.NewClient(), email, wrongPassword).RequireError(http.StatusUnauthorized, apperror.InvalidCredentials)
	}
}

// repeatRateLimitEvents stores copyCount copies of each event, in place of as many requests.
func repeatRateLimitEvents(t *testing.T, server *apitest.Server, copyCount int) {
	t.Helper()
	executeStatement(t, server, "INSERT INTO rate_limit_events SELECT event.* FROM rate_limit_events AS event, generate_series(1, $1::integer)", copyCount)
}

func TestSignInIgnoresEmailCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	expected := apitest.Decode[api.Session](postSignUp(server, " Arjun@Example.com ", apitest.Password), http.StatusOK)

	actual := apitest.Decode[api.Session](postSignIn(server.NewClient(), "ARJUN@example.COM\n", apitest.Password), http.StatusOK)

	assert.Equal(t, expected.User, actual.User)
	assert.Equal(t, "arjun@example.com", actual.User.Email)
}

func TestSignUpResolvesPreferredLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for tag, expected := range map[string]string{"hi": "hi", "pt-BR": "pt", "tlh": "en", "": "en"} {
		request := apitest.Object{"email": "user" + tag + "@example.com", "password": apitest.Password, "preferredLanguage": tag}

		actual := apitest.Decode[api.Session](server.NewClient().Post("/auth/sign-up", request), http.StatusOK)

		assert.Equal(t, expected, actual.User.PreferredLanguage, "tag %q", tag)
	}
}

func TestSignUpRejectsInvalidCredentials(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for _, testCase := range []struct {
		email, password string
		expected        apperror.Code
	}{
		{"arjun@example", apitest.Password, apperror.InvalidEmail},
		{"arjun\x00@example.com", apitest.Password, apperror.InvalidEmail},
		{"arjun@example.com", "1234567", apperror.PasswordTooShort},
		{"arjun@example.com", "七个汉字的密码", apperror.PasswordTooShort},
		{"arjun@example.com", strings.Repeat("a", 73), apperror.PasswordTooLong},
		{"arjun@example.com", strings.Repeat("密", 25), apperror.PasswordTooLong},
		{"arjun@example.com", "12345678\x00", apperror.InvalidRequest},
	} {
		postSignUp(server, testCase.email, testCase.password).RequireError(http.StatusBadRequest, testCase.expected)
	}
}

func TestConcurrentSignUpsWithOneEmailCreateOneAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	actual := countConcurrentStatuses(8, func(int) apitest.Response {
		return postSignUp(server, "arjun@example.com", apitest.Password)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, actual)
}

func TestSignInRejectsBytesAfterTheBcryptLimit(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	password := strings.Repeat("a", 72)
	postSignUp(server, "arjun@example.com", password).RequireStatus(http.StatusOK)

	postSignIn(server.NewClient(), "arjun@example.com", password+"b").RequireError(http.StatusUnauthorized, apperror.InvalidCredentials)
}

func TestSignInAcceptsEitherEncodingOfAnAccentedLetter(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	postSignUp(server, "arjun@example.com", "contrase\u00f1a").RequireStatus(http.StatusOK)

	postSignIn(server.NewClient(), "arjun@example.com", "contrasen\u0303a").RequireStatus(http.StatusOK)
}

func TestTenFailuresBlockTheCorrectPasswordOnEveryServer(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	secondServer := apitest.StartServerOn(t, server.DatabaseURL, server.MediaDirectory)
	email := server.SignUp().Session.User.Email
	exhaustSignInLimit(server, email)

	failure := postSignIn(secondServer.NewClient(), email, apitest.Password).RequireError(http.StatusTooManyRequests, apperror.TooManyAttempts)

	assert.WithinDuration(t, time.Now().Add(15*time.Minute), *failure.RetryAt, time.Minute)
}

func TestSignInLimitAlsoAppliesToAnUnknownEmail(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	exhaustSignInLimit(server, "nobody@example.com")

	postSignIn(server.NewClient(), "nobody@example.com", wrongPassword).RequireError(http.StatusTooManyRequests, apperror.TooManyAttempts)
}

func TestSignInLimitEndsAfterItsWindow(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUp().Session.User.Email
	exhaustSignInLimit(server, email)
	executeStatement(t, server, "UPDATE rate_limit_events SET expires_at = expires_at - interval '15 minutes'")

	postSignIn(server.NewClient(), email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestConcurrentFailuresGetExactlyTenAnswers(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUp().Session.User.Email

	actual := countConcurrentStatuses(30, func(int) apitest.Response { return postSignIn(server.NewClient(), email, wrongPassword) })

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 20}, actual)
}

func TestConcurrentCorrectSignInsAreNotLimited(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUp().Session.User.Email

	actual := countConcurrentStatuses(15, func(int) apitest.Response { return postSignIn(server.NewClient(), email, apitest.Password) })

	assert.Equal(t, map[int]int{http.StatusOK: 15}, actual)
}

func TestAddressLimitBlocksOnlyTheForwardedAddress(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(options *app.Options) {
		options.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	})
	email := server.SignUp().Session.User.Email
	limitedClient, otherClient := server.NewClient(), server.NewClient()
	limitedClient.Header.Set("X-Forwarded-For", "203.0.113.1")
	otherClient.Header.Set("X-Forwarded-For", "203.0.113.2")
	postSignIn(limitedClient, "first@example.com", wrongPassword).RequireStatus(http.StatusUnauthorized)
	repeatRateLimitEvents(t, server, 298)
	postSignIn(limitedClient, "300th@example.com", wrongPassword).RequireStatus(http.StatusUnauthorized)

	postSignIn(limitedClient, email, apitest.Password).RequireError(http.StatusTooManyRequests, apperror.TooManyAttempts)
	postSignIn(otherClient, email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestSignUpsFromOneAddressAreLimited(t *testing.T) {
	server, _ := startParallelTest(t)
	repeatRateLimitEvents(t, server, 1998)
	postSignUp(server, "2000th@example.com", apitest.Password).RequireStatus(http.StatusOK)

	postSignUp(server, "2001st@example.com", apitest.Password).RequireError(http.StatusTooManyRequests, apperror.TooManyAttempts)
}
