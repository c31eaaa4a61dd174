// Package contacts stores the people and companies that a shop trades with, and their current accounts.
//
// A contact belongs to the whole organisation. Its account entries belong to branches.
package contacts

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/changes"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/contacts/store"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/idempotency"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
	"miyar.app/server/internal/verifications"
)

// TransactionHook runs while the contact is locked. An error stops the collection or payment.
type TransactionHook func(ctx context.Context, tx pgx.Tx, actor access.Actor, contactID uuid.UUID, request api.NewCustomerTransaction) error

// Hooks lets the features that depend on this package take part in its operations.
type Hooks struct {
	BeforeTransaction []TransactionHook
}

// Service implements the contact and current account operations.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Verifications *verifications.Service
	Hooks         Hooks
}

// GetContact returns a contact of the actor's organisation.
func (s *Service) GetContact(ctx context.Context, actor access.Actor, id uuid.UUID) (api.Contact, error) {
	return GetContact(ctx, s.Pool, actor.OrgID, id)
}

// CreateContact stores a contact. Repeating the request returns that contact.
func (s *Service) CreateContact(ctx context.Context, actor access.Actor, request api.NewContact) (api.Contact, error) {
	contact, err := normalizeContact(api.Contact{
		ID: request.ID, Name: request.Name, TaxID: request.TaxID, Phone: request.Phone, Email: request.Email,
		TaxOffice: request.TaxOffice, Address: request.Address, District: request.District, City: request.City,
	})
	if err != nil {
		return api.Contact{}, err
	}
	if err := checkTaxID(contact.TaxID); err != nil {
		return api.Contact{}, err
	}
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.Contact, error) {
		isReplay, err := idempotency.ClaimID(ctx, tx, actor.OrgID, contact.ID, contact)
		if err != nil {
			return api.Contact{}, err
		}
		if isReplay {
			return GetContact(ctx, tx, actor.OrgID, contact.ID)
		}
		return s.insertContact(ctx, tx, actor, contact)
	})
}

func (s *Service) insertContact(ctx context.Context, tx pgx.Tx, actor access.Actor, contact api.Contact) (api.Contact, error) {
	row, err := store.New(tx).InsertContact(ctx, store.InsertContactParams{
		ID: contact.ID, OrgID: actor.OrgID, Name: contact.Name, FoldedName: turkish.FoldText(contact.Name),
		TaxID: contact.TaxID, Phone: contact.Phone, Email: contact.Email, TaxOffice: contact.TaxOffice,
		Address: contact.Address, District: contact.District, City: contact.City,
		VerificationID: contact.VerificationID, CreatedAt: s.Clock.Now(),
	})
	if err != nil {
		return api.Contact{}, convertSaveError(contact.ID, err)
	}
	return s.completeSave(ctx, tx, actor, row, api.AuditActionContactCreated)
}

// UpdateContact replaces the fields of a contact.
func (s *Service) UpdateContact(ctx context.Context, actor access.Actor, id uuid.UUID, request api.ContactUpdate) (api.Contact, error) {
	contact, err := normalizeContact(api.Contact{
		Name: request.Name, TaxID: request.TaxID, Phone: request.Phone, Email: request.Email,
		TaxOffice: request.TaxOffice, Address: request.Address, District: request.District, City: request.City,
	})
	if err != nil {
		return api.Contact{}, err
	}
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.Contact, error) {
		current, err := lockVersion(ctx, tx, actor.OrgID, id, request.ExpectedVersion)
		if err != nil {
			return api.Contact{}, err
		}
		if contact.TaxID != current.TaxID {
			if err := checkTaxIDChange(ctx, tx, id, contact.TaxID); err != nil {
				return api.Contact{}, err
			}
		}
		row, err := store.New(tx).UpdateContact(ctx, store.UpdateContactParams{
			ID: id, Name: contact.Name, FoldedName: turkish.FoldText(contact.Name),
			TaxID: contact.TaxID, Phone: contact.Phone, Email: contact.Email, TaxOffice: contact.TaxOffice,
			Address: contact.Address, District: contact.District, City: contact.City,
		})
		if err != nil {
			return api.Contact{}, convertSaveError(id, err)
		}
		return s.completeSave(ctx, tx, actor, row, api.AuditActionContactUpdated)
	})
}

// checkTaxIDChange keeps one taxpayer's entries from moving to another.
func checkTaxIDChange(ctx context.Context, tx pgx.Tx, id uuid.UUID, taxID string) error {
	hasTransactions, err := store.New(tx).HasTransactions(ctx, id)
	if err != nil {
		return fmt.Errorf("find transactions of contact %s: %w", id, err)
	}
	if hasTransactions {
		return problem.NewInvalidField("tax_id", api.FieldErrorCodeLocked)
	}
	return checkTaxID(taxID)
}

// DeleteContact deletes a contact that no document or account entry refers to.
func (s *Service) DeleteContact(ctx context.Context, actor access.Actor, id uuid.UUID, expectedVersion int) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := lockVersion(ctx, tx, actor.OrgID, id, expectedVersion); err != nil {
			return err
		}
		err := store.New(tx).DeleteContact(ctx, id)
		if serverError, ok := errors.AsType[*pgconn.PgError](err); ok && serverError.Code == pgerrcode.ForeignKeyViolation {
			return problem.New(problem.Conflict, api.ErrorCodeContactInUse, "contact %s has documents or account entries", id)
		}
		if err != nil {
			return fmt.Errorf("delete contact %s: %w", id, err)
		}
		return s.reportChange(ctx, tx, actor, api.AuditActionContactDeleted, id, uuid.Nil)
	})
}

func lockVersion(ctx context.Context, tx pgx.Tx, orgID, id uuid.UUID, expectedVersion int) (api.Contact, error) {
	contact, err := LockContact(ctx, tx, orgID, id)
	if err != nil {
		return api.Contact{}, err
	}
	return contact, problem.CheckVersion(expectedVersion, contact.Version)
}

func convertSaveError(id uuid.UUID, err error) error {
	if database.ViolatesConstraint(err, "contacts_tax_id") {
		return problem.NewInvalidField("tax_id", api.FieldErrorCodeDuplicate)
	}
	return fmt.Errorf("save contact %s: %w", id, err)
}

func (s *Service) completeSave(ctx context.Context, tx pgx.Tx, actor access.Actor, row store.Contact, action api.AuditAction) (api.Contact, error) {
	if err := indexContact(ctx, tx, row); err != nil {
		return api.Contact{}, err
	}
	return convertContact(row), s.reportChange(ctx, tx, actor, action, row.ID, uuid.Nil)
}

func (s *Service) reportChange(ctx context.Context, tx pgx.Tx, actor access.Actor, action api.AuditAction, contactID, branchID uuid.UUID) error {
	return changes.ReportChange(ctx, tx, actor, api.LiveEventTypeContact, audit.Event{
		Action: action, SubjectID: contactID, BranchID: branchID, OccurredAt: s.Clock.Now(),
	})
}
