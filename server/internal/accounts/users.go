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
	"miyar.app/server/internal/phone"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
)

// ListUsers returns the users whom the actor may edit.
func (s *Service) ListUsers(ctx context.Context, actor access.Actor) ([]api.User, error) {
	return listEditableUsers(ctx, s.Pool, actor)
}

// listEditableUsers omits each user who works in a branch that the actor does not. Otherwise a
// manager could reach that branch by giving the user a phone number of their own.
func listEditableUsers(ctx context.Context, db database.Querier, actor access.Actor) ([]api.User, error) {
	rows, err := store.New(db).ListUsersWithinBranches(ctx, actor.OrgID, actor.BranchIDs)
	if err != nil {
		return nil, fmt.Errorf("list users of organisation %s: %w", actor.OrgID, err)
	}
	return lo.Map(rows, func(row store.ListUsersWithinBranchesRow, _ int) api.User {
		return api.User{
			ID:       row.ID,
			Version:  row.Version,
			Fields:   api.UserFields{Name: row.Name, Phone: row.Phone, Role: api.Role(row.Role), BranchIds: row.BranchIds},
			IsActive: row.DeactivatedAt == nil,
		}
	}), nil
}

func getEditableUser(ctx context.Context, db database.Querier, actor access.Actor, id uuid.UUID) (api.User, error) {
	users, err := listEditableUsers(ctx, db, actor)
	if err != nil {
		return api.User{}, err
	}
	user, ok := lo.Find(users, func(user api.User) bool { return user.ID == id })
	if !ok {
		return api.User{}, problem.NewNotFound("user", id)
	}
	return user, nil
}

// CreateUser adds a user to some of the actor's branches.
func (s *Service) CreateUser(ctx context.Context, actor access.Actor, request api.NewUser) (api.User, error) {
	fields, err := normalizeUserFields(request.Fields, actor.BranchIDs)
	if err != nil {
		return api.User{}, err
	}
	err = s.changeTeam(ctx, actor.OrgID, func(tx pgx.Tx) error {
		isReplay, err := idempotency.ClaimID(ctx, tx, actor.OrgID, request.ID, fields)
		if err != nil || isReplay {
			return err
		}
		if err := s.insertUser(ctx, store.New(tx), actor.OrgID, request.ID, fields); err != nil {
			return err
		}
		return s.recordChange(ctx, tx, actor, api.AuditActionUserCreated, request.ID)
	})
	if err != nil {
		return api.User{}, err
	}
	return getEditableUser(ctx, s.Pool, actor, request.ID)
}

func (s *Service) insertUser(ctx context.Context, queries *store.Queries, orgID, id uuid.UUID, fields api.UserFields) error {
	userCount, err := queries.CountUsers(ctx, orgID)
	if err != nil {
		return fmt.Errorf("count users of organisation %s: %w", orgID, err)
	}
	if err := problem.CheckItemLimit("user", userCount+1, maxUserCount); err != nil {
		return err
	}
	err = queries.InsertUser(ctx, store.InsertUserParams{
		ID: id, OrgID: orgID, Name: fields.Name, Phone: fields.Phone, Role: string(fields.Role), CreatedAt: s.Clock.Now(),
	})
	if err != nil {
		return convertUserError(id, err)
	}
	return queries.InsertUserBranches(ctx, id, fields.BranchIds)
}

func normalizeUserFields(fields api.UserFields, allowedBranchIDs []uuid.UUID) (api.UserFields, error) {
	if otherIDs := lo.Without(fields.BranchIds, allowedBranchIDs...); len(otherIDs) > 0 {
		return fields, problem.NewNotFound("branch", otherIDs[0])
	}
	number, err := phone.ParseMobile("fields.phone", fields.Phone)
	fields.Name, fields.Phone = turkish.NormalizeText(fields.Name), number.E164
	return fields, err
}

func convertUserError(id uuid.UUID, err error) error {
	switch {
	case database.ViolatesConstraint(err, "users_pkey"):
		return problem.NewIDConflict("user", id)
	case database.ViolatesConstraint(err, "users_active_phone"):
		return problem.NewInvalidField("fields.phone", api.FieldErrorCodePhoneInUse)
	default:
		return fmt.Errorf("write user %s: %w", id, err)
	}
}
