package db

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"cubby/server/migrations"
)

// migrationLockID is an arbitrary advisory lock key.
const migrationLockID = 0x6375626279

// Migrate applies the pending migrations of the schema and of River.
// An advisory lock serializes instances that start at the same time.
func (s *Store) Migrate(ctx context.Context) error {
	lockConn, err := s.Connect(ctx)
	if err != nil {
		return err
	}
	// Closing the connection releases the lock.
	defer lockConn.Close(ctx)
	if _, err := lockConn.Exec(ctx, "SELECT pg_advisory_lock($1)", migrationLockID); err != nil {
		return fmt.Errorf("acquire migration lock: %w", err)
	}
	if err := s.RunSchemaMigration((*migrate.Migrate).Up); err != nil {
		return err
	}
	return s.migrateRiver(ctx)
}

// Connect opens a connection outside the pool, for session state such as LISTEN. The caller closes it.
func (s *Store) Connect(ctx context.Context) (*pgx.Conn, error) {
	conn, err := pgx.ConnectConfig(ctx, s.pool.Config().ConnConfig)
	if err != nil {
		return nil, fmt.Errorf("connect to database: %w", err)
	}
	return conn, registerTypes(ctx, conn)
}

// RunSchemaMigration runs step, such as Up or Down, on the embedded migrations.
func (s *Store) RunSchemaMigration(step func(*migrate.Migrate) error) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	sqlDB := stdlib.OpenDB(*s.pool.Config().ConnConfig)
	defer sqlDB.Close()
	driver, err := migratepgx.WithInstance(sqlDB, &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("create migration driver: %w", err)
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create schema migrator: %w", err)
	}
	if err := step(migrator); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("migrate schema: %w", err)
	}
	return nil
}

func (s *Store) migrateRiver(ctx context.Context) error {
	migrator, err := rivermigrate.New(riverpgxv5.New(s.pool), &rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)})
	if err != nil {
		return fmt.Errorf("create River migrator: %w", err)
	}
	if _, err := migrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("migrate River tables: %w", err)
	}
	return nil
}
