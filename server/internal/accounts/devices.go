package accounts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts/store"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
)

// ListDevices returns the valid sessions of the users whom the actor may edit.
func (s *Service) ListDevices(ctx context.Context, actor access.Actor) ([]api.Device, error) {
	userIDs, err := s.listEditableUserIDs(ctx, actor)
	if err != nil {
		return nil, err
	}
	rows, err := store.New(s.Pool).ListSessions(ctx, userIDs, s.Clock.Now())
	if err != nil {
		return nil, fmt.Errorf("list sessions of organisation %s: %w", actor.OrgID, err)
	}
	return lo.Map(rows, func(row store.ListSessionsRow, _ int) api.Device {
		return api.Device{
			ID:         row.ID,
			DeviceName: row.DeviceName,
			UserName:   row.UserName,
			SignedInAt: row.CreatedAt,
			LastSeenAt: row.LastSeenAt,
			IsCurrent:  row.ID == actor.SessionID,
		}
	}), nil
}

// RevokeDevice ends one session of a user whom the actor may edit.
func (s *Service) RevokeDevice(ctx context.Context, actor access.Actor, id uuid.UUID) error {
	userIDs, err := s.listEditableUserIDs(ctx, actor)
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		rowCount, err := store.New(tx).RevokeSession(ctx, store.RevokeSessionParams{ID: id, UserIds: userIDs, Now: s.Clock.Now()})
		if err != nil {
			return fmt.Errorf("revoke session %s: %w", id, err)
		}
		if rowCount == 0 {
			return problem.NewNotFound("device", id)
		}
		return s.recordChange(ctx, tx, actor, api.AuditActionDeviceRevoked, id)
	})
}

// RevokeUserSessions ends every session of the user except keptSessionID.
func RevokeUserSessions(ctx context.Context, tx pgx.Tx, userID, keptSessionID uuid.UUID, now time.Time) error {
	params := store.RevokeUserSessionsParams{UserID: userID, KeptSessionID: keptSessionID, Now: now}
	if err := store.New(tx).RevokeUserSessions(ctx, params); err != nil {
		return fmt.Errorf("revoke sessions of user %s: %w", userID, err)
	}
	return nil
}

func (s *Service) listEditableUserIDs(ctx context.Context, actor access.Actor) ([]uuid.UUID, error) {
	users, err := s.ListUsers(ctx, actor)
	return lo.Map(users, func(user api.User, _ int) uuid.UUID { return user.ID }), err
}
