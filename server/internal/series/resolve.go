package series

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/live"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/series/store"
)

// Series is what issuing a document needs to know about its series.
type Series struct {
	ID         uuid.UUID
	Kind       api.SeriesKind
	Prefix     string
	IsArchived bool
}

// automaticPrefixLetters holds the first character of the prefix of an automatically created series.
var automaticPrefixLetters = map[api.SeriesKind]string{
	api.SeriesKindEInvoice:       "F",
	api.SeriesKindEArchive:       "A",
	api.SeriesKindExpenseVoucher: "G",
	api.SeriesKindEExpense:       "E",
	api.SeriesKindDispatch:       "I",
}

// GetSeries returns a series of an organisation, even an archived one.
func GetSeries(ctx context.Context, db database.Querier, orgID, id uuid.UUID) (Series, error) {
	row, err := store.New(db).GetSeries(ctx, orgID, id)
	if database.IsNoRows(err) {
		return Series{}, problem.NewNotFound("series", id)
	}
	if err != nil {
		return Series{}, fmt.Errorf("get series %s: %w", id, err)
	}
	return convertSeries(row), nil
}

// ResolveSeries returns the series that numbers a document: the chosen one, or the branch's default
// when chosenID is nil. A branch with no default gets a new series, since staff cannot create one.
func ResolveSeries(ctx context.Context, tx pgx.Tx, orgID, branchID uuid.UUID, kind api.SeriesKind, chosenID *uuid.UUID) (Series, error) {
	if chosenID == nil {
		return ensureDefaultSeries(ctx, tx, orgID, branchID, kind)
	}
	series, err := GetActiveSeries(ctx, tx, orgID, *chosenID)
	if err == nil && series.Kind != kind {
		return Series{}, problem.New(problem.Conflict, api.ErrorCodeSeriesKindMismatch, "series %s has kind %s, expected %s", series.ID, series.Kind, kind)
	}
	return series, err
}

// GetActiveSeries is GetSeries for a series that must not be archived.
func GetActiveSeries(ctx context.Context, db database.Querier, orgID, id uuid.UUID) (Series, error) {
	series, err := GetSeries(ctx, db, orgID, id)
	if err == nil && series.IsArchived {
		return Series{}, problem.New(problem.Conflict, api.ErrorCodeSeriesArchived, "series %s is archived", id)
	}
	return series, err
}

func ensureDefaultSeries(ctx context.Context, tx pgx.Tx, orgID, branchID uuid.UUID, kind api.SeriesKind) (Series, error) {
	queries := store.New(tx)
	params := store.GetDefaultSeriesParams{OrgID: orgID, BranchID: branchID, Kind: string(kind)}
	row, err := queries.GetDefaultSeries(ctx, params)
	if database.IsNoRows(err) {
		// A concurrent transaction may be creating the default, so read it again under the lock.
		if err := lockSeriesSettings(ctx, tx, orgID); err != nil {
			return Series{}, err
		}
		row, err = queries.GetDefaultSeries(ctx, params)
	}
	if database.IsNoRows(err) {
		return createDefaultSeries(ctx, tx, orgID, branchID, kind)
	}
	if err != nil {
		return Series{}, fmt.Errorf("get the default %s series of branch %s: %w", kind, branchID, err)
	}
	return convertSeries(row), nil
}

func createDefaultSeries(ctx context.Context, tx pgx.Tx, orgID, branchID uuid.UUID, kind api.SeriesKind) (Series, error) {
	usedPrefixes, err := store.New(tx).ListPrefixes(ctx, orgID)
	if err != nil {
		return Series{}, fmt.Errorf("list series prefixes: %w", err)
	}
	series := Series{ID: uuid.New(), Kind: kind, Prefix: findUnusedPrefix(kind, usedPrefixes)}
	if err := insertSeries(ctx, tx, orgID, series, []uuid.UUID{branchID}); err != nil {
		return Series{}, err
	}
	return series, live.PublishEvent(ctx, tx, live.Event{Type: api.LiveEventTypeSeries, ID: series.ID, OrgID: orgID})
}

// findUnusedPrefix counts in base 36, whose two digits give more prefixes than maxSeriesCount.
func findUnusedPrefix(kind api.SeriesKind, usedPrefixes []string) string {
	for ordinal := int64(1); ; ordinal++ {
		prefix := fmt.Sprintf("%s%02s", automaticPrefixLetters[kind], strings.ToUpper(strconv.FormatInt(ordinal, 36)))
		if !slices.Contains(usedPrefixes, prefix) {
			return prefix
		}
	}
}

func convertSeries(row store.Series) Series {
	return Series{ID: row.ID, Kind: api.SeriesKind(row.Kind), Prefix: row.Prefix, IsArchived: row.IsArchived}
}
