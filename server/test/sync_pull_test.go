package test

import (
	"fmt"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/changeset"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/test/apitest"
)

// insertCards writes cardCount cards in one transaction, as a worker writes rows.
func insertCards(t *testing.T, server *apitest.Server, client *apitest.Client, idPrefix string, cardCount int) error {
	return server.Database.WriteAsUser(t.Context(), client.Session.User.ID, func(tx postgres.UserTx) error {
		_, err := tx.Pgx.Exec(t.Context(), `
			INSERT INTO cards (user_id, id, created_at, updated_at, changed_at)
			SELECT $1, $2::text || number, now(), now(), $3 FROM generate_series(1, $4::integer) AS number`,
			tx.UserID, idPrefix, tx.ChangedAt, cardCount)
		return err
	})
}

func TestFirstPullOfNewAccountHoldsOnlySettings(t *testing.T) {
	_, client := startParallelTest(t)

	actual := apitest.Decode[api.ChangePage](client.Get("/sync"), http.StatusOK)

	expected := api.ChangePage{
		Recaps: []api.Recap{}, Highlights: []api.Highlight{}, ActionItems: []api.ActionItem{}, Cards: []api.Card{},
		Settings: &api.Settings{PreferredLanguage: "en", UpdatedAt: client.Session.User.UpdatedAt},
		Cursor:   actual.Cursor, ServerTime: actual.ServerTime,
	}
	assert.Equal(t, expected, actual)
}

func TestPullReturnsOnlyLaterChanges(t *testing.T) {
	_, client := startParallelTest(t)
	client.CreateRecap(nil)
	cursor := client.PullAll().Cursor
	expected := fetchStoredRecap(client, client.CreateRecap(nil))

	actual := client.Pull(cursor)

	assert.Equal(t, []api.Recap{expected}, actual.Recaps)
	assert.Nil(t, actual.Settings)
}

func TestPageNeverSplitsTransaction(t *testing.T) {
	server, client := startParallelTest(t)
	require.NoError(t, insertCards(t, server, client, "a", changeset.PageSize-1))
	require.NoError(t, insertCards(t, server, client, "b", 3))
	require.NoError(t, insertCards(t, server, client, "c", 1))

	firstPage := client.Pull("")
	lastPage := client.Pull(firstPage.Cursor)

	assert.Equal(t, []int{changeset.PageSize + 2, 1}, []int{len(firstPage.Cards), len(lastPage.Cards)})
	assert.Equal(t, []bool{true, false}, []bool{firstPage.HasMore, lastPage.HasMore})
}

func TestPageCountsRecapsOnLaterPages(t *testing.T) {
	server, client := startParallelTest(t)
	client.CreateRecap(nil)
	require.NoError(t, insertCards(t, server, client, "a", changeset.PageSize))
	client.CreateRecap(nil)
	client.CreateRecap(nil)

	assert.Equal(t, 2, client.Pull("").RemainingRecapCount)
}

func TestPagingReaderMissesNoRowOfConcurrentWriters(t *testing.T) {
	server, client := startParallelTest(t)
	// The writers use a second server's pool, so they leave the reader a connection.
	writerServer := apitest.StartServerOn(t, server.DatabaseURL, server.MediaDirectory)
	const writerCount, transactionCount, rowsPerTransaction = 8, 50, 5
	require.NoError(t, insertCards(t, server, client, "backlog", changeset.PageSize))
	var writers errgroup.Group
	var finishedWriterCount atomic.Int32
	for writerIndex := range writerCount {
		writers.Go(func() (err error) {
			defer finishedWriterCount.Add(1)
			for index := 0; index < transactionCount && err == nil; index++ {
				err = insertCards(t, writerServer, client, fmt.Sprintf("w%d-%d-", writerIndex, index), rowsPerTransaction)
			}
			return err
		})
	}

	// Each row is written once, so an equal count means that none was missed.
	var page api.ChangePage
	rowCount, seenIDs := 0, map[string]bool{}
	for isWriting := true; isWriting || page.HasMore; {
		isWriting = finishedWriterCount.Load() < writerCount
		page = client.Pull(page.Cursor)
		for _, card := range page.Cards {
			rowCount++
			seenIDs[card.ID] = true
		}
	}

	require.NoError(t, writers.Wait())
	const expected = changeset.PageSize + writerCount*transactionCount*rowsPerTransaction
	assert.Equal(t, []int{expected, expected}, []int{len(seenIDs), rowCount})
}

func TestCursorAdvancesWhenDatabaseClockIsBehindIt(t *testing.T) {
	server, client := startParallelTest(t)
	executeStatement(t, server, "UPDATE users SET last_changed_at = now() + interval '1 hour'")
	cursor := client.PullAll().Cursor

	client.CreateRecap(nil)

	assert.Len(t, client.Pull(cursor).Recaps, 1)
}

func TestPageIsCompressed(t *testing.T) {
	server, client := startParallelTest(t)
	client.CreateRecap(apitest.Object{"transcriptEnglish": strings.Repeat("sapphire ", 1000)})
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+"/sync", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+client.Session.AccessToken)
	request.Header.Set("Accept-Encoding", "gzip")

	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestSinceAcceptsAnOffsetWhosePlusSignIsNotEscaped(t *testing.T) {
	_, client := startParallelTest(t)
	client.CreateRecap(nil)

	actual := apitest.Decode[api.ChangePage](client.Get("/sync?since=2020-01-01T00:00:00+08:00"), http.StatusOK)

	assert.Len(t, actual.Recaps, 1)
}
