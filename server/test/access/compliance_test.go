package access_test

import (
	"github.com/google/uuid"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

const cashLimitPath = "/legal-settings/cash_limit/2027-07-01"

func createCompanyPath(server *apitest.Server) string {
	return "/contacts/" + server.CreateContact(func(contact *api.NewContact) { contact.TaxID = "4540536920" }).ID.String()
}

func init() {
	accessCases["GetContactIdentification"] = func(server *apitest.Server) accessCase {
		return accessCase{scope: organisationScope, path: createCompanyPath(server) + "/identification"}
	}
	accessCases["LinkContactVerification"] = func(server *apitest.Server) accessCase {
		body := api.VerificationLink{VerificationID: server.CreateVerification().ID}
		return accessCase{path: createCompanyPath(server) + "/identification", body: body}
	}
	accessCases["CreateBeneficialOwner"] = func(server *apitest.Server) accessCase {
		body := api.BeneficialOwner{ID: uuid.New(), Name: "Ali Kaya"}
		return accessCase{scope: organisationScope, path: createCompanyPath(server) + "/beneficial-owners", body: body}
	}
	accessCases["DeleteBeneficialOwner"] = func(server *apitest.Server) accessCase {
		owner := api.BeneficialOwner{ID: uuid.New(), Name: "Ali Kaya"}
		server.Manager.Post(createCompanyPath(server)+"/beneficial-owners", owner).RequireSuccess()
		return accessCase{scope: organisationScope, path: "/beneficial-owners/" + owner.ID.String()}
	}
	accessCases["ListLegalSettings"] = func(server *apitest.Server) accessCase {
		server.Manager.Put(cashLimitPath, api.LegalSettingUpdate{Value: *apitest.NewDecimal("43210")}).RequireSuccess()
		return accessCase{scope: sessionScope, path: "/legal-settings", marker: "43210"}
	}
	accessCases["SetLegalSetting"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: cashLimitPath, body: api.LegalSettingUpdate{Value: *apitest.NewDecimal("1")}}
	}
	accessCases["DeleteLegalSetting"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: cashLimitPath}
	}
}
