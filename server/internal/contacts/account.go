package contacts

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts/store"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/idempotency"
	"miyar.app/server/internal/paging"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
)

// GetCurrentAccount returns a contact's balance and one page of entries in the selected branches.
func (s *Service) GetCurrentAccount(ctx context.Context, actor access.Actor, contactID uuid.UUID, params api.GetCurrentAccountParams) (api.CurrentAccountPage, error) {
	branchIDs, err := actor.SelectBranches(params.BranchID)
	if err != nil {
		return api.CurrentAccountPage{}, err
	}
	page, err := paging.ParseRequest(params.Cursor, params.Limit, int64(math.MaxInt64))
	if err != nil {
		return api.CurrentAccountPage{}, err
	}
	if _, err := GetContact(ctx, s.Pool, actor.OrgID, contactID); err != nil {
		return api.CurrentAccountPage{}, err
	}
	queries := store.New(s.Pool)
	entryIDs, err := queries.ListEntryIDs(ctx, store.ListEntryIDsParams{
		ContactID: contactID, BranchIds: branchIDs, AfterSequenceNo: page.After, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.CurrentAccountPage{}, fmt.Errorf("list entry IDs of contact %s: %w", contactID, err)
	}
	rows, err := queries.ListEntriesByID(ctx, entryIDs)
	if err != nil {
		return api.CurrentAccountPage{}, fmt.Errorf("list entries of contact %s: %w", contactID, err)
	}
	rows, nextCursor := paging.SplitPage(page, rows, func(row store.ListEntriesByIDRow) int64 { return row.SequenceNo })
	balances, err := getBalances(ctx, s.Pool, []uuid.UUID{contactID}, branchIDs)
	return api.CurrentAccountPage{Balance: balances[contactID], Items: convertEntries(rows), NextCursor: nextCursor}, err
}

// CreateCustomerTransaction posts a collection or payment. Repeating the request returns that entry.
func (s *Service) CreateCustomerTransaction(ctx context.Context, actor access.Actor, contactID uuid.UUID, request api.NewCustomerTransaction) (api.AccountEntry, error) {
	if err := actor.CheckBranch(request.BranchID); err != nil {
		return api.AccountEntry{}, err
	}
	// The confirmation is not content: the retry after a lost response starts without it.
	content := request
	content.ConfirmsCashLimit = nil
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.AccountEntry, error) {
		if _, err := LockContact(ctx, tx, actor.OrgID, contactID); err != nil {
			return api.AccountEntry{}, err
		}
		isReplay, err := idempotency.ClaimID(ctx, tx, actor.OrgID, request.ID, []any{contactID, content})
		if err != nil {
			return api.AccountEntry{}, err
		}
		if !isReplay {
			if err := s.postTransaction(ctx, tx, actor, contactID, request); err != nil {
				return api.AccountEntry{}, err
			}
		}
		rows, err := store.New(tx).ListEntriesByID(ctx, []uuid.UUID{request.ID})
		if err != nil {
			return api.AccountEntry{}, fmt.Errorf("get account entry %s: %w", request.ID, err)
		}
		return convertEntries(rows)[0], nil
	})
}

func (s *Service) postTransaction(ctx context.Context, tx pgx.Tx, actor access.Actor, contactID uuid.UUID, request api.NewCustomerTransaction) error {
	for _, hook := range s.Hooks.BeforeTransaction {
		if err := hook(ctx, tx, actor, contactID, request); err != nil {
			return err
		}
	}
	postedCount, err := store.New(tx).PostEntry(ctx, store.PostEntryParams{
		ID:            request.ID,
		ContactID:     contactID,
		BranchID:      request.BranchID,
		Kind:          string(request.Kind),
		Amount:        applySign(api.AccountEntryKind(request.Kind), request.Amount),
		PaymentMethod: new(string(request.PaymentMethod)),
		Note:          turkish.NormalizeOptionalText(request.Note),
		CreatedBy:     actor.UserID,
		CreatedAt:     s.Clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("post account entry %s: %w", request.ID, err)
	}
	if postedCount == 0 {
		return problem.NewIDConflict("account entry", request.ID)
	}
	return s.reportChange(ctx, tx, actor, api.AuditActionCustomerTransactionCreated, contactID, request.BranchID)
}

// ReverseCustomerTransaction posts the opposite of a collection or payment, once.
func (s *Service) ReverseCustomerTransaction(ctx context.Context, actor access.Actor, entryID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		entry, err := store.New(tx).GetCustomerTransaction(ctx, entryID, actor.BranchIDs)
		if database.IsNoRows(err) {
			return problem.NewNotFound("customer transaction", entryID)
		}
		if err != nil {
			return fmt.Errorf("get account entry %s: %w", entryID, err)
		}
		isPosted, err := reverseEntry(ctx, tx, entry, actor.UserID, s.Clock.Now())
		if err != nil || !isPosted {
			return err
		}
		return s.reportChange(ctx, tx, actor, api.AuditActionCustomerTransactionReversed, entry.ContactID, entry.BranchID)
	})
}

func getBalances(ctx context.Context, db database.Querier, contactIDs, branchIDs []uuid.UUID) (map[uuid.UUID]decimal.Decimal, error) {
	rows, err := store.New(db).ListBalances(ctx, contactIDs, branchIDs)
	if err != nil {
		return nil, fmt.Errorf("get the balances of %d contact(s): %w", len(contactIDs), err)
	}
	return lo.SliceToMap(rows, func(row store.ListBalancesRow) (uuid.UUID, decimal.Decimal) { return row.ContactID, row.Balance }), nil
}

func convertEntries(rows []store.ListEntriesByIDRow) []api.AccountEntry {
	return lo.Map(rows, func(row store.ListEntriesByIDRow, _ int) api.AccountEntry {
		return api.AccountEntry{
			ID:             row.ID,
			BranchID:       row.BranchID,
			Kind:           api.AccountEntryKind(row.Kind),
			Amount:         row.Amount,
			PaymentMethod:  (*api.PaymentMethod)(row.PaymentMethod),
			Note:           row.Note,
			DocumentID:     row.DocumentID,
			DocumentNumber: row.DocumentNumber,
			IsReversal:     row.ReversedEntryID != nil,
			IsReversed:     row.IsReversed,
			CreatedAt:      row.CreatedAt,
			CreatedByName:  row.CreatedByName,
		}
	})
}
