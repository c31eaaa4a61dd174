// Package archive writes and verifies the ZIP file of an inspection export. It needs no database.
//
// The server signs export.json, which holds the SHA-256 of SHA256SUMS, which lists every other
// entry. Each sealed record is a nested ZIP whose manifest carries its own, earlier signature.
package archive

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"miyar.app/server/internal/audit"
)

const (
	formatName    = "miyar-inspection-export"
	formatVersion = 1

	statementName          = "export.json"
	statementSignatureName = "export.sig"
	checksumsName          = "SHA256SUMS"
	originalsDirectory     = "asillar/"
	manifestName           = "manifest.json"
	manifestSignatureName  = "manifest.sig"
)

// Statement is the content of export.json.
type Statement struct {
	Format        string `json:"format"`
	FormatVersion int    `json:"format_version"`
	// SigningKeyID is not named key_id, so that a statement cannot be parsed as a seal's manifest.
	SigningKeyID  string `json:"signing_key_id"`
	ChecksumsHash string `json:"checksums_sha256"`

	OrgID            uuid.UUID `json:"org_id"`
	OrganisationName string    `json:"organisation_name"`
	CreatedByName    string    `json:"created_by_name"`
	CreatedAt        time.Time `json:"created_at"`

	BranchNames          []string    `json:"branch_names"`
	PersonVerificationID *uuid.UUID  `json:"person_verification_id,omitempty"`
	StartDate            *types.Date `json:"start_date,omitempty"`
	EndDate              *types.Date `json:"end_date,omitempty"`

	RecordCount int `json:"record_count"`
	SealedCount int `json:"sealed_count"`
	// CorruptRecordIDs lists the records that the server found altered while it exported them.
	CorruptRecordIDs []uuid.UUID `json:"corrupt_record_ids,omitempty"`
	AuditHead        audit.Head  `json:"audit_head"`
}
