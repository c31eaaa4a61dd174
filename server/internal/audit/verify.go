package audit

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit/store"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/keys"
)

// ErrAltered reports a log that differs from what was signed.
var ErrAltered = errors.New("audit log was altered")

// CheckLog chains the new events of the actor's organisation and verifies its whole chain.
func (s *Service) CheckLog(ctx context.Context, actor access.Actor) (api.AuditCheck, error) {
	head, err := s.ExtendChain(ctx, actor.OrgID)
	if err != nil {
		return api.AuditCheck{}, err
	}
	err = verifyChain(ctx, store.New(s.Pool), s.Signer.PublicKeys, actor.OrgID)
	if err != nil && !errors.Is(err, ErrAltered) {
		return api.AuditCheck{}, fmt.Errorf("verify audit chain of organisation %s: %w", actor.OrgID, err)
	}
	return api.AuditCheck{IsIntact: err == nil, EventCount: head.EventCount}, nil
}

// VerifyAllChains returns the first finding in the chain of each organisation, joined.
func VerifyAllChains(ctx context.Context, db database.Querier, publicKeys keys.PublicKeys) error {
	queries := store.New(db)
	orgIDs, err := queries.ListOrganisationIDs(ctx)
	if err != nil {
		return fmt.Errorf("list organisations: %w", err)
	}
	var errs []error
	for _, orgID := range orgIDs {
		if err := verifyChain(ctx, queries, publicKeys, orgID); err != nil {
			errs = append(errs, fmt.Errorf("organisation %s: %w", orgID, err))
		}
	}
	return errors.Join(errs...)
}

// VerifyExportedDigest returns an error unless a batch has the digest of an exported head. A chain
// whose newest batches were removed with their events is valid in itself; only this reveals it.
func VerifyExportedDigest(ctx context.Context, db database.Querier, digest string) error {
	exists, err := store.New(db).HasBatchWithDigest(ctx, digest)
	if err != nil {
		return fmt.Errorf("find batch with digest %s: %w", digest, err)
	}
	if !exists {
		return fmt.Errorf("%w: no batch has digest %s", ErrAltered, digest)
	}
	return nil
}

func verifyChain(ctx context.Context, queries *store.Queries, publicKeys keys.PublicKeys, orgID uuid.UUID) error {
	var previous store.AuditBatch
	for {
		batches, err := queries.ListBatches(ctx, orgID, previous.BatchNumber)
		if err != nil {
			return err
		}
		if len(batches) == 0 {
			return verifyEventCount(ctx, queries, orgID)
		}
		for _, batch := range batches {
			if err := verifyBatch(ctx, queries, publicKeys, previous.Digest, batch); err != nil {
				return err
			}
			previous = batch
		}
	}
}

func verifyBatch(ctx context.Context, queries *store.Queries, publicKeys keys.PublicKeys, previousDigest string, batch store.AuditBatch) error {
	if !convertBatch(batch).IsAuthentic(publicKeys) {
		return fmt.Errorf("%w: batch %d has an invalid signature", ErrAltered, batch.BatchNumber)
	}
	events, err := queries.ListEventsByID(ctx, batch.EventIds)
	if err != nil {
		return err
	}
	if computeDigest(previousDigest, events) != batch.Digest {
		return fmt.Errorf("%w: batch %d does not match its events or the batch before it", ErrAltered, batch.BatchNumber)
	}
	return nil
}

// verifyEventCount detects events that are neither chained nor queued for chaining.
func verifyEventCount(ctx context.Context, queries *store.Queries, orgID uuid.UUID) error {
	difference, err := queries.CountEventsOutsideChain(ctx, orgID)
	if err != nil || difference == 0 {
		return err
	}
	return fmt.Errorf("%w: the event count differs from the chain's by %+d", ErrAltered, difference)
}
