// Package statement reads the movements of a bank statement file. It finds the columns by the
// meaning of their headers, so it has no layout for any one bank.
package statement

import (
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/spreadsheet"
)

// Movement is one entry of an account. An unknown text value is empty.
type Movement struct {
	// Date is midnight UTC of the transaction date.
	Date time.Time
	// Amount is negative for money that left the account.
	Amount       decimal.Decimal
	BalanceAfter *decimal.Decimal
	Description  string
	Reference    string
	// FeedID is the bank feed's ID of the movement. A file has none.
	FeedID string
	Details
}

// Statement is the movements of one sheet, oldest first.
type Statement struct {
	Movements []Movement
	// BalanceGapCount counts the movements whose balance does not follow from the previous one.
	BalanceGapCount int
}

// Parse returns the statements in a file that can belong to the account. Every error is a problem
// that names the cause.
func Parse(content []byte, accountIBAN string) ([]Statement, error) {
	sheets, err := spreadsheet.ReadSheets(content, func(rows []spreadsheet.Row) bool {
		_, ok := findTable(spreadsheet.Sheet{Rows: rows})
		return ok
	})
	if err != nil {
		return nil, convertFileError(err)
	}
	tables := lo.FilterMap(sheets, func(sheet spreadsheet.Sheet, _ int) (table, bool) { return findTable(sheet) })
	if len(tables) == 0 {
		return nil, problem.New(problem.Invalid, api.ErrorCodeStatementHeaderMissing, "no row names a date column and an amount column")
	}
	if tables, err = selectAccountTables(tables, accountIBAN); err != nil {
		return nil, err
	}
	statements := make([]Statement, len(tables))
	for index, table := range tables {
		if statements[index], err = parseTable(table); err != nil {
			return nil, err
		}
	}
	return statements, nil
}

// selectAccountTables drops the sheets of other accounts. A sheet that names no account is kept,
// unless the file names only other accounts.
func selectAccountTables(tables []table, accountIBAN string) ([]table, error) {
	var selected []table
	var namedIBANs []string
	for _, table := range tables {
		tableIBANs := table.listAccountIBANs()
		namedIBANs = append(namedIBANs, tableIBANs...)
		if len(tableIBANs) == 0 || slices.Contains(tableIBANs, accountIBAN) {
			selected = append(selected, table)
		}
	}
	if len(namedIBANs) > 0 && !slices.Contains(namedIBANs, accountIBAN) {
		return nil, newOtherAccountError(namedIBANs[0])
	}
	for _, table := range selected {
		if otherIBANs := lo.Without(table.listSectionIBANs(), accountIBAN); len(otherIBANs) > 0 {
			return nil, newOtherAccountError(otherIBANs[0])
		}
	}
	return selected, nil
}

func newOtherAccountError(otherIBAN string) error {
	return problem.New(problem.Invalid, api.ErrorCodeStatementOtherAccount, "file names an IBAN that is not the account's").
		WithParam("iban_suffix", otherIBAN[len(otherIBAN)-4:])
}

func convertFileError(err error) error {
	switch {
	case errors.Is(err, spreadsheet.ErrPDF):
		return problem.New(problem.Invalid, api.ErrorCodeStatementIsPdf, "file is a PDF, expected xlsx, xls, HTML or CSV")
	case errors.Is(err, spreadsheet.ErrTooLarge):
		return problem.New(problem.TooLarge, api.ErrorCodeStatementTooLarge, "file exceeds %d rows or %d decompressed bytes",
			spreadsheet.MaxDataRowCount, spreadsheet.MaxDecompressedBytes)
	default:
		return problem.New(problem.Invalid, api.ErrorCodeStatementUnreadable,
			"file is empty, damaged, encrypted, or not xlsx, xls, HTML or CSV").WithCause(err)
	}
}

func newCellError(code api.ErrorCode, row spreadsheet.Row, value, reason string) error {
	return problem.New(problem.Invalid, code, "row %d: %s", row.Number, reason).
		WithParam("row", row.Number).WithParam("value", fmt.Sprintf("%.30s", value))
}
