// Package media stores recap audio and card images on a local volume.
package media

import (
	"errors"
	"fmt"
	"os"
	"path"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
	partialSuffix = ".partial"
)

// Store keeps each user's files in a directory named by the user's ID.
type Store struct {
	root *os.Root
}

// OpenStore opens the media directory, creating it if necessary.
func OpenStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	root, err := os.OpenRoot(directory)
	if err != nil {
		return nil, fmt.Errorf("open MEDIA_DIRECTORY: %w", err)
	}
	return &Store{root: root}, nil
}

// Close releases the directory.
func (s *Store) Close() error {
	return s.root.Close()
}

// ReadFile returns the content of a stored file. A missing file gives fs.ErrNotExist.
func (s *Store) ReadFile(userID, key string) ([]byte, error) {
	return s.root.ReadFile(path.Join(userID, key))
}

// WriteFile stores content under key. Readers see the previous file or the whole new one, and the
// file is on disk when WriteFile returns, because the phone may then delete its copy. Writes
// to one key must not overlap.
func (s *Store) WriteFile(userID, key string, content []byte) error {
	if err := s.root.MkdirAll(userID, directoryMode); err != nil {
		return err
	}
	finalPath := path.Join(userID, key)
	temporaryPath := finalPath + partialSuffix
	if err := s.writeAndSync(temporaryPath, content); err != nil {
		return errors.Join(err, s.root.RemoveAll(temporaryPath))
	}
	if err := s.root.Rename(temporaryPath, finalPath); err != nil {
		return err
	}
	directory, err := s.root.Open(userID)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func (s *Store) writeAndSync(filePath string, content []byte) error {
	file, err := s.root.OpenFile(filePath, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, fileMode)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func (s *Store) openFile(userID, key string) (file *os.File, size int64, err error) {
	if file, err = s.root.Open(path.Join(userID, key)); err != nil {
		return nil, 0, err
	}
	info, err := file.Stat()
	if err != nil {
		return nil, 0, errors.Join(err, file.Close())
	}
	return file, info.Size(), nil
}

// removeRecordFiles tries every extension instead of the record's key, because an upload that
// failed before its commit leaves a file that no row names.
func (s *Store) removeRecordFiles(userID string, kind Kind, recordID string) (err error) {
	for extension, candidate := range formatByExtension {
		if candidate.kind == kind {
			filePath := path.Join(userID, recordID+"."+extension)
			err = errors.Join(err, s.root.RemoveAll(filePath), s.root.RemoveAll(filePath+partialSuffix))
		}
	}
	return err
}
