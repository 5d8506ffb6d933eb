package apitest

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	lockPollInterval      = 10 * time.Millisecond
	blockedStatementQuery = "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)

// SendDuringTransaction runs statement in a transaction, calls send, and commits once the request waits for a lock.
// It reproduces a race in which statement comes first.
func (s *Server) SendDuringTransaction(t testing.TB, send func() *Response, statement string, args ...any) *Response {
	t.Helper()
	tx, err := s.Store.Pool().Begin(t.Context())
	require.NoError(t, err)
	// After the commit, the rollback has no effect.
	defer func() { _ = tx.Rollback(t.Context()) }()
	_, err = tx.Exec(t.Context(), statement, args...)
	require.NoError(t, err)

	responses := make(chan *Response, 1)
	go func() { responses <- send() }()
	isBlocked := func() bool { return len(QueryColumn[int](t, s, blockedStatementQuery)) > 0 }
	require.Eventually(t, isBlocked, waitTimeout, lockPollInterval)
	require.NoError(t, tx.Commit(t.Context()))
	return <-responses
}

// SendConcurrently calls send for each item at the same moment, and returns the number of responses with each status.
func SendConcurrently[T any](items []T, send func(item T) *Response) map[int]int {
	var requests sync.WaitGroup
	var mutex sync.Mutex
	start := make(chan struct{})
	statusCounts := map[int]int{}
	for _, item := range items {
		requests.Go(func() {
			<-start
			status := send(item).Status
			mutex.Lock()
			defer mutex.Unlock()
			statusCounts[status]++
		})
	}
	close(start)
	requests.Wait()
	return statusCounts
}
