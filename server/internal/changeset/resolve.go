package changeset

import (
	"context"
	"encoding/json"
	"errors"
	"reflect"
	"slices"
	"time"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/postgres"
)

const maxChangeHashCount = 20

// version identifies the last changes applied to a row.
type version struct {
	updatedAt time.Time
	// changeHashes has the newest change first. The time alone cannot identify a repeated change: one
	// from a phone whose clock is ahead would beat every edit made since its first delivery.
	changeHashes []int64
}

// appendChange returns the version after applied. updatedAt never decreases, even for an old deletion.
func (v version) appendChange(applied change) version {
	hashes := append([]int64{applied.hash}, v.changeHashes...)
	next := version{updatedAt: applied.updatedAt, changeHashes: hashes[:min(len(hashes), maxChangeHashCount)]}
	if v.updatedAt.After(next.updatedAt) {
		next.updatedAt = v.updatedAt
	}
	return next
}

// editableTable is what the conflict rule needs from one kind of row.
type editableTable[Row any] interface {
	getVersion(row Row) version
	// merge returns row with the change's fields set, or an *apperror.Error if one is invalid.
	merge(ctx context.Context, row Row, body json.RawMessage) (Row, error)
	saveEdit(ctx context.Context, before, after Row, next version) error
}

// recordTable is a kind of row that phones also create and delete.
type recordTable[Row, Record any] interface {
	editableTable[Row]
	load(ctx context.Context, id string) (Row, error)
	convert(row Row) Record
	// newRow returns the defaults of a record, without a version.
	newRow(id string, createdAt time.Time) Row
	// prepareInsert checks the fields that only a new record needs. With errRecapDeleted, it also
	// returns the row to store as a tombstone.
	prepareInsert(ctx context.Context, row Row, body json.RawMessage) (Row, error)
	isDeletedByUser(row Row) bool
	saveTombstone(ctx context.Context, row Row, next version) error
}

var (
	errRecapDeleted = errors.New("the item's recap is deleted")
	errRecordLost   = apperror.New(apperror.NotFound, "The server no longer has this item. It may have been restored from an older backup.")
)

// resolveRecordChange applies one change. A rejection comes with an *apperror.Error.
func resolveRecordChange[Row, Record any](
	ctx context.Context, tx *pushTx, table recordTable[Row, Record], id string, body json.RawMessage,
) (api.PushOutcome, error) {
	change, err := decodeChange(body, tx.ChangedAt)
	if err != nil {
		return api.PushOutcomeRejected, err
	}
	row, err := table.load(ctx, id)
	isNew := postgres.IsNotFound(err)
	if isNew {
		row = table.newRow(id, change.updatedAt)
	} else if err != nil {
		return api.PushOutcomeRejected, err
	}

	switch {
	case table.isDeletedByUser(row) && change.isDeletion:
		return api.PushOutcomeApplied, nil
	case table.isDeletedByUser(row):
		return api.PushOutcomeSuperseded, nil
	case change.isDeletion:
		tx.hasWritten = true
		return api.PushOutcomeApplied, table.saveTombstone(ctx, row, table.getVersion(row).appendChange(change))
	case isNew && slices.Contains(tx.confirmedIDs, id):
		// A row made of the changed fields alone would replace the phone's complete copy.
		return api.PushOutcomeRejected, errRecordLost
	case isNew:
		row, err = table.prepareInsert(ctx, row, body)
		if errors.Is(err, errRecapDeleted) {
			tx.hasWritten = true
			return api.PushOutcomeSuperseded, table.saveTombstone(ctx, row, table.getVersion(row).appendChange(change))
		}
		if err != nil {
			return api.PushOutcomeRejected, err
		}
	}
	return resolveEdit(ctx, tx, table, row, change)
}

// resolveEdit applies a change if it is newer than row. The row of a new record has no version.
func resolveEdit[Row any](
	ctx context.Context, tx *pushTx, table editableTable[Row], row Row, change change,
) (api.PushOutcome, error) {
	stored := table.getVersion(row)
	if slices.Contains(stored.changeHashes, change.hash) {
		return api.PushOutcomeApplied, nil
	}
	merged, err := table.merge(ctx, row, change.body)
	switch {
	case err != nil:
		return api.PushOutcomeRejected, err
	// The unclamped time is compared, so two clamped edits within one millisecond stay in order.
	case change.editedAt.After(stored.updatedAt):
		tx.hasWritten = true
		return api.PushOutcomeApplied, table.saveEdit(ctx, row, merged, stored.appendChange(change))
	case reflect.DeepEqual(merged, row):
		return api.PushOutcomeApplied, nil
	default:
		return api.PushOutcomeSuperseded, nil
	}
}
