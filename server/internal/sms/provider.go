package sms

import (
	"context"
	"errors"
)

// The causes of failure that a provider's client can identify.
var (
	ErrCredentialsRejected = errors.New("provider rejected the username or password")
	ErrIPNotAllowed        = errors.New("account does not allow the server's IP address")
	ErrInsufficientCredit  = errors.New("account has too few credits")
	ErrSenderNameRejected  = errors.New("sender name is not approved for the account")
	ErrPhoneRejected       = errors.New("provider rejected the destination number")
	ErrMessageRejected     = errors.New("provider rejected the message text")
	ErrRateLimited         = errors.New("account exceeded the provider's rate limit")
	ErrUnreachable         = errors.New("provider is unreachable")
)

// Credentials identifies an account at a provider, with the sender name that recipients see.
type Credentials struct {
	Username   string
	Password   string
	SenderName string
}

// Provider is the client of one SMS company. Its errors hold no credential and no response text.
type Provider interface {
	SendMessage(ctx context.Context, credentials Credentials, message Message) error
	// GetBalance returns the number of credits.
	GetBalance(ctx context.Context, credentials Credentials) (int, error)
	// ListSenderNames returns the approved names, or errors.ErrUnsupported if the list is unreadable.
	ListSenderNames(ctx context.Context, credentials Credentials) ([]string, error)
}

// Account is a Sender with fixed credentials.
type Account struct {
	Provider    Provider
	Credentials Credentials
}

// SendMessage implements Sender.
func (a Account) SendMessage(ctx context.Context, message Message) error {
	return a.Provider.SendMessage(ctx, a.Credentials, message)
}
