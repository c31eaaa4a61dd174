package listfile

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"regexp"
	"strings"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
)

const (
	ofacEndOfFile = "\x1a"
	ofacNull      = "-0-"
)

// ofacFile describes one file of the list. The first column of each is the entry's number.
type ofacFile struct {
	name        string
	columnCount int
	applyRow    func(entity *api.SanctionsEntity, cells []string)
}

var ofacFiles = []ofacFile{
	{"sdn.csv", 12, func(entity *api.SanctionsEntity, cells []string) {
		entity.Name = cells[1]
		entity.Type = lo.ValueOr(ofacTypes, cells[2], api.SanctionsEntityTypeUnknown)
		entity.Programs = strings.Split(cells[3], "] [")
		entity.Remarks = cells[11]
	}},
	{"alt.csv", 5, func(entity *api.SanctionsEntity, cells []string) {
		entity.Aliases = append(entity.Aliases, cells[3])
	}},
	{"add.csv", 6, func(entity *api.SanctionsEntity, cells []string) {
		entity.Addresses = append(entity.Addresses, newAddress(cells[4], cells[2], cells[3]))
	}},
	{"sdn_comments.csv", 2, func(entity *api.SanctionsEntity, cells []string) {
		entity.Remarks += cells[1]
	}},
}

// OFACFileNames lists the files that make up the OFAC list.
var OFACFileNames = lo.Map(ofacFiles, func(file ofacFile, _ int) string { return file.name })

var ofacTypes = map[string]api.SanctionsEntityType{
	"":           api.SanctionsEntityTypeCompany,
	"individual": api.SanctionsEntityTypePerson,
	"vessel":     api.SanctionsEntityTypeVessel,
	"aircraft":   api.SanctionsEntityTypeAircraft,
}

var (
	ofacNumberLabel = regexp.MustCompile(`^[^:\d]*(?:[Nn]umber|No\.?|#|ID|Passport|Code|Card|License|Certificate|Registration|Pattern|` +
		`Identification|Identidad|electoral|Nacional|Tributaria|RFC|RTN|SSN|FEIN|MMSI|(?:[A-Z]\.){3,})(?: \([A-Za-z]+\))? `)
	ofacOtherLabel   = regexp.MustCompile(`^(?:Phone|Telephone|Fax|Chinese Commercial)`)
	ofacNumberSuffix = regexp.MustCompile(` (?:\(|issued|expires).*`)
)

func parseOFAC(files Files) ([]*api.SanctionsEntity, error) {
	set := newEntitySet()
	for _, file := range ofacFiles {
		rows, err := readOFACRows(files, file)
		if err != nil {
			return nil, err
		}
		for _, cells := range rows {
			file.applyRow(set.ensureEntity(cells[0]), lo.Map(cells, func(cell string, _ int) string {
				return lo.Ternary(strings.TrimSpace(cell) == ofacNull, "", cell)
			}))
		}
	}
	for _, entity := range set.entities {
		if entity.Name == "" {
			return nil, fmt.Errorf("sdn.csv lacks entry %s, which another file refers to", entity.ID)
		}
		for remark := range strings.SplitSeq(strings.TrimSuffix(entity.Remarks, "."), "; ") {
			applyOFACRemark(entity, strings.TrimPrefix(remark, "alt. "))
		}
	}
	return set.entities, nil
}

func readOFACRows(files Files, file ofacFile) ([][]string, error) {
	content, err := files.getContent(file.name)
	if err != nil {
		return nil, err
	}
	content, isComplete := bytes.CutSuffix(bytes.TrimSpace(content), []byte(ofacEndOfFile))
	if !isComplete {
		return nil, fmt.Errorf("file %s is empty or truncated: it lacks the final byte 0x1A", file.name)
	}
	reader := csv.NewReader(bytes.NewReader(content))
	reader.FieldsPerRecord, reader.LazyQuotes = file.columnCount, true
	rows, err := reader.ReadAll()
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", file.name, err)
	}
	return rows, nil
}

// applyOFACRemark reads the values that OFAC publishes only as remarks.
func applyOFACRemark(entity *api.SanctionsEntity, remark string) {
	switch label, value, _ := strings.Cut(remark, " "); label {
	case "DOB":
		entity.BirthDates = append(entity.BirthDates, extractBirthDates(value)...)
	case "a.k.a.", "f.k.a.", "n.k.a.":
		entity.WeakAliases = append(entity.WeakAliases, strings.Trim(value, "'"))
	case "nationality", "citizen":
		entity.Nationalities = append(entity.Nationalities, value)
	default:
		entity.Identifiers = append(entity.Identifiers, extractOFACIdentifiers(remark)...)
	}
}

// extractOFACIdentifiers reads a remark such as "Passport U1234567 (Turkey) expires 01 Jan 2030".
func extractOFACIdentifiers(remark string) []api.SanctionsIdentifier {
	label := ofacNumberLabel.FindString(remark)
	if label == "" || ofacOtherLabel.MatchString(label) {
		return nil
	}
	value := strings.TrimPrefix(remark, label)
	return extractIdentifiers(ofacNumberSuffix.ReplaceAllString(value, ""), parenthesesPattern.FindString(value))
}
