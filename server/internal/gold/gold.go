// Package gold holds the arithmetic of precious metal lines. Every rounding is half up.
package gold

import (
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
)

// The number of fraction digits of each kind of value.
const (
	MoneyScale     = 2
	GramScale      = 3
	UnitPriceScale = 8
)

// The limits of one line.
var (
	MaxGrams  = decimal.NewFromInt(1_000_000)
	MaxAmount = decimal.NewFromInt(10_000_000_000)
)

// ComputeAmount returns the price of a line, including VAT. The quantity is grams or pieces.
func ComputeAmount(quantity, unitPrice decimal.Decimal) decimal.Decimal {
	return quantity.Mul(unitPrice).Round(MoneyScale)
}

// ComputeMetalValue returns the value of the fine metal at the exchange's closing price.
func ComputeMetalValue(grams, purity, referenceRate decimal.Decimal) decimal.Decimal {
	return grams.Mul(purity).Mul(referenceRate).Round(MoneyScale)
}

// SplitVAT divides the taxed part of an amount, which includes VAT, into the tax base and the VAT.
// Under the special base (VAT Law 23/e), only the part above metalValue is taxed.
func SplitVAT(treatment api.TaxTreatment, amount, metalValue, vatRate decimal.Decimal) (taxBase, vatAmount decimal.Decimal) {
	var taxedAmount decimal.Decimal
	switch treatment {
	case api.TaxTreatmentSpecialBase:
		taxedAmount = decimal.Max(amount.Sub(metalValue), decimal.Zero)
	case api.TaxTreatmentStandard:
		taxedAmount = amount
	case api.TaxTreatmentExempt:
		taxedAmount = decimal.Zero
	}
	vatAmount = taxedAmount.Mul(vatRate).DivRound(vatRate.Add(decimal.NewFromInt(1)), MoneyScale)
	return taxedAmount.Sub(vatAmount), vatAmount
}

// ComputeWithholding returns the income tax that the buyer deducts from a purchase.
func ComputeWithholding(amount, withholdingRate decimal.Decimal) decimal.Decimal {
	return amount.Mul(withholdingRate).Round(MoneyScale)
}

// DeriveGrams returns the weight that an amount buys. purity and pureRate must be positive.
func DeriveGrams(amount, purity, pureRate decimal.Decimal) decimal.Decimal {
	return amount.DivRound(purity.Mul(pureRate), GramScale)
}

// DeriveUnitPrice returns the price at which a positive quantity costs amount.
func DeriveUnitPrice(amount, quantity decimal.Decimal) decimal.Decimal {
	return amount.DivRound(quantity, UnitPriceScale)
}
