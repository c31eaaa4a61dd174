// Package sms sends text messages through an organisation's own provider account, or through the
// server's default account.
package sms

import (
	"context"
	"errors"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/problem"
)

// Message is one text message. Phone is in E.164 format.
type Message struct {
	OrgID   uuid.UUID
	Purpose api.CodePurpose
	Phone   string
	Text    string
}

// Sender is one provider account.
type Sender interface {
	SendMessage(ctx context.Context, message Message) error
}

// Gateway is the server's access to the SMS providers.
type Gateway struct {
	DefaultSender Sender
	Providers     map[api.SmsProvider]Provider
	// ServerIPAddresses holds the source addresses that the providers see.
	ServerIPAddresses []string
}

// Service sends messages and manages the organisations' own accounts.
type Service struct {
	Gateway
	Pool    *pgxpool.Pool
	Clock   clock.Clock
	Keyring *keys.Keyring
	Logger  *slog.Logger
}

// DispatchMessage sends the message and returns the name of the account that sent it. Only a
// sign-in code falls back to the default account, so that an empty balance cannot block sign-in.
func (s *Service) DispatchMessage(ctx context.Context, message Message) (string, error) {
	providerName, err := s.sendWithOwnAccount(ctx, message)
	switch {
	case problem.HasCode(err, api.ErrorCodeSmsNotConnected):
		return s.sendWithDefaultAccount(ctx, message)
	case err != nil && message.Purpose == api.CodePurposeLogin:
		s.Logger.WarnContext(ctx, "SMS account failed, using the default account", "org_id", message.OrgID, "error", err)
		return s.sendWithDefaultAccount(ctx, message)
	default:
		return string(providerName), err
	}
}

func (s *Service) sendWithOwnAccount(ctx context.Context, message Message) (api.SmsProvider, error) {
	providerName, credentials, err := s.loadCredentials(ctx, message.OrgID)
	if err != nil {
		return "", err
	}
	if err := s.Providers[providerName].SendMessage(ctx, credentials, message); err != nil {
		return "", convertProviderError(err)
	}
	return providerName, nil
}

// sendWithDefaultAccount reports only the cause that a user can correct. The others are logged.
func (s *Service) sendWithDefaultAccount(ctx context.Context, message Message) (string, error) {
	err := s.DefaultSender.SendMessage(ctx, message)
	switch {
	case errors.Is(err, ErrPhoneRejected):
		return "", convertProviderError(err)
	case err != nil:
		return "", problem.New(problem.ProviderFailed, api.ErrorCodeSmsFailed, "default SMS sender failed").WithCause(err)
	default:
		return "default", nil
	}
}
