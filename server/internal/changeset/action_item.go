package changeset

import (
	"cmp"
	"context"
	"encoding/json"
	"time"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/validate"
)

type actionItemFields struct {
	Position *int         `json:"position"`
	Text     *string      `json:"text"`
	DueHint  nullableText `json:"dueHint"`
	Done     *bool        `json:"done"`
}

type actionItemTable struct{ tx *pushTx }

func (t actionItemTable) load(ctx context.Context, id string) (postgres.ActionItem, error) {
	return t.tx.GetActionItem(ctx, t.tx.UserID, id)
}

func (actionItemTable) convert(row postgres.ActionItem) api.ActionItem { return api.NewActionItem(row) }

func (actionItemTable) getVersion(row postgres.ActionItem) version {
	return version{row.UpdatedAt, row.ChangeHashes}
}

func (actionItemTable) isDeletedByUser(row postgres.ActionItem) bool {
	return row.Deleted && !row.RemovedByExtraction
}

func (actionItemTable) newRow(id string, _ time.Time) postgres.ActionItem {
	return postgres.ActionItem{ID: id}
}

func (t actionItemTable) prepareInsert(ctx context.Context, row postgres.ActionItem, body json.RawMessage) (_ postgres.ActionItem, err error) {
	if row.RecapID, row.Position, err = t.tx.locateNewItem(ctx, body); err != nil {
		return row, err
	}
	fields, err := decodeFields[actionItemFields](body)
	if err == nil && fields.Text == nil {
		err = validate.Errorf("A new action item needs text.")
	}
	return row, err
}

func (actionItemTable) merge(_ context.Context, row postgres.ActionItem, body json.RawMessage) (postgres.ActionItem, error) {
	row.Deleted = false // Restores an item that re-extraction removed.
	fields, err := decodeFields[actionItemFields](body)
	err = cmp.Or(
		err,
		setField(&row.Position, "position", fields.Position, parsePosition),
		setField(&row.Text, "text", fields.Text, parseRequiredText),
		setNullableText(&row.DueHint, "dueHint", fields.DueHint, parseShortText),
		setField(&row.Done, "done", fields.Done, parseBoolean),
	)
	return row, err
}

func (t actionItemTable) saveEdit(ctx context.Context, _, after postgres.ActionItem, next version) error {
	return t.save(ctx, after, next)
}

func (t actionItemTable) saveTombstone(ctx context.Context, row postgres.ActionItem, next version) error {
	return t.save(ctx, postgres.ActionItem{ID: row.ID, RecapID: row.RecapID, Position: row.Position, Deleted: true}, next)
}

// save also marks the item as touched by the user.
func (t actionItemTable) save(ctx context.Context, row postgres.ActionItem, next version) error {
	return t.tx.SavePushedActionItem(ctx, postgres.SavePushedActionItemParams{
		UserID:       t.tx.UserID,
		ID:           row.ID,
		RecapID:      row.RecapID,
		Position:     row.Position,
		Text:         row.Text,
		DueHint:      row.DueHint,
		Done:         row.Done,
		Deleted:      row.Deleted,
		UpdatedAt:    next.updatedAt,
		ChangedAt:    t.tx.ChangedAt,
		ChangeHashes: next.changeHashes,
	})
}
