package gateway_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/internal/gateway"
)

const gorushSuccess = `{"counts":1,"logs":[],"success":"ok"}`

type recordedRequest struct {
	*http.Request
	body []byte
}

func startHTTPGateway(t *testing.T, status int, responseBody string) (*url.URL, <-chan recordedRequest) {
	t.Helper()
	requests := make(chan recordedRequest, 1)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body, err := io.ReadAll(r.Body)
		assert.NoError(t, err)
		requests <- recordedRequest{Request: r, body: body}
		w.WriteHeader(status)
		_, err = io.WriteString(w, responseBody)
		assert.NoError(t, err)
	}))
	t.Cleanup(server.Close)
	baseURL, err := url.Parse(server.URL)
	require.NoError(t, err)
	baseURL.User = url.UserPassword("cubby", "secret")
	return baseURL, requests
}

func createPush(platform api.DevicePlatform) gateway.Push {
	data := api.PushData{
		NotificationID: uuid.New(), GroupID: uuid.New(), TargetID: uuid.New(),
		Kind: api.NotificationKindReminder, TargetType: api.TargetTypeEvent,
	}
	return gateway.Push{Platform: platform, Title: "U10 Hornets", Body: "Practice starts soon", Data: data}
}

func encodeJSON(t *testing.T, value any) string {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return string(encoded)
}

func TestGorushSendsIOSPushWithBundleIDAndNestedData(t *testing.T) {
	t.Parallel()
	baseURL, requests := startHTTPGateway(t, http.StatusOK, gorushSuccess)
	push := createPush(api.DevicePlatformIos)

	err := gateway.NewGorushSender(baseURL, "app.cubby").Send(t.Context(), "token-1", push)

	require.NoError(t, err)
	request := <-requests
	assert.Equal(t, "/api/push", request.URL.Path)
	assert.JSONEq(t, encodeJSON(t, map[string]any{"notifications": []any{map[string]any{
		"notif_id": push.Data.NotificationID, "collapse_id": push.Data.NotificationID, "tokens": []string{"token-1"},
		"platform": 1, "topic": "app.cubby", "title": push.Title, "message": push.Body, "priority": "high",
		"sound": "default", "data": map[string]any{"body": push.Data},
	}}}), string(request.body))
}

func TestGorushSendsAndroidPushWithoutTopic(t *testing.T) {
	t.Parallel()
	baseURL, requests := startHTTPGateway(t, http.StatusOK, gorushSuccess)
	push := createPush(api.DevicePlatformAndroid)

	err := gateway.NewGorushSender(baseURL, "app.cubby").Send(t.Context(), "token-1", push)

	require.NoError(t, err)
	assert.JSONEq(t, encodeJSON(t, map[string]any{"notifications": []any{map[string]any{
		"notif_id": push.Data.NotificationID, "tokens": []string{"token-1"}, "platform": 2, "title": push.Title,
		"message": push.Body, "priority": "high", "data": map[string]any{"body": encodeJSON(t, push.Data)},
		"android": map[string]any{"priority": "high", "notification": map[string]any{"tag": push.Data.NotificationID}},
	}}}), string((<-requests).body))
}

func TestGorushReportsUnregisteredToken(t *testing.T) {
	t.Parallel()
	for _, reason := range []string{"Unregistered", "Requested entity was not found."} {
		baseURL, _ := startHTTPGateway(t, http.StatusOK, `{"counts":1,"logs":[{"error":"`+reason+`"}]}`)

		err := gateway.NewGorushSender(baseURL, "app.cubby").Send(t.Context(), "token-1", createPush(api.DevicePlatformIos))

		assert.ErrorIs(t, err, gateway.ErrUnregisteredToken, reason)
	}
}

func TestGorushReportsFailureInsideSuccessfulResponse(t *testing.T) {
	t.Parallel()
	expectedErrorByResponse := map[string]string{
		`{"counts":1,"logs":[{"error":"TooManyRequests"}],"success":"ok"}`: "TooManyRequests",
		`{"counts":0,"logs":[],"success":"ok"}`:                            "platform ios is not enabled",
	}
	for response, expectedError := range expectedErrorByResponse {
		baseURL, _ := startHTTPGateway(t, http.StatusOK, response)

		err := gateway.NewGorushSender(baseURL, "app.cubby").Send(t.Context(), "token-1", createPush(api.DevicePlatformIos))

		assert.ErrorContains(t, err, expectedError)
	}
}

func TestSMSSenderPostsAuthenticatedMessage(t *testing.T) {
	t.Parallel()
	baseURL, requests := startHTTPGateway(t, http.StatusAccepted, `{}`)

	err := gateway.NewHTTPSMSSender(baseURL).Send(t.Context(), "+14155550123", "Your code is 123456")

	require.NoError(t, err)
	request := <-requests
	userName, password, _ := request.BasicAuth()
	assert.Equal(t, []string{"/message", "cubby", "secret"}, []string{request.URL.Path, userName, password})
	assert.JSONEq(t, `{"textMessage":{"text":"Your code is 123456"},"phoneNumbers":["+14155550123"],"ttl":600}`,
		string(request.body))
}

func TestSMSSenderErrorOmitsPassword(t *testing.T) {
	t.Parallel()
	baseURL, _ := startHTTPGateway(t, http.StatusUnauthorized, `{}`)

	err := gateway.NewHTTPSMSSender(baseURL).Send(t.Context(), "+14155550123", "Your code is 123456")

	require.ErrorContains(t, err, "status 401")
	assert.NotContains(t, err.Error(), "secret")
}
