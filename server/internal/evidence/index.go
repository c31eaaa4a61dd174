package evidence

import (
	"github.com/samber/lo"

	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/evidence/store"
	"miyar.app/server/internal/xlsx"
)

var indexColumns = []xlsx.Column{
	{Title: "Sıra", Width: 7},
	{Title: "Tarih", Width: 12},
	{Title: "Durum", Width: 24},
	{Title: "Ad", Width: 20},
	{Title: "Soyad", Width: 20},
	{Title: "Kimlik no", Width: 14},
	{Title: "Belge", Width: 15},
	{Title: "Belge no", Width: 13},
	{Title: "Uyruk", Width: 8},
	{Title: "Şube", Width: 18},
	{Title: "Çip kontrolü", Width: 20},
	{Title: "Yaptırım taraması", Width: 18},
	{Title: "Saklama sonu", Width: 14},
	{Title: "Dosya", Width: 42},
	{Title: "Kayıt no", Width: 39},
}

func buildIndexRow(sequenceNumber int, export export, details recordDetails, pdfName string) []xlsx.Cell {
	identity := details.Content.Fields.Identity
	return []xlsx.Cell{
		xlsx.NewInteger(sequenceNumber),
		xlsx.NewDate(clock.ToBusinessDate(details.CreatedAt)),
		xlsx.NewText(formatStatus(details)),
		xlsx.NewText(identity.FirstName),
		xlsx.NewText(identity.LastName),
		xlsx.NewText(lo.FromPtr(identity.NationalID)),
		xlsx.NewText(documentTypeLabels[identity.DocumentType]),
		xlsx.NewText(identity.DocNo),
		xlsx.NewText(getNationality(identity)),
		xlsx.NewText(export.branchNames[details.BranchID]),
		xlsx.NewText(formatChipOutcome(details.Content.FindChipCheck())),
		xlsx.NewText(screeningStatusLabels[details.screening.Status]),
		xlsx.NewDate(details.retention.RetainUntil.Time),
		xlsx.NewText(pdfName),
		xlsx.NewText(details.ID.String()),
	}
}

// buildUnreadableRow lists a record that cannot be decrypted, so that the export does not hide it.
func buildUnreadableRow(sequenceNumber int, row store.ListSelectedRecordsRow) []xlsx.Cell {
	cells := make([]xlsx.Cell, len(indexColumns)-1)
	copy(cells, []xlsx.Cell{xlsx.NewInteger(sequenceNumber), xlsx.NewDate(clock.ToBusinessDate(row.CreatedAt)), xlsx.NewText("BOZULMUŞ, okunamıyor")})
	return append(cells, xlsx.NewText(row.ID.String()))
}
