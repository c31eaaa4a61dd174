package evidence

import (
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/pdf"
	"miyar.app/server/internal/turkish"
)

const (
	questionWidth   = 110.0
	signatureWidth  = 70.0
	signatureHeight = 28.0
)

// addSignedForm starts a page with the form in the language, text and values that the customer signed.
func addSignedForm(page pdf.Document, details recordDetails) {
	form, answers := details.Content.SignedForm, details.Content.Fields.Form
	if form == nil {
		return
	}
	labels := formLabelsByLanguage[answers.Language]
	page.AddPage()
	page.AddText(pdf.TitleStyle, form.Text.Title)
	page.AddText(pdf.StrongStyle, form.Text.OrganisationName)
	page.AddRule()
	addIdentityFields(page, labels, details.Content.Fields.Identity)
	addOptionalField(page, labels.occupation, lo.FromPtr(form.Occupation))
	addOptionalField(page, labels.phone, lo.FromPtr(form.Phone))
	addOptionalField(page, labels.address, lo.FromPtr(form.Address))
	page.AddRule()
	addAnswers(page, labels, form.Text, *answers)
	page.AddRule()

	page.AddText(pdf.BodyStyle, form.Text.PrivacyAcknowledgement+" "+form.Text.Declaration)
	page.AddField(labels.signedAt, turkish.FormatDateTime(form.SignedAt))
	page.AddField(labels.version, answers.FormVersion)
	if signature, isIntact := details.jpegs[api.FileKindSignature]; isIntact {
		page.AddFigures(signatureHeight, pdf.Figure{JPEG: signature, Caption: labels.signature, Width: signatureWidth})
	}

	page.AddHeading(labels.notice)
	for _, section := range form.Text.PrivacyNotice {
		page.AddField(section.Heading, section.Body)
	}
}

func addAnswers(page pdf.Document, labels formLabels, text api.KycFormText, answers api.FormAnswers) {
	addAnswer := func(question, answer string) {
		page.AddRow(
			pdf.Cell{Text: question, Width: questionWidth, Style: pdf.LabelStyle},
			pdf.Cell{Text: answer, Width: pdf.ContentWidth - questionWidth, Style: pdf.StrongStyle},
		)
	}
	addAnswer(text.AccountQuestion, lo.Ternary(answers.ActsForThirdParty, text.ThirdPartyAnswer, text.OwnAccountAnswer))
	if answers.ThirdPartyName != nil {
		addAnswer(labels.thirdParty, *answers.ThirdPartyName)
	}
	if answers.IsPep != nil {
		addAnswer(text.PepQuestion, lo.Ternary(*answers.IsPep, labels.yes, labels.no))
	}
	for _, option := range text.FundsAnswers {
		if option.Value == lo.FromPtr(answers.SourceOfFunds) {
			addAnswer(text.FundsQuestion, option.Label)
		}
	}
}
