package mail

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"

	"miyar.app/server/internal/problem"
)

const smtpTimeout = 15 * time.Second

// SMTPSettings names the SMTP account. Security is starttls, tls, or none for a relay on the same host.
type SMTPSettings struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

var securityOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// SMTPSender opens one SMTP connection per message.
type SMTPSender struct {
	client *gomail.Client
	from   *netmail.Address
}

func NewSMTPSender(settings SMTPSettings) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	security, ok := securityOptions[settings.Security]
	if !ok {
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", settings.Security)
	}
	options := []gomail.Option{security, gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create client for SMTP_HOST and SMTP_PORT: %w", err)
	}
	return &SMTPSender{client: client, from: from}, nil
}

// SendMessage implements Sender. Its errors omit the recipient's address, because they are logged.
func (s *SMTPSender) SendMessage(ctx context.Context, message Message) error {
	content := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	content.FromMailAddress(s.from)
	if err := content.To(message.To); err != nil {
		return errors.New("message.To is not a valid e-mail address")
	}
	content.Subject(message.Subject)
	content.SetBodyString(gomail.TypeTextPlain, message.Text)
	for _, attachment := range message.Attachments {
		content.AttachReadSeeker(attachment.FileName, bytes.NewReader(attachment.Content),
			gomail.WithFileContentType(gomail.ContentType(attachment.ContentType)))
	}

	err := s.client.DialAndSendWithContext(ctx, content)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		err = fmt.Errorf("%s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	if err != nil {
		return problem.NewUnavailable("SMTP server", err)
	}
	return nil
}
