package changeset

import (
	"context"
	"encoding/json"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/validate"
)

const maxPosition = 1_000_000_000

var parsePosition = newRangeParser(-maxPosition, maxPosition)

// locateNewItem returns the recap that a new highlight or action item names, and the position at
// the end of that recap's items. An existing item never moves to another recap.
func (tx *pushTx) locateNewItem(ctx context.Context, body json.RawMessage) (recapID string, position int, err error) {
	fields, err := decodeFields[struct {
		RecapID string `json:"recapId"`
	}](body)
	if err != nil {
		return "", 0, err
	}
	if err := validate.ID("recapId", fields.RecapID); err != nil {
		return "", 0, err
	}
	recap, err := tx.GetRecap(ctx, tx.UserID, fields.RecapID)
	switch {
	case postgres.IsNotFound(err):
		return "", 0, apperror.New(apperror.NotFound, "This item's recap was not found.")
	case err != nil:
		return "", 0, err
	case recap.Deleted:
		return recap.ID, 0, errRecapDeleted
	}
	position, err = tx.GetNextItemPosition(ctx, tx.UserID, recap.ID)
	return recap.ID, position, err
}
