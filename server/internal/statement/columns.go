package statement

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"miyar.app/server/internal/spreadsheet"
	"miyar.app/server/internal/turkish"
)

// field is the meaning of a column.
type field int

const (
	fieldIgnored field = iota
	fieldDate
	fieldTime
	fieldAmount
	fieldDebit
	fieldCredit
	fieldDirection
	fieldBalance
	fieldBalanceDirection
	fieldCurrency
	fieldDescription
	fieldType
	fieldReference
	fieldAccountIBAN
	fieldCounterparty
	fieldSender
	fieldRecipient
	fieldCounterpartyIBAN
	fieldCounterpartyTaxID
)

const (
	maxHeaderLength = 80

	outflowWords = `(borc|cikis|cikan|cekilen|giden|gider|debits?|withdrawals?|out)`
	inflowWords  = `(alacak|giris|giren|yatan|yatirilan|gelen|gelir|credits?|deposits?|in)`
	partyWords   = `\b(karsi|gonderen|gonderici|alici|lehdar|lehtar|muhatap|counterparty|sender|recipient|beneficiary|payee|payer)`
	bothSides    = `(` + outflowWords + ` ` + inflowWords + `|` + inflowWords + ` ` + outflowWords + `)`
)

type headerRule struct {
	field   field
	pattern *regexp.Regexp
}

// headerRules match folded headers. A column has the meaning of the first rule that it matches, and
// of several columns with one meaning, the one with the earliest rule is read.
var headerRules = []headerRule{
	{fieldIgnored, regexp.MustCompile(`\b(ek hesap|limit|komisyon|masraf|bsmv|bloke|baslangic|bitis|araligi|onceki|oncesi|orijinal|doviz tutar|puan|fee|original|opening)`)},
	{fieldDate, regexp.MustCompile(`^(islem|isl|hareket|transaction|txn) (tar|zaman|gunu|date)`)},
	{fieldDate, regexp.MustCompile(`^(tarih|date)`)},
	{fieldDate, regexp.MustCompile(`^(muh|muhasebe|kayit|dekont|fis|booking|posting) (tar|date)`)},
	{fieldDate, regexp.MustCompile(`\b(tarih|tarihi|date|valor)\b`)},
	{fieldTime, regexp.MustCompile(`\b(saat|saati|time)$`)},
	{fieldBalanceDirection, regexp.MustCompile(`^(bakiye|balance) (b a|d c|yonu?|` + bothSides + `)$`)},
	{fieldBalance, regexp.MustCompile(`^(bakiye|balance|kalan)$`)},
	{fieldBalance, regexp.MustCompile(`\b(yeni|kalan|guncel|son|sonrasi|hesap|running|closing) (bakiye|balance)`)},
	{fieldBalance, regexp.MustCompile(`\b(bakiye|balance|kalan tutar)`)},
	{fieldAmount, regexp.MustCompile(`^((islem|isl|hareket|transaction|` + bothSides + `) )?(tutar|tutari|miktar|miktari|meblag|amount)$`)},
	{fieldDirection, regexp.MustCompile(`^(b ?a|a b|d ?c|c d|dr cr|cr dr|g c|` + bothSides + `)\b|\b(yon|yonu|direction)$`)},
	{fieldDebit, regexp.MustCompile(`^((tutar|tutari|islem tutari|amount|para|hesaptan|money|paid) )?` + outflowWords + `i?( (tutar|tutari|miktar|para|amount))?$`)},
	{fieldCredit, regexp.MustCompile(`^((tutar|tutari|islem tutari|amount|para|hesaba|money|paid) )?` + inflowWords + `i?( (tutar|tutari|miktar|para|amount))?$`)},
	{fieldAmount, regexp.MustCompile(`\b(tutar|tutari|amount)\b`)},
	{fieldCurrency, regexp.MustCompile(`^(doviz|dvz|pb|para birimi|(doviz|para) (cinsi|kodu|turu|tipi)|currency( code)?)$`)},
	{fieldDescription, regexp.MustCompile(`^((islem|hareket|transaction) )?(aciklama|aciklamasi|aciklamalar|description|narrative)$`)},
	{fieldDescription, regexp.MustCompile(`\b(aciklama|description|explanation)`)},
	{fieldDescription, regexp.MustCompile(`\b(detay|ayrinti|izahat|detail|memo|particulars)`)},
	{fieldCounterpartyIBAN, regexp.MustCompile(partyWords + `.* (iban|hesap( no)?$)`)},
	{fieldCounterpartyTaxID, regexp.MustCompile(partyWords + `.* (vkn|tckn|tc|vergi|kimlik|tax)`)},
	{fieldIgnored, regexp.MustCompile(partyWords + `.* (bank|sube)`)},
	{fieldCounterparty, regexp.MustCompile(`^(karsi|muhatap|counterparty|gonder\w+ alici|alici gonder|(ad|adi) soyadi? unvan)`)},
	{fieldSender, regexp.MustCompile(`^(gonderen|gonderici|sender|payer)`)},
	{fieldRecipient, regexp.MustCompile(`^(alici|lehdar|lehtar|recipient|beneficiary|payee)`)},
	{fieldAccountIBAN, regexp.MustCompile(`^((hesap|account) )?iban( no)?$`)},
	{fieldType, regexp.MustCompile(`^(islem|hareket|transaction) (tipi|turu|adi|type)$`)},
	{fieldType, regexp.MustCompile(`^(islem|etiket|kategori|tip|tur|type|transaction)$`)},
	{fieldReference, regexp.MustCompile(`^(islem|hareket|transaction) (no|numarasi|id|number)$`)},
	{fieldReference, regexp.MustCompile(`\b(dekont|receipt)\b`)},
	{fieldReference, regexp.MustCompile(`\b(referans|referansi|reference|ref)\b`)},
	{fieldReference, regexp.MustCompile(`^(fis|belge|evrak|sorgu) (no|numarasi)$`)},
}

