package changeset

import (
	"encoding/json"
	"errors"
	"hash/fnv"
	"time"

	"boothnote.app/server/internal/validate"
)

// change is the part of a pushed entry that every kind of record shares.
type change struct {
	body       json.RawMessage
	isDeletion bool
	// editedAt is the entry's updatedAt, which is in the future if the phone's clock is ahead.
	editedAt time.Time
	// updatedAt is editedAt, clamped to the server's clock.
	updatedAt time.Time
	hash      int64
}

func decodeID(body json.RawMessage) (string, error) {
	fields, err := decodeFields[struct {
		ID string `json:"id"`
	}](body)
	if err != nil {
		return "", err
	}
	return fields.ID, validate.ID("id", fields.ID)
}

func decodeChange(body json.RawMessage, now time.Time) (change, error) {
	fields, err := decodeFields[struct {
		UpdatedAt string `json:"updatedAt"`
		Deleted   bool   `json:"deleted"`
	}](body)
	if err != nil {
		return change{}, err
	}
	editedAt, err := parseTime("updatedAt", fields.UpdatedAt)
	if err != nil {
		return change{}, err
	}
	hash := fnv.New64a()
	hash.Write(body)
	updatedAt := editedAt
	if editedAt.After(now) {
		updatedAt = now.Truncate(time.Millisecond)
	}
	return change{body: body, isDeletion: fields.Deleted, editedAt: editedAt, updatedAt: updatedAt, hash: int64(hash.Sum64())}, nil
}

// decodeFields ignores every field that Fields does not declare, the server's own included.
func decodeFields[Fields any](body json.RawMessage) (Fields, error) {
	var fields Fields
	err := json.Unmarshal(body, &fields)
	if err == nil {
		return fields, nil
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return fields, validate.Errorf("%s has the wrong type.", typeError.Field)
	}
	return fields, validate.Errorf("A change must be a JSON object.")
}
