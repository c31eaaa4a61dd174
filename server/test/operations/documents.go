package operations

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
	Cases["GetDayRates"] = func(server *apitest.Server) Case {
		server.SetReferenceRate("6812.5")
		return Case{Scope: SessionScope, Path: "/rates", Marker: "6812.5"}
	}
	Cases["SetReferenceRate"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/rates/reference", Body: api.ReferenceRate{Metal: api.MetalGold, Rate: decimal.NewFromInt(6800)}}
	}
	Cases["ListDocuments"] = func(server *apitest.Server) Case {
		return Case{Path: "/documents" + formatBranchQuery(server)}
	}
	Cases["GetDocumentSummary"] = func(server *apitest.Server) Case {
		return Case{Path: "/documents/summary" + formatBranchQuery(server)}
	}
	Cases["CreateDocument"] = func(server *apitest.Server) Case {
		return Case{Path: "/documents", Body: server.PrepareDocument(api.DocumentTypeInvoice)}
	}
	Cases["GetDocument"] = func(server *apitest.Server) Case {
		return Case{Path: createDraftPath(server, api.DocumentTypeInvoice)}
	}
	Cases["UpdateDocument"] = func(server *apitest.Server) Case {
		body := api.DocumentUpdate{ExpectedVersion: 1, Fields: server.PrepareDocument(api.DocumentTypeInvoice).Fields}
		return Case{Path: createDraftPath(server, api.DocumentTypeInvoice), Body: body}
	}
	Cases["DeleteDocument"] = func(server *apitest.Server) Case {
		return Case{Path: createDraftPath(server, api.DocumentTypeInvoice) + "?expected_version=1"}
	}
	Cases["CheckEinvoiceRegistration"] = func(server *apitest.Server) Case {
		server.ConnectIntegrator()
		return Case{Scope: OrganisationScope, Path: "/contacts/" + server.CreateContact().ID.String() + "/einvoice-check"}
	}
	Cases["ConfirmSeller"] = func(server *apitest.Server) Case {
		return Case{Path: createDraftPath(server, api.DocumentTypeEExpense) + "/seller-confirmation", Body: server.RequestSellerCode()}
	}
	Cases["IssueDocument"] = func(server *apitest.Server) Case {
		return Case{Path: createDraftPath(server, api.DocumentTypeExpenseVoucher) + "/issue", Body: api.IssueRequest{ExpectedVersion: 1}}
	}
	Cases["CancelDocument"] = func(server *apitest.Server) Case {
		return Case{Path: issueVoucherPath(server) + "/cancel", Body: api.DocumentCancellation{Reason: "Yanlış tutar"}}
	}
	Cases["DownloadDocumentPdf"] = func(server *apitest.Server) Case {
		return Case{Path: issueVoucherPath(server) + "/pdf"}
	}
	Cases["EmailDocument"] = func(server *apitest.Server) Case {
		return Case{Path: issueVoucherPath(server) + "/email", Body: api.DocumentEmail{Email: "gulsah@example.com"}}
	}
	Cases["CreateBulkInvoice"] = func(server *apitest.Server) Case {
		server.SetReferenceRate("6800")
		return Case{Path: "/bulk-invoices", Body: server.PrepareBulkInvoice(1)}
	}
	Cases["GetBulkInvoice"] = func(server *apitest.Server) Case {
		server.SetReferenceRate("6800")
		batch := apitest.DecodeBody[api.BulkInvoice](server.Manager.Post("/bulk-invoices", server.PrepareBulkInvoice(1)))
		return Case{Path: "/bulk-invoices/" + batch.ID.String()}
	}
}
