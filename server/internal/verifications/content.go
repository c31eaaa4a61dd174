package verifications

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/keys"
)

const (
	contentFormatVersion = 1
	contentLabel         = "content"
)

// Content is the personal data of a record. Its JSON is a stored format: add only optional fields.
type Content struct {
	FormatVersion   int                    `json:"format_version"`
	Fields          api.VerificationFields `json:"fields"`
	PhoneVerifiedAt *time.Time             `json:"phone_verified_at,omitempty"`
	SignedForm      *api.SignedForm        `json:"signed_form,omitempty"`
	Chip            *ChipContent           `json:"chip,omitempty"`
}

// ListMissingItems returns what the record lacks. The API accepts no record without ID data.
func (c Content) ListMissingItems() []api.MissingItem {
	missing := []api.MissingItem{}
	if c.PhoneVerifiedAt == nil {
		missing = append(missing, api.MissingItemPhone)
	}
	if c.SignedForm == nil {
		missing = append(missing, api.MissingItemSignature)
	}
	if c.Fields.Address == nil {
		missing = append(missing, api.MissingItemAddress)
	}
	if c.Fields.Occupation == nil {
		missing = append(missing, api.MissingItemOccupation)
	}
	return missing
}

// DeriveStatus returns the status of an unsealed record.
func (c Content) DeriveStatus() api.VerificationStatus {
	if c.PhoneVerifiedAt == nil || c.SignedForm == nil {
		return api.VerificationStatusDraft
	}
	return api.VerificationStatusPendingSeal
}

// CollectFileHashes returns the SHA-256 of each file that the record refers to.
func (c Content) CollectFileHashes() map[api.FileKind]string {
	images := lo.FromPtr(c.Fields.Images)
	return lo.OmitByValues(map[api.FileKind]string{
		api.FileKindCardFront: lo.FromPtr(images.CardFront),
		api.FileKindCardBack:  lo.FromPtr(images.CardBack),
		api.FileKindPortrait:  lo.FromPtr(images.Portrait),
		api.FileKindSignature: lo.FromPtr(c.Fields.Form).SignatureHash,
		FileKindChipEvidence:  lo.FromPtr(c.Chip).EvidenceHash,
	}, []string{""})
}

func encryptContent(key keys.Key, content Content) []byte {
	content.FormatVersion = contentFormatVersion
	return key.Encrypt(contentLabel, lo.Must(json.Marshal(content)))
}

// decryptContent also returns the stored JSON, which is what a seal covers.
func decryptContent(key keys.Key, ciphertext []byte) (Content, []byte, error) {
	contentJSON, err := key.Decrypt(contentLabel, ciphertext)
	if err != nil {
		return Content{}, nil, err
	}
	var content Content
	if err := json.Unmarshal(contentJSON, &content); err != nil {
		return Content{}, nil, fmt.Errorf("decode content: %w", err)
	}
	return content, contentJSON, nil
}
