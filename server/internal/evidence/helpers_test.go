package evidence_test

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
	"miyar.app/server/test/pdftext"
)

// extractText returns the lines of a PDF, separated by spaces.
func extractText(content []byte) string {
	return strings.Join(lo.Flatten(pdftext.ExtractPages(content)), " ")
}

func formatPath(verification api.Verification) string {
	return "/verifications/" + verification.ID.String()
}

func usePassport(request *api.NewVerification) {
	request.Fields.Identity = fixture.NewPassportIdentity()
	request.Fields.Form.Language = api.LanguageEn
}

func alterStoredSignature(t *testing.T, server *apitest.Server) {
	t.Helper()
	objectKey := apitest.QueryColumn[string](server, "SELECT object_key FROM verification_files WHERE kind = 'signature'")[0]
	content := lo.Must(server.Fakes.Objects.GetObject(t.Context(), objectKey))
	content[100] ^= 1
	require.NoError(t, server.Fakes.Objects.PutObject(t.Context(), objectKey, content))
}
