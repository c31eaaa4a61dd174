package listfile_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/sanctions/listfile"
)

const (
	unFile = `<CONSOLIDATED_LIST><INDIVIDUALS><INDIVIDUAL>
		<REFERENCE_NUMBER>XXi.001</REFERENCE_NUMBER><FIRST_NAME>IVAN</FIRST_NAME><SECOND_NAME>PRIMEROV</SECOND_NAME>
		<UN_LIST_TYPE>SAMPLE</UN_LIST_TYPE><NATIONALITY><VALUE>Russian Federation</VALUE></NATIONALITY>
		<INDIVIDUAL_ALIAS><QUALITY>Good</QUALITY><ALIAS_NAME>John Sample</ALIAS_NAME></INDIVIDUAL_ALIAS>
		<INDIVIDUAL_ALIAS><QUALITY>Low</QUALITY><ALIAS_NAME>Vanya</ALIAS_NAME></INDIVIDUAL_ALIAS>
		<INDIVIDUAL_ADDRESS><STREET>1 Sample St</STREET><CITY>Omsk</CITY><COUNTRY>Russia</COUNTRY></INDIVIDUAL_ADDRESS>
		<INDIVIDUAL_DATE_OF_BIRTH><DATE>1971-03-04</DATE></INDIVIDUAL_DATE_OF_BIRTH>
		<INDIVIDUAL_DATE_OF_BIRTH><FROM_YEAR>1972</FROM_YEAR><TO_YEAR>1974</TO_YEAR></INDIVIDUAL_DATE_OF_BIRTH>
		<INDIVIDUAL_DOCUMENT><NUMBER>N0012345</NUMBER><ISSUING_COUNTRY>Russia</ISSUING_COUNTRY></INDIVIDUAL_DOCUMENT>
		</INDIVIDUAL></INDIVIDUALS></CONSOLIDATED_LIST>`

	euFile = "\ufefffileGenerationDate;Entity_LogicalId;Entity_SubjectType;Entity_Remark;Entity_Regulation_Programme;" +
		"NameAlias_WholeName;NameAlias_NameLanguage;Address_Street;Address_Place;Address_ZipCode;Address_City;Address_Region;Address_CountryIso2Code;" +
		"BirthDate_BirthDate;BirthDate_Year;BirthDate_YearRangeFrom;BirthDate_YearRangeTo;" +
		"Identification_Number;Identification_CountryIso2Code;Citizenship_CountryIso2Code\r\n" +
		"01/01/2027;13;P;;SAMPLE;Иван Примеров;;1 Sample St;;;Omsk;;RU;1971-03-04;1971;;;;;\r\n" +
		"01/01/2027;13;P;;SAMPLE;Iwan Primerow;DE;;;;;;;;1350;;;;;\r\n" +
		"01/01/2027;13;P;;SAMPLE;Ivan Primerov;;;;;;;;;;1972;1974;N0012345 (passport) (valid to 2030);RU;RU\r\n"

	ukFile = "Report Date: 01-Jan-2027\r\n" +
		"Unique ID,Name 6,Name 1,Name 2,Name 3,Name 4,Name 5,Name type,Alias strength,Name non-latin script,Regime Name," +
		"Designation Type,Other Information,Address Line 1,Address Line 2,Address Line 3,Address Line 4,Address Line 5," +
		"Address Line 6,Address Postal Code,Address Country,D.O.B,Nationality(/ies),National Identifier number," +
		"Passport number,Business registration number (s),IMO number\r\n" +
		"XXX0001,Vanya,,,,,,Alias,Low quality a.k.a,,SAMPLE,Individual,,,,,,,,,,04/03/1971,Russia,,,,\r\n" +
		"XXX0001,PRIMEROV,Ivan,,,,,Primary Name,,,SAMPLE,Individual,,1 Sample St,,,,,Omsk,,Russia,dd/mm/1972,Russia,,N0012345,,\r\n"
)

