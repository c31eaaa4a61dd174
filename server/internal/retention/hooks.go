package retention

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/issuing"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/retention/store"
	"miyar.app/server/internal/verifications"
)

// RegisterHooks tracks each saved record and protects those that back a document.
func RegisterHooks(hooks *verifications.Hooks, issuingHooks *issuing.Hooks) {
	hooks.AfterSave = append(hooks.AfterSave, trackRecord)
	hooks.BeforeIdentityChange = append(hooks.BeforeIdentityChange, checkPersonChange)
	hooks.BeforeDelete = append(hooks.BeforeDelete, checkDeletable)
	issuingHooks.BeforeNumbering = append(issuingHooks.BeforeNumbering, linkDocument)
}

func linkDocument(ctx context.Context, tx pgx.Tx, attempt issuing.Attempt) error {
	if err := store.New(tx).CopyContactLink(ctx, attempt.Record.ID, attempt.Contact.ID); err != nil {
		return fmt.Errorf("link document %s to its verification: %w", attempt.Record.ID, err)
	}
	return nil
}

func trackRecord(ctx context.Context, tx pgx.Tx, record verifications.Record) error {
	err := store.New(tx).InsertRetainedRecord(ctx, store.InsertRetainedRecordParams{
		VerificationID: record.ID, BranchID: record.BranchID, LastActivityAt: record.CreatedAt,
	})
	if err != nil {
		return fmt.Errorf("track retention of verification %s: %w", record.ID, err)
	}
	return nil
}

// checkPersonChange treats another national ID or passport number as a deletion, because the
// previous person loses the record.
func checkPersonChange(ctx context.Context, tx pgx.Tx, _ access.Actor, record verifications.Record, identity api.Identity) error {
	if verifications.FormatPersonIdentifier(identity) == verifications.FormatPersonIdentifier(record.Content.Fields.Identity) {
		return nil
	}
	return checkDeletable(ctx, tx, record)
}

// checkDeletable refuses a record after whose capture a document was issued to its person.
func checkDeletable(ctx context.Context, tx pgx.Tx, record verifications.Record) error {
	person, err := lockPerson(ctx, tx, record)
	if err != nil {
		return err
	}
	isBacking, err := store.New(tx).IsRecordBackingDocument(ctx, store.IsRecordBackingDocumentParams{
		VerificationID: record.ID, RecordIds: person.RecordIDs, DocumentIds: person.DocumentIDs,
	})
	if err != nil {
		return fmt.Errorf("find documents backed by verification %s: %w", record.ID, err)
	}
	if isBacking {
		return problem.New(problem.Conflict, api.ErrorCodeVerificationBacksDocument,
			"verification %s identifies the party of an issued document", record.ID)
	}
	return nil
}
