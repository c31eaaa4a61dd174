package verifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/verifications/store"
)

// UpdateVerification replaces the fields of an unsealed record.
func (s *Service) UpdateVerification(ctx context.Context, actor access.Actor, id uuid.UUID, request api.VerificationUpdate) (api.Verification, error) {
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.Verification, error) {
		record, err := s.lockUnsealedRecord(ctx, tx, actor, id, request.ExpectedVersion)
		if err != nil {
			return api.Verification{}, err
		}
		content, err := s.applyRevision(ctx, tx, actor, revision{
			previous:   record.Content,
			fields:     request.Fields,
			chip:       record.Content.Chip,
			phoneProof: request.PhoneProof,
			capturedAt: record.CreatedAt,
			editedAt:   s.Clock.Now(),
		})
		if err != nil {
			return api.Verification{}, err
		}
		if err := s.checkIdentityChange(ctx, tx, actor, record, content.Fields.Identity); err != nil {
			return api.Verification{}, err
		}
		err = store.New(tx).UpdateVerification(ctx, store.UpdateVerificationParams{
			ID:                  id,
			Status:              string(content.DeriveStatus()),
			Missing:             convertStrings[string](content.ListMissingItems()),
			EncryptedContent:    encryptContent(record.key, content),
			EncryptedListFields: EncryptListFields(record.key, content),
		})
		if err != nil {
			return api.Verification{}, fmt.Errorf("update verification %s: %w", id, err)
		}
		return s.completeSave(ctx, tx, actor, id, api.AuditActionVerificationUpdated)
	})
}

func (s *Service) checkIdentityChange(ctx context.Context, tx pgx.Tx, actor access.Actor, record Record, identity api.Identity) error {
	if isSameIdentity(record.Content.Fields.Identity, identity) {
		return nil
	}
	for _, hook := range s.Hooks.BeforeIdentityChange {
		if err := hook(ctx, tx, actor, record, identity); err != nil {
			return err
		}
	}
	return nil
}

// completeSave updates everything that is derived from a record that was just written.
func (s *Service) completeSave(ctx context.Context, tx pgx.Tx, actor access.Actor, id uuid.UUID, action api.AuditAction) (api.Verification, error) {
	record, err := s.GetRecord(ctx, tx, actor, id)
	if err != nil {
		return api.Verification{}, err
	}
	if err := s.attachFiles(ctx, tx, record); err != nil {
		return api.Verification{}, err
	}
	if err := s.indexRecord(ctx, tx, record); err != nil {
		return api.Verification{}, err
	}
	if err := runWriteHooks(ctx, tx, s.Hooks.AfterSave, record); err != nil {
		return api.Verification{}, err
	}
	if err := s.reportChange(ctx, tx, actor, action, record); err != nil {
		return api.Verification{}, err
	}
	return s.DescribeRecord(ctx, tx, record)
}
