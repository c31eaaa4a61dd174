package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"math"
	"strings"
)

const delimiters = ";,\t|"

func readDelimited(text []byte, hasHeader func([]Row) bool) ([]Sheet, error) {
	// encoding/csv does not end a line at a bare carriage return, which Excel for Mac writes.
	if !bytes.ContainsRune(text, '\n') {
		text = bytes.ReplaceAll(text, []byte("\r"), []byte("\n"))
	}
	for _, delimiter := range delimiters {
		// Checked before splitting, because every field of a record is held in memory.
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
	cells := newBuilder()
	for lineIndex := 0; len(text) > 0 && cells.rowCount < rowLimit; {
		fields, length := splitFirstRecord(text, delimiter)
		if err := cells.setRow(lineIndex, fields); err != nil {
			return nil, err
		}
		lineIndex += bytes.Count(text[:length], []byte("\n"))
		text = text[length:]
	}
	cells.finishSheet(epoch1900)
	return cells.sheets, nil
}

// splitFirstRecord returns the fields of the first record and its length in bytes.
//
// Banks do not always escape the quotes in a payer's note, so a line that is not valid CSV is split
// at every delimiter. LazyQuotes would instead absorb the following rows into that note.
func splitFirstRecord(text []byte, delimiter rune) (fields []string, length int) {
	line, rest, _ := bytes.Cut(text, []byte("\n"))
	if bytes.ContainsRune(line, '"') {
		reader := csv.NewReader(bytes.NewReader(text))
		reader.Comma = delimiter
		// With a tab as the delimiter, trimming would also consume empty fields.
		reader.TrimLeadingSpace = delimiter != '\t'
		if fields, err := reader.Read(); err == nil {
			return fields, int(reader.InputOffset())
		}
	}
	fields = strings.Split(string(line), string(delimiter))
	for index, field := range fields {
		if field = strings.TrimSpace(field); len(field) > 1 && field[0] == '"' && field[len(field)-1] == '"' {
			fields[index] = field[1 : len(field)-1]
		}
	}
	return fields, len(text) - len(rest)
}