func newOFACFiles() listfile.Files {
	const endOfFile = "\r\n\x1a"
	return listfile.Files{
		"sdn.csv": []byte(`7,"PRIMEROV, Ivan","individual","SAMPLE] [OTHER",-0- ,-0- ,-0- ,-0- ,-0- ,-0- ,-0- ,` +
			`"DOB 04 Mar 1971; alt. DOB 1972 to 1974; nationality Russia; Phone Number 5550100; Executive Order 13224; Passp"` + endOfFile),
		"sdn_comments.csv": []byte(`7,"ort N0012345 (Russia) expires 01 Jan 2030; a.k.a. 'Vanya'."` + endOfFile),
		"alt.csv":          []byte(`7,1,"aka","John Sample",-0- ` + endOfFile),
		"add.csv":          []byte(`7,1,"1 Sample St","Omsk","Russia",-0- ` + "\r\n7,2,-0- ,-0- ,-0- ,-0- " + endOfFile),
	}
}

// newExpectedPerson returns the values that the sample files have in common.
func newExpectedPerson(id, name string) api.SanctionsEntity {
	return api.SanctionsEntity{
		ID: id, Type: api.SanctionsEntityTypePerson, Name: name,
		Aliases: []string{"John Sample"}, WeakAliases: []string{"Vanya"},
		BirthDates: []string{"1971-03-04", "1972/1974"}, Nationalities: []string{"RU"},
		Identifiers: []api.SanctionsIdentifier{{Value: "N0012345", Country: "RU"}},
		Addresses:   []api.SanctionsAddress{{Text: "1 Sample St, Omsk", Country: "RU"}},
		Programs:    []string{"SAMPLE"},
	}
}

func parseOnlyEntity(t *testing.T, list api.SanctionsList, files listfile.Files) api.SanctionsEntity {
	t.Helper()
	entities, err := listfile.ParseList(list, files)
	require.NoError(t, err)
	require.Len(t, entities, 1)
	return entities[0]
}

func TestOFACEntryIsAssembledFromFourFiles(t *testing.T) {
	expected := newExpectedPerson("7", "PRIMEROV, Ivan")
	expected.Programs = []string{"SAMPLE", "OTHER"}

	actual := parseOnlyEntity(t, api.SanctionsListOfac, newOFACFiles())

	actual.Remarks = ""
	assert.Equal(t, expected, actual)
}

func TestUNEntryIsRead(t *testing.T) {
	actual := parseOnlyEntity(t, api.SanctionsListUn, listfile.Files{listfile.UNFileName: []byte(unFile)})

	assert.Equal(t, newExpectedPerson("XXi.001", "IVAN PRIMEROV"), actual)
}

func parseUNPerson(t *testing.T, elements string) api.SanctionsEntity {
	t.Helper()
	content := "<CONSOLIDATED_LIST><INDIVIDUALS><INDIVIDUAL><FIRST_NAME>IVAN</FIRST_NAME>" + elements + "</INDIVIDUAL></INDIVIDUALS></CONSOLIDATED_LIST>"
	return parseOnlyEntity(t, api.SanctionsListUn, listfile.Files{listfile.UNFileName: []byte(content)})
}

func TestUNAliasesInOneElementAreSplit(t *testing.T) {
	actual := parseUNPerson(t, "<INDIVIDUAL_ALIAS><ALIAS_NAME>John Sample; Jon Sampel</ALIAS_NAME></INDIVIDUAL_ALIAS>")

	assert.Equal(t, []string{"John Sample", "Jon Sampel"}, actual.Aliases)
}

func TestUNBirthDateOfAnAliasOrNoteIsRead(t *testing.T) {
	for elements, expected := range map[string][]string{
		"<INDIVIDUAL_ALIAS><DATE_OF_BIRTH>1958-02-22</DATE_OF_BIRTH></INDIVIDUAL_ALIAS>":               {"1958-02-22"},
		"<INDIVIDUAL_ALIAS><NOTE>born in 1955, passport issued 20 Dec. 2003</NOTE></INDIVIDUAL_ALIAS>": {"1955"},
		"<INDIVIDUAL_ALIAS><NOTE>(DPOB - 1977) - Passport expires in 2005</NOTE></INDIVIDUAL_ALIAS>":   {"1977"},
		"<INDIVIDUAL_ALIAS><NOTE>born in Omsk, passport issued in 2003</NOTE></INDIVIDUAL_ALIAS>":      {},
		"<INDIVIDUAL_DATE_OF_BIRTH><NOTE>Between Aug. and Sep. 1977</NOTE></INDIVIDUAL_DATE_OF_BIRTH>": {"1977"},
	} {
		assert.Equal(t, expected, parseUNPerson(t, elements).BirthDates, elements)
	}
}

