// Package access_test walks the OpenAPI document and checks who may call each operation.
package access_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

// scope says who may see the rows that a request names.
type scope int

const (
	// branchScope: the request names a row of the shop's first branch.
	branchScope scope = iota
	// organisationScope: the request names a row that the whole shop sees.
	organisationScope
	// sessionScope: the request names no row, so the session alone selects the data.
	sessionScope
)

// accessCase is a request that succeeds for the shop's manager.
type accessCase struct {
	scope scope
	path  string
	body  any
	// marker, for sessionScope, is text in the manager's response that no other organisation may get.
	marker string
}

// accessCases holds, by operation ID, a function that stores the rows and returns the request. Each
// feature's file adds its operations.
var accessCases = map[string]func(*apitest.Server) accessCase{}

func TestEveryOperationDeclaresItsRole(t *testing.T) {
	for _, operation := range listOperations(t) {
		assert.Contains(t, []string{"public", "staff", "manager"}, operation.access, operation.OperationID)
	}
}

func TestAnonymousRequestsAreRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, operation := range listProtectedOperations(t) {
		response := server.Anonymous.SendRequest(operation.method, operation.buildSamplePath(), nil)

		assert.Equal(t, http.StatusUnauthorized, response.Status, operation.OperationID)
	}
}

func TestStaffAreRejectedByExactlyTheManagerOperations(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, operation := range listProtectedOperations(t) {
		// One operation revokes the session, so each gets its own.
		token, err := server.Auth.CreateSession(t.Context(), server.Shop.Staff.Actor, "")
		require.NoError(t, err)

		response := server.NewClient(token).SendRequest(operation.method, operation.buildSamplePath(), nil)

		assert.Equal(t, operation.access == "manager", response.Status == http.StatusForbidden, operation.OperationID)
	}
}

func TestRowsAreHiddenFromOtherOrganisationsAndBranches(t *testing.T) {
	t.Parallel()
	for _, operation := range listProtectedOperations(t) {
		t.Run(operation.OperationID, func(t *testing.T) {
			t.Parallel()
			require.Contains(t, accessCases, operation.OperationID, "the operation has no access case")
			server := apitest.NewServer(t)
			request := accessCases[operation.OperationID](server)
			sendAs := func(client apitest.Client) apitest.Response {
				return client.SendRequest(operation.method, request.path, request.body)
			}

			otherResponse := sendAs(server.NewClient(server.CreateShop(fixture.ShopOptions{}).Manager.Token))
			if request.scope == branchScope || request.scope == organisationScope {
				otherResponse.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
			}
			if request.scope == branchScope {
				sendAs(server.OtherBranchManager).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
			}
			ownerResponse := sendAs(server.Manager).RequireSuccess()
			if request.marker != "" {
				assert.Contains(t, string(ownerResponse.Body), request.marker)
				assert.NotContains(t, string(otherResponse.Body), request.marker)
			}
		})
	}
}
