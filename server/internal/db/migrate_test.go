package db_test

import (
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"cubby/server/dev/apitest"
)

const listRelationsQuery = `SELECT table_name::text FROM information_schema.tables
	WHERE table_schema = 'public' AND table_name NOT LIKE 'river%' ORDER BY table_name`

func TestMigrationsRunDownAndUp(t *testing.T) {
	t.Parallel()
	server := apitest.NewGroup(t).Server
	expected := apitest.QueryColumn[string](t, server, listRelationsQuery)

	require.NoError(t, server.Store.RunSchemaMigration((*migrate.Migrate).Down))
	afterDown := apitest.QueryColumn[string](t, server, listRelationsQuery)
	require.NoError(t, server.Store.Migrate(t.Context()))

	require.Equal(t, []string{"schema_migrations"}, afterDown)
	require.Equal(t, expected, apitest.QueryColumn[string](t, server, listRelationsQuery))
}

func TestConcurrentInstancesMigrateEmptyDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Exec(t, "DROP SCHEMA public CASCADE; CREATE SCHEMA public")

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error { return server.Store.Migrate(t.Context()) })
	}

	require.NoError(t, instances.Wait())
}