func TestUNPassportOfAnAliasIsRead(t *testing.T) {
	actual := parseUNPerson(t, "<INDIVIDUAL_ALIAS><NOTE>born in 1955, passport number N001234 issued 20 Dec. 2003</NOTE></INDIVIDUAL_ALIAS>")

	assert.Equal(t, []api.SanctionsIdentifier{{Value: "N001234"}}, actual.Identifiers)
}

func TestNumberAfterALowerCaseSeriesIsRead(t *testing.T) {
	actual := parseUNPerson(t, "<INDIVIDUAL_DOCUMENT><NUMBER>x500123</NUMBER></INDIVIDUAL_DOCUMENT>")

	assert.Equal(t, []api.SanctionsIdentifier{{Value: "x500123"}}, actual.Identifiers)
}

func TestOFACRegistryNumberIsReadUnderEachLabel(t *testing.T) {
	for _, label := range []string{
		"Registration Number", "United Social Credit Code Certificate (USCCC)", "Romanian Tax Registration", "tax identification number",
	} {
		files := newOFACFiles()
		files["sdn_comments.csv"] = []byte(`7,"; ` + label + ` 500123 (Russia)."` + "\r\n\x1a")

		actual := parseOnlyEntity(t, api.SanctionsListOfac, files)

		assert.Equal(t, []api.SanctionsIdentifier{{Value: "500123", Country: "RU"}}, actual.Identifiers, label)
	}
}

func TestEURowsAreGroupedIntoOneEntry(t *testing.T) {
	expected := newExpectedPerson("13", "Ivan Primerov")
	expected.Aliases, expected.WeakAliases = []string{"Иван Примеров", "Iwan Primerow"}, []string{}

	actual := parseOnlyEntity(t, api.SanctionsListEu, listfile.Files{"20270101-full-1_1.csv": []byte(euFile)})

	assert.Equal(t, expected, actual)
}

func TestUKRowsAreGroupedIntoOneEntry(t *testing.T) {
	expected := newExpectedPerson("XXX0001", "PRIMEROV, Ivan")
	expected.Aliases, expected.BirthDates = []string{}, []string{"1971-03-04", "1972"}
	expected.Identifiers = []api.SanctionsIdentifier{{Value: "N0012345"}}

	actual := parseOnlyEntity(t, api.SanctionsListUk, listfile.Files{listfile.UKFileName: []byte(ukFile)})

	assert.Equal(t, expected, actual)
}

func TestEmptyOrTruncatedFileIsRefused(t *testing.T) {
	for list, file := range map[api.SanctionsList]struct{ name, content string }{
		api.SanctionsListUn:    {listfile.UNFileName, unFile},
		api.SanctionsListEu:    {"eu.csv", euFile},
		api.SanctionsListUk:    {listfile.UKFileName, ukFile},
		api.SanctionsListMasak: {"c.csv", string(encodeMASAKCSV("1;CEMAL NUMUNE;;19999999936;;;19.07.1976"))},
	} {
		for _, length := range []int{0, len(file.content) - 20} {
			_, err := listfile.ParseList(list, listfile.Files{file.name: []byte(file.content[:length])})

			assert.Error(t, err, "list %s with %d bytes", list, length)
		}
	}
}

func TestOFACFileCutBetweenRowsIsRefused(t *testing.T) {
	files := newOFACFiles()
	files["alt.csv"] = []byte(strings.TrimSuffix(string(files["alt.csv"]), "\x1a"))

	_, err := listfile.ParseList(api.SanctionsListOfac, files)

	assert.ErrorContains(t, err, "alt.csv is empty or truncated")
}

func TestMissingFileIsNamed(t *testing.T) {
	files := newOFACFiles()
	delete(files, "add.csv")

	_, err := listfile.ParseList(api.SanctionsListOfac, files)

	assert.ErrorContains(t, err, "add.csv is missing")
}

func TestMissingColumnIsNamed(t *testing.T) {
	files := listfile.Files{listfile.UKFileName: []byte(strings.Replace(ukFile, "Unique ID", "Group ID", 1))}

	_, err := listfile.ParseList(api.SanctionsListUk, files)

	assert.ErrorContains(t, err, "Unique ID")
}
