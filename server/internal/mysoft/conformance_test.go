//go:build conformance

package mysoft_test

import (
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/mysoft"
	"miyar.app/server/test/fake"
)

// validateExchanges fails the test for each later request or response that Mysoft's OpenAPI
// document does not allow. That document omits the token endpoint.
func validateExchanges(t *testing.T, provider *fake.Mysoft) {
	t.Helper()
	path := filepath.Join(os.Getenv("REFERENCE_DATA_DIRECTORY"), "provider-specs", "mysoft-edocument-v8.openapi.json")
	document, err := openapi3.NewLoader().LoadFromFile(path)
	require.NoError(t, err, "REFERENCE_DATA_DIRECTORY must contain Mysoft's OpenAPI document")

	provider.ObserveExchanges(func(exchange fake.MysoftExchange) {
		request := exchange.Request
		if request.URL.Path == "/oauth/token" {
			return
		}
		item := document.Paths.Value(request.URL.Path)
		require.NotNil(t, item, "undocumented path %s", request.URL.Path)
		operation := item.GetOperation(request.Method)
		require.NotNil(t, operation, "undocumented method of %s", request.URL.Path)
		for name := range request.URL.Query() {
			require.NotNil(t, operation.Parameters.GetByInAndName("query", name), "undocumented parameter %s of %s", name, request.URL.Path)
		}
		input := &openapi3filter.RequestValidationInput{
			Request: request,
			Route:   &routers.Route{Spec: document, Path: request.URL.Path, PathItem: item, Method: request.Method, Operation: operation},
			Options: &openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
		}
		require.NoError(t, openapi3filter.ValidateRequest(t.Context(), input), request.URL.Path)
		output := &openapi3filter.ResponseValidationInput{
			RequestValidationInput: input, Status: exchange.Status, Header: http.Header{"Content-Type": {"application/json"}},
			Options: &openapi3filter.Options{IncludeResponseStatus: true},
		}
		require.NoError(t, openapi3filter.ValidateResponse(t.Context(), output.SetBodyBytes(exchange.ResponseBody)), request.URL.Path)
	})
}

// buildFullDocument sets every optional field, so that every field of the models is sent.
func buildFullDocument(kind api.SeriesKind) mysoft.Document {
	value := decimal.RequireFromString("12.5")
	document := mysoft.Document{
		Reference: mysoft.Reference{Kind: kind, ETTN: uuid.New()}, Number: "B002027000000001", IssuedAt: time.Now(),
		PaymentMethod: api.PaymentMethodCard, Note: "Not",
		Party: api.DocumentParty{
			Name: "Gülşah Çetinkaya", TaxID: nationalID, TaxOffice: new("Beyazıt"), Email: new("gulsah@example.com"),
			Address: new("Bağdat Cad. No: 5"), District: new("Kadıköy"), City: new("İstanbul"),
		},
		Shipment: api.Shipment{
			Address: "Bağdat Cad. No: 5", District: "Kadıköy", City: "İstanbul", PostalCode: "34710",
			Driver:  &api.ShipmentDriver{FirstName: "Ali", LastName: "Usta", NationalID: nationalID, Plate: "34ABC123"},
			Carrier: &api.ShipmentCarrier{Name: "Örnek Kargo", TaxID: "4540536920"},
		},
		Confirmation: mysoft.Confirmation{Phone: "+905321234567", Code: "123456", OperatorName: "Örnek Telekom", OperatorTaxID: "4540536920"},
	}
	for _, treatment := range []api.TaxTreatment{api.TaxTreatmentSpecialBase, api.TaxTreatmentExempt, api.TaxTreatmentStandard} {
		document.Lines = append(document.Lines, mysoft.Line{
			ProductID: uuid.New(), ProductName: "Bilezik", Metal: api.MetalGold, TaxTreatment: treatment, Unit: api.ProductUnitGram,
			Note: "Milyem: 916", Quantity: value, Amount: value, WithholdingRate: decimal.New(2, -2),
		})
	}
	return document
}

func TestDocumentOperationsConformance(t *testing.T) {
	client, provider := connectClient(time.Minute)
	client.Settings.ConnectorGUID = uuid.NewString()
	validateExchanges(t, provider)

	for index, kind := range []api.SeriesKind{api.SeriesKindEInvoice, api.SeriesKindEArchive, api.SeriesKindEExpense, api.SeriesKindDispatch} {
		document := buildFullDocument(kind)
		require.NoError(t, client.RegisterSeries(t.Context(), shopAccount, kind, fmt.Sprintf("B0%d", index)))
		_, err := client.GetStatus(t.Context(), shopAccount, document.Reference)
		require.ErrorIs(t, err, mysoft.ErrDocumentNotFound)
		require.NoError(t, client.SendDocument(t.Context(), shopAccount, document))
		require.True(t, mysoft.IsRejection(client.SendDocument(t.Context(), shopAccount, document)))
		_, err = client.GetStatus(t.Context(), shopAccount, document.Reference)
		require.NoError(t, err)
		_, err = client.DownloadPDF(t.Context(), shopAccount, document.Reference)
		require.NoError(t, err)
		if kind == api.SeriesKindEArchive || kind == api.SeriesKindEExpense {
			require.NoError(t, client.CancelDocument(t.Context(), shopAccount, document.Reference, time.Now(), "Yanlış tutar"))
		}
	}
}

func TestCompanyOperationsConformance(t *testing.T) {
	client, provider := connectClient(time.Minute)
	validateExchanges(t, provider)

	_, err := client.ListCompanies(t.Context(), shopAccount)
	require.NoError(t, err)
	for _, taxID := range []string{nationalID, "4540536920"} {
		_, err = client.LookUpTaxpayer(t.Context(), shopAccount, taxID)
		require.NoError(t, err)
	}
}
