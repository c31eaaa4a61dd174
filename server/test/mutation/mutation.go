// Package mutation derives invalid and extreme values from a valid one and its OpenAPI schema.
package mutation

import (
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
)

const corruptionCount = 8

// Mutant is a valid value with one change.
type Mutant[T any] struct {
	Value T
	// Change describes it for a failure message.
	Change string
}

// Generator returns the same mutants for the same seed.
type Generator struct {
	Random *rand.Rand
}

// MutateValue returns the mutants of a decoded JSON value, at every depth. A nil value is an absent
// optional one, for which a sample is mutated.
func (g Generator) MutateValue(schema *openapi3.SchemaRef, valid any) []Mutant[any] {
	if valid == nil {
		valid = BuildSample(schema.Value)
	}
	mutants := lo.Map(g.listReplacements(schema), func(value any, _ int) Mutant[any] {
		return Mutant[any]{Value: value, Change: fmt.Sprintf(" = %.60q", fmt.Sprint(value))}
	})
	switch value := valid.(type) {
	case map[string]any:
		return append(mutants, g.mutateObject(schema.Value, value)...)
	case []any:
		return append(mutants, g.mutateArray(schema.Value, value)...)
	default:
		return mutants
	}
}

func (g Generator) mutateObject(schema *openapi3.Schema, valid map[string]any) (mutants []Mutant[any]) {
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		if lo.HasKey(valid, name) {
			mutants = append(mutants, Mutant[any]{Value: lo.OmitByKeys(valid, []string{name}), Change: "." + name + " is absent"})
		}
		for _, property := range g.MutateValue(schema.Properties[name], valid[name]) {
			object := lo.Assign(valid, map[string]any{name: property.Value})
			mutants = append(mutants, Mutant[any]{Value: object, Change: "." + name + property.Change})
		}
	}
	return mutants
}

func (g Generator) mutateArray(schema *openapi3.Schema, valid []any) (mutants []Mutant[any]) {
	firstItem := lo.FirstOr(valid, BuildSample(schema.Items.Value))
	for _, itemCount := range append(listBoundaryLengths(schema.MaxItems), 2) {
		mutants = append(mutants, Mutant[any]{
			Value: slices.Repeat([]any{firstItem}, itemCount), Change: fmt.Sprintf(" has %d equal items", itemCount),
		})
	}
	for _, item := range g.MutateValue(schema.Items, firstItem) {
		mutants = append(mutants, Mutant[any]{Value: []any{item.Value}, Change: "[0]" + item.Change})
	}
	return mutants
}

// CorruptBytes returns a non-empty content emptied, doubled, truncated and with single bytes replaced.
func (g Generator) CorruptBytes(content []byte) []Mutant[[]byte] {
	mutants := []Mutant[[]byte]{{Value: []byte{}, Change: " is empty"}, {Value: slices.Repeat(content, 2), Change: " is doubled"}}
	for range corruptionCount {
		offset, corrupted := g.Random.IntN(len(content)), slices.Clone(content)
		corrupted[offset] = byte(g.Random.Uint32() & 0xFF)
		mutants = append(mutants,
			Mutant[[]byte]{Value: content[:offset], Change: fmt.Sprintf(" ends at offset %d", offset)},
			Mutant[[]byte]{Value: corrupted, Change: fmt.Sprintf(" has byte %#x at offset %d", corrupted[offset], offset)})
	}
	return mutants
}
