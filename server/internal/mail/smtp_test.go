package mail_test

import (
	"bytes"
	"encoding/base64"
	"io"
	"mime"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/mail"
)

const unknownAddress = "unknown@example.com"

// inbox is an SMTP session that stores one message.
type inbox chan *netmail.Message

func (inbox) Mail(string, *smtp.MailOptions) error { return nil }
func (inbox) Reset()                               {}
func (inbox) Logout() error                        { return nil }

func (inbox) Rcpt(address string, _ *smtp.RcptOptions) error {
	if address == unknownAddress {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + address}
	}
	return nil
}

func (i inbox) Data(reader io.Reader) error {
	message, err := netmail.ReadMessage(bytes.NewReader(lo.Must(io.ReadAll(reader))))
	i <- message
	return err
}

// startServer returns a sender for a local SMTP server that offers no TLS.
func startServer(t *testing.T, security string) (mail.Sender, inbox) {
	t.Helper()
	messages := make(inbox, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return messages, nil }))
	listener := lo.Must(net.Listen("tcp", "127.0.0.1:0"))
	lo.Async(func() error { return server.Serve(listener) })
	t.Cleanup(func() { assert.NoError(t, server.Close()) })
	settings := mail.SMTPSettings{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: security, From: "Miyar <miyar@example.com>",
	}
	return lo.Must(mail.NewSMTPSender(settings)), messages
}

func TestAttachmentIsDelivered(t *testing.T) {
	sender, messages := startServer(t, "none")
	attachment := mail.Attachment{FileName: "fatura.pdf", ContentType: "application/pdf", Content: []byte("%PDF-1.7")}

	require.NoError(t, sender.SendMessage(t.Context(), mail.Message{To: "ayse@example.com", Attachments: []mail.Attachment{attachment}}))

	body := string(lo.Must(io.ReadAll((<-messages).Body)))
	assert.Contains(t, body, `Content-Type: application/pdf; name="fatura.pdf"`)
	assert.Contains(t, body, base64.StdEncoding.EncodeToString(attachment.Content))
}

func TestSubjectWithALineBreakStaysOneHeader(t *testing.T) {
	sender, messages := startServer(t, "none")
	subject := "Örnek Kuyumculuk\r\nBcc: other@example.com"

	require.NoError(t, sender.SendMessage(t.Context(), mail.Message{To: "ayse@example.com", Subject: subject}))

	assert.Equal(t, subject, lo.Must(new(mime.WordDecoder).DecodeHeader((<-messages).Header.Get("Subject"))))
}

func TestServerWithoutSTARTTLSIsRefused(t *testing.T) {
	sender, _ := startServer(t, "starttls")

	assert.ErrorContains(t, sender.SendMessage(t.Context(), mail.Message{To: "ayse@example.com"}), "STARTTLS")
}

func TestRejectionOmitsTheRecipientsAddress(t *testing.T) {
	sender, _ := startServer(t, "none")

	err := sender.SendMessage(t.Context(), mail.Message{To: unknownAddress})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), unknownAddress)
}
