package xlsx

import (
	"encoding/xml"
	"strconv"
	"strings"
	"time"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"
)

// style is an index into cellXfs in parts.tmpl.
type style int

const (
	textStyle style = iota + 1
	headerStyle
	integerStyle
	moneyStyle
	gramsStyle
	percentageStyle
	dateStyle
)

// unixEpochSerial is the serial number of 1 January 1970.
const unixEpochSerial = 25569

// Cell is a value with its format. The zero Cell is empty.
type Cell struct {
	value string
	style style
}

// NewText returns a cell that is never evaluated as a formula, even after it is edited.
func NewText(text string) Cell { return Cell{value: text, style: textStyle} }

func NewInteger(value int) Cell { return Cell{value: strconv.Itoa(value), style: integerStyle} }

func NewMoney(value decimal.Decimal) Cell { return Cell{value: value.String(), style: moneyStyle} }

func NewGrams(value decimal.Decimal) Cell { return Cell{value: value.String(), style: gramsStyle} }

// NewPercentage shows the fraction 0.2 as 20%.
func NewPercentage(fraction decimal.Decimal) Cell {
	return Cell{value: fraction.String(), style: percentageStyle}
}

// NewDate takes a calendar date as midnight UTC.
func NewDate(date time.Time) Cell {
	return Cell{value: strconv.FormatInt(date.Unix()/(24*60*60)+unixEpochSerial, 10), style: dateStyle}
}

func (c Cell) formatXML(reference string) string {
	styleIndex := strconv.Itoa(int(c.style))
	switch {
	case c.value == "":
		return ""
	case c.style == textStyle || c.style == headerStyle:
		// Readers decode "_x0041_" as a character code unless its underscore is itself encoded.
		text := escapeText(strings.ReplaceAll(c.value, "_x", "_x005F_x"))
		return `<c r="` + reference + `" s="` + styleIndex + `" t="inlineStr"><is><t xml:space="preserve">` + text + `</t></is></c>`
	default:
		return `<c r="` + reference + `" s="` + styleIndex + `"><v>` + c.value + `</v></c>`
	}
}

func escapeText(text string) string {
	var escaped strings.Builder
	lo.Must0(xml.EscapeText(&escaped, []byte(text)))
	return escaped.String()
}
