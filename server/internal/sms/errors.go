package sms

import (
	"errors"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
)

// The causes of failure that a provider's client can identify.
var (
	ErrCredentialsRejected = errors.New("provider rejected the username or password")
	ErrIPNotAllowed        = errors.New("account does not allow the server's IP address")
	ErrInsufficientCredit  = errors.New("account has too few credits")
	ErrSenderNameRejected  = errors.New("sender name is not approved for the account")
	ErrPhoneRejected       = errors.New("provider rejected the destination number")
	ErrMessageRejected     = errors.New("provider rejected the message text")
	ErrRateLimited         = errors.New("account exceeded the provider's rate limit")
	ErrUnreachable         = errors.New("provider is unreachable")
)

var codesByCause = map[error]api.ErrorCode{
	ErrCredentialsRejected: api.ErrorCodeSmsCredentialsRejected,
	ErrIPNotAllowed:        api.ErrorCodeSmsIPNotAllowed,
	ErrInsufficientCredit:  api.ErrorCodeSmsCreditInsufficient,
	ErrSenderNameRejected:  api.ErrorCodeSmsSenderRejected,
	ErrPhoneRejected:       api.ErrorCodeSmsPhoneRejected,
	ErrMessageRejected:     api.ErrorCodeSmsMessageRejected,
	ErrRateLimited:         api.ErrorCodeSmsProviderBusy,
	ErrUnreachable:         api.ErrorCodeSmsProviderUnreachable,
}

func convertProviderError(err error) *problem.Error {
	for cause, code := range codesByCause {
		if errors.Is(err, cause) {
			return problem.New(problem.ProviderFailed, code, "SMS provider request failed").WithCause(err)
		}
	}
	return problem.New(problem.ProviderFailed, api.ErrorCodeSmsProviderFailed, "provider failed for an unknown cause").WithCause(err)
}

// convertCheckError reports the rejection of a value in the request as an invalid request.
func convertCheckError(err error) *problem.Error {
	converted := convertProviderError(err)
	if errors.Is(err, ErrCredentialsRejected) || errors.Is(err, ErrSenderNameRejected) {
		converted.Kind = problem.Invalid
	}
	return converted
}
