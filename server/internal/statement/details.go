package statement

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/iban"
	"miyar.app/server/internal/spreadsheet"
	"miyar.app/server/internal/turkish"
)

// Counterparty is the other side of a transfer.
type Counterparty struct {
	Name  string
	IBAN  string
	TaxID string
}

// Details is what a movement's columns and description say about its transfer.
type Details struct {
	Counterparty Counterparty
	Channel      api.TransferChannel
	// Note is the part of the description that the payer wrote.
	Note string
}

const (
	maxDescriptionLength = 1000
	maxValueLength       = 200

	channelWords = `(?:fast|eft|havale|hvl|(?:para )?transferi?)`
)

// descriptionPattern finds the name in one way of composing a description. It matches ASCII text and
// has the group "name", or "sender" and "recipient", and optionally "note".
type descriptionPattern struct {
	// keyword is lower-case text that every match contains. Searching for it is much cheaper.
	keyword    string
	expression *regexp.Regexp
	// isOpenEnded means that nothing delimits the name from a note that follows it.
	isOpenEnded bool
	// needsTransferType marks a shape that card purchases and bills have too.
	needsTransferType bool
}

var descriptionPatterns = []descriptionPattern{
	// note (… sorgu no'lu BANK SENDER hesabından BANK RECIPIENT hesabına …)
	{keyword: "indan ", expression: regexp.MustCompile(
		`(?i)^(?:(?P<note>[^(/]*)[(/])?.*?sorgu (?:no.?lu|numarali) (?P<sender>.+?) (?:hesab|taraf)indan (?P<recipient>.+?) (?:hesab|taraf)ina`)},
	// BANK/IBAN-NAME/note
	{keyword: "tr", expression: regexp.MustCompile(`TR\d{24} ?- ?(?P<name>[^/]+?)(?:(?:/| - )(?P<note>.*))?$`)},
	// NAME*BANK CODE or IBAN*note*…
	{keyword: "*", expression: regexp.MustCompile(`^(?P<name>[^*]+)\*(?:\d{4}|TR\d{24})\*(?P<note>[^*]*)`)},
	// NAME / IBAN / note
	{keyword: "tr", expression: regexp.MustCompile(`^(?P<name>[^-,/]+)[-,/] ?TR\d{24}(?P<note>.*)$`)},
	{keyword: " from ", isOpenEnded: true, expression: regexp.MustCompile(`(?i)` + channelWords + ` from (?P<sender>.+)$`)},
	// CHANNEL-HVL-note-NAME
	{keyword: "-", expression: regexp.MustCompile(`(?i)^(?:cep sube|cep|int|internet|mobil|sube)-` + channelWords + `-(?P<note>.*)-(?P<name>[^-]+)$`)},
	// NAME-note-FAST-…
	{keyword: "-", expression: regexp.MustCompile(`^(?P<name>[^-]+)-(?:(?P<note>.*)-)?(?:FAST|EFT|HVL)(?:-|$)`)},
	// Gönderen: NAME note
	{keyword: "gond", isOpenEnded: true, expression: regexp.MustCompile(`(?i)\bgond(?:eren|erici)?(?: adi?| ad soyad| unvani?)?(?: ?[:.] ?| )(?P<sender>.+?)(?: \d{4}-\D.*)?$`)},
	{keyword: "alici", isOpenEnded: true, expression: regexp.MustCompile(`(?i)\balici(?: adi?| ad soyad| unvani?)? ?: ?(?P<recipient>.+)$`)},
	// GELEN FAST - NAME - note
	{expression: regexp.MustCompile(`(?i)^(?:gelen |giden )?` + channelWords + `(?: gelen| giden)? ?[-,/] ?(?P<name>[^-,/]+)[-,/](?P<note>.*)$`)},
	// NAME tarafından gönderilen …, NAME'den gelen …
	{keyword: "n g", expression: regexp.MustCompile(`(?i)^(?P<sender>.+?)(?: tarafindan| hesabindan|['? ]n?[dt][ae]n) (?:gelen|gonderilen)(?: ` + channelWords + `)?(?P<note>.*)$`)},
	{keyword: " g", expression: regexp.MustCompile(`(?i)^(?P<recipient>.+?)(?: tarafina| hesabina| adina|['?][ny]?[ae]) (?:giden|gonderilen)(?: ` + channelWords + `)?(?P<note>.*)$`)},
	// GELEN EFT NAME note
	{isOpenEnded: true, expression: regexp.MustCompile(`(?i)^(?:\d{4}/\w+-)?(?:gelen |giden )?` + channelWords + `(?: gelen| giden)?[-,/: ]+(?P<name>.+)$`)},
	// QUERY NUMBER-NAME-note
	{expression: regexp.MustCompile(`^(?:\d{4}/\w+-)?\d{5,10}-(?P<name>[^-]+)-(?P<note>.*)$`)},
	// note NAME Bank Mobil Havale
	{keyword: " havale", expression: regexp.MustCompile(`^(?:(?P<note>.*?) )??(?P<name>[A-Z][A-Z. ]+) (?:[A-Z][a-z]+ )*Havale$`)},
	// note*NAME
	{keyword: "*", needsTransferType: true, expression: regexp.MustCompile(`^(?P<note>[^*]*)\*(?P<name>[^*]+)`)},
	// NAME, note
	{needsTransferType: true, expression: regexp.MustCompile(`^(?P<name>.+?)(?:,| - )(?P<note>.*?)(?:,? EFT \(FAST\) sorgu.*)?$`)},
}

