package mysoft

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/iban"
)

const (
	bankPageSize = 500
	// bankTimeLayout is Istanbul time. Mysoft may append a fraction or a literal Z.
	bankTimeLayout = "2006-01-02T15:04:05"
)

// BankTransaction is one movement of a bank account that is linked to Mysoft.
type BankTransaction struct {
	ID   int
	Time time.Time
	// Amount is negative for money that left the account.
	Amount       decimal.Decimal
	BalanceAfter *decimal.Decimal
	Description  string
	Reference    string
	Type         string
	OtherName    string
	OtherIBAN    string
	OtherTaxID   string
}

type bankTransactionRequest struct {
	TenantIdentifierNumber string `json:"tenantIdentifierNumber"`
	IBAN                   string `json:"iban"`
	StartDate              string `json:"startDate"`
	EndDate                string `json:"endDate"`
	AfterValue             int    `json:"afterValue"`
	Limit                  int    `json:"limit"`
}

type bankTransactionRow struct {
	ID             int              `json:"id"`
	IBAN           string           `json:"iban"`
	CurrencyCode   string           `json:"currencyCode"`
	DocNo          string           `json:"docNo"`
	DocDate        string           `json:"docDate"`
	Reference      string           `json:"reference"`
	PlusMinus      int64            `json:"plusMinus"`
	Amount         decimal.Decimal  `json:"amt"`
	CurrentBalance *decimal.Decimal `json:"currentBalance"`
	Note           string           `json:"note"`
	OtherIBAN      string           `json:"otherIBAN"`
	OtherTaxID     string           `json:"otherVknTckn"`
	OtherName      string           `json:"otherName"`
	Type           string           `json:"bankTransactionDesc"`
}

// ListBankTransactions returns an account's transactions from firstDate through lastDate, oldest first.
func (c *Client) ListBankTransactions(ctx context.Context, account Account, accountIBAN string, firstDate, lastDate time.Time) ([]BankTransaction, error) {
	rows, err := c.listBankRows(ctx, account, bankTransactionRequest{
		TenantIdentifierNumber: account.TaxID,
		IBAN:                   accountIBAN,
		StartDate:              firstDate.Format(time.DateOnly) + "T00:00:00.000Z",
		EndDate:                lastDate.Format(time.DateOnly) + "T23:59:59.000Z",
		Limit:                  bankPageSize,
	})
	if err != nil {
		return nil, err
	}
	var transactions []BankTransaction
	for _, row := range rows {
		if row.Amount.Round(2).IsZero() || row.IBAN != "" && iban.Normalize(row.IBAN) != accountIBAN {
			continue
		}
		transaction, err := convertBankRow(row)
		if err != nil {
			return nil, fmt.Errorf("bank transaction %d: %w", row.ID, err)
		}
		transactions = append(transactions, transaction)
	}
	slices.SortFunc(transactions, func(left, right BankTransaction) int {
		return cmp.Or(left.Time.Compare(right.Time), cmp.Compare(left.ID, right.ID))
	})
	return transactions, nil
}

// listBankRows reads every page. This response has no cursor and Mysoft may shorten a page, so the
// cursor is the highest ID so far and the list ends at a page with no higher ID.
func (c *Client) listBankRows(ctx context.Context, account Account, request bankTransactionRequest) ([]bankTransactionRow, error) {
	var rows []bankTransactionRow
	for {
		page, err := callAPI[[]bankTransactionRow](ctx, c, account, operation{path: "/Finance/getBankTransactionList", body: request})
		if err != nil {
			return nil, err
		}
		newRows := lo.Filter(page, func(row bankTransactionRow, _ int) bool { return row.ID > request.AfterValue })
		if len(newRows) == 0 {
			return rows, nil
		}
		for _, row := range newRows {
			request.AfterValue = max(request.AfterValue, row.ID)
		}
		rows = append(rows, newRows...)
	}
}

// convertBankRow reads plusMinus as a factor. Mysoft labels 1 "borç", which is money received in
// the company's own ledger.
func convertBankRow(row bankTransactionRow) (BankTransaction, error) {
	if !slices.Contains([]string{"", "TRY", "TL"}, row.CurrencyCode) {
		return BankTransaction{}, fmt.Errorf("currencyCode is %q, expected TRY", row.CurrencyCode)
	}
	if row.PlusMinus != 1 && row.PlusMinus != -1 {
		return BankTransaction{}, fmt.Errorf("plusMinus is %d, expected 1 or -1", row.PlusMinus)
	}
	localTime, err := time.ParseInLocation(bankTimeLayout, fmt.Sprintf("%.*s", len(bankTimeLayout), row.DocDate), clock.Istanbul)
	if err != nil {
		return BankTransaction{}, fmt.Errorf("parse docDate: %w", err)
	}
	return BankTransaction{
		ID:           row.ID,
		Time:         localTime,
		Amount:       row.Amount.Abs().Round(2).Mul(decimal.NewFromInt(row.PlusMinus)),
		BalanceAfter: row.CurrentBalance,
		Description:  row.Note,
		Reference:    cmp.Or(row.Reference, row.DocNo),
		Type:         row.Type,
		OtherName:    row.OtherName,
		OtherIBAN:    row.OtherIBAN,
		OtherTaxID:   row.OtherTaxID,
	}, nil
}
