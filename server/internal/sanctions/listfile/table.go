package listfile

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"

	"github.com/samber/lo"
)

// tableRow holds the cells of a CSV row by column name.
type tableRow map[string]string

func (r tableRow) getCells(columns []string) []string {
	return lo.Map(columns, func(column string, _ int) string { return r[column] })
}

// scanTable passes the given columns of each row to visitRow. A missing column is an error, and so
// is a row with fewer cells than the header, which is how a truncated file ends.
func scanTable(content []byte, delimiter rune, columns []string, visitRow func(tableRow)) error {
	reader := csv.NewReader(bytes.NewReader(content))
	reader.Comma, reader.LazyQuotes, reader.ReuseRecord = delimiter, true, true
	header, err := reader.Read()
	if err != nil {
		return fmt.Errorf("read header: %w", err)
	}
	if missingColumns := lo.Without(columns, header...); len(missingColumns) > 0 {
		return fmt.Errorf("header lacks columns %q", missingColumns)
	}
	cellIndexes := lo.SliceToMap(columns, func(column string) (string, int) { return column, lo.IndexOf(header, column) })
	row := tableRow{}
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("file is truncated or malformed: %w", err)
		}
		for column, index := range cellIndexes {
			row[column] = cells[index]
		}
		visitRow(row)
	}
}
