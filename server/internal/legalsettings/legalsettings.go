// Package legalsettings holds the amounts and rates that legislation changes from a given date.
package legalsettings

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/legalsettings/store"
)

// Name identifies a setting. A migration inserts its statutory value.
type Name string

// The rates, as fractions.
const (
	VATRate              Name = "vat_rate"
	ScrapWithholdingRate Name = "scrap_withholding_rate"
	GoodsWithholdingRate Name = "goods_withholding_rate"
)

// GetValues returns the settings that are in effect on the business date of an instant.
func GetValues(ctx context.Context, db database.Querier, orgID uuid.UUID, instant time.Time) (map[Name]decimal.Decimal, error) {
	rows, err := store.New(db).ListEffectiveValues(ctx, orgID, clock.ToBusinessDate(instant))
	if err != nil {
		return nil, fmt.Errorf("list legal settings of %s: %w", orgID, err)
	}
	return lo.SliceToMap(rows, func(row store.ListEffectiveValuesRow) (Name, decimal.Decimal) { return Name(row.Name), row.Value }), nil
}
