package access_test

import (
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func createDraftPath(server *apitest.Server, docType api.DocumentType) string {
	return apitest.FormatDocumentPath(server.CreateDraft(docType).ID)
}

func issueVoucherPath(server *apitest.Server) string {
	return apitest.FormatDocumentPath(server.IssueDocument(server.CreateDraft(api.DocumentTypeExpenseVoucher)).ID)
}

func init() {
	accessCases["GetDayRates"] = func(server *apitest.Server) accessCase {
		server.SetReferenceRate("6812.5")
		return accessCase{scope: sessionScope, path: "/rates", marker: "6812.5"}
	}
	accessCases["SetReferenceRate"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/rates/reference", body: api.ReferenceRate{Metal: api.MetalGold, Rate: decimal.NewFromInt(6800)}}
	}
	accessCases["ListDocuments"] = func(server *apitest.Server) accessCase {
		return accessCase{path: "/documents" + formatBranchQuery(server)}
	}
	accessCases["GetDocumentSummary"] = func(server *apitest.Server) accessCase {
		return accessCase{path: "/documents/summary" + formatBranchQuery(server)}
	}
	accessCases["CreateDocument"] = func(server *apitest.Server) accessCase {
		return accessCase{path: "/documents", body: server.PrepareDocument(api.DocumentTypeInvoice)}
	}
	accessCases["GetDocument"] = func(server *apitest.Server) accessCase {
		return accessCase{path: createDraftPath(server, api.DocumentTypeInvoice)}
	}
	accessCases["UpdateDocument"] = func(server *apitest.Server) accessCase {
		body := api.DocumentUpdate{ExpectedVersion: 1, Fields: server.PrepareDocument(api.DocumentTypeInvoice).Fields}
		return accessCase{path: createDraftPath(server, api.DocumentTypeInvoice), body: body}
	}
	accessCases["DeleteDocument"] = func(server *apitest.Server) accessCase {
		return accessCase{path: createDraftPath(server, api.DocumentTypeInvoice) + "?expected_version=1"}
	}
	accessCases["CheckEinvoiceRegistration"] = func(server *apitest.Server) accessCase {
		server.ConnectIntegrator()
		return accessCase{scope: organisationScope, path: "/contacts/" + server.CreateContact().ID.String() + "/einvoice-check"}
	}
	accessCases["ConfirmSeller"] = func(server *apitest.Server) accessCase {
		return accessCase{path: createDraftPath(server, api.DocumentTypeEExpense) + "/seller-confirmation", body: server.RequestSellerCode()}
	}
	accessCases["IssueDocument"] = func(server *apitest.Server) accessCase {
		return accessCase{path: createDraftPath(server, api.DocumentTypeExpenseVoucher) + "/issue", body: api.IssueRequest{ExpectedVersion: 1}}
	}
	accessCases["CancelDocument"] = func(server *apitest.Server) accessCase {
		return accessCase{path: issueVoucherPath(server) + "/cancel", body: api.DocumentCancellation{Reason: "Yanlış tutar"}}
	}
	accessCases["DownloadDocumentPdf"] = func(server *apitest.Server) accessCase {
		return accessCase{path: issueVoucherPath(server) + "/pdf"}
	}
	accessCases["EmailDocument"] = func(server *apitest.Server) accessCase {
		return accessCase{path: issueVoucherPath(server) + "/email", body: api.DocumentEmail{Email: "gulsah@example.com"}}
	}
	accessCases["CreateBulkInvoice"] = func(server *apitest.Server) accessCase {
		server.SetReferenceRate("6800")
		return accessCase{path: "/bulk-invoices", body: server.PrepareBulkInvoice(1)}
	}
	accessCases["GetBulkInvoice"] = func(server *apitest.Server) accessCase {
		server.SetReferenceRate("6800")
		batch := apitest.DecodeBody[api.BulkInvoice](server.Manager.Post("/bulk-invoices", server.PrepareBulkInvoice(1)))
		return accessCase{path: "/bulk-invoices/" + batch.ID.String()}
	}
}
