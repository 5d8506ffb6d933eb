package apitest

import (
	"testing"

	"github.com/jackc/pgx/v5"
)

// FindTablesContaining returns the tables, River's included, in which any column contains text, ignoring case.
func (s *Server) FindTablesContaining(t testing.TB, text string) []string {
	t.Helper()
	var matches []string
	for _, tableName := range QueryColumn[string](t, s, "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'") {
		query := "SELECT EXISTS (SELECT FROM " + pgx.Identifier{tableName}.Sanitize() + " r WHERE strpos(lower(r::text), lower($1)) > 0)"
		if QueryColumn[bool](t, s, query, text)[0] {
			matches = append(matches, tableName)
		}
	}
	return matches
}
