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

// RegisterHooks adds contact_id to a record, and keeps a contact linked when a record is deleted.
func RegisterHooks(hooks *verifications.Hooks) {
	hooks.OnDescribe = append(hooks.OnDescribe, addContactID)
	hooks.BeforeDelete = append(hooks.BeforeDelete, relinkContact)
}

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
		if err := lockPerson(ctx, tx, record); err != nil {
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

// lockPerson serialises the transactions that create or relink one person's contact.
func lockPerson(ctx context.Context, tx pgx.Tx, record verifications.Record) error {
	return database.LockName(ctx, tx, record.OrgID, "person/"+verifications.FormatPersonIdentifier(record.Content.Fields.Identity))
}

// relinkContact moves the contact of a record to another record of the same person. That link is
// all that identifies a foreigner's contact.
func relinkContact(ctx context.Context, tx pgx.Tx, record verifications.Record) error {
	if err := lockPerson(ctx, tx, record); err != nil {
		return err
	}
	if err := store.New(tx).RelinkContact(ctx, record.ID); err != nil {
		return fmt.Errorf("relink the contact of verification %s: %w", record.ID, err)
	}
	return nil
}

func addContactID(ctx context.Context, db database.Querier, record verifications.Record, verification *api.Verification) error {
	contact, err := findVerificationContact(ctx, db, record)
	if contact != nil {
		verification.ContactID = &contact.ID
	}
	return err
}

// findVerificationContact matches by national ID, or by the person's records if they have none.
func findVerificationContact(ctx context.Context, db database.Querier, record verifications.Record) (*api.Contact, error) {
	var row store.Contact
	var err error
	if nationalID := record.Content.Fields.Identity.NationalID; nationalID != nil {
		row, err = store.New(db).FindContactByNationalID(ctx, record.OrgID, *nationalID)
	} else {
		row, err = store.New(db).FindForeignerContact(ctx, record.ID)
	}
	if database.IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find the contact of verification %s: %w", record.ID, err)
	}
	return new(convertContact(row)), nil
}

func buildContact(record verifications.Record) api.Contact {
	fields := record.Content.Fields
	// Cards print names in capitals, and only in a Turkish name is "I" the capital of "ı".
	nameLanguage := lo.Ternary(verifications.IsTurkishCard(fields.Identity), language.Turkish, language.Und)
	return api.Contact{
		ID:             uuid.New(),
		Name:           cases.Title(nameLanguage).String(fields.Identity.FirstName + " " + fields.Identity.LastName),
		TaxID:          lo.FromPtrOr(fields.Identity.NationalID, ForeignTaxID),
		Phone:          fields.Phone,
		Address:        fields.Address,
		VerificationID: &record.ID,
	}
}
