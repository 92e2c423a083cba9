package notification

import (
	"bufio"
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/identity"
)

// These tests run in synctest bubbles over in-memory connections, so their time is simulated.

type acceptingVerifier struct{}

func (acceptingVerifier) VerifyAccessToken(context.Context, string) (identity.Identity, error) {
	return identity.Identity{UserID: "user"}, nil
}

func (acceptingVerifier) VerifySession(context.Context, identity.Identity) error { return nil }

// pipeResponse lets the upgrader take over one end of a pipe.
type pipeResponse struct {
	http.ResponseWriter
	connection net.Conn
}

func (r pipeResponse) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return r.connection, bufio.NewReadWriter(bufio.NewReader(r.connection), bufio.NewWriter(r.connection)), nil
}

// dialHub returns the client's end of a socket, and a channel that closes when the hub releases it.
func dialHub(t *testing.T) (client *websocket.Conn, released chan struct{}) {
	t.Helper()
	clientEnd, serverEnd := net.Pipe()
	released = make(chan struct{})
	go func() {
		defer close(released)
		request, err := http.ReadRequest(bufio.NewReader(serverEnd))
		assert.NoError(t, err)
		connection, err := new(websocket.Upgrader).Upgrade(pipeResponse{httptest.NewRecorder(), serverEnd}, request, nil)
		assert.NoError(t, err)
		NewHub(nil, acceptingVerifier{}, slog.New(slog.DiscardHandler)).Serve(t.Context(), connection)
	}()
	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientEnd, nil }}
	client, response, err := dialer.Dial("ws://pipe.invalid", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() {
		_ = client.Close()
		<-released
	})
	return client, released
}

func dialHubWithToken(t *testing.T) (client *websocket.Conn, released chan struct{}) {
	t.Helper()
	client, released = dialHub(t)
	require.NoError(t, client.WriteJSON(map[string]string{"token": "valid"}))
	require.JSONEq(t, changedMessage, readMessage(t, client))
	return client, released
}

func readMessage(t *testing.T, client *websocket.Conn) string {
	t.Helper()
	_, message, err := client.ReadMessage()
	require.NoError(t, err)
	return string(message)
}

func measureTimeUntilClosed(client *websocket.Conn) time.Duration {
	startedAt := time.Now()
	for {
		if _, _, err := client.ReadMessage(); err != nil {
			return time.Since(startedAt)
		}
	}
}

func TestSocketThatAnswersPingsGetsAHeartbeatEvery25Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, _ := dialHubWithToken(t)

		for range 10 {
			startedAt := time.Now()
			assert.JSONEq(t, heartbeatMessage, readMessage(t, client))
			assert.Equal(t, 25*time.Second, time.Since(startedAt))
		}
	})
}

func TestSocketWithoutTokenIsClosedAfter10Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, _ := dialHub(t)

		assert.Equal(t, 10*time.Second, measureTimeUntilClosed(client))
	})
}

func TestSocketThatIgnoresPingsIsClosedAfter60Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, _ := dialHubWithToken(t)
		client.SetPingHandler(func(string) error { return nil })

		assert.Equal(t, time.Minute, measureTimeUntilClosed(client))
	})
}

func TestSocketThatStopsReadingIsReleased10SecondsAfterAHeartbeat(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, released := dialHubWithToken(t)
		startedAt := time.Now()

		<-released

		assert.Equal(t, 35*time.Second, time.Since(startedAt))
	})
}
