package test

import (
	"bytes"
	"context"
	"log/slog"
	"net/http"
	"slices"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/dev/fake"
	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/app"
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/samples"
	"boothnote.app/server/internal/validate"
	"boothnote.app/server/test/apitest"
)

const sapphireReply = `{"highlights":[{"kind":"price","text":"Sapphire","amount":28,"currency":"USD","unit":"carat"},
	{"kind":"product","text":"Ceylon sapphire"}],"actions":[{"text":"Ask for a video"}],"vendorName":"Neeltara Gems"}`

func TestHindiRecapGetsBothTranscriptsAndAVerifiedPrice(t *testing.T) {
	t.Parallel()
	chain := startChain(t)

	recap := chain.processRecap(nil)

	assert.Contains(t, *recap.TranscriptOriginal, "28 डॉलर प्रति कैरेट")
	assert.Contains(t, *recap.TranscriptEnglish, "28 dollars per carat")
	highlights, _ := chain.listItems(recap.ID)
	assert.Equal(t, new(28.0), highlights[0].Amount)
	assert.True(t, highlights[0].AmountVerified)
	assert.Contains(t, *highlights[0].SourceQuote, "28 dollars per carat")
}

func TestHighlightsAreOrderedPriceMOQProductNote(t *testing.T) {
	t.Parallel()
	chain := startChain(t)

	highlights, _ := chain.listItems(chain.processRecap(nil).ID)

	var actual []api.HighlightKind
	for _, highlight := range highlights {
		actual = append(actual, highlight.Kind)
	}
	assert.Equal(t, []api.HighlightKind{"price", "moq", "product", "note"}, actual)
}

func TestPriceThatTheTranscriptDoesNotStateIsUnverified(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	chain.server.Models.SetModes(fake.Modes{Extractor: fake.ModeUnverifiedPrice})

	highlights, _ := chain.listItems(chain.processRecap(nil).ID)

	assert.Equal(t, new(18.0), highlights[1].Amount)
	assert.False(t, highlights[1].AmountVerified)
	assert.Nil(t, highlights[1].SourceQuote)
}

func TestEnglishTranscriptIsCopiedWithoutTheTranslator(t *testing.T) {
	t.Parallel()
	chain := startChain(t)

	recap := chain.processRecap(apitest.Object{"language": "en"})

	assert.Equal(t, recap.TranscriptOriginal, recap.TranscriptEnglish)
	assert.Equal(t, [3]int{1, 0, 1}, chain.models.getCallCounts())
}

func TestTranscriberReceivesTheRecapsAudioLanguageAndNames(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	chain.Push(apitest.Object{"settings": apitest.Object{"updatedAt": apitest.NextEditTime(), "preferredLanguage": "hi"}})

	recap := chain.processRecap(apitest.Object{"language": "fr", "vendorName": "Valbrézé", "event": "Intertextile"})

	expected := model.Speech{
		Audio: samples.SpeechAudio, FileName: recap.ID + ".aac", Language: "fr", SpellingHints: []string{"Valbrézé", "Intertextile"},
	}
	assert.Equal(t, expected, chain.models.getLastSpeech())
}

func TestGermanThousandsSeparatorGivesVerifiedAmounts(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	chain.models.queueReplies(transcribing, replyWith("Die Pumpe kostet 1.250 Euro, das Ventil 2,50 Euro."))
	chain.models.queueReplies(translating, replyWith("The pump costs 1,250 euros, the valve 2.50 euros."))

	recap := chain.processRecap(apitest.Object{"language": "de"})

	assert.Equal(t, []float64{1250, 2.5}, chain.listPrices(recap.ID))
	highlights, _ := chain.listItems(recap.ID)
	assert.False(t, slices.ContainsFunc(highlights, func(highlight api.Highlight) bool { return !highlight.AmountVerified }))
}

func TestTranscriptIsSyncedBeforeTheTranslationFinishes(t *testing.T) {
	t.Parallel()
	chain := startChain(t)

	_, release := chain.startHeldRecap(translating, "Translated.")
	defer release()

	recap := chain.PullAll().Recaps[0]
	assert.Equal(t, translating, recap.Status)
	assert.NotNil(t, recap.TranscriptOriginal)
}

func TestProcessingLeavesUpdatedAtUnchanged(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID := chain.uploadRecap(nil)
	expected := chain.getRecap(recapID).UpdatedAt

	chain.requestProcessing(recapID)

	assert.Equal(t, expected, chain.waitForOutcome(recapID, api.RecapStatusReady).UpdatedAt)
}

