package test

import (
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/samples"
	"boothnote.app/server/test/apitest"
	"boothnote.app/server/test/testdb"
)

func runPostgreSQLTool(t *testing.T, name string, arguments ...string) {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), name, arguments...).CombinedOutput()
	require.NoError(t, err, "%s: %s", name, output)
}

// The steps are those of docs/operations.md.
func TestRestoredBackupHoldsEveryRecordAndFile(t *testing.T) {
	server, client := startParallelTest(t)
	createOwnedRecords(t, client, "vendor")
	contentByKey := map[string][]byte{ownedID + ".aac": samples.SpeechAudio, ownedID + ".jpg": samples.CardImage}
	for index := range 10 {
		key := client.CreateRecap(apitest.Object{"transcriptOriginal": "नीलम 蓝宝石"}) + ".aac"
		contentByKey[key] = samples.SpeechAudio[:1000+index]
		client.Upload(key, contentByKey[key]).RequireStatus(http.StatusOK)
	}
	expected := client.PullAll()
	dumpPath, mediaCopy := filepath.Join(t.TempDir(), "boothnote.dump"), t.TempDir()
	runPostgreSQLTool(t, "pg_dump", "--format=custom", "--file="+dumpPath, server.DatabaseURL)
	require.NoError(t, os.CopyFS(mediaCopy, os.DirFS(server.MediaDirectory)))
	server.Stop()

	restoredURL := testdb.CreateForTest(t)
	runPostgreSQLTool(t, "pg_restore", "--no-owner", "--single-transaction", "--dbname="+restoredURL, dumpPath)
	runPostgreSQLTool(t, "psql", restoredURL, "--command=DELETE FROM sessions")
	restoredServer := apitest.StartServerOn(t, restoredURL, mediaCopy)
	restoredClient := restoredServer.NewSessionClient(openSecondSession(restoredServer, client.Session))

	actual := restoredClient.PullAll()
	assert.ElementsMatch(t, expected.Recaps, actual.Recaps)
	assert.ElementsMatch(t, expected.Highlights, actual.Highlights)
	assert.ElementsMatch(t, expected.ActionItems, actual.ActionItems)
	assert.ElementsMatch(t, expected.Cards, actual.Cards)
	for key, content := range contentByKey {
		assert.Equal(t, content, restoredClient.Get("/media/"+key).Body, key)
	}
}

func TestCursorFromAfterTheBackupKeepsReceivingChanges(t *testing.T) {
	server, client := startParallelTest(t)
	backupCursor := client.PullAll().Cursor
	client.CreateRecap(nil)
	phoneCursor := client.PullAll().Cursor
	executeStatement(t, server, "WITH lost AS (DELETE FROM recaps) UPDATE users SET last_changed_at = $1::text::timestamptz", backupCursor)
	firstPage := client.Pull(phoneCursor)

	expected := []api.Recap{fetchStoredRecap(client, client.CreateRecap(nil))}

	assert.Empty(t, firstPage.Recaps)
	assert.Equal(t, expected, client.Pull(firstPage.Cursor).Recaps)
	assert.Equal(t, expected, client.Pull(phoneCursor).Recaps)
}

func TestEditOfRecordThatTheBackupLacksCreatesNoPartialRow(t *testing.T) {
	_, client := startParallelTest(t)
	edit := apitest.BuildChange("lost", apitest.Object{"name": "Mei Lin"})

	actual := client.Push(apitest.Object{apitest.Cards: []any{edit}, "confirmedIds": []string{"lost"}}).Cards[0]

	assert.Equal(t, api.PushOutcomeRejected, actual.Outcome)
	assert.Equal(t, string(apperror.NotFound), actual.Error.Code)
	assert.Nil(t, actual.Record)
}
