package xlsx_test

import (
	"bytes"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"miyar.app/server/internal/xlsx"
)

const (
	sheetName     = "Özet & İptal"
	cellReference = "A2"
)

func writeAndOpen(t *testing.T, cell xlsx.Cell) *excelize.File {
	t.Helper()
	var content bytes.Buffer
	workbook := xlsx.NewWriter(&content)
	workbook.AddSheet(sheetName, []xlsx.Column{{Title: "Değer", Width: 10}})
	workbook.AddRow(cell)
	require.NoError(t, workbook.Close())
	file, err := excelize.OpenReader(&content)
	require.NoError(t, err)
	return file
}

func TestTextThatLooksLikeAFormulaOrMarkupStaysText(t *testing.T) {
	for _, text := range []string{"=1+1", "+905321112233", "@SUM(A1)", "0123", "<f>1</f> & IŞIK", "_x0041_"} {
		file := writeAndOpen(t, xlsx.NewText(text))

		assert.Equal(t, excelize.CellTypeInlineString, lo.Must(file.GetCellType(sheetName, cellReference)))
		assert.Empty(t, lo.Must(file.GetCellFormula(sheetName, cellReference)))
		assert.Equal(t, text, lo.Must(file.GetCellValue(sheetName, cellReference)))
	}
}

func TestNumbersAndDatesAreShownInTheirFormat(t *testing.T) {
	for expected, cell := range map[string]xlsx.Cell{
		"134,000.50": xlsx.NewMoney(decimal.RequireFromString("134000.5")),
		"12.400":     xlsx.NewGrams(decimal.RequireFromString("12.4")),
		"20%":        xlsx.NewPercentage(decimal.RequireFromString("0.2")),
		"08.01.2027": xlsx.NewDate(time.Date(2027, time.January, 8, 0, 0, 0, 0, time.UTC)),
	} {
		assert.Equal(t, expected, lo.Must(writeAndOpen(t, cell).GetCellValue(sheetName, cellReference)))
	}
}
