package access_test

import (
	"fmt"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"miyar.app/server"
)

type operation struct {
	*openapi3.Operation
	method, pathPattern, access string
}

func listOperations(t *testing.T) []operation {
	t.Helper()
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	require.NoError(t, err)
	var operations []operation
	for pathPattern, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			access, _ := definition.Extensions["x-access"].(string)
			operations = append(operations, operation{Operation: definition, method: method, pathPattern: pathPattern, access: access})
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return strings.Compare(a.OperationID, b.OperationID) })
	return operations
}

func listProtectedOperations(t *testing.T) []operation {
	t.Helper()
	return lo.Filter(listOperations(t), func(o operation, _ int) bool { return o.access != "public" })
}

// buildSamplePath fills each required parameter with a value of its type.
func (o operation) buildSamplePath() string {
	path, query := o.pathPattern, url.Values{}
	for _, reference := range o.Parameters {
		parameter := reference.Value
		value := formatSampleValue(parameter.Schema.Value)
		if parameter.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{"+parameter.Name+"}", value, 1)
		} else if parameter.Required {
			query.Set(parameter.Name, value)
		}
	}
	return path + "?" + query.Encode()
}

func formatSampleValue(schema *openapi3.Schema) string {
	switch {
	case len(schema.Enum) > 0:
		return fmt.Sprint(schema.Enum[0])
	case schema.Format == "uuid":
		return uuid.NewString()
	case schema.Format == "date":
		return "2027-01-08"
	case schema.Format == "date-time":
		return "2027-01-08T09:00:00Z"
	default:
		return "1"
	}
}
