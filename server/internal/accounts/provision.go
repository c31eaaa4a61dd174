package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/accounts/store"
	"miyar.app/server/internal/api"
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
			ID:             organisation.ID,
			Name:           turkish.NormalizeText(organisation.Name),
			TaxID:          organisation.TaxID,
			TaxOffice:      organisation.TaxOffice,
			Address:        organisation.Address,
			District:       organisation.District,
			City:           organisation.City,
			Sector:         string(organisation.Sector),
			IsSetupPending: organisation.IsSetupPending,
			CreatedAt:      s.Clock.Now(),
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
		branchIDs := lo.Map(branches, func(branch api.Branch, _ int) uuid.UUID { return branch.ID })
		for _, user := range users {
			fields, err := normalizeUserFields(api.UserFields{Name: user.Name, Phone: user.Phone, Role: user.Role, BranchIds: user.BranchIDs}, branchIDs)
			if err != nil {
				return err
			}
			if err := s.insertUser(ctx, queries, organisation.ID, user.ID, fields); err != nil {
				return err
			}
		}
		return nil
	})
}
