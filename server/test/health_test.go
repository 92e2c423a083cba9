package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/test/apitest"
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
	server := apitest.StartServer(t)
	server.Database.Pool.Close()

	server.NewClient().Get("/healthz").RequireError(http.StatusServiceUnavailable, apperror.Unavailable)
}
