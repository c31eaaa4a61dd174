// Package rates provides the prices and tax rates of a business day.
package rates

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/legalsettings"
	"miyar.app/server/internal/rates/store"
)

// TaxRates is what the taxes of one day's documents depend on.
type TaxRates struct {
	VAT         decimal.Decimal
	Withholding map[api.WithholdingKind]decimal.Decimal
	References  []api.ReferenceRate
}

// GetTaxRates returns the rates of the business date of an instant.
func GetTaxRates(ctx context.Context, db database.Querier, orgID uuid.UUID, instant time.Time) (TaxRates, error) {
	settings, err := legalsettings.GetValues(ctx, db, orgID, instant)
	if err != nil {
		return TaxRates{}, err
	}
	rows, err := store.New(db).ListReferenceRates(ctx, orgID, clock.ToBusinessDate(instant))
	if err != nil {
		return TaxRates{}, fmt.Errorf("list reference rates of %s: %w", orgID, err)
	}
	return TaxRates{
		VAT: settings[legalsettings.VATRate],
		Withholding: map[api.WithholdingKind]decimal.Decimal{
			api.WithholdingKindNone:  decimal.Zero,
			api.WithholdingKindScrap: settings[legalsettings.ScrapWithholdingRate],
			api.WithholdingKindGoods: settings[legalsettings.GoodsWithholdingRate],
		},
		References: lo.Map(rows, func(row store.ListReferenceRatesRow, _ int) api.ReferenceRate {
			return api.ReferenceRate{Metal: api.Metal(row.Metal), Rate: row.Rate}
		}),
	}, nil
}

// FindReferenceRate returns nil until the day's rate of the metal has been entered.
func (r TaxRates) FindReferenceRate(metal api.Metal) *decimal.Decimal {
	for _, reference := range r.References {
		if reference.Metal == metal {
			return &reference.Rate
		}
	}
	return nil
}

// Trade is an issued line. A nil ProductID keeps the product of the previous trade.
type Trade struct {
	Side      api.TradeSide
	Metal     api.Metal
	ProductID *uuid.UUID
	PureRate  decimal.Decimal
	TradedAt  time.Time
}

// RecordTrade makes a line's product and rate the start of the organisation's next document.
func RecordTrade(ctx context.Context, db database.Querier, orgID uuid.UUID, trade Trade) error {
	err := store.New(db).SaveRecentTrade(ctx, store.SaveRecentTradeParams{
		OrgID: orgID, Side: string(trade.Side), Metal: string(trade.Metal),
		ProductID: trade.ProductID, PureRate: trade.PureRate, TradedAt: trade.TradedAt,
	})
	if err != nil {
		return fmt.Errorf("record %s of %s: %w", trade.Side, trade.Metal, err)
	}
	return nil
}
