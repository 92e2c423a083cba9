package media

import (
	"context"

	"github.com/riverqueue/river"

	"boothnote.app/server/internal/queue"
)

// PurgeArgs is the job that removes the file of one record. Insert it in the transaction that deletes
// the record.
type PurgeArgs struct {
	UserID    string `json:"userId"`
	MediaKind Kind   `json:"mediaKind"`
	RecordID  string `json:"recordId"`
}

// Kind implements river.JobArgs.
func (PurgeArgs) Kind() string { return "purge_media" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (PurgeArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: queue.Maintenance} }

// PurgeUserArgs is the job that removes all of a user's files. Insert it in the transaction that
// deletes the account.
type PurgeUserArgs struct {
	UserID string `json:"userId"`
}

// Kind implements river.JobArgs.
func (PurgeUserArgs) Kind() string { return "purge_user_media" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (PurgeUserArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: queue.Maintenance} }

// AddWorkers registers the purge jobs.
func AddWorkers(workers *river.Workers, store *Store) {
	river.AddWorker(workers, river.WorkFunc(func(_ context.Context, job *river.Job[PurgeArgs]) error {
		return store.removeRecordFiles(job.Args.UserID, job.Args.MediaKind, job.Args.RecordID)
	}))
	river.AddWorker(workers, river.WorkFunc(func(_ context.Context, job *river.Job[PurgeUserArgs]) error {
		return store.root.RemoveAll(job.Args.UserID)
	}))
}
