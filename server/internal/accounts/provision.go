package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/accounts/store"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/phone"
	"miyar.app/server/internal/turkish"
)

// InitialUser is a user that is created together with the organisation.
type InitialUser struct {
	ID        uuid.UUID
	Name      string
	Phone     string
	Role      api.Role
	BranchIDs []uuid.UUID
}

// CreateOrganisation stores an organisation with its first branches and users. The API has no
// public sign-up, so only operator commands call it.
func (s *Service) CreateOrganisation(ctx context.Context, organisation api.Organisation, branches []api.Branch, users []InitialUser) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		queries := store.New(tx)
		err := queries.InsertOrganisation(ctx, store.InsertOrganisationParams{
			ID:        organisation.ID,
			Name:      turkish.NormalizeText(organisation.Name),
			TaxID:     organisation.TaxID,
			TaxOffice: organisation.TaxOffice,
			Address:   organisation.Address,
			District:  organisation.District,
			City:      organisation.City,
			Sector:    string(organisation.Sector),
			CreatedAt: s.Clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("insert organisation %s: %w", organisation.ID, err)
		}
		for _, branch := range branches {
			params := store.InsertBranchParams{ID: branch.ID, OrgID: organisation.ID, Name: turkish.NormalizeText(branch.Name)}
			if err := queries.InsertBranch(ctx, params); err != nil {
				return fmt.Errorf("insert branch %s: %w", branch.ID, err)
			}
		}
		for _, user := range users {
			if err := s.insertUser(ctx, queries, organisation.ID, user); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) insertUser(ctx context.Context, queries *store.Queries, orgID uuid.UUID, user InitialUser) error {
	number, err := phone.ParseMobile("phone", user.Phone)
	if err != nil {
		return err
	}
	err = queries.InsertUser(ctx, store.InsertUserParams{
		ID:        user.ID,
		OrgID:     orgID,
		Name:      turkish.NormalizeText(user.Name),
		Phone:     number.E164,
		Role:      string(user.Role),
		CreatedAt: s.Clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("insert user %s: %w", user.ID, err)
	}
	return queries.InsertUserBranches(ctx, user.ID, user.BranchIDs)
}
