package bank

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/bank/store"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/iban"
	"miyar.app/server/internal/idempotency"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
)

const maxAccountCount = 100

// CreateAccount stores an account. Repeating the request returns that account.
func (s *Service) CreateAccount(ctx context.Context, actor access.Actor, request api.NewBankAccount) (api.BankAccount, error) {
	fields, err := s.resolveFields(ctx, actor, request)
	if err != nil {
		return api.BankAccount{}, err
	}
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.BankAccount, error) {
		isReplay, err := idempotency.ClaimID(ctx, tx, actor.OrgID, request.ID, request)
		if err != nil {
			return api.BankAccount{}, err
		}
		if !isReplay {
			return s.insertAccount(ctx, tx, actor, fields)
		}
		account, err := getAccount(ctx, tx, actor, request.ID)
		if err != nil {
			return api.BankAccount{}, err
		}
		return s.describeAccount(ctx, tx, account)
	})
}

func (s *Service) insertAccount(ctx context.Context, tx pgx.Tx, actor access.Actor, fields store.UpdateAccountParams) (api.BankAccount, error) {
	others, err := store.New(tx).ListOrganisationAccounts(ctx, actor.OrgID)
	if err != nil {
		return api.BankAccount{}, fmt.Errorf("count bank accounts: %w", err)
	}
	if err := problem.CheckItemLimit("bank account", int64(len(others)+1), maxAccountCount); err != nil {
		return api.BankAccount{}, err
	}
	account, err := store.New(tx).InsertAccount(ctx, store.InsertAccountParams{
		ID: fields.ID, OrgID: actor.OrgID, BranchID: fields.BranchID,
		Name: fields.Name, Iban: fields.Iban, Bank: fields.Bank, HolderName: fields.HolderName,
	})
	if err != nil {
		return api.BankAccount{}, convertSaveError(err)
	}
	return s.completeSave(ctx, tx, actor, api.AuditActionBankAccountCreated, account)
}

// UpdateAccount replaces an account's fields. Its movements follow it to a new branch.
func (s *Service) UpdateAccount(ctx context.Context, actor access.Actor, id uuid.UUID, update api.BankAccountUpdate) (api.BankAccount, error) {
	fields, err := s.resolveFields(ctx, actor, api.NewBankAccount{
		ID: id, BranchID: update.BranchID, Name: update.Name, Iban: update.Iban, Bank: update.Bank, HolderName: update.HolderName,
	})
	if err != nil {
		return api.BankAccount{}, err
	}
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.BankAccount, error) {
		account, err := lockAccountVersion(ctx, tx, actor, id, update.ExpectedVersion)
		if err != nil {
			return api.BankAccount{}, err
		}
		current, err := s.describeAccount(ctx, tx, account)
		if err != nil {
			return api.BankAccount{}, err
		}
		if fields.Iban != current.Iban && (current.LastMovementDate != nil || len(current.QrCodes) > 0) {
			return api.BankAccount{}, problem.NewInvalidField("iban", api.FieldErrorCodeLocked)
		}
		// The account may leave its previous branch. PostgreSQL delivers equal events once.
		if err := publishChange(ctx, tx, account); err != nil {
			return api.BankAccount{}, err
		}
		if account, err = store.New(tx).UpdateAccount(ctx, fields); err != nil {
			return api.BankAccount{}, convertSaveError(err)
		}
		return s.completeSave(ctx, tx, actor, api.AuditActionBankAccountUpdated, account)
	})
}

// DeleteAccount removes an account with its movements and QR codes.
func (s *Service) DeleteAccount(ctx context.Context, actor access.Actor, id uuid.UUID, expectedVersion int) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		account, err := lockAccountVersion(ctx, tx, actor, id, expectedVersion)
		if err != nil {
			return err
		}
		err = store.New(tx).DeleteMovements(ctx, id)
		if database.ViolatesConstraint(err, "documents_bank_movement_exists") {
			return problem.New(problem.Conflict, api.ErrorCodeBankAccountInUse, "a document refers to a movement of bank account %s", id)
		}
		if err != nil {
			return fmt.Errorf("delete movements of bank account %s: %w", id, err)
		}
		if err := store.New(tx).DeleteAccount(ctx, id); err != nil {
			return fmt.Errorf("delete bank account %s: %w", id, err)
		}
		return s.reportChange(ctx, tx, actor, api.AuditActionBankAccountDeleted, account)
	})
}

func lockAccountVersion(ctx context.Context, tx pgx.Tx, actor access.Actor, id uuid.UUID, expectedVersion int) (store.BankAccount, error) {
	account, err := lockAccount(ctx, tx, actor, id)
	if err != nil {
		return store.BankAccount{}, err
	}
	return account, problem.CheckVersion(expectedVersion, account.Version)
}

// resolveFields validates a request and derives its bank and default holder.
func (s *Service) resolveFields(ctx context.Context, actor access.Actor, request api.NewBankAccount) (store.UpdateAccountParams, error) {
	fields := store.UpdateAccountParams{
		ID: request.ID, BranchID: request.BranchID, Name: turkish.NormalizeText(request.Name), Iban: iban.Normalize(request.Iban),
	}
	if err := actor.CheckBranch(request.BranchID); err != nil {
		return fields, err
	}
	if !iban.HasValidFormat(fields.Iban) {
		return fields, problem.NewInvalidField("iban", api.FieldErrorCodeInvalid)
	}
	if !iban.IsValid(fields.Iban) {
		return fields, problem.NewInvalidField("iban", api.FieldErrorCodeChecksum)
	}
	fields.Bank = cmp.Or(iban.BankNames[iban.GetBankCode(fields.Iban)], turkish.NormalizeText(lo.FromPtr(request.Bank)))
	if fields.Bank == "" {
		return fields, problem.NewInvalidField("bank", api.FieldErrorCodeRequired)
	}
	organisation, err := accounts.GetOrganisation(ctx, s.Pool, actor.OrgID)
	fields.HolderName = cmp.Or(turkish.NormalizeText(lo.FromPtr(request.HolderName)), organisation.Name)
	return fields, err
}

func (s *Service) completeSave(ctx context.Context, tx pgx.Tx, actor access.Actor, action api.AuditAction, account store.BankAccount) (api.BankAccount, error) {
	// Other accounts may have paid this one before it was known to be the organisation's.
	if err := store.New(tx).MarkTransfersToIBAN(ctx, account.OrgID, account.Iban); err != nil {
		return api.BankAccount{}, fmt.Errorf("mark transfers to bank account %s: %w", account.ID, err)
	}
	if err := s.reportChange(ctx, tx, actor, action, account); err != nil {
		return api.BankAccount{}, err
	}
	return s.describeAccount(ctx, tx, account)
}

func convertSaveError(err error) error {
	if database.ViolatesConstraint(err, "bank_accounts_iban") {
		return problem.NewInvalidField("iban", api.FieldErrorCodeDuplicate)
	}
	return fmt.Errorf("save bank account: %w", err)
}
