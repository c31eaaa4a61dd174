package verifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/database"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/namesearch"
	"miyar.app/server/internal/turkish"
	"miyar.app/server/internal/verifications/store"
)

// ComputePersonDigest returns the value of verification_persons.person_digest for an identifier.
func (s *Service) ComputePersonDigest(ctx context.Context, db database.Querier, orgID uuid.UUID, identifier string) ([]byte, error) {
	key, err := s.Keyring.EnsureKey(ctx, db, keys.Owner{OrgID: orgID, ID: orgID, Purpose: "person_digest"})
	if err != nil {
		return nil, err
	}
	return key.ComputeDigest([]byte(identifier)), nil
}

// indexRecord rewrites the rows by which a record is found without decrypting it.
func (s *Service) indexRecord(ctx context.Context, tx pgx.Tx, record Record) error {
	queries, identity := store.New(tx), record.Content.Fields.Identity
	if err := queries.DeleteNamePrefixes(ctx, record.ID); err != nil {
		return fmt.Errorf("delete name prefixes of verification %s: %w", record.ID, err)
	}
	foldedName := turkish.FoldText(identity.FirstName + " " + identity.LastName)
	err := queries.InsertNamePrefixes(ctx, store.InsertNamePrefixesParams{
		BranchID:       record.BranchID,
		Prefixes:       namesearch.ListPrefixes(foldedName),
		Status:         record.Status,
		CreatedAt:      record.CreatedAt,
		VerificationID: record.ID,
		FoldedName:     foldedName,
	})
	if err != nil {
		return fmt.Errorf("insert name prefixes of verification %s: %w", record.ID, err)
	}
	personDigest, err := s.ComputePersonDigest(ctx, tx, record.OrgID, FormatPersonIdentifier(identity))
	if err != nil {
		return err
	}
	return queries.UpsertPerson(ctx, store.UpsertPersonParams{
		VerificationID: record.ID, OrgID: record.OrgID, PersonDigest: personDigest,
	})
}
