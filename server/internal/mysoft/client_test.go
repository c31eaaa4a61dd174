package mysoft_test

import (
	"context"
	"encoding/json"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/mysoft"
	"miyar.app/server/test/fake"
)

const (
	lookUpOperation = "getGibAccountModel"
	nationalID      = "19090909018"
)

var shopAccount = mysoft.Account{ClientID: "shop", ClientSecret: fake.MysoftClientSecret, TaxID: "1234567890"}

func connectClient(timeout time.Duration) (*mysoft.Client, *fake.Mysoft) {
	provider := fake.NewMysoft()
	return mysoft.NewClient(mysoft.Settings{BaseURL: "http://mysoft.test", Timeout: timeout}, provider), provider
}

func lookUpTaxpayer(t *testing.T, client *mysoft.Client) error {
	t.Helper()
	_, err := client.LookUpTaxpayer(t.Context(), shopAccount, nationalID)
	return err
}

func TestTokenIsReused(t *testing.T) {
	client, provider := connectClient(time.Minute)

	require.NoError(t, lookUpTaxpayer(t, client))
	require.NoError(t, lookUpTaxpayer(t, client))

	assert.Equal(t, 1, provider.CountCalls("token"))
}

func TestExpiredTokenIsRenewed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, provider := connectClient(time.Minute)
		require.NoError(t, lookUpTaxpayer(t, client))
		time.Sleep(5 * time.Minute)

		require.NoError(t, lookUpTaxpayer(t, client))

		assert.Equal(t, 2, provider.CountCalls("token"))
	})
}

func TestRevokedTokenIsRenewed(t *testing.T) {
	client, provider := connectClient(time.Minute)
	require.NoError(t, lookUpTaxpayer(t, client))
	provider.RevokeTokens()

	assert.NoError(t, lookUpTaxpayer(t, client))
}

func TestSlowCallTimesOut(t *testing.T) {
	client, provider := connectClient(20 * time.Millisecond)
	provider.InterceptOperation(lookUpOperation, fake.DelayRequest(time.Hour))

	assert.ErrorIs(t, lookUpTaxpayer(t, client), context.DeadlineExceeded)
}

func TestErrorsDoNotQuoteTheNationalID(t *testing.T) {
	client, provider := connectClient(time.Minute)
	for _, interceptor := range []fake.MysoftInterceptor{fake.DropRequest, fake.RejectRequest(nationalID + " hatalı")} {
		provider.InterceptOperation(lookUpOperation, interceptor)

		assert.NotContains(t, lookUpTaxpayer(t, client).Error(), nationalID)
	}
}

func TestOnlyADefiniteRefusalIsARejection(t *testing.T) {
	client, provider := connectClient(time.Minute)
	refusal := map[string]any{"succeed": false}
	for _, testCase := range []struct {
		status   int
		body     any
		expected bool
	}{
		{http.StatusOK, refusal, true},
		{http.StatusBadRequest, "invalid model", true},
		{http.StatusRequestTimeout, refusal, false},
		{http.StatusTooManyRequests, refusal, false},
		{http.StatusInternalServerError, refusal, false},
		{http.StatusGatewayTimeout, "timeout", false},
		{http.StatusOK, map[string]any{}, false},
		{http.StatusOK, "maintenance", false},
	} {
		provider.InterceptOperation(lookUpOperation, fake.ReplaceResponse(testCase.status, testCase.body))

		err := lookUpTaxpayer(t, client)

		require.Error(t, err)
		assert.Equal(t, testCase.expected, mysoft.IsRejection(err), "status %d, body %v", testCase.status, testCase.body)
	}
}

func TestRegistrationNeedsAnActiveInvoiceMailbox(t *testing.T) {
	client, provider := connectClient(time.Minute)
	for taxpayer, expected := range map[string]bool{
		`{"gibAccountAliasList": [{"aliasType": 1, "gibDocumentType": 1}]}`:                                           true,
		`{"gibAccountAliasList": [{"aliasType": 1, "gibDocumentType": 1}], "isPassive": true}`:                        false,
		`{"gibAccountAliasList": [{"aliasType": 1, "gibDocumentType": 1, "aliasDeleteDate": "2026-01-01T00:00:00"}]}`: false,
		`{"gibAccountAliasList": [{"aliasType": 2, "gibDocumentType": 1}, {"aliasType": 1, "gibDocumentType": 2}]}`:   false,
		`null`: false,
	} {
		provider.InterceptOperation(lookUpOperation, fake.ReplaceResponse(http.StatusOK, map[string]any{"succeed": true, "data": json.RawMessage(taxpayer)}))

		registration, err := client.LookUpTaxpayer(t.Context(), shopAccount, nationalID)

		require.NoError(t, err)
		assert.Equal(t, expected, registration.HasInvoiceMailbox, taxpayer)
	}
}
