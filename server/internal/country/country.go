// Package country resolves country names to ISO 3166-1 alpha-2 codes.
package country

import (
	"strings"
	"sync"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"miyar.app/server/internal/turkish"
)

// otherNames holds the names that sanctions lists use where they differ from CLDR's.
var otherNames = map[string][]string{
	"AE": {"UAE", "BAE"},
	"BS": {"Bahamas, The"},
	"CD": {"Congo, Democratic Republic of the", "Democratic Republic of the Congo", "Congo (Democratic Republic)"},
	"CG": {"Congo, Republic of the"},
	"CZ": {"Czech Republic"},
	"GB": {"UK", "United Kingdom of Great Britain and Northern Ireland", "İngiltere"},
	"GM": {"The Gambia"},
	"HK": {"Hong Kong"},
	"IR": {"Iran (Islamic Republic of)"},
	"KP": {"Korea, North", "Democratic People's Republic of Korea", "Kore Demokratik Halk Cumhuriyeti"},
	"KR": {"Korea, South", "Republic of Korea"},
	"MK": {"North Macedonia", "North Macedonia, The Republic of", "Kuzey Makedonya"},
	"MM": {"Burma", "Myanmar"},
	"MO": {"Macau"},
	"PS": {"Palestinian", "State of Palestine", "West Bank", "Filistin"},
	"RU": {"Russian Federation", "Rusya Federasyonu"},
	"SY": {"Syrian Arab Republic"},
	"TR": {"Türkiye Cumhuriyeti", "T.C."},
	"TZ": {"United Republic of Tanzania"},
	"US": {"United States of America", "ABD"},
	"VG": {"Virgin Islands, British"},
	"VN": {"Viet Nam"},
}

var abbreviationExpander = strings.NewReplacer("&", "and", "St.", "Saint")

var getCodesByName = sync.OnceValue(func() map[string]string {
	codes := map[string]string{}
	for _, region := range language.Supported.Regions() {
		englishName := display.English.Regions().Name(region)
		if !region.IsCountry() || region.Canonicalize() != region || englishName == "" {
			continue
		}
		code := region.String()
		names := []string{code, region.ISO3(), englishName, display.Turkish.Regions().Name(region)}
		for _, name := range append(names, otherNames[code]...) {
			codes[foldName(name)] = code
		}
	}
	delete(codes, "")
	return codes
})

// FindCode returns the code for an ISO code or a Turkish or English name, or "" if it is unknown.
func FindCode(name string) string { return getCodesByName()[foldName(name)] }

func foldName(name string) string { return turkish.FoldText(abbreviationExpander.Replace(name)) }
