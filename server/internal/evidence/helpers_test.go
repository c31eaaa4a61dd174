package evidence_test

import (
	"bytes"
	"compress/zlib"
	"io"
	"regexp"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

var (
	pageContentPattern = regexp.MustCompile(`(?s)/Type /Page\n.*?stream\n(.*?)\nendstream`)
	textPattern        = regexp.MustCompile(`(?s)Td \((.*?)\) ?Tj ET`)
	textUnescaper      = strings.NewReplacer(`\\`, `\`, `\(`, "(", `\)`, ")", `\r`, "\r")
)

// extractText returns the lines of a PDF that fpdf wrote, separated by spaces.
func extractText(content []byte) string {
	decoder := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder()
	var lines []string
	for _, page := range pageContentPattern.FindAllSubmatch(content, -1) {
		operators := lo.Must(io.ReadAll(lo.Must(zlib.NewReader(bytes.NewReader(page[1])))))
		for _, text := range textPattern.FindAllSubmatch(operators, -1) {
			lines = append(lines, lo.Must(decoder.String(textUnescaper.Replace(string(text[1])))))
		}
	}
	return strings.Join(lines, " ")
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