var (
	liraAffixPattern = regexp.MustCompile(`^(tl|try) | (tl|try)$`)
	camelCasePattern = regexp.MustCompile(`(\p{Ll})(\p{Lu})`)
)

// columnRange is the cells under one header. It includes the unnamed columns to the right, because
// a merged header keeps its text in the first column while the values may be in another.
type columnRange struct {
	start, end int
	ruleIndex  int
}

// columns locates the fields of a table.
type columns map[field]columnRange

func mapColumns(headers []string) columns {
	mapped := columns{}
	for start, header := range headers {
		ruleIndex := findHeaderRule(header)
		if ruleIndex < 0 {
			continue
		}
		meaning := headerRules[ruleIndex].field
		if previous, exists := mapped[meaning]; exists && previous.ruleIndex <= ruleIndex {
			continue
		}
		end := start + 1
		for end < len(headers) && headers[end] == "" {
			end++
		}
		mapped[meaning] = columnRange{start: start, end: end, ruleIndex: ruleIndex}
	}
	delete(mapped, fieldIgnored)
	if !mapped.hasDebitAndCredit() {
		// Without another amount column, "Borç/Alacak" holds the signed amount.
		mapped.reassignIfMissing(fieldAmount, fieldDirection)
	}
	mapped.reassignIfMissing(fieldDescription, fieldType)
	return mapped
}

func findHeaderRule(header string) int {
	// A label such as "Tarih:" belongs to the account details above the table.
	if header == "" || len(header) > maxHeaderLength || strings.HasSuffix(header, ":") {
		return -1
	}
	folded := liraAffixPattern.ReplaceAllString(turkish.FoldText(camelCasePattern.ReplaceAllString(header, "$1 $2")), "")
	return slices.IndexFunc(headerRules, func(rule headerRule) bool { return rule.pattern.MatchString(folded) })
}

func (c columns) reassignIfMissing(target, source field) {
	if !c.hasField(target) && c.hasField(source) {
		c[target] = c[source]
		delete(c, source)
	}
}

func (c columns) hasField(meaning field) bool {
	_, exists := c[meaning]
	return exists
}

func (c columns) hasDebitAndCredit() bool { return c.hasField(fieldDebit) && c.hasField(fieldCredit) }

func (c columns) isComplete() bool {
	return c.hasField(fieldDate) && (c.hasField(fieldAmount) || c.hasDebitAndCredit())
}

// getCell returns a row's value for a field, or "" if the table or the row has none.
func (c columns) getCell(row spreadsheet.Row, meaning field) string {
	cellRange := c[meaning]
	return cmp.Or(row.Cells[min(cellRange.start, len(row.Cells)):min(cellRange.end, len(row.Cells))]...)
}
