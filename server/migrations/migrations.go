// Package migrations embeds the schema migrations in the binary.
package migrations

import "embed"

// Files holds the up and down migrations, named as golang-migrate expects.
//
//go:embed *.sql
var Files embed.FS
