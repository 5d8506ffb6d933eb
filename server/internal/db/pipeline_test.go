package db_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cubby/server/dev/apitest"
	"cubby/server/internal/db"
)

func TestPipelineGivesEachStepItsOwnResult(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	var members, membersOfUnknownGroup []db.ActiveMembership

	err := group.Server.Store.RunPipeline(t.Context(),
		func(queries *db.Queries) (err error) {
			membersOfUnknownGroup, err = queries.ListActiveMemberships(t.Context(), uuid.New())
			return err
		},
		func(*db.Queries) error { return nil },
		func(queries *db.Queries) (err error) {
			members, err = queries.ListActiveMemberships(t.Context(), group.ID)
			return err
		},
	)

	require.NoError(t, err)
	assert.Empty(t, membersOfUnknownGroup)
	require.Len(t, members, 1)
	assert.Equal(t, group.Admin.ID, members[0].UserID)
}

func TestPipelineReturnsTheErrorOfAStep(t *testing.T) {
	t.Parallel()
	store := apitest.NewGroup(t).Server.Store

	err := store.RunPipeline(t.Context(), func(queries *db.Queries) error {
		_, err := queries.GetMessage(t.Context(), uuid.New())
		return err
	})

	assert.True(t, db.IsNotFound(err), "actual error: %v", err)
}
