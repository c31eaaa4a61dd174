package main

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
)

const openingStockAge = 30 * 24 * time.Hour

// sampleOpeningStock holds each branch's opening quantity, by product name.
var sampleOpeningStock = map[string]string{
	"22 ayar bilezik":       "842.1",
	"22 ayar takı":          "415.64",
	"18 ayar takı":          "228.35",
	"14 ayar takı":          "1260.8",
	"Çeyrek altın":          "64",
	"Yarım altın":           "18",
	"Tam altın":             "11",
	"Ata lira":              "2",
	"Külçe altın (995)":     "750",
	"Gram altın (1 g)":      "120",
	"Hurda altın (14 ayar)": "86.42",
	"Gümüş takı (925)":      "3180",
}

func (s seeder) seedStock(ctx context.Context) error {
	manager := s.shop.Manager.Actor
	s.clock.SetTime(s.now.Add(-openingStockAge))
	if err := s.services.Stock.AddStarterCatalogue(ctx, manager); err != nil {
		return fmt.Errorf("seed the catalogue: %w", err)
	}
	var rows []api.StockRow
	for name, quantity := range sampleOpeningStock {
		product, err := s.findProduct(ctx, name)
		if err != nil {
			return err
		}
		rows = append(rows, api.StockRow{ProductID: product.ID, Direction: api.StockDirectionIn, Qty: decimal.RequireFromString(quantity)})
	}
	for _, branch := range s.shop.Branches {
		if _, err := s.services.Stock.CreateStockBatch(ctx, manager, api.NewStockBatch{ID: uuid.New(), BranchID: branch.ID, Rows: rows}); err != nil {
			return fmt.Errorf("seed the stock of branch %s: %w", branch.Name, err)
		}
	}
	return nil
}

func (s seeder) findProduct(ctx context.Context, name string) (api.Product, error) {
	products, err := s.services.Stock.ListProducts(ctx, s.shop.Manager.Actor, nil)
	if err != nil {
		return api.Product{}, err
	}
	product, ok := lo.Find(products.Items, func(product api.Product) bool { return product.Name == name })
	if !ok {
		return api.Product{}, fmt.Errorf("no sample product is named %q", name)
	}
	return product, nil
}
