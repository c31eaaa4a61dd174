package contacts

import (
	"strings"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts/store"
	"miyar.app/server/internal/phone"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
	"miyar.app/server/internal/validation"
)

// ForeignTaxID is what an invoice shows for a buyer with no national ID. It fails the checksum, so
// only a contact that is created from a verification can have it.
const ForeignTaxID = "11111111111"

// normalizeContact returns the stored form of typed fields.
func normalizeContact(contact api.Contact) (api.Contact, error) {
	contact.Name = turkish.NormalizeText(contact.Name)
	contact.TaxID = removeSpaces(contact.TaxID)
	contact.Phone = turkish.NormalizeOptionalText(contact.Phone)
	contact.Email = turkish.NormalizeOptionalText(contact.Email)
	contact.TaxOffice = turkish.NormalizeOptionalText(contact.TaxOffice)
	contact.Address = turkish.NormalizeOptionalText(contact.Address)
	contact.District = turkish.NormalizeOptionalText(contact.District)
	contact.City = turkish.NormalizeOptionalText(contact.City)
	if turkish.FoldText(contact.Name) == "" {
		return api.Contact{}, problem.NewInvalidField("name", api.FieldErrorCodeInvalid)
	}
	if contact.Phone != nil {
		number, err := phone.Parse("phone", *contact.Phone)
		if err != nil {
			return api.Contact{}, err
		}
		contact.Phone = &number.E164
	}
	return contact, checkEmail(contact.Email)
}

func checkEmail(email *string) error {
	type emailField struct {
		Email *string `json:"email" validate:"omitempty,email"`
	}
	return validation.CheckStruct(emailField{Email: email})
}

func checkTaxID(taxID string) error {
	if !turkish.IsValidTaxID(taxID) {
		return problem.NewInvalidField("tax_id", api.FieldErrorCodeChecksum)
	}
	return nil
}

func removeSpaces(text string) string { return strings.Join(strings.Fields(text), "") }

func convertContact(row store.Contact) api.Contact {
	return api.Contact{
		ID: row.ID, Version: row.Version, Name: row.Name, TaxID: row.TaxID, Phone: row.Phone, Email: row.Email,
		TaxOffice: row.TaxOffice, Address: row.Address, District: row.District, City: row.City,
		EinvoiceRegistered: row.EinvoiceRegistered, CheckedAt: row.CheckedAt, VerificationID: row.VerificationID,
	}
}
