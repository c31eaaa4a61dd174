package verifications

import (
	"bytes"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/keys"
)

const (
	manifestFormatVersion = 1
	manifestLabel         = "manifest"
)

// Manifest is what a seal signs. The signed bytes are stored and never rebuilt, so a field added in
// a later release cannot invalidate an earlier seal.
type Manifest struct {
	FormatVersion  int                     `json:"format_version"`
	KeyID          string                  `json:"key_id"`
	VerificationID uuid.UUID               `json:"verification_id"`
	OrgID          uuid.UUID               `json:"org_id"`
	BranchID       uuid.UUID               `json:"branch_id"`
	CreatedBy      uuid.UUID               `json:"created_by"`
	CreatedAt      time.Time               `json:"created_at"`
	ReceivedAt     time.Time               `json:"received_at"`
	Method         string                  `json:"method"`
	SealedBy       uuid.UUID               `json:"sealed_by"`
	SealedByName   string                  `json:"sealed_by_name"`
	SealedAt       time.Time               `json:"sealed_at"`
	SignatureValid bool                    `json:"signature_valid"`
	FileHashes     map[api.FileKind]string `json:"file_hashes"`
	// Content is the record's stored JSON: its fields and the text of the signed form.
	Content json.RawMessage `json:"content"`
}

// ParseManifest returns the manifest if one of the keys signed exactly these bytes.
func ParseManifest(publicKeys keys.PublicKeys, manifestJSON, signature []byte) (Manifest, bool) {
	var manifest Manifest
	if json.Unmarshal(manifestJSON, &manifest) != nil || !publicKeys.VerifySignature(manifest.KeyID, manifestJSON, signature) {
		return Manifest{}, false
	}
	return manifest, true
}

// DecryptManifest returns the bytes that ManifestSignature covers.
func (r Record) DecryptManifest() ([]byte, error) {
	return r.key.Decrypt(manifestLabel, r.EncryptedManifest)
}

func (m Manifest) matchesRecord(record Record) bool {
	return m.VerificationID == record.ID &&
		m.OrgID == record.OrgID &&
		m.BranchID == record.BranchID &&
		m.CreatedBy == record.CreatedBy &&
		m.CreatedAt.Equal(record.CreatedAt) &&
		m.ReceivedAt.Equal(record.ReceivedAt) &&
		m.Method == record.Method &&
		m.SealedBy == lo.FromPtr(record.SealedBy) &&
		m.SealedAt.Equal(lo.FromPtr(record.SealedAt)) &&
		m.SignatureValid == lo.FromPtr(record.SealSignatureValid) &&
		bytes.Equal(m.Content, record.contentJSON)
}
