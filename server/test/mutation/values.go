package mutation

import (
	"encoding/json"
	"math"
	"regexp"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"
)

const unknownID = "7d444840-9dc0-41d1-b245-5ffdce74fad2"

var (
	valuesOfEachType = []any{nil, true, 1.5, "", "x", []any{}, []any{nil}, map[string]any{}}

	extremeIntegers = []any{
		0, -1, math.MaxInt32, math.MaxInt32 + 1, math.MaxInt64, math.MinInt64, json.Number("9223372036854775808"), json.Number("1e400"),
	}

	unusualTexts = []any{
		" \t\n", "a\x00b", "\xff\xfe", "0", "\u200b\u0301", "İıẞ\u202e\ufdfa\uffff😀\r\n٣", `%_\'"<&]]>{}$1%s`,
	}

	valuesByFormat = map[string][]any{
		"uuid": {unknownID, uuid.Nil.String(), uuid.Max.String()},
		"date": {"0000-01-01", "0001-01-01", "1899-12-31", "9999-12-31", "2027-02-30"},
		"date-time": {
			"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "1969-12-31T23:59:59.999999999Z", "9999-12-31T23:59:59-23:59",
		},
		"decimal": {"0", "-1", "0.0001", "0.001", "0.01", "1e-30", "1e30", "1e999999999", "0e999999999", "NaN", "1,5"},
		"byte":    {"AA==", "MIT/////", "MIAwgDCA"},
	}

	decimalLimitPattern = regexp.MustCompile(`decimal_max=([\d.]+)`)
)

// BuildSample returns a value of the schema's type. An object has only its required properties.
func BuildSample(schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeObject):
		return lo.SliceToMap(schema.Required, func(name string) (string, any) { return name, BuildSample(schema.Properties[name].Value) })
	case schema.Type.Is(openapi3.TypeArray):
		return []any{BuildSample(schema.Items.Value)}
	case schema.Type.Is(openapi3.TypeBoolean):
		return false
	case schema.Type.Is(openapi3.TypeInteger):
		return 1
	default:
		samples := map[string]string{"uuid": unknownID, "date": "2027-01-08", "date-time": "2027-01-08T09:00:00Z", "byte": "AA=="}
		return lo.ValueOr(samples, schema.Format, "1")
	}
}

// listReplacements returns values of every JSON type, and the extreme ones of the schema's own type.
func (g Generator) listReplacements(reference *openapi3.SchemaRef) []any {
	schema := reference.Value
	values := slices.Concat(valuesOfEachType, schema.Enum, valuesByFormat[schema.Format])
	if schema.Type.Is(openapi3.TypeInteger) {
		values = append(values, extremeIntegers...)
	}
	if schema.Type.Is(openapi3.TypeString) && schema.Format == "" && len(schema.Enum) == 0 {
		values = append(append(values, unusualTexts...), g.generateText())
	}
	if schema.Max != nil {
		values = append(values, int(*schema.Max), int(*schema.Max)+1)
	}
	for _, length := range listBoundaryLengths(schema.MaxLength) {
		// U+FDFA is the character that Unicode normalization expands most.
		values = append(values, strings.Repeat("9", length), strings.Repeat("\ufdfa", length))
	}
	rules, _ := reference.Extensions["x-validate"].(string)
	if match := decimalLimitPattern.FindStringSubmatch(rules); match != nil {
		values = append(values, match[1])
	}
	return values
}

// generateText returns characters from the scripts, marks and symbols below the CJK blocks.
func (g Generator) generateText() string {
	const length, codePointCount = 10, 0x2E00
	return string(lo.Times(length, func(int) rune { return '¡' + g.Random.Int32N(codePointCount) }))
}

func listBoundaryLengths(limit *uint64) []int {
	if limit == nil || *limit > math.MaxInt32 {
		return nil
	}
	return []int{int(*limit), int(*limit) + 1}
}
