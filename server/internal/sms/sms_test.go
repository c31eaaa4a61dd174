package sms_test

import (
	"encoding/hex"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/sms"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
	"miyar.app/server/test/fixture"
)

const integrationPath = "/integrations/sms"

func connectAccount(server *apitest.Server, edits ...func(*api.SmsCredentials)) apitest.Response {
	credentials := fixture.NewSMSCredentials()
	for _, edit := range edits {
		edit(&credentials)
	}
	return server.Manager.Put(integrationPath, credentials)
}

func newConnectedServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	connectAccount(server).RequireSuccess()
	return server
}

func sendCustomerCode(client apitest.Client) apitest.Response {
	return client.Post("/auth/otp", api.CodeRequest{Phone: fixture.CustomerPhone, Purpose: new(api.CodePurposeVerification)})
}

// findSendingUsername returns the account that sends the client's codes. The default account is "".
func findSendingUsername(server *apitest.Server, client apitest.Client) string {
	sendCustomerCode(client).RequireSuccess()
	return lo.Must(server.Fakes.SMS.FindLatestMessage(fixture.CustomerPhone)).Username
}

func sendTestMessage(server *apitest.Server) apitest.Response {
	return server.Manager.Post(integrationPath+"/test", api.SmsTest{Language: api.LanguageEn})
}

func TestConnectedAccountSendsTheCodes(t *testing.T) {
	t.Parallel()
	server := newConnectedServer(t)

	assert.Equal(t, fixture.NewSMSCredentials().Username, findSendingUsername(server, server.Staff))
}

func TestAnotherOrganisationKeepsTheDefaultAccount(t *testing.T) {
	t.Parallel()
	server := newConnectedServer(t)

	otherStaff := server.NewClient(server.CreateShop(fixture.ShopOptions{}).Staff.Token)

	assert.Empty(t, findSendingUsername(server, otherStaff))
}

func TestSecondAccountReplacesTheFirst(t *testing.T) {
	t.Parallel()
	server := newConnectedServer(t)

	connectAccount(server, func(c *api.SmsCredentials) { c.SmsProvider, c.Username = api.SmsProviderGoldmesaj, "ornek" }).RequireSuccess()

	assert.Equal(t, "ornek", findSendingUsername(server, server.Staff))
}

func TestRejectedReplacementKeepsTheFirstAccount(t *testing.T) {
	t.Parallel()
	server := newConnectedServer(t)

	connectAccount(server, func(c *api.SmsCredentials) { c.Username, c.Password = "ornek", "wrong" }).
		RequireProblem(http.StatusBadRequest, api.ErrorCodeSmsCredentialsRejected)

	assert.Equal(t, fixture.NewSMSCredentials().Username, findSendingUsername(server, server.Staff))
}

func TestDisconnectingRestoresTheDefaultAccount(t *testing.T) {
	t.Parallel()
	server := newConnectedServer(t)

	server.Manager.Delete(integrationPath).RequireSuccess()

	assert.Empty(t, findSendingUsername(server, server.Staff))
}

func TestPastedPasswordIsTrimmed(t *testing.T) {
	t.Parallel()

	connectAccount(apitest.NewServer(t), func(c *api.SmsCredentials) { c.Password += " \n" }).RequireSuccess()
}

func TestSenderNameTakesTheProvidersSpelling(t *testing.T) {
	t.Parallel()

	response := connectAccount(apitest.NewServer(t), func(c *api.SmsCredentials) { c.SenderName = "Örnekkuyum" })

	assert.Equal(t, "ORNEKKUYUM", apitest.DecodeBody[api.SmsIntegration](response).Account.SenderName)
}

func TestUnapprovedSenderNameIsRejectedWithTheApprovedNames(t *testing.T) {
	t.Parallel()

	response := connectAccount(apitest.NewServer(t), func(c *api.SmsCredentials) { c.SenderName = "BASKA" })

	details := response.RequireProblem(http.StatusBadRequest, api.ErrorCodeSmsSenderRejected)
	assert.Equal(t, fake.SMSSenderName, (*details.Params)["approved_names"])
}

