package evidence

import (
	"strings"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/verifications"
)

var documentTypeLabels = map[api.IdentityDocumentType]string{
	api.IdentityDocumentTypeIDCard:          "Kimlik kartı",
	api.IdentityDocumentTypeLegacyIDCard:    "Nüfus cüzdanı",
	api.IdentityDocumentTypePassport:        "Pasaport",
	api.IdentityDocumentTypeResidencePermit: "İkamet izni",
}

var typedFieldLabels = map[api.IdentityField]string{
	api.IdentityFieldNationalID:  "kimlik no",
	api.IdentityFieldFirstName:   "ad",
	api.IdentityFieldLastName:    "soyad",
	api.IdentityFieldBirthDate:   "doğum tarihi",
	api.IdentityFieldDocNo:       "belge no",
	api.IdentityFieldDocExpiry:   "son geçerlilik",
	api.IdentityFieldNationality: "uyruk",
	api.IdentityFieldBirthplace:  "doğum yeri",
}

var missingItemLabels = map[api.MissingItem]string{
	api.MissingItemPhone:      "telefon doğrulaması",
	api.MissingItemSignature:  "imza",
	api.MissingItemAddress:    "adres",
	api.MissingItemOccupation: "meslek",
}

var fileLabels = map[api.FileKind]string{
	api.FileKindCardFront:              "Belgenin ön yüzü",
	api.FileKindCardBack:               "Belgenin arka yüzü",
	api.FileKindPortrait:               "Fotoğraf",
	api.FileKindSignature:              "Müşterinin imzası",
	verifications.FileKindChipEvidence: "Çipten okunan veriler",
}

var chipOutcomeLabels = map[api.ChipOutcome]string{
	api.ChipOutcomeAuthentic:        "Doğrulandı",
	api.ChipOutcomePresenceUnproven: "Bilgiler doğrulandı, çipin aslı kanıtlanamadı",
	api.ChipOutcomeUnknownIssuer:    "Kartı veren makam tanınmadı",
	api.ChipOutcomeFailed:           "DOĞRULANAMADI",
}

var chipFindingLabels = map[api.ChipFinding]string{
	api.ChipFindingVerified:                        "Bilgiler kartı veren makamın imzasını taşıyor ve çip kopya değil.",
	api.ChipFindingChallengeNotIssued:              "Çipin yanıtının bu okumaya ait olduğu kanıtlanamadı.",
	api.ChipFindingActiveAuthenticationUnsupported: "Çip, asıl olduğunu kanıtlama özelliğine sahip değil.",
	api.ChipFindingIssuerNotTrusted:                "Bilgiler bilinen bir sertifikayla imzalanmamış.",
	api.ChipFindingAlgorithmUnsupported:            "Kart, desteklenmeyen bir yöntemle imzalanmış.",
	api.ChipFindingChipSignatureInvalid:            "Çipin yanıtı geçersiz; kart kopya olabilir.",
	api.ChipFindingDataAltered:                     "Çipteki bilgiler kart verildikten sonra değiştirilmiş.",
	api.ChipFindingSignatureInvalid:                "Çipteki dijital imza geçerli değil.",
	api.ChipFindingCertificateInvalid:              "Kartı imzalayan sertifika geçerli değil.",
	api.ChipFindingSecurityObjectMalformed:         "Çipteki dijital imza bozuk ya da eksik.",
}

var screeningStatusLabels = map[api.ScreeningStatus]string{
	api.ScreeningStatusNotScreened:    "Taranmadı",
	api.ScreeningStatusClear:          "Eşleşme yok",
	api.ScreeningStatusPossibleMatch:  "Olası eşleşme",
	api.ScreeningStatusConfirmedMatch: "KESİN EŞLEŞME",
	api.ScreeningStatusDismissed:      "Eşleşme elendi",
}

var screeningOutcomeLabels = map[api.ScreeningOutcome]string{
	api.ScreeningOutcomeConfirmed: "Aynı kişi",
	api.ScreeningOutcomeDismissed: "Farklı kişi",
}

var sanctionsListLabels = map[api.SanctionsList]string{
	api.SanctionsListMasak: "MASAK",
	api.SanctionsListUn:    "Birleşmiş Milletler",
	api.SanctionsListOfac:  "OFAC",
	api.SanctionsListEu:    "Avrupa Birliği",
	api.SanctionsListUk:    "Birleşik Krallık",
}

// formLabels holds the form's labels that its stored text does not.
type formLabels struct {
	fullName, nationalID, nationality, birthDate, birthplace, docNo string
	occupation, phone, address                                      string
	thirdParty, yes, no, signature, signedAt, version, notice       string
}

var formLabelsByLanguage = map[api.Language]formLabels{
	api.LanguageTr: {
		fullName: "Ad soyad", nationalID: "Kimlik no", nationality: "Uyruk",
		birthDate: "Doğum tarihi", birthplace: "Doğum yeri", docNo: "Belge no",
		occupation: "Meslek", phone: "Telefon", address: "Adres",
		thirdParty: "Hesabına işlem yapılan kişi veya şirket", yes: "Evet", no: "Hayır",
		signature: "İmza", signedAt: "İmza zamanı", version: "Form sürümü", notice: "Aydınlatma metni",
	},
	api.LanguageEn: {
		fullName: "Full name", nationalID: "National ID", nationality: "Nationality",
		birthDate: "Birth date", birthplace: "Birthplace", docNo: "Document no",
		occupation: "Occupation", phone: "Phone", address: "Address",
		thirdParty: "The person or company acted for", yes: "Yes", no: "No",
		signature: "Signature", signedAt: "Signed at", version: "Form version", notice: "Privacy notice",
	},
}

func joinLabels[Key comparable](labels map[Key]string, keys []Key) string {
	return strings.Join(lo.Map(keys, func(key Key, _ int) string { return labels[key] }), ", ")
}

func formatFullName(identity api.Identity) string {
	return identity.FirstName + " " + identity.LastName
}

// getNationality relies on the rule that only a Turkish document may lack a nationality.
func getNationality(identity api.Identity) string { return lo.FromPtrOr(identity.Nationality, "TUR") }

func formatStatus(details recordDetails) string {
	switch {
	case details.isCorrupt():
		return "BOZULMUŞ"
	case details.IsSealed():
		return "Mühürlü"
	case details.Content.DeriveStatus() == api.VerificationStatusPendingSeal:
		return "Mühürlenmemiş"
	default:
		return "Eksik, mühürlenmemiş"
	}
}

func formatChipOutcome(check *api.ChipCheck) string {
	if check == nil {
		return "Çip okunmadı"
	}
	return chipOutcomeLabels[check.Outcome]
}
