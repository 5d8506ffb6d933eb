package notification

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"cubby/server/internal/clock"
	"cubby/server/internal/db"
	"cubby/server/internal/gateway"
)

// PushQueue is the job queue of pushes. It is separate, so that a slow gateway delays no other job.
const PushQueue = "push"

const (
	statusPending = "pending"

	retryCount     = 3
	retryInterval  = 30 * time.Second
	pushJobTimeout = 2 * time.Minute
)

// pushArgs names the notifications or the chat message to push. Without DeviceID, the job sends to all devices and
// enqueues a job with DeviceID for each failure, so that a retry never repeats a push that succeeded.
type pushArgs struct {
	NotificationIDs []uuid.UUID `json:"notificationIds,omitempty"`
	MessageID       *uuid.UUID  `json:"messageId,omitempty"`
	DeviceID        *uuid.UUID  `json:"deviceId,omitempty"`
}

func (pushArgs) Kind() string {
	return "send_pushes"
}

func (a pushArgs) InsertOpts() river.InsertOpts {
	if a.isRetry() {
		return river.InsertOpts{Queue: PushQueue, MaxAttempts: retryCount}
	}
	return river.InsertOpts{Queue: PushQueue}
}

func (a pushArgs) isRetry() bool {
	return a.DeviceID != nil
}

// PushWorker sends the pushes that a Notifier enqueues. A failed push is retried three times and then marked unsent.
type PushWorker struct {
	river.WorkerDefaults[pushArgs]
	store  *db.Store
	clock  clock.Clock
	sender gateway.PushSender
	logger *slog.Logger
}

// NewPushWorker returns a PushWorker that sends through sender.
func NewPushWorker(store *db.Store, clock clock.Clock, sender gateway.PushSender, logger *slog.Logger) *PushWorker {
	return &PushWorker{store: store, clock: clock, sender: sender, logger: logger}
}

// Timeout allows for a gateway that lets every request of a job time out.
func (w *PushWorker) Timeout(*river.Job[pushArgs]) time.Duration {
	return pushJobTimeout
}

// NextRetry spaces the retries so that the last one is sent while a reminder is still current.
func (w *PushWorker) NextRetry(job *river.Job[pushArgs]) time.Time {
	return time.Now().Add(time.Duration(job.Attempt) * retryInterval)
}

// Work sends the job's pushes and records the result of each.
func (w *PushWorker) Work(ctx context.Context, job *river.Job[pushArgs]) error {
	deliveries, err := w.loadDeliveries(ctx, job.Args)
	if err != nil {
		return err
	}
	result := w.sendAll(ctx, deliveries)
	if job.Args.isRetry() && len(result.failed) > 0 && job.Attempt < job.MaxAttempts {
		return result.lastError
	}
	if result.lastError != nil {
		w.logger.WarnContext(ctx, "push failed", "failureCount", len(result.failed), "error", result.lastError)
	}
	if job.Args.MessageID != nil && len(result.sent) == len(deliveries) {
		return nil
	}
	// The result is recorded even if the sends used up the job's timeout.
	ctx = context.WithoutCancel(ctx)
	return w.store.RunInTx(ctx, func(tx *db.Tx) error { return recordResult(ctx, tx, job.Args, result) })
}

type sendResult struct {
	sent, failed, unregistered []delivery
	lastError                  error
}

func (w *PushWorker) sendAll(ctx context.Context, deliveries []delivery) sendResult {
	pushes := make([]gateway.AddressedPush, len(deliveries))
	for index, delivery := range deliveries {
		pushes[index] = gateway.AddressedPush{PushToken: delivery.pushToken, Push: delivery.push}
	}

	var result sendResult
	for index, err := range w.sender.Send(ctx, pushes) {
		switch {
		case err == nil:
			result.sent = append(result.sent, deliveries[index])
		case errors.Is(err, gateway.ErrUnregisteredToken):
			result.unregistered = append(result.unregistered, deliveries[index])
		default:
			result.failed = append(result.failed, deliveries[index])
			result.lastError = err
		}
	}
	return result
}

// recordResult deletes unregistered devices, enqueues retries, and sets the status of each notification:
// sent if it reached a device, pending while a retry is enqueued, and unsent otherwise.
func recordResult(ctx context.Context, tx *db.Tx, args pushArgs, result sendResult) error {
	for _, delivery := range result.unregistered {
		if err := tx.DeleteDevice(ctx, delivery.deviceID); err != nil {
			return fmt.Errorf("delete device %s: %w", delivery.deviceID, err)
		}
	}
	var retried []delivery
	if !args.isRetry() {
		retried = result.failed
	}
	for _, delivery := range retried {
		if err := tx.Enqueue(ctx, delivery.retryArgs); err != nil {
			return err
		}
	}
	err := tx.SetDeliveryStatuses(ctx, db.SetDeliveryStatusesParams{
		NotificationIDs: args.NotificationIDs,
		SentIDs:         listNotificationIDs(result.sent),
		RetriedIDs:      listNotificationIDs(retried),
	})
	if err != nil {
		return fmt.Errorf("set delivery statuses: %w", err)
	}
	return nil
}

func listNotificationIDs(deliveries []delivery) []uuid.UUID {
	ids := make([]uuid.UUID, len(deliveries))
	for index, delivery := range deliveries {
		ids[index] = delivery.push.Data.NotificationID
	}
	return ids
}
