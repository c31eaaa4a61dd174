package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/auth/store"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
)

const (
	sessionLifetime = 30 * 24 * time.Hour
	// lastSeenPrecision avoids a write on every request.
	lastSeenPrecision = 5 * time.Minute
)

type sessionClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// CreateSession signs a user in and returns the session token.
func (s *Service) CreateSession(ctx context.Context, user access.Actor, deviceName string) (string, error) {
	now := s.Clock.Now()
	session := store.InsertSessionParams{
		ID:         uuid.New(),
		UserID:     user.UserID,
		DeviceName: turkish.NormalizeText(deviceName),
		CreatedAt:  now,
		ExpiresAt:  now.Add(sessionLifetime),
	}
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := store.New(tx).InsertSession(ctx, session); err != nil {
			return fmt.Errorf("insert session of user %s: %w", user.UserID, err)
		}
		return accounts.RecordTeamEvent(ctx, tx, user, audit.Event{Action: api.AuditActionSignedIn, SubjectID: session.ID, OccurredAt: now})
	})
	if err != nil {
		return "", err
	}
	claims := sessionClaims{
		RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)},
		SessionID:        session.ID,
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.SessionKey[:])
}

// AuthenticateToken returns the token's user. Role and branches come from the database, so a change
// or a revocation applies to the next request.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (access.Actor, error) {
	var claims sessionClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.SessionKey[:], nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return access.Actor{}, problem.New(problem.Unauthenticated, api.ErrorCodeUnauthenticated,
			"bearer token is missing, invalid or expired")
	}
	queries := store.New(s.Pool)
	user, err := queries.GetSessionUser(ctx, claims.SessionID)
	if database.IsNoRows(err) {
		return access.Actor{}, problem.New(problem.Unauthenticated, api.ErrorCodeUnauthenticated,
			"session %s is revoked", claims.SessionID)
	}
	if err != nil {
		return access.Actor{}, fmt.Errorf("get session %s: %w", claims.SessionID, err)
	}
	if now := s.Clock.Now(); now.Sub(user.LastSeenAt) > lastSeenPrecision {
		if err := queries.SetSessionLastSeen(ctx, now, claims.SessionID); err != nil {
			return access.Actor{}, fmt.Errorf("update session %s: %w", claims.SessionID, err)
		}
	}
	return access.Actor{
		SessionID: claims.SessionID,
		UserID:    user.ID,
		OrgID:     user.OrgID,
		Name:      user.Name,
		Role:      api.Role(user.Role),
		BranchIDs: user.BranchIds,
	}, nil
}

// SignOut revokes the actor's session.
func (s *Service) SignOut(ctx context.Context, actor access.Actor) error {
	now := s.Clock.Now()
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := store.New(tx).RevokeSession(ctx, now, actor.SessionID); err != nil {
			return fmt.Errorf("revoke session %s: %w", actor.SessionID, err)
		}
		return accounts.RecordTeamEvent(ctx, tx, actor, audit.Event{Action: api.AuditActionSignedOut, SubjectID: actor.SessionID, OccurredAt: now})
	})
}
