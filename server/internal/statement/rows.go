package statement

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/spreadsheet"
	"miyar.app/server/internal/turkish"
)

const maxLabelLength = 40

var kurusPattern = regexp.MustCompile(`^\d{1,2}$`)

// These patterns match folded text.
var (
	summaryWordPattern  = regexp.MustCompile(`\b(toplam|total|subtotal|sum\b|devir|devreden|bakiye|balance)`)
	summaryLabelPattern = regexp.MustCompile(`^((onceki (donemden|gunden) )?(devir|devreden)( bakiye\w*| tutar\w*)?` +
		`|(onceki|acilis|kapanis|baslangic|(donem|gun) (basi|sonu)|opening|closing) (bakiye\w*|balance)` +
		`|((genel|ara|grand) )?(toplam|total))$`)
	debitMarkerPattern  = regexp.MustCompile(`^(b|d|dr|(para )?` + outflowWords + `i?( ` + channelWords + `| para)?)$`)
	creditMarkerPattern = regexp.MustCompile(`^(a|c|g|cr|(para )?` + inflowWords + `i?( ` + channelWords + `| para)?)$`)
)

func parseTable(t table) (Statement, error) {
	if t.hasForeignCurrency() {
		return Statement{}, problem.New(problem.Invalid, api.ErrorCodeStatementForeignCurrency, "statement currency is not TRY")
	}
	rows := t.listMovementRows()
	if len(rows) > spreadsheet.MaxDataRowCount {
		return Statement{}, convertFileError(spreadsheet.ErrTooLarge)
	}
	dates, err := t.parseDates(rows)
	if err != nil {
		return Statement{}, err
	}
	reader := newRowReader(t, rows)
	movements := make([]Movement, 0, len(rows))
	for index, row := range rows {
		movement, err := reader.readMovement(row)
		if err != nil {
			return Statement{}, err
		}
		if !movement.Amount.IsZero() {
			movement.Date = dates[index]
			movements = append(movements, movement)
		}
	}
	if len(movements) == 0 {
		return Statement{}, nil
	}

	sortOldestFirst(movements, t.getTimeOfDay(rows[0]) > t.getTimeOfDay(rows[len(rows)-1]))
	if ContradictsBalances(movements) {
		return Statement{}, problem.New(problem.Invalid, api.ErrorCodeStatementDirectionUnclear, "the signs of the amounts contradict the balances")
	}
	return Statement{Movements: movements, BalanceGapCount: compareBalances(movements).gapCount}, nil
}

func (t table) listMovementRows() []spreadsheet.Row {
	return lo.Filter(t.bodyRows, func(row spreadsheet.Row, _ int) bool { return t.isMovementRow(row) })
}

// isMovementRow separates movements from totals, opening balances, repeated headers and footnotes.
// A row that lacks only its date or only its amount is a movement, so that it is reported.
func (t table) isMovementRow(row spreadsheet.Row) bool {
	description := t.getCell(row, fieldDescription)
	if len(description) < maxLabelLength && summaryLabelPattern.MatchString(turkish.FoldText(description)) {
		return false
	}
	dateText := t.getCell(row, fieldDate)
	hasDate := parseDate(dateText, t.epoch).isValid()
	switch {
	case hasDate && t.getAmountText(row) != "":
		return true
	case summaryWordPattern.MatchString(turkish.FoldText(strings.Join(row.Cells, " "))):
		return false
	case hasDate:
		return description != "" || t.getCell(row, fieldBalance) != ""
	default:
		return t.hasAmount(row) && dateText+description != ""
	}
}

func (c columns) getAmountText(row spreadsheet.Row) string {
	return cmp.Or(c.getCell(row, fieldAmount), c.getCell(row, fieldDebit), c.getCell(row, fieldCredit))
}

func (c columns) hasAmount(row spreadsheet.Row) bool {
	return slices.ContainsFunc([]field{fieldAmount, fieldDebit, fieldCredit}, func(meaning field) bool {
		_, ok := parseAmount(c.getCell(row, meaning), "")
		return ok
	})
}

// findDecimalSeparators returns the separators that the table's amounts use before a fraction.
func (c columns) findDecimalSeparators(rows []spreadsheet.Row) string {
	separators := ""
	for _, row := range rows {
		for _, meaning := range []field{fieldAmount, fieldDebit, fieldCredit, fieldBalance} {
			if separator := findDecimalSeparator(c.getCell(row, meaning)); !strings.Contains(separators, separator) {
				separators += separator
			}
		}
	}
	return separators
}

// rowReader reads everything of a movement except its date.
type rowReader struct {
	columns
	headerWidth       int
	decimalSeparators string
	// hasPositiveDebits is false where the bank writes the debit column with minus signs.
	hasPositiveDebits bool
	hasSignedAmounts  bool
}

