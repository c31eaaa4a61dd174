// Package listfile parses the files in which authorities publish their sanctions lists.
package listfile

import (
	"errors"
	"fmt"
	"strings"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/country"
	"miyar.app/server/internal/turkish"
)

// The publishers' file names, in lower case.
const (
	UNFileName = "consolidated.xml"
	UKFileName = "uk-sanctions-list.csv"
)

// Files holds the content of a list's files by lower-case file name.
type Files map[string][]byte

func (f Files) getContent(name string) ([]byte, error) {
	content, ok := f[name]
	if !ok {
		return nil, fmt.Errorf("file %s is missing", name)
	}
	return content, nil
}

var errNoEntries = errors.New("no entries found")

var parsers = map[api.SanctionsList]func(Files) ([]*api.SanctionsEntity, error){
	api.SanctionsListEu:    parseEU,
	api.SanctionsListMasak: parseMASAK,
	api.SanctionsListOfac:  parseOFAC,
	api.SanctionsListUk:    parseUK,
	api.SanctionsListUn:    parseUN,
}

// ParseList returns the entries of a list. A missing, empty or malformed file is an error.
func ParseList(list api.SanctionsList, files Files) ([]api.SanctionsEntity, error) {
	parseFiles, ok := parsers[list]
	if !ok {
		return nil, fmt.Errorf("list %q is not one of masak, un, ofac, eu, uk", list)
	}
	entities, err := parseFiles(files)
	if err == nil && len(entities) == 0 {
		err = errNoEntries
	}
	if err != nil {
		return nil, fmt.Errorf("parse list %s: %w", list, err)
	}
	return lo.Map(entities, func(entity *api.SanctionsEntity, _ int) api.SanctionsEntity { return NormalizeEntity(*entity) }), nil
}

// NormalizeEntity removes blank and repeated values, and leaves no slice nil. An entry without a
// name takes its first alias.
func NormalizeEntity(entity api.SanctionsEntity) api.SanctionsEntity {
	names := normalizeValues(append([]string{entity.Name}, entity.Aliases...), turkish.NormalizeText)
	entity.Name, entity.Aliases = lo.FirstOrEmpty(names), lo.Drop(names, 1)
	entity.WeakAliases = lo.Without(normalizeValues(entity.WeakAliases, turkish.NormalizeText), names...)
	entity.BirthDates = lo.Uniq(entity.BirthDates)
	entity.Nationalities = normalizeValues(entity.Nationalities, country.FindCode)
	entity.Programs = normalizeValues(entity.Programs, turkish.NormalizeText)
	entity.Identifiers = lo.Uniq(entity.Identifiers)
	entity.Addresses = lo.Filter(lo.Uniq(entity.Addresses), func(address api.SanctionsAddress, _ int) bool { return address.Text != "" })
	entity.Remarks = turkish.NormalizeText(entity.Remarks)
	return entity
}

func normalizeValues(values []string, normalizeValue func(string) string) []string {
	return lo.Compact(lo.Uniq(lo.Map(values, func(value string, _ int) string { return normalizeValue(value) })))
}

// joinParts joins the parts of a name or address that are not blank with commas.
func joinParts(parts ...string) string {
	return strings.Join(lo.Compact(lo.Map(parts, func(part string, _ int) string { return turkish.NormalizeText(part) })), ", ")
}

func newAddress(countryName string, parts ...string) api.SanctionsAddress {
	return api.SanctionsAddress{Text: joinParts(parts...), Country: country.FindCode(countryName)}
}

// entitySet collects the entries of a file in which one entry spans several rows.
type entitySet struct {
	entities []*api.SanctionsEntity
	byID     map[string]*api.SanctionsEntity
}

func newEntitySet() *entitySet { return &entitySet{byID: map[string]*api.SanctionsEntity{}} }

func (s *entitySet) ensureEntity(id string) *api.SanctionsEntity {
	if s.byID[id] == nil {
		s.byID[id] = &api.SanctionsEntity{ID: id}
		s.entities = append(s.entities, s.byID[id])
	}
	return s.byID[id]
}
