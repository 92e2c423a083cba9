package test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/model"
	"boothnote.app/server/test/apitest"
)

// extractAgain re-runs the extraction on the same content, by appending a space and a full stop.
func (f *chainFixture) extractAgain(recapID string) {
	f.t.Helper()
	f.editAndWait(recapID, apitest.Object{"transcriptEnglish": *f.getRecap(recapID).TranscriptEnglish + " ."})
}

// buildPriceReply returns an extraction in which each product costs amount.
func buildPriceReply(amount float64, products ...string) modelReply {
	var highlights []string
	for _, product := range products {
		highlights = append(highlights, fmt.Sprintf(`{"kind":"price","text":%q,"amount":%g}`, product, amount))
	}
	return replyWith(`{"highlights":[` + strings.Join(highlights, ",") + `],"actions":[]}`)
}

func TestReextractionOfTheSameContentKeepsEveryItemAndID(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID := chain.processRecap(nil).ID
	expectedHighlights, expectedActionItems := chain.listItems(recapID)

	chain.extractAgain(recapID)

	page := chain.PullAll()
	assert.ElementsMatch(t, expectedHighlights, page.Highlights)
	assert.ElementsMatch(t, expectedActionItems, page.ActionItems)
}

func TestCorrectedPriceDoesNotComeBack(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID := chain.processRecap(nil).ID
	highlights, _ := chain.listItems(recapID)
	chain.Edit(apitest.Highlights, highlights[0].ID, apitest.Object{"amount": 26})

	chain.models.queueReplies(extracting, buildPriceReply(28, "Reworded sapphire"))
	chain.extractAgain(recapID)

	assert.Equal(t, []float64{26}, chain.listPrices(recapID))
}

func TestPriceCorrectedInTheHighlightAndTheTranscriptAppearsOnce(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recap := chain.processRecap(nil)
	highlights, _ := chain.listItems(recap.ID)
	chain.Edit(apitest.Highlights, highlights[0].ID, apitest.Object{"amount": 26})

	chain.editAndWait(recap.ID, apitest.Object{"transcriptEnglish": strings.Replace(*recap.TranscriptEnglish, "28", "26", 1)})

	assert.Equal(t, []float64{26}, chain.listPrices(recap.ID))
}

func TestDeletedItemsDoNotComeBack(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID := chain.processRecap(nil).ID
	highlights, actionItems := chain.listItems(recapID)
	chain.Edit(apitest.Highlights, highlights[0].ID, apitest.Object{"deleted": true})
	chain.Edit(apitest.ActionItems, actionItems[0].ID, apitest.Object{"deleted": true})

	chain.extractAgain(recapID)

	assert.Empty(t, chain.listPrices(recapID))
	_, remaining := chain.listItems(recapID)
	require.Len(t, remaining, 1)
	assert.Equal(t, actionItems[1].ID, remaining[0].ID)
}

func TestDeletingOneOfTwoEqualPricesKeepsTheOther(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	chain.models.queueReplies(extracting, buildPriceReply(28, "Sapphire", "Ruby"), buildPriceReply(28, "Ruby", "Sapphire"))
	recapID := chain.processRecap(nil).ID
	highlights, _ := chain.listItems(recapID)
	chain.Edit(apitest.Highlights, highlights[1].ID, apitest.Object{"deleted": true})

	chain.extractAgain(recapID)

	remaining, _ := chain.listItems(recapID)
	assert.Equal(t, highlights[:1], remaining)
}

func TestReextractionKeepsAddedAndTickedItemsAndRemovesTheRest(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID := chain.processRecap(nil).ID
	_, actionItems := chain.listItems(recapID)
	chain.Edit(apitest.ActionItems, actionItems[1].ID, apitest.Object{"done": true})
	chain.Edit(apitest.Highlights, "added", apitest.Object{"recapId": recapID, "kind": "note", "text": "Friendly"})

	chain.editAndWait(recapID, apitest.Object{"transcriptEnglish": rubyTranscript})

	highlights, remaining := chain.listItems(recapID)
	require.Len(t, highlights, 2)
	assert.Equal(t, []string{"Quoted price", "Friendly"}, []string{highlights[0].Text, highlights[1].Text})
	require.Len(t, remaining, 1)
	assert.Equal(t, []any{actionItems[1].ID, true}, []any{remaining[0].ID, remaining[0].Done})
}

