package operations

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
	Cases["GetKycForm"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/kyc-form"}
	}
	Cases["ListVerifications"] = func(server *apitest.Server) Case {
		return Case{Path: "/verifications" + formatBranchQuery(server)}
	}
	Cases["GetVerificationSummary"] = func(server *apitest.Server) Case {
		return Case{Path: "/verifications/summary" + formatBranchQuery(server)}
	}
	Cases["FindReturningCustomer"] = func(server *apitest.Server) Case {
		verification := server.CreateVerification()
		return Case{Scope: SessionScope, Path: "/verifications/returning-customer", Body: verification.Fields.Identity, Marker: fixture.CustomerPhone}
	}
	Cases["CreateVerification"] = func(server *apitest.Server) Case {
		return Case{Path: "/verifications", Body: server.PrepareVerification()}
	}
	Cases["GetVerification"] = func(server *apitest.Server) Case {
		return Case{Path: formatVerificationPath(server.CreateVerification())}
	}
	Cases["UpdateVerification"] = func(server *apitest.Server) Case {
		verification := server.CreateVerification()
		body := api.VerificationUpdate{ExpectedVersion: 1, Fields: verification.Fields}
		return Case{Path: formatVerificationPath(verification), Body: body}
	}
	Cases["DeleteVerification"] = func(server *apitest.Server) Case {
		return Case{Path: formatVerificationPath(server.CreateVerification()) + "?expected_version=1"}
	}
	Cases["SealVerification"] = func(server *apitest.Server) Case {
		body := api.VersionedRequest{ExpectedVersion: 1}
		return Case{Path: formatVerificationPath(server.CreateVerification()) + "/seal", Body: body}
	}
	Cases["CheckSeal"] = func(server *apitest.Server) Case {
		return Case{Path: formatVerificationPath(server.SealVerification(server.CreateVerification())) + "/seal"}
	}
	Cases["UploadVerificationFile"] = func(server *apitest.Server) Case {
		signature := fixture.DrawSignature(1)
		filePath := "/files/signature/" + verifications.ComputeFileHash(signature)
		return Case{Path: formatVerificationPath(server.CreateVerification()) + filePath, Body: signature}
	}
	Cases["DownloadVerificationFile"] = func(server *apitest.Server) Case {
		verification := server.CreateVerification()
		return Case{Path: formatVerificationPath(verification) + "/files/signature/" + verification.Fields.Form.SignatureHash}
	}
}
