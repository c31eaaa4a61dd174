package fake

import (
	"context"

	"miyar.app/server/internal/sms"
)

// The account that SMSProvider knows. Any username has it, except the two that name a fault.
const (
	SMSPassword    = "sms-password"
	SMSSenderName  = "ORNEKKUYUM"
	SMSCreditCount = 1250

	SMSUsernameWithoutCredit    = "no-credit"
	SMSUsernameWithoutAllowedIP = "no-ip"
)

// SMSProvider stands in for an SMS company. It records the accepted messages in Outbox.
type SMSProvider struct {
	Fault
	Outbox *SMSSender
}

// SendMessage implements sms.Provider.
func (p *SMSProvider) SendMessage(ctx context.Context, credentials sms.Credentials, message sms.Message) error {
	creditCount, err := p.GetBalance(ctx, credentials)
	switch {
	case err != nil:
		return err
	case creditCount == 0:
		return sms.ErrInsufficientCredit
	case credentials.SenderName != SMSSenderName:
		return sms.ErrSenderNameRejected
	}
	p.Outbox.recordMessage(message, credentials.Username)
	return nil
}

// GetBalance implements sms.Provider.
func (p *SMSProvider) GetBalance(_ context.Context, credentials sms.Credentials) (int, error) {
	switch err := p.GetError(); {
	case err != nil:
		return 0, err
	case credentials.Password != SMSPassword:
		return 0, sms.ErrCredentialsRejected
	case credentials.Username == SMSUsernameWithoutAllowedIP:
		return 0, sms.ErrIPNotAllowed
	case credentials.Username == SMSUsernameWithoutCredit:
		return 0, nil
	default:
		return SMSCreditCount, nil
	}
}

// ListSenderNames implements sms.Provider.
func (p *SMSProvider) ListSenderNames(ctx context.Context, credentials sms.Credentials) ([]string, error) {
	_, err := p.GetBalance(ctx, credentials)
	return []string{SMSSenderName}, err
}
