package documents_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func countDocuments(server *apitest.Server) int {
	return len(apitest.DecodeBody[api.DocumentPage](server.Manager.Get("/documents")).Items)
}

func TestRepeatedCreationStoresOneDraft(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareDocument(api.DocumentTypeInvoice)

	server.Staff.Post("/documents", request).RequireSuccess()
	server.Staff.Post("/documents", request).RequireSuccess()

	assert.Equal(t, 1, countDocuments(server))
}

func TestDeletedDraftIsNotRecreatedByAReplay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareDocument(api.DocumentTypeInvoice)
	server.Staff.Post("/documents", request).RequireSuccess()
	server.Staff.Delete(apitest.FormatDocumentPath(request.ID) + "?expected_version=1").RequireSuccess()

	server.Staff.Post("/documents", request).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUpdateOfAnOldVersionIsAConflict(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := apitest.FormatDocumentPath(server.CreateDraft(api.DocumentTypeInvoice).ID)
	update := api.DocumentUpdate{ExpectedVersion: 1, Fields: server.PrepareDocument(api.DocumentTypeInvoice).Fields}
	server.Staff.Put(path, update).RequireSuccess()

	server.Staff.Put(path, update).RequireProblem(http.StatusConflict, api.ErrorCodeVersionConflict)
}

func TestIssuedDocumentIsNotEditable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := apitest.FormatDocumentPath(server.IssueDocument(server.CreateDraft(api.DocumentTypeExpenseVoucher)).ID)
	update := api.DocumentUpdate{ExpectedVersion: 1, Fields: server.PrepareDocument(api.DocumentTypeExpenseVoucher).Fields}

	server.Manager.Put(path, update).RequireProblem(http.StatusConflict, api.ErrorCodeDocumentNotEditable)
	server.Manager.Delete(path+"?expected_version=1").RequireProblem(http.StatusConflict, api.ErrorCodeDocumentNotEditable)
}

func TestInvalidQuantitiesAndPricesGetAFieldError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareDocument(api.DocumentTypeInvoice)
	for _, testCase := range []struct {
		grams, unitPrice, expectedField string
		expectedCode                    api.FieldErrorCode
	}{
		{"0", "6700", "grams", api.FieldErrorCodeTooSmall},
		{"-1", "6700", "grams", api.FieldErrorCodeTooSmall},
		{"1000000.001", "1", "grams", api.FieldErrorCodeTooLarge},
		{"1.0001", "6700", "grams", api.FieldErrorCodeTooPrecise},
		{"1", "0", "unit_price", api.FieldErrorCodeTooSmall},
		{"1", "-6700", "unit_price", api.FieldErrorCodeTooSmall},
		{"0.001", "1", "unit_price", api.FieldErrorCodeTooSmall},
		{"1000000", "10000.01", "unit_price", api.FieldErrorCodeTooLarge},
	} {
		line := &request.Fields.Lines[0]
		line.Grams, line.UnitPrice = apitest.NewDecimal(testCase.grams), apitest.NewDecimal(testCase.unitPrice)

		server.Staff.Post("/documents", request).RequireFieldError("fields.lines.0."+testCase.expectedField, testCase.expectedCode)
	}
}

func TestInvoiceNeedsAPaymentMethod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareDocument(api.DocumentTypeInvoice)
	request.Fields.PaymentMethod = nil

	server.Staff.Post("/documents", request).RequireFieldError("fields.payment_method", api.FieldErrorCodeRequired)
}

func TestCoinsArePricedByThePiece(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	coin := server.CreateProduct(func(product *api.NewProduct) {
		product.Unit, product.UnitGrams, product.Purity = api.ProductUnitPiece, apitest.NewDecimal("1.754"), *apitest.NewDecimal("0.9166")
	})

	draft := server.CreateDraft(api.DocumentTypeInvoice, func(request *api.NewDocument) {
		request.Fields.Lines[0] = api.DocumentLineFields{ProductID: coin.ID, PieceCount: new(4), Purity: coin.Purity, UnitPrice: apitest.NewDecimal("11250")}
	})

	assert.Equal(t, "45000", draft.Totals.Amount.String())
	assert.Equal(t, "211.69", draft.Totals.VatAmount.String())
}

func TestBullionAndJewelleryCannotShareAnInvoice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareDocument(api.DocumentTypeInvoice)
	bullion := server.CreateProduct(func(product *api.NewProduct) { product.TaxTreatment = api.TaxTreatmentExempt })
	request.Fields.Lines = append(request.Fields.Lines, apitest.PrepareLine(bullion))

	server.Staff.Post("/documents", request).RequireProblem(http.StatusBadRequest, api.ErrorCodeMixedTaxTreatments)
}

func TestStaffCannotChooseASeries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareDocument(api.DocumentTypeInvoice)
	request.Fields.SeriesID = new(server.CreateSeries(api.SeriesKindEArchive, "B").ID)

	server.Staff.Post("/documents", request).RequireProblem(http.StatusForbidden, api.ErrorCodeManagerRequired)
}

func TestStaffCanKeepTheSeriesThatAManagerChose(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareDocument(api.DocumentTypeInvoice)
	request.Fields.SeriesID = new(server.CreateSeries(api.SeriesKindEArchive, "B").ID)
	server.Manager.Post("/documents", request).RequireSuccess()

	server.Staff.Put(apitest.FormatDocumentPath(request.ID), api.DocumentUpdate{ExpectedVersion: 1, Fields: request.Fields}).RequireSuccess()
}

func TestUnacknowledgedWarningStoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateRule(api.NewRule{PartyName: new("Gülşah Çetinkaya"), Warning: "Önce arayın"})

	response := server.Staff.Post("/documents", server.PrepareDocument(api.DocumentTypeInvoice))

	response.RequireProblem(http.StatusConflict, api.ErrorCodeRuleWarningUnacknowledged)
	assert.Zero(t, countDocuments(server))
}

func TestWarningAcknowledgedForTheDraftHoldsAtIssue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	rule := server.CreateRule(api.NewRule{PartyName: new("Gülşah Çetinkaya"), Warning: "Önce arayın"})

	draft := server.CreateDraft(api.DocumentTypeExpenseVoucher, func(request *api.NewDocument) { request.AcknowledgedRuleIds = &[]uuid.UUID{rule.ID} })

	assert.Equal(t, api.DocumentStatusIssued, server.IssueDocument(draft).Status)
}

func TestPlateIsStoredWithoutSpacesInUpperCase(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "34ABC123", apitest.NewServer(t).CreateDraft(api.DocumentTypeDispatch).Shipment.Driver.Plate)
}

func TestDispatchNoteNeedsADriverOrACarrier(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareDocument(api.DocumentTypeDispatch)
	request.Fields.Shipment.Driver = nil

	server.Staff.Post("/documents", request).RequireFieldError("fields.shipment.driver", api.FieldErrorCodeRequired)
}
