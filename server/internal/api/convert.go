// Package api holds the wire types and the server interface generated from openapi.yaml, and the
// conversions from stored rows to wire types.
package api

import (
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/postgres"
)

// NewError converts a domain failure.
func NewError(failure *apperror.Error) Error {
	converted := Error{Code: string(failure.Code), Message: failure.Message}
	if !failure.RetryAt.IsZero() {
		converted.RetryAt = &failure.RetryAt
	}
	return converted
}

// NewUser converts a user row.
func NewUser(row postgres.User) User {
	return User{
		ID:                row.ID,
		Email:             row.Email,
		PreferredLanguage: row.PreferredLanguage,
		DefaultRecipient:  row.DefaultRecipient,
		CurrentEvent:      row.CurrentEvent,
		CreatedAt:         row.CreatedAt,
		UpdatedAt:         row.SettingsUpdatedAt,
	}
}

// NewSettings converts the synced part of a user row.
func NewSettings(row postgres.User) Settings {
	return Settings{
		PreferredLanguage: row.PreferredLanguage,
		DefaultRecipient:  row.DefaultRecipient,
		CurrentEvent:      row.CurrentEvent,
		UpdatedAt:         row.SettingsUpdatedAt,
	}
}

// NewRecap converts a recap row.
func NewRecap(row postgres.Recap) Recap {
	return Recap{
		ID:                       row.ID,
		RecordedAt:               row.RecordedAt,
		DayKey:                   row.DayKey,
		UtcOffsetMinutes:         row.UtcOffsetMinutes,
		Event:                    row.Event,
		VendorName:               row.VendorName,
		Booth:                    row.Booth,
		AudioRemoteKey:           row.AudioRemoteKey,
		DurationSec:              row.DurationSec,
		WaveformLevels:           row.WaveformLevels,
		Language:                 row.Language,
		Status:                   RecapStatus(row.Status),
		FailedStep:               row.FailedStep,
		ErrorCode:                row.ErrorCode,
		ErrorMessage:             row.ErrorMessage,
		TranscriptOriginal:       row.TranscriptOriginal,
		TranscriptEnglish:        row.TranscriptEnglish,
		TranscriptOriginalEdited: row.TranscriptOriginalEdited,
		TranscriptEnglishEdited:  row.TranscriptEnglishEdited,
		CardIds:                  row.CardIds,
		UpdatedAt:                row.UpdatedAt,
		Deleted:                  row.Deleted,
	}
}

// NewHighlight converts a highlight row.
func NewHighlight(row postgres.Highlight) Highlight {
	return Highlight{
		ID:             row.ID,
		RecapID:        row.RecapID,
		Position:       row.Position,
		Kind:           HighlightKind(row.Kind),
		Text:           row.Text,
		Amount:         row.Amount,
		Currency:       row.Currency,
		Unit:           row.Unit,
		SourceQuote:    row.SourceQuote,
		AmountVerified: row.AmountVerified,
		UpdatedAt:      row.UpdatedAt,
		Deleted:        row.Deleted,
	}
}

// NewActionItem converts an action item row.
func NewActionItem(row postgres.ActionItem) ActionItem {
	return ActionItem{
		ID:        row.ID,
		RecapID:   row.RecapID,
		Position:  row.Position,
		Text:      row.Text,
		DueHint:   row.DueHint,
		Done:      row.Done,
		UpdatedAt: row.UpdatedAt,
		Deleted:   row.Deleted,
	}
}

// NewCard converts a card row.
func NewCard(row postgres.Card) Card {
	return Card{
		ID:             row.ID,
		ImageRemoteKey: row.ImageRemoteKey,
		Name:           row.Name,
		Company:        row.Company,
		Title:          row.Title,
		Phone:          row.Phone,
		Email:          row.Email,
		Website:        row.Website,
		SavedToDevice:  row.SavedToDevice,
		Status:         CardStatus(row.Status),
		ErrorCode:      row.ErrorCode,
		ErrorMessage:   row.ErrorMessage,
		CreatedAt:      row.CreatedAt,
		UpdatedAt:      row.UpdatedAt,
		Deleted:        row.Deleted,
	}
}

// NewSummary converts a summary row.
func NewSummary(row postgres.Summary) SummaryEmail {
	return SummaryEmail{
		ID:        row.ID,
		DayKey:    row.DayKey,
		Recipient: row.Recipient,
		RecapIds:  row.RecapIds,
		Status:    SummaryStatus(row.Status),
		SentAt:    row.SentAt,
	}
}

// ConvertAll converts each row. The result is never nil, so it encodes as a JSON array.
func ConvertAll[Row, Record any](rows []Row, convert func(Row) Record) []Record {
	records := make([]Record, len(rows))
	for index, row := range rows {
		records[index] = convert(row)
	}
	return records
}
