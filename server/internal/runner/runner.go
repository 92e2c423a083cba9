// Package runner runs the background work that recaps and cards have in common: one River job per
// run, with a heartbeat, restarts after a crash, a daily limit and classified failures.
package runner

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/queue"
)

const (
	// MaxRunsPerWindow is the number of runs that one account may start within limitWindow.
	MaxRunsPerWindow = 1000
	limitWindow      = 24 * time.Hour
)

// RecordKind names the table whose record a run processes.
type RecordKind string

// The values of processing_runs.record_kind.
const (
	RecordKindRecap RecordKind = "recap"
	RecordKindCard  RecordKind = "card"
)

var queueByRecordKind = map[RecordKind]string{RecordKindRecap: queue.Recaps, RecordKindCard: queue.Cards}

// Run is one attempt to take a record to ready. It is current while its ID is the record's run_id.
type Run struct {
	ID       int
	UserID   string
	RecordID string
	// Logger adds the run's IDs to each entry.
	Logger *slog.Logger
}

// Handler processes the records of one kind. Both methods must write nothing, and may return
// ErrRunObsolete, if the run is no longer current.
type Handler interface {
	// ProcessRun performs the run's unfinished steps. An error from CallModel fails the run; after
	// any other error the run is restarted.
	ProcessRun(ctx context.Context, run Run) error
	// FailRun marks the run's record as failed.
	FailRun(ctx context.Context, tx postgres.UserTx, run Run, code FailureCode) error
}

// Runner starts runs and works their jobs.
type Runner struct {
	database          *postgres.Database
	jobs              *queue.Client
	heartbeatInterval time.Duration
	logger            *slog.Logger
	handlers          map[RecordKind]Handler
}

// New adds the run worker and the periodic rescue job to a stopped client.
func New(database *postgres.Database, jobs *queue.Client, workers *river.Workers, heartbeatInterval time.Duration, logger *slog.Logger) *Runner {
	runner := &Runner{
		database:          database,
		jobs:              jobs,
		heartbeatInterval: heartbeatInterval,
		logger:            logger,
		handlers:          map[RecordKind]Handler{},
	}
	river.AddWorker(workers, &runWorker{runner: runner})
	runner.scheduleRescue(workers)
	return runner
}

// RegisterHandler sets the handler of kind. Call it before the job client starts.
func (r *Runner) RegisterHandler(kind RecordKind, handler Handler) {
	r.handlers[kind] = handler
}

// StartRun enqueues a run and returns its ID, which the caller stores as the record's run_id in tx.
// Past the account's limit it returns an *apperror.Error with the code ProcessingLimit.
func (r *Runner) StartRun(ctx context.Context, tx postgres.UserTx, kind RecordKind, recordID string) (int, error) {
	recent, err := tx.CountRecentRuns(ctx, tx.UserID, time.Now().Add(-limitWindow))
	if err != nil {
		return 0, fmt.Errorf("count runs of user %s: %w", tx.UserID, err)
	}
	if recent.RunCount >= MaxRunsPerWindow {
		return 0, &apperror.Error{
			Code:    apperror.ProcessingLimit,
			Message: "You’ve reached the limit of 1,000 recaps, cards and corrections in 24 hours. Everything is saved. Try again later.",
			RetryAt: recent.OldestCreatedAt.Add(limitWindow),
		}
	}
	jobID, err := r.insertJob(ctx, tx.Pgx, tx.UserID, kind, selectPriority(recent.UnfinishedCount))
	if err != nil {
		return 0, err
	}
	return tx.InsertRun(ctx, postgres.InsertRunParams{
		UserID: tx.UserID, RecordKind: string(kind), RecordID: recordID, JobID: jobID,
	})
}

// selectPriority returns a River priority from 1 (fetched first) to 4. It falls as an account's
// backlog grows, so that other accounts' jobs get the next free worker.
func selectPriority(unfinishedCount int) int {
	thresholdCount, _ := slices.BinarySearch([]int{10, 50, 200}, unfinishedCount)
	return river.PriorityDefault + thresholdCount
}

func (r *Runner) insertJob(ctx context.Context, tx pgx.Tx, userID string, kind RecordKind, priority int) (int64, error) {
	// River makes one attempt, because the rescue job counts and performs every restart.
	options := &river.InsertOpts{Queue: queueByRecordKind[kind], Priority: priority, MaxAttempts: 1}
	result, err := r.jobs.InsertTx(ctx, tx, runArgs{UserID: userID}, options)
	if err != nil {
		return 0, fmt.Errorf("insert %s job: %w", kind, err)
	}
	return result.Job.ID, nil
}

func (r *Runner) describeRun(row postgres.ProcessingRun) Run {
	return Run{
		ID:       row.ID,
		UserID:   row.UserID,
		RecordID: row.RecordID,
		Logger:   r.logger.With("userId", row.UserID, row.RecordKind+"Id", row.RecordID, "runId", row.ID),
	}
}
