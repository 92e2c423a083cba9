package main

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/dev/fake"
	"boothnote.app/server/internal/app"
	"boothnote.app/server/internal/modelclient"
	"boothnote.app/server/test/testdb"
)

func TestAddressWithoutAHostListensOnLoopback(t *testing.T) {
	listener, err := listenOnLoopback(":0")
	require.NoError(t, err)
	defer listener.Close()

	assert.True(t, listener.Addr().(*net.TCPAddr).IP.IsLoopback())
}

func TestAddressOfEveryInterfaceIsRefused(t *testing.T) {
	_, err := listenOnLoopback("0.0.0.0:0")

	assert.ErrorContains(t, err, "only on loopback")
}

func TestAbsentDatabaseIsCreatedAndMigrated(t *testing.T) {
	absent, err := testdb.Create(t.Context())
	require.NoError(t, err)
	require.NoError(t, absent.Drop(t.Context()))

	database, err := prepareDatabase(t.Context(), absent.URL)
	require.NoError(t, err)
	defer func() { assert.NoError(t, absent.Drop(t.Context())) }()
	defer database.Pool.Close()

	assert.NoError(t, database.CheckSchema(t.Context()))
}

func TestUnreachablePostgreSQLIsReportedWithItsVariable(t *testing.T) {
	_, err := prepareDatabase(t.Context(), "postgres:///boothnote_dev?host="+t.TempDir())

	assert.ErrorContains(t, err, "DATABASE_URL")
}

func TestConfiguredModelServerReplacesOnlyItsFakes(t *testing.T) {
	t.Setenv("TRANSCRIPTION_BASE_URL", "")
	t.Setenv("CHAT_BASE_URL", "http://chat.invalid/v1")
	t.Setenv("CHAT_MODEL", "test")
	var options app.Options

	require.NoError(t, selectModels(&options, fake.NewModels(nil)))

	assert.IsType(t, &modelclient.Extractor{}, options.Extractor)
	assert.IsType(t, &fake.Models{}, options.Transcriber)
}
