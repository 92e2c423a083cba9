package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/postgres"
)

var errRecordNotFound = apperror.New(apperror.NotFound, "The recap or card of this file was not found. Sync it first.")

// Service ties stored files to the recaps and cards that own them.
type Service struct {
	database *postgres.Database
	store    *Store
}

// File is an open stored file. The caller closes Content.
type File struct {
	Content     io.ReadCloser
	ContentType string
	Size        int64
}

// NewService returns a Service.
func NewService(database *postgres.Database, store *Store) *Service {
	return &Service{database: database, store: store}
}

// Upload stores body as the file of the record that key names, and returns its size in bytes.
// The caller limits the size of body.
func (s *Service) Upload(ctx context.Context, userID, key string, body io.Reader) (int, error) {
	recordID, keyFormat, err := parseKey(key)
	if err != nil {
		return 0, err
	}
	content, err := io.ReadAll(body)
	if err != nil {
		return 0, fmt.Errorf("read upload: %w", err)
	}
	if err := keyFormat.checkContent(content); err != nil {
		return 0, err
	}
	// The file is written under the user's lock. A deletion therefore either commits first and is
	// seen here, or commits afterwards and its purge job finds the file.
	return len(content), s.database.WriteAsUser(ctx, userID, func(tx postgres.UserTx) error {
		if _, err := getStoredKey(ctx, tx.Queries, userID, keyFormat.kind, recordID); err != nil {
			return err
		}
		if err := s.store.WriteFile(userID, key, content); err != nil {
			return fmt.Errorf("store %s: %w", key, err)
		}
		params := postgres.SetRecapAudioKeyParams{UserID: userID, ID: recordID, MediaKey: key, ChangedAt: tx.ChangedAt}
		if keyFormat.kind == KindImage {
			return tx.SetCardImageKey(ctx, postgres.SetCardImageKeyParams(params))
		}
		return tx.SetRecapAudioKey(ctx, params)
	})
}

// Open returns the file stored under key, unless its record is deleted.
func (s *Service) Open(ctx context.Context, userID, key string) (File, error) {
	recordID, keyFormat, err := parseKey(key)
	if err != nil {
		return File{}, err
	}
	storedKey, err := getStoredKey(ctx, s.database.Queries, userID, keyFormat.kind, recordID)
	if err != nil {
		return File{}, err
	}
	if storedKey == nil || *storedKey != key {
		return File{}, apperror.ErrNotFound
	}
	content, size, err := s.store.openFile(userID, key)
	if errors.Is(err, fs.ErrNotExist) {
		return File{}, apperror.ErrNotFound
	}
	return File{Content: content, ContentType: keyFormat.contentType, Size: size}, err
}

// getStoredKey returns the media key of a record that exists and is not deleted.
func getStoredKey(ctx context.Context, queries *postgres.Queries, userID string, kind Kind, recordID string) (*string, error) {
	if kind == KindImage {
		card, err := queries.GetCard(ctx, userID, recordID)
		return card.ImageRemoteKey, checkRecord(card.Deleted, err)
	}
	recap, err := queries.GetRecap(ctx, userID, recordID)
	return recap.AudioRemoteKey, checkRecord(recap.Deleted, err)
}

func checkRecord(isDeleted bool, queryError error) error {
	switch {
	case postgres.IsNotFound(queryError):
		return errRecordNotFound
	case isDeleted:
		return apperror.ErrRecordDeleted
	default:
		return queryError
	}
}
