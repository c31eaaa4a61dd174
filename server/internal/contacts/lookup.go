package contacts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts/store"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
)

// GetContact returns a contact of an organisation.
func GetContact(ctx context.Context, db database.Querier, orgID, id uuid.UUID) (api.Contact, error) {
	contactsByID, err := GetContacts(ctx, db, orgID, []uuid.UUID{id})
	return contactsByID[id], err
}

// GetContacts returns contacts by ID. Any ID that the organisation lacks is a not-found error.
func GetContacts(ctx context.Context, db database.Querier, orgID uuid.UUID, ids []uuid.UUID) (map[uuid.UUID]api.Contact, error) {
	rows, err := store.New(db).ListContactsByID(ctx, orgID, ids)
	if err != nil {
		return nil, fmt.Errorf("get %d contact(s): %w", len(ids), err)
	}
	contactsByID := lo.SliceToMap(rows, func(row store.Contact) (uuid.UUID, api.Contact) { return row.ID, convertContact(row) })
	for _, id := range ids {
		if !lo.HasKey(contactsByID, id) {
			return nil, problem.NewNotFound("contact", id)
		}
	}
	return contactsByID, nil
}

// LockContact returns a contact and blocks other writers of it until tx ends.
func LockContact(ctx context.Context, tx pgx.Tx, orgID, id uuid.UUID) (api.Contact, error) {
	row, err := store.New(tx).LockContact(ctx, orgID, id)
	if database.IsNoRows(err) {
		return api.Contact{}, problem.NewNotFound("contact", id)
	}
	if err != nil {
		return api.Contact{}, fmt.Errorf("lock contact %s: %w", id, err)
	}
	return convertContact(row), nil
}

// SaveRegistration stores the result of an e-invoice registration check. The version is unchanged,
// so that a check does not make an open editor stale.
func SaveRegistration(ctx context.Context, db database.Querier, orgID, id uuid.UUID, isRegistered bool, checkedAt time.Time) (api.Contact, error) {
	row, err := store.New(db).UpdateRegistration(ctx, store.UpdateRegistrationParams{
		OrgID: orgID, ID: id, EinvoiceRegistered: &isRegistered, CheckedAt: &checkedAt,
	})
	if database.IsNoRows(err) {
		return api.Contact{}, problem.NewNotFound("contact", id)
	}
	if err != nil {
		return api.Contact{}, fmt.Errorf("save the registration of contact %s: %w", id, err)
	}
	return convertContact(row), nil
}

// Party is a counterparty as a bank reports it. Either field may be empty.
type Party struct {
	Name  string
	TaxID string
}

// MatchParties returns the contact of each party, or nil. A party with a valid tax ID matches only
// by that ID. Any other party matches by its folded name, if exactly one contact has that name.
func MatchParties(ctx context.Context, db database.Querier, orgID uuid.UUID, parties []Party) ([]*api.Contact, error) {
	foldedNames := lo.Map(parties, func(party Party, _ int) string { return turkish.FoldText(party.Name) })
	rows, err := store.New(db).ListPartyCandidates(ctx, store.ListPartyCandidatesParams{
		OrgID:       orgID,
		FoldedNames: lo.Reject(foldedNames, func(_ string, index int) bool { return turkish.IsValidTaxID(parties[index].TaxID) }),
		TaxIds:      lo.Map(parties, func(party Party, _ int) string { return party.TaxID }),
	})
	if err != nil {
		return nil, fmt.Errorf("match %d parties: %w", len(parties), err)
	}
	rowsByName := lo.GroupBy(rows, func(row store.Contact) string { return row.FoldedName })
	rowsByTaxID := lo.GroupBy(rows, func(row store.Contact) string { return row.TaxID })
	matches := make([]*api.Contact, len(parties))
	for index, party := range parties {
		candidates := rowsByName[foldedNames[index]]
		if turkish.IsValidTaxID(party.TaxID) {
			candidates = rowsByTaxID[party.TaxID]
		}
		if len(candidates) == 1 {
			matches[index] = new(convertContact(candidates[0]))
		}
	}
	return matches, nil
}
