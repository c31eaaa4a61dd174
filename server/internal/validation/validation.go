// Package validation checks API values against the tags derived from the OpenAPI document.
package validation

import (
	"errors"
	"reflect"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/problem"
)

var (
	structValidator = newValidator()
	pathReplacer    = strings.NewReplacer("Body.", "", "Params.", "", "[", ".", "]", "")
)

// CheckStruct returns one field error for each invalid field of value.
func CheckStruct(value any) error {
	err := structValidator.Struct(value)
	failures, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	return problem.NewInvalidFields(lo.Map(failures, func(failure validator.FieldError, _ int) api.FieldError {
		_, path, _ := strings.Cut(failure.Namespace(), ".")
		return api.FieldError{Field: pathReplacer.Replace(path), Code: getErrorCode(failure)}
	}))
}

func getErrorCode(failure validator.FieldError) api.FieldErrorCode {
	hasLength := failure.Kind() == reflect.String || failure.Kind() == reflect.Slice
	switch failure.Tag() {
	case "required", "notblank":
		return api.FieldErrorCodeRequired
	case "min":
		return lo.Ternary(hasLength, api.FieldErrorCodeTooShort, api.FieldErrorCodeTooSmall)
	case "max":
		return lo.Ternary(hasLength, api.FieldErrorCodeTooLong, api.FieldErrorCodeTooLarge)
	case "decimal_above", "decimal_min":
		return api.FieldErrorCodeTooSmall
	case "decimal_max":
		return api.FieldErrorCodeTooLarge
	case "decimal_scale":
		return api.FieldErrorCodeTooPrecise
	case "national_id", "tax_id":
		return api.FieldErrorCodeChecksum
	default:
		return api.FieldErrorCodeInvalid
	}
}
