package bank

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/semaphore"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/statement"
)

// importSemaphore lets an instance run one import at a time, since the largest takes about 250 MB.
var importSemaphore = semaphore.NewWeighted(1)

// ImportStatement adds the new movements of a statement file in one transaction.
func (s *Service) ImportStatement(ctx context.Context, actor access.Actor, accountID uuid.UUID, content []byte) (api.StatementImport, error) {
	account, err := getAccount(ctx, s.Pool, actor, accountID)
	if err != nil {
		return api.StatementImport{}, err
	}
	if err := importSemaphore.Acquire(ctx, 1); err != nil {
		return api.StatementImport{}, err
	}
	defer importSemaphore.Release(1)
	statements, err := statement.Parse(content, account.Iban)
	if err != nil {
		return api.StatementImport{}, err
	}

	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.StatementImport, error) {
		var result api.StatementImport
		// The file was checked against this version's IBAN.
		if _, err := lockAccountVersion(ctx, tx, actor, accountID, account.Version); err != nil {
			return result, err
		}
		for _, sheet := range statements {
			addedCount, err := insertNewMovements(ctx, tx, account, sheet.Movements)
			if err != nil {
				return result, err
			}
			result.AddedCount += addedCount
			result.SkippedCount += len(sheet.Movements) - addedCount
			result.BalanceGapCount += sheet.BalanceGapCount
		}
		return result, s.reportChange(ctx, tx, actor, api.AuditActionBankStatementImported, account)
	})
}
