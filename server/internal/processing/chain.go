package processing

import (
	"context"
	"fmt"
	"slices"
	"time"

	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/runner"
)

// statusOrder lists the steps in order, followed by the status after the last one.
var statusOrder = []string{statusTranscribing, statusTranslating, statusExtracting, statusReady}

// applyOutput stores a step's output in the transaction that finishes the step. recap is read again
// in that transaction, since the user may have changed it during the model call.
type applyOutput func(tx postgres.UserTx, recap *postgres.Recap) error

// ProcessRun implements runner.Handler. It commits after each step.
func (s *Service) ProcessRun(ctx context.Context, run runner.Run) error {
	recap, err := loadRunningRecap(ctx, s.database.Queries, run)
	if err != nil {
		return err
	}
	for recap.Status != statusReady {
		step, startedAt := recap.Status, time.Now()
		if recap, err = s.performStep(ctx, run, recap); err != nil {
			return fmt.Errorf("step %s after %s: %w", step, time.Since(startedAt), err)
		}
		run.Logger.InfoContext(ctx, "step finished", "step", step, "duration", time.Since(startedAt))
	}
	return nil
}

// performStep runs the step named by recap.Status and returns the recap after it.
func (s *Service) performStep(ctx context.Context, run runner.Run, recap postgres.Recap) (postgres.Recap, error) {
	step := recap.Status
	apply, err := s.produceOutput(ctx, recap)
	if err != nil {
		return recap, err
	}
	err = s.database.WriteAsUser(ctx, run.UserID, func(tx postgres.UserTx) error {
		if recap, err = loadRunningRecap(ctx, tx.Queries, run); err != nil {
			return err
		}
		if recap.Status != step {
			// The stalled job that this one replaced has finished the step, and stops at its next heartbeat.
			return nil
		}
		if err := apply(tx, &recap); err != nil {
			return err
		}
		recap.Status = statusOrder[slices.Index(statusOrder, step)+1]
		recap, err = saveRecap(ctx, tx, recap)
		return err
	})
	return recap, err
}

// FailRun implements runner.Handler.
func (s *Service) FailRun(ctx context.Context, tx postgres.UserTx, run runner.Run, code runner.FailureCode) error {
	recap, err := loadRunningRecap(ctx, tx.Queries, run)
	if err != nil {
		return err
	}
	setFailure(&recap, recap.Status, code)
	_, err = saveRecap(ctx, tx, recap)
	return err
}

// loadRunningRecap returns runner.ErrRunObsolete unless run is current and has a step to perform.
func loadRunningRecap(ctx context.Context, queries *postgres.Queries, run runner.Run) (postgres.Recap, error) {
	recap, err := queries.GetRecap(ctx, run.UserID, run.RecordID)
	if err != nil && !postgres.IsNotFound(err) {
		return recap, fmt.Errorf("read recap %s: %w", run.RecordID, err)
	}
	if recap.RunID != run.ID || recap.Deleted || recap.Status == statusReady || recap.Status == statusFailed {
		return recap, runner.ErrRunObsolete
	}
	return recap, nil
}
