package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"boothnote.app/server/dev/fake"
	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/app"
	"boothnote.app/server/internal/runner"
	"boothnote.app/server/test/apitest"
)

func useFrequentHeartbeats(options *app.Options) {
	options.Processing.HeartbeatInterval = 200 * time.Millisecond
}

// expireLeases has the effect of a minute passing after a crash.
func (f *chainFixture) expireLeases() {
	f.executeStatement("UPDATE processing_runs SET heartbeat_at = heartbeat_at - interval '1 minute'")
	f.executeStatement("DELETE FROM river_leader")
}

// simulateCrash leaves the database as a killed server does, with restartCount earlier restarts.
func (f *chainFixture) simulateCrash(restartCount int) {
	f.server.Stop()
	f.executeStatement("UPDATE river_job SET state = 'running' WHERE id IN (SELECT job_id FROM processing_runs WHERE NOT finished)")
	f.executeStatement("UPDATE processing_runs SET restart_count = $1", restartCount)
	f.expireLeases()
}

func TestGracefulRestartResumesWithoutTranscribingAgain(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID, _ := chain.startHeldRecap(translating, "")

	chain.restartServer()

	chain.waitForOutcome(recapID, api.RecapStatusReady)
	assert.Equal(t, [3]int{1, 2, 1}, chain.models.getCallCounts())
	assert.Zero(t, chain.queryCount("SELECT sum(restart_count) FROM processing_runs"))
}

func TestRecapFailsAsInterruptedAfterTooManyRestarts(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID, _ := chain.startHeldRecap(translating, "")

	chain.simulateCrash(runner.MaxRestarts)
	chain.restartServer()

	recap := chain.waitForOutcome(recapID, api.RecapStatusFailed)
	assert.Equal(t, []string{"interrupted", "translating"}, []string{*recap.ErrorCode, *recap.FailedStep})
	chain.requestProcessing(recapID)
	chain.waitForOutcome(recapID, api.RecapStatusReady)
}

func TestCardIsReadAfterACrash(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	chain.server.Models.SetModes(fake.Modes{CardReader: fake.ModeSlow})
	cardID := chain.startCard(nil)

	chain.simulateCrash(0)
	chain.restartServer()

	assert.Equal(t, new("Ruwan Perera"), chain.waitForCard(cardID, api.CardStatusReady).Name)
}

func TestJobWaitingForAWorkerIsNotCountedAsCrashed(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID, _ := chain.startHeldRecap(translating, "")
	chain.server.Stop()
	chain.executeStatement("UPDATE river_queue SET paused_at = now() WHERE name = 'recaps'")
	chain.expireLeases()

	chain.restartServer()

	apitest.WaitUntil(t, "the rescue job has seen the run", func() bool {
		return chain.queryCount(`SELECT count(*) FROM river_job, processing_runs AS run
			WHERE kind = 'rescue_runs' AND heartbeat_at BETWEEN attempted_at AND finalized_at`) > 0
	})
	assert.Zero(t, chain.queryCount("SELECT sum(restart_count) FROM processing_runs"))
	assert.Equal(t, translating, chain.getRecap(recapID).Status)
}

func TestRestartedJobContinuesAfterTheStalledJobFinishesItsStep(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	recapID, release := chain.startHeldRecap(translating, "Discarded.")
	chain.executeStatement("UPDATE recaps SET status = 'extracting', transcript_english = $1", rubyTranscript)

	release()

	chain.waitForRunsToFinish()
	assert.Equal(t, api.RecapStatusReady, chain.getRecap(recapID).Status)
	assert.Equal(t, []float64{45}, chain.listPrices(recapID))
}

func TestHeartbeatIsNotASyncedChange(t *testing.T) {
	t.Parallel()
	chain := startChain(t, useFrequentHeartbeats)
	_, release := chain.startHeldRecap(translating, "Translated.")
	defer release()
	cursor := chain.PullAll().Cursor

	apitest.WaitUntil(t, "a heartbeat follows the pull", func() bool {
		return chain.queryCount(`SELECT count(*) FROM processing_runs, users WHERE heartbeat_at > last_changed_at`) > 0
	})

	assert.Empty(t, chain.Pull(cursor).Recaps)
}

func TestRecapDeletedDuringAStepGetsNoOutput(t *testing.T) {
	t.Parallel()
	for _, step := range chainSteps {
		t.Run(string(step), func(t *testing.T) {
			t.Parallel()
			chain := startChain(t)
			recapID, release := chain.startHeldRecap(step, sapphireReply)
			chain.Edit(apitest.Recaps, recapID, apitest.Object{"deleted": true})
			cursor := chain.PullAll().Cursor

			release()
			chain.waitForRunsToFinish()

			page := chain.Pull(cursor)
			assert.Equal(t, []int{0, 0, 0}, []int{len(page.Recaps), len(page.Highlights), len(page.ActionItems)})
		})
	}
}

func TestDeletionCancelsTheModelCallAndFreesItsSlot(t *testing.T) {
	t.Parallel()
	chain := startChain(t, useFrequentHeartbeats, func(options *app.Options) {
		options.Processing.TranscriptionConcurrency, options.Processing.TranscriptionTimeout = 1, time.Hour
	})
	heldID, _ := chain.startHeldRecap(transcribing, "")
	waitingID := chain.startRecap(nil)

	chain.Edit(apitest.Recaps, heldID, apitest.Object{"deleted": true})

	chain.waitForOutcome(waitingID, api.RecapStatusReady)
}

func TestAccountDeletedDuringAStepLeavesNoRows(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	_, release := chain.startHeldRecap(extracting, sapphireReply)

	chain.Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)
	release()
	chain.server.Stop()

	assert.Zero(t, chain.queryCount(`
		SELECT (SELECT count(*) FROM highlights) + (SELECT count(*) FROM processing_runs)
		     + (SELECT count(*) FROM river_job WHERE kind = 'process_record' AND state <> 'completed')`))
}
