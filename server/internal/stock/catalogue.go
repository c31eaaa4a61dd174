package stock

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
)

const (
	bullionPurity = "0.995"
	coinPurity    = "0.9166"
)

// starterProducts are named in Turkish in both app languages, because documents print the names.
// A product with unitGrams is counted by the piece.
var starterProducts = []struct {
	name         string
	metal        api.Metal
	purity       string
	unitGrams    string
	taxTreatment api.TaxTreatment
}{
	{"22 ayar bilezik", api.MetalGold, "0.916", "", api.TaxTreatmentSpecialBase},
	{"22 ayar takı", api.MetalGold, "0.916", "", api.TaxTreatmentSpecialBase},
	{"21 ayar takı", api.MetalGold, "0.875", "", api.TaxTreatmentSpecialBase},
	{"18 ayar takı", api.MetalGold, "0.75", "", api.TaxTreatmentSpecialBase},
	{"14 ayar takı", api.MetalGold, "0.585", "", api.TaxTreatmentSpecialBase},
	{"8 ayar takı", api.MetalGold, "0.333", "", api.TaxTreatmentSpecialBase},
	{"Çeyrek altın", api.MetalGold, coinPurity, "1.754", api.TaxTreatmentSpecialBase},
	{"Yarım altın", api.MetalGold, coinPurity, "3.508", api.TaxTreatmentSpecialBase},
	{"Tam altın", api.MetalGold, coinPurity, "7.016", api.TaxTreatmentSpecialBase},
	{"İkibuçukluk (gremse)", api.MetalGold, coinPurity, "17.54", api.TaxTreatmentSpecialBase},
	{"Beşlik altın", api.MetalGold, coinPurity, "35.08", api.TaxTreatmentSpecialBase},
	{"Ata çeyrek", api.MetalGold, coinPurity, "1.804", api.TaxTreatmentSpecialBase},
	{"Ata yarım", api.MetalGold, coinPurity, "3.608", api.TaxTreatmentSpecialBase},
	{"Ata lira", api.MetalGold, coinPurity, "7.216", api.TaxTreatmentSpecialBase},
	{"Ata ikibuçukluk", api.MetalGold, coinPurity, "18.04", api.TaxTreatmentSpecialBase},
	{"Ata beşlik", api.MetalGold, coinPurity, "36.08", api.TaxTreatmentSpecialBase},
	{"Külçe altın (995)", api.MetalGold, bullionPurity, "", api.TaxTreatmentExempt},
	{"Külçe altın (999,9)", api.MetalGold, "0.9999", "", api.TaxTreatmentExempt},
	{"Gram altın (1 g)", api.MetalGold, bullionPurity, "1", api.TaxTreatmentExempt},
	{"Hurda altın (22 ayar)", api.MetalGold, "0.916", "", api.TaxTreatmentSpecialBase},
	{"Hurda altın (14 ayar)", api.MetalGold, "0.585", "", api.TaxTreatmentSpecialBase},
	{"Gümüş takı (925)", api.MetalSilver, "0.925", "", api.TaxTreatmentSpecialBase},
	{"Külçe gümüş (999)", api.MetalSilver, "0.999", "", api.TaxTreatmentExempt},
}

// AddStarterCatalogue adds each starter product whose name the organisation does not have.
func (s *Service) AddStarterCatalogue(ctx context.Context, actor access.Actor) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		for _, starter := range starterProducts {
			product := api.NewProduct{
				ID: uuid.New(), Name: starter.name, Unit: api.ProductUnitGram, Metal: starter.metal,
				Purity: decimal.RequireFromString(starter.purity), TaxTreatment: starter.taxTreatment,
			}
			if starter.unitGrams != "" {
				product.Unit, product.UnitGrams = api.ProductUnitPiece, new(decimal.RequireFromString(starter.unitGrams))
			}
			if _, err := s.insertProduct(ctx, tx, actor, product); err != nil {
				return err
			}
		}
		return nil
	})
}
