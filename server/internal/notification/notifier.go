package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/clock"
	"cubby/server/internal/db"
	"cubby/server/internal/realtime"
)

const notificationsPerJob = 100

// Notifier records notifications inside the transaction of the write that causes them.
// A commit therefore never loses its notification, and a rollback sends none.
type Notifier struct {
	clock         clock.Clock
	isPushEnabled bool
}

// NewNotifier returns a Notifier. Without push, notifications appear in the app's list only.
func NewNotifier(clock clock.Clock, isPushEnabled bool) *Notifier {
	return &Notifier{clock: clock, isPushEnabled: isPushEnabled}
}

// Notify stores one notification for each recipient and enqueues their pushes.
// It skips the actor, anyone who is not an active member, and anyone who turned the topic's category off.
func (n *Notifier) Notify(ctx context.Context, tx *db.Tx, request Request) error {
	params, err := n.buildParams(request)
	if err != nil {
		return err
	}
	rows, err := tx.CreateNotifications(ctx, params)
	if err != nil {
		return fmt.Errorf("create %s notifications: %w", request.Topic, err)
	}
	if len(rows) == 0 {
		return nil
	}
	if err := enqueuePendingPushes(ctx, tx, rows); err != nil {
		return err
	}
	return realtime.Publish(tx, realtime.Change{
		Type: api.RealtimeEventTypeNotificationCreated, GroupID: request.GroupID, RowID: request.TargetID,
	})
}

// NotifyMessage enqueues the pushes of a chat message. Chat has its own unread counts, so it stores no notification.
func (n *Notifier) NotifyMessage(ctx context.Context, tx *db.Tx, messageID uuid.UUID) error {
	if !n.isPushEnabled {
		return nil
	}
	return tx.Enqueue(ctx, pushArgs{MessageID: &messageID})
}

func (n *Notifier) buildParams(request Request) (db.CreateNotificationsParams, error) {
	details, err := json.Marshal(request.Details)
	if err != nil {
		return db.CreateNotificationsParams{}, fmt.Errorf("encode %s details: %w", request.Topic, err)
	}
	classification := classificationByTopic[request.Topic]
	params := db.CreateNotificationsParams{
		GroupID:       request.GroupID,
		RecipientIDs:  request.RecipientIDs,
		Kind:          string(classification.kind),
		Category:      string(classification.category),
		Topic:         string(request.Topic),
		TargetType:    string(request.TargetType),
		TargetID:      request.TargetID,
		CommentID:     request.CommentID,
		Details:       details,
		IsPushEnabled: n.isPushEnabled,
		Now:           n.clock.Now(),
	}
	if request.ActorID != uuid.Nil {
		params.ActorID = &request.ActorID
	}
	if request.TargetType == api.TargetTypePost {
		params.PostID = &request.TargetID
	}
	return params, nil
}

func enqueuePendingPushes(ctx context.Context, tx *db.Tx, rows []db.CreateNotificationsRow) error {
	var pendingIDs []uuid.UUID
	for _, row := range rows {
		if row.DeliveryStatus == statusPending {
			pendingIDs = append(pendingIDs, row.ID)
		}
	}
	for ids := range slices.Chunk(pendingIDs, notificationsPerJob) {
		if err := tx.Enqueue(ctx, pushArgs{NotificationIDs: ids}); err != nil {
			return err
		}
	}
	return nil
}
