package screening

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"slices"
	"strings"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/sanctions"
	"miyar.app/server/internal/turkish"
)

// minUnsupportedScore is the score that a name needs when the entry has no birth date to support it.
const minUnsupportedScore = 0.9

// maxCombinedNameCount bounds the searches for one customer.
const maxCombinedNameCount = 3

// findMatches returns the entries that could be the customer, without decisions.
func findMatches(snapshot sanctions.Snapshot, identity api.Identity) []api.ScreeningMatch {
	findHits := func(terms api.SanctionsTerms, _ int) []api.SanctionsHit {
		return snapshot.FindHits(api.SanctionsSearch{Kind: api.SanctionsSearchKindPerson, Terms: terms})
	}
	compareBirthDate := func(hit api.SanctionsHit) api.BirthDateComparison {
		return compareBirthDates(identity.BirthDate.Time, hit.Entity.BirthDates)
	}
	fullTerms := []api.SanctionsTerms{{IDNumber: identity.NationalID}, {IDNumber: &identity.DocNo}, newNameTerms(identity.FirstName, identity.LastName)}
	hits := lo.Filter(lo.FlatMap(fullTerms, findHits), func(hit api.SanctionsHit, _ int) bool {
		return isPlausible(identity, hit, compareBirthDate(hit))
	})
	shortNameHits := lo.Filter(lo.FlatMap(listShortNames(identity), findHits), func(hit api.SanctionsHit, _ int) bool {
		return compareBirthDate(hit) == api.BirthDateComparisonSame
	})

	matches := lo.Map(slices.Concat(hits, shortNameHits), func(hit api.SanctionsHit, _ int) api.ScreeningMatch {
		return api.ScreeningMatch{
			ID: computeMatchID(identity, hit), Hit: hit, BirthDate: compareBirthDate(hit), IsActive: true, Decisions: []api.ScreeningDecision{},
		}
	})
	return lo.UniqBy(matches, func(match api.ScreeningMatch) string { return match.ID })
}

func newNameTerms(firstName, lastName string) api.SanctionsTerms {
	return api.SanctionsTerms{Name: new(firstName + " " + lastName)}
}

// listShortNames pairs each given name with each surname. A list may know only a maiden name.
func listShortNames(identity api.Identity) []api.SanctionsTerms {
	splitNames := func(text string) []string {
		return lo.Slice(strings.Fields(turkish.FoldText(text)), 0, maxCombinedNameCount)
	}
	shortNames := lo.CrossJoinBy2(splitNames(identity.FirstName), splitNames(identity.LastName), newNameTerms)
	if len(shortNames) == 1 {
		return nil
	}
	return shortNames
}

// isPlausible discards the namesakes that the customer's other data rules out.
func isPlausible(identity api.Identity, hit api.SanctionsHit, birthDate api.BirthDateComparison) bool {
	listedIDs := listNationalIDs(hit.Entity)
	switch {
	case slices.Contains(listedIDs, lo.FromPtr(identity.NationalID)), birthDate == api.BirthDateComparisonSame:
		return true
	case identity.NationalID != nil && len(listedIDs) > 0, birthDate == api.BirthDateComparisonDifferent:
		return false
	default:
		return birthDate == api.BirthDateComparisonNear || hit.Score >= minUnsupportedScore
	}
}

func listNationalIDs(entity api.SanctionsEntity) []string {
	return lo.FilterMap(entity.Identifiers, func(identifier api.SanctionsIdentifier, _ int) (string, bool) {
		return identifier.Value, (identifier.Country == "" || identifier.Country == "TR") && turkish.IsValidNationalID(identifier.Value)
	})
}

// computeMatchID hashes what a manager compares, so a decision lapses when any of it changes. It omits
// the entry's ID, because MASAK's is a row number.
func computeMatchID(identity api.Identity, hit api.SanctionsHit) string {
	entity := hit.Entity
	hash := sha256.Sum256(lo.Must(json.Marshal([]any{
		identity.NationalID, identity.FirstName, identity.LastName, identity.BirthDate,
		hit.List, entity.Name, entity.BirthDates, entity.Identifiers,
	})))
	return hex.EncodeToString(hash[:])
}
