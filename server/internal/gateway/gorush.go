package gateway

import (
	"context"
	"fmt"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"github.com/segmentio/encoding/json"

	"cubby/server/api"
)

const (
	gorushPlatformIOS     = 1
	gorushPlatformAndroid = 2
	// androidChannelID is the channel that the app creates. Without it, a foreground push uses a fallback channel.
	androidChannelID = "default"
	// maxGorushBatchSize is the default of gorush's core.max_notification.
	maxGorushBatchSize = 100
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
	// ID is the notification's index in its request. It identifies a failure, whose token gorush masks.
	ID         string         `json:"notif_id"`
	Tokens     []string       `json:"tokens"`
	Platform   int            `json:"platform"`
	Title      string         `json:"title"`
	Message    string         `json:"message"`
	Priority   string         `json:"priority"`
	Data       gorushData     `json:"data"`
	Topic      string         `json:"topic,omitempty"`
	CollapseID string         `json:"collapse_id,omitempty"`
	Sound      string         `json:"sound,omitempty"`
	Android    *gorushAndroid `json:"android,omitempty"`
}

// gorushData nests the push's data under "body", the key that expo-notifications reads.
type gorushData struct {
	Body any `json:"body"`
}

type gorushAndroid struct {
	Priority     string `json:"priority"`
	Notification struct {
		Tag       string `json:"tag"`
		ChannelID string `json:"channel_id"`
	} `json:"notification"`
}

type gorushResponse struct {
	Counts int `json:"counts"`
	Logs   []struct {
		ID    string `json:"notif_id"`
		Error string `json:"error"`
	} `json:"logs"`
}

// Send implements PushSender. Each request holds one platform, because gorush reports a disabled platform only
// by leaving its notifications out of the count.
func (s *GorushSender) Send(ctx context.Context, pushes []AddressedPush) []error {
	results := make([]error, len(pushes))
	batchesByPlatform := map[api.DevicePlatform][]batchEntry{}
	for index, push := range pushes {
		batchesByPlatform[push.Platform] = append(batchesByPlatform[push.Platform], batchEntry{push: push, result: &results[index]})
	}
	for _, entries := range batchesByPlatform {
		for batch := range slices.Chunk(entries, maxGorushBatchSize) {
			if err := s.sendBatch(ctx, batch); err != nil {
				for _, entry := range batch {
					*entry.result = err
				}
			}
		}
	}
	return results
}

// batchEntry is a push and its element of Send's results.
type batchEntry struct {
	push   AddressedPush
	result *error
}

// sendBatch returns an error if the whole request failed. Otherwise it sets the result of each push that failed.
func (s *GorushSender) sendBatch(ctx context.Context, batch []batchEntry) (err error) {
	notifications := make([]gorushNotification, len(batch))
	for index, entry := range batch {
		if notifications[index], err = s.buildNotification(strconv.Itoa(index), entry.push); err != nil {
			return err
		}
	}
	body, err := s.endpoint.postJSON(ctx, gorushRequest{Notifications: notifications})
	if err != nil {
		return fmt.Errorf("send %d pushes: %w", len(batch), err)
	}
	return readGorushResponse(body, batch)
}

// buildNotification uses the notification id as the iOS collapse id and the Android tag,
// so a repeated delivery replaces the first.
func (s *GorushSender) buildNotification(id string, push AddressedPush) (gorushNotification, error) {
	notification := gorushNotification{
		ID: id, Tokens: []string{push.PushToken}, Title: push.Title, Message: push.Body, Priority: "high",
	}
	if push.Platform == api.DevicePlatformIos {
		notification.Platform = gorushPlatformIOS
		// Topic is the bundle id on iOS only. On Android it would broadcast.
		notification.Topic = s.iosBundleID
		notification.CollapseID = push.Data.NotificationID.String()
		notification.Sound = "default"
		notification.Data.Body = push.Data
		return notification, nil
	}

	// Android data values are strings.
	encodedData, err := json.Marshal(push.Data)
	if err != nil {
		return gorushNotification{}, fmt.Errorf("encode push data: %w", err)
	}
	notification.Platform = gorushPlatformAndroid
	notification.Data.Body = string(encodedData)
	notification.Android = &gorushAndroid{Priority: "high"}
	notification.Android.Notification.Tag = push.Data.NotificationID.String()
	notification.Android.Notification.ChannelID = androidChannelID
	return notification, nil
}

// readGorushResponse finds the failures that gorush reports inside a 200 response.
func readGorushResponse(body []byte, batch []batchEntry) error {
	var response gorushResponse
	if err := json.Unmarshal(body, &response); err != nil {
		return fmt.Errorf("decode gorush response: %w", err)
	}
	if response.Counts == 0 {
		return fmt.Errorf("gorush dropped the pushes: platform %s is not enabled", batch[0].push.Platform)
	}
	for _, entry := range response.Logs {
		if entry.Error == "" {
			continue
		}
		index, err := strconv.Atoi(entry.ID)
		if err != nil || index < 0 || index >= len(batch) {
			return fmt.Errorf("gorush reported a failure for unknown notif_id %q: %s", entry.ID, entry.Error)
		}
		*batch[index].result = convertGorushError(entry.Error)
	}
	return nil
}

func convertGorushError(reason string) error {
	if strings.Contains(reason, "Unregistered") || strings.Contains(reason, "entity was not found") {
		return ErrUnregisteredToken
	}
	return fmt.Errorf("gorush failed to deliver the push: %s", reason)
}
