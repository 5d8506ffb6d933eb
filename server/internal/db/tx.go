package db

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
)

// Tx is an open transaction. Its jobs and notifications take effect only if it commits.
type Tx struct {
	*Queries
	tx   pgx.Tx
	jobs *river.Client[pgx.Tx]
}

// Enqueue inserts a background job. Options such as the queue come from the InsertOpts method of args.
func (t *Tx) Enqueue(ctx context.Context, args river.JobArgs) error {
	if _, err := t.jobs.InsertTx(ctx, t.tx, args, nil); err != nil {
		return fmt.Errorf("enqueue %s job: %w", args.Kind(), err)
	}
	return nil
}

// Notify sends payload, which must be under 8,000 bytes, to the listeners of channel.
func (t *Tx) Notify(ctx context.Context, channel string, payload []byte) error {
	if _, err := t.tx.Exec(ctx, "SELECT pg_notify($1, $2)", channel, string(payload)); err != nil {
		return fmt.Errorf("notify channel %s: %w", channel, err)
	}
	return nil
}
