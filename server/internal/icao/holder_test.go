package icao_test

import (
	"bytes"
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/icao"
	"miyar.app/server/test/specimen"
)

var readAt = specimen.NewDate(2027, time.January, 8)

func parseHolderWithDG11(t *testing.T, elements ...[]byte) icao.Holder {
	t.Helper()
	groups := specimen.EncodeDataGroups(specimen.NewHolder())
	groups[icao.PersonalDetailsGroup] = specimen.EncodeElement(0x6B, elements...)
	holder, err := icao.ParseHolder(groups, readAt)
	require.NoError(t, err)
	return holder
}

func TestHolderKeepsTheTurkishLettersOfDG11(t *testing.T) {
	holder, err := icao.ParseHolder(specimen.EncodeDataGroups(specimen.NewHolder()), readAt)

	require.NoError(t, err)
	assert.Equal(t, specimen.NewHolder(), holder)
}

func TestHolderComesFromTheMRZWithoutDG11(t *testing.T) {
	groups := specimen.EncodeDataGroups(specimen.NewHolder())
	delete(groups, icao.PersonalDetailsGroup)

	actual, err := icao.ParseHolder(groups, readAt)

	require.NoError(t, err)
	expected := specimen.NewHolder()
	expected.Surname, expected.GivenNames = "CIFTCI", "AYSE CAGLA"
	assert.Equal(t, expected, actual)
}

func TestUnusableDG11NameIsIgnored(t *testing.T) {
	for _, name := range []string{"", "AYŞE ÇİFTÇİ", "\xC7IFT\xC7I<<AYSE", "ÇİFTÇİ<<AY\x00ŞE"} {
		assert.Equal(t, "CIFTCI", parseHolderWithDG11(t, specimen.EncodeElement(0x5F0E, []byte(name))).Surname, "name %q", name)
	}
}

func TestDG11GivesTheCenturyOfTheBirthDate(t *testing.T) {
	for _, encoded := range []string{"19251108", "\x19\x25\x11\x08"} {
		holder := parseHolderWithDG11(t, specimen.EncodeElement(0x5F2B, []byte(encoded)))

		assert.Equal(t, specimen.NewDate(1925, time.November, 8), holder.BirthDate, "date %q", encoded)
	}
}

func TestDG11WithTheTagOfDG12IsMalformed(t *testing.T) {
	groups := specimen.EncodeDataGroups(specimen.NewHolder())
	groups[icao.PersonalDetailsGroup][0] = 0x6C

	_, err := icao.ParseHolder(groups, readAt)

	assert.ErrorIs(t, err, icao.ErrMalformed)
}

func TestMRZOfAnotherStateIsRefused(t *testing.T) {
	groups := specimen.EncodeDataGroups(specimen.NewHolder())
	groups[icao.MRZGroup] = bytes.Replace(groups[icao.MRZGroup], []byte("I<TUR"), []byte("I<UTO"), 1)

	_, err := icao.ParseHolder(groups, readAt)

	assert.ErrorIs(t, err, icao.ErrMalformed)
}

func TestDG2WithoutATemplateHasNoPortrait(t *testing.T) {
	portrait, err := icao.ExtractPortrait(specimen.EncodeElement(0x75, specimen.EncodeElement(0x7F61, []byte{2, 1, 0})))

	require.NoError(t, err)
	assert.Empty(t, portrait)
}

func TestCardsOfTheSimulatedChipAreVerifiedUnderTheTestRoot(t *testing.T) {
	content, err := os.ReadFile("../../../testdata/chip-cards.json")
	require.NoError(t, err)
	var file struct {
		Cards map[string]struct{ Files api.ChipEvidence }
	}
	require.NoError(t, json.Unmarshal(content, &file))
	require.NotEmpty(t, file.Cards)

	for name, card := range file.Cards {
		document := readGenuineCard()
		document.SOD = card.Files.Sod
		document.DataGroups = icao.DataGroups{1: card.Files.Dg1, 11: card.Files.Dg11, 12: card.Files.Dg12, 15: card.Files.Dg15}

		assert.Equal(t, icao.Verified, authenticateDocument(document), name)
	}
}
