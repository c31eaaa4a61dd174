package evidence

import (
	"fmt"
	"strings"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/evidence/store"
	"miyar.app/server/internal/pdf"
	"miyar.app/server/internal/series"
	"miyar.app/server/internal/turkish"
)

// Two card frames and a portrait fill one row. Lengths are millimetres.
const (
	imageHeight   = 42.0
	cardWidth     = 66.5
	portraitWidth = 33.0
)

func addLetterhead(page pdf.Document, title string, organisation api.Organisation) {
	page.AddText(pdf.TitleStyle, title)
	page.AddText(pdf.StrongStyle, organisation.Name)
	parts := []string{organisation.Address, organisation.District, organisation.City}
	if organisation.TaxID != "" {
		parts = append(parts, fmt.Sprintf("vergi no %s (%s)", organisation.TaxID, organisation.TaxOffice))
	}
	page.AddText(pdf.LabelStyle, strings.Join(lo.Compact(parts), ", "))
	page.AddRule()
}

func addOptionalField(page pdf.Document, label, value string) {
	if value != "" {
		page.AddField(label, value)
	}
}

func addCaptureFields(page pdf.Document, export export, details recordDetails) {
	page.AddField("Tespit zamanı", turkish.FormatDateTime(details.CreatedAt))
	page.AddField("Tespiti yapan", details.CreatedByName+", "+export.branchNames[details.BranchID])
	page.AddField("Saklama süresinin sonu",
		fmt.Sprintf("%s (son işlemden itibaren %d yıl)", turkish.FormatDate(details.retention.RetainUntil.Time), details.retention.YearCount))
}

// addIdentityFields writes the part of an identity that the form shows too.
func addIdentityFields(page pdf.Document, labels formLabels, identity api.Identity) {
	page.AddField(labels.fullName, formatFullName(identity))
	addOptionalField(page, labels.nationalID, lo.FromPtr(identity.NationalID))
	addOptionalField(page, labels.nationality, lo.FromPtr(identity.Nationality))
	page.AddField(labels.birthDate, turkish.FormatDate(identity.BirthDate.Time))
	addOptionalField(page, labels.birthplace, lo.FromPtr(identity.Birthplace))
	page.AddField(labels.docNo, identity.DocNo)
}

func addCustomerFields(page pdf.Document, details recordDetails) {
	labels, fields := formLabelsByLanguage[api.LanguageTr], details.Content.Fields
	identity := fields.Identity
	identity.Nationality = new(getNationality(identity))
	addIdentityFields(page, labels, identity)
	page.AddField("Belge türü", documentTypeLabels[identity.DocumentType])
	if identity.DocExpiry != nil {
		remark := lo.Ternary(details.IsCardExpired(), " (TESPİT SIRASINDA SÜRESİ DOLMUŞTU)", "")
		page.AddField("Son geçerlilik", turkish.FormatDate(identity.DocExpiry.Time)+remark)
	}

	addOptionalField(page, labels.occupation, lo.FromPtr(fields.Occupation))
	if verifiedAt := details.Content.PhoneVerifiedAt; verifiedAt != nil {
		page.AddField(labels.phone, fmt.Sprintf("%s (SMS koduyla doğrulandı, %s)", lo.FromPtr(fields.Phone), turkish.FormatDateTime(*verifiedAt)))
	} else if fields.Phone != nil {
		page.AddField(labels.phone, *fields.Phone+" (doğrulanmadı)")
	}
	addOptionalField(page, labels.address, lo.FromPtr(fields.Address))
	addOptionalField(page, "Elle girilen alanlar", joinLabels(typedFieldLabels, lo.FromPtr(identity.TypedFields)))
	addOptionalField(page, "Eksik bilgiler", joinLabels(missingItemLabels, details.Content.ListMissingItems()))
	addOptionalField(page, "BOZULMUŞ DOSYALAR", joinLabels(fileLabels, details.corruptKinds))
}

func addIdentityImages(page pdf.Document, details recordDetails) {
	kinds := []api.FileKind{api.FileKindCardFront, api.FileKindCardBack, api.FileKindPortrait}
	figures := lo.FilterMap(kinds, func(kind api.FileKind, _ int) (pdf.Figure, bool) {
		content, exists := details.jpegs[kind]
		return pdf.Figure{JPEG: content, Caption: fileLabels[kind], Width: lo.Ternary(kind == api.FileKindPortrait, portraitWidth, cardWidth)}, exists
	})
	if len(figures) > 0 {
		page.AddFigures(imageHeight, figures...)
	}
}

// addAmountRow writes a row of a table of dated amounts.
func addAmountRow(page pdf.Document, date, description, amount string) {
	const dateWidth, amountWidth = 32, 36
	page.AddRow(
		pdf.Cell{Text: date, Width: dateWidth, Style: pdf.LabelStyle},
		pdf.Cell{Text: turkish.NormalizeText(description), Width: pdf.ContentWidth - dateWidth - amountWidth, Style: pdf.BodyStyle},
		pdf.Cell{Text: amount, Width: amountWidth, Style: pdf.BodyStyle, IsRightAligned: true},
	)
}

func addDocumentTable(page pdf.Document, export export, documents []store.ListIssuedDocumentsRow) {
	if len(documents) > 0 {
		page.AddHeading("Düzenlenen belgeler")
	}
	for _, document := range documents {
		description := fmt.Sprintf("%s %s, %s", series.GetDocumentTitle(api.SeriesKind(*document.SeriesKind)), *document.Number, export.branchNames[document.BranchID])
		if document.Status == string(api.DocumentStatusCancelled) {
			description += " (iptal edildi)"
		}
		addAmountRow(page, turkish.FormatDateTime(*document.IssuedAt), description, turkish.FormatMoney(document.TotalAmount))
	}
}

func addExportFields(page pdf.Document, export export) {
	page.AddCodeField("İşlem günlüğü özeti", string(export.auditHead.FormatMessage()))
	page.AddCodeField("Özetin imzası", export.auditHead.FormatSignature())
	page.AddField("Bu belgeyi hazırlayan", export.actor.Name+", "+turkish.FormatDateTime(export.createdAt))
}
