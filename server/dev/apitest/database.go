package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"cubby/server/internal/db"
	"cubby/server/migrations"
)

// poolSize allows real races, and keeps parallel tests below PostgreSQL's default of 100 connections.
const poolSize = 4

// CreateDatabase clones a migrated template database and returns its URL. It uses the server and the superuser role of
// DATABASE_URL, by default the local server. The clone is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	admin, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres"))
	require.NoError(t, err)
	config := pgtestdb.Config{
		DriverName: "pgx",
		Host:       "localhost",
		Port:       strconv.Itoa(int(admin.Port)),
		User:       admin.User,
		Password:   url.QueryEscape(admin.Password),
		Database:   "postgres",
		// The host option can also be a socket directory. Test data needs no durability.
		Options: url.Values{"host": {admin.Host}, "synchronous_commit": {"off"}}.Encode(),
		// The role of DATABASE_URL owns the clones, so that peer authentication works.
		TestRole:                  &pgtestdb.Role{Username: admin.User, Password: url.QueryEscape(admin.Password)},
		ForceTerminateConnections: true,
	}
	return pgtestdb.Custom(t, config, templateMigrator{}).URL()
}

// templateMigrator implements pgtestdb.Migrator.
type templateMigrator struct{}

func (templateMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (templateMigrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	store, err := db.Open(ctx, config.URL())
	if err != nil {
		return err
	}
	defer store.Close()
	return store.Migrate(ctx)
}

func openStore(t testing.TB, databaseURL string, tracer pgx.QueryTracer) *db.Store {
	t.Helper()
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	require.NoError(t, err)
	poolConfig.MaxConns = poolSize
	poolConfig.ConnConfig.Tracer = tracer
	store, err := db.OpenConfig(t.Context(), poolConfig)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	return store
}

// Exec runs a statement, for state that the API cannot create or would create slowly.
func (s *Server) Exec(t testing.TB, statement string, args ...any) {
	t.Helper()
	_, err := s.Store.Pool().Exec(t.Context(), statement, args...)
	require.NoError(t, err)
}

// QueryColumn returns the values of a query that selects one column.
func QueryColumn[T any](t testing.TB, server *Server, query string, args ...any) []T {
	t.Helper()
	rows, err := server.Store.Pool().Query(t.Context(), query, args...)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[T])
	require.NoError(t, err)
	return values
}

// CountRows returns the number of rows in tableName.
func (s *Server) CountRows(t testing.TB, tableName string) int {
	t.Helper()
	return QueryColumn[int](t, s, "SELECT count(*) FROM "+pgx.Identifier{tableName}.Sanitize())[0]
}

// CountStatements returns the number of SQL statements that the server runs during action.
func (s *Server) CountStatements(action func()) int {
	initialCount := s.statements.count.Load()
	action()
	return int(s.statements.count.Load() - initialCount)
}

// statementCounter implements pgx.QueryTracer and pgx.BatchTracer.
type statementCounter struct {
	count atomic.Int64
}

func (c *statementCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	c.count.Add(1)
	return ctx
}

func (c *statementCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

func (c *statementCounter) TraceBatchStart(ctx context.Context, _ *pgx.Conn, data pgx.TraceBatchStartData) context.Context {
	c.count.Add(int64(data.Batch.Len()))
	return ctx
}

func (c *statementCounter) TraceBatchQuery(context.Context, *pgx.Conn, pgx.TraceBatchQueryData) {}

func (c *statementCounter) TraceBatchEnd(context.Context, *pgx.Conn, pgx.TraceBatchEndData) {}
