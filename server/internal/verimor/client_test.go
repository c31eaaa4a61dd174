package verimor_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/sms"
	"miyar.app/server/internal/verimor"
	"miyar.app/server/test/smstest"
)

func sendMessage(t *testing.T, endpoint sms.Endpoint) error {
	t.Helper()
	return verimor.Client{Endpoint: endpoint}.SendMessage(t.Context(), smstest.Credentials, smstest.Message)
}

func getBalance(t *testing.T, endpoint sms.Endpoint) (int, error) {
	t.Helper()
	return verimor.Client{Endpoint: endpoint}.GetBalance(t.Context(), smstest.Credentials)
}

func TestSendRequestHasTheDocumentedFields(t *testing.T) {
	endpoint, requests := smstest.RecordRequest(t, http.StatusOK, "20212")

	require.NoError(t, sendMessage(t, endpoint))

	request := <-requests
	assert.Equal(t, "POST /v2/send.json", request.Line)
	assert.Equal(t, "application/json", request.ContentType)
	assert.JSONEq(t, `{
		"username": "908501234567", "password": "secret&\"ş", "source_addr": "ORNEKKUYUM", "valid_for": "00:05",
		"messages": [{"dest": "905321112233", "msg": "Doğrulama kodunuz: 123456"}]
	}`, request.Body)
}

func TestForeignNumberStartsWithTwoZeros(t *testing.T) {
	endpoint, requests := smstest.RecordRequest(t, http.StatusOK, "20212")

	err := verimor.Client{Endpoint: endpoint}.SendMessage(t.Context(), smstest.Credentials, sms.Message{Phone: "+4915123456789"})

	require.NoError(t, err)
	assert.Contains(t, (<-requests).Body, `"dest":"004915123456789"`)
}

func TestBothSendResponsesAreASuccess(t *testing.T) {
	for _, body := range []string{"20212\n", `{"campaign_id":98765432,"custom_id":null,"status":"0"}`} {
		assert.NoError(t, sendMessage(t, smstest.ServeResponse(t, http.StatusOK, body)), body)
	}
}

func TestResponseWithoutACampaignIDIsAFailure(t *testing.T) {
	for _, body := range []string{"", "{}", "<html>Bakım</html>"} {
		assert.Error(t, sendMessage(t, smstest.ServeResponse(t, http.StatusOK, body)), body)
	}
}

func TestBalanceRequestEscapesTheCredentials(t *testing.T) {
	endpoint, requests := smstest.RecordRequest(t, http.StatusOK, "123")

	_, err := getBalance(t, endpoint)

	require.NoError(t, err)
	assert.Equal(t, "GET /v2/balance?password=secret%26%22%C5%9F&username=908501234567", (<-requests).Line)
}

func TestBothBalanceResponsesAreRead(t *testing.T) {
	for body, expected := range map[string]int{"123": 123, `{"balance":1500,"bonus":0}`: 1500} {
		actual, err := getBalance(t, smstest.ServeResponse(t, http.StatusOK, body))

		require.NoError(t, err, body)
		assert.Equal(t, expected, actual, body)
	}
}

func TestBothHeaderListsAreRead(t *testing.T) {
	for _, body := range []string{`["NAME1","NAME2"]`, `[{"header":"NAME1"},{"header":"NAME2"}]`} {
		client := verimor.Client{Endpoint: smstest.ServeResponse(t, http.StatusOK, body)}

		names, err := client.ListSenderNames(t.Context(), smstest.Credentials)

		require.NoError(t, err, body)
		assert.Equal(t, []string{"NAME1", "NAME2"}, names, body)
	}
}

func TestErrorResponsesHaveACause(t *testing.T) {
	for _, response := range []struct {
		status   int
		body     string
		expected error
	}{
		{401, "Geçersiz kullanıcı adı/şifre", sms.ErrCredentialsRejected},
		{401, "Hesabınızda izinli IP ayarları yapılmamış", sms.ErrIPNotAllowed},
		{400, "INSUFFICIENT_CREDITS\n", sms.ErrInsufficientCredit},
		{400, "INVALID_SOURCE_ADDRESS", sms.ErrSenderNameRejected},
		{400, "NUMERIC_SOURCE_ADDRESS_NOT_ALLOWED", sms.ErrSenderNameRejected},
		{400, "MISSING_DESTINATION_ADDRESS", sms.ErrPhoneRejected},
		{400, "INVALID_DESTINATION_ADDRESS", sms.ErrPhoneRejected},
		{400, "MISSING_MESSAGE", sms.ErrMessageRejected},
		{400, "MESSAGE_TOO_LONG", sms.ErrMessageRejected},
		{400, "FORBIDDEN_MESSAGE", sms.ErrMessageRejected},
		{400, "INVALID_UTF8", sms.ErrMessageRejected},
		{400, "MUKERRER_RAPORLAMA", sms.ErrMessageRejected},
		{400, "MISSING_IYS_BRAND_CODE", sms.ErrMessageRejected},
		{400, "AHS_AUTHORIZATION_ERROR", sms.ErrMessageRejected},
		{400, "NO_AHS_BRAND_ERROR", sms.ErrMessageRejected},
		{400, "INVALID_IYS_RECIPIENT_TYPE", sms.ErrMessageRejected},
		{429, "", sms.ErrRateLimited},
		{500, "", sms.ErrUnreachable},
	} {
		t.Run(strconv.Itoa(response.status)+" "+response.body, func(t *testing.T) {
			assert.ErrorIs(t, sendMessage(t, smstest.ServeResponse(t, response.status, response.body)), response.expected)
		})
	}
}

func TestMalformedRequestErrorsNameTheirCode(t *testing.T) {
	for _, code := range []string{
		"INVALID_PERIOD", "INVALID_DELIVERY_TIME", "INVALID_DATACODING", "INVALID_JSON", "MESSAGE_COUNT_LIMIT_EXCEEDED",
	} {
		assert.ErrorContains(t, sendMessage(t, smstest.ServeResponse(t, http.StatusBadRequest, code)), code)
	}
}

func TestUndocumentedBodyIsReportedByItsStatusAlone(t *testing.T) {
	for _, status := range []int{403, 413, 422} {
		err := sendMessage(t, smstest.ServeResponse(t, status, smstest.Credentials.Password))

		assert.EqualError(t, err, "verimor: provider rejected the request: HTTP status "+strconv.Itoa(status))
	}
}

func TestTimeoutMeansUnreachable(t *testing.T) {
	assert.ErrorIs(t, sendMessage(t, smstest.ServeTimeout(t)), sms.ErrUnreachable)
}

func TestTransportErrorsOmitTheCredentialsInTheURL(t *testing.T) {
	for name, endpoint := range map[string]sms.Endpoint{"timeout": smstest.ServeTimeout(t), "invalid URL": {BaseURL: "://"}} {
		_, err := getBalance(t, endpoint)

		require.Error(t, err, name)
		assert.NotContains(t, err.Error(), "secret", name)
		assert.NotContains(t, err.Error(), smstest.Credentials.Username, name)
	}
}
