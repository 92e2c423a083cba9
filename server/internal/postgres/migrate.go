package postgres

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"boothnote.app/server/migrations"
)

// migrationLockID is an arbitrary advisory lock key.
const migrationLockID = 7_240_118

var errSchemaOutdated = errors.New("the database schema is older than this server; run `boothnote migrate`")

// Migrate applies the pending goose and River migrations. Concurrent calls run one at a time.
func (d *Database) Migrate(ctx context.Context) error {
	// One lock covers both migrators; goose's session locker would leave River's unprotected.
	lockConnection, err := pgx.ConnectConfig(ctx, d.Pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for migration lock: %w", err)
	}
	defer lockConnection.Close(ctx)
	if _, err := lockConnection.Exec(ctx, "SELECT pg_advisory_lock($1)", migrationLockID); err != nil {
		return fmt.Errorf("acquire migration lock: %w", err)
	}

	schemaMigrator, jobMigrator, err := d.createMigrators()
	if err != nil {
		return err
	}
	defer schemaMigrator.Close()
	if _, err := schemaMigrator.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	if _, err := jobMigrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("apply River migrations: %w", err)
	}
	return nil
}

// CheckSchema returns an error if any migration is pending.
func (d *Database) CheckSchema(ctx context.Context) error {
	schemaMigrator, jobMigrator, err := d.createMigrators()
	if err != nil {
		return err
	}
	defer schemaMigrator.Close()
	hasPending, err := schemaMigrator.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	jobSchema, err := jobMigrator.Validate(ctx, nil)
	if err != nil {
		return fmt.Errorf("read River schema version: %w", err)
	}
	if hasPending || !jobSchema.OK {
		return errSchemaOutdated
	}
	return nil
}

func (d *Database) createMigrators() (*goose.Provider, *rivermigrate.Migrator[pgx.Tx], error) {
	jobMigrator, err := rivermigrate.New(riverpgxv5.New(d.Pool), &rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)})
	if err != nil {
		return nil, nil, fmt.Errorf("load River migrations: %w", err)
	}
	schemaMigrator, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(d.Pool), migrations.Files)
	if err != nil {
		return nil, nil, fmt.Errorf("load migrations: %w", err)
	}
	return schemaMigrator, jobMigrator, nil
}
