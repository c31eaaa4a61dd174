// Package access describes the signed-in user of a request and what they may see.
package access

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
)

// Actor is the signed-in user. It is read from the database for every request.
type Actor struct {
	SessionID uuid.UUID
	UserID    uuid.UUID
	OrgID     uuid.UUID
	Name      string
	Role      api.Role
	BranchIDs []uuid.UUID
}

// IsSignedIn is false for the zero Actor, which a public operation gets without a session.
func (a Actor) IsSignedIn() bool { return a.UserID != uuid.Nil }

// IsManager reports whether the actor has the manager role.
func (a Actor) IsManager() bool { return a.Role == api.RoleManager }

// CheckBranch returns a not-found error unless the actor works in the branch.
func (a Actor) CheckBranch(branchID uuid.UUID) error {
	if !slices.Contains(a.BranchIDs, branchID) {
		return problem.NewNotFound("branch", branchID)
	}
	return nil
}

// SelectBranches resolves an optional branch filter. A nil filter selects all of the actor's branches.
func (a Actor) SelectBranches(filter *uuid.UUID) ([]uuid.UUID, error) {
	if filter == nil {
		return a.BranchIDs, nil
	}
	if err := a.CheckBranch(*filter); err != nil {
		return nil, err
	}
	return []uuid.UUID{*filter}, nil
}

type actorKey struct{}

// WithActor returns a context that carries the actor.
func WithActor(ctx context.Context, actor Actor) context.Context {
	return context.WithValue(ctx, actorKey{}, actor)
}

// GetActor returns the actor of the request, or the zero Actor.
func GetActor(ctx context.Context) Actor {
	actor, _ := ctx.Value(actorKey{}).(Actor)
	return actor
}
