// Package clock provides the injected time source and business dates.
package clock

import (
	"time"
	_ "time/tzdata" // The host may have no time zone database.

	"github.com/samber/lo"
)

// Istanbul is the time zone of all business dates.
var Istanbul = lo.Must(time.LoadLocation("Europe/Istanbul"))

// Clock is a source of the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the time in UTC at PostgreSQL's precision, so that a stored time equals its source.
func (System) Now() time.Time { return time.Now().UTC().Truncate(time.Microsecond) }

// ToBusinessDate returns the Istanbul calendar date of an instant as midnight UTC, which is how
// both the API and PostgreSQL represent a date.
func ToBusinessDate(instant time.Time) time.Time {
	year, month, day := instant.In(Istanbul).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
