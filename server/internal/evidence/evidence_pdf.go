package evidence

import (
	"encoding/base64"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/pdf"
	"miyar.app/server/internal/turkish"
)

func renderEvidence(export export, details recordDetails) ([]byte, error) {
	page := pdf.NewDocument("Kimlik tespiti kaydı "+details.ID.String(), export.createdAt)
	addLetterhead(page, "Kimlik Tespiti Kaydı", export.organisation)
	page.AddField("Durum", formatStatus(details))
	addCaptureFields(page, export, details)

	page.AddHeading("Müşteri")
	addCustomerFields(page, details)
	addIdentityImages(page, details)

	page.AddHeading("Kontroller")
	addChipFields(page, details.Content.FindChipCheck())
	addScreeningFields(page, details.screening)
	addSealFields(page, details.seal)

	addSignedForm(page, details)
	addDocumentTable(page, export, details.documents)

	page.AddHeading("Bütünlük bilgileri")
	addFileHashes(page, details)
	if details.IsSealed() {
		page.AddCodeField("Mührün imzası", base64.StdEncoding.EncodeToString(details.ManifestSignature))
	}
	addExportFields(page, export)
	return page.Render()
}

func addChipFields(page pdf.Document, check *api.ChipCheck) {
	result := formatChipOutcome(check)
	if check != nil {
		result += ". " + chipFindingLabels[check.Finding]
	}
	page.AddField("Çip kontrolü", result)
}

func addScreeningFields(page pdf.Document, screening api.Screening) {
	result := screeningStatusLabels[screening.Status]
	if screening.ScreenedAt != nil {
		result += fmt.Sprintf(" (son tarama %s)", turkish.FormatDateTime(*screening.ScreenedAt))
	}
	page.AddField("Yaptırım taraması", result)
	addOptionalField(page, "Taranan listeler", strings.Join(lo.Map(screening.Lists, func(list api.ScreenedList, _ int) string {
		return fmt.Sprintf("%s (sürüm %d)", sanctionsListLabels[list.List], list.Version)
	}), ", "))

	for _, match := range screening.Matches {
		hit := match.Hit
		page.AddField("Eşleşen liste kaydı",
			fmt.Sprintf("%s (%s %s, benzerlik %%%.0f)", hit.Entity.Name, sanctionsListLabels[hit.List], hit.EntityID, 100*hit.Score))
		for _, decision := range match.Decisions {
			page.AddField("Karar", fmt.Sprintf("%s (%s, %s): %s",
				screeningOutcomeLabels[decision.Outcome], decision.DecidedByName, turkish.FormatDateTime(decision.DecidedAt), turkish.NormalizeText(decision.Note)))
		}
	}
}

func addSealFields(page pdf.Document, seal *api.SealCheck) {
	if seal == nil {
		page.AddField("Mühür", "Kayıt mühürlenmemiştir; içeriği hâlâ değiştirilebilir.")
		return
	}
	page.AddField("Mühürleyen", seal.SealedByName+", "+turkish.FormatDateTime(seal.SealedAt))
	page.AddField("Mühür kontrolü", lo.Ternary(seal.RecordIntact, "Kayıt mühürden beri değişmedi.", "KAYIT MÜHÜRLE UYUŞMUYOR."))
	page.AddField("İmza kontrolü", lo.Ternary(seal.SignatureValid, "Müşterinin imzası alındığı hâliyle saklanıyor.", "MÜŞTERİNİN İMZASI DOĞRULANAMADI."))
}

func addFileHashes(page pdf.Document, details recordDetails) {
	hashes := details.Content.CollectFileHashes()
	for _, kind := range slices.Sorted(maps.Keys(hashes)) {
		page.AddCodeField(fileLabels[kind], "SHA-256 "+hashes[kind])
	}
}
