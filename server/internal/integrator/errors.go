package integrator

import (
	"errors"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/mysoft"
	"miyar.app/server/internal/problem"
)

// MessageParam names the problem parameter that holds the integrator's reason for a rejection.
const MessageParam = "integrator_message"

// ConvertError returns the problem that describes a non-nil error of the Mysoft client.
func ConvertError(err error) *problem.Error {
	if rejection, ok := errors.AsType[*mysoft.RejectionError](err); ok {
		return problem.New(problem.Conflict, api.ErrorCodeIntegratorRejected, "%s", rejection).WithParam(MessageParam, rejection.Message)
	}
	if errors.Is(err, mysoft.ErrCredentialsRejected) {
		return problem.New(problem.Invalid, api.ErrorCodeIntegratorCredentialsRejected, "integrator rejected client_id and client_secret")
	}
	return problem.New(problem.ProviderFailed, api.ErrorCodeIntegratorUnreachable, "integrator gave no usable response").WithCause(err)
}
