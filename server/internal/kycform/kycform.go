// Package kycform holds every version of the acquaintance form and its privacy notice.
//
// A released version is never edited or removed: a record signed offline can arrive later.
package kycform

import (
	"bytes"
	"embed"
	"encoding/json"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
)

// CurrentVersion is the version that customers sign now.
const CurrentVersion = "1"

//go:embed versions/*.json
var versionFiles embed.FS

// FindForm returns a version of the form with the organisation's name filled in.
func FindForm(version, organisationName string) (api.KycForm, bool) {
	template, err := versionFiles.ReadFile("versions/" + version + ".json")
	if err != nil {
		return api.KycForm{}, false
	}
	quotedName := lo.Must(json.Marshal(organisationName))
	escapedName := quotedName[1 : len(quotedName)-1]
	var form api.KycForm
	lo.Must0(json.Unmarshal(bytes.ReplaceAll(template, []byte("{organisation}"), escapedName), &form))
	return form, true
}
