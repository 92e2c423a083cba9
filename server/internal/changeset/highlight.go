package changeset

import (
	"cmp"
	"context"
	"encoding/json"
	"math"
	"regexp"
	"strings"
	"time"

	"github.com/oapi-codegen/nullable"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/validate"
)

var currencyPattern = regexp.MustCompile(`^[A-Z]{3}$`)

type highlightFields struct {
	Position *int                       `json:"position"`
	Kind     *string                    `json:"kind"`
	Text     *string                    `json:"text"`
	Amount   nullable.Nullable[float64] `json:"amount"`
	Currency nullableText               `json:"currency"`
	Unit     nullableText               `json:"unit"`
}

type highlightTable struct{ tx *pushTx }

func (t highlightTable) load(ctx context.Context, id string) (postgres.Highlight, error) {
	return t.tx.GetHighlight(ctx, t.tx.UserID, id)
}

func (highlightTable) convert(row postgres.Highlight) api.Highlight { return api.NewHighlight(row) }

func (highlightTable) getVersion(row postgres.Highlight) version {
	return version{row.UpdatedAt, row.ChangeHashes}
}

func (highlightTable) isDeletedByUser(row postgres.Highlight) bool {
	return row.Deleted && !row.RemovedByExtraction
}

func (highlightTable) newRow(id string, _ time.Time) postgres.Highlight {
	return postgres.Highlight{ID: id, Kind: string(api.HighlightKindNote)}
}

func (t highlightTable) prepareInsert(ctx context.Context, row postgres.Highlight, body json.RawMessage) (_ postgres.Highlight, err error) {
	if row.RecapID, row.Position, err = t.tx.locateNewItem(ctx, body); err != nil {
		return row, err
	}
	fields, err := decodeFields[highlightFields](body)
	if err == nil && (fields.Kind == nil || fields.Text == nil) {
		err = validate.Errorf("A new highlight needs kind and text.")
	}
	return row, err
}

func (highlightTable) merge(_ context.Context, stored postgres.Highlight, body json.RawMessage) (postgres.Highlight, error) {
	row := stored
	row.Deleted = false // Restores an item that re-extraction removed.
	fields, err := decodeFields[highlightFields](body)
	err = cmp.Or(
		err,
		setField(&row.Position, "position", fields.Position, parsePosition),
		setField(&row.Kind, "kind", fields.Kind, parseHighlightKind),
		setField(&row.Text, "text", fields.Text, parseRequiredText),
		setAmount(&row.Amount, fields.Amount),
		setNullableText(&row.Currency, "currency", fields.Currency, parseCurrency),
		setNullableText(&row.Unit, "unit", fields.Unit, parseShortText),
	)
	if !isEqual(row.Amount, stored.Amount) {
		row.SourceQuote = nil
	}
	return row, err
}

func (t highlightTable) saveEdit(ctx context.Context, _, after postgres.Highlight, next version) error {
	return t.save(ctx, after, next)
}

func (t highlightTable) saveTombstone(ctx context.Context, row postgres.Highlight, next version) error {
	return t.save(ctx, postgres.Highlight{ID: row.ID, RecapID: row.RecapID, Position: row.Position, Kind: row.Kind, Deleted: true}, next)
}

// save also marks the highlight as verified and as touched by the user.
func (t highlightTable) save(ctx context.Context, row postgres.Highlight, next version) error {
	return t.tx.SavePushedHighlight(ctx, postgres.SavePushedHighlightParams{
		UserID:       t.tx.UserID,
		ID:           row.ID,
		RecapID:      row.RecapID,
		Position:     row.Position,
		Kind:         row.Kind,
		Text:         row.Text,
		Amount:       row.Amount,
		Currency:     row.Currency,
		Unit:         row.Unit,
		SourceQuote:  row.SourceQuote,
		Deleted:      row.Deleted,
		UpdatedAt:    next.updatedAt,
		ChangedAt:    t.tx.ChangedAt,
		ChangeHashes: next.changeHashes,
	})
}

func setAmount(target **float64, value nullable.Nullable[float64]) error {
	switch {
	case !value.IsSpecified():
	case value.IsNull():
		*target = nil
	case value.MustGet() < 0:
		return validate.Errorf("amount must not be negative.")
	default:
		*target = new(math.Abs(value.MustGet())) // Abs turns -0 into 0.
	}
	return nil
}

func parseHighlightKind(field, value string) (string, error) {
	if !api.HighlightKind(value).Valid() {
		return "", validate.Errorf("%s must be price, moq, product or note.", field)
	}
	return value, nil
}

func parseCurrency(field, value string) (string, error) {
	code := strings.ToUpper(strings.TrimSpace(value))
	if code != "" && !currencyPattern.MatchString(code) {
		return "", validate.Errorf("%s must be a three-letter code such as USD.", field)
	}
	return code, nil
}
