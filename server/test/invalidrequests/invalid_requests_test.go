// Package invalidrequests_test sends each operation the mutants of its valid request.
package invalidrequests_test

import (
	"encoding/json"
	"flag"
	"fmt"
	"math/rand/v2"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/verifications"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/mutation"
	"miyar.app/server/test/operations"
)

// readsPerWrite bounds the test's duration, because some reads render a PDF.
const readsPerWrite = 2

var seed = flag.Uint64("seed", 1, "seed of the random text, the corrupt bytes and the choice of reads")

// mutatedRequest is an operation's valid request with one change.
type mutatedRequest struct {
	change, path string
	body         any
}

func TestInvalidRequestsCauseNoServerError(t *testing.T) {
	t.Parallel()
	allOperations := operations.ListAll(t)
	for _, operation := range allOperations {
		if len(operation.Parameters) == 0 && operation.RequestBody == nil {
			continue
		}
		t.Run(operation.OperationID, func(t *testing.T) {
			t.Parallel()
			require.Contains(t, operations.Cases, operation.OperationID, "the operation has no case in test/operations")
			server := apitest.NewServer(t)
			valid := operations.Cases[operation.OperationID](server)
			random := rand.New(rand.NewPCG(*seed, 0))
			generator := mutation.Generator{Random: random}
			requests := append(mutateParameters(operation, generator, valid), mutateBody(operation, generator, valid)...)
			restoreDatabase := server.SnapshotDatabase()

			for _, request := range requests {
				response := server.Manager.SendRequest(operation.Method, request.path, request.body)

				assert.Less(t, response.Status, http.StatusInternalServerError, request.change)
				if operation.Method == http.MethodGet || response.Status == http.StatusBadRequest {
					continue
				}
				for _, path := range lo.SamplesBy(listReadPaths(operation, allOperations, response), readsPerWrite, random.IntN) {
					assert.Less(t, server.Manager.Get(path).Status, http.StatusInternalServerError, "GET %s after %s", path, request.change)
				}
				restoreDatabase()
			}

			// This fails if a used ID, a stale version or a rate limit has been masking the mutations.
			server.Manager.SendRequest(operation.Method, valid.Path, valid.Body).RequireSuccess()
			t.Logf("request count: %d", len(requests))
		})
	}
}

func mutateParameters(operation operations.Operation, generator mutation.Generator, valid operations.Case) (requests []mutatedRequest) {
	for _, reference := range operation.Parameters {
		parameter := reference.Value
		for _, mutant := range generator.MutateValue(parameter.Schema, nil) {
			path := replaceParameter(operation, valid.Path, parameter, fmt.Sprint(mutant.Value))
			requests = append(requests, mutatedRequest{change: parameter.Name + mutant.Change, path: path, body: valid.Body})
		}
	}
	return requests
}

func replaceParameter(operation operations.Operation, validPath string, parameter *openapi3.Parameter, value string) string {
	address := lo.Must(url.Parse(validPath))
	segments, query := strings.Split(address.Path, "/"), address.Query()
	if parameter.In == openapi3.ParameterInPath {
		segments[slices.Index(strings.Split(operation.PathPattern, "/"), "{"+parameter.Name+"}")] = url.PathEscape(value)
	} else {
		query.Set(parameter.Name, value)
	}
	return strings.Join(segments, "/") + "?" + query.Encode()
}

func mutateBody(operation operations.Operation, generator mutation.Generator, valid operations.Case) (requests []mutatedRequest) {
	if operation.RequestBody == nil {
		return nil
	}
	content, isRaw := valid.Body.([]byte)
	if !isRaw {
		content = lo.Must(json.Marshal(valid.Body))
		var decoded any
		lo.Must0(json.Unmarshal(content, &decoded))
		for _, mutant := range generator.MutateValue(operation.RequestBody.Value.Content.Get("application/json").Schema, decoded) {
			requests = append(requests, mutatedRequest{change: "body" + mutant.Change, path: valid.Path, body: &mutant.Value})
		}
	}
	for _, mutant := range generator.CorruptBytes(content) {
		// An upload reaches the image decoder only if its path has the hash of its content.
		path := strings.Replace(valid.Path, verifications.ComputeFileHash(content), verifications.ComputeFileHash(mutant.Value), 1)
		requests = append(requests, mutatedRequest{change: "body" + mutant.Change, path: path, body: mutant.Value})
	}
	return requests
}

// listReadPaths returns the GET requests of the resource that a write has changed, because an
// extreme value that was accepted can fail only when it is read.
func listReadPaths(operation operations.Operation, allOperations []operations.Operation, response apitest.Response) []string {
	var row struct{ ID string }
	if response.Status >= http.StatusMultipleChoices || json.Unmarshal(response.Body, &row) != nil {
		return nil
	}
	return lo.FilterMap(allOperations, func(other operations.Operation, _ int) (string, bool) {
		isSameResource := strings.Split(other.PathPattern, "/")[1] == strings.Split(operation.PathPattern, "/")[1]
		return strings.Replace(other.PathPattern, "{id}", row.ID, 1), isSameResource && other.Method == http.MethodGet
	})
}
