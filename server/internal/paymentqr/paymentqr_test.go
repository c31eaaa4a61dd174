package paymentqr_test

import (
	"strings"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/paymentqr"
)

const staticPayload = "7502100102110204006261660126TR5000062099990000000000030726ORNEK KUYUMCULUK LTD. STI.10020363040409"

func TestPayloadsAreParsed(t *testing.T) {
	for name, testCase := range map[string]struct {
		payload  string
		expected paymentqr.Code
	}{
		"static": {staticPayload, paymentqr.Code{IBAN: "TR500006209999000000000003"}},
		"lengths count characters": {
			"7502100102110204001061540126TR5100010099990000000000210714IŞIL ÖRNEKOĞLU100203630404E7",
			paymentqr.Code{IBAN: "TR510001009999000000000021"},
		},
		"amount and expiry": {
			"75021001021102040015031226VBB000000106122612011354340712271201203434541200000003000061540126TR3500015099990000000000220714DENEME MUSTERI10020320320123456789ABCDEF0123456789ABCDEF630490CF",
			paymentqr.Code{
				IBAN: "TR350001509999000000000022", Amount: decimal.New(30000, -2),
				ExpiresAt: time.Date(2027, time.December, 1, 20, 34, 34, 0, clock.Istanbul),
			},
		},
		"inside a URL": {
			"https://example.com/personal/qr?karekod=7502100102120204082903129000000000020612261201141815530394954120000000000006114081099900000016304E7B7",
			paymentqr.Code{Amount: decimal.New(0, -2), IsSingleUse: true},
		},
		"merchant": {
			"00020101021230920016TR.GOV.TCMB.FAST0126TR1234567890123456789012340202012032E200C014A30EFCDC7E9F379CE0766A684910002341567250163993942332851791519100021002040010030823451017040202052312345678901234567890ABC0612200729153059071220072916305952045499530394954120000000150505802TR5908ABC GIDA6008İSTANBUL61053410062750111TLK0123040502129031250750000306AVMSTR041023156341230610051889411108020963043F2E",
			paymentqr.Code{
				IBAN: "TR123456789012345678901234", Amount: decimal.New(15050, -2), IsSingleUse: true,
				ExpiresAt: time.Date(2020, time.July, 29, 16, 30, 59, 0, clock.Istanbul),
			},
		},
		"short code": {"970010REF666777888E7054DBB31781D7A15F5043372E802C55BFD", paymentqr.Code{}},
		"bare IBAN":  {"TR50 0006 2099 9900 0000 0000 03", paymentqr.Code{IBAN: "TR500006209999000000000003"}},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := paymentqr.Parse(testCase.payload)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestChangedPayloadFailsItsCRC(t *testing.T) {
	_, err := paymentqr.Parse(strings.Replace(staticPayload, "ORNEK", "ORNEL", 1))

	assert.ErrorIs(t, err, paymentqr.ErrChecksum)
}

func TestOtherCodesAreUnrecognised(t *testing.T) {
	malformed := "7502106199TR6304"
	for _, payload := range []string{"", "KMTS-0001", "https://example.com/?menu=1", malformed + paymentqr.ComputeCRC(malformed)} {
		_, err := paymentqr.Parse(payload)

		assert.ErrorIs(t, err, paymentqr.ErrUnrecognised, payload)
	}
}
