package runner

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"

	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/queue"
)

const (
	// MaxRestarts is the number of crashes that a run survives.
	MaxRestarts = 3

	staleHeartbeatCount = 6
	heartbeatsPerRescue = 3
)

var errTooManyRestarts = fmt.Errorf("heartbeat is stale after %d restarts", MaxRestarts)

type rescueArgs struct{}

func (rescueArgs) Kind() string { return "rescue_runs" }

func (r *Runner) scheduleRescue(workers *river.Workers) {
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[rescueArgs]) error {
		return errors.Join(r.rescueStaleRuns(ctx), r.database.DeleteFinishedRuns(ctx, time.Now().Add(-limitWindow)))
	}))
	r.jobs.PeriodicJobs().Add(river.NewPeriodicJob(
		river.PeriodicInterval(heartbeatsPerRescue*r.heartbeatInterval),
		func() (river.JobArgs, *river.InsertOpts) {
			return rescueArgs{}, &river.InsertOpts{Queue: queue.Maintenance, MaxAttempts: 1}
		},
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}

func (r *Runner) rescueStaleRuns(ctx context.Context) error {
	for {
		// Claiming refreshes the heartbeat, so no other rescue job takes the same run.
		row, err := r.database.ClaimStaleRun(ctx, (staleHeartbeatCount * r.heartbeatInterval).Seconds())
		if postgres.IsNotFound(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("claim stale run: %w", err)
		}
		if err := r.rescueRun(ctx, row); err != nil {
			return fmt.Errorf("rescue run %d: %w", row.ID, err)
		}
	}
}

func (r *Runner) rescueRun(ctx context.Context, row postgres.ProcessingRun) error {
	job, err := r.jobs.JobGet(ctx, row.JobID)
	if err == nil && job.State == rivertype.JobStateAvailable {
		return nil // A job that waits for a worker sends no heartbeat.
	}
	if err == nil {
		// River ignores a running job without a timeout unless it is canceled.
		_, err = r.jobs.JobCancel(ctx, row.JobID)
	}
	if err != nil && !errors.Is(err, river.ErrNotFound) {
		return err
	}

	if row.RestartCount >= MaxRestarts {
		if err := r.failRun(ctx, row, FailureInterrupted, errTooManyRestarts); err != nil && !isObsolete(err) {
			return err
		}
		return r.database.FinishRun(ctx, row.JobID)
	}
	r.describeRun(row).Logger.WarnContext(ctx, "restarting run with a stale heartbeat", "restartCount", row.RestartCount+1)
	return r.database.Write(ctx, func(tx postgres.Tx) error {
		jobID, err := r.insertJob(ctx, tx.Pgx, row.UserID, RecordKind(row.RecordKind), river.PriorityDefault)
		if err != nil {
			return err
		}
		return tx.RestartRun(ctx, row.ID, jobID)
	})
}
