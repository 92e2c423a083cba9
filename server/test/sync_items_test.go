package test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/test/apitest"
)

func TestRecapAndItsItemsApplyInOnePush(t *testing.T) {
	_, client := startParallelTest(t)

	actual := client.Push(apitest.Object{
		apitest.ActionItems: []any{buildActionItemChange("r1", nil)},
		apitest.Highlights:  []any{buildHighlightChange("r1", nil)},
		apitest.Recaps:      []any{apitest.BuildRecap(apitest.Object{"id": "r1"})},
	})

	assert.Equal(t, api.PushOutcomeApplied, actual.Highlights[0].Outcome)
	assert.Equal(t, api.PushOutcomeApplied, actual.ActionItems[0].Outcome)
}

func TestNewItemWithoutPositionGoesLast(t *testing.T) {
	_, client := startParallelTest(t)
	recapID := client.CreateRecap(nil)
	client.Save(apitest.Highlights, buildHighlightChange(recapID, apitest.Object{"position": 4}))

	assert.Equal(t, 5, pushHighlightChange(client, buildHighlightChange(recapID, nil)).Record.Position)
}

func TestItemNeverMovesToAnotherRecap(t *testing.T) {
	_, client := startParallelTest(t)
	recapID := client.CreateRecap(nil)
	id := client.Save(apitest.Highlights, buildHighlightChange(recapID, nil))

	actual := pushHighlightChange(client, apitest.BuildChange(id, apitest.Object{"recapId": client.CreateRecap(nil)}))

	assert.Equal(t, recapID, actual.Record.RecapID)
}

func TestAmountKeepsItsPrecision(t *testing.T) {
	_, client := startParallelTest(t)

	actual := pushHighlightChange(client, buildHighlightChange(client.CreateRecap(nil), apitest.Object{"amount": 1234567.89}))

	assert.Equal(t, new(1234567.89), actual.Record.Amount)
}

func TestCurrencyIsStoredInUpperCase(t *testing.T) {
	_, client := startParallelTest(t)

	actual := pushHighlightChange(client, buildHighlightChange(client.CreateRecap(nil), apitest.Object{"currency": " usd"}))

	assert.Equal(t, new("USD"), actual.Record.Currency)
}

func TestSavingHighlightClearsItsWarning(t *testing.T) {
	server, client := startParallelTest(t)
	id := client.Save(apitest.Highlights, buildHighlightChange(client.CreateRecap(nil), nil))
	executeStatement(t, server, "UPDATE highlights SET amount_verified = false")

	assert.True(t, pushHighlightChange(client, apitest.BuildChange(id, nil)).Record.AmountVerified)
}

func TestOnlyAmountChangeClearsQuote(t *testing.T) {
	server, client := startParallelTest(t)
	id := client.Save(apitest.Highlights, buildHighlightChange(client.CreateRecap(nil), nil))
	executeStatement(t, server, "UPDATE highlights SET source_quote = '28 dollars'")

	afterTextChange := pushHighlightChange(client, apitest.BuildChange(id, apitest.Object{"text": "Ruby", "amount": 28}))
	afterAmountChange := pushHighlightChange(client, apitest.BuildChange(id, apitest.Object{"amount": 29}))

	assert.Equal(t, new("28 dollars"), afterTextChange.Record.SourceQuote)
	assert.Nil(t, afterAmountChange.Record.SourceQuote)
}

func TestEditRestoresHighlightRemovedByExtraction(t *testing.T) {
	server, client := startParallelTest(t)
	id := client.Save(apitest.Highlights, buildHighlightChange(client.CreateRecap(nil), nil))
	executeStatement(t, server, "UPDATE highlights SET deleted = true, removed_by_extraction = true, user_touched = false")

	actual := pushHighlightChange(client, apitest.BuildChange(id, apitest.Object{"amount": 30})).Record

	assert.False(t, actual.Deleted)
	assert.Equal(t, "Sapphire", actual.Text)
}

func TestTickRestoresActionItemRemovedByExtraction(t *testing.T) {
	server, client := startParallelTest(t)
	id := client.Save(apitest.ActionItems, buildActionItemChange(client.CreateRecap(nil), nil))
	executeStatement(t, server, "UPDATE action_items SET deleted = true, removed_by_extraction = true, user_touched = false")

	client.Edit(apitest.ActionItems, id, apitest.Object{"done": true})

	actual := client.PullAll().ActionItems[0]
	assert.Equal(t, api.ActionItem{ID: id, RecapID: actual.RecapID, Text: "Ask for samples", Done: true, UpdatedAt: actual.UpdatedAt}, actual)
}

func TestUserDeletionOfItemRemovedByExtractionIsFinal(t *testing.T) {
	server, client := startParallelTest(t)
	id := client.Save(apitest.Highlights, buildHighlightChange(client.CreateRecap(nil), nil))
	executeStatement(t, server, "UPDATE highlights SET deleted = true, removed_by_extraction = true, user_touched = false")
	client.Edit(apitest.Highlights, id, apitest.Object{"deleted": true})

	actual := pushHighlightChange(client, apitest.BuildChange(id, apitest.Object{"amount": 30}))

	assert.True(t, actual.Record.Deleted)
}

func TestNegativeZeroAmountIsStoredAsZero(t *testing.T) {
	_, client := startParallelTest(t)

	actual := pushHighlightChange(client, buildHighlightChange(client.CreateRecap(nil), apitest.Object{"amount": math.Copysign(0, -1)}))

	assert.False(t, math.Signbit(*actual.Record.Amount))
}
