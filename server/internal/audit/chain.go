package audit

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/audit/store"
	"miyar.app/server/internal/database"
)

const maxBatchSize = 1000

// ExtendAllChains chains the new events of every organisation.
func (s *Service) ExtendAllChains(ctx context.Context) error {
	orgIDs, err := store.New(s.Pool).ListOrganisationsWithUnchainedEvents(ctx)
	if err != nil {
		return fmt.Errorf("list organisations with unchained events: %w", err)
	}
	errs := make([]error, len(orgIDs))
	for index, orgID := range orgIDs {
		_, errs[index] = s.ExtendChain(ctx, orgID)
	}
	return errors.Join(errs...)
}

// ExtendChain chains every committed event of an organisation and returns the head.
func (s *Service) ExtendChain(ctx context.Context, orgID uuid.UUID) (Head, error) {
	for {
		batchSize, err := database.Transact(ctx, s.Pool, func(tx pgx.Tx) (int, error) { return s.appendBatch(ctx, tx, orgID) })
		if err != nil {
			return Head{}, fmt.Errorf("extend audit chain of organisation %s: %w", orgID, err)
		}
		if batchSize < maxBatchSize {
			return getHead(ctx, s.Pool, orgID)
		}
	}
}

// appendBatch signs up to maxBatchSize unchained events and returns their number.
func (s *Service) appendBatch(ctx context.Context, tx pgx.Tx, orgID uuid.UUID) (int, error) {
	queries := store.New(tx)
	if err := database.LockName(ctx, tx, orgID, "audit_chain"); err != nil {
		return 0, err
	}
	eventIDs, err := queries.DequeueEventIDs(ctx, orgID, maxBatchSize)
	if err != nil || len(eventIDs) == 0 {
		return 0, err
	}
	events, err := queries.ListEventsByID(ctx, eventIDs)
	if err != nil {
		return 0, err
	}
	previous, err := getHead(ctx, tx, orgID)
	if err != nil {
		return 0, err
	}

	batch := store.AuditBatch{
		OrgID:         orgID,
		BatchNumber:   previous.BatchNumber + 1,
		FormatVersion: headFormatVersion,
		EventIds:      eventIDs,
		EventCount:    previous.EventCount + int64(len(eventIDs)),
		Digest:        computeDigest(previous.Digest, events),
		SignedAt:      s.Clock.Now(),
		KeyID:         s.Signer.KeyID(),
	}
	batch.Signature = s.Signer.SignMessage(convertBatch(batch).FormatMessage())
	return len(eventIDs), queries.InsertBatch(ctx, store.InsertBatchParams(batch))
}

// getHead returns the zero Head for a chain without batches.
func getHead(ctx context.Context, db database.Querier, orgID uuid.UUID) (Head, error) {
	batch, err := store.New(db).GetLastBatch(ctx, orgID)
	if err != nil && !database.IsNoRows(err) {
		return Head{}, fmt.Errorf("get audit head of organisation %s: %w", orgID, err)
	}
	return convertBatch(batch), nil
}
