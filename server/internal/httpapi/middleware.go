package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/identity"
)

const (
	megabyte        = 1 << 20
	maxJSONBytes    = 4 * megabyte
	maxMediaBytes   = 10 * megabyte
	requestTimeout  = 30 * time.Second
	transferTimeout = 10 * time.Minute
	// deadlineMargin orders a request's deadlines: the context ends first, then reading, and
	// writing last, so that the timeout can still be reported to the client.
	deadlineMargin = 2 * time.Second
)

// publicRoutes need no access token. Every other route does.
var publicRoutes = map[string]bool{
	"POST /auth/sign-up":                true,
	"POST /auth/sign-in":                true,
	"POST /auth/refresh":                true,
	"POST /auth/sign-out":               true,
	"POST /auth/password-reset":         true,
	"POST /auth/password-reset/confirm": true,
	"GET /healthz":                      true,
	"HEAD /healthz":                     true,
}

type callerKey struct{}

// getUserID returns the caller of a route that is not public.
func getUserID(ctx context.Context) string {
	return ctx.Value(callerKey{}).(identity.Identity).UserID
}

// authenticate checks the access token before any of the body is read.
func (h *Handlers) authenticate(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if publicRoutes[r.Pattern] {
			next.ServeHTTP(w, r)
			return
		}
		scheme, accessToken, _ := strings.Cut(r.Header.Get("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			h.writeError(w, r, apperror.New(apperror.Unauthorized, "Sign in to continue."))
			return
		}
		caller, err := h.Verifier.VerifyAccessToken(r.Context(), accessToken)
		if err != nil {
			h.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), callerKey{}, caller)))
	})
}

func getRouteLimits(pattern string) (maxBodyBytes int64, timeout time.Duration) {
	switch pattern {
	case "PUT /media/{key}":
		return maxMediaBytes, transferTimeout
	case "GET /media/{key}", "GET /export":
		return maxJSONBytes, transferTimeout
	default:
		return maxJSONBytes, requestTimeout
	}
}

// limitRequest bounds the request's body size and duration.
func limitRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		maxBodyBytes, timeout := getRouteLimits(r.Pattern)
		deadline := time.Now().Add(timeout)
		controller := http.NewResponseController(w)
		// These fail only on a closed connection, which the next read or write reports.
		_ = controller.SetReadDeadline(deadline.Add(deadlineMargin))
		_ = controller.SetWriteDeadline(deadline.Add(2 * deadlineMargin))
		ctx, cancel := context.WithDeadline(r.Context(), deadline)
		defer cancel()

		limited := r.WithContext(ctx)
		limited.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		next.ServeHTTP(w, limited)
	})
}

func compressJSON(next http.Handler) http.Handler {
	// NewWrapper fails only for invalid options, and these are constants.
	wrap, _ := gzhttp.NewWrapper(gzhttp.ContentTypes([]string{"application/json"}), gzhttp.CompressionLevel(gzip.BestSpeed))
	return wrap(next)
}

func (h *Handlers) recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			cause := recover()
			if err, ok := cause.(error); ok && errors.Is(err, http.ErrAbortHandler) {
				panic(cause)
			}
			if cause != nil {
				h.writeError(w, r, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
