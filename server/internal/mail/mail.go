// Package mail sends e-mail.
package mail

import "context"

// Message is a plain-text e-mail to one address.
type Message struct {
	To          string
	Subject     string
	Text        string
	Attachments []Attachment
}

// Attachment is a file in a message.
type Attachment struct {
	FileName    string
	ContentType string
	Content     []byte
}

// Sender delivers messages from the server's own address.
type Sender interface {
	SendMessage(ctx context.Context, message Message) error
}
