package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/gateway"
)

// MaxReminderDelay is how late a reminder may be. A later one is not sent.
const MaxReminderDelay = 5 * time.Minute

// delivery is one push for one device.
type delivery struct {
	deviceID  uuid.UUID
	pushToken string
	push      gateway.Push
	// retryArgs are the arguments of a job that sends this push alone.
	retryArgs pushArgs
}

// loadDeliveries reads recipients and text at send time, so a push never reaches a member who has since left.
func (w *PushWorker) loadDeliveries(ctx context.Context, args pushArgs) ([]delivery, error) {
	if args.MessageID != nil {
		return w.loadMessageDeliveries(ctx, *args.MessageID, args.DeviceID)
	}
	return w.loadNotificationDeliveries(ctx, args.NotificationIDs, args.DeviceID)
}

func (w *PushWorker) loadNotificationDeliveries(ctx context.Context, ids []uuid.UUID, deviceID *uuid.UUID) ([]delivery, error) {
	rows, err := w.store.ListNotificationPushes(ctx, db.ListNotificationPushesParams{
		NotificationIDs: ids, DeviceID: deviceID, ReminderCutoff: w.clock.Now().Add(-MaxReminderDelay),
	})
	if err != nil {
		return nil, fmt.Errorf("list pushes of %d notifications: %w", len(ids), err)
	}
	deliveries := make([]delivery, len(rows))
	for index, row := range rows {
		notification, err := renderNotification(row.NotificationContent)
		if err != nil {
			return nil, err
		}
		data := api.PushData{
			NotificationID: notification.ID, GroupID: notification.GroupID, Kind: notification.Kind,
			TargetType: notification.TargetType, TargetID: notification.TargetID,
		}
		deliveries[index] = delivery{
			deviceID:  row.DeviceID,
			pushToken: row.PushToken,
			push:      gateway.Push{Platform: api.DevicePlatform(row.Platform), Title: notification.Title, Body: notification.Body, Data: data},
			retryArgs: pushArgs{NotificationIDs: []uuid.UUID{notification.ID}, DeviceID: &row.DeviceID},
		}
	}
	return deliveries, nil
}

func (w *PushWorker) loadMessageDeliveries(ctx context.Context, messageID uuid.UUID, deviceID *uuid.UUID) ([]delivery, error) {
	rows, err := w.store.ListMessagePushes(ctx, db.ListMessagePushesParams{MessageID: messageID, DeviceID: deviceID})
	if err != nil {
		return nil, fmt.Errorf("list pushes of message %s: %w", messageID, err)
	}
	deliveries := make([]delivery, len(rows))
	bodyByLanguage := map[string]string{}
	for index, row := range rows {
		if bodyByLanguage[row.Language] == "" {
			bodyByLanguage[row.Language] = renderMessageBody(row)
		}
		data := api.PushData{
			NotificationID: messageID, GroupID: row.GroupID, Kind: api.NotificationKindMessage,
			TargetType: api.TargetTypeThread, TargetID: row.ThreadID,
		}
		deliveries[index] = delivery{
			deviceID:  row.DeviceID,
			pushToken: row.PushToken,
			push:      gateway.Push{Platform: api.DevicePlatform(row.Platform), Title: row.GroupName, Body: bodyByLanguage[row.Language], Data: data},
			retryArgs: pushArgs{MessageID: &messageID, DeviceID: &row.DeviceID},
		}
	}
	return deliveries, nil
}
