package runner

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/riverqueue/river"

	"boothnote.app/server/internal/postgres"
)

// ErrRunObsolete reports that a run's record was deleted, has a later run, or is already ready
// or failed.
var ErrRunObsolete = errors.New("run is no longer current")

// runArgs names no run, because the run's row names its job.
type runArgs struct {
	UserID string `json:"userId"`
}

func (runArgs) Kind() string { return "process_record" }

type runWorker struct {
	river.WorkerDefaults[runArgs]
	runner *Runner
}

// Timeout disables River's limit, which would count the wait for a model slot.
func (*runWorker) Timeout(*river.Job[runArgs]) time.Duration { return -1 }

func (w *runWorker) Work(ctx context.Context, job *river.Job[runArgs]) error {
	err := w.runner.executeRun(ctx, job.ID)
	if err == nil || isObsolete(err) {
		err = w.runner.database.FinishRun(ctx, job.ID)
	}
	if err != nil && ctx.Err() != nil {
		// The server is shutting down. The job returns to the queue and resumes at the same step.
		return river.JobSnooze(0)
	}
	return err
}

func (r *Runner) executeRun(ctx context.Context, jobID int64) error {
	row, err := r.refreshHeartbeat(ctx, jobID)
	if err != nil {
		return err
	}
	run := r.describeRun(row)
	runCtx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	go r.sendHeartbeats(runCtx, cancel, run, jobID)

	err = r.handlers[RecordKind(row.RecordKind)].ProcessRun(runCtx, run)
	if err != nil && runCtx.Err() != nil {
		return context.Cause(runCtx)
	}
	if failure, isFailure := errors.AsType[*modelError](err); isFailure {
		return r.failRun(ctx, row, classifyFailure(failure), err)
	}
	return err
}

// sendHeartbeats runs until ctx ends. It cancels an obsolete run, which frees its model slot.
func (r *Runner) sendHeartbeats(ctx context.Context, cancel context.CancelCauseFunc, run Run, jobID int64) {
	ticker := time.NewTicker(r.heartbeatInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		_, err := r.refreshHeartbeat(ctx, jobID)
		if errors.Is(err, ErrRunObsolete) {
			cancel(err)
		} else if err != nil && ctx.Err() == nil {
			run.Logger.WarnContext(ctx, "heartbeat failed", "error", err)
		}
	}
}

func (r *Runner) refreshHeartbeat(ctx context.Context, jobID int64) (postgres.ProcessingRun, error) {
	row, err := r.database.RefreshRunHeartbeat(ctx, jobID)
	if postgres.IsNotFound(err) {
		return row, ErrRunObsolete
	}
	if err != nil {
		return row, fmt.Errorf("refresh heartbeat of job %d: %w", jobID, err)
	}
	return row, nil
}

func (r *Runner) failRun(ctx context.Context, row postgres.ProcessingRun, code FailureCode, cause error) error {
	run := r.describeRun(row)
	err := r.database.WriteAsUser(ctx, run.UserID, func(tx postgres.UserTx) error {
		return r.handlers[RecordKind(row.RecordKind)].FailRun(ctx, tx, run, code)
	})
	if err == nil {
		run.Logger.WarnContext(ctx, "run failed", "errorCode", code, "error", cause)
	}
	return err
}

func isObsolete(err error) bool {
	return errors.Is(err, ErrRunObsolete) || errors.Is(err, postgres.ErrUserNotFound)
}
