package icao_test

import (
	"bytes"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/crypto/cryptobyte"
	"golang.org/x/crypto/cryptobyte/asn1"

	"miyar.app/server/internal/icao"
	"miyar.app/server/test/specimen"
)

// encodeIndefinite rewrites the elements on a path of child indexes, and splits the last in two segments.
func encodeIndefinite(element cryptobyte.String, path ...int) []byte {
	var value, child cryptobyte.String
	var tag asn1.Tag
	element.ReadAnyASN1(&value, &tag)
	var children [][]byte
	if len(path) == 0 {
		children = [][]byte{specimen.EncodeElement(int(tag), value[:10]), specimen.EncodeElement(int(tag), value[10:])}
	} else {
		for value.ReadAnyASN1Element(&child, nil) {
			children = append(children, child)
		}
		children[path[0]] = encodeIndefinite(children[path[0]], path[1:]...)
	}
	return slices.Concat([]byte{byte(tag.Constructed()), 0x80}, slices.Concat(children...), []byte{0, 0})
}

// convertToStreamedForm gives EF.SOD indefinite lengths from ContentInfo down to the signed content.
func convertToStreamedForm(sod []byte) []byte {
	const fileHeaderLength = 4
	return specimen.EncodeElement(0x77, encodeIndefinite(sod[fileHeaderLength:], 1, 0, 2, 1, 0))
}

func TestSecurityObjectWithIndefiniteLengthsIsVerified(t *testing.T) {
	document := readGenuineCard()
	document.SOD = convertToStreamedForm(document.SOD)

	assert.Equal(t, icao.Verified, authenticateDocument(document))
}

func TestDeeplyNestedSecurityObjectIsMalformed(t *testing.T) {
	sod := specimen.EncodeElement(0x77, bytes.Repeat([]byte{0x30, 0x80}, 30_000), make([]byte, 60_000))

	assert.Equal(t, icao.SecurityObjectMalformed, authenticateDocument(icao.Document{SOD: sod}))
}
