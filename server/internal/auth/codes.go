package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/auth/store"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/phone"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/ratelimit"
	"miyar.app/server/internal/secrethash"
	"miyar.app/server/internal/sms"
)

const (
	codeLifetime    = 5 * time.Minute
	resendDelay     = time.Minute
	maxAttemptCount = 5
)

// Recipient identifies a challenge. A code is valid for one organisation, phone and purpose.
type Recipient struct {
	OrgID   uuid.UUID
	Phone   phone.Number
	Purpose api.CodePurpose
}

// SendCode replaces the recipient's challenge and sends the new code.
func (s *Service) SendCode(ctx context.Context, recipient Recipient, language api.Language) (api.CodeChallenge, error) {
	if !slices.Contains(s.Limits.AllowedCountries, recipient.Phone.Country) {
		return api.CodeChallenge{}, problem.New(problem.Invalid, api.ErrorCodePhoneCountryNotAllowed,
			"country %s is not in SMS_ALLOWED_COUNTRIES", recipient.Phone.Country)
	}
	challengeID := uuid.New()
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := s.reserveChallenge(ctx, tx, challengeID, recipient); err != nil {
			return err
		}
		return s.countCode(ctx, tx, recipient)
	})
	if err != nil {
		return api.CodeChallenge{}, err
	}
	if err := s.deliverCode(ctx, challengeID, recipient, language); err != nil {
		// Without the challenge, the resend delay does not apply to a code that never arrived.
		_, deleteErr := store.New(s.Pool).DeleteChallenge(context.WithoutCancel(ctx), challengeID)
		return api.CodeChallenge{}, errors.Join(err, deleteErr)
	}
	return api.CodeChallenge{
		Phone:            recipient.Phone.E164,
		ExpiresInSeconds: int(codeLifetime.Seconds()),
		ResendInSeconds:  int(resendDelay.Seconds()),
	}, nil
}

func (s *Service) reserveChallenge(ctx context.Context, tx pgx.Tx, challengeID uuid.UUID, recipient Recipient) error {
	queries, now := store.New(tx), s.Clock.Now()
	rowCount, err := queries.ReserveChallenge(ctx, store.ReserveChallengeParams{
		ID:               challengeID,
		OrgID:            recipient.OrgID,
		Phone:            recipient.Phone.E164,
		Purpose:          string(recipient.Purpose),
		CreatedAt:        now,
		ExpiresAt:        now.Add(codeLifetime),
		ReplaceableUntil: now.Add(-resendDelay),
	})
	if err != nil {
		return fmt.Errorf("reserve challenge: %w", err)
	}
	if rowCount > 0 {
		return nil
	}
	previous, err := queries.GetChallenge(ctx, store.GetChallengeParams{
		OrgID: recipient.OrgID, Phone: recipient.Phone.E164, Purpose: string(recipient.Purpose),
	})
	if err != nil {
		return fmt.Errorf("get previous challenge: %w", err)
	}
	return problem.New(problem.RateLimited, api.ErrorCodeResendTooEarly, "previous code is younger than %s", resendDelay).
		WithRetryAfter(previous.CreatedAt.Add(resendDelay).Sub(now))
}

// countCode keeps separate counters per purpose, so that customer codes cannot block sign-in.
func (s *Service) countCode(ctx context.Context, tx pgx.Tx, recipient Recipient) error {
	const day = 24 * time.Hour
	purpose, now := string(recipient.Purpose), s.Clock.Now()
	phoneLimit := ratelimit.Limit{Name: purpose + "_codes_per_phone", MaxCount: s.Limits.CodesPerPhonePerDay, Window: day}
	if err := phoneLimit.CountRequest(ctx, tx, recipient.Phone.E164, now); err != nil {
		return err
	}
	orgLimit := ratelimit.Limit{Name: purpose + "_codes_per_organisation", MaxCount: s.Limits.CodesPerOrganisationPerDay, Window: day}
	return orgLimit.CountRequest(ctx, tx, recipient.OrgID.String(), now)
}

func (s *Service) deliverCode(ctx context.Context, challengeID uuid.UUID, recipient Recipient, language api.Language) error {
	organisation, err := accounts.GetOrganisation(ctx, s.Pool, recipient.OrgID)
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", lo.Must(rand.Int(rand.Reader, big.NewInt(1_000_000))))
	codeHash, err := secrethash.HashSecret(ctx, code)
	if err != nil {
		return fmt.Errorf("hash code: %w", err)
	}
	queries := store.New(s.Pool)
	if err := queries.SetChallengeCode(ctx, codeHash, challengeID); err != nil {
		return fmt.Errorf("store code of challenge %s: %w", challengeID, err)
	}
	senderName, err := s.SMS.DispatchMessage(ctx, sms.Message{
		OrgID:   recipient.OrgID,
		Purpose: recipient.Purpose,
		Phone:   recipient.Phone.E164,
		Text:    formatCodeMessage(recipient.Purpose, language, code, organisation.Name),
	})
	if err != nil {
		return err
	}
	return queries.SetChallengeSender(ctx, senderName, challengeID)
}

// ConsumeCode checks a code and deletes its challenge. The attempt is committed before the
// comparison, so neither parallel requests nor a rollback can add attempts.
func (s *Service) ConsumeCode(ctx context.Context, recipient Recipient, code string) error {
	queries := store.New(s.Pool)
	challenge, err := queries.CountAttempt(ctx, store.CountAttemptParams{
		OrgID: recipient.OrgID, Phone: recipient.Phone.E164, Purpose: string(recipient.Purpose),
	})
	switch {
	case database.IsNoRows(err):
		return newCodeExpiredError()
	case err != nil:
		return fmt.Errorf("count code attempt: %w", err)
	case challenge.Attempts > maxAttemptCount:
		return newCodeLockedError()
	case !s.Clock.Now().Before(challenge.ExpiresAt):
		return newCodeExpiredError()
	}

	isMatch, err := secrethash.MatchSecret(ctx, code, challenge.CodeHash)
	switch {
	case err != nil:
		return fmt.Errorf("compare code: %w", err)
	case !isMatch && challenge.Attempts == maxAttemptCount:
		return newCodeLockedError()
	case !isMatch:
		return problem.New(problem.Invalid, api.ErrorCodeCodeWrong, "code does not match").
			WithParam("attempts_left", maxAttemptCount-challenge.Attempts)
	}

	rowCount, err := queries.DeleteChallenge(ctx, challenge.ID)
	if err != nil {
		return fmt.Errorf("delete challenge %s: %w", challenge.ID, err)
	}
	if rowCount == 0 {
		return newCodeExpiredError()
	}
	return nil
}

func newCodeExpiredError() error {
	return problem.New(problem.Gone, api.ErrorCodeCodeExpired, "phone has no unexpired, unused code")
}

func newCodeLockedError() error {
	return problem.New(problem.RateLimited, api.ErrorCodeCodeLocked, "challenge is locked after %d attempts", maxAttemptCount)
}
