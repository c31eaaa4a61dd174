package verifications

import (
	"context"
	"fmt"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/verifications/store"
)

// FindKnownDetails returns what the actor's branches last recorded about a person, or nil.
func (s *Service) FindKnownDetails(ctx context.Context, actor access.Actor, identity api.Identity) (*api.KnownDetails, error) {
	personDigest, err := s.ComputePersonDigest(ctx, s.Pool, actor.OrgID, FormatPersonIdentifier(normalizeIdentity(identity)))
	if err != nil {
		return nil, err
	}
	id, err := store.New(s.Pool).FindLatestRecordWithDetails(ctx, store.FindLatestRecordWithDetailsParams{
		OrgID: actor.OrgID, PersonDigest: personDigest, BranchIds: actor.BranchIDs,
	})
	if database.IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find latest record of person: %w", err)
	}
	verification, err := s.GetVerification(ctx, actor, id)
	if err != nil {
		return nil, err
	}
	return &api.KnownDetails{
		VerificationID: id,
		CreatedAt:      verification.CreatedAt,
		Address:        verification.Fields.Address,
		Occupation:     verification.Fields.Occupation,
		Phone:          verification.Fields.Phone,
	}, nil
}
