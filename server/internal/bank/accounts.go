package bank

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/bank/store"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/problem"
)

// ListAccounts returns the accounts of the actor's branches.
func (s *Service) ListAccounts(ctx context.Context, actor access.Actor, branchFilter *uuid.UUID) (api.BankAccountList, error) {
	accounts, err := listAccounts(ctx, s.Pool, actor, branchFilter)
	if err != nil {
		return api.BankAccountList{}, err
	}
	items, err := s.describeAccounts(ctx, s.Pool, accounts)
	return api.BankAccountList{Items: items}, err
}

func listAccounts(ctx context.Context, db database.Querier, actor access.Actor, branchFilter *uuid.UUID) ([]store.BankAccount, error) {
	branchIDs, err := actor.SelectBranches(branchFilter)
	if err != nil {
		return nil, err
	}
	accounts, err := store.New(db).ListAccounts(ctx, branchIDs)
	if err != nil {
		return nil, fmt.Errorf("list bank accounts: %w", err)
	}
	return accounts, nil
}

func getAccount(ctx context.Context, db database.Querier, actor access.Actor, id uuid.UUID) (store.BankAccount, error) {
	account, err := store.New(db).GetAccount(ctx, id)
	if err != nil && !database.IsNoRows(err) {
		return store.BankAccount{}, fmt.Errorf("get bank account %s: %w", id, err)
	}
	if err != nil || actor.CheckBranch(account.BranchID) != nil {
		return store.BankAccount{}, problem.NewNotFound("bank account", id)
	}
	return account, nil
}

func lockAccount(ctx context.Context, tx pgx.Tx, actor access.Actor, id uuid.UUID) (store.BankAccount, error) {
	if err := database.LockID(ctx, tx, id); err != nil {
		return store.BankAccount{}, err
	}
	return getAccount(ctx, tx, actor, id)
}

func listAccountIDs(accounts []store.BankAccount) []uuid.UUID {
	return lo.Map(accounts, func(account store.BankAccount, _ int) uuid.UUID { return account.ID })
}

func indexAccounts(accounts []store.BankAccount) map[uuid.UUID]store.BankAccount {
	return lo.KeyBy(accounts, func(account store.BankAccount) uuid.UUID { return account.ID })
}

func (s *Service) describeAccount(ctx context.Context, db database.Querier, account store.BankAccount) (api.BankAccount, error) {
	described, err := s.describeAccounts(ctx, db, []store.BankAccount{account})
	return lo.FirstOrEmpty(described), err
}

// describeAccounts adds the QR codes and the balance, which is that of the latest movement.
func (s *Service) describeAccounts(ctx context.Context, db database.Querier, accounts []store.BankAccount) ([]api.BankAccount, error) {
	queries, accountIDs := store.New(db), listAccountIDs(accounts)
	codes, err := queries.ListQRCodes(ctx, accountIDs)
	if err != nil {
		return nil, fmt.Errorf("list QR codes: %w", err)
	}
	latestMovements, err := queries.ListLatestMovements(ctx, accountIDs)
	if err != nil {
		return nil, fmt.Errorf("list latest movements: %w", err)
	}
	codesByAccount := lo.GroupBy(codes, func(code store.BankQrCode) uuid.UUID { return code.AccountID })
	latestByAccount := lo.KeyBy(latestMovements, func(row store.ListLatestMovementsRow) uuid.UUID { return row.AccountID })

	return lo.Map(accounts, func(account store.BankAccount, _ int) api.BankAccount {
		described := api.BankAccount{
			ID:           account.ID,
			Version:      account.Version,
			BranchID:     account.BranchID,
			Name:         account.Name,
			Iban:         account.Iban,
			Bank:         account.Bank,
			HolderName:   account.HolderName,
			RefreshedAt:  account.RefreshedAt,
			RefreshError: (*api.BankRefreshError)(account.RefreshError),
			QrCodes: lo.Map(codesByAccount[account.ID], func(code store.BankQrCode, _ int) api.BankQrCode {
				return describeQRCode(code, s.Clock.Now())
			}),
		}
		if latest, exists := latestByAccount[account.ID]; exists {
			described.Balance, described.LastMovementDate = latest.BalanceAfter, new(convertDate(latest.Date))
		}
		return described
	}), nil
}
