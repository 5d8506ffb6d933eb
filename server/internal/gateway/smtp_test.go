package gateway_test

import (
	"bytes"
	"io"
	"net"
	"net/mail"
	"net/url"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cubby/server/internal/gateway"
)

const unknownRecipient = "unknown@example.com"

type recordingSMTPSession struct {
	messages chan<- []byte
}

func (recordingSMTPSession) Reset()                               {}
func (recordingSMTPSession) Logout() error                        { return nil }
func (recordingSMTPSession) Mail(string, *smtp.MailOptions) error { return nil }

func (recordingSMTPSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == unknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	return nil
}

func (s recordingSMTPSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.messages <- content
	return err
}

func createSMTPSender(t *testing.T) (*gateway.SMTPSender, <-chan []byte) {
	t.Helper()
	messages := make(chan []byte, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return recordingSMTPSession{messages: messages}, nil
	}))
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { assert.NoError(t, server.Close()) })

	sender, err := gateway.NewSMTPSender(&url.URL{Scheme: "smtp", Host: listener.Addr().String()}, "cubby@example.com")
	require.NoError(t, err)
	return sender, messages
}

func parseMessage(t *testing.T, content []byte) *mail.Message {
	t.Helper()
	message, err := mail.ReadMessage(bytes.NewReader(content))
	require.NoError(t, err)
	return message
}

func TestSMTPSenderDeliversEmail(t *testing.T) {
	t.Parallel()
	sender, messages := createSMTPSender(t)

	err := sender.Send(t.Context(), gateway.Email{To: "dana@example.com", Subject: "Your code", Text: "123456"})

	require.NoError(t, err)
	message := parseMessage(t, <-messages)
	body, err := io.ReadAll(message.Body)
	require.NoError(t, err)
	assert.Equal(t, "<dana@example.com>", message.Header.Get("To"))
	assert.Equal(t, "Your code", message.Header.Get("Subject"))
	assert.Equal(t, "123456\r\n", string(body))
}

func TestSMTPSenderKeepsLineBreakInsideSubject(t *testing.T) {
	t.Parallel()
	sender, messages := createSMTPSender(t)

	err := sender.Send(t.Context(), gateway.Email{To: "dana@example.com", Subject: "Hornets\r\nX-Extra: 1", Text: "Hi"})

	require.NoError(t, err)
	assert.Empty(t, parseMessage(t, <-messages).Header.Get("X-Extra"))
}

func TestSMTPSenderErrorOmitsRecipient(t *testing.T) {
	t.Parallel()
	sender, _ := createSMTPSender(t)

	err := sender.Send(t.Context(), gateway.Email{To: unknownRecipient, Subject: "Your code", Text: "123456"})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), unknownRecipient)
}
