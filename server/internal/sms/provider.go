package sms

import "context"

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