func newRowReader(t table, rows []spreadsheet.Row) rowReader {
	return rowReader{
		columns:           t.columns,
		headerWidth:       lo.Max(lo.Map(t.titleRows, func(row spreadsheet.Row, _ int) int { return len(row.Cells) })),
		decimalSeparators: t.findDecimalSeparators(rows),
		hasSignedAmounts: slices.ContainsFunc(rows, func(row spreadsheet.Row) bool {
			amount, _ := parseAmount(t.getCell(row, fieldAmount), "")
			return amount.IsNegative()
		}),
		hasPositiveDebits: t.hasDebitAndCredit() && slices.ContainsFunc(rows, func(row spreadsheet.Row) bool {
			debit, _ := parseAmount(t.getCell(row, fieldDebit), "")
			return debit.IsPositive()
		}),
	}
}

func (r rowReader) readMovement(row spreadsheet.Row) (Movement, error) {
	// An unquoted decimal comma in a comma-separated file leaves the kuruş in a cell of their own.
	if lastCell := row.Cells[len(row.Cells)-1]; len(row.Cells) > r.headerWidth && kurusPattern.MatchString(lastCell) {
		return Movement{}, newAmountError(row, strings.Join(row.Cells[len(row.Cells)-2:], ","))
	}
	amount, err := r.readSignedAmount(row)
	if err != nil {
		return Movement{}, err
	}
	balance, err := r.readOptionalAmount(row, fieldBalance)
	if err != nil {
		return Movement{}, err
	}
	if balance != nil && debitMarkerPattern.MatchString(turkish.FoldText(r.getCell(row, fieldBalanceDirection))) {
		balance = new(balance.Abs().Neg())
	}
	movement := Movement{
		Amount:       amount,
		BalanceAfter: balance,
		Description:  r.getCell(row, fieldDescription),
		Reference:    r.getCell(row, fieldReference),
	}
	partyField := lo.Ternary(amount.IsPositive(), fieldSender, fieldRecipient)
	movement.Counterparty = Counterparty{
		Name:  cmp.Or(r.getCell(row, fieldCounterparty), r.getCell(row, partyField)),
		IBAN:  cmp.Or(r.getCell(row, fieldCounterpartyIBAN), r.getCell(row, fieldAccountIBAN)),
		TaxID: r.getCell(row, fieldCounterpartyTaxID),
	}
	return CompleteMovement(movement, r.getCell(row, fieldType)), nil
}

func (r rowReader) readSignedAmount(row spreadsheet.Row) (decimal.Decimal, error) {
	if r.hasDebitAndCredit() {
		return r.readDebitAndCredit(row)
	}
	text := r.getCell(row, fieldAmount)
	amount, ok := parseAmount(text, r.decimalSeparators)
	if !ok {
		return amount, newAmountError(row, text)
	}
	direction := r.getCell(row, fieldDirection)
	marker := turkish.FoldText(direction)
	// Where amounts have signs, a positive "Giden EFT" is a refund.
	if direction == "" && !r.hasSignedAmounts {
		marker = turkish.FoldText(r.getCell(row, fieldType))
	}
	switch {
	// Folding would turn Ç (çıkış, outgoing) into C (credit).
	case direction == "-", direction == "Ç", debitMarkerPattern.MatchString(marker):
		return amount.Abs().Neg(), nil
	case direction == "", direction == "+", creditMarkerPattern.MatchString(marker):
		return amount, nil
	default:
		return amount, newCellError(api.ErrorCodeStatementDirectionUnclear, row, direction, "direction is neither debit nor credit")
	}
}

func (r rowReader) readDebitAndCredit(row spreadsheet.Row) (decimal.Decimal, error) {
	debit, err := r.readOptionalAmount(row, fieldDebit)
	if err != nil {
		return decimal.Zero, err
	}
	credit, err := r.readOptionalAmount(row, fieldCredit)
	if err != nil {
		return decimal.Zero, err
	}
	if debit == nil && credit == nil {
		return decimal.Zero, newAmountError(row, "")
	}
	if r.hasPositiveDebits {
		return lo.FromPtr(credit).Sub(lo.FromPtr(debit)), nil
	}
	return lo.FromPtr(credit).Add(lo.FromPtr(debit)), nil
}

func (r rowReader) readOptionalAmount(row spreadsheet.Row, meaning field) (*decimal.Decimal, error) {
	text := r.getCell(row, meaning)
	if strings.Trim(text, "-–—") == "" {
		return nil, nil
	}
	amount, ok := parseAmount(text, r.decimalSeparators)
	if !ok {
		return nil, newAmountError(row, text)
	}
	return &amount, nil
}

func newAmountError(row spreadsheet.Row, text string) error {
	return newCellError(api.ErrorCodeStatementAmountInvalid, row, text, "amount or balance is not a TRY amount with at most 2 fraction digits")
}
