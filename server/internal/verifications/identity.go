package verifications

import (
	"strings"
	"time"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
)

const earliestBirthYear = 1900

func normalizeIdentity(identity api.Identity) api.Identity {
	identity.FirstName = turkish.NormalizeText(identity.FirstName)
	identity.LastName = turkish.NormalizeText(identity.LastName)
	identity.DocNo = strings.ToUpper(strings.ReplaceAll(turkish.FoldText(identity.DocNo), " ", ""))
	return identity
}

// checkIdentity applies the rules that depend on the document type or on the capture date.
func checkIdentity(identity api.Identity, capturedAt time.Time) error {
	hasExpiryDate := identity.DocumentType != api.IdentityDocumentTypeLegacyIDCard
	switch {
	case identity.NationalID == nil:
		return problem.NewInvalidField("fields.identity.national_id", api.FieldErrorCodeRequired)
	case identity.DocNo == "":
		return problem.NewInvalidField("fields.identity.doc_no", api.FieldErrorCodeInvalid)
	case identity.BirthDate.Year() < earliestBirthYear, identity.BirthDate.After(clock.ToBusinessDate(capturedAt)):
		return problem.NewInvalidField("fields.identity.birth_date", api.FieldErrorCodeInvalid)
	case hasExpiryDate && identity.DocExpiry == nil:
		return problem.NewInvalidField("fields.identity.doc_expiry", api.FieldErrorCodeRequired)
	case !hasExpiryDate && identity.DocExpiry != nil:
		return problem.NewInvalidField("fields.identity.doc_expiry", api.FieldErrorCodeInvalid)
	default:
		return nil
	}
}

// isCardExpired treats a card as valid through its expiry date in Istanbul.
func isCardExpired(identity api.Identity, capturedAt time.Time) bool {
	return identity.DocExpiry != nil && identity.DocExpiry.Before(clock.ToBusinessDate(capturedAt))
}

// formatPersonIdentifier returns the value that is the same in all records of one person.
func formatPersonIdentifier(identity api.Identity) string {
	return *identity.NationalID
}
