// Package series stores document series and their branch defaults, and allocates document numbers.
package series

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/changes"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/idempotency"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/series/store"
)

const maxSeriesCount = 500

// Service implements the series operations.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}

// ListSeries returns the organisation's series with their next numbers.
func (s *Service) ListSeries(ctx context.Context, actor access.Actor) (api.SeriesList, error) {
	items, err := s.listSeries(ctx, s.Pool, actor, nil)
	return api.SeriesList{Items: items}, err
}

// CreateSeries stores a series. Repeating the request returns that series.
func (s *Service) CreateSeries(ctx context.Context, actor access.Actor, request api.NewSeries) (api.Series, error) {
	if err := checkBranches(actor, lo.FromPtr(request.DefaultForBranchIds)); err != nil {
		return api.Series{}, err
	}
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.Series, error) {
		if err := lockSeriesSettings(ctx, tx, actor.OrgID); err != nil {
			return api.Series{}, err
		}
		isReplay, err := idempotency.ClaimID(ctx, tx, actor.OrgID, request.ID, request)
		if err != nil {
			return api.Series{}, err
		}
		if isReplay {
			return s.describeSeries(ctx, tx, actor, request.ID)
		}
		series := Series{ID: request.ID, Kind: request.Kind, Prefix: normalizePrefix(request.Prefix)}
		if err := insertSeries(ctx, tx, actor.OrgID, series, lo.FromPtr(request.DefaultForBranchIds)); err != nil {
			return api.Series{}, err
		}
		counter := store.InsertCounterParams{SeriesID: series.ID, Year: getBusinessYear(s.Clock.Now()), LastNo: lo.FromPtrOr(request.NextNo, 1) - 1}
		if err := store.New(tx).InsertCounter(ctx, counter); err != nil {
			return api.Series{}, fmt.Errorf("insert the counter of series %s: %w", series.ID, err)
		}
		return s.completeSave(ctx, tx, actor, series.ID, api.AuditActionSeriesCreated)
	})
}

// UpdateSeries archives or restores a series and sets which of the actor's branches default to it.
func (s *Service) UpdateSeries(ctx context.Context, actor access.Actor, id uuid.UUID, request api.SeriesUpdate) (api.Series, error) {
	if err := checkBranches(actor, request.DefaultForBranchIds); err != nil {
		return api.Series{}, err
	}
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.Series, error) {
		if err := lockSeriesSettings(ctx, tx, actor.OrgID); err != nil {
			return api.Series{}, err
		}
		current, err := s.describeSeries(ctx, tx, actor, id)
		if err != nil {
			return api.Series{}, err
		}
		if err := problem.CheckVersion(request.ExpectedVersion, current.Version); err != nil {
			return api.Series{}, err
		}
		if err := applyUpdate(ctx, store.New(tx), actor, current, request); err != nil {
			return api.Series{}, fmt.Errorf("update series %s: %w", id, err)
		}
		return s.completeSave(ctx, tx, actor, id, api.AuditActionSeriesUpdated)
	})
}

func applyUpdate(ctx context.Context, queries *store.Queries, actor access.Actor, series api.Series, request api.SeriesUpdate) error {
	if err := queries.DeleteDefaults(ctx, series.ID, actor.BranchIDs); err != nil {
		return err
	}
	defaults := store.UpsertDefaultsParams{SeriesID: series.ID, Kind: string(series.Kind), BranchIds: request.DefaultForBranchIds}
	if err := queries.UpsertDefaults(ctx, defaults); err != nil {
		return err
	}
	isDefault, err := queries.IsDefault(ctx, series.ID)
	if err != nil {
		return err
	}
	if request.IsArchived && isDefault {
		return problem.New(problem.Conflict, api.ErrorCodeSeriesIsDefault, "series %s is the default of a branch", series.ID)
	}
	return queries.UpdateSeries(ctx, series.ID, request.IsArchived)
}

// lockSeriesSettings serialises the changes to one organisation's series and defaults.
func lockSeriesSettings(ctx context.Context, tx pgx.Tx, orgID uuid.UUID) error {
	return database.LockName(ctx, tx, orgID, "series")
}

func insertSeries(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, series Series, defaultBranchIDs []uuid.UUID) error {
	queries := store.New(tx)
	err := queries.InsertSeries(ctx, store.InsertSeriesParams{ID: series.ID, OrgID: orgID, Kind: string(series.Kind), Prefix: series.Prefix})
	switch {
	case database.ViolatesConstraint(err, "series_prefix"):
		return problem.NewInvalidField("prefix", api.FieldErrorCodeDuplicate)
	case database.ViolatesConstraint(err, "series_pkey"):
		return problem.NewIDConflict("series", series.ID)
	case err != nil:
		return fmt.Errorf("insert series %s: %w", series.ID, err)
	}
	defaults := store.UpsertDefaultsParams{SeriesID: series.ID, Kind: string(series.Kind), BranchIds: defaultBranchIDs}
	if err := queries.UpsertDefaults(ctx, defaults); err != nil {
		return fmt.Errorf("set the branch defaults of series %s: %w", series.ID, err)
	}
	seriesCount, err := queries.CountSeries(ctx, orgID)
	if err != nil {
		return fmt.Errorf("count series: %w", err)
	}
	return problem.CheckItemLimit("series", seriesCount, maxSeriesCount)
}

func checkBranches(actor access.Actor, branchIDs []uuid.UUID) error {
	for _, branchID := range branchIDs {
		if err := actor.CheckBranch(branchID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) completeSave(ctx context.Context, tx pgx.Tx, actor access.Actor, id uuid.UUID, action api.AuditAction) (api.Series, error) {
	event := audit.Event{Action: action, SubjectID: id, OccurredAt: s.Clock.Now()}
	if err := changes.ReportChange(ctx, tx, actor, api.LiveEventTypeSeries, event); err != nil {
		return api.Series{}, err
	}
	return s.describeSeries(ctx, tx, actor, id)
}

func (s *Service) describeSeries(ctx context.Context, tx pgx.Tx, actor access.Actor, id uuid.UUID) (api.Series, error) {
	items, err := s.listSeries(ctx, tx, actor, &id)
	if err != nil {
		return api.Series{}, err
	}
	if len(items) == 0 {
		return api.Series{}, problem.NewNotFound("series", id)
	}
	return items[0], nil
}

func (s *Service) listSeries(ctx context.Context, db database.Querier, actor access.Actor, idFilter *uuid.UUID) ([]api.Series, error) {
	year := getBusinessYear(s.Clock.Now())
	rows, err := store.New(db).ListSeries(ctx, store.ListSeriesParams{OrgID: actor.OrgID, BranchIds: actor.BranchIDs, Year: year, ID: idFilter})
	if err != nil {
		return nil, fmt.Errorf("list series: %w", err)
	}
	return lo.Map(rows, func(row store.ListSeriesRow, _ int) api.Series {
		next := buildNumber(row.Prefix, year, row.LastNo+1)
		return api.Series{
			ID: row.ID, Version: row.Version, Kind: api.SeriesKind(row.Kind), Prefix: row.Prefix, IsArchived: row.IsArchived,
			NextNo: next.Sequence, NextNumber: next.Text, DefaultForBranchIds: row.DefaultForBranchIds,
		}
	}), nil
}
