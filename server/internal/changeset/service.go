// Package changeset applies the changes that phones push and pages the changes that they pull.
// docs/sync.md states the rules.
package changeset

import (
	"context"

	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/queue"
)

// RecapEditHook runs in the push transaction after an edit to an existing recap is saved.
type RecapEditHook func(ctx context.Context, tx postgres.UserTx, before, after postgres.Recap) error

// Service pushes and pulls one user's records.
type Service struct {
	database       *postgres.Database
	jobs           *queue.Client
	afterRecapEdit RecapEditHook
}

// NewService returns a Service that calls afterRecapEdit so that processing can re-run.
func NewService(database *postgres.Database, jobs *queue.Client, afterRecapEdit RecapEditHook) *Service {
	return &Service{database: database, jobs: jobs, afterRecapEdit: afterRecapEdit}
}
