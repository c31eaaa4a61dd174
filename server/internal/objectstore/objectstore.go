// Package objectstore stores files. Callers encrypt the content first.
package objectstore

import (
	"context"
	"errors"
)

// ErrNotFound reports a key with no object.
var ErrNotFound = errors.New("object not found")

// Store is a bucket of objects.
type Store interface {
	PutObject(ctx context.Context, key string, content []byte) error
	GetObject(ctx context.Context, key string) ([]byte, error)
	// DeleteObject succeeds when the object does not exist.
	DeleteObject(ctx context.Context, key string) error
}
