// Package postgres holds the connection pool, the transaction helpers and the queries that sqlc
// generates from the queries directory.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"

	"boothnote.app/server/internal/apperror"
)

// NOTIFY channels. The payload of each is a user ID.
const (
	ChannelRecordsChanged = "records_changed"
	ChannelSessionsEnded  = "sessions_ended"
)

const connectTimeout = 5 * time.Second

// ErrUserNotFound reports a write for an account that has been deleted.
var ErrUserNotFound = apperror.New(apperror.Unauthorized, "This account no longer exists.")

// Database runs queries outside a transaction and opens transactions.
type Database struct {
	*Queries
	Pool *pgxpool.Pool
}

// Tx is an open transaction.
type Tx struct {
	*Queries
	// Pgx is the underlying transaction, for River's InsertTx.
	Pgx pgx.Tx
}

// UserTx is a transaction that holds the lock on one user's row.
type UserTx struct {
	Tx
	UserID string
	// ChangedAt is the changed_at value of every synced row that the transaction writes.
	ChangedAt time.Time
}

// Open connects to the database at databaseURL. The caller closes Pool.
func Open(ctx context.Context, databaseURL string) (*Database, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL is not a PostgreSQL address: %w", err)
	}
	poolConfig.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		connection.TypeMap().RegisterType(&pgtype.Type{
			Name:  "timestamptz",
			OID:   pgtype.TimestamptzOID,
			Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
		})
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	pingCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.Ping(pingCtx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("cannot connect to PostgreSQL; start it or correct DATABASE_URL: %w", err)
	}
	return &Database{Queries: New(pool), Pool: pool}, nil
}

// Write runs fn in a transaction that commits if fn returns nil. Synced rows need WriteAsUser.
func (d *Database) Write(ctx context.Context, fn func(Tx) error) error {
	return d.runTransaction(ctx, pgx.TxOptions{}, fn)
}

// ReadSnapshot runs fn in a read-only transaction whose queries all see the same data.
func (d *Database) ReadSnapshot(ctx context.Context, fn func(Tx) error) error {
	return d.runTransaction(ctx, pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}, fn)
}

// WriteAsUser runs fn in a transaction that first locks the user's row and advances the user's
// cursor, so that changed_at order equals commit order. The commit notifies the user's sockets.
// fn blocks the user's other writes, so it must not call a model or an SMTP server.
func (d *Database) WriteAsUser(ctx context.Context, userID string, fn func(UserTx) error) error {
	return d.Write(ctx, func(tx Tx) error {
		changedAt, err := tx.AdvanceUserCursor(ctx, userID)
		if IsNotFound(err) {
			return ErrUserNotFound
		}
		if err != nil {
			return fmt.Errorf("lock user %s: %w", userID, err)
		}
		if err := fn(UserTx{Tx: tx, UserID: userID, ChangedAt: changedAt}); err != nil {
			return err
		}
		return tx.Notify(ctx, ChannelRecordsChanged, userID)
	})
}

func (d *Database) runTransaction(ctx context.Context, options pgx.TxOptions, fn func(Tx) error) error {
	return pgx.BeginTxFunc(ctx, d.Pool, options, func(tx pgx.Tx) error {
		return fn(Tx{Queries: d.WithTx(tx), Pgx: tx})
	})
}

// IsNotFound reports whether a single-row query found no row.
func IsNotFound(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}
