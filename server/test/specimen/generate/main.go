// Command generate prints testdata/chip-cards.json, the cards of the simulated chip.
package main

import (
	"encoding/json"
	"os"
	"time"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/icao"
	"miyar.app/server/test/specimen"
)

type card struct {
	Holder map[string]string `json:"holder"`
	Files  api.ChipEvidence  `json:"files"`
}

func main() {
	// The holder of the dev camera's default specimen, whose back therefore opens this chip.
	adultHolder := icao.Holder{
		NationalID: "83742456908", Surname: "ALTINTAŞ", GivenNames: "PINAR", DocumentNumber: "A58F69537",
		BirthDate: specimen.NewDate(1984, time.February, 8), ExpiryDate: specimen.NewDate(2035, time.September, 16),
	}
	expiredHolder := specimen.NewHolder()
	expiredHolder.ExpiryDate = specimen.NewDate(2026, time.October, 31)
	childHolder := icao.Holder{
		NationalID: "29079939424", Surname: "ŞAHİN", GivenNames: "ÖYKÜ", DocumentNumber: "A26K88133",
		BirthDate: specimen.NewDate(2015, time.November, 30), ExpiryDate: specimen.NewDate(2034, time.January, 17),
	}
	key := specimen.GetChipKey()
	encoder := json.NewEncoder(os.Stdout)
	encoder.SetIndent("", "  ")
	lo.Must0(encoder.Encode(map[string]any{
		"chipKey": map[string][]byte{"modulus": key.N.Bytes(), "privateExponent": key.D.Bytes()},
		"cards": map[string]card{
			"adult":   issueCard(adultHolder),
			"expired": issueCard(expiredHolder),
			"child":   issueCard(childHolder, icao.PortraitGroup),
		},
	}))
}

func issueCard(holder icao.Holder, omittedGroups ...int) card {
	groups := lo.OmitByKeys(specimen.EncodeDataGroups(holder), omittedGroups)
	sod := specimen.NewSigner(specimen.NewRoot()).SignDataGroups(groups)
	return card{
		Holder: map[string]string{
			"nationalId":     holder.NationalID,
			"surname":        holder.Surname,
			"givenNames":     holder.GivenNames,
			"documentNumber": holder.DocumentNumber,
			"birthDate":      holder.BirthDate.Format(time.DateOnly),
			"expiryDate":     holder.ExpiryDate.Format(time.DateOnly),
		},
		Files: specimen.ConvertToEvidence(icao.Document{SOD: sod, DataGroups: groups}),
	}
}
