package spreadsheet

import (
	"archive/zip"
	"bytes"
	"io"
	"strings"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"
)

func readXLSX(content []byte) ([]Sheet, error) {
	if err := checkArchiveLimits(content); err != nil {
		return nil, err
	}
	// With equal limits excelize writes no temporary file.
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: MaxDecompressedBytes, UnzipXMLSizeLimit: MaxDecompressedBytes})
	if err != nil {
		return nil, newUnreadableError(err)
	}
	defer workbook.Close()
	properties, err := workbook.GetWorkbookProps()
	if err != nil || workbook.SheetCount == 0 {
		return nil, ErrUnreadable
	}

	cells := newBuilder()
	for _, sheetName := range workbook.GetSheetList() {
		if err := readWorksheet(workbook, sheetName, cells); err != nil {
			return nil, err
		}
		cells.finishSheet(lo.Ternary(lo.FromPtr(properties.Date1904), epoch1904, epoch1900))
	}
	return cells.sheets, nil
}

func readWorksheet(workbook *excelize.File, sheetName string, cells *builder) error {
	rows, err := workbook.Rows(sheetName)
	if err != nil {
		return newUnreadableError(err)
	}
	defer rows.Close()
	for rowIndex := 0; rows.Next(); rowIndex++ {
		values, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return newUnreadableError(err)
		}
		if len(values) > maxColumnCount {
			return ErrTooLarge
		}
		if err := cells.setRow(rowIndex, values); err != nil {
			return err
		}
	}
	if err := rows.Error(); err != nil {
		return newUnreadableError(err)
	}
	return nil
}

// checkArchiveLimits rejects an oversized workbook before its XML is parsed, which takes seconds.
func checkArchiveLimits(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return newUnreadableError(err)
	}
	var byteCount uint64
	for _, entry := range archive.File {
		// archive/zip fails on an entry that is longer than it declares.
		if entry.UncompressedSize64 > MaxDecompressedBytes-byteCount {
			return ErrTooLarge
		}
		byteCount += entry.UncompressedSize64
	}
	for _, entry := range archive.File {
		if !strings.Contains(entry.Name, "worksheets") {
			continue
		}
		rowCount, err := countRowElements(entry)
		if err != nil {
			return newUnreadableError(err)
		}
		if rowCount > maxRowCount {
			return ErrTooLarge
		}
	}
	return nil
}

func countRowElements(entry *zip.File) (int, error) {
	reader, err := entry.Open()
	if err != nil {
		return 0, err
	}
	defer reader.Close()
	markup := make([]byte, entry.UncompressedSize64)
	_, err = io.ReadFull(reader, markup)
	return bytes.Count(markup, []byte("</row>")), err
}
