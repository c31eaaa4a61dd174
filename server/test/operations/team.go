package operations

import (
	"crypto/rand"
	"strings"

	"github.com/google/uuid"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

func init() {
	Cases["UpdateOrganisation"] = func(server *apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/organisation", Body: fixture.NewOrganisationUpdate(), Marker: server.Shop.OrgID.String()}
	}
	Cases["FinishSetup"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/organisation/finish-setup"}
	}
	Cases["CreateBranch"] = func(server *apitest.Server) Case {
		branch := api.Branch{ID: uuid.New(), Name: "Üsküdar"}
		server.Manager.Post("/branches", branch).RequireSuccess()
		return Case{Scope: SessionScope, Path: "/branches", Body: branch, Marker: branch.Name}
	}
	Cases["RenameBranch"] = func(server *apitest.Server) Case {
		return Case{Path: "/branches/" + server.Shop.Branches[0].ID.String(), Body: api.BranchUpdate{Name: "Çarşı"}}
	}
	Cases["ListUsers"] = func(server *apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/users", Marker: server.Shop.Staff.Phone}
	}
	Cases["CreateUser"] = func(server *apitest.Server) Case {
		fields := server.Shop.Staff.GetFields()
		fields.Phone = strings.TrimSuffix(fields.Phone, "2") + "9"
		return Case{Path: "/users", Body: api.NewUser{ID: uuid.New(), Fields: fields}}
	}
	Cases["UpdateUser"] = func(server *apitest.Server) Case {
		staff := server.Shop.Staff
		return Case{Path: "/users/" + staff.UserID.String(), Body: api.UserUpdate{ExpectedVersion: 1, Fields: staff.GetFields()}}
	}
	Cases["ListDevices"] = func(server *apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/devices", Marker: server.Shop.Staff.SessionID.String()}
	}
	Cases["RevokeDevice"] = func(server *apitest.Server) Case {
		return Case{Path: "/devices/" + server.Shop.Staff.SessionID.String()}
	}
	Cases["GetPasswordStatus"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/me/password"}
	}
	Cases["SetPassword"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/me/password", Body: api.PasswordChange{NewPassword: rand.Text()}}
	}
}
