package icao

import (
	"bytes"

	"golang.org/x/crypto/cryptobyte"
	"golang.org/x/crypto/cryptobyte/asn1"
)

const maxIndefiniteDepth = 16

var endOfContents = []byte{0, 0}

// readAsDER returns the next element with its indefinite lengths made definite. CMS allows them
// outside the signed bytes, and streaming signers write them, but encoding/asn1 accepts only DER.
func readAsDER(input *cryptobyte.String, depth int) ([]byte, bool) {
	if len(*input) < 2 || (*input)[1] != longLengthFlag {
		var element cryptobyte.String
		ok := input.ReadAnyASN1Element(&element, nil)
		return element, ok
	}
	if depth == maxIndefiniteDepth {
		return nil, false
	}
	elementTag := asn1.Tag((*input)[0])
	input.Skip(2)
	// A constructed OCTET STRING holds its value in segments, which DER joins.
	isSegmented := elementTag == asn1.OCTET_STRING.Constructed()
	if isSegmented {
		elementTag = asn1.OCTET_STRING
	}
	var value []byte
	for !bytes.HasPrefix(*input, endOfContents) {
		child, ok := readAsDER(input, depth+1)
		if segment := cryptobyte.String(child); !ok || isSegmented && !segment.ReadASN1Bytes(&child, asn1.OCTET_STRING) {
			return nil, false
		}
		value = append(value, child...)
	}
	input.Skip(len(endOfContents))

	var builder cryptobyte.Builder
	builder.AddASN1(elementTag, func(content *cryptobyte.Builder) { content.AddBytes(value) })
	encoded, err := builder.Bytes()
	return encoded, err == nil
}
