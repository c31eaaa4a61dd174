package documents

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/gold"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/rates"
	"miyar.app/server/internal/stock"
)

// GetQuantity returns a line's quantity in the unit of its product: pieces or grams.
func GetQuantity(line Line) decimal.Decimal {
	if line.PieceCount != nil {
		return decimal.NewFromInt(int64(*line.PieceCount))
	}
	return line.Grams
}

// HasTaxTreatment reports whether any line has the treatment.
func (r Record) HasTaxTreatment(treatment api.TaxTreatment) bool {
	return slices.ContainsFunc(r.Lines, func(line Line) bool { return line.TaxTreatment == treatment })
}

// SumLines adds up the rounded amounts of the lines.
func (r Record) SumLines() api.DocumentTotals {
	var totals api.DocumentTotals
	for _, line := range r.Lines {
		totals.PureGrams = totals.PureGrams.Add(line.Grams.Mul(line.Purity))
		totals.Amount = totals.Amount.Add(line.Amount)
		totals.MetalValue = totals.MetalValue.Add(line.MetalValue)
		totals.TaxBase = totals.TaxBase.Add(line.TaxBase)
		totals.VatAmount = totals.VatAmount.Add(line.VatAmount)
		totals.WithholdingAmount = totals.WithholdingAmount.Add(line.WithholdingAmount)
	}
	totals.PayableAmount = totals.Amount.Sub(totals.WithholdingAmount)
	return totals
}

// CheckReferenceRates returns a conflict if an invoice's VAT still lacks the day's rate of a metal.
func (r Record) CheckReferenceRates() error {
	for _, line := range r.Lines {
		if r.DocType == api.DocumentTypeInvoice && line.TaxTreatment == api.TaxTreatmentSpecialBase && line.ReferenceRate == nil {
			return problem.New(problem.Conflict, api.ErrorCodeReferenceRateRequired, "today has no reference rate for %s", line.Metal).
				WithParam("metal", line.Metal)
		}
	}
	return nil
}

// ApplyTaxes computes the VAT or withholding of each line with the rates in effect at an instant.
func ApplyTaxes(ctx context.Context, db database.Querier, record *Record, instant time.Time) error {
	taxRates, err := rates.GetTaxRates(ctx, db, record.OrgID, instant)
	if err != nil {
		return err
	}
	for index := range record.Lines {
		line := &record.Lines[index]
		if record.DocType == api.DocumentTypeInvoice {
			applyVAT(line, taxRates)
		} else if record.IsPurchase() {
			line.WithholdingRate = taxRates.Withholding[*record.WithholdingKind]
			line.WithholdingAmount = gold.ComputeWithholding(line.Amount, line.WithholdingRate)
		}
	}
	return nil
}

func applyVAT(line *Line, taxRates rates.TaxRates) {
	line.VatRate = lo.Ternary(line.TaxTreatment == api.TaxTreatmentExempt, decimal.Zero, taxRates.VAT)
	line.MetalValue, line.TaxBase, line.VatAmount = decimal.Zero, decimal.Zero, decimal.Zero
	if line.TaxTreatment == api.TaxTreatmentSpecialBase {
		line.ReferenceRate = taxRates.FindReferenceRate(line.Metal)
		if line.ReferenceRate == nil {
			return
		}
		line.MetalValue = gold.ComputeMetalValue(line.Grams, line.Purity, *line.ReferenceRate)
	}
	line.TaxBase, line.VatAmount = gold.SplitVAT(line.TaxTreatment, line.Amount, line.MetalValue, line.VatRate)
}

func buildLines(ctx context.Context, db database.Querier, record Record, inputs []api.DocumentLineFields) ([]Line, error) {
	productIDs := lo.UniqMap(inputs, func(input api.DocumentLineFields, _ int) uuid.UUID { return input.ProductID })
	products, err := stock.GetProducts(ctx, db, record.OrgID, productIDs)
	if err != nil {
		return nil, err
	}
	lines := make([]Line, len(inputs))
	for index, input := range inputs {
		path := fmt.Sprintf("fields.lines.%d.", index)
		if lines[index], err = buildUnpricedLine(path, input, products[input.ProductID]); err != nil {
			return nil, err
		}
		if record.DocType == api.DocumentTypeDispatch {
			continue
		}
		if err := applyPrice(path, &lines[index], input); err != nil {
			return nil, err
		}
	}
	return lines, nil
}

func buildUnpricedLine(path string, input api.DocumentLineFields, product api.Product) (Line, error) {
	line := Line{
		ProductID:    product.ID,
		ProductName:  product.Name,
		Metal:        product.Metal,
		TaxTreatment: product.TaxTreatment,
		Purity:       input.Purity,
		GramMode:     lo.FromPtrOr(input.GramMode, api.GramModePrice),
	}
	if product.Unit == api.ProductUnitGram {
		if input.Grams == nil {
			return line, problem.NewInvalidField(path+"grams", api.FieldErrorCodeRequired)
		}
		line.Grams = *input.Grams
		return line, nil
	}
	if input.PieceCount == nil {
		return line, problem.NewInvalidField(path+"piece_count", api.FieldErrorCodeRequired)
	}
	line.PieceCount = input.PieceCount
	line.Grams = product.UnitGrams.Mul(GetQuantity(line))
	if line.Grams.GreaterThan(gold.MaxGrams) {
		return line, problem.NewInvalidField(path+"piece_count", api.FieldErrorCodeTooLarge)
	}
	return line, nil
}

func applyPrice(path string, line *Line, input api.DocumentLineFields) error {
	if input.UnitPrice == nil {
		return problem.NewInvalidField(path+"unit_price", api.FieldErrorCodeRequired)
	}
	line.PureRate, line.UnitPrice = input.PureRate, input.UnitPrice
	line.Amount = gold.ComputeAmount(GetQuantity(*line), *input.UnitPrice)
	switch {
	case !line.Amount.IsPositive():
		return problem.NewInvalidField(path+"unit_price", api.FieldErrorCodeTooSmall)
	case line.Amount.GreaterThan(gold.MaxAmount):
		return problem.NewInvalidField(path+"unit_price", api.FieldErrorCodeTooLarge)
	}
	return nil
}
