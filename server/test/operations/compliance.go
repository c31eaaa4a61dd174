package operations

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
	Cases["GetContactIdentification"] = func(server *apitest.Server) Case {
		return Case{Scope: OrganisationScope, Path: createCompanyPath(server) + "/identification"}
	}
	Cases["LinkContactVerification"] = func(server *apitest.Server) Case {
		body := api.VerificationLink{VerificationID: server.CreateVerification().ID}
		return Case{Path: createCompanyPath(server) + "/identification", Body: body}
	}
	Cases["CreateBeneficialOwner"] = func(server *apitest.Server) Case {
		body := api.BeneficialOwner{ID: uuid.New(), Name: "Ali Kaya"}
		return Case{Scope: OrganisationScope, Path: createCompanyPath(server) + "/beneficial-owners", Body: body}
	}
	Cases["DeleteBeneficialOwner"] = func(server *apitest.Server) Case {
		owner := api.BeneficialOwner{ID: uuid.New(), Name: "Ali Kaya"}
		server.Manager.Post(createCompanyPath(server)+"/beneficial-owners", owner).RequireSuccess()
		return Case{Scope: OrganisationScope, Path: "/beneficial-owners/" + owner.ID.String()}
	}
	Cases["ListLegalSettings"] = func(server *apitest.Server) Case {
		server.Manager.Put(cashLimitPath, api.LegalSettingUpdate{Value: *apitest.NewDecimal("43210")}).RequireSuccess()
		return Case{Scope: SessionScope, Path: "/legal-settings", Marker: "43210"}
	}
	Cases["SetLegalSetting"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: cashLimitPath, Body: api.LegalSettingUpdate{Value: *apitest.NewDecimal("1")}}
	}
	Cases["DeleteLegalSetting"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: cashLimitPath}
	}
}
