// Package sanctions imports the official sanctions lists, searches them and logs each search.
// No name leaves the server.
package sanctions

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/jobs"
	"miyar.app/server/internal/keys"
)

// Settings names the source of each list. A list without a URL is never downloaded.
type Settings struct {
	MASAKURL string `env:"SANCTIONS_MASAK_URL"`
	// MASAKTypes holds the values of the request field "yaptirim", one for each part of the list.
	MASAKTypes []string `env:"SANCTIONS_MASAK_TYPES" envSeparator:";" envDefault:"BMGK Yaptırımları Kapsamında (6415 sayılı kanun 5. Maddesine istinaden);Yabancı ülke talebi (6415 sayılı kanun 6. Maddesine istinaden);İç Dondurma (6415 sayılı kanun 7. Maddesine istinaden);7262 Sayılı Kanun Kapsamında"`
	UNURL      string   `env:"SANCTIONS_UN_URL"`
	// OFACURL is the directory that holds the list's four files.
	OFACURL string `env:"SANCTIONS_OFAC_URL"`
	EUURL   string `env:"SANCTIONS_EU_URL"`
	UKURL   string `env:"SANCTIONS_UK_URL"`

	QueryRetentionYears int `env:"SANCTIONS_QUERY_RETENTION_YEARS" envDefault:"8"`
}

// Service implements the sanctions operations. Importing needs only Pool and Clock.
type Service struct {
	Pool     *pgxpool.Pool
	Clock    clock.Clock
	Keyring  *keys.Keyring
	Settings Settings

	indexes indexCache
}

// RegisterJobs schedules the downloads and the retention of the query log.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	// A daily interval would restart with the process, and would retry a failure only a day later.
	runner.ScheduleTask("sanctions:refresh_lists", time.Hour, s.RefreshLists)
	runner.ScheduleTask("sanctions:delete_expired_queries", time.Hour, s.DeleteExpiredQueries)
}
