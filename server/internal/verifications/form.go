package verifications

import (
	"reflect"
	"slices"
	"time"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/kycform"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/turkish"
)

func normalizeAnswers(answers api.FormAnswers) (*api.FormAnswers, error) {
	answers.ThirdPartyName = turkish.NormalizeOptionalText(answers.ThirdPartyName)
	if !answers.ActsForThirdParty {
		answers.ThirdPartyName = nil
	} else if answers.ThirdPartyName == nil {
		return nil, problem.NewInvalidField("fields.form.third_party_name", api.FieldErrorCodeRequired)
	}
	return &answers, nil
}

// resolveSignedForm returns what the customer saw when they signed: the stored form while the
// signature is unchanged, and the given fields for a new signature.
func resolveSignedForm(previous Content, fields api.VerificationFields, organisationName string, signedAt time.Time) (*api.SignedForm, error) {
	if fields.Form == nil {
		return nil, nil
	}
	if previous.SignedForm != nil && previous.Fields.Form.SignatureHash == fields.Form.SignatureHash {
		if !matchesSignedValues(previous, fields) {
			return nil, problem.New(problem.Conflict, api.ErrorCodeSignatureOutdated,
				"a value on the signed form changed while signature_hash did not")
		}
		return previous.SignedForm, nil
	}
	form, ok := kycform.FindForm(fields.Form.FormVersion, organisationName)
	if !ok {
		return nil, problem.NewInvalidField("fields.form.form_version", api.FieldErrorCodeInvalid)
	}
	getShownValue := func(field api.SkippableField, value *string) *string {
		return lo.Ternary(slices.Contains(lo.FromPtr(fields.Form.OmittedFields), field), nil, value)
	}
	return &api.SignedForm{
		Text:       lo.Ternary(fields.Form.Language == api.LanguageEn, form.En, form.Tr),
		SignedAt:   signedAt,
		Address:    getShownValue(api.SkippableFieldAddress, fields.Address),
		Occupation: getShownValue(api.SkippableFieldOccupation, fields.Occupation),
		Phone:      getShownValue(api.SkippableFieldPhone, fields.Phone),
	}, nil
}

// matchesSignedValues allows adding a value that the form did not show, and no other change.
func matchesSignedValues(signed Content, fields api.VerificationFields) bool {
	isUnchanged := func(shown, current *string) bool { return shown == nil || *shown == lo.FromPtr(current) }
	return isSameIdentity(signed.Fields.Identity, fields.Identity) &&
		reflect.DeepEqual(signed.Fields.Form, fields.Form) &&
		isUnchanged(signed.SignedForm.Address, fields.Address) &&
		isUnchanged(signed.SignedForm.Occupation, fields.Occupation) &&
		isUnchanged(signed.SignedForm.Phone, fields.Phone)
}