var (
	transferTypePattern = regexp.MustCompile(`\b(` + channelWords + `|gelen|giden|para gonder)\b`)
	taxIDLabelPattern   = regexp.MustCompile(`\b(t ?c|tckn|vkn|kimlik|vergi)( no| numarasi)?$`)
	asciiByLetter       = map[rune]rune{
		'ç': 'c', 'ğ': 'g', 'ı': 'i', 'ö': 'o', 'ş': 's', 'ü': 'u',
		'Ç': 'C', 'Ğ': 'G', 'İ': 'I', 'Ö': 'O', 'Ş': 'S', 'Ü': 'U',
	}
)

// CompleteMovement cleans a movement's text and fills its unknown details from the description.
// transactionType is the bank's own label, such as "Gelen Transfer". A doubtful name stays empty.
func CompleteMovement(movement Movement, transactionType string) Movement {
	movement.Description = cleanValue(movement.Description, maxDescriptionLength)
	movement.Reference = cleanValue(movement.Reference, maxValueLength)
	foldedType := turkish.FoldText(transactionType)
	words := strings.Fields(foldedType + " " + turkish.FoldText(movement.Description))
	name, note := findNameAndNote(movement.Description, movement.Amount.IsPositive(), transferTypePattern.MatchString(foldedType))

	given := movement.Counterparty
	movement.Details = Details{
		Channel: findChannel(words),
		Note:    note,
		Counterparty: Counterparty{
			Name:  cmp.Or(cleanValue(given.Name, maxValueLength), name),
			IBAN:  lo.FirstOrEmpty(iban.FindAll(movement.Description + "," + given.IBAN)),
			TaxID: lo.Ternary(turkish.IsValidTaxID(given.TaxID), given.TaxID, findLabelledTaxID(words)),
		},
	}
	return movement
}

func cleanValue(text string, maxLength int) string {
	return fmt.Sprintf("%.*s", maxLength, spreadsheet.CleanText(text))
}

// findChannel prefers FAST, which banks also describe as "EFT (FAST)".
func findChannel(words []string) api.TransferChannel {
	switch {
	case slices.Contains(words, "fast"):
		return api.TransferChannelFast
	case slices.Contains(words, "eft"):
		return api.TransferChannelEft
	case slices.Contains(words, "havale"), slices.Contains(words, "hvl"):
		return api.TransferChannelIntrabank
	default:
		return ""
	}
}

// findLabelledTaxID needs a label, because one query number in ten passes the VKN checksum.
func findLabelledTaxID(words []string) string {
	for index, word := range words {
		if turkish.IsValidTaxID(word) && taxIDLabelPattern.MatchString(strings.Join(words[:index], " ")) {
			return word
		}
	}
	return ""
}

func findNameAndNote(description string, isIncoming, hasTransferType bool) (name, note string) {
	characters := []rune(description)
	text := transliterateToASCII(description)
	lowerText := strings.ToLower(text)
	for _, pattern := range descriptionPatterns {
		if !strings.Contains(lowerText, pattern.keyword) || pattern.needsTransferType && !hasTransferType {
			continue
		}
		offsets := pattern.expression.FindStringSubmatchIndex(text)
		getGroup := func(groupName string) string {
			index := pattern.expression.SubexpIndex(groupName)
			if offsets == nil || index < 0 || offsets[2*index] < 0 {
				return ""
			}
			return strings.TrimSpace(string(characters[offsets[2*index]:offsets[2*index+1]]))
		}
		name = removeBankName(cmp.Or(getGroup("name"), getGroup(lo.Ternary(isIncoming, "sender", "recipient"))))
		note = getGroup("note")
		if pattern.isOpenEnded {
			name, note = splitLeadingName(name)
		}
		if isPlausibleName(name) {
			return name, strings.Trim(note, " -,./:")
		}
	}
	return "", ""
}

// transliterateToASCII replaces each character with one ASCII byte of the same case, so that a byte offset
// in the result is a character index in text.
func transliterateToASCII(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character <= unicode.MaxASCII:
			return character
		case asciiByLetter[character] != 0:
			return asciiByLetter[character]
		case unicode.IsUpper(character):
			return 'X'
		case unicode.IsLetter(character):
			return 'x'
		case unicode.Is(unicode.Dash, character):
			return '-'
		default:
			return '?'
		}
	}, text)
}
