// Package operations lists the operations of the OpenAPI document, with a valid request for each.
package operations

import (
	"fmt"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"miyar.app/server"
	"miyar.app/server/test/mutation"
)

// Operation is an operation with its route and its x-access value.
type Operation struct {
	*openapi3.Operation
	Method, PathPattern, Access string
}

// ListAll returns every operation in ID order.
func ListAll(t *testing.T) []Operation {
	t.Helper()
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	require.NoError(t, err)
	var operations []Operation
	for pathPattern, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			access, _ := definition.Extensions["x-access"].(string)
			operations = append(operations, Operation{Operation: definition, Method: method, PathPattern: pathPattern, Access: access})
		}
	}
	slices.SortFunc(operations, func(a, b Operation) int { return strings.Compare(a.OperationID, b.OperationID) })
	return operations
}

// ListProtected returns the operations that need a session.
func ListProtected(t *testing.T) []Operation {
	t.Helper()
	return lo.Filter(ListAll(t), func(o Operation, _ int) bool { return o.Access != "public" })
}

// BuildSamplePath fills each required parameter with a value of its type.
func (o Operation) BuildSamplePath() string {
	path, query := o.PathPattern, url.Values{}
	for _, reference := range o.Parameters {
		parameter := reference.Value
		value := fmt.Sprint(mutation.BuildSample(parameter.Schema.Value))
		if parameter.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{"+parameter.Name+"}", value, 1)
		} else if parameter.Required {
			query.Set(parameter.Name, value)
		}
	}
	return path + "?" + query.Encode()
}
