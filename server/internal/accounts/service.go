// Package accounts manages organisations, their branches and their users.
package accounts

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts/store"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
)

// Service implements the account operations.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}

// GetProfile returns the actor with their organisation and branches.
func (s *Service) GetProfile(ctx context.Context, actor access.Actor) (api.Profile, error) {
	queries := store.New(s.Pool)
	user, err := queries.GetUser(ctx, actor.UserID, actor.OrgID)
	if err != nil {
		return api.Profile{}, fmt.Errorf("get user %s: %w", actor.UserID, err)
	}
	branches, err := queries.ListUserBranches(ctx, actor.UserID)
	if err != nil {
		return api.Profile{}, fmt.Errorf("list branches of user %s: %w", actor.UserID, err)
	}
	organisation, err := GetOrganisation(ctx, s.Pool, actor.OrgID)
	if err != nil {
		return api.Profile{}, err
	}
	return api.Profile{
		ID:           user.ID,
		Name:         user.Name,
		Phone:        user.Phone,
		Role:         api.Role(user.Role),
		Organisation: organisation,
		Branches: lo.Map(branches, func(branch store.ListUserBranchesRow, _ int) api.Branch {
			return api.Branch{ID: branch.ID, Name: branch.Name}
		}),
	}, nil
}
