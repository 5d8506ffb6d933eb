package main

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"cubby/server/internal/db"
)

const unreachableDatabaseHelp = `cannot connect to PostgreSQL.
Start PostgreSQL 15 or later, and set DATABASE_URL to a role that can create databases, for example:
  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/cubby_dev npm run dev
Cause: %w`

// openDatabase creates the database of databaseURL if it is absent, and migrates it.
func openDatabase(ctx context.Context, databaseURL string, shouldReset bool) (*db.Store, error) {
	if err := createDatabase(ctx, databaseURL, shouldReset); err != nil {
		return nil, err
	}
	store, err := db.Open(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	if err := store.Migrate(ctx); err != nil {
		store.Close()
		return nil, err
	}
	return store, nil
}

func createDatabase(ctx context.Context, databaseURL string, shouldReset bool) error {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := connConfig.Database
	connConfig.Database = "postgres"
	// pool_max_conns is an option of the pool, which PostgreSQL rejects.
	delete(connConfig.RuntimeParams, "pool_max_conns")
	conn, err := pgx.ConnectConfig(ctx, connConfig)
	if err != nil {
		return fmt.Errorf(unreachableDatabaseHelp, err)
	}
	defer conn.Close(ctx)

	identifier := pgx.Identifier{name}.Sanitize()
	if shouldReset {
		if _, err := conn.Exec(ctx, "DROP DATABASE IF EXISTS "+identifier+" WITH (FORCE)"); err != nil {
			return fmt.Errorf("drop database %s: %w", name, err)
		}
	}
	var exists bool
	if err := conn.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil {
		return fmt.Errorf("look up database %s: %w", name, err)
	}
	if exists {
		return nil
	}
	if _, err := conn.Exec(ctx, "CREATE DATABASE "+identifier); err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	return nil
}