func TestCredentialsAreNotReturned(t *testing.T) {
	t.Parallel()

	body := string(newConnectedServer(t).Manager.Get(integrationPath).RequireSuccess().Body)

	assert.NotContains(t, body, fixture.NewSMSCredentials().Username)
	assert.NotContains(t, body, fake.SMSPassword)
}

func TestCredentialsAreStoredEncrypted(t *testing.T) {
	t.Parallel()

	row := apitest.QueryColumn[string](newConnectedServer(t), "SELECT a::text FROM sms_accounts a")[0]

	assert.NotContains(t, row, hex.EncodeToString([]byte(fixture.NewSMSCredentials().Username)))
	assert.NotContains(t, row, hex.EncodeToString([]byte(fake.SMSPassword)))
}

func TestServerAddressIsShownBeforeAnAccountIsConnected(t *testing.T) {
	t.Parallel()

	actual := apitest.DecodeBody[api.SmsIntegration](apitest.NewServer(t).Manager.Get(integrationPath))

	assert.Equal(t, api.SmsIntegration{ServerIPAddresses: []string{"203.0.113.10"}}, actual)
}

func TestBalanceComesFromTheProvider(t *testing.T) {
	t.Parallel()

	balance := apitest.DecodeBody[api.SmsBalance](newConnectedServer(t).Manager.Get(integrationPath + "/balance"))

	assert.Equal(t, fake.SMSCreditCount, balance.CreditCount)
}

func TestTestMessageReachesTheManagerWithTheLocalTime(t *testing.T) {
	t.Parallel()
	server := newConnectedServer(t)
	server.Clock.AdvanceTime(7 * time.Second)

	sendTestMessage(server).RequireSuccess()

	assert.Contains(t, lo.Must(server.Fakes.SMS.FindLatestMessage(server.Shop.Manager.Phone)).Text, "12:00:07")
}

func TestTestMessageNeverUsesTheDefaultAccount(t *testing.T) {
	t.Parallel()

	sendTestMessage(apitest.NewServer(t)).RequireProblem(http.StatusConflict, api.ErrorCodeSmsNotConnected)
}

func TestSignInCodeFallsBackToTheDefaultAccount(t *testing.T) {
	t.Parallel()
	server := newConnectedServer(t)
	server.Fakes.SMSProvider.SetError(sms.ErrInsufficientCredit)

	server.Anonymous.Post("/auth/otp", api.CodeRequest{Phone: server.Shop.Manager.Phone}).RequireSuccess()

	assert.Equal(t, []string{"default"}, apitest.QueryColumn[string](server, "SELECT sent_via FROM otp_challenges"))
}

func TestCustomerCodeReportsTheCauseOfAFailure(t *testing.T) {
	t.Parallel()
	server := newConnectedServer(t)
	for cause, expectedCode := range map[error]api.ErrorCode{
		sms.ErrCredentialsRejected: api.ErrorCodeSmsCredentialsRejected,
		sms.ErrIPNotAllowed:        api.ErrorCodeSmsIPNotAllowed,
		sms.ErrInsufficientCredit:  api.ErrorCodeSmsCreditInsufficient,
		sms.ErrSenderNameRejected:  api.ErrorCodeSmsSenderRejected,
		sms.ErrPhoneRejected:       api.ErrorCodeSmsPhoneRejected,
		sms.ErrMessageRejected:     api.ErrorCodeSmsMessageRejected,
		sms.ErrRateLimited:         api.ErrorCodeSmsProviderBusy,
		sms.ErrUnreachable:         api.ErrorCodeSmsProviderUnreachable,
		errors.New("unknown"):      api.ErrorCodeSmsProviderFailed,
	} {
		server.Fakes.SMSProvider.SetError(cause)

		sendCustomerCode(server.Staff).RequireProblem(http.StatusBadGateway, expectedCode)
	}
}
