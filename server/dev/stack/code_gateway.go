package stack

import (
	"context"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"net/mail"
	"regexp"

	"github.com/emersion/go-smtp"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// CodeGateway is a local SMS gateway and SMTP server that accept every message, and pass on the codes in them.
type CodeGateway struct {
	smsServer   *httptest.Server
	smtpServer  *smtp.Server
	smtpAddress net.Addr
	codes       chan string
}

// StartCodeGateway starts both servers. The caller must call Close.
func StartCodeGateway(ctx context.Context) (*CodeGateway, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	gateway := &CodeGateway{smtpAddress: listener.Addr(), codes: make(chan string, 1)}
	gateway.smtpServer = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return smtpSession{gateway}, nil }))
	// Serve returns only after Close.
	go func() { _ = gateway.smtpServer.Serve(listener) }()
	gateway.smsServer = httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := gateway.readCode(r.Body); err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
		}
	}))
	return gateway, nil
}

// GetEnvironment returns the variables that point a Server at the gateway.
func (g *CodeGateway) GetEnvironment() []string {
	return []string{"SMS_GATEWAY_URL=" + g.smsServer.URL, "SMTP_URL=smtp://" + g.smtpAddress.String(), "EMAIL_FROM=cubby@example.com"}
}

// ReceiveCode waits for the next code.
func (g *CodeGateway) ReceiveCode(ctx context.Context) (string, error) {
	select {
	case code := <-g.codes:
		return code, nil
	case <-ctx.Done():
		return "", fmt.Errorf("wait for code: %w", ctx.Err())
	}
}

// Close stops both servers.
func (g *CodeGateway) Close() error {
	g.smsServer.Close()
	return g.smtpServer.Close()
}

func (g *CodeGateway) readCode(message io.Reader) error {
	content, err := io.ReadAll(message)
	if code := codePattern.Find(content); code != nil {
		g.codes <- string(code)
	}
	return err
}

type smtpSession struct {
	gateway *CodeGateway
}

func (smtpSession) Reset()                               {}
func (smtpSession) Logout() error                        { return nil }
func (smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (smtpSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (s smtpSession) Data(content io.Reader) error {
	message, err := mail.ReadMessage(content)
	if err != nil {
		return fmt.Errorf("parse email: %w", err)
	}
	return s.gateway.readCode(message.Body)
}
