package access_test

import (
	"crypto/rand"

	"github.com/google/uuid"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

func init() {
	accessCases["UpdateOrganisation"] = func(server *apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/organisation", body: fixture.NewOrganisationUpdate(), marker: server.Shop.OrgID.String()}
	}
	accessCases["FinishSetup"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/organisation/finish-setup"}
	}
	accessCases["CreateBranch"] = func(server *apitest.Server) accessCase {
		branch := api.Branch{ID: uuid.New(), Name: "Üsküdar"}
		server.Manager.Post("/branches", branch).RequireSuccess()
		return accessCase{scope: sessionScope, path: "/branches", body: branch, marker: branch.Name}
	}
	accessCases["RenameBranch"] = func(server *apitest.Server) accessCase {
		return accessCase{path: "/branches/" + server.Shop.Branches[0].ID.String(), body: api.BranchUpdate{Name: "Çarşı"}}
	}
	accessCases["ListUsers"] = func(server *apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/users", marker: server.Shop.Staff.Phone}
	}
	accessCases["CreateUser"] = func(server *apitest.Server) accessCase {
		fields := server.Shop.Staff.GetFields()
		fields.Phone = "0555 111 22 33"
		return accessCase{path: "/users", body: api.NewUser{ID: uuid.New(), Fields: fields}}
	}
	accessCases["UpdateUser"] = func(server *apitest.Server) accessCase {
		staff := server.Shop.Staff
		return accessCase{path: "/users/" + staff.UserID.String(), body: api.UserUpdate{ExpectedVersion: 1, Fields: staff.GetFields()}}
	}
	accessCases["ListDevices"] = func(server *apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/devices", marker: server.Shop.Staff.SessionID.String()}
	}
	accessCases["RevokeDevice"] = func(server *apitest.Server) accessCase {
		return accessCase{path: "/devices/" + server.Shop.Staff.SessionID.String()}
	}
	accessCases["GetPasswordStatus"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/me/password"}
	}
	accessCases["SetPassword"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/me/password", body: api.PasswordChange{NewPassword: rand.Text()}}
	}
}
