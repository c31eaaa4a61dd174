package series

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/series/store"
)

const (
	prefixLength = 3
	// numberFormat is the prefix, the year and a nine-digit sequence number.
	numberFormat = "%3s%4d%09d"
)

// Number is a document number.
type Number struct {
	Year     int
	Sequence int
	// Text is the number as a document shows it, such as B002027000000001.
	Text string
}

// AllocateNumber returns the next number of a series for the Istanbul year of issuedAt. The counter
// stays locked until tx ends and a rollback restores it, so numbers have no gap and no duplicate.
func AllocateNumber(ctx context.Context, tx pgx.Tx, series Series, issuedAt time.Time) (Number, error) {
	year := getBusinessYear(issuedAt)
	sequence, err := store.New(tx).IncrementCounter(ctx, series.ID, year)
	if err != nil {
		return Number{}, fmt.Errorf("allocate a number in series %s for year %d: %w", series.ID, year, err)
	}
	return buildNumber(series.Prefix, year, sequence), nil
}

// ReleaseNumber makes a number that no document kept the next one again. It must be the last
// allocated number of its year.
func ReleaseNumber(ctx context.Context, tx pgx.Tx, seriesID uuid.UUID, numberText string) error {
	var prefix string
	counter := store.DecrementCounterParams{SeriesID: seriesID}
	if _, err := fmt.Sscanf(numberText, numberFormat, &prefix, &counter.Year, &counter.LastNo); err != nil {
		return fmt.Errorf("parse document number %q: %w", numberText, err)
	}
	updatedCount, err := store.New(tx).DecrementCounter(ctx, counter)
	if err != nil {
		return fmt.Errorf("release number %s: %w", numberText, err)
	}
	if updatedCount == 0 {
		return fmt.Errorf("number %s is not the last number of series %s", numberText, seriesID)
	}
	return nil
}

func buildNumber(prefix string, year, sequence int) Number {
	return Number{Year: year, Sequence: sequence, Text: fmt.Sprintf(numberFormat, prefix, year, sequence)}
}

// normalizePrefix turns one to three ASCII letters or digits into a prefix: "b" becomes "B00".
func normalizePrefix(text string) string {
	return strings.ToUpper(text) + strings.Repeat("0", prefixLength-len(text))
}

func getBusinessYear(instant time.Time) int { return clock.ToBusinessDate(instant).Year() }
