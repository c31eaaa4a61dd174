package accounts_test

import (
	"crypto/rand"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

func buildNewUser(server *apitest.Server) api.NewUser {
	return api.NewUser{ID: uuid.New(), Fields: api.UserFields{
		Name: "Deniz Koç", Phone: "0555 111 22 33", Role: api.RoleStaff, BranchIds: []uuid.UUID{server.Shop.Branches[1].ID},
	}}
}

func updateUser(client apitest.Client, user fixture.Login, edit func(*api.UserUpdate)) apitest.Response {
	update := api.UserUpdate{ExpectedVersion: 1, Fields: user.GetFields()}
	edit(&update)
	return client.Put("/users/"+user.UserID.String(), update)
}

func deactivateUser(update *api.UserUpdate) { update.IsActive = new(false) }

func reactivateUser(update *api.UserUpdate) { update.ExpectedVersion, update.IsActive = 2, new(true) }

func changePhone(update *api.UserUpdate) { update.Fields.Phone = "0555 111 22 33" }

func listUserNames(client apitest.Client) []string {
	users := apitest.DecodeBody[api.UserList](client.Get("/users")).Items
	return lo.Map(users, func(user api.User, _ int) string { return user.Fields.Name })
}

func requireSignedOut(client apitest.Client) {
	client.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestNewUserCanRequestASignInCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Manager.Post("/users", buildNewUser(server)).RequireSuccess()

	server.Anonymous.Post("/auth/otp", api.CodeRequest{Phone: "+905551112233"}).RequireSuccess()
}

func TestRepeatedRequestReturnsTheFirstUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := buildNewUser(server)
	expected := apitest.DecodeBody[api.User](server.Manager.Post("/users", request))

	actual := apitest.DecodeBody[api.User](server.Manager.Post("/users", request))

	assert.Equal(t, expected, actual)
}

func TestUserIDWithOtherFieldsConflicts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := buildNewUser(server)
	request.ID = server.Shop.Staff.UserID

	server.Manager.Post("/users", request).RequireProblem(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestPhoneOfAnActiveUserIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := buildNewUser(server)
	request.Fields.Phone = server.Shop.Staff.Phone

	server.Manager.Post("/users", request).RequireFieldError("fields.phone", api.FieldErrorCodePhoneInUse)
}

func TestPhoneOfADeactivatedUserCanBeReused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	updateUser(server.Manager, server.Shop.Staff, deactivateUser).RequireSuccess()
	request := buildNewUser(server)
	request.Fields.Phone = server.Shop.Staff.Phone

	server.Manager.Post("/users", request).RequireSuccess()
}

func TestLandlineIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := buildNewUser(server)
	request.Fields.Phone = "0212 522 11 22"

	server.Manager.Post("/users", request).RequireFieldError("fields.phone", api.FieldErrorCodeInvalid)
}

func TestUserNeedsABranch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := buildNewUser(server)
	request.Fields.BranchIds = []uuid.UUID{}

	server.Manager.Post("/users", request).RequireFieldError("fields.branch_ids", api.FieldErrorCodeTooShort)
}

func TestNewRoleAppliesToTheNextRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	updateUser(server.Manager, server.Shop.OtherBranchManager, func(update *api.UserUpdate) { update.Fields.Role = api.RoleStaff }).RequireSuccess()

	server.OtherBranchManager.Get("/users").RequireProblem(http.StatusForbidden, api.ErrorCodeManagerRequired)
}

func TestNewBranchesApplyToTheNextRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	branch := server.Shop.Branches[1]

	updateUser(server.Manager, server.Shop.Staff, func(update *api.UserUpdate) { update.Fields.BranchIds = []uuid.UUID{branch.ID} }).RequireSuccess()

	assert.Equal(t, []api.Branch{branch}, getProfile(server.Staff).Branches)
}

func TestStaleUserUpdateIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	updateUser(server.Manager, server.Shop.Staff, deactivateUser).RequireSuccess()

	updateUser(server.Manager, server.Shop.Staff, changePhone).RequireProblem(http.StatusConflict, api.ErrorCodeVersionConflict)
}

func TestDeactivationAppliesToTheNextRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	updateUser(server.Manager, server.Shop.Staff, deactivateUser).RequireSuccess()

	requireSignedOut(server.Staff)
}

func TestReactivatedUserCanRequestASignInCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	updateUser(server.Manager, server.Shop.Staff, deactivateUser).RequireSuccess()

	updateUser(server.Manager, server.Shop.Staff, reactivateUser).RequireSuccess()

	server.Anonymous.Post("/auth/otp", api.CodeRequest{Phone: server.Shop.Staff.Phone}).RequireSuccess()
}

func TestReactivationDoesNotRestoreSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	updateUser(server.Manager, server.Shop.Staff, deactivateUser).RequireSuccess()

	updateUser(server.Manager, server.Shop.Staff, reactivateUser).RequireSuccess()

	requireSignedOut(server.Staff)
}

func TestNewPhoneRevokesTheUsersSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	updateUser(server.Manager, server.Shop.Staff, changePhone).RequireSuccess()

	requireSignedOut(server.Staff)
}

func TestNewPhoneRemovesThePassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Manager.Put("/me/password", api.PasswordChange{NewPassword: rand.Text()}).RequireSuccess()

	updateUser(server.Manager, server.Shop.Manager, changePhone).RequireSuccess()

	assert.False(t, apitest.DecodeBody[api.PasswordStatus](server.Manager.Get("/me/password")).HasPassword)
}

func TestLastManagerOfEveryBranchCannotBeRemoved(t *testing.T) {
	t.Parallel()
	for name, edit := range map[string]func(*api.UserUpdate){
		"deactivation":   deactivateUser,
		"demotion":       func(update *api.UserUpdate) { update.Fields.Role = api.RoleStaff },
		"branch removal": func(update *api.UserUpdate) { update.Fields.BranchIds = update.Fields.BranchIds[1:] },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)

			updateUser(server.Manager, server.Shop.Manager, edit).RequireProblem(http.StatusConflict, api.ErrorCodeLastManager)
		})
	}
}

func TestOneOfTwoManagersWhoLeaveInParallelRemains(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	shop := server.CreateShop(fixture.ShopOptions{BranchCount: 1})

	statuses := parallel.Map([]fixture.Login{shop.Manager, shop.OtherBranchManager}, func(manager fixture.Login, _ int) int {
		return updateUser(server.NewClient(manager.Token), manager, deactivateUser).Status
	})

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestManagerSeesOnlyUsersWithinTheirBranches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, []string{server.Shop.OtherBranchManager.Name}, listUserNames(server.OtherBranchManager))
}

func TestManagerCannotGiveThemselvesAnotherBranch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := updateUser(server.OtherBranchManager, server.Shop.OtherBranchManager, func(update *api.UserUpdate) {
		update.Fields.BranchIds = server.Shop.Manager.BranchIDs
	})

	response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeactivatedUsersAreListedLast(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	updateUser(server.Manager, server.Shop.Staff, deactivateUser).RequireSuccess()

	assert.Equal(t, []string{"Kemal Aydın", "Murat Şen", "Selin Demir"}, listUserNames(server.Manager))
}
