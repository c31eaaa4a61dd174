package documents_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
)

func listIDs(client apitest.Client, query string) []uuid.UUID {
	page := apitest.DecodeBody[api.DocumentPage](client.Get("/documents?" + query))
	return lo.Map(page.Items, func(item api.DocumentListItem, _ int) uuid.UUID { return item.ID })
}

func createLaterDraft(server *apitest.Server) api.Document {
	defer server.Clock.AdvanceTime(time.Minute)
	return server.CreateDraft(api.DocumentTypeInvoice)
}

func TestListIsOrderedByLastEdit(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	first, second := createLaterDraft(server), createLaterDraft(server)

	server.IssueDocument(first)

	assert.Equal(t, []uuid.UUID{first.ID, second.ID}, listIDs(server.Staff, ""))
}

func TestCursorContinuesTheList(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, _ := createLaterDraft(server), createLaterDraft(server)

	page := apitest.DecodeBody[api.DocumentPage](server.Staff.Get("/documents?limit=1"))

	assert.Equal(t, []uuid.UUID{first.ID}, listIDs(server.Staff, "cursor="+*page.NextCursor))
}

func TestListIsFilteredByType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateDraft(api.DocumentTypeInvoice)
	note := server.CreateDraft(api.DocumentTypeDispatch)

	assert.Equal(t, []uuid.UUID{note.ID}, listIDs(server.Staff, "doc_type=dispatch"))
}

func TestListOmitsOtherBranches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateDraft(api.DocumentTypeInvoice)

	assert.Empty(t, listIDs(server.OtherBranchManager, ""))
}

func TestSearchFindsADocumentByPartyOrNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	server.CreateDraft(api.DocumentTypeInvoice, func(request *api.NewDocument) {
		request.Fields.ContactID = server.CreateContact(func(contact *api.NewContact) { contact.Name, contact.TaxID = "Marmara A.Ş.", "4540536920" }).ID
	})
	invoice := server.IssueDocument(server.CreateDraft(api.DocumentTypeInvoice))

	for _, term := range []string{"cetin GÜL", invoice.Party.TaxID, "A012027000000001", "a0120", "a01 1"} {
		assert.Equal(t, []uuid.UUID{invoice.ID}, listIDs(server.Staff, "search="+url.QueryEscape(term)), term)
	}
}

func TestSearchFindsALongCompanyNameByAnyTwoWords(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	company := server.CreateContact(func(contact *api.NewContact) {
		contact.Name, contact.TaxID = "Marmara Altın Kuyumculuk Sanayi ve Ticaret A.Ş.", "4540536920"
	})
	draft := server.CreateDraft(api.DocumentTypeInvoice, func(request *api.NewDocument) { request.Fields.ContactID = company.ID })

	assert.Equal(t, []uuid.UUID{draft.ID}, listIDs(server.Staff, "search=ticaret+marm"))
}

func TestSearchByStatusFollowsAnIssue(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	invoice := server.IssueDocument(server.CreateDraft(api.DocumentTypeInvoice))

	assert.Empty(t, listIDs(server.Staff, "status=draft&search=gulsah"))
	assert.Equal(t, []uuid.UUID{invoice.ID}, listIDs(server.Staff, "status=issued&search=gulsah"))
}

func TestSummaryCountsFailedDocuments(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	server.IssueDocument(server.CreateDraft(api.DocumentTypeInvoice))
	server.Fakes.Mysoft.InterceptOperation("invoiceOutbox", fake.DropRequest)
	server.IssueDocument(server.CreateDraft(api.DocumentTypeInvoice))

	assert.Equal(t, 1, apitest.DecodeBody[api.DocumentSummary](server.Staff.Get("/documents/summary")).FailedCount)
}
