package listfile

import (
	"fmt"
	"path"
	"slices"
	"strings"
	"unicode"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
)

var (
	euAddressColumns = []string{"Address_Street", "Address_Place", "Address_ZipCode", "Address_City", "Address_Region"}
	euColumns        = slices.Concat(euAddressColumns, []string{
		"Entity_LogicalId", "Entity_SubjectType", "Entity_Remark", "Entity_Regulation_Programme",
		"NameAlias_WholeName", "NameAlias_NameLanguage", "Address_CountryIso2Code", "Citizenship_CountryIso2Code",
		"BirthDate_BirthDate", "BirthDate_Year", "BirthDate_YearRangeFrom", "BirthDate_YearRangeTo",
		"Identification_Number", "Identification_CountryIso2Code",
	})
	euTypes = map[string]api.SanctionsEntityType{"P": api.SanctionsEntityTypePerson, "E": api.SanctionsEntityTypeCompany}
)

// parseEU reads the only CSV file, because the publisher's file name contains its date.
func parseEU(files Files) ([]*api.SanctionsEntity, error) {
	names := lo.Filter(lo.Keys(files), func(name string, _ int) bool { return path.Ext(name) == ".csv" })
	if len(names) != 1 {
		return nil, fmt.Errorf("expected 1 CSV file, found %d", len(names))
	}
	set := newEntitySet()
	err := scanTable(files[names[0]], ';', euColumns, func(row tableRow) {
		applyEURow(set.ensureEntity(row["Entity_LogicalId"]), row)
	})
	return set.entities, err
}

func applyEURow(entity *api.SanctionsEntity, row tableRow) {
	entity.Type = lo.ValueOr(euTypes, row["Entity_SubjectType"], api.SanctionsEntityTypeUnknown)
	entity.Remarks = row["Entity_Remark"]
	entity.Programs = append(entity.Programs, row["Entity_Regulation_Programme"])
	entity.Nationalities = append(entity.Nationalities, row["Citizenship_CountryIso2Code"])
	entity.Addresses = append(entity.Addresses, newAddress(row["Address_CountryIso2Code"], row.getCells(euAddressColumns)...))

	// The list marks no name as primary, so the first one in Latin script that is no translation is used.
	name, language := row["NameAlias_WholeName"], row["NameAlias_NameLanguage"]
	if entity.Name == "" && (language == "" || language == "EN") && !strings.ContainsFunc(name, isNonLatinLetter) {
		entity.Name = name
	}
	entity.Aliases = append(entity.Aliases, name)

	yearRange := row["BirthDate_YearRangeFrom"] + "-" + row["BirthDate_YearRangeTo"]
	birthDate := lo.CoalesceOrEmpty(row["BirthDate_BirthDate"], row["BirthDate_Year"], yearRange)
	entity.BirthDates = append(entity.BirthDates, extractBirthDates(birthDate)...)

	number, _, _ := strings.Cut(row["Identification_Number"], " (")
	entity.Identifiers = append(entity.Identifiers, extractIdentifiers(number, row["Identification_CountryIso2Code"])...)
}

func isNonLatinLetter(character rune) bool {
	return unicode.IsLetter(character) && !unicode.Is(unicode.Latin, character)
}
