package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"boothnote.app/server/internal/postgres"
)

// invalidCatalogName is PostgreSQL's error code for a database that does not exist.
const invalidCatalogName = "3D000"

// prepareDatabase opens the database, creating it if it is absent, and migrates it.
func prepareDatabase(ctx context.Context, databaseURL string) (*postgres.Database, error) {
	database, err := postgres.Open(ctx, databaseURL)
	if serverErr, ok := errors.AsType[*pgconn.PgError](err); ok && serverErr.Code == invalidCatalogName {
		if err := createDatabase(ctx, databaseURL); err != nil {
			return nil, fmt.Errorf("cannot create the database named in DATABASE_URL: %w", err)
		}
		database, err = postgres.Open(ctx, databaseURL)
	}
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx); err != nil {
		database.Pool.Close()
		return nil, err
	}
	return database, nil
}

func createDatabase(ctx context.Context, databaseURL string) error {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	connectionConfig := poolConfig.ConnConfig
	name := pgx.Identifier{connectionConfig.Database}.Sanitize()
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+name)
	return err
}
