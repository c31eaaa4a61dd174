package objectstore_test

import (
	"context"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/objectstore"
	"miyar.app/server/test/fake"
)

// appendOnlyStore is a bucket whose account may not delete.
type appendOnlyStore struct{ objectstore.Store }

func (appendOnlyStore) DeleteObject(context.Context, string) error { return assert.AnError }

func TestStoreFailsEveryCallBeforeItsCheck(t *testing.T) {
	store := objectstore.CheckedStore{Store: &fake.DirectoryStore{Directory: t.TempDir()}}

	_, err := store.GetObject(t.Context(), "key")

	require.ErrorIs(t, err, objectstore.ErrUnchecked)
	require.ErrorIs(t, store.PutObject(t.Context(), "key", nil), objectstore.ErrUnchecked)
	require.ErrorIs(t, store.DeleteObject(t.Context(), "key"), objectstore.ErrUnchecked)
}

func TestStoreThatCannotDeleteAcceptsNoObject(t *testing.T) {
	store := objectstore.CheckedStore{Store: appendOnlyStore{&fake.DirectoryStore{Directory: t.TempDir()}}}

	require.ErrorContains(t, store.CheckAccess(t.Context()), "delete from S3_BUCKET")

	assert.ErrorIs(t, store.PutObject(t.Context(), "key", nil), objectstore.ErrUnchecked)
}

func TestStoreIsUsableAfterItsCheck(t *testing.T) {
	store := objectstore.CheckedStore{Store: &fake.DirectoryStore{Directory: t.TempDir()}}
	require.NoError(t, store.CheckAccess(t.Context()))

	require.NoError(t, store.PutObject(t.Context(), "key", []byte("content")))

	assert.Equal(t, "content", string(lo.Must(store.GetObject(t.Context(), "key"))))
}
