package gateway

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"github.com/segmentio/encoding/json"
)

const (
	requestTimeout         = 15 * time.Second
	maxResponseBytes       = 1 << 20
	maxIdleConnectionCount = 128
)

// endpoint is a URL that accepts JSON. Credentials in the URL are sent as Basic authentication.
type endpoint struct {
	url    *url.URL
	client *http.Client
}

func newEndpoint(baseURL *url.URL, path string) endpoint {
	transport := &http.Transport{MaxIdleConnsPerHost: maxIdleConnectionCount, IdleConnTimeout: time.Minute}
	return endpoint{url: baseURL.JoinPath(path), client: &http.Client{Transport: transport, Timeout: requestTimeout}}
}

// postJSON sends payload and returns the body of a 2xx response. Its errors contain no password and no payload.
func (e endpoint) postJSON(ctx context.Context, payload any) ([]byte, error) {
	body, err := json.Marshal(payload)
	if err != nil {
		return nil, fmt.Errorf("encode request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, e.url.String(), bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("build request for %s: %w", e.url.Redacted(), err)
	}
	request.Header.Set("Content-Type", "application/json")

	response, err := e.client.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode/100 != 2 {
		return nil, fmt.Errorf("POST %s: status %d", e.url.Redacted(), response.StatusCode)
	}
	return io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
}
