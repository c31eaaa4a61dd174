package reports

import (
	"bytes"
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/reports/store"
	"miyar.app/server/internal/series"
	"miyar.app/server/internal/turkish"
	"miyar.app/server/internal/xlsx"
)

// purchaseTreatment stands for the lines of vouchers, which have no tax treatment.
const purchaseTreatment api.TaxTreatment = ""

var treatmentLabels = map[api.TaxTreatment]string{
	api.TaxTreatmentSpecialBase: "Satış: özel matrah",
	api.TaxTreatmentExempt:      "Satış: istisna",
	api.TaxTreatmentStandard:    "Satış: genel oran",
	purchaseTreatment:           "Alış: gider pusulası",
}

var totalColumns = []xlsx.Column{
	{Title: "Şube", Width: 22},
	{Title: "Vergi uygulaması", Width: 22},
	{Title: "Belge sayısı", Width: 13},
	{Title: "Gram", Width: 14},
	{Title: "Tutar (KDV dahil)", Width: 19},
	{Title: "KDV’ye tabi olmayan", Width: 21},
	{Title: "KDV matrahı", Width: 17},
	{Title: "KDV", Width: 15},
	{Title: "Stopaj", Width: 14},
}

var lineColumns = []xlsx.Column{
	{Title: "Tarih", Width: 12},
	{Title: "Şube", Width: 18},
	{Title: "Belge türü", Width: 17},
	{Title: "Belge no", Width: 20},
	{Title: "Cari", Width: 32},
	{Title: "TCKN/VKN", Width: 14},
	{Title: "Ödeme", Width: 12},
	{Title: "Ürün", Width: 24},
	{Title: "Vergi uygulaması", Width: 22},
	{Title: "Gram", Width: 12},
	{Title: "Tutar (KDV dahil)", Width: 19},
	{Title: "KDV’ye tabi olmayan", Width: 21},
	{Title: "KDV matrahı", Width: 15},
	{Title: "KDV oranı", Width: 11},
	{Title: "KDV", Width: 14},
	{Title: "Stopaj", Width: 12},
	{Title: "ETTN", Width: 39},
}

var detailColumns = []xlsx.Column{{Title: "Bilgi", Width: 26}, {Title: "Değer", Width: 100}}

func (s *Service) buildWorkbook(ctx context.Context, actor access.Actor, period clock.Period, head audit.Head) ([]byte, error) {
	organisation, err := accounts.GetOrganisation(ctx, s.Pool, actor.OrgID)
	if err != nil {
		return nil, err
	}
	var content bytes.Buffer
	workbook := xlsx.NewWriter(&content)
	// One snapshot, so that the totals equal the sum of the lines while documents are being issued.
	snapshot := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err = pgx.BeginTxFunc(ctx, s.Pool, snapshot, func(tx pgx.Tx) error { return addDocumentSheets(ctx, tx, workbook, actor, period) })
	if err != nil {
		return nil, err
	}

	workbook.AddSheet("Rapor bilgisi", detailColumns)
	workbook.AddRow(xlsx.NewText("İşletme"), xlsx.NewText(organisation.Name))
	workbook.AddRow(xlsx.NewText("Vergi no"), xlsx.NewText(organisation.TaxID))
	workbook.AddRow(xlsx.NewText("Dönem"), xlsx.NewText(formatMonth(period)))
	workbook.AddRow(xlsx.NewText("Hazırlayan"), xlsx.NewText(actor.Name))
	workbook.AddRow(xlsx.NewText("Hazırlanma zamanı"), xlsx.NewText(turkish.FormatDateTime(s.Clock.Now())))
	workbook.AddRow(xlsx.NewText("İşlem günlüğü özeti"), xlsx.NewText(string(head.FormatMessage())))
	workbook.AddRow(xlsx.NewText("Özetin imzası"), xlsx.NewText(head.FormatSignature()))
	err = workbook.Close()
	return content.Bytes(), err
}

func addDocumentSheets(ctx context.Context, tx pgx.Tx, workbook *xlsx.Writer, actor access.Actor, period clock.Period) error {
	totals, err := listTotals(ctx, tx, actor, period)
	if err != nil {
		return err
	}
	workbook.AddSheet("Özet", totalColumns)
	for _, total := range totals {
		addTotalRow(workbook, total)
	}

	workbook.AddSheet("Belgeler", lineColumns)
	if err := addLineRows(ctx, tx, workbook, actor, period, api.DocumentStatusIssued); err != nil {
		return err
	}
	workbook.AddSheet("İptaller", lineColumns)
	return addLineRows(ctx, tx, workbook, actor, period, api.DocumentStatusCancelled)
}

func addTotalRow(workbook *xlsx.Writer, total api.MonthlyTotal) {
	workbook.AddRow(
		xlsx.NewText(total.BranchName),
		xlsx.NewText(treatmentLabels[lo.FromPtrOr(total.TaxTreatment, purchaseTreatment)]),
		xlsx.NewInteger(total.DocumentCount),
		xlsx.NewGrams(total.Grams),
		xlsx.NewMoney(total.Amount),
		xlsx.NewMoney(total.Amount.Sub(total.TaxBase).Sub(total.VatAmount)),
		xlsx.NewMoney(total.TaxBase),
		xlsx.NewMoney(total.VatAmount),
		xlsx.NewMoney(total.WithholdingAmount),
	)
}

// addLineRows reads one day at a time, so that a month's lines are never in memory together.
func addLineRows(ctx context.Context, tx pgx.Tx, workbook *xlsx.Writer, actor access.Actor, period clock.Period, status api.DocumentStatus) error {
	for day := period.Start; day.Before(period.End); day = day.AddDate(0, 0, 1) {
		lines, err := store.New(tx).ListLines(ctx, store.ListLinesParams{
			OrgID: actor.OrgID, BranchIds: actor.BranchIDs, StartTime: day, EndTime: day.AddDate(0, 0, 1), Status: string(status),
		})
		if err != nil {
			return fmt.Errorf("list %s document lines of %s: %w", status, day, err)
		}
		for _, line := range lines {
			addLineRow(workbook, line)
		}
	}
	return nil
}

func addLineRow(workbook *xlsx.Writer, line store.ListLinesRow) {
	kind := api.SeriesKind(*line.SeriesKind)
	workbook.AddRow(
		xlsx.NewDate(clock.ToBusinessDate(*line.IssuedAt)),
		xlsx.NewText(line.BranchName),
		xlsx.NewText(series.GetDocumentTitle(kind)),
		xlsx.NewText(*line.Number),
		xlsx.NewText(line.PartyName),
		xlsx.NewText(line.PartyTaxID),
		xlsx.NewText(documents.PaymentMethodNames[api.PaymentMethod(lo.FromPtr(line.PaymentMethod))]),
		xlsx.NewText(line.ProductName),
		xlsx.NewText(treatmentLabels[api.TaxTreatment(line.SaleTreatment)]),
		xlsx.NewGrams(line.Grams),
		xlsx.NewMoney(line.Amount),
		xlsx.NewMoney(line.Amount.Sub(line.TaxBase).Sub(line.VatAmount)),
		xlsx.NewMoney(line.TaxBase),
		xlsx.NewPercentage(line.VatRate),
		xlsx.NewMoney(line.VatAmount),
		xlsx.NewMoney(line.WithholdingAmount),
		// A paper voucher has no ETTN.
		xlsx.NewText(lo.Ternary(kind == api.SeriesKindExpenseVoucher, "", line.ID.String())),
	)
}
