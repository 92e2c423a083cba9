package notification

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/identity"
)

// CloseUnauthorized is the close code for a refused token or an ended session.
const CloseUnauthorized = 4401

const (
	maxMessageBytes   = 4096
	tokenTimeout      = 10 * time.Second
	verifyTimeout     = 10 * time.Second
	writeTimeout      = 10 * time.Second
	closeTimeout      = time.Second
	heartbeatInterval = 25 * time.Second
	// pongTimeout tolerates one lost heartbeat.
	pongTimeout = 2*heartbeatInterval + writeTimeout

	changedMessage   = `{"type":"changed"}`
	heartbeatMessage = `{"type":"heartbeat"}`
)

var errTokenMissing = apperror.New(apperror.Unauthorized, "The first message must carry an access token.")

// Serve runs the protocol described in openapi.yaml on connection, and closes it.
func (h *Hub) Serve(ctx context.Context, connection *websocket.Conn) {
	defer connection.Close()
	if !h.registerSocket() {
		return
	}
	defer h.openSockets.Done()

	closeCode := websocket.CloseGoingAway
	err := h.relayEvents(ctx, connection)
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		closeCode = CloseUnauthorized
	} else if err != nil {
		h.logger.WarnContext(ctx, "cannot verify the session of a socket", "error", err)
		closeCode = websocket.CloseInternalServerErr
	}
	// The peer may have disconnected already.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(closeTimeout))
}

// relayEvents returns nil when the connection fails or the hub stops, and otherwise the verifier's error.
func (h *Hub) relayEvents(ctx context.Context, connection *websocket.Conn) error {
	firstMessage, disconnected := startReader(connection)
	var caller identity.Identity
	select {
	case message := <-firstMessage:
		var err error
		if caller, err = h.verifyFirstMessage(ctx, message); err != nil {
			return err
		}
	case <-disconnected:
		return nil
	case <-h.stopped:
		return nil
	}

	recordChanges, unsubscribeChanges := h.recordChanges.subscribe(caller.UserID)
	defer unsubscribeChanges()
	sessionEnds, unsubscribeSessions := h.sessionEnds.subscribe(caller.UserID)
	defer unsubscribeSessions()
	// Either event may have happened before the subscription.
	recordChanges.raise()
	sessionEnds.raise()

	heartbeats := time.NewTicker(heartbeatInterval)
	defer heartbeats.Stop()
	for isConnected := true; isConnected; {
		select {
		case <-recordChanges:
			isConnected = writeMessage(connection, websocket.TextMessage, changedMessage)
		case <-heartbeats.C:
			// The app cannot observe pings, and the server cannot observe that a text message arrived.
			isConnected = writeMessage(connection, websocket.TextMessage, heartbeatMessage) &&
				writeMessage(connection, websocket.PingMessage, "")
		case <-sessionEnds:
			if err := h.verifySession(ctx, caller); err != nil {
				return err
			}
		case <-disconnected:
			return nil
		case <-h.stopped:
			return nil
		}
	}
	return nil
}

func (h *Hub) verifyFirstMessage(ctx context.Context, message []byte) (identity.Identity, error) {
	var fields struct {
		Token string `json:"token"`
	}
	if json.Unmarshal(message, &fields) != nil {
		return identity.Identity{}, errTokenMissing
	}
	ctx, cancel := context.WithTimeout(ctx, verifyTimeout)
	defer cancel()
	return h.verifier.VerifyAccessToken(ctx, fields.Token)
}

func (h *Hub) verifySession(ctx context.Context, caller identity.Identity) error {
	ctx, cancel := context.WithTimeout(ctx, verifyTimeout)
	defer cancel()
	return h.verifier.VerifySession(ctx, caller)
}

// startReader delivers the first message and discards the rest. It closes disconnected when the
// peer closes the connection, sends no token in time or stops answering pings.
func startReader(connection *websocket.Conn) (firstMessage chan []byte, disconnected chan struct{}) {
	firstMessage, disconnected = make(chan []byte, 1), make(chan struct{})
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	go func() {
		defer close(disconnected)
		connection.SetReadLimit(maxMessageBytes)
		if connection.SetReadDeadline(time.Now().Add(tokenTimeout)) != nil {
			return
		}
		_, message, err := connection.ReadMessage()
		if err != nil {
			return
		}
		firstMessage <- message
		connection.SetPongHandler(extendDeadline)
		for err = extendDeadline(""); err == nil; {
			_, _, err = connection.NextReader()
		}
	}()
	return firstMessage, disconnected
}

// writeMessage reports whether the peer accepted the message within writeTimeout.
func writeMessage(connection *websocket.Conn, messageType int, text string) bool {
	return connection.SetWriteDeadline(time.Now().Add(writeTimeout)) == nil &&
		connection.WriteMessage(messageType, []byte(text)) == nil
}
