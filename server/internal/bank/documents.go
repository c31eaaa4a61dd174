package bank

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/bank/store"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/problem"
)

// RegisterHooks lets documents be made from movements, and keeps each movement's document current.
func (s *Service) RegisterHooks(service *documents.Service) {
	service.BankMovements = s
	service.Hooks.AfterSave = append(service.Hooks.AfterSave, linkDocument)
	service.Hooks.BeforeDelete = append(service.Hooks.BeforeDelete, unlinkDocument)
}

// LockMovement implements documents.BankMovementSource.
func (s *Service) LockMovement(ctx context.Context, tx pgx.Tx, orgID, id uuid.UUID) (documents.BankMovement, error) {
	row, err := store.New(tx).LockMovement(ctx, id, orgID)
	if database.IsNoRows(err) {
		return documents.BankMovement{}, problem.NewNotFound("bank movement", id)
	}
	if err != nil {
		return documents.BankMovement{}, fmt.Errorf("lock bank movement %s: %w", id, err)
	}
	return documents.BankMovement{BranchID: row.BranchID, Description: row.Description, Amount: row.Amount}, nil
}

func linkDocument(ctx context.Context, tx pgx.Tx, record documents.Record) error {
	if record.BankMovementID == nil {
		return nil
	}
	if record.Status == api.DocumentStatusCancelled {
		return unlinkDocument(ctx, tx, record)
	}
	account, err := store.New(tx).LinkDocument(ctx, store.LinkDocumentParams{
		ID: *record.BankMovementID, DocumentID: record.ID, DocumentStatus: string(record.Status),
	})
	if isUnchanged := database.IsNoRows(err); isUnchanged {
		return nil
	}
	if err != nil {
		return fmt.Errorf("link document %s to its movement: %w", record.ID, err)
	}
	return publishChange(ctx, tx, account)
}

func unlinkDocument(ctx context.Context, tx pgx.Tx, record documents.Record) error {
	if record.BankMovementID == nil {
		return nil
	}
	account, err := store.New(tx).UnlinkDocument(ctx, *record.BankMovementID, record.ID)
	if isUnchanged := database.IsNoRows(err); isUnchanged {
		return nil
	}
	if err != nil {
		return fmt.Errorf("unlink document %s from its movement: %w", record.ID, err)
	}
	return publishChange(ctx, tx, account)
}
