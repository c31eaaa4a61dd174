package compliance

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/compliance/store"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/idempotency"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
)

const maxOwnerCount = 20

// CreateOwner adds a beneficial owner to a company.
func (s *Service) CreateOwner(ctx context.Context, actor access.Actor, contactID uuid.UUID, owner api.BeneficialOwner) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		contact, err := contacts.LockContact(ctx, tx, actor.OrgID, contactID)
		if err != nil {
			return err
		}
		isReplay, err := idempotency.ClaimID(ctx, tx, actor.OrgID, owner.ID, []any{contactID, owner})
		if err != nil || isReplay {
			return err
		}
		if err := checkNewOwner(ctx, tx, contact, owner); err != nil {
			return err
		}
		err = store.New(tx).InsertBeneficialOwner(ctx, store.InsertBeneficialOwnerParams{
			ID: owner.ID, ContactID: contactID, Name: turkish.NormalizeText(owner.Name),
			NationalID: owner.NationalID, SharePercent: owner.SharePercent,
		})
		if err != nil {
			return fmt.Errorf("insert beneficial owner %s: %w", owner.ID, err)
		}
		return s.reportContactChange(ctx, tx, actor, contactID)
	})
}

func checkNewOwner(ctx context.Context, tx pgx.Tx, contact api.Contact, newOwner api.BeneficialOwner) error {
	if classifyContact(contact) != api.ContactKindCompany {
		return problem.New(problem.Conflict, api.ErrorCodeContactNotCompany, "contact %s has no company tax number", contact.ID)
	}
	owners, err := listOwners(ctx, tx, contact.ID)
	if err != nil {
		return err
	}
	if err := problem.CheckItemLimit("beneficial owner", int64(len(owners)+1), maxOwnerCount); err != nil {
		return err
	}
	totalShare := lo.FromPtr(newOwner.SharePercent)
	for _, owner := range owners {
		totalShare = totalShare.Add(lo.FromPtr(owner.SharePercent))
	}
	if totalShare.GreaterThan(decimal.NewFromInt(100)) {
		return problem.NewInvalidField("share_percent", api.FieldErrorCodeTooLarge)
	}
	return nil
}

// DeleteOwner removes a beneficial owner.
func (s *Service) DeleteOwner(ctx context.Context, actor access.Actor, id uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		contactID, err := store.New(tx).DeleteBeneficialOwner(ctx, id, actor.OrgID)
		if database.IsNoRows(err) {
			return problem.NewNotFound("beneficial owner", id)
		}
		if err != nil {
			return fmt.Errorf("delete beneficial owner %s: %w", id, err)
		}
		return s.reportContactChange(ctx, tx, actor, contactID)
	})
}

func listOwners(ctx context.Context, db database.Querier, contactID uuid.UUID) ([]api.BeneficialOwner, error) {
	rows, err := store.New(db).ListBeneficialOwners(ctx, contactID)
	if err != nil {
		return nil, fmt.Errorf("list beneficial owners of contact %s: %w", contactID, err)
	}
	return lo.Map(rows, func(row store.ListBeneficialOwnersRow, _ int) api.BeneficialOwner { return api.BeneficialOwner(row) }), nil
}
