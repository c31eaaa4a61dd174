package contacts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts/store"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/verifications"
)

// EnsureVerificationContact returns the contact of a verification's customer. If there is none, it
// creates one from the record. An existing contact is never changed.
func (s *Service) EnsureVerificationContact(ctx context.Context, actor access.Actor, verificationID uuid.UUID) (api.Contact, error) {
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.Contact, error) {
		if err := database.LockID(ctx, tx, verificationID); err != nil {
			return api.Contact{}, err
		}
		record, err := s.Verifications.GetRecord(ctx, tx, actor, verificationID)
		if err != nil {
			return api.Contact{}, err
		}
		existing, err := findVerificationContact(ctx, tx, record)
		if err != nil || existing != nil {
			return lo.FromPtr(existing), err
		}
		// The record's national ID may have been corrected after another contact was created from it.
		if err := store.New(tx).UnlinkVerification(ctx, &verificationID); err != nil {
			return api.Contact{}, fmt.Errorf("unlink verification %s: %w", verificationID, err)
		}
		return s.insertContact(ctx, tx, actor, buildContact(record))
	})
}

// DescribeVerification is the verifications.DescribeHook that sets contact_id.
func DescribeVerification(ctx context.Context, db database.Querier, record verifications.Record, verification *api.Verification) error {
	contact, err := findVerificationContact(ctx, db, record)
	if contact != nil {
		verification.ContactID = &contact.ID
	}
	return err
}

// findVerificationContact matches by national ID, or by the record itself if it has none.
func findVerificationContact(ctx context.Context, db database.Querier, record verifications.Record) (*api.Contact, error) {
	row, err := store.New(db).FindVerificationContact(ctx, store.FindVerificationContactParams{
		OrgID: record.OrgID, VerificationID: &record.ID, TaxID: getTaxID(record),
	})
	if database.IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find the contact of verification %s: %w", record.ID, err)
	}
	return new(convertContact(row)), nil
}

func getTaxID(record verifications.Record) string {
	return lo.FromPtrOr(record.Content.Fields.Identity.NationalID, ForeignTaxID)
}

func buildContact(record verifications.Record) api.Contact {
	fields := record.Content.Fields
	// Cards print names in capitals, and only in a Turkish name is "I" the capital of "ı".
	nameLanguage := lo.Ternary(fields.Identity.NationalID == nil, language.Und, language.Turkish)
	return api.Contact{
		ID:             uuid.New(),
		Name:           cases.Title(nameLanguage).String(fields.Identity.FirstName + " " + fields.Identity.LastName),
		TaxID:          getTaxID(record),
		Phone:          fields.Phone,
		Address:        fields.Address,
		VerificationID: &record.ID,
	}
}
