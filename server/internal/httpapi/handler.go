// Package httpapi serves the operations of openapi.yaml. A handler converts its request, calls one
// domain service and converts the result; it returns the service's error unchanged.
package httpapi

import (
	"log/slog"
	"net/http"
	"net/netip"

	"boothnote.app/server/internal/account"
	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/card"
	"boothnote.app/server/internal/changeset"
	"boothnote.app/server/internal/identity"
	"boothnote.app/server/internal/media"
	"boothnote.app/server/internal/notification"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/processing"
	"boothnote.app/server/internal/summary"
)

// Handlers implements the generated server interface with the domain services.
type Handlers struct {
	Logger         *slog.Logger
	Database       *postgres.Database
	Verifier       identity.Verifier
	Changes        *changeset.Service
	Media          *media.Service
	Notifications  *notification.Hub
	Accounts       *account.Service
	Summaries      *summary.Service
	Recaps         *processing.Service
	Cards          *card.Service
	TrustedProxies []netip.Prefix
}

// NewRouter returns the handler for the whole API.
func NewRouter(handlers *Handlers) http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		handlers.writeError(w, r, apperror.New(apperror.NotFound, "The server has no such operation."))
	})
	mux.HandleFunc("GET /notifications", handlers.openNotifications)
	strictHandler := api.NewStrictHandlerWithOptions(handlers, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  handlers.writeRequestError,
		ResponseErrorHandlerFunc: handlers.writeError,
	})
	api.HandlerWithOptions(strictHandler, api.StdHTTPServerOptions{
		BaseRouter:       mux,
		ErrorHandlerFunc: handlers.writeRequestError,
		// The last entry runs first.
		Middlewares: []api.MiddlewareFunc{handlers.storeClientAddress, handlers.authenticate, limitRequest, compressJSON},
	})
	return handlers.recoverPanic(handlers.refuseMediaPath(mux))
}
