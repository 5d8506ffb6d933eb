package gateway

import (
	"context"
	"encoding/json"
	"fmt"
	"net/url"
	"strings"

	"cubby/server/api"
)

const (
	gorushPlatformIOS     = 1
	gorushPlatformAndroid = 2
)

// GorushSender is a PushSender for a gorush server. gorush reports failures only when it runs with core.sync on.
type GorushSender struct {
	endpoint    endpoint
	iosBundleID string
}

// NewGorushSender returns a sender for the gorush server at baseURL.
func NewGorushSender(baseURL *url.URL, iosBundleID string) *GorushSender {
	return &GorushSender{endpoint: newEndpoint(baseURL, "api/push"), iosBundleID: iosBundleID}
}

type gorushRequest struct {
	Notifications []gorushNotification `json:"notifications"`
}

type gorushNotification struct {
	ID         string         `json:"notif_id"`
	Tokens     []string       `json:"tokens"`
	Platform   int            `json:"platform"`
	Title      string         `json:"title"`
	Message    string         `json:"message"`
	Priority   string         `json:"priority"`
	Data       map[string]any `json:"data"`
	Topic      string         `json:"topic,omitempty"`
	CollapseID string         `json:"collapse_id,omitempty"`
	Sound      string         `json:"sound,omitempty"`
	Android    map[string]any `json:"android,omitempty"`
}

type gorushResponse struct {
	Counts int `json:"counts"`
	Logs   []struct {
		Error string `json:"error"`
	} `json:"logs"`
}

// Send delivers push to pushToken. It returns ErrUnregisteredToken when the platform rejects the token.
func (s *GorushSender) Send(ctx context.Context, pushToken string, push Push) error {
	notification, err := s.buildNotification(pushToken, push)
	if err != nil {
		return err
	}
	body, err := s.endpoint.postJSON(ctx, gorushRequest{Notifications: []gorushNotification{notification}})
	if err != nil {
		return fmt.Errorf("send push: %w", err)
	}
	return checkGorushResponse(body, push.Platform)
}

// buildNotification nests the data under "body", the key that expo-notifications reads. The notification id is
// also the iOS collapse id and the Android tag, so a repeated delivery replaces the first.
func (s *GorushSender) buildNotification(pushToken string, push Push) (gorushNotification, error) {
	id := push.Data.NotificationID.String()
	notification := gorushNotification{
		ID: id, Tokens: []string{pushToken}, Title: push.Title, Message: push.Body, Priority: "high",
	}
	if push.Platform == api.DevicePlatformIos {
		notification.Platform = gorushPlatformIOS
		// Topic is the bundle id on iOS only. On Android it would broadcast.
		notification.Topic = s.iosBundleID
		notification.CollapseID = id
		notification.Sound = "default"
		notification.Data = map[string]any{"body": push.Data}
		return notification, nil
	}

	// Android data values are strings.
	encodedData, err := json.Marshal(push.Data)
	if err != nil {
		return gorushNotification{}, fmt.Errorf("encode push data: %w", err)
	}
	notification.Platform = gorushPlatformAndroid
	notification.Data = map[string]any{"body": string(encodedData)}
	notification.Android = map[string]any{"priority": "high", "notification": map[string]any{"tag": id}}
	return notification, nil
}

// checkGorushResponse finds the failures that gorush reports inside a 200 response.
func checkGorushResponse(body []byte, platform api.DevicePlatform) error {
	var response gorushResponse
	if err := json.Unmarshal(body, &response); err != nil {
		return fmt.Errorf("decode gorush response: %w", err)
	}
	if response.Counts == 0 {
		return fmt.Errorf("gorush dropped the push: platform %s is not enabled", platform)
	}
	for _, entry := range response.Logs {
		if strings.Contains(entry.Error, "Unregistered") || strings.Contains(entry.Error, "entity was not found") {
			return ErrUnregisteredToken
		}
		if entry.Error != "" {
			return fmt.Errorf("gorush failed to deliver the push: %s", entry.Error)
		}
	}
	return nil
}