func TestLateEditRestoresAnItemThatReextractionRemoved(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID := chain.processRecap(nil).ID
	_, actionItems := chain.listItems(recapID)
	offlineTick := apitest.BuildChange(actionItems[0].ID, apitest.Object{"done": true})
	chain.editAndWait(recapID, apitest.Object{"transcriptEnglish": rubyTranscript})

	chain.Save(apitest.ActionItems, offlineTick)

	_, restored := chain.listItems(recapID)
	require.Len(t, restored, 1)
	assert.Equal(t, []any{actionItems[0].Text, true}, []any{restored[0].Text, restored[0].Done})
}

func TestUndoneTranscriptEditBringsBackTheSameItems(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recap := chain.processRecap(nil)
	expected, _ := chain.listItems(recap.ID)
	chain.editAndWait(recap.ID, apitest.Object{"transcriptEnglish": rubyTranscript})

	chain.editAndWait(recap.ID, apitest.Object{"transcriptEnglish": recap.TranscriptEnglish})

	actual, _ := chain.listItems(recap.ID)
	assert.Equal(t, expected, actual)
}

func TestKeptHighlightLosesAQuoteThatTheTextNoLongerContains(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID := chain.processRecap(nil).ID
	highlights, _ := chain.listItems(recapID)
	chain.Edit(apitest.Highlights, highlights[0].ID, apitest.Object{"text": "Blue sapphire"})

	chain.editAndWait(recapID, apitest.Object{"transcriptEnglish": "Nothing of interest."})

	kept, _ := chain.listItems(recapID)
	require.Len(t, kept, 1)
	assert.Equal(t, []any{api.HighlightKindPrice, (*string)(nil)}, []any{kept[0].Kind, kept[0].SourceQuote})
}

func TestKeptHighlightIsVerifiedAgainstTheEditedText(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		edit               apitest.Object
		transcript         string
		expectedQuote      *string
		expectedIsVerified bool
	}{
		"reworded phrase":          {apitest.Object{"text": "Blue"}, "It is 28 dollars a carat.", new("28 dollars a carat"), true},
		"amount no longer stated":  {apitest.Object{"text": "Blue"}, "It is 128 dollars per carat.", nil, false},
		"amount typed by the user": {apitest.Object{"amount": 26}, "It is 128 dollars per carat.", nil, true},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			chain := startChain(t)
			recapID := chain.processRecap(nil).ID
			highlights, _ := chain.listItems(recapID)
			chain.Edit(apitest.Highlights, highlights[0].ID, testCase.edit)
			chain.models.queueReplies(extracting, buildPriceReply(0))

			chain.editAndWait(recapID, apitest.Object{"transcriptEnglish": testCase.transcript})

			kept, _ := chain.listItems(recapID)
			require.Len(t, kept, 1)
			assert.Equal(t, testCase.expectedQuote, kept[0].SourceQuote)
			assert.Equal(t, testCase.expectedIsVerified, kept[0].AmountVerified)
		})
	}
}

func TestOutdatedPriceIsUnverifiedAfterAFailedReextraction(t *testing.T) {
	t.Parallel()
	for _, field := range []string{"transcriptOriginal", "transcriptEnglish"} {
		t.Run(field, func(t *testing.T) {
			t.Parallel()
			chain := startChain(t)
			recapID := chain.processRecap(nil).ID
			chain.models.queueReplies(extracting, failWith(model.ErrRefused))

			chain.Edit(apitest.Recaps, recapID, apitest.Object{field: rubyTranscript})

			chain.waitForOutcome(recapID, api.RecapStatusFailed)
			highlights, _ := chain.listItems(recapID)
			assert.False(t, highlights[0].AmountVerified)
		})
	}
}
