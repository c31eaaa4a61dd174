package access_test

import (
	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func init() {
	for operationID, suffix := range map[string]string{
		"DownloadEvidence": "/evidence", "DownloadPersonalData": "/personal-data", "GetRetention": "/retention",
	} {
		accessCases[operationID] = func(server *apitest.Server) accessCase {
			return accessCase{path: formatVerificationPath(server.CreateVerification()) + suffix}
		}
	}
	for operationID, path := range map[string]string{
		"GetInspectionSummary": "/inspection-export", "DownloadInspectionExport": "/inspection-export/file",
	} {
		accessCases[operationID] = func(server *apitest.Server) accessCase {
			return accessCase{path: path + "?verification_id=" + server.CreateVerification().ID.String()}
		}
	}
	accessCases["EraseVerification"] = func(server *apitest.Server) accessCase {
		verification := server.CreateVerification()
		server.SetTimeAndSignIn(apitest.StartTime.AddDate(9, 0, 0))
		return accessCase{path: formatVerificationPath(verification) + "/erasure"}
	}
	accessCases["ListErasableVerifications"] = func(server *apitest.Server) accessCase {
		return accessCase{path: "/verifications/erasable" + formatBranchQuery(server)}
	}
	accessCases["ListAuditEvents"] = func(server *apitest.Server) accessCase {
		return accessCase{path: "/audit-events" + formatBranchQuery(server)}
	}
	accessCases["CheckAuditLog"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/audit-events/check"}
	}
	accessCases["GetMonthlyReport"] = func(server *apitest.Server) accessCase {
		server.IssueDocument(server.CreateDraft(api.DocumentTypeExpenseVoucher))
		return accessCase{scope: sessionScope, path: "/monthly-reports/2027-01", marker: server.Shop.Branches[0].ID.String()}
	}
	accessCases["DownloadMonthlyReport"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/monthly-reports/2027-01/file"}
	}
	accessCases["EmailMonthlyReport"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/monthly-reports/2027-01/email", body: api.DocumentEmail{Email: "musavir@example.com"}}
	}
}
