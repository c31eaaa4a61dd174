// Package spreadsheet reads the cell values of the files that banks offer as "Excel": xlsx, binary
// xls, HTML or XML tables, and delimited text. The content decides the format, never the file name.
package spreadsheet

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/gabriel-vasile/mimetype"
	"github.com/samber/lo"
	"golang.org/x/net/html/charset"
)

// The limits of a file.
const (
	MaxDataRowCount      = 100_000
	MaxDecompressedBytes = 100 << 20
	// MaxTitleRowCount is how many non-empty rows may precede a table's data.
	MaxTitleRowCount = 100

	maxRowCount    = MaxDataRowCount + 2*MaxTitleRowCount
	maxColumnCount = 256
	maxCellCount   = 40 * MaxDataRowCount
)

// The errors of ReadSheets.
var (
	ErrUnreadable = errors.New("file is not a readable spreadsheet")
	ErrPDF        = errors.New("file is a PDF")
	ErrTooLarge   = errors.New("file exceeds the row or decompressed size limit")
)

var (
	epoch1900 = time.Date(1899, time.December, 30, 0, 0, 0, 0, time.UTC)
	epoch1904 = time.Date(1904, time.January, 1, 0, 0, 0, 0, time.UTC)
)

// Row is a row with at least one value. A numeric cell is written with a decimal point.
type Row struct {
	// Number counts from 1, as a spreadsheet program shows it.
	Number int
	Cells  []string
}

// Sheet is one grid of a file.
type Sheet struct {
	Rows []Row
	// Epoch is day 0 of the sheet's serial dates.
	Epoch time.Time
}

// ReadSheets returns the sheets of a file. Delimited text does not declare its delimiter, so it is
// split at the first one for which hasHeader accepts the leading rows.
func ReadSheets(content []byte, hasHeader func([]Row) bool) ([]Sheet, error) {
	mediaType := mimetype.Detect(content).String()
	switch {
	case bytes.HasPrefix(content, []byte("PK\x03\x04")):
		return readXLSX(content)
	case bytes.HasPrefix(content, []byte("\xD0\xCF\x11\xE0")):
		return readXLS(content)
	case mediaType == "application/pdf":
		return nil, ErrPDF
	case len(content) == 0, strings.HasPrefix(mediaType, "image/"):
		return nil, ErrUnreadable
	}

	// The library would decide from the first 1,024 bytes. A byte order mark overrides this label.
	label := lo.Ternary(utf8.Valid(content), "utf-8", "windows-1254")
	decoder, err := charset.NewReader(bytes.NewReader(content), "text/plain; charset="+label)
	if err != nil {
		return nil, newUnreadableError(err)
	}
	text, err := io.ReadAll(decoder)
	if err != nil {
		return nil, newUnreadableError(err)
	}
	if bytes.HasPrefix(bytes.TrimLeft(text, "\uFEFF \t\r\n"), []byte("<")) {
		return readMarkup(text)
	}
	return readDelimited(bytes.TrimPrefix(text, []byte("\uFEFF")), hasHeader)
}

func newUnreadableError(cause error) error { return fmt.Errorf("%w: %w", ErrUnreadable, cause) }
