package statement_test

import (
	"encoding/json"
	"errors"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/statement"
)

const (
	accountIBAN = "TR090001009999000000000001"
	otherIBAN   = "TR500006209999000000000003"
)

func parseStatement(t *testing.T, content string) statement.Statement {
	t.Helper()
	statements, err := statement.Parse([]byte(content), accountIBAN)
	require.NoError(t, err)
	require.Len(t, statements, 1)
	return statements[0]
}

// summarizeMovements returns "date amount description" for each movement of a file.
func summarizeMovements(t *testing.T, content string) []string {
	t.Helper()
	return lo.Map(parseStatement(t, content).Movements, func(movement statement.Movement, _ int) string {
		return movement.Date.Format(time.DateOnly) + " " + movement.Amount.StringFixed(2) + " " + movement.Description
	})
}

func requireProblem(t *testing.T, content string, expectedCode api.ErrorCode) *problem.Error {
	t.Helper()
	_, err := statement.Parse([]byte(content), accountIBAN)
	actual, ok := errors.AsType[*problem.Error](err)
	require.True(t, ok, "error for %q: %v", content, err)
	require.Equal(t, expectedCode, actual.Code, content)
	return actual
}

type sampleMovement struct {
	Date             string `json:"date"`
	Amount           string `json:"amount"`
	BalanceAfter     string `json:"balance_after"`
	Description      string `json:"description"`
	CounterpartyName string `json:"counterparty_name"`
	CounterpartyIBAN string `json:"counterparty_iban"`
	Reference        string `json:"reference"`
}

func TestSampleStatementsGiveTheirExpectedMovements(t *testing.T) {
	paths := lo.Must(filepath.Glob("testdata/*.expected.json"))
	require.NotEmpty(t, paths)
	for _, path := range paths {
		t.Run(filepath.Base(path), func(t *testing.T) {
			var expected struct {
				File        string           `json:"file"`
				AccountIBAN string           `json:"account_iban"`
				Movements   []sampleMovement `json:"movements"`
			}
			require.NoError(t, json.Unmarshal(lo.Must(os.ReadFile(path)), &expected))

			statements, err := statement.Parse(lo.Must(os.ReadFile("testdata/"+expected.File)), expected.AccountIBAN)

			require.NoError(t, err)
			assert.Equal(t, expected.Movements, lo.Map(statements[0].Movements, func(m statement.Movement, _ int) sampleMovement {
				return sampleMovement{
					m.Date.Format(time.DateOnly), m.Amount.StringFixed(2), m.BalanceAfter.StringFixed(2),
					m.Description, m.Counterparty.Name, m.Counterparty.IBAN, m.Reference,
				}
			}))
		})
	}
}

