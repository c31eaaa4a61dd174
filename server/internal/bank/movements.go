package bank

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/bank/store"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/internal/iban"
	"miyar.app/server/internal/paging"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/rules"
	"miyar.app/server/internal/turkish"
)

const (
	// documentDeadlineDays is the time that the Tax Procedure Law (articles 231 and 234) allows.
	documentDeadlineDays = 7
	// maxSummaryCount keeps the cost of the summary independent of the number of movements.
	maxSummaryCount = 100
)

type movementKey struct {
	Date      time.Time `json:"date"`
	SortOrder int64     `json:"sort_order"`
}

var newestMovementKey = movementKey{Date: paging.NewestFirst.Time, SortOrder: math.MaxInt64}

// ListMovements returns one page of movements, newest first.
func (s *Service) ListMovements(ctx context.Context, actor access.Actor, params api.ListBankMovementsParams) (api.BankMovementPage, error) {
	accounts, err := s.selectAccounts(ctx, actor, params)
	if err != nil {
		return api.BankMovementPage{}, err
	}
	page, err := paging.ParseRequest(params.Cursor, params.Limit, newestMovementKey)
	if err != nil {
		return api.BankMovementPage{}, err
	}
	rows, err := store.New(s.Pool).ListMovements(ctx, store.ListMovementsParams{
		AccountIds: listAccountIDs(accounts), IsTransfer: params.Transfer, IsUninvoiced: lo.FromPtr(params.Uninvoiced),
		AfterDate: page.After.Date, AfterSortOrder: page.After.SortOrder, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.BankMovementPage{}, fmt.Errorf("list bank movements: %w", err)
	}
	rows, nextCursor := paging.SplitPage(page, rows, func(row store.BankMovement) movementKey {
		return movementKey{Date: row.Date, SortOrder: row.SortOrder}
	})
	items, err := s.describeMovements(ctx, actor.OrgID, indexAccounts(accounts), rows)
	return api.BankMovementPage{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) selectAccounts(ctx context.Context, actor access.Actor, params api.ListBankMovementsParams) ([]store.BankAccount, error) {
	accounts, err := listAccounts(ctx, s.Pool, actor, params.BranchID)
	if err != nil {
		return nil, err
	}
	if accountID := lo.FromPtr(params.Account); accountID != uuid.Nil {
		account, exists := indexAccounts(accounts)[accountID]
		if !exists {
			return nil, problem.NewNotFound("bank account", accountID)
		}
		accounts = []store.BankAccount{account}
	}
	bank := turkish.FoldText(lo.FromPtr(params.Bank))
	return lo.Filter(accounts, func(account store.BankAccount, _ int) bool {
		return bank == "" || bank == turkish.FoldText(account.Bank) || bank == iban.GetBankCode(account.Iban)
	}), nil
}

// describeMovements matches contacts and rules on each read, so that a new one applies at once.
func (s *Service) describeMovements(ctx context.Context, orgID uuid.UUID, accounts map[uuid.UUID]store.BankAccount, rows []store.BankMovement) ([]api.BankMovement, error) {
	matchedContacts, err := contacts.MatchParties(ctx, s.Pool, orgID, lo.Map(rows, func(row store.BankMovement, _ int) contacts.Party {
		return contacts.Party{Name: row.CounterpartyName, TaxID: row.CounterpartyTaxID}
	}))
	if err != nil {
		return nil, err
	}
	matcher, err := rules.LoadMatcher(ctx, s.Pool, orgID)
	if err != nil {
		return nil, err
	}
	return lo.Map(rows, func(row store.BankMovement, index int) api.BankMovement {
		movement := convertMovement(row, accounts[row.AccountID])
		subject := rules.Subject{Name: row.CounterpartyName, TaxID: row.CounterpartyTaxID, Description: row.Description}
		if contact := matchedContacts[index]; contact != nil {
			movement.Contact, subject.Name, subject.TaxID = contact, contact.Name, contact.TaxID
		}
		movement.Warnings = matcher.MatchSubject(subject)
		return movement
	}), nil
}

func convertMovement(row store.BankMovement, account store.BankAccount) api.BankMovement {
	movement := api.BankMovement{
		ID:                row.ID,
		AccountID:         account.ID,
		BranchID:          account.BranchID,
		Date:              convertDate(row.Date),
		Amount:            row.Amount,
		BalanceAfter:      row.BalanceAfter,
		Description:       row.Description,
		Reference:         lo.EmptyableToPtr(row.Reference),
		Channel:           lo.EmptyableToPtr(api.TransferChannel(row.Channel)),
		Note:              lo.EmptyableToPtr(row.Note),
		CounterpartyName:  lo.EmptyableToPtr(row.CounterpartyName),
		CounterpartyIban:  lo.EmptyableToPtr(row.CounterpartyIban),
		CounterpartyTaxID: lo.EmptyableToPtr(row.CounterpartyTaxID),
		IsTransfer:        row.IsTransfer,
		IsExempt:          row.IsExempt,
		DocumentID:        row.DocumentID,
		DocumentStatus:    (*api.DocumentStatus)(row.DocumentStatus),
	}
	if row.NeedsDocument {
		movement.DocumentDueDate = new(convertDate(row.Date.AddDate(0, 0, documentDeadlineDays)))
	}
	return movement
}

// GetSummary counts the incoming payments that still need an invoice.
func (s *Service) GetSummary(ctx context.Context, actor access.Actor, branchFilter *uuid.UUID) (api.BankMovementSummary, error) {
	accounts, err := listAccounts(ctx, s.Pool, actor, branchFilter)
	if err != nil {
		return api.BankMovementSummary{}, err
	}
	rows, err := store.New(s.Pool).ListMovements(ctx, store.ListMovementsParams{
		AccountIds: listAccountIDs(accounts), IsUninvoiced: true,
		AfterDate: newestMovementKey.Date, AfterSortOrder: newestMovementKey.SortOrder, RowLimit: maxSummaryCount,
	})
	if err != nil {
		return api.BankMovementSummary{}, fmt.Errorf("list uninvoiced payments: %w", err)
	}
	summary := api.BankMovementSummary{UninvoicedCount: len(rows)}
	for _, row := range rows {
		summary.UninvoicedTotal = summary.UninvoicedTotal.Add(row.Amount)
	}
	return summary, nil
}

// SetExemption records whether movements need no document. It changes all of them or none.
func (s *Service) SetExemption(ctx context.Context, actor access.Actor, request api.BankMovementExemption) error {
	accounts, err := listAccounts(ctx, s.Pool, actor, nil)
	if err != nil {
		return err
	}
	accountsByID := indexAccounts(accounts)
	action := lo.Ternary(request.IsExempt, api.AuditActionBankMovementExempted, api.AuditActionBankMovementUnexempted)
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		rows, err := store.New(tx).SetExemption(ctx, store.SetExemptionParams{
			Ids: request.MovementIds, AccountIds: listAccountIDs(accounts), IsExempt: request.IsExempt,
		})
		if err != nil {
			return fmt.Errorf("set exemption of %d movements: %w", len(request.MovementIds), err)
		}
		if len(rows) < len(request.MovementIds) {
			return problem.NewNotFound("bank movement", "in movement_ids")
		}
		for _, row := range rows {
			account := accountsByID[row.AccountID]
			event := audit.Event{Action: action, SubjectID: row.ID, BranchID: account.BranchID, OccurredAt: s.Clock.Now()}
			if err := audit.RecordEvent(ctx, tx, actor, event); err != nil {
				return err
			}
			// PostgreSQL delivers equal notifications of one transaction once.
			if err := publishChange(ctx, tx, account); err != nil {
				return err
			}
		}
		return nil
	})
}
