package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"math"
)

const delimiters = ";,\t|"

func readDelimited(text []byte, hasHeader func([]Row) bool) ([]Sheet, error) {
	// encoding/csv does not end a line at a bare carriage return, which Excel for Mac writes.
	if !bytes.ContainsRune(text, '\n') {
		text = bytes.ReplaceAll(text, []byte("\r"), []byte("\n"))
	}
	for _, delimiter := range delimiters {
		// Checked before splitting, because encoding/csv holds every field of a record in memory.
		if bytes.Count(text, []byte(string(delimiter))) > maxCellCount {
			return nil, ErrTooLarge
		}
		preview, err := splitRows(text, delimiter, MaxTitleRowCount)
		if err != nil {
			return nil, err
		}
		if hasHeader(preview[0].Rows) {
			return splitRows(text, delimiter, math.MaxInt)
		}
	}
	return nil, nil
}

func splitRows(text []byte, delimiter rune, rowLimit int) ([]Sheet, error) {
	reader := csv.NewReader(bytes.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = true
	reader.ReuseRecord = true
	// With a tab as the delimiter, trimming would also consume empty fields.
	reader.TrimLeadingSpace = delimiter != '\t'

	cells := newBuilder()
	for cells.rowCount < rowLimit {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, newUnreadableError(err)
		}
		lineNumber, _ := reader.FieldPos(0)
		if err := cells.setRow(lineNumber-1, record); err != nil {
			return nil, err
		}
	}
	cells.finishSheet(epoch1900)
	return cells.sheets, nil
}
