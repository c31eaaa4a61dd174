package verifications

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/verifications/store"
)

// SealVerification rechecks the stored signature, signs the record's manifest and makes it read-only.
func (s *Service) SealVerification(ctx context.Context, actor access.Actor, id uuid.UUID, expectedVersion int) (api.Verification, error) {
	// The object store is read outside the transaction. expectedVersion ties both reads to one content.
	isSignatureValid, err := s.checkSealable(ctx, actor, id, expectedVersion)
	if err != nil {
		return api.Verification{}, err
	}
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.Verification, error) {
		record, err := s.lockUnsealedRecord(ctx, tx, actor, id, expectedVersion)
		if err != nil {
			return api.Verification{}, err
		}
		if err := runWriteHooks(ctx, tx, s.Hooks.BeforeSeal, record); err != nil {
			return api.Verification{}, err
		}
		if err := s.storeSeal(ctx, tx, actor, record, isSignatureValid); err != nil {
			return api.Verification{}, err
		}
		if record, err = s.GetRecord(ctx, tx, actor, id); err != nil {
			return api.Verification{}, err
		}
		return s.DescribeRecord(ctx, tx, record)
	})
}

// checkSealable returns an error unless the record can be sealed, and whether its signature is intact.
func (s *Service) checkSealable(ctx context.Context, actor access.Actor, id uuid.UUID, expectedVersion int) (bool, error) {
	record, err := s.GetRecord(ctx, s.Pool, actor, id)
	if err != nil {
		return false, err
	}
	if err := checkEditable(record, expectedVersion); err != nil {
		return false, err
	}
	if record.Content.DeriveStatus() != api.VerificationStatusPendingSeal {
		return false, problem.New(problem.Conflict, api.ErrorCodeVerificationIncomplete,
			"verification %s lacks %v", id, record.Missing)
	}
	corruptKinds, err := s.listCorruptFiles(ctx, record, []api.FileKind{api.FileKindSignature})
	return len(corruptKinds) == 0, err
}

func (s *Service) storeSeal(ctx context.Context, tx pgx.Tx, actor access.Actor, record Record, isSignatureValid bool) error {
	manifest := Manifest{
		FormatVersion:  manifestFormatVersion,
		KeyID:          s.Signer.KeyID(),
		VerificationID: record.ID,
		OrgID:          record.OrgID,
		BranchID:       record.BranchID,
		CreatedBy:      record.CreatedBy,
		CreatedAt:      record.CreatedAt,
		ReceivedAt:     record.ReceivedAt,
		Method:         record.Method,
		SealedBy:       actor.UserID,
		SealedByName:   actor.Name,
		SealedAt:       s.Clock.Now(),
		SignatureValid: isSignatureValid,
		FileHashes:     record.Content.CollectFileHashes(),
		Content:        record.contentJSON,
	}
	manifestJSON := lo.Must(json.Marshal(manifest))
	err := store.New(tx).SealVerification(ctx, store.SealVerificationParams{
		ID:                 record.ID,
		SealedBy:           &manifest.SealedBy,
		SealedAt:           &manifest.SealedAt,
		SealSignatureValid: &manifest.SignatureValid,
		EncryptedManifest:  record.key.Encrypt(manifestLabel, manifestJSON),
		ManifestSignature:  s.Signer.SignMessage(manifestJSON),
	})
	if err != nil {
		return fmt.Errorf("seal verification %s: %w", record.ID, err)
	}
	return s.reportChange(ctx, tx, actor, api.AuditActionVerificationSealed, record)
}

// CheckSeal verifies one of the actor's sealed records as it is stored now.
func (s *Service) CheckSeal(ctx context.Context, actor access.Actor, id uuid.UUID) (api.SealCheck, error) {
	row, err := getRow(ctx, s.Pool, actor, id)
	if err != nil {
		return api.SealCheck{}, err
	}
	if row.Verification.SealedAt == nil {
		return api.SealCheck{}, problem.New(problem.Conflict, api.ErrorCodeVerificationNotSealed, "verification %s is not sealed", id)
	}
	record, err := s.decryptRow(row)
	if problem.HasCode(err, api.ErrorCodeVerificationCorrupt) {
		return api.SealCheck{SealedByName: *row.SealedByName, SealedAt: *row.Verification.SealedAt}, nil
	}
	if err != nil {
		return api.SealCheck{}, err
	}
	corruptKinds, err := s.listCorruptFiles(ctx, record, lo.Keys(record.Content.CollectFileHashes()))
	if err != nil {
		return api.SealCheck{}, err
	}
	return s.EvaluateSeal(record, corruptKinds), nil
}

// EvaluateSeal compares a sealed record with its manifest. corruptKinds lists the files that failed ReadFile.
func (s *Service) EvaluateSeal(record Record, corruptKinds []api.FileKind) api.SealCheck {
	unverified := api.SealCheck{SealedByName: *record.SealedByName, SealedAt: *record.SealedAt}
	manifestJSON, err := record.DecryptManifest()
	if err != nil {
		return unverified
	}
	manifest, isAuthentic := ParseManifest(s.Signer.PublicKeys, manifestJSON, record.ManifestSignature)
	if !isAuthentic {
		return unverified
	}
	return api.SealCheck{
		SealedByName:   manifest.SealedByName,
		SealedAt:       manifest.SealedAt,
		SignatureValid: manifest.SignatureValid && !slices.Contains(corruptKinds, api.FileKindSignature),
		RecordIntact:   manifest.matchesRecord(record) && len(corruptKinds) == 0,
	}
}

// listCorruptFiles fails when the object store is unavailable, which is not evidence of a change.
func (s *Service) listCorruptFiles(ctx context.Context, record Record, kinds []api.FileKind) ([]api.FileKind, error) {
	var corruptKinds []api.FileKind
	for _, kind := range kinds {
		_, err := s.ReadFile(ctx, record, kind)
		if problem.HasCode(err, api.ErrorCodeFileCorrupt) {
			corruptKinds = append(corruptKinds, kind)
		} else if err != nil {
			return nil, err
		}
	}
	return corruptKinds, nil
}
