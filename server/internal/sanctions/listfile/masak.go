package listfile

import (
	"bytes"
	"encoding/csv"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"path"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/charmap"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/turkish"
)

// Headers vary by part, revision and format, so columns are recognised by their folded text.
var (
	masakNumberHeader      = regexp.MustCompile(`^sira`)
	masakNameHeader        = regexp.MustCompile(`soyad|unvan`)
	masakAliasHeader       = regexp.MustCompile(`diger (isim|ad)|eski ad`)
	masakIdentifierHeader  = regexp.MustCompile(`tckn|pasaport`)
	masakBirthDateHeader   = regexp.MustCompile(`dogum tarihi`)
	masakNationalityHeader = regexp.MustCompile(`uyru[gk]`)
	masakAddressHeader     = regexp.MustCompile(`adres`)
	masakProgramHeader     = regexp.MustCompile(`yaptirim turu|orgut`)
	masakDecisionHeader    = regexp.MustCompile(`karar|gazete`)
)

var (
	masakValueSeparator = regexp.MustCompile(`(?:^|\s)[a-zçğıöşü]\)|;`)
	// A spreadsheet has turned some numbers into scientific notation, which loses their digits.
	masakIdentifierNoise = regexp.MustCompile(`\d[,.]\d+E\+\d+|\b(?:TCKN|[VYG]KN|NO\b|P\.N\b)`)
)

var masakReaders = map[string]func(content []byte) ([][]string, error){
	".csv":  readMASAKCSV,
	".json": readMASAKJSON,
	".xlsx": readMASAKWorkbook,
}

// parseMASAK reads every CSV, JSON and XLSX file. Each holds one of the list's four parts.
func parseMASAK(files Files) ([]*api.SanctionsEntity, error) {
	var entities []*api.SanctionsEntity
	for _, name := range slices.Sorted(maps.Keys(files)) {
		readRows, ok := masakReaders[path.Ext(name)]
		if !ok {
			continue
		}
		rows, err := readRows(files[name])
		if err != nil {
			return nil, fmt.Errorf("file %s is truncated or malformed: %w", name, err)
		}
		part, err := parseMASAKRows(rows)
		if err != nil {
			return nil, fmt.Errorf("file %s: %w", name, err)
		}
		entities = append(entities, part...)
	}
	return entities, nil
}

func readMASAKCSV(content []byte) ([][]string, error) {
	reader := csv.NewReader(charmap.Windows1254.NewDecoder().Reader(bytes.NewReader(content)))
	reader.Comma = ';'
	return reader.ReadAll()
}

func readMASAKWorkbook(content []byte) ([][]string, error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{ShortDatePattern: "yyyy-mm-dd"})
	if err != nil {
		return nil, err
	}
	defer workbook.Close()
	rows, err := workbook.GetRows(workbook.GetSheetName(0))
	rawRows, rawErr := workbook.GetRows(workbook.GetSheetName(0), excelize.Options{RawCellValue: true})
	if err := errors.Join(err, rawErr); err != nil {
		return nil, err
	}
	// A date needs its cell's format, but that format rounds a number of 12 digits or more.
	for rowIndex, cells := range rows {
		for columnIndex, cell := range cells {
			if strings.Contains(cell, "E+") {
				cells[columnIndex] = rawRows[rowIndex][columnIndex]
			}
		}
	}
	return rows, nil
}

func readMASAKJSON(content []byte) ([][]string, error) {
	var response struct {
		RowCount int              `json:"numRows"`
		Data     []map[string]any `json:"data"`
	}
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.UseNumber()
	if err := decoder.Decode(&response); err != nil {
		return nil, err
	}
	if len(response.Data) == 0 || len(response.Data) != response.RowCount {
		return nil, fmt.Errorf("data has %d rows, numRows is %d", len(response.Data), response.RowCount)
	}
	header := slices.Sorted(slices.Values(lo.UniqKeys(response.Data...)))
	rows := [][]string{header}
	for _, record := range response.Data {
		rows = append(rows, lo.Map(header, func(key string, _ int) string {
			return lo.Ternary(record[key] == nil, "", fmt.Sprint(record[key]))
		}))
	}
	return rows, nil
}

