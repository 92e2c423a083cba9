package test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/model"
	"boothnote.app/server/test/apitest"
)

const rubyTranscript = "Ruby is 45 dollars per carat."

func TestEditedOriginalRerunsFromTranslating(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recap := chain.processRecap(nil)
	editedText := strings.Replace(*recap.TranscriptOriginal, "28", "26", 1)

	recap = chain.editAndWait(recap.ID, apitest.Object{"transcriptOriginal": editedText})

	assert.Equal(t, [3]int{1, 2, 2}, chain.models.getCallCounts())
	assert.Equal(t, &editedText, recap.TranscriptOriginal)
	assert.Equal(t, []float64{26}, chain.listPrices(recap.ID))
}

func TestEditedEnglishRerunsFromExtracting(t *testing.T) {
	t.Parallel()
	chain := startChain(t)

	recap := chain.editAndWait(chain.processRecap(nil).ID, apitest.Object{"transcriptEnglish": rubyTranscript})

	assert.Equal(t, [3]int{1, 1, 2}, chain.models.getCallCounts())
	assert.True(t, recap.TranscriptEnglishEdited)
	assert.Equal(t, []float64{45}, chain.listPrices(recap.ID))
}

func TestChangedLanguageRerunsFromTranscribingAndReplacesEditedText(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID := chain.processRecap(nil).ID
	chain.editAndWait(recapID, apitest.Object{"transcriptOriginal": "माणिक", "transcriptEnglish": rubyTranscript})

	recap := chain.editAndWait(recapID, apitest.Object{"language": "de"})

	assert.Contains(t, *recap.TranscriptOriginal, "Brückwald")
	assert.Contains(t, *recap.TranscriptEnglish, "Brückwald")
	assert.False(t, recap.TranscriptOriginalEdited || recap.TranscriptEnglishEdited)
}

func TestEditedOriginalReplacesAnEarlierEnglishEdit(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID := chain.processRecap(nil).ID
	chain.editAndWait(recapID, apitest.Object{"transcriptEnglish": rubyTranscript})
	chain.models.queueReplies(translating, replyWith("Emerald."))

	recap := chain.editAndWait(recapID, apitest.Object{"transcriptOriginal": "पन्ना"})

	assert.Equal(t, new("Emerald."), recap.TranscriptEnglish)
	assert.False(t, recap.TranscriptEnglishEdited)
}

func TestTextsEditedInOnePushAreAllKept(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	edits := apitest.Object{"language": "ur", "transcriptOriginal": "یاقوت", "transcriptEnglish": rubyTranscript}

	recap := chain.editAndWait(chain.processRecap(nil).ID, edits)

	assert.Equal(t, []string{"یاقوت", rubyTranscript}, []string{*recap.TranscriptOriginal, *recap.TranscriptEnglish})
	assert.Equal(t, [3]int{1, 1, 2}, chain.models.getCallCounts())
}

func TestUnchangedValuesAndOtherFieldsStartNoRun(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recap := chain.processRecap(nil)

	chain.editAndWait(recap.ID, apitest.Object{
		"language": "hi", "transcriptOriginal": recap.TranscriptOriginal, "transcriptEnglish": recap.TranscriptEnglish, "booth": "7",
	})

	assert.Equal(t, 1, chain.queryCount("SELECT count(*) FROM processing_runs"))
}

func TestEditBeforeTheFirstProcessRequestStartsNoRunAndIsKept(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID := chain.uploadRecap(nil)

	chain.Edit(apitest.Recaps, recapID, apitest.Object{"language": "en", "transcriptOriginal": rubyTranscript})

	assert.Equal(t, api.RecapStatusQueued, chain.getRecap(recapID).Status)
	chain.requestProcessing(recapID)
	assert.Equal(t, new(rubyTranscript), chain.waitForOutcome(recapID, api.RecapStatusReady).TranscriptEnglish)
}

func TestRerunStartsAtAnUnfinishedEarlierStep(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	chain.models.queueReplies(transcribing, failWith(model.ErrUnavailable))
	recapID := chain.waitForOutcome(chain.startRecap(nil), api.RecapStatusFailed).ID

	recap := chain.editAndWait(recapID, apitest.Object{"transcriptEnglish": rubyTranscript})

	assert.NotNil(t, recap.TranscriptOriginal)
	assert.Equal(t, new(rubyTranscript), recap.TranscriptEnglish)
}

func TestStepInFlightNeverOverwritesAnEdit(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		step  api.RecapStatus
		field string
	}{{transcribing, "transcriptOriginal"}, {translating, "transcriptEnglish"}, {extracting, "transcriptEnglish"}} {
		t.Run(string(testCase.step), func(t *testing.T) {
			t.Parallel()
			chain := startChain(t)
			recapID, release := chain.startHeldRecap(testCase.step, sapphireReply)

			chain.editAndWait(recapID, apitest.Object{testCase.field: rubyTranscript})
			release()
			chain.waitForRunsToFinish()

			assert.Equal(t, new(rubyTranscript), chain.waitForOutcome(recapID, api.RecapStatusReady).TranscriptEnglish)
			assert.Equal(t, []float64{45}, chain.listPrices(recapID))
		})
	}
}

func TestFailedRerunKeepsTheEarlierTextAndItems(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	before := chain.processRecap(nil)
	chain.models.queueReplies(transcribing, failWith(model.ErrNoSpeech))

	chain.Edit(apitest.Recaps, before.ID, apitest.Object{"language": "th"})

	assert.Equal(t, before.TranscriptEnglish, chain.waitForOutcome(before.ID, api.RecapStatusFailed).TranscriptEnglish)
	assert.Equal(t, []float64{28}, chain.listPrices(before.ID))
}

func TestClearedTranscriptRemovesExtractedItemsWithoutAModelCall(t *testing.T) {
	t.Parallel()
	chain := startChain(t)

	recap := chain.editAndWait(chain.processRecap(nil).ID, apitest.Object{"transcriptOriginal": nil})

	assert.Nil(t, recap.TranscriptEnglish)
	assert.Empty(t, chain.listPrices(recap.ID))
	assert.Equal(t, [3]int{1, 1, 1}, chain.models.getCallCounts())
}
