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
	"miyar.app/server/internal/paging"
)

// ErrAltered reports a log that differs from what was signed.
var ErrAltered = errors.New("audit log was altered")

// CheckLog chains the new events of the actor's organisation and verifies the page of its chain
// that follows cursor. No earlier result is stored, so every check starts at the first event.
func (s *Service) CheckLog(ctx context.Context, actor access.Actor, cursor *string) (api.AuditCheck, error) {
	page, err := paging.ParseRequest(cursor, nil, chainStart)
	if err != nil {
		return api.AuditCheck{}, err
	}
	head, err := s.ExtendChain(ctx, actor.OrgID)
	if err != nil {
		return api.AuditCheck{}, err
	}
	verifier := chainVerifier{queries: store.New(s.Pool), publicKeys: s.Signer.PublicKeys, orgID: actor.OrgID, head: head}
	position, err := verifier.verifyPage(ctx, page.After)
	switch {
	case errors.Is(err, ErrAltered):
		return api.AuditCheck{EventCount: head.EventCount}, nil
	case err != nil:
		return api.AuditCheck{}, fmt.Errorf("verify audit chain of organisation %s: %w", actor.OrgID, err)
	case verifier.isAtHead(position):
		return api.AuditCheck{EventCount: head.EventCount, IsIntact: true}, nil
	default:
		progress := api.AuditCheckProgress{VerifiedEventCount: position.EventCount, NextCursor: paging.EncodeCursor(position)}
		return api.AuditCheck{EventCount: head.EventCount, Progress: &progress}, nil
	}
}

// VerifyAllChains returns the first finding in the chain of each organisation, joined.
func VerifyAllChains(ctx context.Context, db database.Querier, publicKeys keys.PublicKeys) error {
	orgIDs, err := store.New(db).ListOrganisationIDs(ctx)
	if err != nil {
		return fmt.Errorf("list organisations: %w", err)
	}
	var errs []error
	for _, orgID := range orgIDs {
		if err := verifyChain(ctx, db, publicKeys, orgID); err != nil {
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

func verifyChain(ctx context.Context, db database.Querier, publicKeys keys.PublicKeys, orgID uuid.UUID) error {
	head, err := getHead(ctx, db, orgID)
	if err != nil {
		return err
	}
	verifier := chainVerifier{queries: store.New(db), publicKeys: publicKeys, orgID: orgID, head: head}
	position := chainStart
	for {
		position, err = verifier.verifyPage(ctx, position)
		if err != nil || verifier.isAtHead(position) {
			return err
		}
	}
}
