package operations

import (
	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func init() {
	for operationID, suffix := range map[string]string{
		"DownloadEvidence": "/evidence", "DownloadPersonalData": "/personal-data", "GetRetention": "/retention",
	} {
		Cases[operationID] = func(server *apitest.Server) Case {
			return Case{Path: formatVerificationPath(server.CreateVerification()) + suffix}
		}
	}
	for operationID, path := range map[string]string{
		"GetInspectionSummary": "/inspection-export", "DownloadInspectionExport": "/inspection-export/file",
	} {
		Cases[operationID] = func(server *apitest.Server) Case {
			return Case{Path: path + "?verification_id=" + server.CreateVerification().ID.String()}
		}
	}
	Cases["EraseVerification"] = func(server *apitest.Server) Case {
		request := server.PrepareVerification()
		request.CapturedAt = apitest.StartTime.AddDate(-9, 0, 0)
		server.Clock.SetTime(request.CapturedAt)
		verification := apitest.DecodeBody[api.Verification](server.Manager.Post("/verifications", request))
		server.Clock.SetTime(apitest.StartTime)
		return Case{Path: formatVerificationPath(verification) + "/erasure"}
	}
	Cases["ListErasableVerifications"] = func(server *apitest.Server) Case {
		return Case{Path: "/verifications/erasable" + formatBranchQuery(server)}
	}
	Cases["ListAuditEvents"] = func(server *apitest.Server) Case {
		return Case{Path: "/audit-events" + formatBranchQuery(server)}
	}
	Cases["CheckAuditLog"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/audit-events/check"}
	}
	Cases["GetMonthlyReport"] = func(server *apitest.Server) Case {
		server.IssueDocument(server.CreateDraft(api.DocumentTypeExpenseVoucher))
		return Case{Scope: SessionScope, Path: "/monthly-reports/2027-01", Marker: server.Shop.Branches[0].ID.String()}
	}
	Cases["DownloadMonthlyReport"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/monthly-reports/2027-01/file"}
	}
	Cases["EmailMonthlyReport"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/monthly-reports/2027-01/email", Body: api.DocumentEmail{Email: "musavir@example.com"}}
	}
}
