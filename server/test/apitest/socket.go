package apitest

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// Socket is a notification WebSocket that closes when the test ends.
type Socket struct {
	*websocket.Conn

	t *testing.T
}

// DialSocket opens a socket without sending a token.
func (s *Server) DialSocket() Socket {
	s.t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(s.URL, "http", "ws", 1)+"/notifications", nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(s.t, connection.SetReadDeadline(time.Now().Add(Timeout)))
	return Socket{Conn: connection, t: s.t}
}

// OpenSocket opens a socket and consumes the message that accepts the client's token.
func (c *Client) OpenSocket() Socket {
	c.t.Helper()
	socket := c.server.DialSocket()
	require.NoError(c.t, socket.WriteJSON(Object{"token": c.Session.AccessToken}))
	require.Equal(c.t, "changed", socket.ReadType())
	return socket
}

// ReadType returns the type of the next message.
func (s Socket) ReadType() string {
	s.t.Helper()
	var message struct{ Type string }
	require.NoError(s.t, s.ReadJSON(&message))
	return message.Type
}

// ReadCloseCode discards messages until the server closes the socket, and returns its close code.
func (s Socket) ReadCloseCode() int {
	s.t.Helper()
	for {
		_, _, err := s.ReadMessage()
		if closure, ok := errors.AsType[*websocket.CloseError](err); ok {
			return closure.Code
		}
		require.NoError(s.t, err)
	}
}
