package audit

import (
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"fmt"
	"time"

	"github.com/google/uuid"

	"miyar.app/server/internal/audit/store"
	"miyar.app/server/internal/keys"
)

const headFormatVersion = 1

// Head is the signed state of an organisation's chain after one batch.
type Head struct {
	FormatVersion int       `json:"format_version"`
	OrgID         uuid.UUID `json:"org_id"`
	BatchNumber   int64     `json:"batch_number"`
	EventCount    int64     `json:"event_count"`
	SignedAt      time.Time `json:"signed_at"`
	Digest        string    `json:"digest"`
	KeyID         string    `json:"key_id"`
	Signature     []byte    `json:"signature"`
}

// IsAuthentic reports whether one of the keys signed the head.
func (h Head) IsAuthentic(publicKeys keys.PublicKeys) bool {
	return publicKeys.VerifySignature(h.KeyID, h.FormatMessage(), h.Signature)
}

// FormatSignature returns the signature in base64.
func (h Head) FormatSignature() string { return base64.StdEncoding.EncodeToString(h.Signature) }

// FormatMessage returns the signed text. It is not JSON, so it cannot be parsed as a seal's manifest.
func (h Head) FormatMessage() []byte {
	return fmt.Appendf(nil, "miyar-audit-head/%d org=%s batch=%d events=%d time=%s digest=%s key=%s",
		h.FormatVersion, h.OrgID, h.BatchNumber, h.EventCount, h.SignedAt.UTC().Format(time.RFC3339Nano), h.Digest, h.KeyID)
}

func convertBatch(batch store.AuditBatch) Head {
	return Head{
		FormatVersion: batch.FormatVersion,
		OrgID:         batch.OrgID,
		BatchNumber:   batch.BatchNumber,
		EventCount:    batch.EventCount,
		SignedAt:      batch.SignedAt.UTC(),
		Digest:        batch.Digest,
		KeyID:         batch.KeyID,
		Signature:     batch.Signature,
	}
}

// computeDigest hashes the previous digest and one line per event, with every column of its row.
func computeDigest(previousDigest string, events []store.AuditEvent) string {
	hash := sha256.New()
	fmt.Fprintln(hash, previousDigest)
	for _, event := range events {
		fmt.Fprintf(hash, "%d %s %s %s %q %q %s %d\n",
			event.ID, event.OrgID, formatOptionalID(event.BranchID), formatOptionalID(event.UserID),
			event.Action, event.Category, event.SubjectID, event.OccurredAt.UnixMicro())
	}
	return hex.EncodeToString(hash.Sum(nil))
}

func formatOptionalID(id *uuid.UUID) string {
	if id == nil {
		return "-"
	}
	return id.String()
}
