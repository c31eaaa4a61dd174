package sms

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/ratelimit"
	"miyar.app/server/internal/sms/store"
	"miyar.app/server/internal/turkish"
)

// checkLimit keeps one organisation from using up a provider's allowance for the server's IP address.
var checkLimit = ratelimit.Limit{Name: "sms_account_checks", MaxCount: 60, Window: time.Hour}

// The time makes each text unique: Verimor rejects a text that repeats within 24 hours.
var testMessageFormats = map[api.Language]string{
	api.LanguageTr: "Miyar deneme mesajı (%s). SMS hesabınız çalışıyor.",
	api.LanguageEn: "Miyar test message (%s). Your SMS account works.",
}

// GetBalance asks the provider for the number of credits in the organisation's account.
func (s *Service) GetBalance(ctx context.Context, orgID uuid.UUID) (int, error) {
	providerName, credentials, err := s.loadCredentials(ctx, orgID)
	if err != nil {
		return 0, err
	}
	if err := s.countCheck(ctx, orgID); err != nil {
		return 0, err
	}
	creditCount, err := s.Providers[providerName].GetBalance(ctx, credentials)
	if err != nil {
		return 0, convertProviderError(err)
	}
	return creditCount, nil
}

// SendTestMessage sends a message to the actor's phone through the organisation's account.
func (s *Service) SendTestMessage(ctx context.Context, actor access.Actor, language api.Language) error {
	if err := s.countCheck(ctx, actor.OrgID); err != nil {
		return err
	}
	phone, err := store.New(s.Pool).GetUserPhone(ctx, actor.UserID)
	if err != nil {
		return fmt.Errorf("get phone of user %s: %w", actor.UserID, err)
	}
	text := fmt.Sprintf(testMessageFormats[language], s.Clock.Now().In(clock.Istanbul).Format(time.TimeOnly))
	_, err = s.sendWithOwnAccount(ctx, Message{OrgID: actor.OrgID, Phone: phone, Text: text})
	return err
}

// checkCredentials proves the credentials and the sender name without spending a credit.
func (s *Service) checkCredentials(ctx context.Context, orgID uuid.UUID, request api.SmsCredentials) (Credentials, error) {
	if err := s.countCheck(ctx, orgID); err != nil {
		return Credentials{}, err
	}
	provider := s.Providers[request.SmsProvider]
	credentials := Credentials{
		Username:   strings.TrimSpace(request.Username),
		Password:   strings.TrimSpace(request.Password),
		SenderName: turkish.NormalizeText(request.SenderName),
	}
	if _, err := provider.GetBalance(ctx, credentials); err != nil {
		return Credentials{}, convertCheckError(err)
	}
	approvedNames, err := provider.ListSenderNames(ctx, credentials)
	if errors.Is(err, errors.ErrUnsupported) {
		return credentials, nil
	}
	if err != nil {
		return Credentials{}, convertCheckError(err)
	}
	credentials.SenderName, err = matchSenderName(credentials.SenderName, approvedNames)
	return credentials, err
}

// matchSenderName returns the provider's spelling of a typed name.
func matchSenderName(typedName string, approvedNames []string) (string, error) {
	if slices.Contains(approvedNames, typedName) {
		return typedName, nil
	}
	name, ok := lo.Find(approvedNames, func(name string) bool { return turkish.FoldText(name) == turkish.FoldText(typedName) })
	if !ok {
		return "", convertCheckError(ErrSenderNameRejected).WithParam("approved_names", strings.Join(approvedNames, ", "))
	}
	return name, nil
}

func (s *Service) countCheck(ctx context.Context, orgID uuid.UUID) error {
	return checkLimit.CountRequest(ctx, s.Pool, orgID.String(), s.Clock.Now())
}
