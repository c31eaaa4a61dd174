package listfile

import (
	"bytes"
	"slices"
	"strings"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
)

var (
	ukGivenNameColumns  = []string{"Name 1", "Name 2", "Name 3", "Name 4", "Name 5"}
	ukIdentifierColumns = []string{"National Identifier number", "Passport number", "Business registration number (s)", "IMO number"}
	ukAddressColumns    = []string{
		"Address Line 1", "Address Line 2", "Address Line 3", "Address Line 4", "Address Line 5", "Address Line 6",
		"Address Postal Code",
	}
	ukColumns = slices.Concat(ukGivenNameColumns, ukIdentifierColumns, ukAddressColumns, []string{
		"Unique ID", "Name 6", "Name type", "Alias strength", "Name non-latin script", "Regime Name",
		"Designation Type", "Other Information", "Address Country", "D.O.B", "Nationality(/ies)",
	})
	ukTypes = map[string]api.SanctionsEntityType{
		"Individual": api.SanctionsEntityTypePerson,
		"Entity":     api.SanctionsEntityTypeCompany,
		"Ship":       api.SanctionsEntityTypeVessel,
	}
)

func parseUK(files Files) ([]*api.SanctionsEntity, error) {
	content, err := files.getContent(UKFileName)
	if err != nil {
		return nil, err
	}
	// A "Report Date" line precedes the header.
	_, table, _ := bytes.Cut(content, []byte("\n"))
	set := newEntitySet()
	err = scanTable(table, ',', ukColumns, func(row tableRow) { applyUKRow(set.ensureEntity(row["Unique ID"]), row) })
	return set.entities, err
}

func applyUKRow(entity *api.SanctionsEntity, row tableRow) {
	entity.Type = lo.ValueOr(ukTypes, row["Designation Type"], api.SanctionsEntityTypeUnknown)
	entity.Remarks = row["Other Information"]
	entity.Programs = append(entity.Programs, row["Regime Name"])
	entity.Nationalities = append(entity.Nationalities, row["Nationality(/ies)"])
	entity.Addresses = append(entity.Addresses, newAddress(row["Address Country"], row.getCells(ukAddressColumns)...))
	entity.Identifiers = append(entity.Identifiers, extractIdentifiers(joinParts(row.getCells(ukIdentifierColumns)...), "")...)
	// This list always writes the day first, like the dotted format.
	entity.BirthDates = append(entity.BirthDates, extractBirthDates(strings.ReplaceAll(row["D.O.B"], "/", "."))...)

	name := joinParts(row["Name 6"], strings.Join(row.getCells(ukGivenNameColumns), " "))
	switch {
	case entity.Name == "" && strings.EqualFold(row["Name type"], "Primary name"):
		entity.Name = name
	case strings.HasPrefix(row["Alias strength"], "Low"):
		entity.WeakAliases = append(entity.WeakAliases, name)
	default:
		entity.Aliases = append(entity.Aliases, name)
	}
	entity.Aliases = append(entity.Aliases, row["Name non-latin script"])
}
