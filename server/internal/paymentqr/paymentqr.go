// Package paymentqr parses the QR codes that Turkish banks issue for receiving money (TR Karekod).
package paymentqr

import (
	"errors"
	"fmt"
	"net/url"
	"strconv"
	"strings"
	"time"

	"github.com/shopspring/decimal"

	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/iban"
)

// The errors of Parse.
var (
	ErrUnrecognised = errors.New("payload is not a code for receiving money")
	ErrChecksum     = errors.New("payload has a wrong CRC")
)

const (
	crcLength       = 4
	shortCodeLength = 54
	timeLayout      = "060102150405"
	typeTag         = "01"
	amountTag       = "54"
	crcTag          = "63"
	singleUseType   = "12"
)

// fieldPaths locates the fields whose tags differ between formats.
type fieldPaths struct {
	iban, expiry []string
}

var (
	personToPersonPaths = fieldPaths{iban: []string{"61", "01"}, expiry: []string{"07"}}
	merchantPaths       = fieldPaths{iban: []string{"30", "01"}, expiry: []string{"51", "07"}}
)

// Code is what a payload says about the payment. A field that it lacks has the zero value.
type Code struct {
	IBAN        string
	Amount      decimal.Decimal
	ExpiresAt   time.Time
	IsSingleUse bool
}

// Parse reads a TR Karekod payload, a URL with one in its query, or a bare IBAN.
func Parse(payload string) (Code, error) {
	if value := iban.Normalize(payload); iban.IsValid(value) {
		return Code{IBAN: value}, nil
	}
	address, err := url.Parse(payload)
	if err != nil || address.Scheme != "https" {
		return parseKarekod(payload)
	}
	for _, values := range address.Query() {
		if code, err := parseKarekod(values[0]); !errors.Is(err, ErrUnrecognised) {
			return code, err
		}
	}
	return Code{}, ErrUnrecognised
}

func parseKarekod(payload string) (Code, error) {
	switch {
	case strings.HasPrefix(payload, "7502"):
		return parseFields(payload, personToPersonPaths)
	case strings.HasPrefix(payload, "0002"):
		return parseFields(payload, merchantPaths)
	case isShortCode(payload):
		// A short code holds only a reference that its producer resolves.
		return Code{}, checkCRC(payload)
	default:
		return Code{}, ErrUnrecognised
	}
}

func isShortCode(payload string) bool {
	return len(payload) == shortCodeLength && (payload[:2] == "96" || payload[:2] == "97" || payload[:2] == "99")
}

func parseFields(payload string, paths fieldPaths) (Code, error) {
	if err := checkCRC(payload); err != nil {
		return Code{}, err
	}
	// The CRC is the last field, so finding it shows that every field before it is well formed.
	if findField(payload, crcTag) == "" {
		return Code{}, ErrUnrecognised
	}
	code := Code{IBAN: findField(payload, paths.iban...), IsSingleUse: findField(payload, typeTag) == singleUseType}
	if kurus, err := strconv.ParseInt(findField(payload, amountTag), 10, 64); err == nil {
		code.Amount = decimal.New(kurus, -2)
	}
	if expiresAt, err := time.ParseInLocation(timeLayout, findField(payload, paths.expiry...), clock.Istanbul); err == nil {
		code.ExpiresAt = expiresAt
	}
	return code, nil
}

// findField returns the value at a path of nested tags, or "". A field is a two-digit tag, a
// two-digit length in characters, and the value.
func findField(template string, path ...string) string {
	if len(path) == 0 {
		return template
	}
	tag, nestedPath := path[0], path[1:]
	for rest := []rune(template); len(rest) >= 4; {
		length, err := strconv.Atoi(string(rest[2:4]))
		if err != nil || length < 0 || 4+length > len(rest) {
			break
		}
		if string(rest[:2]) == tag {
			return findField(string(rest[4:4+length]), nestedPath...)
		}
		rest = rest[4+length:]
	}
	return ""
}

func checkCRC(payload string) error {
	content, declaredCRC := payload[:len(payload)-crcLength], payload[len(payload)-crcLength:]
	if !strings.EqualFold(declaredCRC, ComputeCRC(content)) {
		return ErrChecksum
	}
	return nil
}

// ComputeCRC returns the CRC-16/CCITT-FALSE of content's UTF-8 bytes as four hexadecimal digits.
func ComputeCRC(content string) string {
	crc := uint16(0xFFFF)
	for _, value := range []byte(content) {
		crc ^= uint16(value) << 8
		for range 8 {
			if crc&0x8000 != 0 {
				crc = crc<<1 ^ 0x1021
			} else {
				crc <<= 1
			}
		}
	}
	return fmt.Sprintf("%04X", crc)
}
