package testdb

import (
	"context"
	"errors"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// resetScript ends the connections that a test left open, and deletes every row except the
// migration history.
const resetScript = `
SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid();
DO $$
DECLARE table_name text;
BEGIN
	FOR table_name IN
		SELECT tablename FROM pg_tables
		WHERE schemaname = 'public' AND tablename NOT IN ('goose_db_version', 'river_migration')
	LOOP
		EXECUTE format('DELETE FROM %I', table_name);
	END LOOP;
END $$`

var idleDatabases = make(chan Database, maxDatabaseCount)

// AcquireForTest returns the URL of a migrated database without rows, which no other test uses until
// this one ends. Databases are reused, because creating, migrating and dropping one takes longer than
// most tests. The test must leave the schema unchanged, and TestMain must call DropIdle.
// It waits like CreateForTest.
func AcquireForTest(t *testing.T) string {
	t.Helper()
	acquireSemaphore(t)
	var database Database
	select {
	case database = <-idleDatabases:
	default:
		database = createMigrated(t)
	}
	t.Cleanup(func() { releaseDatabase(t, database) })
	return database.URL
}

func createMigrated(t *testing.T) Database {
	t.Helper()
	database, err := Create(t.Context())
	require.NoError(t, err)
	opened := Open(t, database.URL)
	defer opened.Pool.Close()
	require.NoError(t, opened.Migrate(t.Context()))
	return database
}

// DropIdle drops the databases that AcquireForTest keeps for reuse.
func DropIdle(ctx context.Context) (err error) {
	for len(idleDatabases) > 0 {
		err = errors.Join(err, (<-idleDatabases).Drop(ctx))
	}
	return err
}

// releaseDatabase drops the database of a failed test, whose state is unknown.
func releaseDatabase(t *testing.T, database Database) {
	ctx := context.Background()
	if t.Failed() {
		require.NoError(t, database.Drop(ctx))
		return
	}
	defer func() { idleDatabases <- database }()
	connection, err := pgx.Connect(ctx, database.URL)
	require.NoError(t, err)
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, resetScript)
	require.NoError(t, err)
}
