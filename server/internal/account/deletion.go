package account

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"boothnote.app/server/internal/media"
	"boothnote.app/server/internal/postgres"
)

const jobPageSize = 1000

// DeleteAccount removes the user's rows and jobs, closes the user's sockets and enqueues the purge
// of the user's files. Deleting the user's row waits for the writes that hold its lock, uploads
// included, and makes later ones fail, so nothing is stored after the purge.
func (s *Service) DeleteAccount(ctx context.Context, userID string) error {
	return s.database.Write(ctx, func(tx postgres.Tx) error {
		email, err := tx.DeleteUser(ctx, userID)
		if postgres.IsNotFound(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("delete user %s: %w", userID, err)
		}
		if err := tx.DeleteRateLimitEvents(ctx, s.hashEmail(email)); err != nil {
			return fmt.Errorf("delete rate limit events of user %s: %w", userID, err)
		}
		if err := s.deleteJobs(ctx, tx.Pgx, userID); err != nil {
			return fmt.Errorf("delete jobs of user %s: %w", userID, err)
		}
		if _, err := s.jobs.InsertTx(ctx, tx.Pgx, media.PurgeUserArgs{UserID: userID}, nil); err != nil {
			return fmt.Errorf("enqueue media purge of user %s: %w", userID, err)
		}
		return tx.Notify(ctx, postgres.ChannelSessionsEnded, userID)
	})
}

// deleteJobs removes the jobs whose userId argument is userID. River skips a running job, which
// ends at its next write.
func (s *Service) deleteJobs(ctx context.Context, tx pgx.Tx, userID string) error {
	listParams := river.NewJobListParams().
		Where("args->>'userId' = @user_id", river.NamedArgs{"user_id": userID}).
		First(jobPageSize)
	for {
		page, err := s.jobs.JobListTx(ctx, tx, listParams)
		if err != nil || len(page.Jobs) == 0 {
			return err
		}
		jobIDs := make([]int64, len(page.Jobs))
		for index, job := range page.Jobs {
			jobIDs[index] = job.ID
		}
		deleteParams := river.NewJobDeleteManyParams().IDs(jobIDs...).First(jobPageSize)
		if _, err := s.jobs.JobDeleteManyTx(ctx, tx, deleteParams); err != nil {
			return err
		}
		listParams = listParams.After(page.LastCursor)
	}
}
