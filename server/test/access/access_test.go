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
	"miyar.app/server/test/operations"
)

func TestEveryOperationDeclaresItsRole(t *testing.T) {
	for _, operation := range operations.ListAll(t) {
		assert.Contains(t, []string{"public", "staff", "manager"}, operation.Access, operation.OperationID)
	}
}

func TestAnonymousRequestsAreRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, operation := range operations.ListProtected(t) {
		response := server.Anonymous.SendRequest(operation.Method, operation.BuildSamplePath(), nil)

		assert.Equal(t, http.StatusUnauthorized, response.Status, operation.OperationID)
	}
}

func TestStaffAreRejectedByExactlyTheManagerOperations(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, operation := range operations.ListProtected(t) {
		// One operation revokes the session, so each gets its own.
		token, err := server.Auth.CreateSession(t.Context(), server.Shop.Staff.Actor, "")
		require.NoError(t, err)

		response := server.NewClient(token).SendRequest(operation.Method, operation.BuildSamplePath(), nil)

		assert.Equal(t, operation.Access == "manager", response.Status == http.StatusForbidden, operation.OperationID)
	}
}

func TestRowsAreHiddenFromOtherOrganisationsAndBranches(t *testing.T) {
	t.Parallel()
	for _, operation := range operations.ListProtected(t) {
		t.Run(operation.OperationID, func(t *testing.T) {
			t.Parallel()
			require.Contains(t, operations.Cases, operation.OperationID, "the operation has no case in test/operations")
			server := apitest.NewServer(t)
			request := operations.Cases[operation.OperationID](server)
			sendAs := func(client apitest.Client) apitest.Response {
				return client.SendRequest(operation.Method, request.Path, request.Body)
			}

			otherResponse := sendAs(server.NewClient(server.CreateShop(fixture.ShopOptions{}).Manager.Token))
			if request.Scope == operations.BranchScope || request.Scope == operations.OrganisationScope {
				otherResponse.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
			}
			if request.Scope == operations.BranchScope {
				sendAs(server.OtherBranchManager).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
			}
			ownerResponse := sendAs(server.Manager).RequireSuccess()
			if request.Marker != "" {
				assert.Contains(t, string(ownerResponse.Body), request.Marker)
				assert.NotContains(t, string(otherResponse.Body), request.Marker)
			}
		})
	}
}
