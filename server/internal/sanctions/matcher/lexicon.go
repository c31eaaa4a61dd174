package matcher

import (
	"embed"
	"strings"

	"github.com/samber/lo"
)

//go:embed lexicon/*.txt
var lexiconFiles embed.FS

// lexicon maps a folded word to its group: the first word of its line.
type lexicon map[string]string

var (
	nameVariants    = loadLexicon("name_variants")
	commonNames     = loadLexicon("common_names")
	nameParticles   = loadLexicon("name_particles")
	legalForms      = loadLexicon("legal_forms")
	tradeWords      = loadLexicon("trade_words")
	addressKeywords = loadLexicon("address_keywords")
)

func loadLexicon(name string) lexicon {
	groups := lexicon{}
	for line := range strings.Lines(string(lo.Must(lexiconFiles.ReadFile("lexicon/" + name + ".txt")))) {
		if strings.HasPrefix(line, "#") {
			continue
		}
		words := splitWords(line)
		for _, word := range words {
			groups[word] = words[0]
		}
	}
	return groups
}

func (l lexicon) hasWord(word string) bool { return l[word] != "" }
