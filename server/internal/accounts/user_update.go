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
	"miyar.app/server/internal/problem"
)

// UpdateUser edits, deactivates or reactivates a user.
func (s *Service) UpdateUser(ctx context.Context, actor access.Actor, id uuid.UUID, update api.UserUpdate) (api.User, error) {
	fields, err := normalizeUserFields(update.Fields, actor.BranchIDs)
	if err != nil {
		return api.User{}, err
	}
	user := api.User{ID: id, Version: update.ExpectedVersion + 1, Fields: fields}
	err = s.changeTeam(ctx, actor.OrgID, func(tx pgx.Tx) error {
		previous, err := getEditableUser(ctx, tx, actor, id)
		if err != nil {
			return err
		}
		if err := problem.CheckVersion(update.ExpectedVersion, previous.Version); err != nil {
			return err
		}
		user.IsActive = lo.FromPtrOr(update.IsActive, previous.IsActive)
		return s.replaceUser(ctx, tx, actor, previous, user)
	})
	return user, err
}

func (s *Service) replaceUser(ctx context.Context, tx pgx.Tx, actor access.Actor, previous, user api.User) error {
	queries := store.New(tx)
	if err := s.writeUser(ctx, queries, user); err != nil {
		return err
	}
	if err := checkManagerRemains(ctx, queries, actor.OrgID); err != nil {
		return err
	}
	isDeactivation := previous.IsActive && !user.IsActive
	if isDeactivation || user.Fields.Phone != previous.Fields.Phone {
		if err := s.revokeCredentials(ctx, tx, actor, user); err != nil {
			return err
		}
	}
	action := lo.Ternary(isDeactivation, api.AuditActionUserDeactivated, api.AuditActionUserUpdated)
	return s.recordChange(ctx, tx, actor, action, user.ID)
}

func (s *Service) writeUser(ctx context.Context, queries *store.Queries, user api.User) error {
	params := store.UpdateUserParams{ID: user.ID, Name: user.Fields.Name, Phone: user.Fields.Phone, Role: string(user.Fields.Role)}
	if !user.IsActive {
		params.DeactivatedAt = new(s.Clock.Now())
	}
	if err := queries.UpdateUser(ctx, params); err != nil {
		return convertUserError(user.ID, err)
	}
	if err := queries.DeleteUserBranches(ctx, user.ID); err != nil {
		return fmt.Errorf("delete branches of user %s: %w", user.ID, err)
	}
	return queries.InsertUserBranches(ctx, user.ID, user.Fields.BranchIds)
}

// checkManagerRemains keeps one user who can edit every other user.
func checkManagerRemains(ctx context.Context, queries *store.Queries, orgID uuid.UUID) error {
	managerIDs, err := queries.ListManagersOfEveryBranch(ctx, orgID)
	if err != nil {
		return fmt.Errorf("list managers of organisation %s: %w", orgID, err)
	}
	if len(managerIDs) == 0 {
		return problem.New(problem.Conflict, api.ErrorCodeLastManager, "one active manager must work in every branch")
	}
	return nil
}

// revokeCredentials removes the user's password and sessions. A manager who changes their own
// number keeps the session of this request.
func (s *Service) revokeCredentials(ctx context.Context, tx pgx.Tx, actor access.Actor, user api.User) error {
	if err := store.New(tx).DeletePassword(ctx, user.ID); err != nil {
		return fmt.Errorf("delete password of user %s: %w", user.ID, err)
	}
	keptSessionID := lo.Ternary(user.IsActive, actor.SessionID, uuid.Nil)
	return RevokeUserSessions(ctx, tx, user.ID, keptSessionID, s.Clock.Now())
}
