package main

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"miyar.app/server/internal/api"
)

// sampleSeriesPrefixes holds the default series of each kind, in branch order.
var sampleSeriesPrefixes = map[api.SeriesKind][]string{
	api.SeriesKindEArchive:       {"KPC", "KDK", "NST"},
	api.SeriesKindEInvoice:       {"KPF", "KDF", "NSF"},
	api.SeriesKindExpenseVoucher: {"KPG", "KDG", "NSG"},
	api.SeriesKindEExpense:       {"KPE", "KDE", "NSE"},
	api.SeriesKindDispatch:       {"KPI", "KDI", "NSI"},
}

func (s seeder) seedSeries(ctx context.Context) error {
	for kind, prefixes := range sampleSeriesPrefixes {
		for index, branch := range s.shop.Branches {
			request := api.NewSeries{ID: uuid.New(), Kind: kind, Prefix: prefixes[index], DefaultForBranchIds: &[]uuid.UUID{branch.ID}}
			if _, err := s.services.Series.CreateSeries(ctx, s.shop.Manager.Actor, request); err != nil {
				return fmt.Errorf("seed series %s: %w", request.Prefix, err)
			}
		}
	}
	return nil
}