func TestExtractedVendorNameFillsAnEmptyField(t *testing.T) {
	t.Parallel()
	assert.Equal(t, new("Neeltara Gems"), startChain(t).processRecap(nil).VendorName)
}

func TestVendorNameTypedDuringExtractionIsKept(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID, release := chain.startHeldRecap(extracting, sapphireReply)

	chain.Edit(apitest.Recaps, recapID, apitest.Object{"vendorName": "Ruwan's stand"})
	release()

	assert.Equal(t, new("Ruwan's stand"), chain.waitForOutcome(recapID, api.RecapStatusReady).VendorName)
}

func TestRepeatedProcessRequestsRunTheChainOnce(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID, release := chain.startHeldRecap(extracting, sapphireReply)

	chain.requestProcessing(recapID)
	release()
	chain.waitForOutcome(recapID, api.RecapStatusReady)
	assert.Equal(t, api.RecapStatusReady, chain.requestProcessing(recapID).Status)

	page := chain.PullAll()
	assert.Equal(t, []int{1, 2, 1}, []int{len(page.Recaps), len(page.Highlights), len(page.ActionItems)})
	assert.Equal(t, [3]int{1, 1, 1}, chain.models.getCallCounts())
}

func TestProcessRequestNeedsAnUploadedRecapOfTheCaller(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	deletedID := chain.uploadRecap(nil)
	chain.Edit(apitest.Recaps, deletedID, apitest.Object{"deleted": true})
	foreignID := chain.server.SignUp().CreateRecap(nil)

	chain.Post("/recaps/"+chain.CreateRecap(nil)+"/process", nil).RequireError(http.StatusConflict, apperror.MediaMissing)
	chain.Post("/recaps/"+deletedID+"/process", nil).RequireError(http.StatusGone, apperror.RecordDeleted)
	chain.Post("/recaps/"+foreignID+"/process", nil).RequireError(http.StatusNotFound, apperror.NotFound)
	chain.Get("/recaps/"+foreignID).RequireError(http.StatusNotFound, apperror.NotFound)
	chain.Get("/recaps/a%00b").RequireError(http.StatusBadRequest, apperror.InvalidRequest)
}

func TestModelTextIsStoredWithinTheTranscriptLimit(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	chain.models.queueReplies(transcribing, replyWith(" \x00\xff"+strings.Repeat("न", 2*validate.MaxTranscriptLength)))

	recap := chain.processRecap(nil)

	assert.Equal(t, "\uFFFD"+strings.Repeat("न", validate.MaxTranscriptLength-1), *recap.TranscriptOriginal)
}

func TestBurstOfRecapsFinishesBehindASerialSpeechServer(t *testing.T) {
	t.Parallel()
	const recapCount = 35
	chain := startChain(t, func(options *app.Options) {
		options.Processing.TranscriptionConcurrency = 1
		// The last recap waits longer than this for its slot.
		options.Processing.TranscriptionTimeout = 500 * time.Millisecond
	})
	var activeCount atomic.Int32
	transcribeSerially := func(ctx context.Context) (string, error) {
		defer activeCount.Add(-1)
		if activeCount.Add(1) > 1 {
			return "", model.ErrUnavailable
		}
		if err := ctx.Err(); err != nil {
			return "", err
		}
		time.Sleep(40 * time.Millisecond) // The speech server's working time.
		return "नमस्ते", nil
	}
	var recapIDs []string
	for range recapCount {
		chain.models.queueReplies(transcribing, transcribeSerially)
		recapIDs = append(recapIDs, chain.uploadRecap(nil))
	}

	for _, recapID := range recapIDs {
		chain.requestProcessing(recapID)
	}

	for _, recapID := range recapIDs {
		chain.waitForOutcome(recapID, api.RecapStatusReady)
	}
	assert.Equal(t, [3]int{recapCount, recapCount, recapCount}, chain.models.getCallCounts())
}

func TestProcessingLogsIDsStepsAndDurationsButNoText(t *testing.T) {
	t.Parallel()
	var output bytes.Buffer
	chain := startChain(t, func(options *app.Options) { options.Logger = slog.New(slog.NewTextHandler(&output, nil)) })
	chain.models.queueReplies(extracting, replyWith("Neeltara is not JSON"), replyWith("Neeltara is not JSON"))

	recapID := chain.waitForOutcome(chain.startRecap(nil), api.RecapStatusFailed).ID
	chain.server.Stop()

	require.Regexp(t, "recapId="+recapID+` runId=\d+ step=translating duration=\d`, output.String())
	assert.Contains(t, output.String(), "errorCode=invalid_output")
	assert.NotRegexp(t, "Neeltara|नीलतारा", output.String())
}
