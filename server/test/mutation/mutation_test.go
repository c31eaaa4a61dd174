package mutation_test

import (
	"math/rand/v2"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server"
	"miyar.app/server/test/mutation"
)

var schemas = lo.Must(openapi3.NewLoader().LoadFromData(server.OpenAPI)).Components.Schemas

func newGenerator(seed uint64) mutation.Generator {
	return mutation.Generator{Random: rand.New(rand.NewPCG(seed, 0))}
}

func TestMutantsReachTheLimitsOfNestedAndOptionalProperties(t *testing.T) {
	mutants := newGenerator(1).MutateValue(schemas["NewStockBatch"], nil)

	changes := lo.Map(mutants, func(mutant mutation.Mutant[any], _ int) string { return mutant.Change })
	assert.Subset(t, changes, []string{`.rows[0].qty = "1000000"`, ".rows[0].qty is absent", ".rows has 501 equal items", `.allow_negative = "x"`})
}

func TestSeedDeterminesTheMutants(t *testing.T) {
	mutateContact := func(seed uint64) []mutation.Mutant[any] {
		return newGenerator(seed).MutateValue(schemas["NewContact"], nil)
	}
	expected := mutateContact(1)

	assert.Equal(t, expected, mutateContact(1))
	assert.NotEqual(t, expected, mutateContact(2))
}
