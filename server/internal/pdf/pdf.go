// Package pdf lays out A4 documents in a font that has the Turkish letters. Lengths are millimetres.
package pdf

import (
	"bytes"
	"fmt"
	"strconv"
	"strings"
	"time"
	"unicode"

	"codeberg.org/go-fonts/liberation/liberationsansbold"
	"codeberg.org/go-fonts/liberation/liberationsansregular"
	"codeberg.org/go-pdf/fpdf"
	anyascii "github.com/anyascii/go"
	"golang.org/x/text/unicode/norm"
)

// ContentWidth is the width of an A4 page less its margins.
const ContentWidth = 210 - 2*pageMargin

const (
	pageMargin = 18.0
	fontFamily = "sans"
	rowPadding = 1.2
	labelWidth = 48.0
	// lineHeightPerPoint is a line spacing of 1.35 in millimetres per point of font size.
	lineHeightPerPoint = 0.476
	// maxCodePoint is the last code point for which fpdf has a glyph width.
	maxCodePoint = 0xFFFF
)

// Style is a font size in points, an fpdf font style, and a grey level from 0 (black) to 255.
type Style struct {
	size      float64
	fontStyle string
	greyLevel int
}

// The text styles.
var (
	TitleStyle   = Style{size: 18, fontStyle: "B", greyLevel: 30}
	HeadingStyle = Style{size: 11.5, fontStyle: "B", greyLevel: 30}
	StrongStyle  = Style{size: 9.5, fontStyle: "B", greyLevel: 30}
	BodyStyle    = Style{size: 9.5, greyLevel: 30}
	LabelStyle   = Style{size: 9.5, greyLevel: 95}
	footerStyle  = Style{size: 8, greyLevel: 95}
)

// Cell is one column of a row. Its text wraps at Width.
type Cell struct {
	Text           string
	Width          float64
	Style          Style
	IsRightAligned bool
}

// Document is a PDF under construction. The embedded Fpdf draws images and other shapes.
type Document struct {
	*fpdf.Fpdf
}

// NewDocument starts the first page. Every page's footer has the title and the page number.
func NewDocument(title string, createdAt time.Time) Document {
	d := Document{fpdf.New("P", "mm", "A4", "")}
	// fpdf writes to the font data while it builds the subset, so each document needs a copy.
	d.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(liberationsansregular.TTF))
	d.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(liberationsansbold.TTF))
	d.SetTitle(title, true)
	d.SetCreationDate(createdAt)
	d.SetModificationDate(createdAt)
	d.SetCatalogSort(true)
	d.SetMargins(pageMargin, pageMargin, pageMargin)
	d.SetAutoPageBreak(true, pageMargin)
	d.SetDrawColor(200, 200, 200)
	d.SetFooterFunc(func() {
		d.SetY(-pageMargin + 4)
		lineHeight := d.applyStyle(footerStyle)
		d.CellFormat(ContentWidth-20, lineHeight, prepareText(title), "", 0, "L", false, 0, "")
		d.CellFormat(20, lineHeight, strconv.Itoa(d.PageNo()), "", 0, "R", false, 0, "")
	})
	d.AddPage()
	return d
}

// AddText writes a paragraph, which can continue on the next page.
func (d Document) AddText(style Style, text string) {
	d.MultiCell(ContentWidth, d.applyStyle(style), prepareText(text), "", "L", false)
	d.Ln(rowPadding)
}

// AddHeading starts a section, on a new page if no line would fit below the heading.
func (d Document) AddHeading(text string) {
	d.Ln(5)
	d.ReserveHeight(22)
	d.AddText(HeadingStyle, text)
	d.AddRule()
}

// AddField writes a label and its value side by side.
func (d Document) AddField(label, value string) {
	d.AddRow(Cell{Text: label, Width: labelWidth, Style: LabelStyle}, Cell{Text: value, Width: ContentWidth - labelWidth, Style: BodyStyle})
}

// AddRow writes cells side by side. A row is never split across pages.
func (d Document) AddRow(cells ...Cell) {
	var rowHeight float64
	for _, cell := range cells {
		lineHeight := d.applyStyle(cell.Style)
		lineCount := max(len(d.SplitText(prepareText(cell.Text), cell.Width)), 1)
		rowHeight = max(rowHeight, float64(lineCount)*lineHeight+rowPadding)
	}
	d.ReserveHeight(rowHeight)
	left, top := pageMargin, d.GetY()
	for _, cell := range cells {
		alignment := "L"
		if cell.IsRightAligned {
			alignment = "R"
		}
		d.SetXY(left, top)
		d.MultiCell(cell.Width, d.applyStyle(cell.Style), prepareText(cell.Text), "", alignment, false)
		left += cell.Width
	}
	d.SetY(top + rowHeight)
}

// AddRule draws a horizontal line across the page.
func (d Document) AddRule() {
	d.Line(pageMargin, d.GetY(), pageMargin+ContentWidth, d.GetY())
	d.Ln(2 * rowPadding)
}

// ReserveHeight starts a new page unless height fits on the current one.
func (d Document) ReserveHeight(height float64) {
	if _, pageHeight := d.GetPageSize(); d.GetY()+height > pageHeight-pageMargin {
		d.AddPage()
	}
}

// Render closes the document and returns the file, or the first error of any earlier call.
func (d Document) Render() ([]byte, error) {
	var content bytes.Buffer
	if err := d.Output(&content); err != nil {
		return nil, fmt.Errorf("render PDF: %w", err)
	}
	return content.Bytes(), nil
}

func (d Document) applyStyle(style Style) (lineHeight float64) {
	d.SetFont(fontFamily, style.fontStyle, style.size)
	d.SetTextColor(style.greyLevel, style.greyLevel, style.greyLevel)
	return style.size * lineHeightPerPoint
}

// fontScripts are the scripts that the font covers and that fpdf can lay out.
var fontScripts = []*unicode.RangeTable{unicode.Latin, unicode.Greek, unicode.Cyrillic, unicode.Common, unicode.Inherited}

// prepareText composes diacritics, replaces the code points that fpdf cannot encode, such as emoji,
// and transliterates other scripts, which would print as empty boxes.
func prepareText(text string) string {
	var prepared strings.Builder
	for _, character := range norm.NFC.String(text) {
		switch {
		case character > maxCodePoint:
			prepared.WriteRune('?')
		case unicode.In(character, fontScripts...):
			prepared.WriteRune(character)
		default:
			prepared.WriteString(anyascii.TransliterateRune(character))
		}
	}
	return prepared.String()
}
