package legalsettings

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/changes"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/legalsettings/store"
	"miyar.app/server/internal/problem"
)

// maxValues holds the limits of the settings that are not amounts.
var maxValues = map[api.LegalSettingName]int64{
	api.LegalSettingNameLinkedWindowHours:    31 * 24,
	api.LegalSettingNameVatRate:              1,
	api.LegalSettingNameScrapWithholdingRate: 1,
	api.LegalSettingNameGoodsWithholdingRate: 1,
}

// Service lets managers follow a change in the law before a release does.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}

// ListSettings returns the current and the scheduled values of the settings that managers may edit.
func (s *Service) ListSettings(ctx context.Context, actor access.Actor) ([]api.LegalSetting, error) {
	rows, err := store.New(s.Pool).ListCurrentAndScheduledValues(ctx, clock.ToBusinessDate(s.Clock.Now()), actor.OrgID)
	if err != nil {
		return nil, fmt.Errorf("list legal settings of %s: %w", actor.OrgID, err)
	}
	return lo.FilterMap(rows, func(row store.ListCurrentAndScheduledValuesRow, _ int) (api.LegalSetting, bool) {
		name := api.LegalSettingName(row.Name)
		return api.LegalSetting{
			Name: name, EffectiveFrom: types.Date{Time: row.EffectiveFrom}, Value: row.Value, IsStatutory: row.IsStatutory,
		}, name.Valid()
	}), nil
}

// SetValue stores a value. A past date is refused, because issued documents keep the old value.
func (s *Service) SetValue(ctx context.Context, actor access.Actor, name api.LegalSettingName, effectiveFrom time.Time, value decimal.Decimal) error {
	if effectiveFrom.Before(clock.ToBusinessDate(s.Clock.Now())) {
		return problem.NewInvalidField("effective_from", api.FieldErrorCodeTooSmall)
	}
	if maxValue, ok := maxValues[name]; ok && value.GreaterThan(decimal.NewFromInt(maxValue)) {
		return problem.NewInvalidField("value", api.FieldErrorCodeTooLarge)
	}
	return s.changeSetting(ctx, actor, func(queries *store.Queries) error {
		return queries.UpsertValue(ctx, store.UpsertValueParams{OrgID: actor.OrgID, Name: string(name), EffectiveFrom: effectiveFrom, Value: value})
	})
}

// DeleteValue removes one of the organisation's own values.
func (s *Service) DeleteValue(ctx context.Context, actor access.Actor, name api.LegalSettingName, effectiveFrom time.Time) error {
	return s.changeSetting(ctx, actor, func(queries *store.Queries) error {
		return queries.DeleteValue(ctx, store.DeleteValueParams{OrgID: actor.OrgID, Name: string(name), EffectiveFrom: effectiveFrom})
	})
}

func (s *Service) changeSetting(ctx context.Context, actor access.Actor, writeRow func(*store.Queries) error) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := writeRow(store.New(tx)); err != nil {
			return fmt.Errorf("change legal setting of %s: %w", actor.OrgID, err)
		}
		return changes.ReportChange(ctx, tx, actor, api.LiveEventTypeRates, audit.Event{
			Action: api.AuditActionLegalSettingChanged, SubjectID: actor.OrgID, OccurredAt: s.Clock.Now(),
		})
	})
}
