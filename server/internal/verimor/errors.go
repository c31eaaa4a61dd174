package verimor

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"miyar.app/server/internal/sms"
)

// errRequestRejected marks the codes that no setting of the account explains.
var errRequestRejected = errors.New("provider rejected the request")

var causesByCode = map[string]error{
	"INSUFFICIENT_CREDITS":               sms.ErrInsufficientCredit,
	"INVALID_SOURCE_ADDRESS":             sms.ErrSenderNameRejected,
	"NUMERIC_SOURCE_ADDRESS_NOT_ALLOWED": sms.ErrSenderNameRejected,
	"MISSING_DESTINATION_ADDRESS":        sms.ErrPhoneRejected,
	"INVALID_DESTINATION_ADDRESS":        sms.ErrPhoneRejected,
	"MISSING_MESSAGE":                    sms.ErrMessageRejected,
	"MESSAGE_TOO_LONG":                   sms.ErrMessageRejected,
	"FORBIDDEN_MESSAGE":                  sms.ErrMessageRejected,
	"INVALID_UTF8":                       sms.ErrMessageRejected,
	"MUKERRER_RAPORLAMA":                 sms.ErrMessageRejected,
	"MISSING_IYS_BRAND_CODE":             sms.ErrMessageRejected,
	"AHS_AUTHORIZATION_ERROR":            sms.ErrMessageRejected,
	"NO_AHS_BRAND_ERROR":                 sms.ErrMessageRejected,
	"INVALID_IYS_RECIPIENT_TYPE":         sms.ErrMessageRejected,
	"INVALID_PERIOD":                     errRequestRejected,
	"INVALID_DELIVERY_TIME":              errRequestRejected,
	"INVALID_DATACODING":                 errRequestRejected,
	"INVALID_JSON":                       errRequestRejected,
	"MESSAGE_COUNT_LIMIT_EXCEEDED":       errRequestRejected,
}

// classifyFailure never quotes an undocumented body, which could repeat the request's credentials.
func classifyFailure(response sms.Response) error {
	text := string(response.Body)
	if cause, ok := causesByCode[text]; ok {
		return fmt.Errorf("%w: %s", cause, text)
	}
	switch {
	// Both causes of a 401 are Turkish sentences, and only one of them contains "IP".
	case response.Status == http.StatusUnauthorized && strings.Contains(text, "IP"):
		return sms.ErrIPNotAllowed
	case response.Status == http.StatusUnauthorized:
		return sms.ErrCredentialsRejected
	default:
		return fmt.Errorf("%w: HTTP status %d", errRequestRejected, response.Status)
	}
}
