package db

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
)

const (
	notifyStatement = "SELECT pg_notify($1, $2)"
	txStatusFailed  = 'E'
	commitTimeout   = 10 * time.Second
)

// Tx is an open transaction. Its jobs and notifications take effect only if it commits.
type Tx struct {
	*Queries
	tx   pgx.Tx
	jobs *river.Client[pgx.Tx]
	// afterCommit holds the statements of NotifyAfterCommit.
	afterCommit pgx.Batch
}

// Enqueue inserts a background job. Options such as the queue come from the InsertOpts method of args.
func (t *Tx) Enqueue(ctx context.Context, args river.JobArgs) error {
	if _, err := t.jobs.InsertTx(ctx, t.tx, args, nil); err != nil {
		return fmt.Errorf("enqueue %s job: %w", args.Kind(), err)
	}
	return nil
}

// Notify sends payload, which must be under 8,000 bytes, to the listeners of channel. It arrives before the
// notifications of every later commit. The price is a cluster-wide lock that is held while the commit is flushed to disk.
func (t *Tx) Notify(ctx context.Context, channel string, payload []byte) error {
	if _, err := t.tx.Exec(ctx, notifyStatement, channel, string(payload)); err != nil {
		return fmt.Errorf("notify channel %s: %w", channel, err)
	}
	return nil
}

// NotifyAfterCommit is Notify without the ordering guarantee, and without a disk flush under the lock.
// The statement is sent together with COMMIT, so PostgreSQL runs it even if this process is killed in between.
func (t *Tx) NotifyAfterCommit(channel string, payload []byte) {
	t.afterCommit.Queue(notifyStatement, channel, string(payload))
}

func (t *Tx) commit(ctx context.Context) error {
	// pgx's Commit reports a transaction in which a statement has failed.
	if t.afterCommit.Len() == 0 || t.tx.Conn().PgConn().TxStatus() == txStatusFailed {
		return t.tx.Commit(ctx)
	}
	var batch pgx.Batch
	batch.Queue("COMMIT")
	batch.QueuedQueries = append(batch.QueuedQueries, t.afterCommit.QueuedQueries...)
	// Cancelling the request must not cancel the notifications of a commit that has succeeded.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), commitTimeout)
	defer cancel()
	if err := t.tx.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("commit transaction: %w", err)
	}
	return nil
}
