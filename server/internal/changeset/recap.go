package changeset

import (
	"cmp"
	"context"
	"encoding/json"
	"slices"
	"time"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/language"
	"boothnote.app/server/internal/media"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/validate"
)

const (
	minDurationSec      = 5
	maxDurationSec      = 180
	maxUTCOffsetMinutes = 18 * 60
	maxLevelCount       = 128
	maxLevel            = 100
	maxLinkedCardCount  = 100
)

type recapFields struct {
	RecordedAt         *string      `json:"recordedAt"`
	DayKey             *string      `json:"dayKey"`
	UTCOffsetMinutes   *int         `json:"utcOffsetMinutes"`
	Event              nullableText `json:"event"`
	VendorName         nullableText `json:"vendorName"`
	Booth              nullableText `json:"booth"`
	DurationSec        *int         `json:"durationSec"`
	WaveformLevels     *[]int       `json:"waveformLevels"`
	Language           *string      `json:"language"`
	TranscriptOriginal nullableText `json:"transcriptOriginal"`
	TranscriptEnglish  nullableText `json:"transcriptEnglish"`
	CardIDs            *[]string    `json:"cardIds"`
}

type recapTable struct{ tx *pushTx }

func (t recapTable) load(ctx context.Context, id string) (postgres.Recap, error) {
	return t.tx.GetRecap(ctx, t.tx.UserID, id)
}

func (recapTable) convert(row postgres.Recap) api.Recap { return api.NewRecap(row) }

func (recapTable) getVersion(row postgres.Recap) version {
	return version{row.UpdatedAt, row.ChangeHashes}
}

func (recapTable) isDeletedByUser(row postgres.Recap) bool { return row.Deleted }

func (recapTable) newRow(id string, createdAt time.Time) postgres.Recap {
	return postgres.Recap{
		ID:             id,
		RecordedAt:     createdAt,
		DayKey:         createdAt.Format(time.DateOnly),
		Language:       language.English,
		WaveformLevels: []int{},
		CardIds:        []string{},
	}
}

func (recapTable) prepareInsert(_ context.Context, row postgres.Recap, body json.RawMessage) (postgres.Recap, error) {
	fields, err := decodeFields[recapFields](body)
	if err != nil {
		return row, err
	}
	if fields.RecordedAt == nil || fields.DayKey == nil || fields.DurationSec == nil || fields.Language == nil {
		return row, validate.Errorf("A new recap needs recordedAt, dayKey, durationSec and language.")
	}
	recordedAt, _ := time.Parse(time.RFC3339, *fields.RecordedAt) // merge reports an invalid time.
	_, offsetSeconds := recordedAt.Zone()
	row.UtcOffsetMinutes = offsetSeconds / 60
	return row, nil
}

func (t recapTable) merge(ctx context.Context, stored postgres.Recap, body json.RawMessage) (postgres.Recap, error) {
	row := stored
	fields, err := decodeFields[recapFields](body)
	err = cmp.Or(
		err,
		setField(&row.RecordedAt, "recordedAt", fields.RecordedAt, parseTime),
		setField(&row.DayKey, "dayKey", fields.DayKey, parseDayKey),
		setField(&row.UtcOffsetMinutes, "utcOffsetMinutes", fields.UTCOffsetMinutes, newRangeParser(-maxUTCOffsetMinutes, maxUTCOffsetMinutes)),
		setNullableText(&row.Event, "event", fields.Event, parseShortText),
		setNullableText(&row.VendorName, "vendorName", fields.VendorName, parseShortText),
		setNullableText(&row.Booth, "booth", fields.Booth, parseShortText),
		setField(&row.DurationSec, "durationSec", fields.DurationSec, newRangeParser(minDurationSec, maxDurationSec)),
		setField(&row.WaveformLevels, "waveformLevels", fields.WaveformLevels, parseWaveformLevels),
		setField(&row.Language, "language", fields.Language, parseLanguage),
		setNullableText(&row.TranscriptOriginal, "transcriptOriginal", fields.TranscriptOriginal, parseTranscript),
		setNullableText(&row.TranscriptEnglish, "transcriptEnglish", fields.TranscriptEnglish, parseTranscript),
		setField(&row.CardIds, "cardIds", fields.CardIDs, parseCardIDs),
	)
	if err != nil {
		return row, err
	}
	if !isEqual(row.TranscriptOriginal, stored.TranscriptOriginal) {
		row.TranscriptOriginalEdited = row.TranscriptOriginal != nil
	}
	if !isEqual(row.TranscriptEnglish, stored.TranscriptEnglish) {
		row.TranscriptEnglishEdited = row.TranscriptEnglish != nil
	}
	if fields.CardIDs != nil {
		// An unknown ID stays, because its card may arrive in a later push.
		deletedIDs, err := t.tx.ListDeletedCardIDs(ctx, t.tx.UserID, row.CardIds)
		if err != nil {
			return row, err
		}
		row.CardIds = slices.DeleteFunc(row.CardIds, func(id string) bool { return slices.Contains(deletedIDs, id) })
	}
	return row, nil
}

