package objectstore

import (
	"context"
	"errors"
	"fmt"
	"sync/atomic"
)

// The keys are constant, so that interrupted checks leave at most one object.
const (
	writtenCheckKey = "access-check"
	absentCheckKey  = "access-check-absent"
)

// ErrUnchecked reports a call to a CheckedStore before CheckAccess has succeeded.
var ErrUnchecked = errors.New("bucket has not passed its access check")

// CheckedStore fails every call until CheckAccess succeeds, so that no file is accepted into a
// bucket from which it cannot be read or deleted.
type CheckedStore struct {
	Store     Store
	isChecked atomic.Bool
}

// CheckAccess proves each permission that the server needs. S3 reports an absent object as such
// only to an account that may list the bucket.
func (s *CheckedStore) CheckAccess(ctx context.Context) error {
	if err := s.Store.PutObject(ctx, writtenCheckKey, []byte(writtenCheckKey)); err != nil {
		return fmt.Errorf("write to S3_BUCKET: %w", err)
	}
	if err := s.Store.DeleteObject(ctx, writtenCheckKey); err != nil {
		return fmt.Errorf("delete from S3_BUCKET: %w", err)
	}
	if _, err := s.Store.GetObject(ctx, absentCheckKey); err != nil && !errors.Is(err, ErrNotFound) {
		return fmt.Errorf("read from S3_BUCKET: %w", err)
	}
	s.isChecked.Store(true)
	return nil
}

// PutObject implements Store.
func (s *CheckedStore) PutObject(ctx context.Context, key string, content []byte) error {
	if !s.isChecked.Load() {
		return ErrUnchecked
	}
	return s.Store.PutObject(ctx, key, content)
}

// GetObject implements Store.
func (s *CheckedStore) GetObject(ctx context.Context, key string) ([]byte, error) {
	if !s.isChecked.Load() {
		return nil, ErrUnchecked
	}
	return s.Store.GetObject(ctx, key)
}

// DeleteObject implements Store.
func (s *CheckedStore) DeleteObject(ctx context.Context, key string) error {
	if !s.isChecked.Load() {
		return ErrUnchecked
	}
	return s.Store.DeleteObject(ctx, key)
}
