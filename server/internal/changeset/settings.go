package changeset

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/postgres"
)

type settingsFields struct {
	PreferredLanguage *string      `json:"preferredLanguage"`
	DefaultRecipient  nullableText `json:"defaultRecipient"`
	CurrentEvent      nullableText `json:"currentEvent"`
}

func (tx *pushTx) applySettings(ctx context.Context, body json.RawMessage) (*api.SettingsResult, error) {
	outcome, err := tx.resolveSettingsChange(ctx, body)
	rejection := getRejection(err)
	if err != nil && rejection == nil {
		return nil, fmt.Errorf("apply change to settings: %w", err)
	}
	user, err := tx.GetUser(ctx, tx.UserID)
	return &api.SettingsResult{Outcome: outcome, Error: rejection, Record: api.NewSettings(user)}, err
}

func (tx *pushTx) resolveSettingsChange(ctx context.Context, body json.RawMessage) (api.PushOutcome, error) {
	change, err := decodeChange(body, tx.ChangedAt)
	if err != nil {
		return api.PushOutcomeRejected, err
	}
	user, err := tx.GetUser(ctx, tx.UserID)
	if err != nil {
		return api.PushOutcomeRejected, err
	}
	return resolveEdit(ctx, tx, settingsTable{tx}, user, change)
}

type settingsTable struct{ tx *pushTx }

func (settingsTable) getVersion(row postgres.User) version {
	return version{row.SettingsUpdatedAt, row.SettingsChangeHashes}
}

func (settingsTable) merge(_ context.Context, row postgres.User, body json.RawMessage) (postgres.User, error) {
	fields, err := decodeFields[settingsFields](body)
	err = cmp.Or(
		err,
		setField(&row.PreferredLanguage, "preferredLanguage", fields.PreferredLanguage, parseLanguage),
		setNullableText(&row.DefaultRecipient, "defaultRecipient", fields.DefaultRecipient, newEmailParser(apperror.InvalidRecipient)),
		setNullableText(&row.CurrentEvent, "currentEvent", fields.CurrentEvent, parseShortText),
	)
	return row, err
}

func (t settingsTable) saveEdit(ctx context.Context, _, after postgres.User, next version) error {
	return t.tx.SavePushedSettings(ctx, postgres.SavePushedSettingsParams{
		ID:                   t.tx.UserID,
		PreferredLanguage:    after.PreferredLanguage,
		DefaultRecipient:     after.DefaultRecipient,
		CurrentEvent:         after.CurrentEvent,
		SettingsUpdatedAt:    next.updatedAt,
		SettingsChangedAt:    t.tx.ChangedAt,
		SettingsChangeHashes: next.changeHashes,
	})
}
