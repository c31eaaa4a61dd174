package fake

import (
	"context"
	"regexp"
	"sync"
	"time"

	"github.com/samber/lo"

	"miyar.app/server/internal/sms"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// SentMessage is a message that SMSSender recorded.
type SentMessage struct {
	Phone  string    `json:"phone"`
	Code   string    `json:"code"`
	Text   string    `json:"text"`
	SentAt time.Time `json:"sent_at"`
	// Username names the provider account. It is empty for a message that SMSSender itself sent.
	Username string `json:"-"`
}

// SMSSender records messages in memory.
type SMSSender struct {
	Fault
	mutex    sync.Mutex
	messages []SentMessage
}

// SendMessage implements sms.Sender.
func (s *SMSSender) SendMessage(_ context.Context, message sms.Message) error {
	if err := s.GetError(); err != nil {
		return err
	}
	s.recordMessage(message, "")
	return nil
}

func (s *SMSSender) recordMessage(message sms.Message, username string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, SentMessage{
		Phone: message.Phone, Code: codePattern.FindString(message.Text), Text: message.Text, SentAt: time.Now(), Username: username,
	})
}

// FindLatestMessage returns the last message to an E.164 number, or to any number if it is empty.
func (s *SMSSender) FindLatestMessage(phone string) (SentMessage, bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	message, _, ok := lo.FindLastIndexOf(s.messages, func(message SentMessage) bool {
		return phone == "" || message.Phone == phone
	})
	return message, ok
}
