package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/auth/store"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/phone"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/ratelimit"
	"miyar.app/server/internal/secrethash"
)

// recentSignInWindow lets a user who forgot their password sign in by SMS and replace it.
const recentSignInWindow = 15 * time.Minute

// The daily limit allows as many guesses as the default 20 codes a day do.
var (
	passwordAttemptLimit      = ratelimit.Limit{Name: "password_attempts", MaxCount: maxAttemptCount, Window: 15 * time.Minute}
	dailyPasswordAttemptLimit = ratelimit.Limit{Name: "daily_password_attempts", MaxCount: 100, Window: 24 * time.Hour}
)

// SignInWithPassword returns a session token. clientNetwork is a rate limit subject.
func (s *Service) SignInWithPassword(ctx context.Context, attempt api.PasswordAttempt, clientNetwork string) (string, error) {
	number, err := phone.ParseMobile("phone", attempt.Phone)
	if err != nil {
		return "", err
	}
	limit := ratelimit.Limit{Name: "password_attempts_per_ip", MaxCount: s.Limits.LoginCodesPerIPPerHour, Window: time.Hour}
	if err := limit.CountRequest(ctx, s.Pool, clientNetwork, s.Clock.Now()); err != nil {
		return "", err
	}
	// An unknown number has an empty hash, so it gets the answer and the delay of a wrong password.
	user, err := store.New(s.Pool).GetActiveUserByPhone(ctx, number.E164)
	if err != nil && !database.IsNoRows(err) {
		return "", fmt.Errorf("get user by phone: %w", err)
	}
	if err := s.checkPassword(ctx, number.E164, attempt.Password, user.PasswordHash); err != nil {
		return "", err
	}
	return s.CreateSession(ctx, access.Actor{UserID: user.ID, OrgID: user.OrgID}, lo.FromPtr(attempt.DeviceName))
}

// GetPasswordStatus reports what SetPassword needs from the actor.
func (s *Service) GetPasswordStatus(ctx context.Context, actor access.Actor) (api.PasswordStatus, error) {
	stored, err := store.New(s.Pool).GetSessionPassword(ctx, actor.SessionID)
	if err != nil {
		return api.PasswordStatus{}, fmt.Errorf("get password of user %s: %w", actor.UserID, err)
	}
	return api.PasswordStatus{HasPassword: stored.PasswordHash != "", NeedsCurrentPassword: s.needsCurrentPassword(stored)}, nil
}

// SetPassword stores the actor's password. Replacing one revokes the actor's other sessions.
func (s *Service) SetPassword(ctx context.Context, actor access.Actor, change api.PasswordChange) error {
	stored, err := store.New(s.Pool).GetSessionPassword(ctx, actor.SessionID)
	if err != nil {
		return fmt.Errorf("get password of user %s: %w", actor.UserID, err)
	}
	if s.needsCurrentPassword(stored) {
		if lo.FromPtr(change.CurrentPassword) == "" {
			return problem.NewInvalidField("current_password", api.FieldErrorCodeRequired)
		}
		if err := s.checkPassword(ctx, stored.Phone, *change.CurrentPassword, stored.PasswordHash); err != nil {
			return err
		}
	}
	passwordHash, err := secrethash.HashSecret(ctx, normalizePassword(change.NewPassword))
	if err != nil {
		return fmt.Errorf("hash password: %w", err)
	}
	return s.storePassword(ctx, actor, passwordHash, stored.PasswordHash != "")
}

func (s *Service) storePassword(ctx context.Context, actor access.Actor, passwordHash string, isReplacement bool) error {
	now := s.Clock.Now()
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := store.New(tx).SetPassword(ctx, passwordHash, actor.UserID); err != nil {
			return fmt.Errorf("set password of user %s: %w", actor.UserID, err)
		}
		if isReplacement {
			if err := accounts.RevokeUserSessions(ctx, tx, actor.UserID, actor.SessionID, now); err != nil {
				return err
			}
		}
		return accounts.RecordTeamEvent(ctx, tx, actor, audit.Event{Action: api.AuditActionPasswordSet, SubjectID: actor.UserID, OccurredAt: now})
	})
}

func (s *Service) needsCurrentPassword(stored store.GetSessionPasswordRow) bool {
	return stored.PasswordHash != "" && s.Clock.Now().Sub(stored.SignedInAt) > recentSignInWindow
}

// checkPassword counts the attempt before it hashes, so parallel requests get no extra attempts.
func (s *Service) checkPassword(ctx context.Context, phoneE164, password, passwordHash string) error {
	now := s.Clock.Now()
	usage, err := passwordAttemptLimit.RecordRequest(ctx, s.Pool, phoneE164, now)
	if err != nil {
		return err
	}
	if usage.RemainingCount < 0 {
		return newPasswordLockedError(usage)
	}
	if err := dailyPasswordAttemptLimit.CountRequest(ctx, s.Pool, phoneE164, now); err != nil {
		return err
	}

	isMatch, err := secrethash.MatchSecret(ctx, normalizePassword(password), passwordHash)
	switch {
	case err != nil:
		return fmt.Errorf("compare password: %w", err)
	case !isMatch && usage.RemainingCount == 0:
		return newPasswordLockedError(usage)
	case !isMatch:
		return problem.New(problem.Invalid, api.ErrorCodePasswordWrong, "phone and password match no active user").
			WithParam("attempts_left", usage.RemainingCount)
	}
	return errors.Join(
		passwordAttemptLimit.ResetCounter(ctx, s.Pool, phoneE164),
		dailyPasswordAttemptLimit.ResetCounter(ctx, s.Pool, phoneE164),
	)
}

// normalizePassword gives a letter such as ş one encoding, whichever keyboard typed it.
func normalizePassword(password string) string { return norm.NFC.String(password) }

func newPasswordLockedError(usage ratelimit.Usage) error {
	return problem.New(problem.RateLimited, api.ErrorCodePasswordLocked, "password is locked after %d attempts", maxAttemptCount).
		WithRetryAfter(usage.ResetDelay)
}
