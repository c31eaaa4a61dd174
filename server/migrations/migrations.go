// Package migrations embeds the golang-migrate SQL files. Migrations only run forwards.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
