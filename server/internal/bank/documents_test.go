package bank_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

func newServerWithPayment(t *testing.T) (*apitest.Server, api.BankMovement) {
	t.Helper()
	server := apitest.NewInvoicingServer(t)
	return server, server.CreateBankMovement(customerPayment, "134000")
}

func prepareInvoice(server *apitest.Server, movement api.BankMovement) api.NewDocument {
	request := server.PrepareDocument(api.DocumentTypeInvoice)
	request.BankMovementID = &movement.ID
	return request
}

func createInvoiceDraft(server *apitest.Server, movement api.BankMovement) api.Document {
	return apitest.DecodeBody[api.Document](server.Manager.Post("/documents", prepareInvoice(server, movement)))
}

func TestIssuedInvoiceSettlesItsMovement(t *testing.T) {
	t.Parallel()
	server, movement := newServerWithPayment(t)

	invoice := server.IssueDocument(createInvoiceDraft(server, movement))

	expected := movement
	expected.DocumentID, expected.DocumentStatus, expected.DocumentDueDate = &invoice.ID, new(api.DocumentStatusIssued), nil
	assert.Equal(t, expected, server.ListBankMovements("")[0])
}

func TestDraftLeavesItsMovementUninvoiced(t *testing.T) {
	t.Parallel()
	server, movement := newServerWithPayment(t)

	createInvoiceDraft(server, movement)

	assert.Len(t, server.ListBankMovements("?uninvoiced=true"), 1)
}

func TestConcurrentRequestsInvoiceAMovementOnce(t *testing.T) {
	t.Parallel()
	server, movement := newServerWithPayment(t)
	requests := lo.Times(6, func(int) api.NewDocument { return prepareInvoice(server, movement) })

	statuses := make([]int, len(requests))
	var senders sync.WaitGroup
	for index, request := range requests {
		senders.Go(func() { statuses[index] = server.Manager.Post("/documents", request).Status })
	}
	senders.Wait()

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 5}, lo.CountValues(statuses))
}

func TestDeletedDraftFreesItsMovement(t *testing.T) {
	t.Parallel()
	server, movement := newServerWithPayment(t)
	draft := createInvoiceDraft(server, movement)

	server.Manager.Delete(apitest.FormatDocumentPath(draft.ID) + "?expected_version=1").RequireSuccess()

	assert.Nil(t, server.ListBankMovements("")[0].DocumentID)
}

func TestMovementOfACancelledInvoiceCanBeInvoicedAgain(t *testing.T) {
	t.Parallel()
	server, movement := newServerWithPayment(t)
	invoice := server.IssueDocument(createInvoiceDraft(server, movement))
	_, err := server.Issuing.CancelDocument(t.Context(), server.Shop.Manager.Actor, invoice.ID, "Yanlış alıcı")
	require.NoError(t, err)

	replacement := createInvoiceDraft(server, movement)

	assert.Equal(t, &replacement.ID, server.ListBankMovements("")[0].DocumentID)
}

func TestInvoiceKeepsTheBranchOfItsMovement(t *testing.T) {
	t.Parallel()
	server, movement := newServerWithPayment(t)
	request := prepareInvoice(server, movement)
	request.Fields.BranchID = server.Shop.Branches[1].ID

	server.Manager.Post("/documents", request).RequireFieldError("fields.branch_id", api.FieldErrorCodeLocked)
}

func TestMovementOfAnotherBranchCannotBeInvoiced(t *testing.T) {
	t.Parallel()
	server, movement := newServerWithPayment(t)
	request := prepareInvoice(server, movement)
	request.Fields.BranchID = server.Shop.Branches[2].ID

	server.OtherBranchManager.Post("/documents", request).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestMovementOfAnotherOrganisationCannotBeInvoiced(t *testing.T) {
	t.Parallel()
	server, movement := newServerWithPayment(t)

	server.SelectShop(server.CreateShop(fixture.ShopOptions{}))

	server.Manager.Post("/documents", prepareInvoice(server, movement)).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSendIsResolvedAfterItsAccountMovesToAnotherBranch(t *testing.T) {
	t.Parallel()
	server, movement := newServerWithPayment(t)
	invoice := server.IssueWithLostResponse(createInvoiceDraft(server, movement))
	account := listAccounts(server.Manager)[0]
	account.BranchID = server.Shop.Branches[1].ID
	server.Manager.Put(formatAccountPath(account), prepareUpdate(account)).RequireSuccess()

	require.NoError(t, server.RunRetries())

	assert.Equal(t, api.DocumentStatusIssued, server.GetDocument(invoice.ID).Status)
}

func TestAccountWithADocumentCannotBeDeleted(t *testing.T) {
	t.Parallel()
	server, movement := newServerWithPayment(t)
	createInvoiceDraft(server, movement)

	response := server.Manager.Delete("/bank-accounts/" + movement.AccountID.String() + "?expected_version=1")

	response.RequireProblem(http.StatusConflict, api.ErrorCodeBankAccountInUse)
}
