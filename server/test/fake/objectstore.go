package fake

import (
	"context"
	"errors"
	"io/fs"
	"os"
	"path/filepath"

	"miyar.app/server/internal/objectstore"
)

// DirectoryStore keeps each object in a file under Directory.
type DirectoryStore struct {
	Fault
	Directory string
}

// PutObject implements objectstore.Store.
func (d *DirectoryStore) PutObject(_ context.Context, key string, content []byte) error {
	if err := d.GetError(); err != nil {
		return err
	}
	path := filepath.Join(d.Directory, key)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	return os.WriteFile(path, content, 0o600)
}

// GetObject implements objectstore.Store.
func (d *DirectoryStore) GetObject(_ context.Context, key string) ([]byte, error) {
	if err := d.GetError(); err != nil {
		return nil, err
	}
	content, err := os.ReadFile(filepath.Join(d.Directory, key))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, objectstore.ErrNotFound
	}
	return content, err
}

// DeleteObject implements objectstore.Store.
func (d *DirectoryStore) DeleteObject(_ context.Context, key string) error {
	if err := d.GetError(); err != nil {
		return err
	}
	return os.RemoveAll(filepath.Join(d.Directory, key))
}
