package apitest

import (
	"errors"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/app"
	"miyar.app/server/test/fake"
	"miyar.app/server/test/fixture"
)

// NewInvoicingServer is NewServer with a connected integrator and a reference rate of 6,800 for gold.
func NewInvoicingServer(t testing.TB, overrides ...func(*app.Dependencies)) *Server {
	t.Helper()
	server := NewServer(t, overrides...)
	server.ConnectIntegrator()
	server.SetReferenceRate("6800")
	return server
}

// NewDecimal parses a decimal for an optional field.
func NewDecimal(text string) *decimal.Decimal { return new(decimal.RequireFromString(text)) }

// SetReferenceRate sets today's rate of gold as the manager.
func (s *Server) SetReferenceRate(rate string) {
	s.t.Helper()
	s.Manager.Put("/rates/reference", api.ReferenceRate{Metal: api.MetalGold, Rate: *NewDecimal(rate)}).RequireSuccess()
}

// PrepareLine returns 20 g of a product at 6,700.
func PrepareLine(product api.Product) api.DocumentLineFields {
	return api.DocumentLineFields{
		ProductID: product.ID, Grams: NewDecimal("20"), Purity: product.Purity, PureRate: NewDecimal("6850"), UnitPrice: NewDecimal("6700"),
	}
}

// PrepareDocument returns a valid request in the first branch, for a new person and a new 22-karat product.
func (s *Server) PrepareDocument(docType api.DocumentType) api.NewDocument {
	s.t.Helper()
	return api.NewDocument{ID: uuid.New(), DocType: docType, Fields: api.DocumentFields{
		BranchID:      s.Shop.Branches[0].ID,
		ContactID:     s.CreateContact().ID,
		PaymentMethod: new(api.PaymentMethodTransfer),
		Lines:         []api.DocumentLineFields{PrepareLine(s.CreateProduct())},
		Shipment: &api.Shipment{
			Address: "Bağdat Cad. No: 5", District: "Kadıköy", City: "İstanbul", PostalCode: "34710",
			Driver: &api.ShipmentDriver{FirstName: "Ali", LastName: "Usta", NationalID: fixture.GenerateNationalID(1), Plate: "34 abc 123"},
		},
	}}
}

// CreateDraft saves a document as the manager, after applying each edit.
func (s *Server) CreateDraft(docType api.DocumentType, edits ...func(*api.NewDocument)) api.Document {
	s.t.Helper()
	request := s.PrepareDocument(docType)
	for _, edit := range edits {
		edit(&request)
	}
	return DecodeBody[api.Document](s.Manager.Post("/documents", request))
}

// FormatDocumentPath returns the path of a document.
func FormatDocumentPath(id uuid.UUID) string { return "/documents/" + id.String() }

// RequestIssue asks to issue or retry a document.
func (c Client) RequestIssue(document api.Document) Response {
	return c.Post(FormatDocumentPath(document.ID)+"/issue", api.IssueRequest{ExpectedVersion: document.Version})
}

// IssueDocument issues or retries a document as the manager, and returns its resulting state.
func (s *Server) IssueDocument(document api.Document) api.Document {
	s.t.Helper()
	return DecodeBody[api.Document](s.Manager.RequestIssue(document))
}

// IssueWithLostResponse leaves an invoice numbered and accepted by the integrator, with an unknown outcome.
func (s *Server) IssueWithLostResponse(invoice api.Document) api.Document {
	s.t.Helper()
	const sendOperation = "invoiceOutbox"
	s.Fakes.Mysoft.InterceptOperation(sendOperation, fake.DropResponse)
	defer s.Fakes.Mysoft.InterceptOperation(sendOperation, nil)
	return s.IssueDocument(invoice)
}

// StartIntegratorOutage refuses every connection to the integrator until endOutage is called.
func (s *Server) StartIntegratorOutage() (endOutage func()) {
	s.Fakes.Mysoft.SetError(syscall.ECONNREFUSED)
	return func() { s.Fakes.Mysoft.SetError(nil) }
}

// RunRetries advances the clock by the longest retry delay, and runs the jobs that retry failed documents.
func (s *Server) RunRetries() error {
	s.Clock.AdvanceTime(5 * time.Minute)
	return errors.Join(s.Issuing.ResolveSends(s.t.Context()), s.Issuing.RetryDrafts(s.t.Context()))
}

// GetDocument returns a document as the manager.
func (s *Server) GetDocument(id uuid.UUID) api.Document {
	s.t.Helper()
	return DecodeBody[api.Document](s.Manager.Get(FormatDocumentPath(id)))
}

// RequestSellerCode sends an e-expense code to a seller's phone and returns what the seller would say.
func (s *Server) RequestSellerCode() api.SellerCode {
	s.t.Helper()
	const sellerPhone = "+905321234567"
	s.Manager.Post("/auth/otp", api.CodeRequest{Phone: sellerPhone, Purpose: new(api.CodePurposeEExpense)}).RequireSuccess()
	message, _ := s.Fakes.SMS.FindLatestMessage(sellerPhone)
	return api.SellerCode{Phone: sellerPhone, Code: message.Code}
}

// ConfirmSeller attaches a verified SMS code to an e-expense voucher.
func (s *Server) ConfirmSeller(voucher api.Document) api.Document {
	s.t.Helper()
	return DecodeBody[api.Document](s.Manager.Post(FormatDocumentPath(voucher.ID)+"/seller-confirmation", s.RequestSellerCode()))
}

// PrepareBulkInvoice returns a request with one row of 10,000 for each of rowCount new people, in the first branch.
func (s *Server) PrepareBulkInvoice(rowCount int) api.NewBulkInvoice {
	s.t.Helper()
	request := api.NewBulkInvoice{ID: uuid.New(), ProductID: s.CreateProduct().ID, PureRate: *NewDecimal("6850"), PaymentMethod: api.PaymentMethodTransfer}
	for range rowCount {
		request.Rows = append(request.Rows, api.BulkInvoiceRow{ContactID: s.CreateContact().ID, BranchID: s.Shop.Branches[0].ID, Amount: *NewDecimal("10000")})
	}
	return request
}
