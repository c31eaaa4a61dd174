package listfile_test

import (
	"strconv"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/charmap"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/sanctions/listfile"
)

const masakHeader = "SIRA NO;ADI SOYADI ÜNVANI;KULLANDIĞI BİLİNEN DİĞER İSİMLERİ;\"TCKN/\nVKN/GKN\nPASAPORT NO\";UYRUĞU;ANNE ADI;DOĞUM TARİHİ/KURULUŞ\r\n"

func encodeMASAKCSV(rows string) []byte {
	return lo.Must(charmap.Windows1254.NewEncoder().Bytes([]byte(masakHeader + rows)))
}

func parseMASAKRow(t *testing.T, row string) api.SanctionsEntity {
	t.Helper()
	return parseOnlyEntity(t, api.SanctionsListMasak, listfile.Files{"c.csv": encodeMASAKCSV(row)})
}

func TestMASAKCSVKeepsTurkishLetters(t *testing.T) {
	assert.Equal(t, "IŞIL ÖRNEKOĞLU", parseMASAKRow(t, "1;IŞIL ÖRNEKOĞLU;;;;;").Name)
}

func TestMASAKCSVInAnotherEncodingIsRefused(t *testing.T) {
	_, err := listfile.ParseList(api.SanctionsListMasak, listfile.Files{"c.csv": []byte(masakHeader + "1;IŞIL ÖRNEK;;;;;")})

	assert.ErrorContains(t, err, "Windows-1254")
}

func TestMASAKBlankRowIsSkipped(t *testing.T) {
	assert.Equal(t, "2", parseMASAKRow(t, ";-;;;;;\r\n2;CEMAL NUMUNE;;;;;").ID)
}

func TestMASAKNationalIDIsFoundInFreeText(t *testing.T) {
	for _, cell := range []string{
		"19999999936", "19999999936-VKN: 5990000011", "5990000011/19999999936", "TCKN:19999999936   VKN:5990000011",
		"A1234567 (19999999936-VKN: 5990000011)", "19999999936\n5990000011", "19999999936-", "TCKN19999999936", "T.C.19999999936",
	} {
		entity := parseMASAKRow(t, `1;CEMAL NUMUNE;;"`+cell+`";;;`)

		assert.Contains(t, entity.Identifiers, api.SanctionsIdentifier{Value: "19999999936"}, cell)
	}
}

func TestMASAKNumberInScientificNotationIsDropped(t *testing.T) {
	assert.Empty(t, parseMASAKRow(t, "1;CEMAL NUMUNE;;2,02E+11;;;").Identifiers)
}

func TestMASAKBirthDatesAreNormalized(t *testing.T) {
	for cell, expected := range map[string][]string{
		"3.05.1976":                       {"1976-05-03"},
		"9.02.1952-11.05.1956":            {"1952-02-09", "1956-05-11"},
		"a) 26 Mart 1968 b) 15 Ekim 1970": {"1968-03-26", "1970-10-15"},
		"1967-1969":                       {"1967/1969"},
		"3/4/1970":                        {"1970"},
		"l925":                            {},
	} {
		assert.Equal(t, expected, parseMASAKRow(t, "1;CEMAL NUMUNE;;;;;"+cell).BirthDates, cell)
	}
}

func TestMASAKEnumeratedAliasesAreSplit(t *testing.T) {
	entity := parseMASAKRow(t, "1;CEMAL NUMUNE;a) Ebu Misal b) Cemal Taslakc)Jamal Sample;;;;")

	assert.Equal(t, []string{"Ebu Misal", "Cemal Taslak", "Jamal Sample"}, entity.Aliases)
}

func TestMASAKTranslationBecomesAnAlias(t *testing.T) {
	assert.Equal(t, []string{"SAMPLE SHIPPING"}, parseMASAKRow(t, "1;NUMUNE NAKLİYE (SAMPLE SHIPPING);;;;;").Aliases)
}

func TestMASAKJSONIsRead(t *testing.T) {
	content := `{"numRows": 1, "data": [{"sira_no": 7, "ad_soyad_unvan": "CEMAL NUMUNE", "tckn_vkn": "19999999936",
		"uyrugu": "TÜRKİYE CUMHURİYETİ", "diger_uyruk": null, "yaptirim_turu": "İÇ DONDURMA", "anne_adı": "ANNE",
		"dogum_tarihi": "19.07.1976", "diger_adlari": "EBU MİSAL", "karar_sayisi": "07.04.2021/31447"}]}`
	expected := listfile.NormalizeEntity(api.SanctionsEntity{
		ID: "7", Type: api.SanctionsEntityTypeUnknown, Name: "CEMAL NUMUNE", Aliases: []string{"EBU MİSAL"},
		BirthDates: []string{"1976-07-19"}, Nationalities: []string{"TR"}, Identifiers: []api.SanctionsIdentifier{{Value: "19999999936"}},
		Programs: []string{"İÇ DONDURMA"}, Remarks: "07.04.2021/31447",
	})

	assert.Equal(t, expected, parseOnlyEntity(t, api.SanctionsListMasak, listfile.Files{"c.json": []byte(content)}))
}

func TestMASAKJSONWithMissingRowsIsRefused(t *testing.T) {
	content := `{"numRows": 2, "data": [{"ad_soyad_unvan": "CEMAL NUMUNE", "dogum_tarihi": ""}]}`

	_, err := listfile.ParseList(api.SanctionsListMasak, listfile.Files{"c.json": []byte(content)})

	assert.ErrorContains(t, err, "data has 1 rows, numRows is 2")
}

func TestMASAKWorkbookHeaderMayFollowATitle(t *testing.T) {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &[]any{"MALVARLIKLARI DONDURULANLAR"}))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A2", &[]any{"SIRA NO", "AD-SOYAD/ÜNVANI", "DOĞUM TARİHİ"}))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A3", &[]any{1, "CEMAL NUMUNE"}))
	files := listfile.Files{"a.xlsx": lo.Must(workbook.WriteToBuffer()).Bytes()}

	assert.Equal(t, "CEMAL NUMUNE", parseOnlyEntity(t, api.SanctionsListMasak, files).Name)
}

func TestMASAKWorkbookKeepsTheDigitsOfANumericCell(t *testing.T) {
	for _, number := range []int{19999999936, 202000000123} {
		workbook := excelize.NewFile()
		require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &[]any{"AD-SOYAD/ÜNVANI", "TCKN", "DOĞUM TARİHİ"}))
		require.NoError(t, workbook.SetSheetRow("Sheet1", "A2", &[]any{"CEMAL NUMUNE", number}))
		require.NoError(t, workbook.SetCellStyle("Sheet1", "B2", "B2", lo.Must(workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}}))))
		files := listfile.Files{"a.xlsx": lo.Must(workbook.WriteToBuffer()).Bytes()}

		assert.Equal(t, []api.SanctionsIdentifier{{Value: strconv.Itoa(number)}}, parseOnlyEntity(t, api.SanctionsListMasak, files).Identifiers)
	}
}
