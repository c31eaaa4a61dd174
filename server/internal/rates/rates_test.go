package rates_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

// untilMidnight is the time from apitest.StartTime to the next day in Istanbul.
const untilMidnight = 12 * time.Hour

var goldRate = api.ReferenceRate{Metal: api.MetalGold, Rate: decimal.NewFromInt(6900)}

func getDayRates(server *apitest.Server) api.DayRates {
	return apitest.DecodeBody[api.DayRates](server.Staff.Get("/rates"))
}

func TestStaffSetTheDaysFirstReferenceRate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Staff.Put("/rates/reference", goldRate).RequireSuccess()

	assert.Equal(t, "6900", getDayRates(server).ReferenceRates[0].Rate.String())
}

func TestStaffCannotChangeTheReferenceRate(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	server.Staff.Put("/rates/reference", goldRate).RequireProblem(http.StatusConflict, api.ErrorCodeReferenceRateAlreadySet)
}

func TestReferenceRateEndsAtMidnightInIstanbul(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	server.Clock.AdvanceTime(untilMidnight)

	assert.Empty(t, getDayRates(server).ReferenceRates)
}

func TestIssuedLineSuppliesTheDaysPureRate(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)

	server.IssueDocument(server.CreateDraft(api.DocumentTypeInvoice))

	assert.Equal(t, "6850", getDayRates(server).RecentTrades[0].PureRate.String())
}

func TestYesterdaysTradeSuppliesItsProductButNotItsRate(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	invoice := server.IssueDocument(server.CreateDraft(api.DocumentTypeInvoice))

	server.Clock.AdvanceTime(untilMidnight)

	expected := api.RecentTrade{Side: api.TradeSideSale, Metal: api.MetalGold, ProductID: &invoice.Lines[0].ProductID}
	assert.Equal(t, []api.RecentTrade{expected}, getDayRates(server).RecentTrades)
}

func TestVATRateChangesOnItsEffectiveDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecuteSQL("INSERT INTO legal_settings (org_id, name, effective_from, value) VALUES ($1, 'vat_rate', '2027-01-09', 0.22)", server.Shop.OrgID)

	rateBefore := getDayRates(server).VatRate
	server.Clock.AdvanceTime(untilMidnight)

	assert.Equal(t, []string{"0.2", "0.22"}, []string{rateBefore.String(), getDayRates(server).VatRate.String()})
}
