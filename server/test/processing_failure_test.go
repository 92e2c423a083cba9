package test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/app"
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/runner"
	"boothnote.app/server/test/apitest"
)

func TestRetryResumesAtTheFailedStep(t *testing.T) {
	t.Parallel()
	for stepIndex, step := range chainSteps {
		t.Run(string(step), func(t *testing.T) {
			t.Parallel()
			chain := startChain(t)
			chain.models.queueReplies(step, failWith(model.ErrRefused))
			failed := chain.waitForOutcome(chain.startRecap(nil), api.RecapStatusFailed)
			assert.Equal(t, new(string(step)), failed.FailedStep)

			chain.requestProcessing(failed.ID)

			recap := chain.waitForOutcome(failed.ID, api.RecapStatusReady)
			assert.Equal(t, []*string{nil, nil, nil}, []*string{recap.FailedStep, recap.ErrorCode, recap.ErrorMessage})
			expectedCallCounts := [3]int{1, 1, 1}
			expectedCallCounts[stepIndex] = 2
			assert.Equal(t, expectedCallCounts, chain.models.getCallCounts())
		})
	}
}

func TestEachModelFailureHasItsCodeAndMessage(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	for _, testCase := range []struct {
		reply           modelReply
		expectedCode    string
		expectedMessage string
	}{
		{failWith(model.ErrNoSpeech), "no_speech", "If you didn’t speak Hindi, change the language."},
		{replyWith(" \n"), "no_speech", "We couldn’t hear any speech. Your audio is saved."},
		{failWith(model.ErrInvalidInput), "invalid_audio", "We couldn’t read this recording."},
		{failWith(model.ErrUnavailable), "model_unavailable", "Transcription is unavailable right now."},
		{failWith(model.ErrRefused), "model_refused", "Transcription was refused"},
		{failWith(errors.New("dial 10.0.0.7")), "internal", "Transcription failed. Your audio is saved."},
	} {
		chain.models.queueReplies(transcribing, testCase.reply)

		recap := chain.waitForOutcome(chain.startRecap(nil), api.RecapStatusFailed)

		assert.Equal(t, &testCase.expectedCode, recap.ErrorCode)
		assert.Contains(t, *recap.ErrorMessage, testCase.expectedMessage)
		chain.Get("/media/" + *recap.AudioRemoteKey).RequireStatus(http.StatusOK)
	}
}

func TestTranscriberThatNeverReturnsTimesOutAndRetrySucceeds(t *testing.T) {
	t.Parallel()
	chain := startChain(t, func(options *app.Options) { options.Processing.TranscriptionTimeout = 50 * time.Millisecond })
	chain.models.queueReplies(transcribing, blockUntilCanceled, replyWith("नमस्ते"))

	recap := chain.waitForOutcome(chain.startRecap(nil), api.RecapStatusFailed)

	assert.Equal(t, new("timeout"), recap.ErrorCode)
	assert.Equal(t, new("Transcription timed out. Your audio is saved. Retry continues from this step."), recap.ErrorMessage)
	chain.requestProcessing(recap.ID)
	chain.waitForOutcome(recap.ID, api.RecapStatusReady)
}

func TestInvalidModelOutputIsRetriedOnce(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		step               api.RecapStatus
		firstReply         modelReply
		expectedCallCounts [3]int
	}{
		"empty translation":     {translating, replyWith(""), [3]int{1, 2, 1}},
		"truncated translation": {translating, failWith(model.ErrInvalidOutput), [3]int{1, 2, 1}},
		"unescaped quote":       {extracting, replyWith(`{"highlights":[{"text":"12" tile"}]}`), [3]int{1, 1, 2}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			chain := startChain(t)
			chain.models.queueReplies(testCase.step, testCase.firstReply)

			chain.processRecap(nil)

			assert.Equal(t, testCase.expectedCallCounts, chain.models.getCallCounts())
		})
	}
}

func TestTwiceTruncatedExtractionFailsAndKeepsBothTranscripts(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	truncatedReply := replyWith(`{"highlights":[{"kind":"pri`)
	chain.models.queueReplies(extracting, truncatedReply, truncatedReply)

	recap := chain.waitForOutcome(chain.startRecap(nil), api.RecapStatusFailed)

	assert.Equal(t, new("invalid_output"), recap.ErrorCode)
	assert.Equal(t, [3]int{1, 1, 2}, chain.models.getCallCounts())
	assert.NotNil(t, recap.TranscriptOriginal)
	assert.NotNil(t, recap.TranscriptEnglish)
	assert.Empty(t, chain.PullAll().Highlights)
}

func TestExtractionInACodeFenceIsAcceptedOnTheFirstCall(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	chain.models.queueReplies(extracting, replyWith("```json\n"+sapphireReply+"\n```"))

	recap := chain.processRecap(nil)

	assert.Equal(t, []float64{28}, chain.listPrices(recap.ID))
	assert.Equal(t, [3]int{1, 1, 1}, chain.models.getCallCounts())
}

// insertPastRuns records runCount finished runs of the user that started age ago.
func (f *chainFixture) insertPastRuns(runCount int, age time.Duration) {
	f.executeStatement(`
		INSERT INTO processing_runs (user_id, record_kind, record_id, job_id, finished, created_at)
		SELECT $1, 'recap', 'past', -number, true, now() - $3::interval FROM generate_series(1, $2) AS number`,
		f.Session.User.ID, runCount, age)
}

func TestProcessRequestPastTheDailyLimitSaysWhenToRetry(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	chain.insertPastRuns(runner.MaxRunsPerWindow-1, 23*time.Hour)
	chain.processRecap(nil)
	recapID := chain.uploadRecap(nil)

	failure := chain.Post("/recaps/"+recapID+"/process", nil).RequireError(http.StatusTooManyRequests, apperror.ProcessingLimit)

	assert.WithinDuration(t, time.Now().Add(time.Hour), *failure.RetryAt, time.Minute)
	assert.Equal(t, api.RecapStatusQueued, chain.getRecap(recapID).Status)
}

func TestEditPastTheDailyLimitIsSavedAndRerunByRetry(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID := chain.processRecap(nil).ID
	chain.insertPastRuns(runner.MaxRunsPerWindow, time.Hour)

	chain.Edit(apitest.Recaps, recapID, apitest.Object{"transcriptEnglish": "Ruby is 45 dollars per carat."})

	assert.Equal(t, new("processing_limit"), chain.waitForOutcome(recapID, api.RecapStatusFailed).ErrorCode)
	chain.executeStatement("UPDATE processing_runs SET created_at = created_at - interval '24 hours'")
	chain.requestProcessing(recapID)
	chain.waitForOutcome(recapID, api.RecapStatusReady)
	assert.Equal(t, []float64{45}, chain.listPrices(recapID))
}
