package auth

import (
	"strings"

	"miyar.app/server/internal/api"
)

// A customer's message names the business and the code's single purpose, as KVKK Board decision
// 2025/1072 requires.
var messageTemplates = map[api.CodePurpose]map[api.Language]string{
	api.CodePurposeEExpense: {
		api.LanguageTr: "Onay kodunuz: {code}. {organisation} bu kodu yalnızca satışınızın e-Gider Pusulasına yazar.",
		api.LanguageEn: "Your confirmation code: {code}. {organisation} uses it only on the expense voucher for your sale.",
	},
	api.CodePurposeLogin: {
		api.LanguageTr: "Miyar giriş kodunuz: {code}. 5 dakika geçerlidir. Kimseyle paylaşmayın.",
		api.LanguageEn: "Your Miyar sign-in code: {code}. Valid for 5 minutes. Do not share it.",
	},
	api.CodePurposeVerification: {
		api.LanguageTr: "Doğrulama kodunuz: {code}. {organisation} bu kodla yalnızca telefon numaranızı doğrular.",
		api.LanguageEn: "Your verification code: {code}. {organisation} uses it only to verify your phone number.",
	},
}

func formatCodeMessage(purpose api.CodePurpose, language api.Language, code, organisationName string) string {
	return strings.NewReplacer("{code}", code, "{organisation}", organisationName).
		Replace(messageTemplates[purpose][language])
}
