package spreadsheet

import (
	"bytes"
	"strconv"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/net/html"
)

// markupReader turns the rows of all tables of a document into one sheet, because banks put the
// account details and the movements in separate or nested tables. It reads HTML (tr, td, th) and
// the XML Spreadsheet 2003 format (Row, Cell).
type markupReader struct {
	cells       *builder
	text        strings.Builder
	rowIndex    int
	columnIndex int
	// columnSpan is the width of the open cell, or 0 outside a cell.
	columnSpan int
}

func readMarkup(text []byte) ([]Sheet, error) {
	reader := markupReader{cells: newBuilder()}
	tokenizer := html.NewTokenizer(bytes.NewReader(text))
	tokenizer.AllowCDATA(true)
	for tokenizer.Next() != html.ErrorToken {
		token := tokenizer.Token()
		if token.Type == html.SelfClosingTagToken {
			// An XML workbook's <Style/> would otherwise start raw text, as HTML's <style> does.
			tokenizer.NextIsNotRawText()
		}
		if err := reader.readToken(token); err != nil {
			return nil, err
		}
	}
	if err := reader.finishRow(); err != nil {
		return nil, err
	}
	reader.cells.finishSheet(epoch1900)
	return reader.cells.sheets, nil
}

func (r *markupReader) readToken(token html.Token) error {
	if token.Type == html.TextToken {
		r.text.WriteString(token.Data)
		return nil
	}
	switch token.Data {
	case "table", "tr", "row":
		return r.finishRow()
	case "td", "th", "cell":
		err := r.finishCell()
		if token.Type != html.EndTagToken {
			r.startCell(token.Attr)
		}
		return err
	case "br", "p", "div":
		r.text.WriteByte(' ')
	}
	return nil
}

func (r *markupReader) startCell(attributes []html.Attribute) {
	r.columnSpan = 1
	for _, attribute := range attributes {
		number, err := strconv.Atoi(attribute.Val)
		if err != nil {
			continue
		}
		switch attribute.Key {
		case "colspan":
			r.columnSpan = lo.Clamp(number, 1, maxColumnCount)
		case "ss:mergeacross":
			r.columnSpan = lo.Clamp(number, 0, maxColumnCount) + 1
		case "ss:index":
			r.columnIndex = lo.Clamp(number, 1, maxColumnCount) - 1
		}
	}
}

// finishCell stores the collected text. Text outside a cell is kept too: it may name the account.
func (r *markupReader) finishCell() error {
	err := r.cells.setCell(r.rowIndex, r.columnIndex, r.text.String())
	r.text.Reset()
	r.columnIndex += r.columnSpan
	r.columnSpan = 0
	return err
}

func (r *markupReader) finishRow() error {
	err := r.finishCell()
	if r.columnIndex > 0 || r.cells.cellsByRow[r.rowIndex] != nil {
		r.rowIndex++
	}
	r.columnIndex = 0
	return err
}
