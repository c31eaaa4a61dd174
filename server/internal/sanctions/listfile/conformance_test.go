//go:build conformance

package listfile_test

import (
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/turkish"
	"miyar.app/server/test/sanctionsdata"
)

func TestConformanceOfEntryCounts(t *testing.T) {
	for list, expected := range map[api.SanctionsList]map[api.SanctionsEntityType]int{
		api.SanctionsListOfac:  {"person": 7329, "company": 9408, "vessel": 1415, "aircraft": 342},
		api.SanctionsListUn:    {"person": 730, "company": 273},
		api.SanctionsListEu:    {"person": 3619, "company": 970},
		api.SanctionsListMasak: {"unknown": 1435},
	} {
		actual := lo.CountValuesBy(sanctionsdata.LoadEntities(t, list), func(entity api.SanctionsEntity) api.SanctionsEntityType { return entity.Type })

		assert.Equal(t, expected, actual, list)
	}
}

func TestConformanceOfMASAKNationalIDs(t *testing.T) {
	actual := lo.CountBy(sanctionsdata.LoadEntities(t, api.SanctionsListMasak), func(entity api.SanctionsEntity) bool {
		return slices.ContainsFunc(entity.Identifiers, func(identifier api.SanctionsIdentifier) bool { return turkish.IsValidNationalID(identifier.Value) })
	})

	assert.Equal(t, 1329, actual)
}
