package verifications

import (
	"context"
	"crypto/hmac"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/keys"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/verifications/store"
)

const (
	maxCaptureAge = 180 * 24 * time.Hour
	// maxCaptureYear is the last year that RFC 3339 can encode.
	maxCaptureYear = 9999
)

// CreateVerification stores a record. Repeating the request returns that record.
func (s *Service) CreateVerification(ctx context.Context, actor access.Actor, request api.NewVerification) (api.Verification, error) {
	if err := actor.CheckBranch(request.BranchID); err != nil {
		return api.Verification{}, err
	}
	request.CapturedAt = request.CapturedAt.UTC()
	if year := request.CapturedAt.Year(); year < 0 || year > maxCaptureYear {
		return api.Verification{}, problem.NewInvalidField("captured_at", api.FieldErrorCodeInvalid)
	}
	read, err := s.storeChipRead(ctx, actor, request)
	if err != nil {
		return api.Verification{}, err
	}
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.Verification, error) {
		if err := database.LockID(ctx, tx, request.ID); err != nil {
			return api.Verification{}, err
		}
		// The replay check comes first, because the first request consumed the single-use proofs.
		row, exists, err := findRow(ctx, tx, actor, request.ID)
		if err != nil {
			return api.Verification{}, err
		}
		if exists {
			return s.replayCreation(ctx, tx, row, request)
		}
		if err := s.insertRecord(ctx, tx, actor, request, read); err != nil {
			return api.Verification{}, err
		}
		return s.completeSave(ctx, tx, actor, request.ID, api.AuditActionVerificationCreated)
	})
}

func (s *Service) replayCreation(ctx context.Context, tx pgx.Tx, row store.GetVerificationRow, request api.NewVerification) (api.Verification, error) {
	record, err := s.decryptRow(row)
	if err != nil {
		return api.Verification{}, err
	}
	if !hmac.Equal(record.RequestDigest, computeRequestDigest(record.key, request)) {
		return api.Verification{}, problem.NewIDConflict("verification", request.ID)
	}
	return s.DescribeRecord(ctx, tx, record)
}

func (s *Service) insertRecord(ctx context.Context, tx pgx.Tx, actor access.Actor, request api.NewVerification, read *chipRead) error {
	now := s.Clock.Now()
	capturedAt := lo.Earliest(request.CapturedAt, now)
	if now.Sub(capturedAt) > maxCaptureAge {
		return problem.NewInvalidField("captured_at", api.FieldErrorCodeTooSmall)
	}
	key, err := s.Keyring.EnsureKey(ctx, tx, newKeyOwner(actor.OrgID, request.ID))
	if err != nil {
		return err
	}
	change := revision{fields: request.Fields, phoneProof: request.PhoneProof, capturedAt: capturedAt, editedAt: capturedAt}
	if read != nil {
		if change, err = s.applyChipRead(ctx, tx, actor.OrgID, change, *read); err != nil {
			return err
		}
	}
	content, err := s.applyRevision(ctx, tx, actor, change)
	if err != nil {
		return err
	}
	err = store.New(tx).InsertVerification(ctx, store.InsertVerificationParams{
		ID:                  request.ID,
		OrgID:               actor.OrgID,
		BranchID:            request.BranchID,
		CreatedBy:           actor.UserID,
		CreatedAt:           capturedAt,
		ReceivedAt:          now,
		RequestDigest:       computeRequestDigest(key, request),
		Method:              string(content.DeriveMethod()),
		Status:              string(content.DeriveStatus()),
		Missing:             convertStrings[string](content.ListMissingItems()),
		EncryptedContent:    encryptContent(key, content),
		EncryptedListFields: EncryptListFields(key, content),
	})
	if err != nil {
		return fmt.Errorf("insert verification %s: %w", request.ID, err)
	}
	return nil
}

func computeRequestDigest(key keys.Key, request api.NewVerification) []byte {
	return key.ComputeDigest(lo.Must(json.Marshal(request)))
}
