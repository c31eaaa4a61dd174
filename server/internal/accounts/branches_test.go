package accounts_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func createBranch(client apitest.Client) api.Branch {
	return apitest.DecodeBody[api.Branch](client.Post("/branches", api.NewBranch{ID: uuid.New(), Name: "Bakırköy"}))
}

func TestCreatorWorksInTheNewBranch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	branch := createBranch(server.OtherBranchManager)

	assert.Contains(t, getProfile(server.OtherBranchManager).Branches, branch)
}

func TestManagerOfEveryBranchGetsABranchThatAnotherManagerCreated(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	branch := createBranch(server.OtherBranchManager)

	assert.Contains(t, getProfile(server.Manager).Branches, branch)
}

func TestManagerOfSomeBranchesDoesNotGetANewBranch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	branch := createBranch(server.Manager)

	assert.NotContains(t, getProfile(server.OtherBranchManager).Branches, branch)
}

func TestRepeatedRequestCreatesOneBranch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	branch := createBranch(server.Manager)

	server.Manager.Post("/branches", branch).RequireSuccess()

	assert.Len(t, getProfile(server.Manager).Branches, len(server.Shop.Branches)+1)
}

func TestBranchIDWithAnotherNameConflicts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Manager.Post("/branches", api.NewBranch{ID: server.Shop.Branches[0].ID, Name: "Bakırköy"})

	response.RequireProblem(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestBranchNamesAreUniqueAfterFolding(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Manager.Post("/branches", api.NewBranch{ID: uuid.New(), Name: " KADIKOY "})

	response.RequireFieldError("name", api.FieldErrorCodeBranchNameInUse)
}

func TestBranchCanBeRenamedToAnotherSpellingOfItsName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Manager.Put("/branches/"+server.Shop.Branches[0].ID.String(), api.BranchUpdate{Name: "KAPALIÇARŞI"}).RequireSuccess()

	assert.Equal(t, "KAPALIÇARŞI", getProfile(server.Staff).Branches[0].Name)
}

func TestOrganisationHasAtMostAHundredBranches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecuteSQL("INSERT INTO branches (id, org_id, name) SELECT gen_random_uuid(), $1, n::text FROM generate_series(4, 100) n", server.Shop.OrgID)

	response := server.Manager.Post("/branches", api.NewBranch{ID: uuid.New(), Name: "Bakırköy"})

	response.RequireProblem(http.StatusConflict, api.ErrorCodeItemLimitReached)
}
