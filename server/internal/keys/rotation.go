package keys

import (
	"context"
	"encoding/hex"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"miyar.app/server/internal/database"
	"miyar.app/server/internal/keys/store"
)

const rewrapBatchSize = 500

// ComputeMasterKeyID names a master key without revealing it.
func ComputeMasterKeyID(masterKey Key) string {
	return hex.EncodeToString(masterKey.ComputeDigest([]byte("master key ID"))[:8])
}

// CheckMasterKeys returns an error if a stored data key is wrapped by a master key that is absent.
func (k *Keyring) CheckMasterKeys(ctx context.Context, db database.Querier) error {
	_, err := k.listUsedMasterKeyIDs(ctx, db)
	return err
}

// RewrapKeys wraps every data key with the current master key and returns how many it changed. It
// commits in batches, so it can run beside the server and continue after an interruption.
func (k *Keyring) RewrapKeys(ctx context.Context, pool *pgxpool.Pool) (int, error) {
	usedIDs, err := k.listUsedMasterKeyIDs(ctx, pool)
	if err != nil {
		return 0, err
	}
	previousIDs := lo.Without(usedIDs, k.currentID)
	totalCount := 0
	for {
		rowCount, err := database.Transact(ctx, pool, func(tx pgx.Tx) (int, error) {
			return k.rewrapBatch(ctx, store.New(tx), previousIDs)
		})
		if err != nil || rowCount == 0 {
			return totalCount, err
		}
		totalCount += rowCount
	}
}

func (k *Keyring) listUsedMasterKeyIDs(ctx context.Context, db database.Querier) ([]string, error) {
	usedIDs, err := store.New(db).ListMasterKeyIDs(ctx)
	if err != nil {
		return nil, fmt.Errorf("list master key IDs: %w", err)
	}
	if missingIDs := lo.Without(usedIDs, lo.Keys(k.masterKeys)...); len(missingIDs) > 0 {
		return nil, fmt.Errorf("stored data keys need the master keys %v, which MASTER_KEYS lacks", missingIDs)
	}
	return usedIDs, nil
}

func (k *Keyring) rewrapBatch(ctx context.Context, queries *store.Queries, previousIDs []string) (int, error) {
	rows, err := queries.LockDataKeys(ctx, previousIDs, rewrapBatchSize)
	if err != nil {
		return 0, fmt.Errorf("lock data keys: %w", err)
	}
	for _, row := range rows {
		owner := Owner{OrgID: row.OrgID, ID: row.OwnerID, Purpose: row.Purpose}
		key, err := k.UnwrapKey(owner, row.MasterKeyID, row.WrappedKey)
		if err != nil {
			return 0, err
		}
		masterKeyID, wrappedKey := k.WrapKey(owner, key)
		err = queries.UpdateDataKey(ctx, store.UpdateDataKeyParams{
			OwnerID: owner.ID, Purpose: owner.Purpose, MasterKeyID: masterKeyID, WrappedKey: wrappedKey,
		})
		if err != nil {
			return 0, fmt.Errorf("update data key %s: %w", owner.formatLabel(), err)
		}
	}
	return len(rows), nil
}
