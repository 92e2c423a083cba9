package changeset

import (
	"cmp"
	"context"
	"encoding/json"
	"slices"
	"time"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/media"
	"boothnote.app/server/internal/postgres"
)

type cardFields struct {
	CreatedAt     *string      `json:"createdAt"`
	Name          nullableText `json:"name"`
	Company       nullableText `json:"company"`
	Title         nullableText `json:"title"`
	Phone         nullableText `json:"phone"`
	Email         nullableText `json:"email"`
	Website       nullableText `json:"website"`
	SavedToDevice *bool        `json:"savedToDevice"`
}

type cardTable struct{ tx *pushTx }

func (t cardTable) load(ctx context.Context, id string) (postgres.Card, error) {
	return t.tx.GetCard(ctx, t.tx.UserID, id)
}

func (cardTable) convert(row postgres.Card) api.Card { return api.NewCard(row) }

func (cardTable) getVersion(row postgres.Card) version {
	return version{row.UpdatedAt, row.ChangeHashes}
}

func (cardTable) isDeletedByUser(row postgres.Card) bool { return row.Deleted }

func (cardTable) newRow(id string, createdAt time.Time) postgres.Card {
	return postgres.Card{ID: id, CreatedAt: createdAt, TypedFields: []string{}}
}

func (cardTable) prepareInsert(_ context.Context, row postgres.Card, _ json.RawMessage) (postgres.Card, error) {
	return row, nil
}

func (cardTable) merge(_ context.Context, row postgres.Card, body json.RawMessage) (postgres.Card, error) {
	setTypedText := func(target **string, field string, value nullableText, parse parser[string, string]) error {
		previous := *target
		err := setNullableText(target, field, value, parse)
		if !isEqual(*target, previous) && !slices.Contains(row.TypedFields, field) {
			row.TypedFields = append(row.TypedFields, field)
		}
		return err
	}
	fields, err := decodeFields[cardFields](body)
	err = cmp.Or(
		err,
		setField(&row.CreatedAt, "createdAt", fields.CreatedAt, parseTime),
		setTypedText(&row.Name, "name", fields.Name, parseShortText),
		setTypedText(&row.Company, "company", fields.Company, parseShortText),
		setTypedText(&row.Title, "title", fields.Title, parseShortText),
		setTypedText(&row.Phone, "phone", fields.Phone, parseShortText),
		setTypedText(&row.Email, "email", fields.Email, newEmailParser(apperror.InvalidEmail)),
		setTypedText(&row.Website, "website", fields.Website, parseShortText),
		setField(&row.SavedToDevice, "savedToDevice", fields.SavedToDevice, parseBoolean),
	)
	return row, err
}

func (t cardTable) saveEdit(ctx context.Context, _, after postgres.Card, next version) error {
	return t.save(ctx, after, next)
}

func (t cardTable) saveTombstone(ctx context.Context, row postgres.Card, next version) error {
	tombstone := t.newRow(row.ID, row.CreatedAt)
	tombstone.Deleted = true
	if err := t.save(ctx, tombstone, next); err != nil {
		return err
	}
	if err := t.tx.UnlinkCard(ctx, row.ID, t.tx.ChangedAt, t.tx.UserID); err != nil {
		return err
	}
	return t.tx.enqueuePurge(ctx, media.KindImage, row.ID)
}

func (t cardTable) save(ctx context.Context, row postgres.Card, next version) error {
	return t.tx.SavePushedCard(ctx, postgres.SavePushedCardParams{
		UserID:         t.tx.UserID,
		ID:             row.ID,
		ImageRemoteKey: row.ImageRemoteKey,
		Name:           row.Name,
		Company:        row.Company,
		Title:          row.Title,
		Phone:          row.Phone,
		Email:          row.Email,
		Website:        row.Website,
		TypedFields:    row.TypedFields,
		SavedToDevice:  row.SavedToDevice,
		CreatedAt:      row.CreatedAt,
		Deleted:        row.Deleted,
		UpdatedAt:      next.updatedAt,
		ChangedAt:      t.tx.ChangedAt,
		ChangeHashes:   next.changeHashes,
	})
}