func (t recapTable) saveEdit(ctx context.Context, before, after postgres.Recap, next version) error {
	if err := t.save(ctx, after, next); err != nil {
		return err
	}
	if isNew := before.ChangedAt.IsZero(); isNew {
		return nil
	}
	return t.tx.service.afterRecapEdit(ctx, t.tx.UserTx, before, after)
}

func (t recapTable) saveTombstone(ctx context.Context, row postgres.Recap, next version) error {
	tombstone := t.newRow(row.ID, row.RecordedAt)
	tombstone.DayKey, tombstone.Deleted = row.DayKey, true
	if err := t.save(ctx, tombstone, next); err != nil {
		return err
	}
	if err := t.tx.EraseRecapHighlights(ctx, t.tx.UserID, row.ID, t.tx.ChangedAt); err != nil {
		return err
	}
	if err := t.tx.EraseRecapActionItems(ctx, t.tx.UserID, row.ID, t.tx.ChangedAt); err != nil {
		return err
	}
	return t.tx.enqueuePurge(ctx, media.KindAudio, row.ID)
}

func (t recapTable) save(ctx context.Context, row postgres.Recap, next version) error {
	return t.tx.SavePushedRecap(ctx, postgres.SavePushedRecapParams{
		UserID:                   t.tx.UserID,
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
		TranscriptOriginal:       row.TranscriptOriginal,
		TranscriptEnglish:        row.TranscriptEnglish,
		TranscriptOriginalEdited: row.TranscriptOriginalEdited,
		TranscriptEnglishEdited:  row.TranscriptEnglishEdited,
		CardIds:                  row.CardIds,
		Deleted:                  row.Deleted,
		UpdatedAt:                next.updatedAt,
		ChangedAt:                t.tx.ChangedAt,
		ChangeHashes:             next.changeHashes,
	})
}

func parseDayKey(field, value string) (string, error) {
	return value, validate.DayKey(field, value)
}

func parseTranscript(field, value string) (string, error) {
	return validate.Text(field, value, validate.MaxTranscriptLength)
}

func parseWaveformLevels(field string, levels []int) ([]int, error) {
	isOutOfRange := func(level int) bool { return level < 0 || level > maxLevel }
	if len(levels) > maxLevelCount || slices.ContainsFunc(levels, isOutOfRange) {
		return nil, validate.Errorf("%s must be at most %d values between 0 and %d.", field, maxLevelCount, maxLevel)
	}
	return levels, nil
}

func parseCardIDs(field string, ids []string) ([]string, error) {
	if len(ids) > maxLinkedCardCount {
		return nil, validate.Errorf("%s can hold at most %d cards.", field, maxLinkedCardCount)
	}
	uniqueIDs := []string{}
	for _, id := range ids {
		if err := validate.ID("Each of "+field, id); err != nil {
			return nil, err
		}
		if !slices.Contains(uniqueIDs, id) {
			uniqueIDs = append(uniqueIDs, id)
		}
	}
	return uniqueIDs, nil
}
