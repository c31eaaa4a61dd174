package spreadsheet

import (
	"maps"
	"slices"
	"strings"
	"time"
	"unicode"

	"miyar.app/server/internal/turkish"
)

// westernToTurkish holds the six letters in which the Western and Turkish code pages differ. Bank
// systems often label Turkish text as Western, which turns "Açıklama" into "Açýklama".
var westernToTurkish = map[rune]rune{'Ð': 'Ğ', 'ð': 'ğ', 'Ý': 'İ', 'ý': 'ı', 'Þ': 'Ş', 'þ': 'ş'}

// builder collects the cells of a file's sheets within the file's limits.
type builder struct {
	sheets     []Sheet
	cellsByRow map[int][]string
	rowCount   int
	cellCount  int
	// textLength counts a shared string at each use.
	textLength int
}

func newBuilder() *builder { return &builder{cellsByRow: map[int][]string{}} }

// setCell stores a value of the current sheet. Both indexes count from 0.
func (b *builder) setCell(rowIndex, columnIndex int, text string) error {
	if b.textLength += len(text); b.textLength > MaxDecompressedBytes {
		return ErrTooLarge
	}
	if text = CleanText(text); text == "" || columnIndex >= maxColumnCount {
		return nil
	}
	cells, exists := b.cellsByRow[rowIndex]
	if !exists {
		b.rowCount++
	}
	if missingCount := columnIndex + 1 - len(cells); missingCount > 0 {
		b.cellCount += missingCount
		cells = append(cells, make([]string, missingCount)...)
		b.cellsByRow[rowIndex] = cells
	}
	cells[columnIndex] = text
	if b.rowCount > maxRowCount || b.cellCount > maxCellCount {
		return ErrTooLarge
	}
	return nil
}

func (b *builder) setRow(rowIndex int, cells []string) error {
	for columnIndex, text := range cells {
		if err := b.setCell(rowIndex, columnIndex, text); err != nil {
			return err
		}
	}
	return nil
}

func (b *builder) finishSheet(epoch time.Time) {
	rows := make([]Row, 0, len(b.cellsByRow))
	for _, rowIndex := range slices.Sorted(maps.Keys(b.cellsByRow)) {
		rows = append(rows, Row{Number: rowIndex + 1, Cells: b.cellsByRow[rowIndex]})
	}
	b.sheets = append(b.sheets, Sheet{Rows: rows, Epoch: epoch})
	b.cellsByRow = map[int][]string{}
}

// CleanText returns a bank's text on one line, with Turkish letters and no control characters.
func CleanText(text string) string {
	return turkish.NormalizeText(strings.Map(func(character rune) rune {
		if unicode.IsControl(character) {
			return ' '
		}
		if character > unicode.MaxASCII && westernToTurkish[character] != 0 {
			return westernToTurkish[character]
		}
		return character
	}, text))
}
