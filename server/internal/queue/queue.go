// Package queue creates the River client and names its queues.
package queue

import (
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
)

// Each kind of work has its own queue, so a backlog of recaps delays no card, email or purge.
const (
	Recaps      = "recaps"
	Cards       = "cards"
	Mail        = "mail"
	Summaries   = "summaries"
	Maintenance = river.QueueDefault
)

const (
	// Recap and card jobs mostly wait for a model; config.Processing limits the model calls.
	recapWorkerCount       = 100
	cardWorkerCount        = 20
	summaryWorkerCount     = 4
	mailWorkerCount        = 2
	maintenanceWorkerCount = 2
	// River's defaults (100 ms and 1 s) delay a job inserted soon after another by up to a second.
	fetchCooldown     = 10 * time.Millisecond
	fetchPollInterval = 100 * time.Millisecond
	// Jobs still running this long after a shutdown request are canceled and resume later.
	softStopTimeout = 2 * time.Second
)

// Client inserts and runs jobs.
type Client = river.Client[pgx.Tx]

// NewClient returns a stopped client. Workers may be added to workers until it starts.
func NewClient(pool *pgxpool.Pool, workers *river.Workers, logger *slog.Logger) (*Client, error) {
	return river.NewClient(riverpgxv5.New(pool), &river.Config{
		FetchCooldown:     fetchCooldown,
		FetchPollInterval: fetchPollInterval,
		SoftStopTimeout:   softStopTimeout,
		Logger:            logger,
		Workers:           workers,
		Queues: map[string]river.QueueConfig{
			Recaps:      {MaxWorkers: recapWorkerCount},
			Cards:       {MaxWorkers: cardWorkerCount},
			Summaries:   {MaxWorkers: summaryWorkerCount},
			Mail:        {MaxWorkers: mailWorkerCount},
			Maintenance: {MaxWorkers: maintenanceWorkerCount},
		},
	})
}
