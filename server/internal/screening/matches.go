package screening

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"slices"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/sanctions"
	"miyar.app/server/internal/turkish"
)

// minUnsupportedScore is the score that a name needs when the entry has no birth date to support it.
const minUnsupportedScore = 0.9

// findMatches returns the entries that could be the customer, without decisions.
func findMatches(snapshot sanctions.Snapshot, identity api.Identity) []api.ScreeningMatch {
	searches := []api.SanctionsTerms{
		{IDNumber: identity.NationalID},
		{IDNumber: &identity.DocNo},
		{Name: new(identity.LastName + ", " + identity.FirstName)},
	}
	var matches []api.ScreeningMatch
	for _, terms := range searches {
		for _, hit := range snapshot.FindHits(api.SanctionsSearch{Kind: api.SanctionsSearchKindPerson, Terms: terms}) {
			birthDate := compareBirthDates(identity.BirthDate.Time, hit.Entity.BirthDates)
			if isPlausible(identity, hit, birthDate) {
				matches = append(matches, api.ScreeningMatch{
					ID: computeMatchID(identity, hit), Hit: hit, BirthDate: birthDate, IsActive: true, Decisions: []api.ScreeningDecision{},
				})
			}
		}
	}
	return lo.UniqBy(matches, func(match api.ScreeningMatch) string { return match.ID })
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
