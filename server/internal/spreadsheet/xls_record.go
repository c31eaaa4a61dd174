package spreadsheet

import (
	"encoding/binary"
	"unicode/utf16"
)

const recordHeaderLength = 4

// The flags of a string.
const (
	flagUTF16    = 0x01
	flagPhonetic = 0x04
	flagRichText = 0x08
)

// xlsRecord reads the data of one record together with its Continue records. Reading past the end
// returns zeros and sets isTruncated.
type xlsRecord struct {
	recordType    int
	data          []byte
	continuations [][]byte
	isTruncated   bool
}

func peekRecordType(stream []byte) int {
	if len(stream) < recordHeaderLength {
		return 0
	}
	return int(binary.LittleEndian.Uint16(stream))
}

// cutRecord returns the first record of stream and the bytes that follow it.
func cutRecord(stream []byte) (*xlsRecord, []byte) {
	recordType := peekRecordType(stream)
	var segments [][]byte
	for len(segments) == 0 || peekRecordType(stream) == recordContinue {
		if len(stream) < recordHeaderLength {
			return &xlsRecord{isTruncated: true}, nil
		}
		end := recordHeaderLength + int(binary.LittleEndian.Uint16(stream[2:]))
		if end > len(stream) {
			return &xlsRecord{isTruncated: true}, nil
		}
		segments, stream = append(segments, stream[recordHeaderLength:end]), stream[end:]
	}
	return &xlsRecord{recordType: recordType, data: segments[0], continuations: segments[1:]}, stream
}

// hasBytes reports whether data remains, moving to the next Continue record if necessary.
func (r *xlsRecord) hasBytes() bool {
	for len(r.data) == 0 && len(r.continuations) > 0 {
		r.data, r.continuations = r.continuations[0], r.continuations[1:]
	}
	return len(r.data) > 0
}

func (r *xlsRecord) readByte() byte {
	if !r.hasBytes() {
		r.isTruncated = true
		return 0
	}
	value := r.data[0]
	r.data = r.data[1:]
	return value
}

func (r *xlsRecord) readBytes(count int) []byte {
	values := make([]byte, count)
	for index := range values {
		values[index] = r.readByte()
	}
	return values
}

func (r *xlsRecord) skipBytes(count int) {
	for ; count > 0 && !r.isTruncated; count-- {
		r.readByte()
	}
}

func (r *xlsRecord) readUint16() int { return int(binary.LittleEndian.Uint16(r.readBytes(2))) }

func (r *xlsRecord) readUint32() uint32 { return binary.LittleEndian.Uint32(r.readBytes(4)) }

// readString reads an XLUnicodeRichExtendedString and drops its formatting.
func (r *xlsRecord) readString() string {
	characterCount, flags := r.readUint16(), r.readByte()
	trailerLength := 0
	if flags&flagRichText != 0 {
		trailerLength += 4 * r.readUint16()
	}
	if flags&flagPhonetic != 0 {
		trailerLength += int(r.readUint32())
	}
	codeUnits := make([]uint16, characterCount)
	for index := range codeUnits {
		// Where a string continues in the next record, that record restates the character width.
		if len(r.data) == 0 {
			flags = r.readByte()
		}
		codeUnits[index] = uint16(r.readByte())
		if flags&flagUTF16 != 0 {
			codeUnits[index] |= uint16(r.readByte()) << 8
		}
	}
	r.skipBytes(trailerLength)
	return string(utf16.Decode(codeUnits))
}
