package goldmesaj_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/goldmesaj"
	"miyar.app/server/internal/sms"
	"miyar.app/server/test/smstest"
)

func newClient(t *testing.T, body string) goldmesaj.Client {
	t.Helper()
	return goldmesaj.Client{Endpoint: smstest.ServeResponse(t, http.StatusOK, body)}
}

func sendMessage(t *testing.T, endpoint sms.Endpoint) error {
	t.Helper()
	return goldmesaj.Client{Endpoint: endpoint}.SendMessage(t.Context(), smstest.Credentials, smstest.Message)
}

func TestSendRequestHasTheKnownFields(t *testing.T) {
	endpoint, requests := smstest.RecordRequest(t, http.StatusOK, `{"status":"ok"}`)

	require.NoError(t, sendMessage(t, endpoint))

	request := <-requests
	assert.Equal(t, "POST /sendSMS", request.Line)
	assert.JSONEq(t, `{
		"username": "908501234567", "password": "secret&\"ş", "sdate": "", "vperiod": "23", "gate": "0",
		"message": {"sender": "ORNEKKUYUM", "text": "Doğrulama kodunuz: 123456", "utf8": "1", "gsm": ["905321112233"]}
	}`, request.Body)
}

func TestSuccessIsReadWhateverTheScalarTypes(t *testing.T) {
	for _, body := range []string{
		`{"status":"ok","error":"","mesaj":"","sonuc":true,"gonderilenAdet":1,"hataliAdet":0,"result":{"messageid":"7","count":1,"kredi":9}}`,
		`{"status":"ok","error":false,"sonuc":"1","gonderilenAdet":"1","hataliAdet":"0","result":{"kredi":"9"}}`,
	} {
		assert.NoError(t, sendMessage(t, smstest.ServeResponse(t, http.StatusOK, body)), body)
	}
}

// GoldMesaj publishes no error texts, so these descriptions are invented.
func TestErrorResponsesHaveACause(t *testing.T) {
	for _, response := range []struct {
		status   int
		body     string
		expected error
	}{
		{200, `{"status":"error","error":"Kullanıcı adı veya şifre hatalı"}`, sms.ErrCredentialsRejected},
		{200, `{"status":"error","error":"Bu IP adresine izin verilmiyor"}`, sms.ErrIPNotAllowed},
		{200, `{"status":"error","error":true,"mesaj":"KREDİNİZ YETERSİZ"}`, sms.ErrInsufficientCredit},
		{400, `{"status":"error","mesaj":"Gönderen başlığı onaylı değil"}`, sms.ErrSenderNameRejected},
		{200, `{"status":"ok","gonderilenAdet":0,"hataliAdet":1,"hataliGsm":["905321112233"]}`, sms.ErrPhoneRejected},
		{401, ``, sms.ErrCredentialsRejected},
		{429, ``, sms.ErrRateLimited},
		{503, `{"status":"ok"}`, sms.ErrUnreachable},
	} {
		t.Run(response.expected.Error(), func(t *testing.T) {
			assert.ErrorIs(t, sendMessage(t, smstest.ServeResponse(t, response.status, response.body)), response.expected)
		})
	}
}

func TestResponseWithoutStatusOKIsAFailure(t *testing.T) {
	for _, body := range []string{"", "{}", "<html>Bakım</html>", `{"status":"error"}`} {
		assert.Error(t, sendMessage(t, smstest.ServeResponse(t, http.StatusOK, body)), body)
	}
}

func TestErrorOmitsTheProvidersText(t *testing.T) {
	err := sendMessage(t, smstest.ServeResponse(t, http.StatusOK, `{"status":"error","error":"908501234567 bulunamadı"}`))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), smstest.Credentials.Username)
}

func TestTimeoutMeansUnreachable(t *testing.T) {
	assert.ErrorIs(t, sendMessage(t, smstest.ServeTimeout(t)), sms.ErrUnreachable)
}

func TestBalanceIsAStringOrANumber(t *testing.T) {
	for _, body := range []string{`{"status":"ok","result":"480"}`, `{"status":"ok","result":480}`} {
		balance, err := newClient(t, body).GetBalance(t.Context(), smstest.Credentials)

		require.NoError(t, err, body)
		assert.Equal(t, 480, balance, body)
	}
}

func TestMissingBalanceIsNotZero(t *testing.T) {
	_, err := newClient(t, `{"status":"ok","result":null}`).GetBalance(t.Context(), smstest.Credentials)

	assert.Error(t, err)
}

func TestSenderNamesAreRead(t *testing.T) {
	names, err := newClient(t, `{"status":"ok","result":["NAME1","NAME2"]}`).ListSenderNames(t.Context(), smstest.Credentials)

	require.NoError(t, err)
	assert.Equal(t, []string{"NAME1", "NAME2"}, names)
}

func TestSenderListOfAnotherShapeIsUnsupported(t *testing.T) {
	for _, body := range []string{`{"status":"ok","result":[{"ad":"NAME1"}]}`, `["NAME1"]`} {
		_, err := newClient(t, body).ListSenderNames(t.Context(), smstest.Credentials)

		assert.ErrorIs(t, err, errors.ErrUnsupported, body)
	}
}
