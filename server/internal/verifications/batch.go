package verifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/verifications/store"
)

// ListReadableRecords returns the records that are neither erased nor corrupt, in no particular
// order. It checks no access, so it is for background jobs.
func (s *Service) ListReadableRecords(ctx context.Context, db database.Querier, ids []uuid.UUID) ([]Record, error) {
	rows, err := store.New(db).ListRecordsByID(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("list %d records by ID: %w", len(ids), err)
	}
	records := make([]Record, 0, len(rows))
	for _, row := range rows {
		if row.MasterKeyID == nil {
			continue
		}
		record, err := s.decryptRow(store.GetVerificationRow(row))
		if problem.HasCode(err, api.ErrorCodeVerificationCorrupt) {
			continue
		}
		if err != nil {
			return nil, err
		}
		records = append(records, record)
	}
	return records, nil
}

// DeriveKey returns a key for data that another feature stores about the record. Erasing the record
// makes that data unreadable too.
func (r Record) DeriveKey(purpose string) keys.Key {
	return keys.Key(r.key.ComputeDigest([]byte("key/" + purpose)))
}
