// Package xlsx writes a workbook row by row in constant memory.
//
// excelize's stream writer is not used, because it holds up to 16 MB of each sheet in memory and
// writes the rest, which is personal data here, to an unencrypted temporary file.
package xlsx

import (
	"bytes"
	_ "embed"
	"fmt"
	"io"
	"strconv"
	"text/template"

	"github.com/klauspost/compress/zip"
)

//go:embed parts.tmpl
var partDefinitions string

var parts = template.Must(template.New("").Funcs(template.FuncMap{
	"escape":    escapeText,
	"increment": func(value int) int { return value + 1 },
}).Parse(partDefinitions))

// ContentType is the media type of a workbook.
const ContentType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

const columnLetters = "ABCDEFGHIJKLMNOPQRSTUVWXYZ"

// Column has a title and a width in characters. A sheet has at most 26 columns.
type Column struct {
	Title string
	Width int
}

type sheet struct {
	Number int
	Name   string
}

// Writer writes one workbook. It ignores every call after its first error, which Close returns.
type Writer struct {
	archive  *zip.Writer
	part     io.Writer
	sheets   []sheet
	rowCount int
	// row is reused for the XML of each row.
	row bytes.Buffer
	err error
}

func NewWriter(output io.Writer) *Writer { return &Writer{archive: zip.NewWriter(output)} }

// AddSheet ends the current sheet and starts one with a frozen header row.
func (w *Writer) AddSheet(name string, columns []Column) {
	w.endSheet()
	w.sheets = append(w.sheets, sheet{Number: len(w.sheets) + 1, Name: name})
	w.rowCount = 0
	w.createPart(fmt.Sprintf("xl/worksheets/sheet%d.xml", len(w.sheets)))
	w.executeTemplate("sheet start", columns)

	header := make([]Cell, len(columns))
	for index, column := range columns {
		header[index] = Cell{value: column.Title, style: headerStyle}
	}
	w.AddRow(header...)
}

// AddRow appends a row to the current sheet.
func (w *Writer) AddRow(cells ...Cell) {
	w.rowCount++
	rowNumber := strconv.Itoa(w.rowCount)
	w.row.Reset()
	w.row.WriteString(`<row r="` + rowNumber + `">`)
	for index, cell := range cells {
		w.row.WriteString(cell.formatXML(columnLetters[index:index+1] + rowNumber))
	}
	w.row.WriteString("</row>")
	if w.err == nil {
		_, w.err = w.row.WriteTo(w.part)
	}
}

// Close completes the workbook.
func (w *Writer) Close() error {
	w.endSheet()
	for _, name := range []string{"[Content_Types].xml", "_rels/.rels", "xl/workbook.xml", "xl/_rels/workbook.xml.rels", "xl/styles.xml"} {
		w.createPart(name)
		w.executeTemplate(name, w.sheets)
	}
	if w.err != nil {
		return fmt.Errorf("write workbook: %w", w.err)
	}
	return w.archive.Close()
}

func (w *Writer) endSheet() {
	if len(w.sheets) > 0 {
		w.executeTemplate("sheet end", nil)
	}
}

func (w *Writer) createPart(name string) {
	if w.err == nil {
		w.part, w.err = w.archive.Create(name)
	}
	w.executeTemplate("declaration", nil)
}

func (w *Writer) executeTemplate(name string, data any) {
	if w.err == nil {
		w.err = parts.ExecuteTemplate(w.part, name, data)
	}
}
