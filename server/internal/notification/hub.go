// Package notification tells a user's open WebSockets that the account has changed, whichever
// server process made the change.
package notification

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgxlisten"

	"boothnote.app/server/internal/identity"
	"boothnote.app/server/internal/postgres"
)

const reconnectDelay = time.Second

// Hub relays PostgreSQL notifications to the sockets of this process.
type Hub struct {
	database *postgres.Database
	verifier identity.Verifier
	logger   *slog.Logger

	recordChanges *topic
	sessionEnds   *topic
	// stopped is closed, under mutex, when Run's context ends.
	stopped     chan struct{}
	mutex       sync.Mutex
	openSockets sync.WaitGroup
}

// NewHub returns a Hub that relays nothing until Run.
func NewHub(database *postgres.Database, verifier identity.Verifier, logger *slog.Logger) *Hub {
	return &Hub{
		database:      database,
		verifier:      verifier,
		logger:        logger,
		recordChanges: newTopic(),
		sessionEnds:   newTopic(),
		stopped:       make(chan struct{}),
	}
}

// Run listens until ctx is canceled, reconnecting as needed, and then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	listener := &pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			return pgx.ConnectConfig(ctx, h.database.Pool.Config().ConnConfig)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				h.logger.WarnContext(ctx, "notification listener is reconnecting", "error", err)
			}
		},
		ReconnectDelay: reconnectDelay,
	}
	listener.Handle(postgres.ChannelRecordsChanged, h.recordChanges)
	listener.Handle(postgres.ChannelSessionsEnded, h.sessionEnds)
	_ = listener.Listen(ctx) // Returns only the error of ctx.

	h.mutex.Lock()
	close(h.stopped)
	h.mutex.Unlock()
	h.openSockets.Wait()
}

// registerSocket makes Run wait for one more socket. It returns false if Run has stopped.
func (h *Hub) registerSocket() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	select {
	case <-h.stopped:
		return false
	default:
		h.openSockets.Add(1)
		return true
	}
}
