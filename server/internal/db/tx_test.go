package db_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cubby/server/dev/apitest"
	"cubby/server/internal/db"
)

const testChannel = "test"

// receiveFirstPayload listens on testChannel, runs transaction, commits a second one that notifies "later",
// and returns the first payload that arrives with the error of transaction.
func receiveFirstPayload(t *testing.T, transaction func(tx *db.Tx) error) (string, error) {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	store := apitest.NewGroup(t).Server.Store
	listener, err := store.Connect(ctx)
	require.NoError(t, err)
	defer listener.Close(ctx)
	_, err = listener.Exec(ctx, "LISTEN "+testChannel)
	require.NoError(t, err)

	transactionErr := store.RunInTx(ctx, transaction)
	require.NoError(t, store.RunInTx(ctx, func(tx *db.Tx) error { return tx.Notify(ctx, testChannel, []byte("later")) }))

	notification, err := listener.WaitForNotification(ctx)
	require.NoError(t, err)
	return notification.Payload, transactionErr
}

func TestNotifyAfterCommitIsDeliveredOnCommit(t *testing.T) {
	t.Parallel()

	payload, err := receiveFirstPayload(t, func(tx *db.Tx) error {
		tx.NotifyAfterCommit(testChannel, []byte("committed"))
		return nil
	})

	require.NoError(t, err)
	assert.Equal(t, "committed", payload)
}

func TestNotifyAfterCommitIsDroppedOnRollback(t *testing.T) {
	t.Parallel()
	errRefused := errors.New("refused")

	payload, err := receiveFirstPayload(t, func(tx *db.Tx) error {
		tx.NotifyAfterCommit(testChannel, []byte("rolled back"))
		return errRefused
	})

	require.ErrorIs(t, err, errRefused)
	assert.Equal(t, "later", payload)
}

func TestTransactionThatIgnoresAFailedStatementDoesNotCommit(t *testing.T) {
	t.Parallel()

	payload, err := receiveFirstPayload(t, func(tx *db.Tx) error {
		tx.NotifyAfterCommit(testChannel, []byte("aborted"))
		assert.Error(t, tx.CreateSession(t.Context(), db.CreateSessionParams{}))
		return nil
	})

	require.ErrorIs(t, err, pgx.ErrTxCommitRollback)
	assert.Equal(t, "later", payload)
}
