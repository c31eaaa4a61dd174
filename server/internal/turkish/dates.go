package turkish

import (
	"time"

	"miyar.app/server/internal/clock"
)

// FormatDate writes a calendar date, such as "08.01.2027".
func FormatDate(date time.Time) string { return date.Format("02.01.2006") }

// FormatDateTime writes an instant in Istanbul time, such as "08.01.2027 14:05".
func FormatDateTime(instant time.Time) string {
	return instant.In(clock.Istanbul).Format("02.01.2006 15:04")
}
