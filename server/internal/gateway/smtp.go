package gateway

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"

	"github.com/wneessen/go-mail"
)

// SMTPSender is an EmailSender for an SMTP server.
type SMTPSender struct {
	client *mail.Client
	from   string
}

// NewSMTPSender returns a sender for serverURL, smtp://user:password@host:port or smtps://user:password@host:port.
// smtps uses implicit TLS. smtp requires STARTTLS, unless the host is a relay on this machine.
func NewSMTPSender(serverURL *url.URL, from string) (*SMTPSender, error) {
	options := []mail.Option{mail.WithTimeout(requestTimeout), selectEncryption(serverURL)}
	if port, err := strconv.Atoi(serverURL.Port()); err == nil {
		options = append(options, mail.WithPort(port))
	}
	if password, ok := serverURL.User.Password(); ok {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(serverURL.User.Username()), mail.WithPassword(password))
	}
	client, err := mail.NewClient(serverURL.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: from}, nil
}

func selectEncryption(serverURL *url.URL) mail.Option {
	switch host := serverURL.Hostname(); {
	case serverURL.Scheme == "smtps":
		return mail.WithSSLPort(false)
	case host == "localhost" || host == "127.0.0.1" || host == "::1":
		return mail.WithTLSPolicy(mail.NoTLS)
	default:
		return mail.WithTLSPortPolicy(mail.TLSMandatory)
	}
}

// Send delivers email over a new connection. Its errors omit the recipient, because they are logged.
func (s *SMTPSender) Send(ctx context.Context, email Email) error {
	message := mail.NewMsg()
	if errors.Join(message.From(s.from), message.To(email.To)) != nil {
		return errors.New("send email: the sender or recipient address is invalid")
	}
	message.Subject(email.Subject)
	message.SetBodyString(mail.TypeTextPlain, email.Text)

	err := s.client.DialAndSendWithContext(ctx, message)
	if sendError, ok := errors.AsType[*mail.SendError](err); ok {
		return fmt.Errorf("send email: %s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send email: %w", err)
	}
	return nil
}
