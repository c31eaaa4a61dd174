package verifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/verifications/store"
)

const recordKeyPurpose = "verification"

// Record is a stored verification with its decrypted content.
type Record struct {
	store.Verification
	Content       Content
	CreatedByName string
	SealedByName  *string
	key           keys.Key
	contentJSON   []byte
}

// IsSealed reports whether the record is read-only.
func (r Record) IsSealed() bool { return r.Status == string(api.VerificationStatusSealed) }

// IsCardExpired reports whether the card had expired when it was captured.
func (r Record) IsCardExpired() bool { return isCardExpired(r.Content.Fields.Identity, r.CreatedAt) }

func newKeyOwner(orgID, id uuid.UUID) keys.Owner {
	return keys.Owner{OrgID: orgID, ID: id, Purpose: recordKeyPurpose}
}

// GetRecord returns a record of one of the actor's branches. It does not log a view.
func (s *Service) GetRecord(ctx context.Context, db database.Querier, actor access.Actor, id uuid.UUID) (Record, error) {
	row, err := getRow(ctx, db, actor, id)
	if err != nil {
		return Record{}, err
	}
	return s.decryptRow(row)
}

func getRow(ctx context.Context, db database.Querier, actor access.Actor, id uuid.UUID) (store.GetVerificationRow, error) {
	row, exists, err := findRow(ctx, db, actor, id)
	if err == nil && !exists {
		return row, problem.NewNotFound("verification", id)
	}
	return row, err
}

// findRow returns false for an unused ID, and an error for one that is deleted or not the actor's.
func findRow(ctx context.Context, db database.Querier, actor access.Actor, id uuid.UUID) (store.GetVerificationRow, bool, error) {
	row, err := store.New(db).GetVerification(ctx, id)
	switch {
	case database.IsNoRows(err):
		return row, false, checkNotDeleted(ctx, db, actor, id)
	case err != nil:
		return row, false, fmt.Errorf("get verification %s: %w", id, err)
	case actor.CheckBranch(row.Verification.BranchID) != nil:
		return row, false, problem.NewNotFound("verification", id)
	case row.MasterKeyID == nil:
		return row, false, newDeletedError(id)
	default:
		return row, true, nil
	}
}

func checkNotDeleted(ctx context.Context, db database.Querier, actor access.Actor, id uuid.UUID) error {
	orgID, err := store.New(db).GetDeletedVerificationOrgID(ctx, id)
	switch {
	case database.IsNoRows(err):
		return nil
	case err != nil:
		return fmt.Errorf("get deleted verification %s: %w", id, err)
	case orgID != actor.OrgID:
		return problem.NewNotFound("verification", id)
	default:
		return newDeletedError(id)
	}
}

func (s *Service) decryptRow(row store.GetVerificationRow) (Record, error) {
	record := Record{Verification: row.Verification, CreatedByName: row.CreatedByName, SealedByName: row.SealedByName}
	var err error
	record.key, err = s.Keyring.UnwrapKey(newKeyOwner(record.OrgID, record.ID), *row.MasterKeyID, row.WrappedKey)
	if err != nil {
		return Record{}, err
	}
	record.Content, record.contentJSON, err = decryptContent(record.key, record.EncryptedContent)
	if err != nil {
		return Record{}, problem.New(problem.Conflict, api.ErrorCodeVerificationCorrupt,
			"content of verification %s was altered", record.ID).WithCause(err)
	}
	return record, nil
}

// lockUnsealedRecord returns a record for a change that was prepared against expectedVersion.
func (s *Service) lockUnsealedRecord(ctx context.Context, tx pgx.Tx, actor access.Actor, id uuid.UUID, expectedVersion int) (Record, error) {
	if err := database.LockID(ctx, tx, id); err != nil {
		return Record{}, err
	}
	record, err := s.GetRecord(ctx, tx, actor, id)
	if err != nil {
		return Record{}, err
	}
	return record, checkEditable(record, expectedVersion)
}

func checkEditable(record Record, expectedVersion int) error {
	if record.IsSealed() {
		return newSealedError(record.ID)
	}
	return problem.CheckVersion(expectedVersion, record.Version)
}

// DescribeRecord returns the API representation of a record.
func (s *Service) DescribeRecord(ctx context.Context, db database.Querier, record Record) (api.Verification, error) {
	verification := api.Verification{
		ID:                 record.ID,
		Version:            record.Version,
		BranchID:           record.BranchID,
		CreatedAt:          record.CreatedAt,
		CreatedByName:      record.CreatedByName,
		Method:             api.VerificationMethod(record.Method),
		Status:             api.VerificationStatus(record.Status),
		Missing:            record.Content.ListMissingItems(),
		IsCardExpired:      record.IsCardExpired(),
		Fields:             record.Content.Fields,
		PhoneVerifiedAt:    record.Content.PhoneVerifiedAt,
		SignedForm:         record.Content.SignedForm,
		Chip:               record.Content.FindChipCheck(),
		SealedByName:       record.SealedByName,
		SealedAt:           record.SealedAt,
		SealSignatureValid: record.SealSignatureValid,
	}
	for _, hook := range s.Hooks.OnDescribe {
		if err := hook(ctx, db, record, &verification); err != nil {
			return api.Verification{}, err
		}
	}
	return verification, nil
}

func convertStrings[To, From ~string](values []From) []To {
	return lo.Map(values, func(value From, _ int) To { return To(value) })
}

func newSealedError(id uuid.UUID) error {
	return problem.New(problem.Conflict, api.ErrorCodeVerificationSealed, "verification %s is sealed", id)
}

func newDeletedError(id uuid.UUID) error {
	return problem.New(problem.Gone, api.ErrorCodeVerificationDeleted, "verification %s was deleted", id)
}
