package test

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/httpapi"
	"boothnote.app/server/test/apitest"
	"boothnote.app/server/test/testdb"
)

func TestHealthCheckSucceedsWithoutToken(t *testing.T) {
	t.Parallel()
	response := apitest.StartServer(t).NewClient().Get("/healthz")

	assert.Equal(t, "ok", apitest.Decode[api.Health](response, http.StatusOK).Status)
}

func TestReachabilityProbeSucceedsWithoutToken(t *testing.T) {
	t.Parallel()
	response := apitest.StartServer(t).NewClient().Send(http.MethodHead, "/healthz", nil)

	assert.Equal(t, http.StatusNoContent, response.Status)
}

func TestHealthCheckFailsWithoutDatabase(t *testing.T) {
	t.Parallel()
	// The API runs without its job workers, which take seconds to stop on a closed pool.
	database := testdb.Open(t, testdb.AcquireForTest(t))
	database.Pool.Close()
	server := httptest.NewServer(httpapi.NewRouter(&httpapi.Handlers{Database: database, Logger: slog.New(slog.DiscardHandler)}))
	defer server.Close()

	apitest.ConnectTo(t, server.URL).NewClient().Get("/healthz").RequireError(http.StatusServiceUnavailable, apperror.Unavailable)
}
