package keys

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"miyar.app/server/internal/database"
	"miyar.app/server/internal/keys/store"
	"miyar.app/server/internal/problem"
)

// Owner identifies a data key: the row that it protects and what it is used for.
type Owner struct {
	OrgID   uuid.UUID
	ID      uuid.UUID
	Purpose string
}

func (o Owner) formatLabel() string {
	return o.OrgID.String() + "/" + o.ID.String() + "/" + o.Purpose
}

// Keyring stores data keys, each wrapped by a master key from the configuration.
type Keyring struct {
	currentID  string
	masterKeys map[string]Key
}

// NewKeyring wraps new data keys with masterKeys[currentID]. The other master keys only unwrap.
func NewKeyring(currentID string, masterKeys map[string]Key) (*Keyring, error) {
	if _, ok := masterKeys[currentID]; !ok {
		return nil, fmt.Errorf("current master key %q is not configured", currentID)
	}
	return &Keyring{currentID: currentID, masterKeys: masterKeys}, nil
}

// GetKey returns the owner's data key. The key of another organisation is not found.
func (k *Keyring) GetKey(ctx context.Context, db database.Querier, owner Owner) (Key, error) {
	row, err := store.New(db).GetDataKey(ctx, store.GetDataKeyParams{
		OwnerID: owner.ID, Purpose: owner.Purpose, OrgID: owner.OrgID,
	})
	if database.IsNoRows(err) {
		return Key{}, problem.NewNotFound(owner.Purpose, owner.ID).WithCause(err)
	}
	if err != nil {
		return Key{}, fmt.Errorf("get data key %s: %w", owner.formatLabel(), err)
	}
	return k.UnwrapKey(owner, row.MasterKeyID, row.WrappedKey)
}

// EnsureKey returns the owner's data key, creating it on first use.
func (k *Keyring) EnsureKey(ctx context.Context, db database.Querier, owner Owner) (Key, error) {
	key, err := k.GetKey(ctx, db, owner)
	if !database.IsNoRows(err) {
		return key, err
	}
	masterKeyID, wrappedKey := k.WrapKey(owner, GenerateKey())
	err = store.New(db).InsertDataKey(ctx, store.InsertDataKeyParams{
		OwnerID: owner.ID, Purpose: owner.Purpose, OrgID: owner.OrgID,
		MasterKeyID: masterKeyID, WrappedKey: wrappedKey,
	})
	if err != nil {
		return Key{}, fmt.Errorf("insert data key %s: %w", owner.formatLabel(), err)
	}
	// A concurrent request may have inserted its key first.
	return k.GetKey(ctx, db, owner)
}

// DeleteKey makes everything that the owner's key encrypted unreadable.
func (k *Keyring) DeleteKey(ctx context.Context, db database.Querier, ownerID uuid.UUID, purpose string) error {
	if err := store.New(db).DeleteDataKey(ctx, ownerID, purpose); err != nil {
		return fmt.Errorf("delete %s key of %s: %w", purpose, ownerID, err)
	}
	return nil
}

// WrapKey encrypts a data key with the current master key.
func (k *Keyring) WrapKey(owner Owner, key Key) (masterKeyID string, wrappedKey []byte) {
	return k.currentID, k.masterKeys[k.currentID].Encrypt(owner.formatLabel(), key[:])
}

// UnwrapKey decrypts a row of data_keys, for queries that join that table.
func (k *Keyring) UnwrapKey(owner Owner, masterKeyID string, wrappedKey []byte) (Key, error) {
	masterKey, ok := k.masterKeys[masterKeyID]
	if !ok {
		return Key{}, fmt.Errorf("master key %q is not configured", masterKeyID)
	}
	key, err := masterKey.Decrypt(owner.formatLabel(), wrappedKey)
	if err != nil {
		return Key{}, fmt.Errorf("unwrap data key %s: %w", owner.formatLabel(), err)
	}
	return Key(key), nil
}
