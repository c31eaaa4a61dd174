package access_test

import (
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/verifications"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

func formatVerificationPath(verification api.Verification) string {
	return "/verifications/" + verification.ID.String()
}

func formatBranchQuery(server *apitest.Server) string {
	return "?branch_id=" + server.Shop.Branches[0].ID.String()
}

func init() {
	accessCases["GetKycForm"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/kyc-form"}
	}
	accessCases["ListVerifications"] = func(server *apitest.Server) accessCase {
		return accessCase{path: "/verifications" + formatBranchQuery(server)}
	}
	accessCases["GetVerificationSummary"] = func(server *apitest.Server) accessCase {
		return accessCase{path: "/verifications/summary" + formatBranchQuery(server)}
	}
	accessCases["FindReturningCustomer"] = func(server *apitest.Server) accessCase {
		verification := server.CreateVerification()
		return accessCase{scope: sessionScope, path: "/verifications/returning-customer", body: verification.Fields.Identity, marker: fixture.CustomerPhone}
	}
	accessCases["CreateVerification"] = func(server *apitest.Server) accessCase {
		return accessCase{path: "/verifications", body: server.PrepareVerification()}
	}
	accessCases["GetVerification"] = func(server *apitest.Server) accessCase {
		return accessCase{path: formatVerificationPath(server.CreateVerification())}
	}
	accessCases["UpdateVerification"] = func(server *apitest.Server) accessCase {
		verification := server.CreateVerification()
		body := api.VerificationUpdate{ExpectedVersion: 1, Fields: verification.Fields}
		return accessCase{path: formatVerificationPath(verification), body: body}
	}
	accessCases["DeleteVerification"] = func(server *apitest.Server) accessCase {
		return accessCase{path: formatVerificationPath(server.CreateVerification()) + "?expected_version=1"}
	}
	accessCases["SealVerification"] = func(server *apitest.Server) accessCase {
		body := api.VersionedRequest{ExpectedVersion: 1}
		return accessCase{path: formatVerificationPath(server.CreateVerification()) + "/seal", body: body}
	}
	accessCases["CheckSeal"] = func(server *apitest.Server) accessCase {
		return accessCase{path: formatVerificationPath(server.SealVerification(server.CreateVerification())) + "/seal"}
	}
	accessCases["UploadVerificationFile"] = func(server *apitest.Server) accessCase {
		signature := fixture.DrawSignature(1)
		filePath := "/files/signature/" + verifications.ComputeFileHash(signature)
		return accessCase{path: formatVerificationPath(server.CreateVerification()) + filePath, body: signature}
	}
	accessCases["DownloadVerificationFile"] = func(server *apitest.Server) accessCase {
		verification := server.CreateVerification()
		return accessCase{path: formatVerificationPath(verification) + "/files/signature/" + verification.Fields.Form.SignatureHash}
	}
}
