package compliance

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/screening"
)

// checkSanctions fails if the contact, its representative or a beneficial owner has a confirmed match.
func (s *Service) checkSanctions(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, contact api.Contact) error {
	personDigests, err := s.listRelatedPersons(ctx, tx, orgID, contact)
	if err != nil {
		return err
	}
	for _, personDigest := range personDigests {
		isConfirmed, err := screening.HasConfirmedPerson(ctx, tx, orgID, personDigest)
		if err != nil {
			return err
		}
		if isConfirmed {
			return problem.New(problem.Conflict, api.ErrorCodeCustomerBlocked, "a manager's decision blocks contact %s", contact.ID)
		}
	}
	return nil
}

func (s *Service) listRelatedPersons(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, contact api.Contact) ([][]byte, error) {
	var personDigests [][]byte
	contactDigest, err := s.findPersonDigest(ctx, tx, orgID, contact)
	if err != nil {
		return nil, err
	}
	if contactDigest != nil {
		personDigests = append(personDigests, contactDigest)
	}
	owners, err := listOwners(ctx, tx, contact.ID)
	if err != nil {
		return nil, err
	}
	for _, owner := range owners {
		if owner.NationalID == nil {
			continue
		}
		ownerDigest, err := s.Verifications.ComputePersonDigest(ctx, tx, orgID, *owner.NationalID)
		if err != nil {
			return nil, err
		}
		personDigests = append(personDigests, ownerDigest)
	}
	return personDigests, nil
}
