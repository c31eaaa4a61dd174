package documents

import (
	"strings"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/gold"
	"miyar.app/server/internal/pdf"
	"miyar.app/server/internal/turkish"
)

// closingHeight keeps the totals and the signatures on one page, in millimetres.
const closingHeight = 90

var voucherColumnWidths = []float64{50, 24, 16, 22, 30, 32}

// PaymentMethodNames holds the Turkish names that documents and reports print.
var PaymentMethodNames = map[api.PaymentMethod]string{
	api.PaymentMethodCash: "Nakit", api.PaymentMethodCard: "Kart", api.PaymentMethodTransfer: "Havale/EFT",
}

// RenderVoucher returns the PDF of an issued paper expense voucher, which both parties sign.
func RenderVoucher(record Record) ([]byte, error) {
	page := pdf.NewDocument("Gider Pusulası "+*record.Number, *record.IssuedAt)
	page.AddText(pdf.TitleStyle, "GİDER PUSULASI")
	if record.CancelledAt != nil {
		page.AddText(pdf.HeadingStyle, "İPTAL EDİLDİ: "+turkish.FormatDateTime(*record.CancelledAt))
	}
	page.AddField("Seri ve sıra no", *record.Number)
	page.AddField("Tarih", turkish.FormatDateTime(*record.IssuedAt))
	page.AddField("Ödeme şekli", PaymentMethodNames[*record.PaymentMethod])
	addParty(page, "Düzenleyen (malı alan)", *record.Issuer)
	addParty(page, "Malı satan", record.Party)

	page.AddHeading("Alınan mallar")
	addTableRow(page, pdf.LabelStyle, "Cinsi", "Miktar", "Milyem", "Has (g)", "Birim fiyat", "Tutar")
	for _, line := range record.Lines {
		addTableRow(page, pdf.BodyStyle, line.ProductName, formatQuantity(line), turkish.FormatDecimal(line.Purity.Shift(3), 1),
			turkish.FormatDecimal(line.Grams.Mul(line.Purity), gold.GramScale), turkish.FormatMoney(*line.UnitPrice), turkish.FormatMoney(line.Amount))
	}
	addClosing(page, record)
	return page.Render()
}

func addParty(page pdf.Document, heading string, party api.DocumentParty) {
	page.AddHeading(heading)
	page.AddField("Adı soyadı / unvanı", party.Name)
	page.AddField("TCKN / VKN", party.TaxID)
	if party.TaxOffice != nil {
		page.AddField("Vergi dairesi", *party.TaxOffice)
	}
	page.AddField("Adresi", strings.Join(lo.Compact(lo.FromSlicePtr([]*string{party.Address, party.District, party.City})), ", "))
}

func addTableRow(page pdf.Document, style pdf.Style, texts ...string) {
	page.AddRow(lo.Map(texts, func(text string, index int) pdf.Cell {
		return pdf.Cell{Text: text, Width: voucherColumnWidths[index], Style: style, IsRightAligned: index > 0}
	})...)
}

func addClosing(page pdf.Document, record Record) {
	totals := record.SumLines()
	addTotal := func(style pdf.Style, label string, amount decimal.Decimal) {
		page.AddRow(
			pdf.Cell{Text: label, Width: pdf.ContentWidth - 42, Style: style, IsRightAligned: true},
			pdf.Cell{Text: turkish.FormatMoney(amount), Width: 42, Style: style, IsRightAligned: true},
		)
	}
	page.ReserveHeight(closingHeight)
	page.AddRule()
	addTotal(pdf.BodyStyle, "Toplam", totals.Amount)
	addTotal(pdf.BodyStyle, "Gelir vergisi stopajı (%"+turkish.FormatDecimal(record.Lines[0].WithholdingRate.Shift(2), 2)+")", totals.WithholdingAmount)
	addTotal(pdf.StrongStyle, "Ödenen net tutar", totals.PayableAmount)
	page.AddSpace(4)
	if record.Note != nil {
		page.AddField("Açıklama", *record.Note)
	}
	page.AddText(pdf.BodyStyle, "Yukarıda cinsi ve miktarı yazılı malların bedeli olan "+turkish.FormatMoney(totals.PayableAmount)+" tutarını aldım.")
	page.AddSpace(8)
	page.AddRow(
		pdf.Cell{Text: "Düzenleyen (kaşe ve imza)\n" + record.Issuer.Name, Width: pdf.ContentWidth / 2, Style: pdf.StrongStyle},
		pdf.Cell{Text: "Malı satan (imza)\n" + record.Party.Name, Width: pdf.ContentWidth / 2, Style: pdf.StrongStyle},
	)
}

func formatQuantity(line Line) string {
	if line.PieceCount != nil {
		return turkish.FormatDecimal(GetQuantity(line), 0) + " adet"
	}
	return turkish.FormatDecimal(line.Grams, gold.GramScale) + " g"
}
