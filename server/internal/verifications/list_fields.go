package verifications

import (
	"encoding/json"
	"fmt"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/keys"
)

const listFieldsLabel = "list_fields"

// listFields is a copy of the content's fields that a list shows, about 2% of its size. Its JSON is
// a stored format: add only optional fields.
type listFields struct {
	FirstName   string           `json:"first_name"`
	LastName    string           `json:"last_name"`
	Nationality *string          `json:"nationality,omitempty"`
	ChipOutcome *api.ChipOutcome `json:"chip_outcome,omitempty"`
}

// EncryptListFields returns the value of verifications.encrypted_list_fields.
func EncryptListFields(key keys.Key, content Content) []byte {
	identity := content.Fields.Identity
	return key.Encrypt(listFieldsLabel, lo.Must(json.Marshal(listFields{
		FirstName:   identity.FirstName,
		LastName:    identity.LastName,
		Nationality: identity.Nationality,
		ChipOutcome: lo.EmptyableToPtr(lo.FromPtr(content.Chip).Check.Outcome),
	})))
}

func decryptListFields(key keys.Key, ciphertext []byte) (listFields, error) {
	fieldsJSON, err := key.Decrypt(listFieldsLabel, ciphertext)
	if err != nil {
		return listFields{}, err
	}
	var fields listFields
	if err := json.Unmarshal(fieldsJSON, &fields); err != nil {
		return listFields{}, fmt.Errorf("decode list fields: %w", err)
	}
	return fields, nil
}
