// Package compliance connects contacts to verifications and applies the MASAK checks to documents.
package compliance

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/compliance/store"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/turkish"
	"miyar.app/server/internal/verifications"
)

// Service implements the compliance operations.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Verifications *verifications.Service
}

// GetIdentification returns a contact's state. A record of any branch counts, because the
// obligation is the organisation's, but the record itself is shown only within its branch.
func (s *Service) GetIdentification(ctx context.Context, actor access.Actor, contactID uuid.UUID) (api.ContactIdentification, error) {
	contact, err := contacts.GetContact(ctx, s.Pool, actor.OrgID, contactID)
	if err != nil {
		return api.ContactIdentification{}, err
	}
	identification := api.ContactIdentification{Kind: classifyContact(contact), State: api.IdentificationStateUnverified}
	if identification.BeneficialOwners, err = listOwners(ctx, s.Pool, contactID); err != nil {
		return api.ContactIdentification{}, err
	}
	records, err := s.listRecords(ctx, s.Pool, actor.OrgID, contact)
	if err != nil || len(records) == 0 {
		return identification, err
	}

	isVerified := lo.SomeBy(records, isComplete)
	identification.State = lo.Ternary(isVerified, api.IdentificationStateVerified, api.IdentificationStateIncomplete)
	visibleIDs := lo.FilterMap(records, func(record verifications.Record, _ int) (uuid.UUID, bool) {
		return record.ID, isComplete(record) == isVerified && actor.CheckBranch(record.BranchID) == nil
	})
	items, err := s.Verifications.ListItemsByID(ctx, visibleIDs)
	if len(items) > 0 {
		identification.Verification = &items[0]
	}
	return identification, err
}

func classifyContact(contact api.Contact) api.ContactKind {
	switch {
	case contact.TaxID == contacts.ForeignTaxID:
		return api.ContactKindForeigner
	case turkish.IsValidNationalID(contact.TaxID):
		return api.ContactKindPerson
	default:
		return api.ContactKindCompany
	}
}

// isComplete needs no seal, because only a manager can seal and the customer is waiting.
func isComplete(record verifications.Record) bool {
	chipCheck := lo.FromPtr(record.Content.FindChipCheck())
	return len(record.Content.ListMissingItems()) == 0 && chipCheck.Outcome != api.ChipOutcomeFailed
}

// listRecords returns the records of the person who identifies the contact.
func (s *Service) listRecords(ctx context.Context, db database.Querier, orgID uuid.UUID, contact api.Contact) ([]verifications.Record, error) {
	personDigest, err := s.findPersonDigest(ctx, db, orgID, contact)
	if err != nil || personDigest == nil {
		return nil, err
	}
	ids, err := store.New(db).ListPersonRecordIDs(ctx, orgID, personDigest)
	if err != nil {
		return nil, fmt.Errorf("list records of contact %s: %w", contact.ID, err)
	}
	return s.Verifications.ListReadableRecords(ctx, db, ids)
}

// findPersonDigest returns nil for a company or a foreigner that has no linked record.
func (s *Service) findPersonDigest(ctx context.Context, db database.Querier, orgID uuid.UUID, contact api.Contact) ([]byte, error) {
	kind := classifyContact(contact)
	if kind == api.ContactKindPerson {
		return s.Verifications.ComputePersonDigest(ctx, db, orgID, contact.TaxID)
	}
	sourceID := lo.Ternary(kind == api.ContactKindForeigner, contact.VerificationID, nil)
	personDigest, err := store.New(db).FindLinkedPersonDigest(ctx, contact.ID, sourceID)
	if err != nil && !database.IsNoRows(err) {
		return nil, fmt.Errorf("find linked person of contact %s: %w", contact.ID, err)
	}
	return personDigest, nil
}
