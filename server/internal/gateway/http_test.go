package gateway_test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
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
	requests := make(chan recordedRequest, 10)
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

func createPush(platform api.DevicePlatform) gateway.AddressedPush {
	data := api.PushData{
		NotificationID: uuid.New(), GroupID: uuid.New(), TargetID: uuid.New(),
		Kind: api.NotificationKindReminder, TargetType: api.TargetTypeEvent,
	}
	push := gateway.Push{Platform: platform, Title: "U10 Hornets", Body: "Practice starts soon", Data: data}
	return gateway.AddressedPush{PushToken: "token-1", Push: push}
}

func sendPushes(t *testing.T, baseURL *url.URL, pushes ...gateway.AddressedPush) []error {
	t.Helper()
	return gateway.NewGorushSender(baseURL, "app.cubby").Send(t.Context(), pushes)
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

	err := sendPushes(t, baseURL, push)[0]

	require.NoError(t, err)
	request := <-requests
	assert.Equal(t, "/api/push", request.URL.Path)
	assert.JSONEq(t, encodeJSON(t, map[string]any{"notifications": []any{map[string]any{
		"notif_id": "0", "collapse_id": push.Data.NotificationID, "tokens": []string{"token-1"},
		"platform": 1, "topic": "app.cubby", "title": push.Title, "message": push.Body, "priority": "high",
		"sound": "default", "data": map[string]any{"body": push.Data},
	}}}), string(request.body))
}

func TestGorushSendsAndroidPushWithoutTopic(t *testing.T) {
	t.Parallel()
	baseURL, requests := startHTTPGateway(t, http.StatusOK, gorushSuccess)
	push := createPush(api.DevicePlatformAndroid)

	err := sendPushes(t, baseURL, push)[0]

	require.NoError(t, err)
	assert.JSONEq(t, encodeJSON(t, map[string]any{"notifications": []any{map[string]any{
		"notif_id": "0", "tokens": []string{"token-1"}, "platform": 2, "title": push.Title,
		"message": push.Body, "priority": "high", "data": map[string]any{"body": encodeJSON(t, push.Data)},
		"android": map[string]any{
			"priority": "high", "notification": map[string]any{"tag": push.Data.NotificationID, "channel_id": "default"},
		},
	}}}), string((<-requests).body))
}

func TestGorushReportsUnregisteredToken(t *testing.T) {
	t.Parallel()
	for _, reason := range []string{"Unregistered", "Requested entity was not found."} {
		baseURL, _ := startHTTPGateway(t, http.StatusOK, `{"counts":1,"logs":[{"notif_id":"0","error":"`+reason+`"}]}`)

		err := sendPushes(t, baseURL, createPush(api.DevicePlatformIos))[0]

		assert.ErrorIs(t, err, gateway.ErrUnregisteredToken, reason)
	}
}

func TestGorushReportsFailureInsideSuccessfulResponse(t *testing.T) {
	t.Parallel()
	expectedErrorByResponse := map[string]string{
		`{"counts":1,"logs":[{"notif_id":"0","error":"TooManyRequests"}],"success":"ok"}`: "TooManyRequests",
		`{"counts":0,"logs":[],"success":"ok"}`:                                           "platform ios is not enabled",
	}
	for response, expectedError := range expectedErrorByResponse {
		baseURL, _ := startHTTPGateway(t, http.StatusOK, response)

		err := sendPushes(t, baseURL, createPush(api.DevicePlatformIos))[0]

		assert.ErrorContains(t, err, expectedError)
	}
}

func TestGorushReportsFailureForItsPushOnly(t *testing.T) {
	t.Parallel()
	baseURL, _ := startHTTPGateway(t, http.StatusOK, `{"counts":3,"logs":[{"notif_id":"1","error":"Unregistered"}]}`)
	push := createPush(api.DevicePlatformIos)

	results := sendPushes(t, baseURL, push, push, push)

	assert.Equal(t, []error{nil, gateway.ErrUnregisteredToken, nil}, results)
}

func TestGorushSendsUpTo100PushesOfOnePlatformInARequest(t *testing.T) {
	t.Parallel()
	baseURL, requests := startHTTPGateway(t, http.StatusOK, gorushSuccess)
	iosPushes := slices.Repeat([]gateway.AddressedPush{createPush(api.DevicePlatformIos)}, 102)

	sendPushes(t, baseURL, append(iosPushes, createPush(api.DevicePlatformAndroid))...)

	var batchSizes []int
	for len(requests) > 0 {
		batchSizes = append(batchSizes, bytes.Count((<-requests).body, []byte(`"notif_id"`)))
	}
	assert.ElementsMatch(t, []int{100, 2, 1}, batchSizes)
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
