package verifications

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/verifications/store"
)

// EraseRecord makes a locked record unreadable and removes it from every search, sealed or not. A
// sealed row is immutable, so it remains as ciphertext without a key. The caller checks retention.
func (s *Service) EraseRecord(ctx context.Context, tx pgx.Tx, actor access.Actor, record Record) error {
	queries := store.New(tx)
	var err error
	if record.IsSealed() {
		err = errors.Join(queries.DeleteNamePrefixes(ctx, record.ID), queries.DeletePerson(ctx, record.ID))
	} else {
		err = queries.DeleteVerification(ctx, record.ID)
	}
	if err != nil {
		return fmt.Errorf("erase verification %s: %w", record.ID, err)
	}
	if err := s.detachFiles(ctx, tx, record.ID); err != nil {
		return err
	}
	if err := s.Keyring.DeleteKey(ctx, tx, record.ID, recordKeyPurpose); err != nil {
		return err
	}
	return s.reportChange(ctx, tx, actor, api.AuditActionVerificationErased, record)
}
