package listfile

import (
	"encoding/xml"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
)

// The list has the birth year and passport of some aliases, and every registry number, only in notes.
var (
	unNoteBirthYear = regexp.MustCompile(`(?:born in|DP?OB)[\s:-]+(\d{4})\b`)
	unNoteNumber    = regexp.MustCompile(`(?i:passport|registration|IMO)\s+(?i:number|no\.):?\s+((?:[A-Z]{1,3} )?\S+)`)
)

type unList struct {
	XMLName     xml.Name  `xml:"CONSOLIDATED_LIST"`
	Individuals []unEntry `xml:"INDIVIDUALS>INDIVIDUAL"`
	Entities    []unEntry `xml:"ENTITIES>ENTITY"`
}

type unEntry struct {
	ReferenceNumber     string        `xml:"REFERENCE_NUMBER"`
	FirstName           string        `xml:"FIRST_NAME"`
	SecondName          string        `xml:"SECOND_NAME"`
	ThirdName           string        `xml:"THIRD_NAME"`
	FourthName          string        `xml:"FOURTH_NAME"`
	OriginalScriptName  string        `xml:"NAME_ORIGINAL_SCRIPT"`
	Program             string        `xml:"UN_LIST_TYPE"`
	Comments            string        `xml:"COMMENTS1"`
	Nationalities       []string      `xml:"NATIONALITY>VALUE"`
	IndividualAliases   []unAlias     `xml:"INDIVIDUAL_ALIAS"`
	EntityAliases       []unAlias     `xml:"ENTITY_ALIAS"`
	IndividualAddresses []unAddress   `xml:"INDIVIDUAL_ADDRESS"`
	EntityAddresses     []unAddress   `xml:"ENTITY_ADDRESS"`
	BirthDates          []unBirthDate `xml:"INDIVIDUAL_DATE_OF_BIRTH"`
	Documents           []unDocument  `xml:"INDIVIDUAL_DOCUMENT"`
}

type unAlias struct {
	// Names holds one name, or several separated by semicolons.
	Names     string `xml:"ALIAS_NAME"`
	Quality   string `xml:"QUALITY"`
	BirthDate string `xml:"DATE_OF_BIRTH"`
	Note      string `xml:"NOTE"`
}

type unAddress struct {
	Street   string `xml:"STREET"`
	City     string `xml:"CITY"`
	Province string `xml:"STATE_PROVINCE"`
	Country  string `xml:"COUNTRY"`
}

type unBirthDate struct {
	Date     string `xml:"DATE"`
	Year     string `xml:"YEAR"`
	FromYear string `xml:"FROM_YEAR"`
	ToYear   string `xml:"TO_YEAR"`
	Note     string `xml:"NOTE"`
}

type unDocument struct {
	Number  string `xml:"NUMBER"`
	Country string `xml:"ISSUING_COUNTRY"`
}

func parseUN(files Files) ([]*api.SanctionsEntity, error) {
	content, err := files.getContent(UNFileName)
	if err != nil {
		return nil, err
	}
	var list unList
	if err := xml.Unmarshal(content, &list); err != nil {
		return nil, fmt.Errorf("file %s is truncated or malformed: %w", UNFileName, err)
	}
	var entities []*api.SanctionsEntity
	for _, entry := range list.Individuals {
		entities = append(entities, entry.buildEntity(api.SanctionsEntityTypePerson))
	}
	for _, entry := range list.Entities {
		entities = append(entities, entry.buildEntity(api.SanctionsEntityTypeCompany))
	}
	return entities, nil
}

func (e unEntry) buildEntity(entityType api.SanctionsEntityType) *api.SanctionsEntity {
	entity := &api.SanctionsEntity{
		ID:            strings.TrimSpace(e.ReferenceNumber),
		Type:          entityType,
		Name:          strings.Join([]string{e.FirstName, e.SecondName, e.ThirdName, e.FourthName}, " "),
		Aliases:       []string{e.OriginalScriptName},
		Nationalities: e.Nationalities,
		Programs:      []string{e.Program},
		Remarks:       e.Comments,
	}
	for _, address := range slices.Concat(e.IndividualAddresses, e.EntityAddresses) {
		entity.Addresses = append(entity.Addresses, newAddress(address.Country, address.Street, address.City, address.Province))
	}
	for _, birth := range e.BirthDates {
		text := lo.CoalesceOrEmpty(birth.Date, birth.Year, birth.FromYear+"-"+birth.ToYear)
		entity.BirthDates = append(entity.BirthDates, extractBirthDates(joinParts(text, birth.Note))...)
	}
	for _, document := range e.Documents {
		entity.Identifiers = append(entity.Identifiers, extractIdentifiers(document.Number, document.Country)...)
	}
	entity.Identifiers = append(entity.Identifiers, extractIdentifiers(joinSubmatches(unNoteNumber, e.Comments), "")...)
	for _, alias := range slices.Concat(e.IndividualAliases, e.EntityAliases) {
		applyUNAlias(entity, alias)
	}
	return entity
}

// applyUNAlias adds the alias's own birth date too. Without it, screening would rule out a customer
// who shows that false identity, as born in another year.
func applyUNAlias(entity *api.SanctionsEntity, alias unAlias) {
	if names := strings.Split(alias.Names, ";"); alias.Quality == "Low" {
		entity.WeakAliases = append(entity.WeakAliases, names...)
	} else {
		entity.Aliases = append(entity.Aliases, names...)
	}
	entity.BirthDates = append(entity.BirthDates, extractBirthDates(joinParts(alias.BirthDate, joinSubmatches(unNoteBirthYear, alias.Note)))...)
	entity.Identifiers = append(entity.Identifiers, extractIdentifiers(joinSubmatches(unNoteNumber, alias.Note), "")...)
}

// joinSubmatches joins the first group of each match of pattern with commas.
func joinSubmatches(pattern *regexp.Regexp, text string) string {
	return joinParts(lo.Map(pattern.FindAllStringSubmatch(text, -1), func(groups []string, _ int) string { return groups[1] })...)
}
