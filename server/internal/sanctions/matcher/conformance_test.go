//go:build conformance

package matcher_test

import (
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/sanctions/matcher"
	"miyar.app/server/test/sanctionsdata"
)

// Every third query is held out: do not read its failures while changing the rules.
func TestConformanceOfAccuracy(t *testing.T) {
	index := matcher.NewIndex(api.SanctionsListOfac, sanctionsdata.LoadEntities(t, api.SanctionsListOfac))
	heldOut, tuning := lo.FilterReject(sanctionsdata.LoadQueries(t), func(_ sanctionsdata.Query, position int) bool { return position%3 == 2 })
	findRank := func(query sanctionsdata.Query, _ int) int {
		return slices.Index(listEntityIDs(index.FindHits(query.SanctionsSearch)), query.ExpectedEntityID)
	}
	for name, queries := range map[string][]sanctionsdata.Query{"tuning": tuning, "held out": heldOut} {
		positives, negatives := lo.FilterReject(queries, func(query sanctionsdata.Query, _ int) bool { return query.ExpectedEntityID != "" })

		t.Run(name+" recall", func(t *testing.T) {
			ranks := lo.Map(positives, findRank)
			foundCount := lo.CountBy(ranks, func(rank int) bool { return rank >= 0 && rank < 10 })

			t.Logf("%d positives: %d in the first ten hits, %d first", len(positives), foundCount, lo.Count(ranks, 0))
			assert.GreaterOrEqual(t, float64(foundCount)/float64(len(positives)), 0.97)
		})
		t.Run(name+" false positives", func(t *testing.T) {
			hitCount := lo.CountBy(negatives, func(query sanctionsdata.Query) bool { return len(index.FindHits(query.SanctionsSearch)) > 0 })

			t.Logf("%d negatives: %d with a hit", len(negatives), hitCount)
			assert.LessOrEqual(t, float64(hitCount)/float64(len(negatives)), 0.01)
		})
	}
}
