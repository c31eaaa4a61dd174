package spreadsheet_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"math/rand/v2"
	"os"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"miyar.app/server/internal/spreadsheet"
)

const continuedStringsPath = "testdata/continued-strings.xls"

func hasSeveralColumns(rows []spreadsheet.Row) bool { return len(rows) > 0 && len(rows[0].Cells) > 1 }

func readCells(t *testing.T, content []byte) [][]string {
	t.Helper()
	sheets, err := spreadsheet.ReadSheets(content, hasSeveralColumns)
	require.NoError(t, err)
	return lo.Map(lo.LastOrEmpty(sheets).Rows, func(row spreadsheet.Row, _ int) []string { return row.Cells })
}

func compressWorksheet(markup []byte) []byte {
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	lo.Must(lo.Must(writer.Create("xl/worksheets/sheet1.xml")).Write(markup))
	lo.Must0(writer.Close())
	return archive.Bytes()
}

func TestTurkishTextIsReadInEachEncoding(t *testing.T) {
	for name, textEncoding := range map[string]encoding.Encoding{
		"UTF-8":          unicode.UTF8,
		"UTF-8 with BOM": unicode.UTF8BOM,
		"UTF-16":         unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
		"Windows-1254":   charmap.Windows1254,
	} {
		content := lo.Must(textEncoding.NewEncoder().Bytes([]byte("İşlem;Açıklama\r\nIŞIL ÖRNEKOĞLU;yüzüğü\r\n")))

		assert.Equal(t, [][]string{{"İşlem", "Açıklama"}, {"IŞIL ÖRNEKOĞLU", "yüzüğü"}}, readCells(t, content), name)
	}
}

func TestTurkishLettersAfterALongASCIIStartAreKept(t *testing.T) {
	content := append(bytes.Repeat([]byte("a;b\n"), 2000), "IŞIL;yüzüğü\n"...)

	assert.Contains(t, readCells(t, content), []string{"IŞIL", "yüzüğü"})
}

func TestEveryTextFormatGivesTheSameCells(t *testing.T) {
	for name, content := range map[string]string{
		"commas":           "a,b,c\n\"1,5 TL\",,3",
		"tabs":             "a\tb\tc\n1,5 TL\t\t3",
		"carriage returns": "a;b;c\r1,5 TL;;3\r",
		"HTML":             `<table><tr><th>a<th>b<th>c<tr><td colspan="2"><b>1,5</b>&nbsp;<br>TL</td> <td>3</td></table>`,
		"XML Spreadsheet": `<?xml version="1.0"?><Workbook><Styles><Style ss:ID="s"/></Styles><Table>
			<Row><Cell><Data>a</Data></Cell><Cell><Data>b</Data></Cell><Cell><Data>c</Data></Cell></Row>
			<Row><Cell><Data>1,5 TL</Data></Cell><Cell ss:Index="3"><Data>3</Data></Cell></Row></Table></Workbook>`,
	} {
		assert.Equal(t, [][]string{{"a", "b", "c"}, {"1,5 TL", "", "3"}}, readCells(t, []byte(content)), name)
	}
}

func TestUnescapedQuoteDoesNotAbsorbTheNextRow(t *testing.T) {
	actual := readCells(t, []byte("a;b\n1;\"has\" altın\n2;kolye"))

	assert.Equal(t, [][]string{{"a", "b"}, {"1", `"has" altın`}, {"2", "kolye"}}, actual)
}

func TestXLSStringsSpanContinueRecords(t *testing.T) {
	rows := readCells(t, lo.Must(os.ReadFile(continuedStringsPath)))

	require.Len(t, rows, 300)
	for index, cells := range rows {
		prefix := lo.Ternary(index%2 == 1, "Işıl Örnekoğlu ", "plain text ")
		assert.Equal(t, prefix+strconv.Itoa(index)+strings.Repeat(".", 30), cells[0])
	}
}

func TestXLSNumbersKeepSignAndFraction(t *testing.T) {
	rows := readCells(t, lo.Must(os.ReadFile(continuedStringsPath)))

	assert.Equal(t, []string{"-299", "-299.25", "299.001"}, rows[299][1:])
}

func TestDamagedXLSNeverPanics(t *testing.T) {
	original := lo.Must(os.ReadFile(continuedStringsPath))
	random := rand.New(rand.NewPCG(1, 1))
	for attempt := range 300 {
		damaged := slices.Clone(original)
		for range 20 {
			damaged[random.IntN(len(damaged))] = original[random.IntN(len(original))]
		}

		assert.NotPanics(t, func() { _, _ = spreadsheet.ReadSheets(damaged, hasSeveralColumns) }, "attempt %d", attempt)
	}
}

func TestTruncatedXLSIsUnreadable(t *testing.T) {
	content := lo.Must(os.ReadFile(continuedStringsPath))

	_, err := spreadsheet.ReadSheets(content[:len(content)/2], hasSeveralColumns)

	assert.ErrorIs(t, err, spreadsheet.ErrUnreadable)
}

func TestFilesPastALimitAreRefused(t *testing.T) {
	const rowCount = 101_000
	for name, content := range map[string][]byte{
		"CSV rows":          bytes.Repeat([]byte("a;b\n"), rowCount),
		"HTML rows":         fmt.Appendf(nil, "<table>%s", strings.Repeat("<tr><td>a", rowCount)),
		"xlsx rows":         compressWorksheet(bytes.Repeat([]byte("<row></row>"), rowCount)),
		"decompressed size": compressWorksheet(make([]byte, spreadsheet.MaxDecompressedBytes+1)),
	} {
		_, err := spreadsheet.ReadSheets(content, hasSeveralColumns)

		assert.ErrorIs(t, err, spreadsheet.ErrTooLarge, name)
	}
}
