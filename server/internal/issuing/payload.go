package issuing

import (
	"cmp"
	"fmt"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/gold"
	"miyar.app/server/internal/mysoft"
	"miyar.app/server/internal/turkish"
)

func newReference(record documents.Record) mysoft.Reference {
	return mysoft.Reference{Kind: *record.SeriesKind, ETTN: record.ID}
}

func (s *Service) buildPayload(record documents.Record) mysoft.Document {
	// UBL-TR requires a district and a city. Without the party's own, they name the place of the sale.
	party := record.Party
	party.District, party.City = cmp.Or(party.District, party.City, record.Issuer.District), cmp.Or(party.City, record.Issuer.City)
	smsAccount := lo.FromPtr(record.SellerCodeSentVia)
	return mysoft.Document{
		Reference:     newReference(record),
		Number:        *record.Number,
		IssuedAt:      *record.IssuedAt,
		Party:         party,
		HasMailbox:    record.HasMailbox,
		PaymentMethod: lo.FromPtr(record.PaymentMethod),
		Note:          lo.FromPtr(record.Note),
		Lines:         lo.Map(record.Lines, func(line documents.Line, _ int) mysoft.Line { return buildPayloadLine(line) }),
		Totals:        record.SumLines(),
		Shipment:      lo.FromPtr(record.Shipment),
		Confirmation: mysoft.Confirmation{
			Phone:         lo.FromPtr(record.SellerPhone),
			Code:          lo.FromPtr(record.SellerCode),
			OperatorName:  s.Settings.SMSOperatorNames[smsAccount],
			OperatorTaxID: s.Settings.SMSOperatorTaxIDs[smsAccount],
		},
	}
}

func buildPayloadLine(line documents.Line) mysoft.Line {
	return mysoft.Line{
		ProductID:         line.ProductID,
		ProductName:       line.ProductName,
		Metal:             line.Metal,
		TaxTreatment:      line.TaxTreatment,
		Unit:              lo.Ternary(line.PieceCount != nil, api.ProductUnitPiece, api.ProductUnitGram),
		Note:              formatLineNote(line),
		Quantity:          documents.GetQuantity(line),
		Amount:            line.Amount,
		VATRate:           line.VatRate,
		TaxBase:           line.TaxBase,
		VATAmount:         line.VatAmount,
		WithholdingRate:   line.WithholdingRate,
		WithholdingAmount: line.WithholdingAmount,
	}
}

// formatLineNote states the figures from which a reader can recompute the special tax base.
func formatLineNote(line documents.Line) string {
	pureGrams := line.Grams.Mul(line.Purity)
	if pureGrams.IsZero() {
		return ""
	}
	note := fmt.Sprintf("Milyem: %s, has: %s g", turkish.FormatDecimal(line.Purity.Shift(3), 1), turkish.FormatDecimal(pureGrams, gold.GramScale))
	if line.ReferenceRate != nil {
		note += ", külçe bedeli: " + turkish.FormatMoney(line.MetalValue)
	}
	return note
}
