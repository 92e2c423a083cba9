// Package account implements sign-up, sessions, password reset and account deletion.
// docs/accounts.md describes its rules.
package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/riverqueue/river"

	"boothnote.app/server/internal/mail"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/queue"
)

const cleanupInterval = time.Hour

// Options holds the dependencies of a Service.
type Options struct {
	Database *postgres.Database
	Jobs     *queue.Client
	Sender   *mail.Sender
	// Secret signs access tokens and keys the hashes of reset codes and rate limit subjects.
	Secret     []byte
	BcryptCost int
}

// Service implements the account operations and identity.Verifier.
type Service struct {
	database   *postgres.Database
	jobs       *queue.Client
	sender     *mail.Sender
	secret     []byte
	bcryptCost int
	// dummyPasswordHash is compared when an email has no account, so that the refusal takes as long.
	dummyPasswordHash string
}

// NewService returns a Service. Its jobs run once AddWorkers has been called.
func NewService(options Options) (*Service, error) {
	dummyPasswordHash, err := hashPassword(rand.Text(), options.BcryptCost)
	if err != nil {
		return nil, fmt.Errorf("create account service: %w", err)
	}
	return &Service{
		database:          options.Database,
		jobs:              options.Jobs,
		sender:            options.Sender,
		secret:            options.Secret,
		bcryptCost:        options.BcryptCost,
		dummyPasswordHash: dummyPasswordHash,
	}, nil
}

// CleanupArgs is the periodic job that deletes expired sessions, reset codes and rate limit events.
type CleanupArgs struct{}

// Kind implements river.JobArgs.
func (CleanupArgs) Kind() string { return "delete_expired_account_rows" }

// AddWorkers registers the reset email job and schedules the cleanup job.
func (s *Service) AddWorkers(workers *river.Workers) {
	river.AddWorker(workers, river.WorkFunc(s.sendResetCode))
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[CleanupArgs]) error {
		return s.database.DeleteExpiredAccountRows(ctx)
	}))
	s.jobs.PeriodicJobs().Add(river.NewPeriodicJob(
		river.PeriodicInterval(cleanupInterval),
		func() (river.JobArgs, *river.InsertOpts) { return CleanupArgs{}, nil },
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}
