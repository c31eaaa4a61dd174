// Package problem defines the errors that services report to API clients.
package problem

import (
	"errors"
	"fmt"
	"math"
	"time"

	"miyar.app/server/internal/api"
)

// Kind classifies an error. The HTTP layer maps each kind to one status.
type Kind int

// The kinds of error.
const (
	Invalid Kind = iota
	Unauthenticated
	Forbidden
	NotFound
	MethodNotAllowed
	Conflict
	Gone
	TooLarge
	RateLimited
	Internal
	ProviderFailed
	Unavailable
)

// RetryAfterParam names the parameter that is also sent as the Retry-After header.
const RetryAfterParam = "retry_after_seconds"

// Error is an expected failure. Detail reaches clients and logs, so it holds no personal data.
type Error struct {
	Kind   Kind
	Code   api.ErrorCode
	Detail string
	Fields []api.FieldError
	Params map[string]any
	cause  error
}

func New(kind Kind, code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Detail: fmt.Sprintf(format, args...), Params: map[string]any{}}
}

// NewNotFound reports a row that does not exist or that the actor may not see.
func NewNotFound(resource string, id any) *Error {
	return New(NotFound, api.ErrorCodeNotFound, "%s %v not found", resource, id)
}

// NewInvalidField reports one invalid field of a request by its dotted path.
func NewInvalidField(field string, code api.FieldErrorCode) *Error {
	return NewInvalidFields([]api.FieldError{{Field: field, Code: code}})
}

// NewInvalidFields reports the invalid fields of a request.
func NewInvalidFields(fields []api.FieldError) *Error {
	err := New(Invalid, api.ErrorCodeValidationFailed, "request has %d invalid field(s)", len(fields))
	err.Fields = fields
	return err
}

// NewIDConflict reports a client-generated ID that was first sent with other content.
func NewIDConflict(resource string, id any) *Error {
	return New(Conflict, api.ErrorCodeIDConflict, "%s %v exists with other content", resource, id)
}

// NewUnavailable reports that infrastructure such as the object store failed.
func NewUnavailable(dependency string, cause error) *Error {
	return New(Unavailable, api.ErrorCodeServiceUnavailable, "%s is unavailable", dependency).WithCause(cause)
}

// CheckVersion returns a conflict unless the client edited the current version of a row.
func CheckVersion(expectedVersion, currentVersion int) error {
	if expectedVersion == currentVersion {
		return nil
	}
	return New(Conflict, api.ErrorCodeVersionConflict,
		"expected_version is %d, current version is %d", expectedVersion, currentVersion)
}

// HasCode reports whether err is an Error with the given code.
func HasCode(err error, code api.ErrorCode) bool {
	expected, ok := errors.AsType[*Error](err)
	return ok && expected.Code == code
}

// WithParam adds a value that the client needs for its message.
func (e *Error) WithParam(name string, value any) *Error {
	e.Params[name] = value
	return e
}

// WithRetryAfter tells the client how long to wait before it repeats the request.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	return e.WithParam(RetryAfterParam, int(math.Ceil(delay.Seconds())))
}

// WithCause attaches the underlying error, which is logged and never sent to the client.
func (e *Error) WithCause(cause error) *Error {
	e.cause = cause
	return e
}

func (e *Error) Error() string {
	if e.cause == nil {
		return fmt.Sprintf("%s: %s", e.Code, e.Detail)
	}
	return fmt.Sprintf("%s: %s: %v", e.Code, e.Detail, e.cause)
}

func (e *Error) Unwrap() error { return e.cause }
