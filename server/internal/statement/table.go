package statement

import (
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/samber/lo"

	"miyar.app/server/internal/iban"
	"miyar.app/server/internal/spreadsheet"
	"miyar.app/server/internal/turkish"
)

const foreignCurrencies = `(usd|eur|euro|gbp|chf|xau|xag)`

var (
	datePrefixPattern      = regexp.MustCompile(`^\d{1,4}[./-]\d{1,2}[./-]\d`)
	foreignCurrencyPattern = regexp.MustCompile(`^` + foreignCurrencies + `$`)
	foreignAccountPattern  = regexp.MustCompile(
		`\b(cinsi|kodu|tipi|turu|birimi|doviz|currency|vadesiz|tutar|tutari|amount|bakiye|balance|hesap|hesap no)[ \d]* ` + foreignCurrencies + `\b`)
)

// table is a sheet divided at its header row.
type table struct {
	columns
	// titleRows ends with the header.
	titleRows []spreadsheet.Row
	bodyRows  []spreadsheet.Row
	epoch     time.Time
}

// findTable looks for the header: the first row that names a date and an amount. A header that is
// split over two rows is read as one.
func findTable(sheet spreadsheet.Sheet) (table, bool) {
	rows := sheet.Rows
	divideAfter := func(index int, mapped columns) (table, bool) {
		return table{columns: mapped, titleRows: rows[:index+1], bodyRows: rows[index+1:], epoch: sheet.Epoch}, true
	}
	for index, row := range rows[:min(len(rows), spreadsheet.MaxTitleRowCount)] {
		// Search criteria above the table can name a date and an amount too, but with their values.
		if slices.ContainsFunc(row.Cells, datePrefixPattern.MatchString) {
			continue
		}
		mapped := mapColumns(row.Cells)
		if index+1 < len(rows) && !slices.ContainsFunc(rows[index+1].Cells, hasDigit) {
			nextCells := rows[index+1].Cells
			joined := mapColumns(joinHeaders(row.Cells, nextCells))
			if joined.isComplete() && len(joined) > len(mapped) && !mapColumns(nextCells).isComplete() {
				return divideAfter(index+1, joined)
			}
		}
		if mapped.isComplete() {
			return divideAfter(index, mapped)
		}
	}
	return table{}, false
}

func joinHeaders(upper, lower []string) []string {
	return lo.ZipBy2(upper, lower, func(upperText, lowerText string) string {
		return strings.TrimSpace(upperText + " " + lowerText)
	})
}

func hasDigit(text string) bool { return strings.ContainsAny(text, "0123456789") }

// listAccountIBANs returns the IBANs that the sheet gives for its own account.
func (t table) listAccountIBANs() []string {
	if titleIBANs := findIBANs(t.titleRows); len(titleIBANs) > 0 {
		return titleIBANs
	}
	// A column named "IBAN" is the account's only if every movement repeats one value.
	columnIBANs := lo.FlatMap(t.bodyRows, func(row spreadsheet.Row, _ int) []string {
		return iban.FindAll(t.getCell(row, fieldAccountIBAN))
	})
	if len(columnIBANs) > 1 && len(lo.Uniq(columnIBANs)) == 1 && len(columnIBANs) >= len(t.listMovementRows()) {
		return columnIBANs[:1]
	}
	return nil
}

// listSectionIBANs returns the IBANs in title rows between the movements, which a sheet with
// several accounts has.
func (t table) listSectionIBANs() []string {
	rows := lo.DropRightWhile(t.bodyRows, func(row spreadsheet.Row) bool { return !t.hasAmount(row) })
	return findIBANs(lo.Filter(rows, func(row spreadsheet.Row, _ int) bool {
		return strings.HasPrefix(lo.CoalesceOrEmpty(row.Cells...), "IBAN") && !t.isMovementRow(row)
	}))
}

func findIBANs(rows []spreadsheet.Row) []string {
	return lo.FlatMap(rows, func(row spreadsheet.Row, _ int) []string { return iban.FindAll(strings.Join(row.Cells, " ")) })
}

func (t table) hasForeignCurrency() bool {
	return slices.ContainsFunc(t.titleRows, func(row spreadsheet.Row) bool {
		return foreignAccountPattern.MatchString(turkish.FoldText(strings.Join(row.Cells, " ")))
	}) || t.hasField(fieldCurrency) && slices.ContainsFunc(t.bodyRows, func(row spreadsheet.Row) bool {
		return foreignCurrencyPattern.MatchString(turkish.FoldText(t.getCell(row, fieldCurrency)))
	})
}
