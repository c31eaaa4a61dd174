package issuing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func getSentModel(t *testing.T, server *apitest.Server, document api.Document) map[string]any {
	t.Helper()
	sent, ok := server.Fakes.Mysoft.FindDocument(document.ID)
	require.True(t, ok, "the integrator did not receive document %s", document.ID)
	return sent.Model
}

func TestInvoiceLinesCarryTheCodeOfTheirTaxTreatment(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	for _, testCase := range []struct {
		treatment    api.TaxTreatment
		expectedType string
		expectedLine map[string]any
	}{
		{api.TaxTreatmentSpecialBase, "OZELMATRAH", map[string]any{
			"taxExemptionReasonCode": "805", "amtTra": 132429.33, "taxableAmtTra": 7853.33, "vatRate": 20.0, "amtVatTra": 1570.67,
			"note": "Milyem: 916,0, has: 18,320 g, külçe bedeli: 124.576,00 TL",
		}},
		{api.TaxTreatmentExempt, "ISTISNA", map[string]any{"taxExemptionReasonCode": "230", "amtTra": 134000.0, "vatRate": 0.0, "amtVatTra": 0.0}},
		{api.TaxTreatmentStandard, "SATIS", map[string]any{"amtTra": 111666.67, "taxableAmtTra": 111666.67, "amtVatTra": 22333.33}},
	} {
		product := server.CreateProduct(func(product *api.NewProduct) { product.TaxTreatment = testCase.treatment })

		model := getSentModel(t, server, issueInvoice(server, func(request *api.NewDocument) { request.Fields.Lines[0].ProductID = product.ID }))

		assert.Equal(t, testCase.expectedType, model["invoiceType"])
		assert.Subset(t, model["invoiceDetail"].([]any)[0], testCase.expectedLine)
	}
}

func TestInvoiceForbidsASilentTypeSwitch(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	assert.Subset(t, getSentModel(t, server, issueInvoice(server)), map[string]any{
		"eDocumentType": "EARSIVFATURA", "isThrowExceptionOnEDocumentTypeChange": true,
	})
}

func TestDocumentTimeIsIstanbulTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	assert.Equal(t, "2027-01-08T12:00:00.000Z", getSentModel(t, server, issueInvoice(server))["docTime"])
}

func TestBuyerWithoutAnAddressGetsTheShopsDistrict(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	assert.Subset(t, getSentModel(t, server, issueInvoice(server))["invoiceAccount"], map[string]any{"citySubdivision": "Fatih", "cityName": "İstanbul"})
}

func TestDispatchNoteForAnUnregisteredRecipientGoesToTheAuthoritysMailbox(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	model := getSentModel(t, server, server.IssueDocument(server.CreateDraft(api.DocumentTypeDispatch)))

	assert.Equal(t, "urn:mail:irsaliyepk@gib.gov.tr", model["pkAlias"])
}
