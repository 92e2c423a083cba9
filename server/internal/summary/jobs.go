package summary

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/riverqueue/river"

	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/queue"
	"boothnote.app/server/internal/report"
)

const (
	// A claimed summary that is still sending after claimTimeout has lost its server process.
	claimTimeout = 2 * time.Minute
	// A summary that no worker has claimed within queueTimeout has lost its job.
	queueTimeout       = 10 * time.Minute
	recoveryInterval   = 30 * time.Second
	statusWriteTimeout = 5 * time.Second
)

type sendArgs struct {
	UserID    string `json:"userId"`
	SummaryID string `json:"summaryId"`
}

func (sendArgs) Kind() string { return "send_summary" }

func (sendArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: queue.Summaries} }

type recoveryArgs struct{}

func (recoveryArgs) Kind() string { return "fail_abandoned_summaries" }

// AddWorkers registers the send job and schedules the job that fails abandoned summaries.
func (s *Service) AddWorkers(workers *river.Workers) {
	river.AddWorker(workers, river.WorkFunc(s.workSendJob))
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[recoveryArgs]) error {
		now := time.Now()
		return s.database.FailAbandonedSummaries(ctx, now.Add(-claimTimeout), now.Add(-queueTimeout))
	}))
	s.jobs.PeriodicJobs().Add(river.NewPeriodicJob(
		river.PeriodicInterval(recoveryInterval),
		func() (river.JobArgs, *river.InsertOpts) { return recoveryArgs{}, nil },
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}

// workSendJob makes one attempt for each summary. The user is waiting for the outcome and can send
// again, whereas an automatic retry could deliver twice.
func (s *Service) workSendJob(ctx context.Context, job *river.Job[sendArgs]) error {
	summary, err := s.database.ClaimSummary(ctx, job.Args.UserID, job.Args.SummaryID)
	if postgres.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim summary %s: %w", job.Args.SummaryID, err)
	}

	recapIDs, err := s.sendSummary(ctx, summary)
	// The outcome is stored even if a shutdown or the job's timeout has canceled ctx.
	statusCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), statusWriteTimeout)
	defer cancel()
	if err != nil {
		s.logger.WarnContext(ctx, "summary failed", "userId", summary.UserID, "summaryId", summary.ID, "error", err)
		return s.database.MarkSummaryFailed(statusCtx, summary.UserID, summary.ID)
	}
	return s.database.MarkSummarySent(statusCtx, summary.UserID, summary.ID, recapIDs)
}

// sendSummary emails the day as it is now and returns the IDs of the ready recaps in the email.
func (s *Service) sendSummary(ctx context.Context, summary postgres.Summary) ([]string, error) {
	user, err := s.database.GetUser(ctx, summary.UserID)
	if err != nil {
		return nil, fmt.Errorf("read user: %w", err)
	}
	recaps, err := report.LoadDay(ctx, s.database, summary.UserID, summary.DayKey)
	if err != nil {
		return nil, err
	}
	if len(recaps) == 0 {
		return nil, errors.New("every recap of the day was deleted after the request")
	}
	message, err := buildMessage(summary, user.Email, recaps)
	if err != nil {
		return nil, err
	}
	readyRecaps, _ := partitionByReadiness(recaps)
	recapIDs := make([]string, len(readyRecaps))
	for index, recap := range readyRecaps {
		recapIDs[index] = recap.ID
	}
	return recapIDs, s.sender.Send(ctx, message)
}
