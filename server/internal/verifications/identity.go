package verifications

import (
	"reflect"
	"time"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
)

const earliestBirthYear = 1900

func normalizeIdentity(identity api.Identity) api.Identity {
	identity.FirstName = turkish.NormalizeText(identity.FirstName)
	identity.LastName = turkish.NormalizeText(identity.LastName)
	identity.Birthplace = turkish.NormalizeOptionalText(identity.Birthplace)
	identity.DocNo = turkish.NormalizeCode(identity.DocNo)
	return identity
}

// checkIdentity applies the rules that depend on the document type or on the capture date.
func checkIdentity(identity api.Identity, capturedAt time.Time) error {
	isOldCard := identity.DocumentType == api.IdentityDocumentTypeLegacyIDCard
	isTurkishCard := IsTurkishCard(identity)
	isPassport := identity.DocumentType == api.IdentityDocumentTypePassport
	newFieldError := func(field api.IdentityField, code api.FieldErrorCode) error {
		return problem.NewInvalidField("fields.identity."+string(field), code)
	}
	switch {
	case isTurkishCard && identity.NationalID == nil:
		return newFieldError(api.IdentityFieldNationalID, api.FieldErrorCodeRequired)
	case isPassport && identity.NationalID != nil:
		return newFieldError(api.IdentityFieldNationalID, api.FieldErrorCodeInvalid)
	case !isTurkishCard && identity.Nationality == nil:
		return newFieldError(api.IdentityFieldNationality, api.FieldErrorCodeRequired)
	case !isTurkishCard && identity.Birthplace == nil:
		return newFieldError(api.IdentityFieldBirthplace, api.FieldErrorCodeRequired)
	case identity.DocNo == "":
		return newFieldError(api.IdentityFieldDocNo, api.FieldErrorCodeInvalid)
	case identity.BirthDate.Year() < earliestBirthYear, identity.BirthDate.After(clock.ToBusinessDate(capturedAt)):
		return newFieldError(api.IdentityFieldBirthDate, api.FieldErrorCodeInvalid)
	case !isOldCard && identity.DocExpiry == nil:
		return newFieldError(api.IdentityFieldDocExpiry, api.FieldErrorCodeRequired)
	case isOldCard && identity.DocExpiry != nil:
		return newFieldError(api.IdentityFieldDocExpiry, api.FieldErrorCodeInvalid)
	default:
		return nil
	}
}

// IsTurkishCard reports whether the document is a citizen's ID card, old or new.
func IsTurkishCard(identity api.Identity) bool {
	return identity.DocumentType == api.IdentityDocumentTypeIDCard || identity.DocumentType == api.IdentityDocumentTypeLegacyIDCard
}

// isSameIdentity compares the values and ignores which of them were typed.
func isSameIdentity(left, right api.Identity) bool {
	left.TypedFields, right.TypedFields = nil, nil
	return reflect.DeepEqual(left, right)
}

// isCardExpired treats a card as valid through its expiry date in Istanbul.
func isCardExpired(identity api.Identity, capturedAt time.Time) bool {
	return identity.DocExpiry != nil && identity.DocExpiry.Before(clock.ToBusinessDate(capturedAt))
}

// FormatPersonIdentifier returns the value that is the same in all records of one person: their
// national ID or, without one, their nationality and document number.
func FormatPersonIdentifier(identity api.Identity) string {
	return lo.FromPtrOr(identity.NationalID, lo.FromPtr(identity.Nationality)+"/"+identity.DocNo)
}
