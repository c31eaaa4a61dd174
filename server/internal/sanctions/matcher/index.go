// Package matcher searches the entries of a sanctions list in memory. It does no I/O.
//
// A text is split into words (phrase.go), similar listed words are looked up (vocabulary.go,
// term.go), the words of each candidate are paired (alignment.go), and the pairs are scored by the
// rules for a person, company or address. docs/sanctions.md explains the scores.
package matcher

import (
	"cmp"
	"slices"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
)

// minScore is the lowest score of a hit.
const minScore = 0.8

// Index is immutable and safe for concurrent use.
type Index struct {
	list                          api.SanctionsList
	entities                      []api.SanctionsEntity
	identifiers                   identifierIndex
	persons, companies, addresses *fieldIndex
}

type match struct {
	entityIndex int
	score       float64
	text        string
	reason      api.SanctionsMatchReason
}

// NewIndex indexes the entries of one list.
func NewIndex(list api.SanctionsList, entities []api.SanctionsEntity) *Index {
	var personNames, tradeNames, addresses []listedText
	for entityIndex, entity := range entities {
		if isOfKind(entity, api.SanctionsSearchKindPerson) {
			personNames = append(personNames, listNames(entityIndex, entity)...)
		}
		if isOfKind(entity, api.SanctionsSearchKindCompany) {
			tradeNames = append(tradeNames, listNames(entityIndex, entity)...)
		}
		for _, address := range entity.Addresses {
			addresses = append(addresses, listedText{entityIndex: entityIndex, text: address.Text, country: address.Country})
		}
	}
	return &Index{
		list:        list,
		entities:    entities,
		identifiers: newIdentifierIndex(entities),
		persons:     newFieldIndex(personRules, personNames),
		companies:   newFieldIndex(companyRules, tradeNames),
		addresses:   newFieldIndex(addressRules, addresses),
	}
}

// isOfKind counts vessels and aircraft as companies, and an entry of unknown type as both kinds.
func isOfKind(entity api.SanctionsEntity, kind api.SanctionsSearchKind) bool {
	isPerson := entity.Type == api.SanctionsEntityTypePerson
	return entity.Type == api.SanctionsEntityTypeUnknown || isPerson == (kind == api.SanctionsSearchKindPerson)
}

func listNames(entityIndex int, entity api.SanctionsEntity) []listedText {
	names := []listedText{{entityIndex: entityIndex, text: entity.Name}}
	for _, alias := range entity.Aliases {
		names = append(names, listedText{entityIndex: entityIndex, text: alias})
	}
	for _, alias := range entity.WeakAliases {
		names = append(names, listedText{entityIndex: entityIndex, text: alias, isWeakAlias: true})
	}
	return names
}

// FindHits returns the best match of each matching entry, in the order of SortHits.
func (i *Index) FindHits(search api.SanctionsSearch) []api.SanctionsHit {
	matches := i.findMatches(search)
	slices.SortStableFunc(matches, func(first, second match) int {
		return cmp.Compare(computeRank(second.reason, second.score), computeRank(first.reason, first.score))
	})
	bestMatches := lo.UniqBy(matches, func(found match) int { return found.entityIndex })
	return lo.Map(bestMatches, func(found match, _ int) api.SanctionsHit {
		entity := i.entities[found.entityIndex]
		return api.SanctionsHit{List: i.list, EntityID: entity.ID, Score: found.score, Reason: found.reason, MatchedText: found.text, Entity: entity}
	})
}

func (i *Index) findMatches(search api.SanctionsSearch) []match {
	terms, country := search.Terms, lo.FromPtr(search.Terms.Country)
	findNumber := func(number *string) []match {
		return slices.DeleteFunc(i.identifiers.findMatches(lo.FromPtr(number), country), func(found match) bool {
			return !isOfKind(i.entities[found.entityIndex], search.Kind)
		})
	}
	switch search.Kind {
	case api.SanctionsSearchKindPerson:
		return append(findNumber(terms.IDNumber), i.persons.findMatches(lo.FromPtr(terms.Name), "")...)
	case api.SanctionsSearchKindCompany:
		return append(findNumber(terms.RegistryNumber), i.companies.findMatches(lo.FromPtr(terms.TradeName), "")...)
	default:
		return i.addresses.findMatches(lo.FromPtr(terms.Address), country)
	}
}

// SortHits puts identifier matches first, then higher scores. Equal hits keep their order.
func SortHits(hits []api.SanctionsHit) {
	slices.SortStableFunc(hits, func(first, second api.SanctionsHit) int {
		return cmp.Compare(computeRank(second.Reason, second.Score), computeRank(first.Reason, first.Score))
	})
}

func computeRank(reason api.SanctionsMatchReason, score float64) float64 {
	if reason == api.SanctionsMatchReasonIdentifier {
		return 1 + score
	}
	return score
}