func parseMASAKRows(rows [][]string) ([]*api.SanctionsEntity, error) {
	headerIndex := slices.IndexFunc(rows, func(cells []string) bool {
		text := turkish.FoldText(strings.Join(cells, " "))
		return masakNameHeader.MatchString(text) && masakBirthDateHeader.MatchString(text)
	})
	if headerIndex < 0 {
		return nil, errors.New("no header row has the columns ADI SOYADI and DOĞUM TARİHİ; a CSV file must be Windows-1254")
	}
	header := lo.Map(rows[headerIndex], func(cell string, _ int) string { return turkish.FoldText(cell) })
	entities := lo.FilterMap(rows[headerIndex+1:], func(cells []string, _ int) (*api.SanctionsEntity, bool) {
		entity := masakRow{header: header, cells: cells}.buildEntity()
		return entity, len(entity.Aliases) > 0
	})
	if len(entities) == 0 {
		return nil, errNoEntries
	}
	return entities, nil
}

type masakRow struct {
	header, cells []string
}

// listValues returns the values in the matching columns. A cell can enumerate several: "a) … b) …".
func (r masakRow) listValues(headerPattern *regexp.Regexp) []string {
	var values []string
	for index, cell := range lo.Slice(r.cells, 0, len(r.header)) {
		if headerPattern.MatchString(r.header[index]) {
			values = append(values, splitEnumeration(cell)...)
		}
	}
	return lo.Without(normalizeValues(values, strings.TrimSpace), "-")
}

// splitEnumeration also finds a marker with no space before it, which is a ")" that closes nothing.
func splitEnumeration(cell string) []string {
	var spaced []rune
	openCount := 0
	for _, character := range cell {
		switch {
		case character == '(':
			openCount++
		case character == ')' && openCount > 0:
			openCount--
		case character == ')' && len(spaced) > 0:
			spaced = slices.Insert(spaced, len(spaced)-1, ' ')
		}
		spaced = append(spaced, character)
	}
	return masakValueSeparator.Split(string(spaced), -1)
}

func (r masakRow) buildEntity() *api.SanctionsEntity {
	identifierText := masakIdentifierNoise.ReplaceAllString(joinParts(r.listValues(masakIdentifierHeader)...), ",")
	entity := &api.SanctionsEntity{
		ID:            lo.FirstOrEmpty(r.listValues(masakNumberHeader)),
		Type:          api.SanctionsEntityTypeUnknown,
		BirthDates:    extractBirthDates(joinParts(r.listValues(masakBirthDateHeader)...)),
		Identifiers:   extractIdentifiers(identifierText, ""),
		Nationalities: r.listValues(masakNationalityHeader),
		Programs:      r.listValues(masakProgramHeader),
		Remarks:       joinParts(r.listValues(masakDecisionHeader)...),
	}
	for _, name := range r.listValues(masakNameHeader) {
		entity.Aliases = append(entity.Aliases, splitTranslations(name)...)
	}
	for _, aliases := range r.listValues(masakAliasHeader) {
		// A comma or line break separates two aliases or is part of one, so both readings are kept.
		parts := strings.FieldsFunc(aliases, func(character rune) bool { return character == ',' || character == '\n' })
		entity.Aliases = append(entity.Aliases, splitTranslations(aliases)...)
		if len(parts) > 1 {
			entity.WeakAliases = append(entity.WeakAliases, parts...)
		}
	}
	for _, address := range r.listValues(masakAddressHeader) {
		entity.Addresses = append(entity.Addresses, newAddress("", address))
	}
	return entity
}

// splitTranslations turns "TÜRKÇE AD (ENGLISH NAME)" into both names.
func splitTranslations(name string) []string {
	names := []string{parenthesesPattern.ReplaceAllString(name, " ")}
	for _, groups := range parenthesesPattern.FindAllStringSubmatch(name, -1) {
		names = append(names, groups[1])
	}
	return names
}
