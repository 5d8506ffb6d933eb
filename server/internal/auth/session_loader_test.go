package auth

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/internal/db"
)

func TestSessionsRequestedDuringAQueryShareTheNextQuery(t *testing.T) {
	t.Parallel()
	queriedIDs, finishQuery := make(chan []uuid.UUID), make(chan struct{})
	loader := sessionLoader{listSessions: func(_ context.Context, ids []uuid.UUID) ([]db.Session, error) {
		queriedIDs <- ids
		<-finishQuery
		return nil, nil
	}}
	firstID, secondID := uuid.New(), uuid.New()
	loader.addToNextBatch(firstID)
	<-queriedIDs

	loader.addToNextBatch(firstID)
	loader.addToNextBatch(secondID)
	close(finishQuery)

	require.Equal(t, []uuid.UUID{firstID, secondID}, <-queriedIDs)
}

func TestLoadSessionSelectsItsOwnRowOfTheBatch(t *testing.T) {
	t.Parallel()
	expected := db.Session{ID: uuid.New(), UserID: uuid.New()}
	loader := sessionLoader{listSessions: func(context.Context, []uuid.UUID) ([]db.Session, error) {
		return []db.Session{{ID: uuid.New()}, expected, {ID: uuid.New()}}, nil
	}}

	actual, _, err := loader.loadSession(t.Context(), expected.ID)

	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func TestLoadSessionReturnsTheQueryError(t *testing.T) {
	t.Parallel()
	expected := errors.New("connection refused")
	loader := sessionLoader{listSessions: func(context.Context, []uuid.UUID) ([]db.Session, error) { return nil, expected }}

	_, _, err := loader.loadSession(t.Context(), uuid.New())

	require.ErrorIs(t, err, expected)
}
