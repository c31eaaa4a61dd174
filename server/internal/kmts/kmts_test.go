package kmts_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/app"
	"miyar.app/server/internal/kmts"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
)

const labelJSON = `{"product":"Gram altın","purity":"995.0","weight_g":"2.5","refinery":"Örnek Rafineri","activated":true}`

func newConsentingServer(t *testing.T, overrides ...func(*app.Dependencies)) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t, overrides...)
	server.Staff.Post("/kmts/consent", nil).RequireSuccess()
	return server
}

func useGateway(t *testing.T, handler http.HandlerFunc) func(*app.Dependencies) {
	gateway := httptest.NewServer(handler)
	t.Cleanup(gateway.Close)
	return func(d *app.Dependencies) {
		d.KMTS = kmts.HTTPClient{URL: gateway.URL, Token: "token", Timeout: time.Minute}
	}
}

func lookUpLabel(client apitest.Client, code string) apitest.Response {
	return client.Post("/kmts/lookup", api.KmtsLookup{Code: code})
}

func TestLookupNeedsTheDisclosure(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	lookUpLabel(server.Staff, fake.ActiveLabelCode).RequireProblem(http.StatusConflict, api.ErrorCodeKmtsConsentRequired)
}

func TestOneAcceptanceCoversTheOrganisation(t *testing.T) {
	t.Parallel()
	server := newConsentingServer(t)

	lookUpLabel(server.OtherBranchManager, fake.ActiveLabelCode).RequireSuccess()
}

func TestFirstAcceptanceIsKept(t *testing.T) {
	t.Parallel()
	server := newConsentingServer(t)
	server.Clock.SetTime(apitest.StartTime.Add(time.Hour))

	actual := apitest.DecodeBody[api.KmtsConsent](server.Manager.Post("/kmts/consent", nil))

	assert.WithinDuration(t, apitest.StartTime, *actual.KmtsConsentAt, 0)
}

func TestHistoryListsFoundLabelsNewestFirst(t *testing.T) {
	t.Parallel()
	server := newConsentingServer(t)
	for index, code := range []string{fake.ActiveLabelCode, "unknown", fake.InactiveLabelCode} {
		server.Clock.SetTime(apitest.StartTime.Add(time.Duration(index) * time.Minute))
		lookUpLabel(server.Staff, code)
	}

	page := apitest.DecodeBody[api.KmtsQueryPage](server.Staff.Get("/kmts/queries"))

	actual := lo.Map(page.Items, func(query api.KmtsQuery, _ int) string { return query.Code })
	assert.Equal(t, []string{fake.InactiveLabelCode, fake.ActiveLabelCode}, actual)
}

func TestBlankCodeIsAFieldError(t *testing.T) {
	t.Parallel()

	lookUpLabel(newConsentingServer(t).Staff, "  ").RequireFieldError("code", api.FieldErrorCodeRequired)
}

func TestUnconfiguredRegistryIsUnavailable(t *testing.T) {
	t.Parallel()
	server := newConsentingServer(t, func(d *app.Dependencies) { d.KMTS = kmts.HTTPClient{} })

	lookUpLabel(server.Staff, "A1").RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeKmtsUnavailable)
}

func TestGatewayGetsTheTrimmedCodeAndTheToken(t *testing.T) {
	t.Parallel()
	server := newConsentingServer(t, useGateway(t, func(w http.ResponseWriter, r *http.Request) {
		assert.JSONEq(t, `{"code":"A1"}`, string(lo.Must(io.ReadAll(r.Body))))
		assert.Equal(t, "Bearer token", r.Header.Get("Authorization"))
		lo.Must(io.WriteString(w, labelJSON))
	}))

	lookUpLabel(server.Staff, " A1\n").RequireSuccess()
}

func TestGatewayLabelIsReturned(t *testing.T) {
	t.Parallel()
	server := newConsentingServer(t, useGateway(t, func(w http.ResponseWriter, _ *http.Request) { lo.Must(io.WriteString(w, labelJSON)) }))

	actual := apitest.DecodeBody[api.KmtsQuery](lookUpLabel(server.Staff, "A1"))

	assert.Equal(t, []any{"Gram altın", "995.0", "2.5", "Örnek Rafineri", true},
		[]any{actual.Product, actual.Purity, actual.WeightG.String(), actual.Refinery, actual.Activated})
}

func TestOnlyTheGatewaysOwnAnswerMeansNotFound(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		status         int
		body           string
		expectedStatus int
	}{
		"unknown label":      {http.StatusNotFound, `{"detail":"Label not found"}`, http.StatusNotFound},
		"wrong path":         {http.StatusNotFound, "404 page not found", http.StatusServiceUnavailable},
		"server error":       {http.StatusInternalServerError, "", http.StatusServiceUnavailable},
		"incomplete label":   {http.StatusOK, `{"product":"Gram altın"}`, http.StatusServiceUnavailable},
		"maintenance notice": {http.StatusOK, "<html>", http.StatusServiceUnavailable},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := newConsentingServer(t, useGateway(t, func(w http.ResponseWriter, _ *http.Request) {
				http.Error(w, testCase.body, testCase.status)
			}))

			assert.Equal(t, testCase.expectedStatus, lookUpLabel(server.Staff, "A1").Status)
		})
	}
}
