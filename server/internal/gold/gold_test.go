package gold_test

import (
	"math/rand/v2"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/gold"
	"miyar.app/server/test/vectors"
)

type lineCase struct {
	Name                            string
	TaxTreatment                    api.TaxTreatment `json:"tax_treatment"`
	Amount, Quantity, Grams, Purity decimal.Decimal
	UnitPrice                       decimal.Decimal `json:"unit_price"`
	PureRate                        decimal.Decimal `json:"pure_rate"`
	ReferenceRate                   decimal.Decimal `json:"reference_rate"`
	VATRate                         decimal.Decimal `json:"vat_rate"`
	WithholdingRate                 decimal.Decimal `json:"withholding_rate"`
	Expected                        map[string]string
}

func TestSalesMatchTheSharedVectors(t *testing.T) {
	for _, sale := range vectors.LoadCases[lineCase](t, "gold.json", "sales") {
		amount := gold.ComputeAmount(sale.Quantity, sale.UnitPrice)
		metalValue := gold.ComputeMetalValue(sale.Grams, sale.Purity, sale.ReferenceRate)
		taxBase, vatAmount := gold.SplitVAT(sale.TaxTreatment, amount, metalValue, sale.VATRate)

		assert.Equal(t, sale.Expected, map[string]string{
			"amount":      amount.StringFixed(2),
			"metal_value": metalValue.StringFixed(2),
			"tax_base":    taxBase.StringFixed(2),
			"vat_amount":  vatAmount.StringFixed(2),
		}, sale.Name)
	}
}

func TestPurchasesMatchTheSharedVectors(t *testing.T) {
	for _, purchase := range vectors.LoadCases[lineCase](t, "gold.json", "purchases") {
		amount := gold.ComputeAmount(purchase.Grams, purchase.UnitPrice)
		withholding := gold.ComputeWithholding(amount, purchase.WithholdingRate)

		actual := map[string]string{"amount": amount.StringFixed(2), "withholding_amount": withholding.StringFixed(2)}
		assert.Equal(t, purchase.Expected, actual, purchase.Name)
	}
}

func TestDerivedLinesMatchTheSharedVectors(t *testing.T) {
	for _, line := range vectors.LoadCases[lineCase](t, "gold.json", "derivations") {
		grams := gold.DeriveGrams(line.Amount, line.Purity, line.PureRate)
		unitPrice := gold.DeriveUnitPrice(line.Amount, grams)

		assert.Equal(t, line.Expected, map[string]string{"grams": grams.String(), "unit_price": unitPrice.String()}, line.Name)
	}
}

func TestDerivedUnitPriceReproducesTheAmount(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 20_000 {
		amount := decimal.New(1+random.Int64N(gold.MaxAmount.Shift(2).IntPart()), -2)
		grams := decimal.New(1+random.Int64N(gold.MaxGrams.Shift(3).IntPart()), -3)

		actual := gold.ComputeAmount(grams, gold.DeriveUnitPrice(amount, grams))

		require.Equal(t, amount.String(), actual.String(), "grams %s", grams)
	}
}
