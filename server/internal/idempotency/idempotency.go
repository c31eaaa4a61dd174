// Package idempotency recognises a repeated request that creates a row under a client-generated ID.
package idempotency

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/idempotency/store"
	"miyar.app/server/internal/problem"
)

// ClaimID binds id to request, and reports whether the same request has already been committed.
// Another request with that id is a conflict. A concurrent claim waits for this transaction to end.
func ClaimID(ctx context.Context, tx pgx.Tx, orgID, id uuid.UUID, request any) (isReplay bool, err error) {
	queries := store.New(tx)
	digest := sha256.Sum256(lo.Must(json.Marshal(request)))
	insertedCount, err := queries.InsertRequest(ctx, store.InsertRequestParams{ID: id, OrgID: orgID, Digest: digest[:]})
	if err != nil {
		return false, fmt.Errorf("claim ID %s: %w", id, err)
	}
	if insertedCount == 1 {
		return false, nil
	}
	first, err := queries.GetRequest(ctx, id)
	if err != nil {
		return false, fmt.Errorf("get the first request for ID %s: %w", id, err)
	}
	if first.OrgID != orgID || !bytes.Equal(first.Digest, digest[:]) {
		return false, problem.NewIDConflict("ID", id)
	}
	return true, nil
}
