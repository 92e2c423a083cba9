package modelclient_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/modelclient"
	"boothnote.app/server/test/modeltest"
)

func extractWithServer(ctx context.Context, server *modeltest.Server) (string, error) {
	extractor := modelclient.NewExtractor(server.Config)
	extractor.SetMinRetryDelay(10 * time.Microsecond)
	return extractor.Extract(ctx, "Sapphire is 28 dollars.")
}

var connectionDropHandler = http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

func TestATransientFailureIsRetried(t *testing.T) {
	for name, failure := range map[string]http.Handler{
		"loading":            modeltest.LoadResponse(t, "llamacpp-error-503-loading"),
		"408":                modeltest.Response{Status: http.StatusRequestTimeout},
		"429":                modeltest.Response{Status: http.StatusTooManyRequests},
		"502":                modeltest.Response{Status: http.StatusBadGateway},
		"504":                modeltest.Response{Status: http.StatusGatewayTimeout},
		"dropped connection": connectionDropHandler,
		"short body": http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
			writer.Header().Set("Content-Length", "100")
		}),
	} {
		t.Run(name, func(t *testing.T) {
			server := modeltest.StartServer(t, failure, failure, failure, modeltest.LoadResponse(t, "llamacpp-chat-text"))

			actual, err := extractWithServer(t.Context(), server)

			require.NoError(t, err)
			assert.Equal(t, "Answer.", actual)
		})
	}
}

func TestAServerThatNeverRecoversIsUnavailable(t *testing.T) {
	for _, failure := range []http.Handler{modeltest.LoadResponse(t, "llamacpp-error-503-loading"), connectionDropHandler} {
		_, err := extractWithServer(t.Context(), modeltest.StartServer(t, failure))

		assert.ErrorIs(t, err, model.ErrUnavailable)
	}
}

func TestStatus500IsRetriedOnce(t *testing.T) {
	server := modeltest.StartServer(t, modeltest.LoadResponse(t, "ollama-invalid-schema"))

	_, err := extractWithServer(t.Context(), server)

	require.ErrorIs(t, err, model.ErrRefused)
	assert.Len(t, server.GetRequests(), 2)
}

func TestAPermanentRefusalIsNotRetried(t *testing.T) {
	for _, name := range []string{"llamacpp-error-401", "ollama-unknown-model", "llamacpp-invalid-schema", "llamacpp-oversize-prompt"} {
		server := modeltest.StartServer(t, modeltest.LoadResponse(t, name))

		_, err := extractWithServer(t.Context(), server)

		require.ErrorIs(t, err, model.ErrRefused, name)
		assert.Len(t, server.GetRequests(), 1, name)
	}
}

func TestRetryAfterDelaysTheRetryUntilTheDeadline(t *testing.T) {
	server := modeltest.StartServer(t, http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Retry-After", "30")
		writer.WriteHeader(http.StatusTooManyRequests)
	}))
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	_, err := extractWithServer(ctx, server)

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.LessOrEqual(t, len(server.GetRequests()), 1)
}

func TestAnErrorOmitsTheResponseBody(t *testing.T) {
	server := modeltest.StartServer(t, modeltest.LoadResponse(t, "llamacpp-schema-max-length-5000"))

	_, err := extractWithServer(t.Context(), server)

	assert.EqualError(t, err, "model server refused the request: status 500; see the model server's log")
}

func TestARedirectIsNotFollowed(t *testing.T) {
	target := modeltest.StartServer(t, modeltest.LoadResponse(t, "llamacpp-chat-text"))
	server := modeltest.StartServer(t, http.RedirectHandler(target.Config.BaseURL, http.StatusTemporaryRedirect))

	_, err := extractWithServer(t.Context(), server)

	require.ErrorIs(t, err, model.ErrRefused)
	assert.Empty(t, target.GetRequests())
}

func TestAnOversizedResponseIsInvalid(t *testing.T) {
	server := modeltest.StartServer(t, modeltest.Response{Status: http.StatusOK, Body: strings.Repeat(" ", 5<<20)})

	_, err := extractWithServer(t.Context(), server)

	require.ErrorIs(t, err, model.ErrInvalidOutput)
	assert.ErrorContains(t, err, "response exceeds")
}

func TestTheAPIKeyIsSentAsABearerToken(t *testing.T) {
	server := modeltest.StartServer(t, modeltest.LoadResponse(t, "llamacpp-chat-text"))
	server.Config.APIKey = "key"

	_, err := extractWithServer(t.Context(), server)

	require.NoError(t, err)
	assert.Equal(t, "Bearer key", server.GetRequests()[0].Header.Get("Authorization"))
}

func TestTheBaseURLMayOmitTheVersionOrEndInASlash(t *testing.T) {
	for basePath, expected := range map[string]string{"": "/v1/chat/completions", "/proxy/v1/": "/proxy/v1/chat/completions"} {
		server := modeltest.StartServer(t, modeltest.LoadResponse(t, "llamacpp-chat-text"))
		server.Config.BaseURL = strings.TrimSuffix(server.Config.BaseURL, "/v1") + basePath

		_, err := extractWithServer(t.Context(), server)

		require.NoError(t, err)
		assert.Equal(t, expected, server.GetRequests()[0].URL.Path)
	}
}

func TestABaseURLWithoutASchemeIsRefused(t *testing.T) {
	server := modeltest.StartServer(t, modeltest.LoadResponse(t, "llamacpp-chat-text"))
	server.Config.BaseURL = strings.TrimPrefix(server.Config.BaseURL, "http://")

	_, err := extractWithServer(t.Context(), server)

	assert.ErrorContains(t, err, "base URL is not of the form")
}
