package legalsettings_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func setValue(server *apitest.Server, nameAndDate, value string) apitest.Response {
	return server.Manager.Put("/legal-settings/"+nameAndDate, api.LegalSettingUpdate{Value: *apitest.NewDecimal(value)})
}

func listCashLimits(server *apitest.Server) []string {
	settings := apitest.DecodeBody[api.LegalSettingList](server.Manager.Get("/legal-settings")).Items
	return lo.FilterMap(settings, func(setting api.LegalSetting, _ int) (string, bool) {
		return setting.EffectiveFrom.String() + " " + setting.Value.String(), setting.Name == api.LegalSettingNameCashLimit
	})
}

func TestListHoldsTheCurrentAndTheScheduledValue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	setValue(server, "cash_limit/2027-01-08", "40000").RequireSuccess()
	setValue(server, "cash_limit/2027-07-01", "50000").RequireSuccess()

	assert.Equal(t, []string{"2027-01-08 40000", "2027-07-01 50000"}, listCashLimits(server))
}

func TestDeletingAValueRestoresTheStatutoryOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	setValue(server, "cash_limit/2027-01-08", "40000").RequireSuccess()

	server.Manager.Delete("/legal-settings/cash_limit/2027-01-08").RequireSuccess()

	assert.Equal(t, []string{"2024-11-30 30000"}, listCashLimits(server))
}

func TestPastDateIsRefused(t *testing.T) {
	t.Parallel()

	setValue(apitest.NewServer(t), "cash_limit/2027-01-07", "1").RequireFieldError("effective_from", api.FieldErrorCodeTooSmall)
}

func TestRateGivenAsAPercentageIsRefused(t *testing.T) {
	t.Parallel()

	setValue(apitest.NewServer(t), "vat_rate/2027-01-08", "20").RequireFieldError("value", api.FieldErrorCodeTooLarge)
}

func TestRetentionPeriodIsNotEditable(t *testing.T) {
	t.Parallel()

	setValue(apitest.NewServer(t), "obliged_retention_years/2027-01-08", "1").RequireFieldError("name", api.FieldErrorCodeInvalid)
}
