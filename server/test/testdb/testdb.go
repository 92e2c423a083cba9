// Package testdb creates disposable databases for tests and benchmarks, on the PostgreSQL server
// named by DATABASE_URL or on the local socket.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/postgres"
)

// These keep parallel tests within PostgreSQL's default of 100 connections, on any number of cores.
const (
	poolParameter    = "pool_max_conns=4"
	maxDatabaseCount = 4
)

var databaseSemaphore = make(chan struct{}, maxDatabaseCount)

// Database is an empty database with a unique name.
type Database struct {
	// URL is the database's address, valid for pgx and for the PostgreSQL command-line tools.
	URL  string
	name string
}

// Create creates an empty database. The caller drops it.
func Create(ctx context.Context) (Database, error) {
	address, err := url.Parse(getServerURL())
	if err != nil {
		return Database{}, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := "boothnote_test_" + strings.ToLower(rand.Text())
	address.Path = "/" + name
	return Database{URL: address.String(), name: name}, execute(ctx, "CREATE DATABASE "+name)
}

// Drop removes the database, ending any connection to it.
func (d Database) Drop(ctx context.Context) error {
	return execute(ctx, "DROP DATABASE "+d.name+" WITH (FORCE)")
}

// CreateForTest returns the URL of an empty database that is dropped when the test ends. It
// waits while maxDatabaseCount are in use, so call it after t.Parallel and not in the parent of parallel subtests.
func CreateForTest(t *testing.T) string {
	t.Helper()
	acquireSemaphore(t)
	database, err := Create(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Drop(context.Background())) })
	return database.URL
}

func acquireSemaphore(t *testing.T) {
	databaseSemaphore <- struct{}{}
	t.Cleanup(func() { <-databaseSemaphore })
}

// Open returns a small pool that closes when the test ends.
func Open(t *testing.T, databaseURL string) *postgres.Database {
	t.Helper()
	database, err := postgres.Open(t.Context(), LimitPool(databaseURL))
	require.NoError(t, err)
	t.Cleanup(database.Pool.Close)
	return database
}

// LimitPool returns databaseURL with a small pool size, a parameter that only pgxpool accepts.
func LimitPool(databaseURL string) string {
	if strings.Contains(databaseURL, "?") {
		return databaseURL + "&" + poolParameter
	}
	return databaseURL + "?" + poolParameter
}

func getServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///")
}

func execute(ctx context.Context, statement string) error {
	connectionConfig, err := pgx.ParseConfig(getServerURL())
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL; start it or correct DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}
