package db

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

var errQueued = errors.New("statement is queued in a pipeline")

// RunPipeline runs the statements of steps in order, in one round trip. A step runs one statement at most.
//
// sqlc cannot batch different queries, so each step is called twice: first with Queries that queue the statement and
// return an error, then with Queries that return its result. A step must have no effect before its statement returns.
func (q *Queries) RunPipeline(ctx context.Context, steps ...func(*Queries) error) error {
	var queue statementQueue
	for _, step := range steps {
		if err := step(New(&queue)); err != nil && !errors.Is(err, errQueued) {
			return err
		}
	}
	results := q.db.SendBatch(ctx, &queue.batch)
	defer results.Close()
	for _, step := range steps {
		if err := step(New(resultReader{results: results})); err != nil {
			return err
		}
	}
	return results.Close()
}

// statementQueue is the DBTX of a step's first call. The embedded DBTX is nil: a step cannot copy or send a batch.
type statementQueue struct {
	DBTX
	batch pgx.Batch
}

func (s *statementQueue) Exec(_ context.Context, sql string, args ...any) (pgconn.CommandTag, error) {
	s.batch.Queue(sql, args...)
	return pgconn.CommandTag{}, errQueued
}

func (s *statementQueue) Query(_ context.Context, sql string, args ...any) (pgx.Rows, error) {
	s.batch.Queue(sql, args...)
	return nil, errQueued
}

func (s *statementQueue) QueryRow(_ context.Context, sql string, args ...any) pgx.Row {
	s.batch.Queue(sql, args...)
	return queuedRow{}
}

type queuedRow struct{}

func (queuedRow) Scan(...any) error {
	return errQueued
}

// resultReader is the DBTX of a step's second call.
type resultReader struct {
	DBTX
	results pgx.BatchResults
}

func (r resultReader) Exec(context.Context, string, ...any) (pgconn.CommandTag, error) {
	return r.results.Exec()
}

func (r resultReader) Query(context.Context, string, ...any) (pgx.Rows, error) {
	return r.results.Query()
}

func (r resultReader) QueryRow(context.Context, string, ...any) pgx.Row {
	return r.results.QueryRow()
}
