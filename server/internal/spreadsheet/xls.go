package spreadsheet

import (
	"bytes"
	"encoding/binary"
	"io"
	"math"
	"strconv"
	"strings"
	"time"

	"github.com/richardlehane/mscfb"
)

// The record types of a BIFF8 workbook that hold values. The format is described in [MS-XLS].
const (
	recordFormula       = 0x0006
	recordEOF           = 0x000A
	recordDate1904      = 0x0022
	recordFilePass      = 0x002F
	recordContinue      = 0x003C
	recordMulRK         = 0x00BD
	recordSharedStrings = 0x00FC
	recordLabelShared   = 0x00FD
	recordNumber        = 0x0203
	recordLabel         = 0x0204
	recordFormulaString = 0x0207
	recordRK            = 0x027E
	recordBOF           = 0x0809

	versionBIFF8 = 0x0600
)

// xlsReader holds the state between the records of a workbook stream.
type xlsReader struct {
	cells         *builder
	sharedStrings []string
	epoch         time.Time
	// depth counts the open substreams. A chart inside a sheet has depth 2.
	depth int
	// The position of the last cell record. A formula's text follows in a record of its own.
	rowIndex, columnIndex int
}

func readXLS(content []byte) ([]Sheet, error) {
	stream, err := readWorkbookStream(content)
	if err != nil {
		return nil, newUnreadableError(err)
	}
	reader := xlsReader{cells: newBuilder(), epoch: epoch1900}
	// Padding may follow the last substream.
	for reader.depth > 0 || peekRecordType(stream) == recordBOF {
		var record *xlsRecord
		record, stream = cutRecord(stream)
		if err := reader.readRecord(record); err != nil {
			return nil, err
		}
		if record.isTruncated {
			return nil, newUnreadableError(io.ErrUnexpectedEOF)
		}
	}
	return reader.cells.sheets, nil
}

func readWorkbookStream(content []byte) ([]byte, error) {
	container, err := mscfb.New(bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	for {
		entry, err := container.Next()
		if err != nil {
			return nil, err
		}
		if strings.EqualFold(entry.Name, "Workbook") {
			return io.ReadAll(io.LimitReader(entry, int64(len(content))))
		}
	}
}

func (r *xlsReader) readRecord(record *xlsRecord) error {
	switch record.recordType {
	case recordBOF:
		r.depth++
		if isFirst := len(r.cells.sheets) == 0; isFirst && record.readUint16() != versionBIFF8 {
			return ErrUnreadable
		}
	case recordEOF:
		if r.depth--; r.depth == 0 {
			r.cells.finishSheet(r.epoch)
		}
	case recordFilePass:
		return ErrUnreadable
	case recordDate1904:
		if record.readUint16() == 1 {
			r.epoch = epoch1904
		}
	case recordSharedStrings:
		record.skipBytes(8) // The two string counts.
		for record.hasBytes() && len(r.sharedStrings) < maxCellCount {
			r.sharedStrings = append(r.sharedStrings, record.readString())
		}
	case recordFormulaString:
		return r.setText(record.readString())
	case recordLabelShared, recordLabel, recordNumber, recordFormula, recordRK, recordMulRK:
		if r.depth == 1 {
			return r.readCell(record)
		}
	}
	return nil
}

func (r *xlsReader) readCell(record *xlsRecord) error {
	r.rowIndex, r.columnIndex = record.readUint16(), record.readUint16()
	record.skipBytes(2) // The format index.
	switch record.recordType {
	case recordLabelShared:
		index := int(record.readUint32())
		if index >= len(r.sharedStrings) {
			return ErrUnreadable
		}
		return r.setText(r.sharedStrings[index])
	case recordLabel:
		return r.setText(record.readString())
	case recordNumber, recordFormula:
		return r.setNumber(math.Float64frombits(binary.LittleEndian.Uint64(record.readBytes(8))))
	case recordRK:
		return r.setNumber(decodeRK(record.readUint32()))
	}
	for ; record.hasBytes(); r.columnIndex++ {
		if err := r.setNumber(decodeRK(record.readUint32())); err != nil {
			return err
		}
		record.skipBytes(2) // The next cell's format index, or the last column index.
	}
	return nil
}

func (r *xlsReader) setText(text string) error {
	return r.cells.setCell(r.rowIndex, r.columnIndex, text)
}

func (r *xlsReader) setNumber(value float64) error {
	// A formula result that is not a number has the bit pattern of a NaN.
	if math.IsNaN(value) {
		return nil
	}
	return r.setText(strconv.FormatFloat(value, 'f', -1, 64))
}

// decodeRK expands a 30-bit number. Bit 1 selects a signed integer over the high bits of a float,
// and bit 0 divides by 100.
func decodeRK(encoded uint32) float64 {
	value := math.Float64frombits(uint64(encoded&^3) << 32)
	if encoded&2 != 0 {
		value = float64(encoded >> 2)
		if isNegative := encoded>>31 == 1; isNegative {
			value -= 1 << 30
		}
	}
	if encoded&1 != 0 {
		value /= 100
	}
	return value
}
