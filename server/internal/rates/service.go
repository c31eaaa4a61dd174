package rates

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
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/rates/store"
)

// Service implements the rate operations.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}

// GetDayRates returns today's tax rates with the recently used products and pure rates.
func (s *Service) GetDayRates(ctx context.Context, orgID uuid.UUID) (api.DayRates, error) {
	now := s.Clock.Now()
	taxRates, err := GetTaxRates(ctx, s.Pool, orgID, now)
	if err != nil {
		return api.DayRates{}, err
	}
	rows, err := store.New(s.Pool).ListRecentTrades(ctx, orgID)
	if err != nil {
		return api.DayRates{}, fmt.Errorf("list recent trades of %s: %w", orgID, err)
	}
	return api.DayRates{
		VatRate:              taxRates.VAT,
		ScrapWithholdingRate: taxRates.Withholding[api.WithholdingKindScrap],
		GoodsWithholdingRate: taxRates.Withholding[api.WithholdingKindGoods],
		ReferenceRates:       taxRates.References,
		RecentTrades: lo.Map(rows, func(row store.RecentTrade, _ int) api.RecentTrade {
			trade := api.RecentTrade{Side: api.TradeSide(row.Side), Metal: api.Metal(row.Metal), ProductID: row.ProductID}
			if clock.ToBusinessDate(row.TradedAt).Equal(clock.ToBusinessDate(now)) {
				trade.PureRate = &row.PureRate
			}
			return trade
		}),
	}, nil
}

// SetReferenceRate stores today's rate of a metal. Only a manager replaces an existing one.
func (s *Service) SetReferenceRate(ctx context.Context, actor access.Actor, reference api.ReferenceRate) (api.DayRates, error) {
	now := s.Clock.Now()
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		rowCount, err := store.New(tx).SetReferenceRate(ctx, store.SetReferenceRateParams{
			OrgID: actor.OrgID, BusinessDate: clock.ToBusinessDate(now),
			Metal: string(reference.Metal), Rate: reference.Rate, MayReplace: actor.IsManager(),
		})
		if err != nil {
			return fmt.Errorf("set reference rate of %s: %w", reference.Metal, err)
		}
		if rowCount == 0 {
			return problem.New(problem.Conflict, api.ErrorCodeReferenceRateAlreadySet, "only a manager changes today's rate of %s", reference.Metal)
		}
		event := audit.Event{Action: api.AuditActionReferenceRateSet, SubjectID: actor.OrgID, OccurredAt: now}
		return changes.ReportChange(ctx, tx, actor, api.LiveEventTypeRates, event)
	})
	if err != nil {
		return api.DayRates{}, err
	}
	return s.GetDayRates(ctx, actor.OrgID)
}