func TestEveryLayoutGivesTheSameMovements(t *testing.T) {
	for name, content := range map[string]string{
		"direction beside a signed amount":    "Tarih;Saat;Tutar;Bakiye;Borç/Alacak;Açıklama;Fiş/Dekont No\n01.12.2026;10:21;1.250,50;2.250,50;A;kolye;1\n02.12.2026;09:00;-40,00;2.210,50;B;ücret;2",
		"direction beside an unsigned amount": "TRANSACTION DATE,AMOUNT,BALANCE,D/C,NARRATIVE\n01.12.2026 10:21,\"1,250.50\",\"2,250.50\",C,kolye\n02.12.2026 09:00,40.00,\"2,210.50\",D,ücret",
		"direction as the type":               "Tarih;İşlem Türü;Açıklama;Tutar\n01.12.2026;Alacak;kolye;1250,5\n02.12.2026;Borç;ücret;40",
		"direction after the amount":          "Tarih;Açıklama;Tutar\n01.12.2026;kolye;1.250,50 (A)\n02.12.2026;ücret;40,00 B",
		"a column for each direction":         "Hesaba Giriş Tarihi;İşlem Tarihi;Açıklama;Borç;Alacak;Bakiye\n05.12.2026;01.12.2026;kolye;;1.250,50;2.250,50\n05.12.2026;02.12.2026;ücret;40,00;-;2.210,50",
		"negative withdrawals column":         "Tarih;Açıklama;Yatan (TL);Çekilen (TL)\n01.12.2026;kolye;1.250,50;0,00\n02.12.2026;ücret;0,00;-40,00",
		"value date first":                    "Valör;Tarih;İşlem Açıklaması;Tutar (₺);Yeni Bakiye\n03.12.2026;01.12.2026;kolye;+1.250,50 TL;2.250,50 TL\n03.12.2026;02.12.2026;ücret;-40,00 TL;2.210,50 TL",
		"fee column":                          "Tarih;Komisyon Tutarı;Açıklama;Net Tutar\n01.12.2026;1;kolye;1250,5\n02.12.2026;1;ücret;-40",
		"reversal in the debit column":        "Tarih;Açıklama;Borç;Alacak\n01.12.2026;kolye;-1250,5;\n02.12.2026;ücret;40;",
		"dated balance rows":                  "Tarih;Açıklama;Tutar;Bakiye\n30.11.2026;Önceki Dönem Hesap Bakiyesi;;1000\n01.12.2026;kolye;1250,5;2250,5\n02.12.2026;ücret;-40;2210,5",
		"direction in words":                  "Tarih;Açıklama;Giriş/Çıkış;Miktar\n01.12.2026;kolye;Para Girişi;1250,5\n02.12.2026;ücret;Para Çıkışı;40",
		"direction in a transfer type":        "Tarih;İşlem Tipi;Açıklama;Tutar\n01.12.2026;Gelen EFT;kolye;1250,5\n02.12.2026;Giden EFT;ücret;40",
		"refund of an outgoing transfer":      "Tarih;İşlem Tipi;Açıklama;Tutar\n01.12.2026;Giden EFT;kolye;1250,5\n02.12.2026;Giden EFT;ücret;-40",
		"headers without spaces":              "IslemTarihi,Aciklama,IslemTutari\n01.12.2026,kolye,1250.5\n02.12.2026,ücret,-40",
		"newest first":                        "Tarih;Açıklama;Tutar\n02.12.2026;ücret;-40\n01.12.2026;kolye;1250,5",
		"header in two rows":                  "Tarih;Açıklama;Tutar;\n;;Borç;Alacak\n01.12.2026;kolye;;1250,5\n02.12.2026;ücret;40;",
		"header on each page":                 "Tarih;Açıklama;Tutar\n01.12.2026;kolye;1250,5\nSayfa 1/2\nTarih;Açıklama;Tutar\n02.12.2026;ücret;-40",
		"search criteria above":               "Tarih;01.12.2026 - 07.12.2026;Tutar;Tümü\nTarih;Açıklama;Tutar\n01.12.2026;kolye;1250,5\n02.12.2026;ücret;-40",
		"opening balance and total":           "Tarih;Açıklama;Tutar;Bakiye\n01.12.2026;DEVREDEN BAKİYE;1000;1000\n01.12.2026;kolye;1250,5;2250,5\n02.12.2026;ücret;-40;2210,5\n;Genel Toplam;1210,5;\n08.12.2026 10:00",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{"2026-12-01 1250.50 kolye", "2026-12-02 -40.00 ücret"}, summarizeMovements(t, content))
		})
	}
}

func TestBalancesOrderTheMovementsOfOneDay(t *testing.T) {
	actual := summarizeMovements(t, "Tarih;Açıklama;Tutar;Bakiye\n01.12.2026;second;-40;160\n01.12.2026;first;100;200")

	assert.Equal(t, []string{"2026-12-01 100.00 first", "2026-12-01 -40.00 second"}, actual)
}

func TestTimesOrderADayWithoutBalances(t *testing.T) {
	actual := summarizeMovements(t, "Tarih;Açıklama;Tutar\n01.12.2026 14:00;second;-40\n01.12.2026 9:30;first;100")

	assert.Equal(t, []string{"2026-12-01 100.00 first", "2026-12-01 -40.00 second"}, actual)
}

