// Package sms sends text messages through an SMS provider account.
package sms

import (
	"context"

	"github.com/google/uuid"

	"miyar.app/server/internal/api"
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

// Dispatcher selects the account that sends a message.
type Dispatcher struct {
	DefaultSender Sender
}

// DispatchMessage sends the message and returns the name of the account that sent it.
func (d *Dispatcher) DispatchMessage(ctx context.Context, message Message) (string, error) {
	if err := d.DefaultSender.SendMessage(ctx, message); err != nil {
		return "", problem.New(problem.ProviderFailed, api.ErrorCodeSmsFailed, "default SMS sender failed").WithCause(err)
	}
	return "default", nil
}
