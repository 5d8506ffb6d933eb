package auth

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"

	"cubby/server/internal/db"
)

const sessionQueryTimeout = 10 * time.Second

// sessionLoader reads the sessions of concurrent requests with one query. It caches nothing: a request's query starts
// after the request has arrived, so a revocation applies to the next request on every instance.
type sessionLoader struct {
	listSessions func(ctx context.Context, ids []uuid.UUID) ([]db.Session, error)
	// queryMutex allows one query at a time. The requests that arrive meanwhile form the next batch.
	queryMutex sync.Mutex
	// batchMutex guards nextBatch and its ids.
	batchMutex sync.Mutex
	nextBatch  *sessionBatch
}

// sessionBatch is one query. Its sessions and err are set before done is closed.
type sessionBatch struct {
	ids      []uuid.UUID
	done     chan struct{}
	sessions map[uuid.UUID]db.Session
	err      error
}

// loadSession returns the session with id, which may have expired.
func (l *sessionLoader) loadSession(ctx context.Context, id uuid.UUID) (session db.Session, exists bool, err error) {
	batch := l.addToNextBatch(id)
	select {
	case <-batch.done:
		session, exists = batch.sessions[id]
		return session, exists, batch.err
	case <-ctx.Done():
		return db.Session{}, false, ctx.Err()
	}
}

func (l *sessionLoader) addToNextBatch(id uuid.UUID) *sessionBatch {
	l.batchMutex.Lock()
	defer l.batchMutex.Unlock()
	if l.nextBatch == nil {
		l.nextBatch = &sessionBatch{done: make(chan struct{}), sessions: map[uuid.UUID]db.Session{}}
		go l.runNextBatch()
	}
	l.nextBatch.ids = append(l.nextBatch.ids, id)
	return l.nextBatch
}

func (l *sessionLoader) runNextBatch() {
	l.queryMutex.Lock()
	defer l.queryMutex.Unlock()
	l.batchMutex.Lock()
	batch := l.nextBatch
	l.nextBatch = nil
	l.batchMutex.Unlock()

	// The query serves several requests, so cancelling one of them must not cancel it.
	ctx, cancel := context.WithTimeout(context.Background(), sessionQueryTimeout)
	defer cancel()
	sessions, err := l.listSessions(ctx, batch.ids)
	for _, session := range sessions {
		batch.sessions[session.ID] = session
	}
	batch.err = err
	close(batch.done)
}
