// Package auth signs users in and proves that a customer holds a phone number.
package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/auth/store"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/jobs"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/phone"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/ratelimit"
	"miyar.app/server/internal/sms"
)

// Limits bounds the SMS cost that one client, phone number or organisation can cause.
type Limits struct {
	CodesPerPhonePerDay        int      `env:"CODES_PER_PHONE_PER_DAY" envDefault:"20"`
	CodesPerOrganisationPerDay int      `env:"CODES_PER_ORGANISATION_PER_DAY" envDefault:"2000"`
	LoginCodesPerIPPerHour     int      `env:"LOGIN_CODES_PER_IP_PER_HOUR" envDefault:"60"`
	AllowedCountries           []string `env:"SMS_ALLOWED_COUNTRIES" envDefault:"TR,AE,AT,AZ,BE,BG,CH,DE,FR,GB,NL,SA,US"`
}

// Service implements the sign-in and phone verification operations.
type Service struct {
	Pool       *pgxpool.Pool
	Clock      clock.Clock
	SMS        *sms.Service
	SessionKey keys.Key
	Limits     Limits
}

// RequestCode sends a code. clientNetwork is the rate limit subject for sign-in codes.
func (s *Service) RequestCode(ctx context.Context, actor access.Actor, request api.CodeRequest, clientNetwork string) (api.CodeChallenge, error) {
	purpose := lo.FromPtrOr(request.Purpose, api.CodePurposeLogin)
	if purpose == api.CodePurposeLogin {
		// Counted before the account lookup, which also limits probing for registered numbers.
		limit := ratelimit.Limit{Name: "login_codes_per_ip", MaxCount: s.Limits.LoginCodesPerIPPerHour, Window: time.Hour}
		if err := limit.CountRequest(ctx, s.Pool, clientNetwork, s.Clock.Now()); err != nil {
			return api.CodeChallenge{}, err
		}
	}
	_, recipient, err := s.resolveRecipient(ctx, actor, request.Phone, purpose)
	if err != nil {
		return api.CodeChallenge{}, err
	}
	return s.SendCode(ctx, recipient, lo.FromPtrOr(request.Language, api.LanguageTr))
}

// VerifyCode exchanges a sign-in code for a session token, and a customer's code for a phone proof.
func (s *Service) VerifyCode(ctx context.Context, actor access.Actor, attempt api.CodeAttempt) (api.CodeResult, error) {
	purpose := lo.FromPtrOr(attempt.Purpose, api.CodePurposeLogin)
	if purpose != api.CodePurposeLogin && purpose != api.CodePurposeVerification {
		// The feature that requested any other code consumes it.
		return api.CodeResult{}, problem.NewInvalidField("purpose", api.FieldErrorCodeInvalid)
	}
	user, recipient, err := s.resolveRecipient(ctx, actor, attempt.Phone, purpose)
	if problem.HasCode(err, api.ErrorCodeAccountNotFound) {
		// This operation has no per-IP limit, so it must not reveal which numbers are registered.
		return api.CodeResult{}, newCodeExpiredError()
	}
	if err != nil {
		return api.CodeResult{}, err
	}
	if err := s.ConsumeCode(ctx, recipient, attempt.Code); err != nil {
		return api.CodeResult{}, err
	}
	if purpose == api.CodePurposeLogin {
		token, err := s.CreateSession(ctx, user, lo.FromPtr(attempt.DeviceName))
		return api.CodeResult{Token: &token}, err
	}
	proof, err := s.CreatePhoneProof(ctx, recipient.OrgID, recipient.Phone.E164)
	return api.CodeResult{PhoneProof: &proof}, err
}

// resolveRecipient returns the user on whose behalf a code is handled: the number's owner for a
// sign-in, and the signed-in actor for any other purpose.
func (s *Service) resolveRecipient(ctx context.Context, actor access.Actor, phoneText string, purpose api.CodePurpose) (access.Actor, Recipient, error) {
	if purpose != api.CodePurposeLogin && !actor.IsSignedIn() {
		return actor, Recipient{}, problem.New(problem.Unauthenticated, api.ErrorCodeUnauthenticated,
			"purpose %s needs a session", purpose)
	}
	number, err := phone.ParseMobile("phone", phoneText)
	if err != nil {
		return actor, Recipient{}, err
	}
	if purpose == api.CodePurposeLogin {
		actor, err = s.findUser(ctx, number)
	}
	return actor, Recipient{OrgID: actor.OrgID, Phone: number, Purpose: purpose}, err
}

func (s *Service) findUser(ctx context.Context, number phone.Number) (access.Actor, error) {
	user, err := store.New(s.Pool).GetActiveUserByPhone(ctx, number.E164)
	if database.IsNoRows(err) {
		return access.Actor{}, problem.New(problem.NotFound, api.ErrorCodeAccountNotFound, "phone belongs to no active user")
	}
	if err != nil {
		return access.Actor{}, fmt.Errorf("get user by phone: %w", err)
	}
	return access.Actor{UserID: user.ID, OrgID: user.OrgID}, nil
}

// RegisterJobs schedules the removal of expired rows, which hold phone numbers.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.ScheduleTask("auth:delete_expired", time.Hour, s.DeleteExpiredRows)
}

// DeleteExpiredRows removes expired challenges, phone proofs, sessions and rate limit counters.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	queries, now := store.New(s.Pool), s.Clock.Now()
	return errors.Join(
		queries.DeleteExpiredChallenges(ctx, now),
		queries.DeleteExpiredPhoneProofs(ctx, now),
		queries.DeleteExpiredSessions(ctx, now),
		ratelimit.DeleteExpiredCounters(ctx, s.Pool, now),
	)
}
