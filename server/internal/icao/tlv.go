// Package icao parses and authenticates the chip files of an ICAO 9303 document.
package icao

import (
	"errors"
	"fmt"

	"golang.org/x/crypto/cryptobyte"
)

// ErrMalformed is wrapped by every parsing error. No message holds personal data.
var ErrMalformed = errors.New("malformed chip data")

func newMalformedError(format string, args ...any) error {
	return fmt.Errorf("%w: %s", ErrMalformed, fmt.Sprintf(format, args...))
}

// tag is a BER tag of one or two bytes, which covers every tag of ICAO 9303.
type tag uint16

const (
	multiByteTagMask   = 0x1F
	longLengthFlag     = 0x80
	maxLengthByteCount = 3
)

func readTag(input *cryptobyte.String) (tag, bool) {
	var first, second uint8
	if !input.ReadUint8(&first) {
		return 0, false
	}
	if first&multiByteTagMask != multiByteTagMask {
		return tag(first), true
	}
	ok := input.ReadUint8(&second)
	return tag(first)<<8 | tag(second), ok
}

func readLength(input *cryptobyte.String) (int, bool) {
	var first uint8
	if !input.ReadUint8(&first) {
		return 0, false
	}
	if first < longLengthFlag {
		return int(first), true
	}
	var lengthBytes []byte
	byteCount := int(first - longLengthFlag)
	if byteCount == 0 || byteCount > maxLengthByteCount || !input.ReadBytes(&lengthBytes, byteCount) {
		return 0, false
	}
	length := 0
	for _, lengthByte := range lengthBytes {
		length = length<<8 | int(lengthByte)
	}
	return length, true
}

func readElement(input *cryptobyte.String) (tag, []byte, error) {
	elementTag, ok := readTag(input)
	if !ok {
		return 0, nil, newMalformedError("tag is truncated")
	}
	var value []byte
	if length, ok := readLength(input); !ok || !input.ReadBytes(&value, length) {
		return 0, nil, newMalformedError("length of element %X is invalid", elementTag)
	}
	return elementTag, value, nil
}

// unwrapFile returns the value of a file's outer element.
func unwrapFile(file []byte, expectedTag tag) ([]byte, error) {
	input := cryptobyte.String(file)
	actualTag, value, err := readElement(&input)
	if err == nil && actualTag != expectedTag {
		return nil, newMalformedError("outer tag is %X, expected %X", actualTag, expectedTag)
	}
	return value, err
}

// parseElements returns the first value of each tag in a sequence of elements.
func parseElements(input cryptobyte.String) (map[tag][]byte, error) {
	values := map[tag][]byte{}
	for !input.Empty() {
		elementTag, value, err := readElement(&input)
		if err != nil {
			return nil, err
		}
		if _, exists := values[elementTag]; !exists {
			values[elementTag] = value
		}
	}
	return values, nil
}

// findValue follows a path of nested tags inside a file. It returns nil if one of them is absent.
func findValue(file []byte, fileTag tag, path ...tag) ([]byte, error) {
	value, err := unwrapFile(file, fileTag)
	if err != nil {
		return nil, err
	}
	for _, pathTag := range path {
		values, err := parseElements(value)
		if err != nil {
			return nil, err
		}
		value = values[pathTag]
	}
	return value, nil
}
