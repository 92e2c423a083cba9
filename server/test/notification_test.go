package test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/notification"
	"boothnote.app/server/test/apitest"
)

const listenerBackends = `pg_stat_activity WHERE datname = current_database() AND state = 'idle' AND query ~ '^listen "(records_changed|sessions_ended)"'`

// startListeningServer waits for the listener, whose first connect signals every open socket.
func startListeningServer(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Helper()
	server, client := startParallelTest(t)
	apitest.WaitUntil(t, "the listener is connected", func() bool {
		return queryValue[bool](t, server, "SELECT count(*) > 0 FROM "+listenerBackends)
	})
	return server, client
}

func TestChangeReachesEverySocketOfAccount(t *testing.T) {
	_, client := startListeningServer(t)
	first, second := client.OpenSocket(), client.OpenSocket()

	client.CreateRecap(nil)

	assert.Equal(t, []string{"changed", "changed"}, []string{first.ReadType(), second.ReadType()})
}

func TestSocketWithoutValidTokenIsClosed(t *testing.T) {
	server, _ := startParallelTest(t)

	for _, firstMessage := range []string{`{"token": "invalid"}`, `{}`, `not JSON`} {
		socket := server.DialSocket()
		require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(firstMessage)))

		_, _, err := socket.ReadMessage()

		assert.True(t, websocket.IsCloseError(err, notification.CloseUnauthorized), "%s gave %v", firstMessage, err)
	}
}

func TestOversizedSocketMessageClosesSocket(t *testing.T) {
	server, _ := startParallelTest(t)
	socket := server.DialSocket()

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, make([]byte, 5000)))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.ReadCloseCode())
}

func TestSignOutClosesOnlySocketOfThatSession(t *testing.T) {
	server, client := startListeningServer(t)
	otherDevice := server.NewSessionClient(openSecondSession(server, client.Session))
	socket, otherSocket := client.OpenSocket(), otherDevice.OpenSocket()

	client.Post("/auth/sign-out", apitest.Object{"refreshToken": client.Session.RefreshToken}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, notification.CloseUnauthorized, socket.ReadCloseCode())
	otherDevice.CreateRecap(nil)
	assert.Equal(t, "changed", otherSocket.ReadType())
}

func TestSocketsAreToldToPullAfterListenerReconnects(t *testing.T) {
	server, client := startListeningServer(t)
	socket := client.OpenSocket()

	executeStatement(t, server, "SELECT pg_terminate_backend(pid) FROM "+listenerBackends)

	assert.Equal(t, "changed", socket.ReadType())
}

func TestSessionEndedWhileListenerWasDisconnectedClosesSocket(t *testing.T) {
	server, client := startListeningServer(t)
	socket := client.OpenSocket()

	executeStatement(t, server, "DELETE FROM sessions")
	executeStatement(t, server, "SELECT pg_terminate_backend(pid) FROM "+listenerBackends)

	assert.Equal(t, notification.CloseUnauthorized, socket.ReadCloseCode())
}

func TestNotificationRouteRefusesPlainHTTP(t *testing.T) {
	_, client := startParallelTest(t)

	client.Get("/notifications").RequireError(http.StatusBadRequest, apperror.InvalidRequest)
}
