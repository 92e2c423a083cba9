package test

import (
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/notification"
	"boothnote.app/server/internal/samples"
	"boothnote.app/server/test/apitest"
)

func deleteAccount(client *apitest.Client) {
	client.Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)
}

// listNonEmptyTables returns the application's tables that have a row.
func listNonEmptyTables(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	tables := queryValue[[]string](t, server, `
		SELECT array_agg(tablename::text) FROM pg_tables
		WHERE schemaname = 'public' AND tablename NOT LIKE 'river%' AND tablename NOT LIKE 'goose%'`)
	return slices.DeleteFunc(tables, func(table string) bool {
		return queryValue[int](t, server, "SELECT count(*) FROM "+table) == 0
	})
}

func TestAccountDeletionEndsEverySession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	otherSession := openSecondSession(server, client.Session)

	deleteAccount(client)

	requireSessionEnded(server, client.Session)
	requireSessionEnded(server, otherSession)
}

func TestAccountDeletionClosesItsSockets(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).SignUp()
	socket := client.OpenSocket()

	deleteAccount(client)

	assert.Equal(t, notification.CloseUnauthorized, socket.ReadCloseCode())
}

func TestAccountDeletionRemovesEveryRowAndFile(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	recapID := createReadyRecap(t, server, client, nil)
	addPrice(client, recapID, "Ceylon sapphire", 28)
	addActionItem(client, recapID, "Collect the samples")
	client.Upload(recapID+".aac", samples.SpeechAudio).RequireStatus(http.StatusOK)
	client.Upload(client.CreateCard(nil)+".jpg", samples.CardImage).RequireStatus(http.StatusOK)
	sendSummary(t, server, client)
	requestResetCode(t, server, client.Session.User.Email)

	deleteAccount(client)

	waitForCompletedJobs(t, server, "purge_user_media")
	// The remaining rows count the sign-up and the reset request against the network address.
	assert.Equal(t, []string{"rate_limit_events"}, listNonEmptyTables(t, server))
	assert.Equal(t, 2, queryValue[int](t, server, "SELECT count(*) FROM rate_limit_events"))
	assert.NoDirExists(t, filepath.Join(server.MediaDirectory, client.Session.User.ID))
}

func TestAccountDeletionRemovesOnlyItsOwnQueuedJobs(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client, otherClient := server.SignUp(), server.SignUp()
	executeStatement(t, server, `
		INSERT INTO river_job (kind, args, state, scheduled_at, max_attempts)
		SELECT 'send_reset_code', jsonb_build_object('userId', user_id), 'scheduled', now() + interval '1 hour', 1
		FROM unnest($1::text[]) AS user_id, generate_series(1, 1001)`,
		[]string{client.Session.User.ID, otherClient.Session.User.ID})

	deleteAccount(client)

	actual := queryValue[[]string](t, server, "SELECT array_agg(DISTINCT args->>'userId') FROM river_job WHERE kind = 'send_reset_code'")
	assert.Equal(t, []string{otherClient.Session.User.ID}, actual)
}

func TestAccountDeletionKeepsAnotherAccountsData(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	otherClient := server.SignUp()
	key := otherClient.CreateRecap(nil) + ".aac"
	otherClient.Upload(key, samples.SpeechAudio).RequireStatus(http.StatusOK)

	deleteAccount(server.SignUp())

	waitForCompletedJobs(t, server, "purge_user_media")
	otherClient.Get("/media/" + key).RequireStatus(http.StatusOK)
}

func TestAccountDeletionDuringUploadsLeavesNoFile(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for range 5 {
		client := server.SignUp()
		var group sync.WaitGroup
		for range 4 {
			key := client.CreateRecap(nil) + ".aac"
			group.Go(func() {
				assert.Contains(t, []int{http.StatusOK, http.StatusUnauthorized, http.StatusNotFound}, client.Upload(key, samples.SpeechAudio).Status)
			})
		}
		deleteAccount(client)
		group.Wait()
	}

	waitForCompletedJobs(t, server, "purge_user_media")
	entries, err := os.ReadDir(server.MediaDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestEmailOfADeletedAccountStartsAnEmptyAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	client.CreateRecap(nil)
	deleteAccount(client)

	session := apitest.Decode[api.Session](postSignUp(server, client.Session.User.Email, apitest.Password), http.StatusOK)

	assert.Empty(t, server.NewSessionClient(session).PullAll().Recaps)
}
