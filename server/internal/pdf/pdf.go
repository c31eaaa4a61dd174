// Package pdf lays out A4 documents in a font that has the Turkish letters. Lengths are millimetres.
package pdf

import (
	"cmp"
	"fmt"
	"strconv"
	"time"

	"github.com/samber/lo"
)

// ContentWidth is the width of an A4 page less its margins.
const ContentWidth = 210 - 2*pageMargin

const (
	pageMargin    = 18.0
	contentBottom = 297 - pageMargin
	footerTop     = contentBottom + 4
	rowPadding    = 1.2
	labelWidth    = 48.0
	lineSpacing   = 1.35
)

// Style is a font, its size in points, and a grey level from 0 (black) to 255.
type Style struct {
	font      string
	size      float64
	greyLevel uint8
}

// The text styles.
var (
	TitleStyle   = Style{font: boldFont, size: 18, greyLevel: 30}
	HeadingStyle = Style{font: boldFont, size: 11.5, greyLevel: 30}
	StrongStyle  = Style{font: boldFont, size: 9.5, greyLevel: 30}
	BodyStyle    = Style{font: regularFont, size: 9.5, greyLevel: 30}
	LabelStyle   = Style{font: regularFont, size: 9.5, greyLevel: 95}
	footerStyle  = Style{font: regularFont, size: 8, greyLevel: 95}
	codeStyle    = Style{font: regularFont, size: 6.5, greyLevel: 30}
)

func (s Style) getLineHeight() float64 { return s.size * lineSpacing * millimetresPerPoint }

// Cell is one column of a row. Its text wraps at Width.
type Cell struct {
	Text           string
	Width          float64
	Style          Style
	IsRightAligned bool
}

// Document is a PDF under construction. Its copies write to the same file.
type Document struct {
	*canvas
	title string
}

// NewDocument starts the first page.
func NewDocument(title string, createdAt time.Time) Document {
	d := Document{canvas: newCanvas(title, createdAt), title: title}
	d.AddPage()
	return d
}

// AddPage starts a page whose footer has the title and the page number.
func (d Document) AddPage() {
	d.file.AddPage()
	d.file.SetStrokeColor(200, 200, 200)
	d.file.SetLineWidth(0.2)
	d.drawText(footerStyle, prepareText(d.title), pageMargin, footerTop, ContentWidth, leftAlignment)
	d.drawText(footerStyle, strconv.Itoa(d.file.GetNumberOfPages()), pageMargin, footerTop, ContentWidth, rightAlignment)
	d.top = pageMargin
}

// AddText writes a paragraph, which can continue on the next page.
func (d Document) AddText(style Style, text string) {
	d.addWrappedRow(d.wrapRow([]Cell{{Text: text, Width: ContentWidth, Style: style}}))
}

// AddHeading starts a section, on a new page if no line would fit below the heading.
func (d Document) AddHeading(text string) {
	d.AddSpace(5)
	d.ReserveHeight(22)
	d.AddText(HeadingStyle, text)
	d.AddRule()
}

// AddField writes a label and its value side by side.
func (d Document) AddField(label, value string) {
	d.AddRow(Cell{Text: label, Width: labelWidth, Style: LabelStyle}, Cell{Text: value, Width: ContentWidth - labelWidth, Style: BodyStyle})
}

// AddCodeField is AddField for a hash or signature, in type small enough for 88 characters a line.
func (d Document) AddCodeField(label, code string) {
	d.AddRow(Cell{Text: label, Width: labelWidth, Style: footerStyle}, Cell{Text: code, Width: ContentWidth - labelWidth, Style: codeStyle})
}

// AddRow writes cells side by side. A row is split across pages only if it is taller than one.
func (d Document) AddRow(cells ...Cell) {
	row := d.wrapRow(cells)
	d.ReserveHeight(float64(row.lineCount)*row.lineHeight + rowPadding)
	d.addWrappedRow(row)
}

// AddRule draws a horizontal line across the page.
func (d Document) AddRule() {
	d.file.Line(pageMargin, d.top, pageMargin+ContentWidth, d.top)
	d.AddSpace(2 * rowPadding)
}

// AddSpace moves the next content down by height.
func (d Document) AddSpace(height float64) { d.top += height }

// ReserveHeight starts a new page unless height fits on the current one.
func (d Document) ReserveHeight(height float64) {
	if d.top+height > contentBottom {
		d.AddPage()
	}
}

// Render closes the document and returns the file, or the first error of any earlier call.
func (d Document) Render() ([]byte, error) {
	content, err := d.file.GetBytesPdfReturnErr()
	if err := cmp.Or(d.imageErr, err); err != nil {
		return nil, fmt.Errorf("render PDF: %w", err)
	}
	return content, nil
}

// wrappedRow holds the lines of each cell of a row.
type wrappedRow struct {
	cells      []Cell
	lines      [][]string
	lineCount  int
	lineHeight float64
}

func (d Document) wrapRow(cells []Cell) wrappedRow {
	row := wrappedRow{cells: cells}
	for _, cell := range cells {
		lines := d.wrapText(cell.Style, cell.Text, cell.Width)
		row.lines = append(row.lines, lines)
		row.lineCount, row.lineHeight = max(row.lineCount, len(lines)), max(row.lineHeight, cell.Style.getLineHeight())
	}
	return row
}

// addWrappedRow fills a page cell by cell, so that copied text has each cell's lines together.
func (d Document) addWrappedRow(row wrappedRow) {
	for startIndex := 0; startIndex < row.lineCount; {
		d.ReserveHeight(row.lineHeight)
		lineCount := lo.Clamp(int((contentBottom-d.top)/row.lineHeight), 1, row.lineCount-startIndex)
		left := pageMargin
		for cellIndex, cell := range row.cells {
			align := lo.Ternary(cell.IsRightAligned, rightAlignment, leftAlignment)
			for index, line := range lo.Slice(row.lines[cellIndex], startIndex, startIndex+lineCount) {
				d.drawText(cell.Style, line, left, d.top+float64(index)*row.lineHeight, cell.Width, align)
			}
			left += cell.Width
		}
		d.AddSpace(float64(lineCount) * row.lineHeight)
		startIndex += lineCount
	}
	d.AddSpace(rowPadding)
}
