package icao

import (
	"encoding/hex"
	"time"

	"golang.org/x/crypto/cryptobyte"
)

// DataGroups holds raw files by data group number.
type DataGroups map[int][]byte

// The data groups that the app reads.
const (
	MRZGroup             = 1
	PortraitGroup        = 2
	PersonalDetailsGroup = 11
	DocumentDetailsGroup = 12
	PublicKeyGroup       = 15
)

const (
	tagSOD  tag = 0x77
	tagDG1  tag = 0x61
	tagDG2  tag = 0x75
	tagDG11 tag = 0x6B
	tagDG12 tag = 0x6C
	tagDG15 tag = 0x6F

	tagMRZ               tag = 0x5F1F
	tagFullName          tag = 0x5F0E
	tagFullBirthDate     tag = 0x5F2B
	tagIssueDate         tag = 0x5F26
	tagBiometricGroup    tag = 0x7F61
	tagBiometricTemplate tag = 0x7F60
	tagBiometricData     tag = 0x5F2E
)

// Sizes in bytes within an ISO/IEC 19794-5 facial record.
const (
	featurePointCountOffset = 18
	faceAttributesLength    = 14
	featurePointLength      = 8
	imageInformationLength  = 12
)

// ExtractPortrait returns the first image in DG2, or no bytes if the file holds none.
func ExtractPortrait(dg2 []byte) ([]byte, error) {
	value, err := findValue(dg2, tagDG2, tagBiometricGroup, tagBiometricTemplate, tagBiometricData)
	if err != nil || len(value) == 0 {
		return nil, err
	}
	record := cryptobyte.String(value)
	var featurePointCount uint16
	if !record.Skip(featurePointCountOffset) || !record.ReadUint16(&featurePointCount) ||
		!record.Skip(faceAttributesLength+int(featurePointCount)*featurePointLength+imageInformationLength) {
		return nil, newMalformedError("facial record header is truncated")
	}
	return record, nil
}

// findOptionalValue returns nil if the data group or the element is absent.
func (g DataGroups) findOptionalValue(number int, fileTag, elementTag tag) ([]byte, error) {
	file, exists := g[number]
	if !exists {
		return nil, nil
	}
	return findValue(file, fileTag, elementTag)
}

// parseFullDate reads YYYYMMDD, which issuers encode as eight ASCII digits or four BCD bytes.
func parseFullDate(value []byte) (time.Time, bool) {
	const layout, bcdLength = "20060102", 4
	digits := string(value)
	if len(value) == bcdLength {
		digits = hex.EncodeToString(value)
	}
	date, err := time.Parse(layout, digits)
	return date, err == nil
}
