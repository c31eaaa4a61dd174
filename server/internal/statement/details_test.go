package statement_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/statement"
)

func findDetails(amount int64, description, transactionType string) statement.Details {
	return statement.CompleteMovement(statement.Movement{Amount: decimal.NewFromInt(amount), Description: description}, transactionType).Details
}

func TestSenderAndNoteAreFoundInEachDescriptionShape(t *testing.T) {
	for _, description := range []string{
		"GELEN FAST - IŞIL ÖRNEKOĞLU - kolye bedeli",
		"FAST GELEN IŞIL ÖRNEKOĞLU kolye bedeli",
		"EFT: IŞIL ÖRNEKOĞLU kolye bedeli",
		"7777/MBL-6973644-IŞIL ÖRNEKOĞLU-kolye bedeli",
		"Para Transferi, Gönderen: IŞIL ÖRNEKOĞLU, kolye bedeli",
		"Gönd: IŞIL ÖRNEKOĞLU kolye bedeli 0062-Türkiye Garanti Bankası A.Ş. FAST işlemi",
		"IŞIL ÖRNEKOĞLU'DAN GELEN HAVALE - kolye bedeli",
		"IŞIL ÖRNEKOĞLU tarafından gönderilen FAST: kolye bedeli",
		"IŞIL ÖRNEKOĞLU*0010*kolye bedeli*9000000101*FAST",
		"IŞIL ÖRNEKOĞLU-kolye bedeli-FAST-9000201",
		"IŞIL ÖRNEKOĞLU / " + otherIBAN + " / kolye bedeli",
		"Incoming transfer from IŞIL ÖRNEKOĞLU, kolye bedeli",
		"INT-HVL-kolye bedeli-IŞIL ÖRNEKOĞLU",
		"kolye bedeli IŞIL ÖRNEKOĞLU Ziraat Mobil Havale",
		"kolye bedeli (01.12.2026 tarihli 9 sorgu no’lu Akbank T.A.Ş. IŞIL ÖRNEKOĞLU hesabından ÖRNEK KUYUMCULUK hesabına gelen FAST ödemesi)",
	} {
		actual := findDetails(1, description, "")

		assert.Equal(t, []string{"IŞIL ÖRNEKOĞLU", "kolye bedeli"}, []string{actual.Counterparty.Name, actual.Note}, description)
	}
}

func TestUpperCaseNoteIsNotPartOfTheName(t *testing.T) {
	for description, expected := range map[string]string{
		"Gönd: AYŞE NUR ALTIN BİLEZİK BEDELİ":          "AYŞE NUR ALTIN",
		"Gönd: NUMUNE SARRAFİYE LTD. ŞTİ. CARİ MAHSUP": "NUMUNE SARRAFİYE LTD. ŞTİ.",
	} {
		assert.Equal(t, expected, findDetails(1, description, "").Counterparty.Name)
	}
}

func TestOutgoingTransferNamesTheRecipient(t *testing.T) {
	actual := findDetails(-1, "Gönderen: ÖRNEK KUYUMCULUK, Alıcı: Hüseyin Kılıç, hurda", "")

	assert.Equal(t, "Hüseyin Kılıç", actual.Counterparty.Name)
}

func TestDoubtfulNameStaysEmpty(t *testing.T) {
	for _, description := range []string{
		"FAST ÜCRETİ VE BSMV", "EFT MASRAF TAHSİLİ", "EPOS SPOTIFY*PREMIUM ISTANBUL", "GELEN FAST - 11458932 TRANSFER",
		"Gönd: ALİ VELİ DÜĞÜN İÇİN TAKI PARASI", "KREDİ KARTI ÖDEMESİ",
	} {
		assert.Empty(t, findDetails(1, description, "").Counterparty.Name, description)
	}
}

func TestTaxIDIsTakenOnlyWithItsLabel(t *testing.T) {
	for description, expected := range map[string]string{"bilezik T.C. No: 12345678950": "12345678950", "sorgu no 1234567890": ""} {
		assert.Equal(t, expected, findDetails(1, description, "").Counterparty.TaxID)
	}
}

func TestCounterpartyColumnsAreRead(t *testing.T) {
	content := "Tarih;Tutar;Gönderen/Alıcı;Karşı Hesap IBAN;Gönderen/Alıcı VKN\n01.12.2026;5;Işıl Örnekoğlu;" + otherIBAN + ";12345678950"

	actual := parseStatement(t, content).Movements[0].Counterparty

	assert.Equal(t, statement.Counterparty{Name: "Işıl Örnekoğlu", IBAN: otherIBAN, TaxID: "12345678950"}, actual)
}
