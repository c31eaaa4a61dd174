package kycform_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/kycform"
)

func TestOrganisationNameStaysText(t *testing.T) {
	const name = `"Altın" \ Gümüş & <Ortakları>`

	form := lo.Must(kycform.FindForm(kycform.CurrentVersion, name))

	assert.Equal(t, name, form.Tr.OrganisationName)
}

func TestAcknowledgementContainsItsLinkText(t *testing.T) {
	form := lo.Must(kycform.FindForm(kycform.CurrentVersion, "Örnek"))

	assert.Contains(t, form.Tr.PrivacyAcknowledgement, form.Tr.PrivacyLinkText)
	assert.Contains(t, form.En.PrivacyAcknowledgement, form.En.PrivacyLinkText)
}
