package test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/test/apitest"
)

func TestDeletionWinsOverNewerEdit(t *testing.T) {
	_, client := startParallelTest(t)
	id := client.CreateRecap(nil)

	client.Edit(apitest.Recaps, id, apitest.Object{"deleted": true, "updatedAt": time.Now().Add(-time.Hour)})

	assert.True(t, pullRecap(t, client, id).Deleted)
}

func TestEditDoesNotRestoreDeletedRecap(t *testing.T) {
	_, client := startParallelTest(t)
	id := client.CreateRecap(nil)
	client.Edit(apitest.Recaps, id, apitest.Object{"deleted": true})
	expected := pullRecap(t, client, id)

	actual := pushRecapChange(client, apitest.BuildRecap(apitest.Object{"id": id, "deleted": false, "booth": "3B"}))

	assert.Equal(t, api.RecapResult{ID: id, Outcome: api.PushOutcomeSuperseded, Record: &expected}, actual)
}

func TestSecondDeletionIsApplied(t *testing.T) {
	_, client := startParallelTest(t)
	id := client.CreateRecap(nil)
	client.Edit(apitest.Recaps, id, apitest.Object{"deleted": true})

	assert.Equal(t, api.PushOutcomeApplied, pushRecapChange(client, apitest.BuildChange(id, apitest.Object{"deleted": true})).Outcome)
}

func TestDeletionSucceedsDespiteInvalidField(t *testing.T) {
	_, client := startParallelTest(t)

	actual := pushRecapChange(client, apitest.BuildRecap(apitest.Object{"deleted": true, "durationSec": "long", "booth": "\x00"}))

	assert.True(t, actual.Record.Deleted)
}

func TestDeletingUnknownIDBlocksItsLaterCreation(t *testing.T) {
	server, _ := startParallelTest(t)
	creationByCollection := map[string]apitest.Object{
		apitest.Recaps:      apitest.BuildRecap(apitest.Object{"id": "x"}),
		apitest.Highlights:  buildHighlightChange("parent", apitest.Object{"id": "x"}),
		apitest.ActionItems: buildActionItemChange("parent", apitest.Object{"id": "x"}),
		apitest.Cards:       apitest.BuildChange("x", nil),
	}
	for collection, creation := range creationByCollection {
		t.Run(collection, func(t *testing.T) {
			client := server.ForSubtest(t).SignUp()
			client.CreateRecap(apitest.Object{"id": "parent"})
			client.Edit(collection, "x", apitest.Object{"deleted": true})

			actual := string(client.Post("/sync", apitest.Object{collection: []any{creation}}).Body)

			assert.Contains(t, actual, `"outcome":"superseded"`)
			assert.Contains(t, actual, `"deleted":true`)
		})
	}
}

func TestDeletionErasesAllText(t *testing.T) {
	server, client := startParallelTest(t)
	const text = "secret"
	recapID := client.CreateRecap(apitest.Object{"event": text, "vendorName": text, "booth": text, "transcriptOriginal": text, "transcriptEnglish": text})
	client.Save(apitest.Highlights, buildHighlightChange(recapID, apitest.Object{"text": text, "unit": text}))
	client.Save(apitest.ActionItems, buildActionItemChange(recapID, apitest.Object{"text": text, "dueHint": text}))
	cardID := client.CreateCard(apitest.Object{"name": text, "company": text, "title": text, "phone": text, "email": text + "@example.com", "website": text})
	executeStatement(t, server, "UPDATE highlights SET source_quote = $1", text)

	client.Edit(apitest.Recaps, recapID, apitest.Object{"deleted": true})
	client.Edit(apitest.Cards, cardID, apitest.Object{"deleted": true})

	actual, err := json.Marshal(client.PullAll())
	require.NoError(t, err)
	assert.NotContains(t, string(actual), text)
}

func TestRecapDeletionDeletesItsItems(t *testing.T) {
	_, client := startParallelTest(t)
	recapID := client.CreateRecap(nil)
	client.Save(apitest.Highlights, buildHighlightChange(recapID, nil))
	client.Save(apitest.ActionItems, buildActionItemChange(recapID, nil))
	cursor := client.PullAll().Cursor

	client.Edit(apitest.Recaps, recapID, apitest.Object{"deleted": true})

	actual := client.Pull(cursor)
	assert.True(t, actual.Highlights[0].Deleted)
	assert.True(t, actual.ActionItems[0].Deleted)
}

func TestItemPushedAfterRecapDeletionBecomesTombstone(t *testing.T) {
	_, client := startParallelTest(t)
	recapID := client.CreateRecap(nil)
	client.Edit(apitest.Recaps, recapID, apitest.Object{"deleted": true})

	actual := pushHighlightChange(client, buildHighlightChange(recapID, nil))

	assert.Equal(t, api.PushOutcomeSuperseded, actual.Outcome)
	assert.True(t, actual.Record.Deleted)
}

func TestItemRemovedByExtractionStaysDeletedWithItsRecap(t *testing.T) {
	server, client := startParallelTest(t)
	recapID := client.CreateRecap(nil)
	id := client.Save(apitest.Highlights, buildHighlightChange(recapID, nil))
	executeStatement(t, server, "UPDATE highlights SET deleted = true, removed_by_extraction = true")
	client.Edit(apitest.Recaps, recapID, apitest.Object{"deleted": true})

	assert.True(t, pushHighlightChange(client, apitest.BuildChange(id, apitest.Object{"text": "Ruby"})).Record.Deleted)
}

func TestCardDeletionUnlinksItWithoutChangingRecapEditTime(t *testing.T) {
	_, client := startParallelTest(t)
	deletedID, keptID := client.CreateCard(nil), client.CreateCard(nil)
	expected := fetchStoredRecap(client, client.CreateRecap(apitest.Object{"cardIds": []string{deletedID, keptID}}))
	cursor := client.PullAll().Cursor

	client.Edit(apitest.Cards, deletedID, apitest.Object{"deleted": true})

	expected.CardIds = []string{keptID}
	assert.Equal(t, []api.Recap{expected}, client.Pull(cursor).Recaps)
}

func TestPushedLinksOmitDeletedAndDuplicateCards(t *testing.T) {
	_, client := startParallelTest(t)
	client.Edit(apitest.Cards, "deleted", apitest.Object{"deleted": true})

	actual := pushRecapChange(client, apitest.BuildRecap(apitest.Object{"cardIds": []string{"unsent", "deleted", "unsent"}}))

	assert.Equal(t, []string{"unsent"}, actual.Record.CardIds)
}
