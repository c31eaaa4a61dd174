package bank

import (
	"context"
	"fmt"
	"regexp"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/bank/store"
	"miyar.app/server/internal/statement"
	"miyar.app/server/internal/turkish"
)

var ownTransferPattern = regexp.MustCompile(`\b(virman|hesaplar(im)? ?arasi)`)

// insertNewMovements stores the movements, oldest first, that a locked account does not have yet,
// and returns their number.
func insertNewMovements(ctx context.Context, tx pgx.Tx, account store.BankAccount, movements []statement.Movement) (int, error) {
	if len(movements) == 0 {
		return 0, nil
	}
	stored, err := listStoredMovements(ctx, tx, store.ListMovementsInPeriodParams{
		AccountID: account.ID, FirstDate: movements[0].Date, LastDate: movements[len(movements)-1].Date,
	})
	if err != nil {
		return 0, err
	}
	owner, err := loadOwner(ctx, tx, account)
	if err != nil {
		return 0, err
	}
	movements = removeDuplicates(movements, stored)

	columns := []string{
		"account_id", "date", "amount", "balance_after", "description", "reference", "feed_id", "channel", "note",
		"counterparty_name", "counterparty_iban", "counterparty_tax_id", "is_transfer", "is_exempt",
	}
	_, err = tx.CopyFrom(ctx, pgx.Identifier{"bank_movements"}, columns, pgx.CopyFromSlice(len(movements), func(index int) ([]any, error) {
		m := movements[index]
		// Some statements repeat the account's own IBAN in each row.
		if m.Counterparty.IBAN == account.Iban {
			m.Counterparty.IBAN = ""
		}
		return []any{
			account.ID, m.Date, m.Amount, m.BalanceAfter, m.Description, m.Reference, m.FeedID, string(m.Channel), m.Note,
			m.Counterparty.Name, m.Counterparty.IBAN, m.Counterparty.TaxID, owner.isOwnTransfer(m), isExemptByDefault(m),
		}, nil
	}))
	if err != nil {
		return 0, fmt.Errorf("insert %d movements of bank account %s: %w", len(movements), account.ID, err)
	}
	return len(movements), nil
}

func listStoredMovements(ctx context.Context, tx pgx.Tx, period store.ListMovementsInPeriodParams) ([]statement.Movement, error) {
	rows, err := store.New(tx).ListMovementsInPeriod(ctx, period)
	if err != nil {
		return nil, fmt.Errorf("list movements of bank account %s: %w", period.AccountID, err)
	}
	return lo.Map(rows, func(row store.ListMovementsInPeriodRow, _ int) statement.Movement {
		return statement.Movement{
			Date: row.Date, Amount: row.Amount, BalanceAfter: row.BalanceAfter,
			Description: row.Description, Reference: row.Reference, FeedID: row.FeedID,
			Details: statement.Details{Counterparty: statement.Counterparty{Name: row.CounterpartyName}},
		}
	}), nil
}

// accountOwner holds the values by which a counterparty is recognised as the organisation itself.
type accountOwner struct {
	taxID       string
	ibans       []string
	foldedNames []string
}

func loadOwner(ctx context.Context, tx pgx.Tx, account store.BankAccount) (accountOwner, error) {
	organisation, err := accounts.GetOrganisation(ctx, tx, account.OrgID)
	if err != nil {
		return accountOwner{}, err
	}
	ownAccounts, err := store.New(tx).ListOrganisationAccounts(ctx, account.OrgID)
	if err != nil {
		return accountOwner{}, fmt.Errorf("list bank accounts of %s: %w", account.OrgID, err)
	}
	owner := accountOwner{taxID: organisation.TaxID, foldedNames: []string{statement.FoldName(organisation.Name)}}
	for _, ownAccount := range ownAccounts {
		owner.ibans = append(owner.ibans, ownAccount.Iban)
		owner.foldedNames = append(owner.foldedNames, statement.FoldName(ownAccount.HolderName))
	}
	return owner, nil
}

func (o accountOwner) isOwnTransfer(movement statement.Movement) bool {
	switch party := movement.Counterparty; {
	case slices.Contains(o.ibans, party.IBAN):
		return true
	case party.TaxID != "":
		return party.TaxID == o.taxID
	case party.Name != "":
		return slices.Contains(o.foldedNames, statement.FoldName(party.Name))
	default:
		return ownTransferPattern.MatchString(turkish.FoldText(movement.Description))
	}
}

// isExemptByDefault is true for fees, bills and payments to companies, which send their own invoice.
// Only a payment to a person can need an expense voucher.
func isExemptByDefault(movement statement.Movement) bool {
	name := movement.Counterparty.Name
	return movement.Amount.IsNegative() && (name == "" || statement.IsCompanyName(name))
}
