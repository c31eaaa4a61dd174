package clock

import (
	"time"

	"github.com/oapi-codegen/runtime/types"
)

// Period is the half-open interval from Start to End.
type Period struct {
	Start, End time.Time
}

// NewPeriod covers the business dates from startDate through endDate. A nil date leaves that side open.
func NewPeriod(startDate, endDate *types.Date) Period {
	period := Period{End: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}
	if startDate != nil {
		period.Start = GetStartOfDay(startDate.Time)
	}
	if endDate != nil {
		period.End = GetStartOfDay(endDate.AddDate(0, 0, 1))
	}
	return period
}

// GetStartOfDay returns the instant at which a business date begins.
func GetStartOfDay(businessDate time.Time) time.Time {
	year, month, day := businessDate.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, Istanbul)
}
