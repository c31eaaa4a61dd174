package screening

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/live"
	"miyar.app/server/internal/screening/store"
	"miyar.app/server/internal/verifications"
)

const (
	keyPurpose   = "screening"
	matchesLabel = "matches"
)

// GetResult returns the stored result of a record. Its matches and notes are for managers and
// inspectors only, never for staff or the customer.
func GetResult(ctx context.Context, db database.Querier, record verifications.Record) (api.Screening, error) {
	row, err := store.New(db).GetScreening(ctx, record.ID)
	if database.IsNoRows(err) {
		return api.Screening{Status: api.ScreeningStatusNotScreened}, nil
	}
	if err != nil {
		return api.Screening{}, fmt.Errorf("get screening of verification %s: %w", record.ID, err)
	}
	return decodeResult(record, row)
}

// HasConfirmedPerson reports whether any record of a person has a confirmed match. personDigest is
// the result of verifications.Service.ComputePersonDigest.
func HasConfirmedPerson(ctx context.Context, db database.Querier, orgID uuid.UUID, personDigest []byte) (bool, error) {
	isConfirmed, err := store.New(db).HasConfirmedPerson(ctx, orgID, personDigest)
	if err != nil {
		return false, fmt.Errorf("find confirmed match of a person in organisation %s: %w", orgID, err)
	}
	return isConfirmed, nil
}

func decodeResult(record verifications.Record, row store.Screening) (api.Screening, error) {
	matches, err := decryptMatches(record, row)
	if err != nil {
		return api.Screening{}, err
	}
	result := api.Screening{Version: row.Version, Status: api.ScreeningStatus(row.Status), ScreenedAt: row.ScreenedAt, Matches: matches}
	err = json.Unmarshal(row.Lists, &result.Lists)
	return result, err
}

func decryptMatches(record verifications.Record, row store.Screening) ([]api.ScreeningMatch, error) {
	matches := []api.ScreeningMatch{}
	if len(row.EncryptedMatches) == 0 {
		return matches, nil
	}
	content, err := record.DeriveKey(keyPurpose).Decrypt(matchesLabel, row.EncryptedMatches)
	if err != nil {
		return nil, fmt.Errorf("decrypt matches of verification %s: %w", record.ID, err)
	}
	err = json.Unmarshal(content, &matches)
	return matches, err
}

// storeMatches writes changed matches and announces the change to the phones of the branch.
func storeMatches(ctx context.Context, tx pgx.Tx, record verifications.Record, matches []api.ScreeningMatch) error {
	err := store.New(tx).UpdateMatches(ctx, store.UpdateMatchesParams{
		VerificationID:   record.ID,
		Status:           string(deriveStatus(matches)),
		EncryptedMatches: record.DeriveKey(keyPurpose).Encrypt(matchesLabel, lo.Must(json.Marshal(matches))),
	})
	if err != nil {
		return fmt.Errorf("update matches of verification %s: %w", record.ID, err)
	}
	return live.PublishEvent(ctx, tx, live.Event{
		Type: api.LiveEventTypeVerification, ID: record.ID, OrgID: record.OrgID, BranchID: record.BranchID,
	})
}
