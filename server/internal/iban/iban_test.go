package iban_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/iban"
)

const officialExample = "TR470000100100000350930001"

func TestIBANIsAcceptedAsPeopleWriteIt(t *testing.T) {
	for _, text := range []string{
		"TR47 0000 1001 0000 0350 9300 01", "tr470000100100000350930001", "IBAN: TR47-0000-1001-0000-0350-9300-01\n",
		"TR47\u00A00000\u00A01001000003509300\u200B01",
	} {
		assert.Equal(t, officialExample, iban.Normalize(text))
	}
}

func TestOfficialExampleIsValid(t *testing.T) {
	assert.True(t, iban.IsValid(officialExample))
}

func TestAnyChangedDigitIsDetected(t *testing.T) {
	for index := 2; index < len(officialExample); index++ {
		changed := []byte(officialExample)
		changed[index] = '0' + (changed[index]-'0'+1)%10

		assert.False(t, iban.IsValid(string(changed)), "index %d", index)
	}
}

func TestForeignIBANIsRejected(t *testing.T) {
	assert.False(t, iban.IsValid("DE89370400440532013000"))
}

func TestIBANIsFoundInFreeText(t *testing.T) {
	actual := iban.FindAll("Hesap: TR47 0000 1001 0000 0350 9300 01 VADESİZ TL")

	assert.Equal(t, []string{officialExample}, actual)
}
