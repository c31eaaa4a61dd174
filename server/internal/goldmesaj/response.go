package goldmesaj

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"slices"

	"miyar.app/server/internal/sms"
	"miyar.app/server/internal/turkish"
)

var errUnknownResponse = errors.New("response is neither a success nor a known failure")

type responseBody struct {
	Status      any             `json:"status"`
	Error       any             `json:"error"`
	Message     any             `json:"mesaj"`
	FailedCount json.RawMessage `json:"hataliAdet"`
	Result      json.RawMessage `json:"result"`
}

// zeroCounts holds the JSON texts of a count that is absent or zero.
var zeroCounts = []string{``, `null`, `false`, `0`, `"0"`, `""`}

// failurePatterns identify a cause by the folded words of the description, since no error codes
// are published. The first match applies.
var failurePatterns = []struct {
	pattern *regexp.Regexp
	cause   error
}{
	{regexp.MustCompile(`\b(sifre|parola|kullanici adi)`), sms.ErrCredentialsRejected},
	{regexp.MustCompile(`\bip\b`), sms.ErrIPNotAllowed},
	{regexp.MustCompile(`\b(kredi|bakiye)`), sms.ErrInsufficientCredit},
	{regexp.MustCompile(`\b(basli[kg]|alfanumeri[kg]|gonderici|sender)`), sms.ErrSenderNameRejected},
	{regexp.MustCompile(`\b(gsm|numara)`), sms.ErrPhoneRejected},
}

// readResult returns the result field of a successful response.
func readResult(response sms.Response) (json.RawMessage, error) {
	var body responseBody
	isJSON := json.Unmarshal(response.Body, &body) == nil
	if !isJSON || body.Status != "ok" || response.Status >= http.StatusMultipleChoices {
		return nil, classifyFailure(response.Status, body)
	}
	if !slices.Contains(zeroCounts, string(body.FailedCount)) {
		return nil, sms.ErrPhoneRejected
	}
	return body.Result, nil
}

func classifyFailure(status int, body responseBody) error {
	description := turkish.FoldText(fmt.Sprintln(body.Error, body.Message))
	for _, failure := range failurePatterns {
		if failure.pattern.MatchString(description) {
			return failure.cause
		}
	}
	if status == http.StatusUnauthorized {
		return sms.ErrCredentialsRejected
	}
	return errUnknownResponse
}
