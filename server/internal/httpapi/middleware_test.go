package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

var silentHandlers = &Handlers{Logger: slog.New(slog.DiscardHandler)}

func serveRequest(handler http.Handler) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	handler.ServeHTTP(recorder, httptest.NewRequestWithContext(context.Background(), http.MethodGet, "/sync", nil))
	return recorder
}

func TestPanicBecomesInternalError(t *testing.T) {
	actual := serveRequest(silentHandlers.recoverPanic(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic("secret") })))

	assert.Equal(t, http.StatusInternalServerError, actual.Code)
	assert.JSONEq(t, `{"code": "internal", "message": "Something went wrong on the server. Try again."}`, actual.Body.String())
}

func TestBlockedRequestEndsAsUnavailableAfterItsTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()

		actual := serveRequest(limitRequest(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			<-r.Context().Done()
			silentHandlers.writeError(w, r, fmt.Errorf("query: %w", r.Context().Err()))
		})))

		assert.Equal(t, http.StatusServiceUnavailable, actual.Code)
		assert.Equal(t, requestTimeout, time.Since(startedAt))
	})
}
