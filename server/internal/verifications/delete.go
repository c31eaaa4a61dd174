package verifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/verifications/store"
)

// DeleteVerification removes an unsealed record. Its files are unreadable at once, because their key
// is deleted, and a periodic task removes them from the object store.
func (s *Service) DeleteVerification(ctx context.Context, actor access.Actor, id uuid.UUID, expectedVersion int) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		record, err := s.lockUnsealedRecord(ctx, tx, actor, id, expectedVersion)
		if err != nil {
			return err
		}
		if err := runWriteHooks(ctx, tx, s.Hooks.BeforeDelete, record); err != nil {
			return err
		}
		if err := store.New(tx).DeleteVerification(ctx, id); err != nil {
			return fmt.Errorf("delete verification %s: %w", id, err)
		}
		if err := s.detachFiles(ctx, tx, id); err != nil {
			return err
		}
		if err := s.Keyring.DeleteKey(ctx, tx, id, recordKeyPurpose); err != nil {
			return err
		}
		return s.reportChange(ctx, tx, actor, api.AuditActionVerificationDeleted, record)
	})
}
