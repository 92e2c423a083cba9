package httpapi

import (
	"net/http"

	"github.com/gorilla/websocket"

	"boothnote.app/server/internal/apperror"
)

// openNotifications handles GET /notifications.
func (h *Handlers) openNotifications(w http.ResponseWriter, r *http.Request) {
	upgrader := websocket.Upgrader{
		// The socket is authenticated by a token, not a cookie, so a foreign origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(w http.ResponseWriter, r *http.Request, _ int, _ error) {
			h.writeError(w, r, apperror.New(apperror.InvalidRequest, "This operation needs a WebSocket connection."))
		},
	}
	if connection, err := upgrader.Upgrade(w, r, nil); err == nil {
		h.Notifications.Serve(r.Context(), connection)
	}
}
