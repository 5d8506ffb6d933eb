package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/api"
)

// Client sends requests to a Server. It fails the test when a JSON response does not match the OpenAPI document.
type Client struct {
	Server *Server
	// Token is empty for an unauthenticated client.
	Token string
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// RawJSON is a request body that is sent as it is, so it can be malformed.
type RawJSON string

// NewClient returns a Client that sends token.
func (s *Server) NewClient(token string) *Client {
	return &Client{Server: s, Token: token}
}

// Get sends a GET request.
func (c *Client) Get(t testing.TB, path string) *Response {
	t.Helper()
	return c.Send(t, http.MethodGet, path, nil)
}

// GetWithHeader sends a GET request with one additional header.
func (c *Client) GetWithHeader(t testing.TB, path, name, value string) *Response {
	t.Helper()
	request := c.NewRequest(t, http.MethodGet, path, http.NoBody)
	request.Header.Set(name, value)
	return c.Do(t, request)
}

// GetText requires a 200 response from path and returns its body.
func (c *Client) GetText(t testing.TB, path string) string {
	t.Helper()
	response := c.Get(t, path)
	RequireStatus(t, response, http.StatusOK)
	return string(response.Body)
}

// Post sends a POST request.
func (c *Client) Post(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.Send(t, http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.Send(t, http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.Send(t, http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(t testing.TB, path string) *Response {
	t.Helper()
	return c.Send(t, http.MethodDelete, path, nil)
}

// Send sends body as JSON. A nil body sends none.
func (c *Client) Send(t testing.TB, method, path string, body any) *Response {
	t.Helper()
	var content []byte
	if raw, isRaw := body.(RawJSON); isRaw {
		content = []byte(raw)
	} else if body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request := c.NewRequest(t, method, path, bytes.NewReader(content))
	request.Header.Set("Content-Type", "application/json")
	return c.Do(t, request)
}

// NewRequest returns an authenticated request for Do, for bodies and headers that Send does not cover.
func (c *Client) NewRequest(t testing.TB, method, path string, body io.Reader) *http.Request {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.URL+path, body)
	require.NoError(t, err)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Do sends request and reads its response.
func (c *Client) Do(t testing.TB, request *http.Request) *Response {
	t.Helper()
	httpResponse, err := c.Server.httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}
	requireContractMatch(t, request, response)
	return response
}

// RequireStatus fails the test unless response has expectedStatus.
func RequireStatus(t testing.TB, response *Response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "response body: %s", response.Body)
}

// Decode requires a 2xx response and returns its JSON body.
func Decode[T any](t testing.TB, response *Response) T {
	t.Helper()
	require.Less(t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
	var value T
	require.NoError(t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireErrorCode fails the test unless response is the given error, which it returns.
func RequireErrorCode(t testing.TB, response *Response, expectedStatus int, expectedCode api.ErrorCode) api.Error {
	t.Helper()
	RequireStatus(t, response, expectedStatus)
	var actual api.Error
	require.NoError(t, json.Unmarshal(response.Body, &actual))
	require.Equal(t, expectedCode, actual.Code, actual.Message)
	return actual
}

// RequireFieldError fails the test unless response is a 400 with expectedCode that names expectedField.
func RequireFieldError(t testing.TB, response *Response, expectedCode api.ErrorCode, expectedField string) {
	t.Helper()
	actual := RequireErrorCode(t, response, http.StatusBadRequest, expectedCode)
	require.Equal(t, &expectedField, actual.Field, actual.Message)
}
