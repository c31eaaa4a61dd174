package fake

import (
	"context"
	"slices"
	"sync"

	"miyar.app/server/internal/mail"
)

// MailSender records messages in memory.
type MailSender struct {
	Fault
	mutex    sync.Mutex
	messages []mail.Message
}

// SendMessage implements mail.Sender.
func (m *MailSender) SendMessage(_ context.Context, message mail.Message) error {
	if err := m.GetError(); err != nil {
		return err
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

// ListMessages returns the messages in the order in which they were sent.
func (m *MailSender) ListMessages() []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.messages)
}
