package issuing_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/issuing"
	"miyar.app/server/internal/problem"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
)

const (
	sendOperation   = "invoiceOutbox"
	statusOperation = "getInvoiceOutboxStatus"
	lookUpOperation = "getGibAccountModel"
	firstNumber     = "A012027000000001"
	secondNumber    = "A012027000000002"
)

func issueInvoice(server *apitest.Server, edits ...func(*api.NewDocument)) api.Document {
	return server.IssueDocument(server.CreateDraft(api.DocumentTypeInvoice, edits...))
}

func createCompany(server *apitest.Server) api.Contact {
	return server.CreateContact(func(contact *api.NewContact) { contact.Name, contact.TaxID = "Altınbaşak Ltd. Şti.", "4540536920" })
}

func setContact(contact api.Contact) func(*api.NewDocument) {
	return func(request *api.NewDocument) { request.Fields.ContactID = contact.ID }
}

func setInvoiceType(invoiceType api.InvoiceType) func(*api.NewDocument) {
	return func(request *api.NewDocument) { request.Fields.InvoiceType = &invoiceType }
}

func setSeries(series api.Series) func(*api.NewDocument) {
	return func(request *api.NewDocument) { request.Fields.SeriesID = &series.ID }
}

func TestAutomaticTypeIsEArchiveForAnUnregisteredBuyer(t *testing.T) {
	t.Parallel()
	invoice := issueInvoice(apitest.NewInvoicingServer(t))

	assert.Equal(t, api.DocumentStatusIssued, invoice.Status)
	assert.Equal(t, new(api.SeriesKindEArchive), invoice.SeriesKind)
}

func TestAutomaticTypeIsEInvoiceForARegisteredBuyer(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	invoice := issueInvoice(server, setContact(createCompany(server)))

	assert.Equal(t, new(api.SeriesKindEInvoice), invoice.SeriesKind)
}

func TestEInvoiceForAnUnregisteredBuyerIsBlocked(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	draft := server.CreateDraft(api.DocumentTypeInvoice, setInvoiceType(api.InvoiceTypeEInvoice))

	server.Manager.RequestIssue(draft).RequireProblem(http.StatusConflict, api.ErrorCodeBuyerNotRegistered)
}

func TestEArchiveForARegisteredBuyerIsBlocked(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	draft := server.CreateDraft(api.DocumentTypeInvoice, setContact(createCompany(server)), setInvoiceType(api.InvoiceTypeEArchive))

	server.Manager.RequestIssue(draft).RequireProblem(http.StatusConflict, api.ErrorCodeBuyerRegistered)
}

func TestFailedRegistrationCheckFailsTheIssueWithoutANumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	server.Fakes.Mysoft.InterceptOperation(lookUpOperation, fake.DropRequest)

	invoice := issueInvoice(server)

	assert.Equal(t, api.DocumentStatusFailed, invoice.Status)
	assert.Nil(t, invoice.Number)
}

func TestRegistrationCheckIsStoredOnTheContact(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	contact := apitest.DecodeBody[api.Contact](server.Staff.Post("/contacts/"+createCompany(server).ID.String()+"/einvoice-check", nil))

	assert.Equal(t, new(true), contact.EinvoiceRegistered)
}

func TestInvoiceNeedsAnIntegrator(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Manager.RequestIssue(server.CreateDraft(api.DocumentTypeInvoice))

	response.RequireProblem(http.StatusConflict, api.ErrorCodeIntegratorNotConnected)
}

func TestSpecialBaseInvoiceNeedsTheDaysReferenceRate(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	draft := server.CreateDraft(api.DocumentTypeInvoice)
	server.Clock.AdvanceTime(24 * time.Hour)

	server.Manager.RequestIssue(draft).RequireProblem(http.StatusConflict, api.ErrorCodeReferenceRateRequired)
}

func TestVATUsesTheReferenceRateAtTheTimeOfIssue(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	server.SetReferenceRate("680")
	draft := server.CreateDraft(api.DocumentTypeInvoice)
	server.SetReferenceRate("6800")

	assert.Equal(t, "1570.67", server.IssueDocument(draft).Totals.VatAmount.String())
}

func TestIssuedInvoiceReducesStock(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	assert.Equal(t, "-20", server.GetStock(issueInvoice(server).Lines[0].ProductID))
}

func TestIssuedInvoiceIsPostedToTheCurrentAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	assert.Equal(t, "134000", server.GetBalance(issueInvoice(server).ContactID))
}

func TestDispatchNoteMovesNoStock(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	note := server.IssueDocument(server.CreateDraft(api.DocumentTypeDispatch))

	require.Equal(t, api.DocumentStatusIssued, note.Status)
	assert.Equal(t, "0", server.GetStock(note.Lines[0].ProductID))
}

func TestChosenSeriesNumbersTheInvoice(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	invoice := issueInvoice(server, setSeries(server.CreateSeries(api.SeriesKindEArchive, "B")))

	assert.Equal(t, new("B002027000000001"), invoice.Number)
}

func TestSeriesOfTheOtherInvoiceTypeIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	draft := server.CreateDraft(api.DocumentTypeInvoice, setSeries(server.CreateSeries(api.SeriesKindEInvoice, "B")))

	server.Manager.RequestIssue(draft).RequireProblem(http.StatusConflict, api.ErrorCodeSeriesKindMismatch)
}

func TestSeriesIsRegisteredAtTheIntegratorOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	issueInvoice(server)
	issueInvoice(server)

	assert.Equal(t, 1, server.Fakes.Mysoft.CountCalls("getDocumentNumberList"))
	assert.Equal(t, 1, server.Fakes.Mysoft.CountCalls("addDocumentNumber"))
}

func TestRuleAddedAfterTheDraftMustBeAcknowledgedAtIssue(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	draft := server.CreateDraft(api.DocumentTypeInvoice)
	rule := server.CreateRule(api.NewRule{PartyTaxID: &draft.Party.TaxID, Warning: "Önce arayın"})

	server.Staff.RequestIssue(draft).RequireProblem(http.StatusConflict, api.ErrorCodeRuleWarningUnacknowledged)
	request := api.IssueRequest{ExpectedVersion: 1, AcknowledgedRuleIds: &[]uuid.UUID{rule.ID}}
	server.Staff.Post(apitest.FormatDocumentPath(draft.ID)+"/issue", request).RequireSuccess()
}

func TestHookStopsTheIssueBeforeANumberIsAssigned(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	draft := server.CreateDraft(api.DocumentTypeInvoice)
	server.Issuing.Hooks.BeforeNumbering = []issuing.IssueHook{func(context.Context, pgx.Tx, issuing.Attempt) error {
		return problem.New(problem.Forbidden, api.ErrorCodeManagerRequired, "stopped by the hook")
	}}

	server.Staff.RequestIssue(draft).RequireProblem(http.StatusForbidden, api.ErrorCodeManagerRequired)

	assert.Nil(t, server.GetDocument(draft.ID).Number)
}

func TestDatabaseRejectsChangesToAnIssuedDocument(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	issueInvoice(server)

	for _, statement := range []string{
		"UPDATE documents SET total_amount = 1", "DELETE FROM documents",
		"UPDATE document_lines SET grams = 1", "DELETE FROM document_lines",
	} {
		_, err := server.Pool.Exec(t.Context(), statement)

		assert.ErrorContains(t, err, "immutable row", statement)
	}
}