func TestOverdrawnBalanceIsNegative(t *testing.T) {
	actual := parseStatement(t, "Tarih;Tutar;Bakiye;Bakiye B/A\n01.12.2026;-300;200;B").Movements[0]

	assert.Equal(t, "-200", actual.BalanceAfter.String())
}

func TestMissingRowIsCountedAsABalanceGap(t *testing.T) {
	actual := parseStatement(t, "Tarih;Tutar;Bakiye\n01.12.2026;100;200\n03.12.2026;100;275")

	assert.Equal(t, 1, actual.BalanceGapCount)
}

func TestOnlyTheAccountsOwnSheetIsRead(t *testing.T) {
	workbook := excelize.NewFile()
	for amount, sheetIBAN := range map[int]string{1: otherIBAN, 2: accountIBAN} {
		lo.Must(workbook.NewSheet(sheetIBAN))
		require.NoError(t, workbook.SetSheetRow(sheetIBAN, "A1", &[]any{"IBAN", sheetIBAN}))
		require.NoError(t, workbook.SetSheetRow(sheetIBAN, "A2", &[]any{"Tarih", "Tutar", "Açıklama"}))
		require.NoError(t, workbook.SetSheetRow(sheetIBAN, "A3", &[]any{time.Date(2026, time.December, 1, 23, 0, 0, 0, time.UTC), amount, "faiz"}))
	}

	assert.Equal(t, []string{"2026-12-01 2.00 faiz"}, summarizeMovements(t, lo.Must(workbook.WriteToBuffer()).String()))
}

func TestRejectedFileNamesItsCause(t *testing.T) {
	for content, expectedCode := range map[string]api.ErrorCode{
		"":                     api.ErrorCodeStatementUnreadable,
		"PK\x03\x04truncated":  api.ErrorCodeStatementUnreadable,
		"%PDF-1.7\n":           api.ErrorCodeStatementIsPdf,
		"Ad;Telefon\nAyşe;532": api.ErrorCodeStatementHeaderMissing,

		"IBAN;" + otherIBAN + "\nTarih;Tutar\n01.12.2026;5":               api.ErrorCodeStatementOtherAccount,
		"Tarih;Tutar\n01.12.2026;5\nIBAN;" + otherIBAN + "\n01.12.2026;6": api.ErrorCodeStatementOtherAccount,
		"Döviz Cinsi;USD\nTarih;Tutar\n01.12.2026;5":                      api.ErrorCodeStatementForeignCurrency,
		"Tarih;Tutar;Para Birimi\n01.12.2026;5;EUR":                       api.ErrorCodeStatementForeignCurrency,
		"Tarih;Tutar;Bakiye\n01.12.2026;100;200\n02.12.2026;40;160":       api.ErrorCodeStatementDirectionUnclear,
		"Tarih;Tutar;B/A\n01.12.2026;100;X":                               api.ErrorCodeStatementDirectionUnclear,
		"Tarih;Açıklama;Tutar\n31.02.2026;kolye;100":                      api.ErrorCodeStatementDateInvalid,
		"Tarih;Açıklama;Tutar\n;kolye;100":                                api.ErrorCodeStatementDateInvalid,
		"Tarih;Tutar\n12/1/2026;100\n12/2/2026;100":                       api.ErrorCodeStatementDateAmbiguous,
		"Tarih;Açıklama;Tutar\n01.12.2026;kolye;":                         api.ErrorCodeStatementAmountInvalid,
		"Tarih,Tutar\n01.12.2026,1250,50":                                 api.ErrorCodeStatementAmountInvalid,
		"Tarih;Tutar\n01.12.2026;12.50\n02.12.2026;1.234":                 api.ErrorCodeStatementAmountInvalid,
	} {
		assert.NotEmpty(t, requireProblem(t, content, expectedCode).Detail)
	}
}

func TestInvalidCellIsReportedWithItsRow(t *testing.T) {
	actual := requireProblem(t, "Tarih;Tutar\n\n01.12.2026;#DEĞER!", api.ErrorCodeStatementAmountInvalid)

	assert.Equal(t, map[string]any{"row": 3, "value": "#DEĞER!"}, actual.Params)
}
