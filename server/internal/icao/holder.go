package icao

import (
	"regexp"
	"strings"
	"time"

	"miyar.app/server/internal/turkish"
)

// Holder is the identity on a Turkish ID card.
type Holder struct {
	NationalID     string
	Surname        string
	GivenNames     string
	DocumentNumber string
	BirthDate      time.Time
	ExpiryDate     time.Time
}

// mrzPattern matches the three TD1 lines of a Turkish card. The national ID is its optional data.
var mrzPattern = regexp.MustCompile(
	`^[A-Z<]{2}TUR(?P<documentNumber>[A-Z0-9<]{9})\d(?P<optionalData>[0-9<]{15})` +
		`(?P<birthDate>\d{6})\d[A-Z<](?P<expiryDate>\d{6})[A-Z0-9<]{16}` +
		`(?P<name>[A-Z<]{30})$`)

var namePattern = regexp.MustCompile(`^[\p{L}\p{M}<' .-]+$`)

// ParseHolder reads DG1, and prefers DG11 for the name and the birth date, because the MRZ has
// neither Turkish letters nor centuries. Without DG11 the birth date is the latest one up to readAt.
func ParseHolder(groups DataGroups, readAt time.Time) (Holder, error) {
	holder, err := parseMRZ(groups[MRZGroup], readAt)
	if err != nil {
		return Holder{}, err
	}
	fullName, err := groups.findOptionalValue(PersonalDetailsGroup, tagDG11, tagFullName)
	if err != nil {
		return Holder{}, err
	}
	if surname, givenNames := splitName(string(fullName)); namePattern.Match(fullName) && surname != "" && givenNames != "" {
		holder.Surname, holder.GivenNames = surname, givenNames
	}
	fullBirthDate, err := groups.findOptionalValue(PersonalDetailsGroup, tagDG11, tagFullBirthDate)
	if birthDate, ok := parseFullDate(fullBirthDate); ok {
		holder.BirthDate = birthDate
	}
	return holder, err
}

// parseMRZ ignores the check digits, since the hash in EF.SOD covers every byte.
func parseMRZ(dg1 []byte, readAt time.Time) (Holder, error) {
	mrz, err := findValue(dg1, tagDG1, tagMRZ)
	if err != nil {
		return Holder{}, err
	}
	match := mrzPattern.FindStringSubmatch(string(mrz))
	if match == nil {
		return Holder{}, newMalformedError("MRZ of %d characters is not that of a Turkish ID card", len(mrz))
	}
	getField := func(name string) string { return strings.Trim(match[mrzPattern.SubexpIndex(name)], "<") }

	birthDate, isBirthDateValid := parseFullDate([]byte("20" + getField("birthDate")))
	expiryDate, isExpiryDateValid := parseFullDate([]byte("20" + getField("expiryDate")))
	if !isBirthDateValid || !isExpiryDateValid {
		return Holder{}, newMalformedError("MRZ has an invalid date")
	}
	if birthDate.After(readAt) {
		birthDate = birthDate.AddDate(-100, 0, 0)
	}
	surname, givenNames := splitName(getField("name"))
	return Holder{
		NationalID:     getField("optionalData"),
		Surname:        surname,
		GivenNames:     givenNames,
		DocumentNumber: getField("documentNumber"),
		BirthDate:      birthDate,
		ExpiryDate:     expiryDate,
	}, nil
}

// splitName reads SURNAME<<GIVEN<NAMES.
func splitName(name string) (surname, givenNames string) {
	surname, givenNames, _ = strings.Cut(name, "<<")
	replaceFillers := func(part string) string { return turkish.NormalizeText(strings.ReplaceAll(part, "<", " ")) }
	return replaceFillers(surname), replaceFillers(givenNames)
}
