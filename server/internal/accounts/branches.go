package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts/store"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/idempotency"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
)

// CreateBranch adds a branch for the actor and for each manager who works in every other branch.
func (s *Service) CreateBranch(ctx context.Context, actor access.Actor, request api.NewBranch) (api.Branch, error) {
	branch := api.Branch{ID: request.ID, Name: turkish.NormalizeText(request.Name)}
	return branch, s.changeTeam(ctx, actor.OrgID, func(tx pgx.Tx) error {
		isReplay, err := idempotency.ClaimID(ctx, tx, actor.OrgID, branch.ID, branch)
		if err != nil || isReplay {
			return err
		}
		queries := store.New(tx)
		branches, err := listBranches(ctx, queries, actor.OrgID)
		if err != nil {
			return err
		}
		if err := problem.CheckItemLimit("branch", int64(len(branches)+1), maxBranchCount); err != nil {
			return err
		}
		if err := checkBranchName(branch, branches); err != nil {
			return err
		}
		if err := insertManagedBranch(ctx, queries, actor, branch); err != nil {
			return err
		}
		return s.recordChange(ctx, tx, actor, api.AuditActionBranchCreated, branch.ID)
	})
}

// RenameBranch changes the name of one of the actor's branches.
func (s *Service) RenameBranch(ctx context.Context, actor access.Actor, id uuid.UUID, name string) (api.Branch, error) {
	if err := actor.CheckBranch(id); err != nil {
		return api.Branch{}, err
	}
	branch := api.Branch{ID: id, Name: turkish.NormalizeText(name)}
	return branch, s.changeTeam(ctx, actor.OrgID, func(tx pgx.Tx) error {
		queries := store.New(tx)
		branches, err := listBranches(ctx, queries, actor.OrgID)
		if err != nil {
			return err
		}
		if err := checkBranchName(branch, branches); err != nil {
			return err
		}
		if err := queries.RenameBranch(ctx, branch.Name, id); err != nil {
			return fmt.Errorf("rename branch %s: %w", id, err)
		}
		return s.recordChange(ctx, tx, actor, api.AuditActionBranchRenamed, id)
	})
}

func listBranches(ctx context.Context, queries *store.Queries, orgID uuid.UUID) ([]api.Branch, error) {
	rows, err := queries.ListBranches(ctx, orgID)
	if err != nil {
		return nil, fmt.Errorf("list branches of organisation %s: %w", orgID, err)
	}
	return lo.Map(rows, func(row store.Branch, _ int) api.Branch { return api.Branch{ID: row.ID, Name: row.Name} }), nil
}

func checkBranchName(branch api.Branch, branches []api.Branch) error {
	for _, other := range branches {
		if other.ID != branch.ID && turkish.FoldText(other.Name) == turkish.FoldText(branch.Name) {
			return problem.NewInvalidField("name", api.FieldErrorCodeBranchNameInUse)
		}
	}
	return nil
}

func insertManagedBranch(ctx context.Context, queries *store.Queries, actor access.Actor, branch api.Branch) error {
	managerIDs, err := queries.ListManagersOfEveryBranch(ctx, actor.OrgID)
	if err != nil {
		return fmt.Errorf("list managers of organisation %s: %w", actor.OrgID, err)
	}
	err = queries.InsertBranch(ctx, store.InsertBranchParams{ID: branch.ID, OrgID: actor.OrgID, Name: branch.Name})
	if database.ViolatesConstraint(err, "branches_pkey") {
		return problem.NewIDConflict("branch", branch.ID)
	}
	if err != nil {
		return fmt.Errorf("insert branch %s: %w", branch.ID, err)
	}
	for _, userID := range lo.Uniq(append(managerIDs, actor.UserID)) {
		if err := queries.InsertUserBranches(ctx, userID, []uuid.UUID{branch.ID}); err != nil {
			return fmt.Errorf("add user %s to branch %s: %w", userID, branch.ID, err)
		}
	}
	return nil
}
