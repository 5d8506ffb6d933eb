package gateway

import (
	"context"
	"fmt"
	"net/url"
)

// smsTTLSeconds is the lifetime of a sign-in code. The gateway drops a message that it cannot send within it.
const smsTTLSeconds = 600

// HTTPSMSSender is an SMSSender for the API of android-sms-gateway.
type HTTPSMSSender struct {
	endpoint endpoint
}

// NewHTTPSMSSender returns a sender for the gateway at baseURL, which carries the user name and password.
func NewHTTPSMSSender(baseURL *url.URL) *HTTPSMSSender {
	return &HTTPSMSSender{endpoint: newEndpoint(baseURL, "message")}
}

// Send queues text for phone at the gateway.
func (s *HTTPSMSSender) Send(ctx context.Context, phone, text string) error {
	payload := map[string]any{
		"textMessage":  map[string]string{"text": text},
		"phoneNumbers": []string{phone},
		"ttl":          smsTTLSeconds,
	}
	if _, err := s.endpoint.postJSON(ctx, payload); err != nil {
		return fmt.Errorf("send SMS: %w", err)
	}
	return nil
}
