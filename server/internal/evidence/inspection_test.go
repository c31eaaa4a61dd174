package evidence_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"io"
	"io/fs"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/evidence/archive"
	"miyar.app/server/test/apitest"
)

const exportPath = "/inspection-export/file"

func downloadExport(client apitest.Client, query string) []byte {
	return client.Get(exportPath + query).RequireSuccess().Body
}

func openZIP(content []byte) (*zip.Reader, error) {
	return zip.NewReader(bytes.NewReader(content), int64(len(content)))
}

func readIndexColumn(t *testing.T, content []byte, title string) []string {
	t.Helper()
	rows := apitest.ReadSheet(t, lo.Must(fs.ReadFile(lo.Must(openZIP(content)), "dizin.xlsx")), "Kayıtlar")
	return lo.Map(rows, func(row map[string]string, _ int) string { return row[title] })
}

func exportAndVerify(server *apitest.Server) (archive.Statement, []archive.Finding) {
	content := downloadExport(server.Manager, apitest.TodayQuery)
	return lo.Must2(archive.VerifyExport(bytes.NewReader(content), int64(len(content)), server.Dependencies.Signer.PublicKeys))
}

func TestExportHoldsAPDFPerRecordAndAnOriginalPerSeal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SealVerification(server.CreateVerification())
	server.Clock.AdvanceTime(time.Minute)
	server.CreateVerification(usePassport)

	reader := lo.Must(openZIP(downloadExport(server.Manager, apitest.TodayQuery)))

	assert.Equal(t, []string{
		"kayitlar/00001-gulsah-cetinkaya.pdf", "asillar/00001-gulsah-cetinkaya.zip", "kayitlar/00002-erika-mustermann.pdf",
		"dizin.xlsx", "BENIOKU.txt", "SHA256SUMS", "export.json", "export.sig",
	}, lo.Map(reader.File, func(entry *zip.File, _ int) string { return entry.Name }))
}

func TestRecordsAreNumberedInCaptureOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := lo.Times(10, func(int) string {
		server.Clock.AdvanceTime(time.Minute)
		return server.CreateVerification().ID.String()
	})

	assert.Equal(t, expected, readIndexColumn(t, downloadExport(server.Manager, apitest.TodayQuery), "Kayıt no"))
}

func TestExportPassesVerification(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SealVerification(server.CreateVerification())

	statement, findings := exportAndVerify(server)

	assert.Empty(t, findings)
	assert.Equal(t, 1, statement.SealedCount)
}

func TestRecordAlteredOnTheServerIsReportedByVerification(t *testing.T) {
	t.Parallel()
	for _, column := range []string{"encrypted_content", "encrypted_manifest", "manifest_signature"} {
		server := apitest.NewServer(t)
		sealed := server.SealVerification(server.CreateVerification())
		server.ExecuteSQL("ALTER TABLE verifications DISABLE TRIGGER protect_sealed")
		server.ExecuteSQL("UPDATE verifications SET " + column + " = set_byte(" + column + ", 40, get_byte(" + column + ", 40) # 1)")

		_, findings := exportAndVerify(server)

		assert.Contains(t, findings, archive.Finding{Item: "record " + sealed.ID.String(), Defect: archive.CorruptOnServer}, column)
	}
}

func TestImageAlteredOnTheServerIsReportedByVerification(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SealVerification(server.CreateVerification())
	alterStoredSignature(t, server)

	_, findings := exportAndVerify(server)

	assert.Contains(t, findings, archive.Finding{Item: "asillar/00001-gulsah-cetinkaya.zip/signature", Defect: archive.Missing})
}

func TestPeriodEndsAtMidnightInIstanbul(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.AdvanceTime(12*time.Hour - time.Second)
	server.CreateVerification()
	server.Clock.AdvanceTime(time.Second)
	server.CreateVerification(usePassport)

	assert.Equal(t, []string{"GÜLŞAH"}, readIndexColumn(t, downloadExport(server.Manager, apitest.TodayQuery), "Ad"))
}

func TestPersonExportHoldsThatPersonsRecordsInTheUsersBranches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	useLastBranch := func(request *api.NewVerification) { request.BranchID = server.Shop.Branches[2].ID }
	first, second := server.CreateVerification(useLastBranch), server.CreateVerification(useLastBranch)
	server.CreateVerification()
	server.CreateVerification(useLastBranch, usePassport)

	content := downloadExport(server.OtherBranchManager, "?verification_id="+first.ID.String())

	assert.ElementsMatch(t, []string{first.ID.String(), second.ID.String()}, readIndexColumn(t, content, "Kayıt no"))
}

func TestNameWithFormulaAndPathCharactersIsTextInTheIndexAndSafeAsAFileName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateVerification(func(request *api.NewVerification) {
		request.Fields.Identity.FirstName, request.Fields.Identity.LastName = "=1+1", "../IŞIK"
	})

	content := downloadExport(server.Manager, apitest.TodayQuery)

	assert.Equal(t, []string{"=1+1"}, readIndexColumn(t, content, "Ad"))
	assert.Equal(t, []string{"kayitlar/00001-1-1-isik.pdf"}, readIndexColumn(t, content, "Dosya"))
}

func TestExportNeedsAPersonOrAValidPeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Manager.Get(exportPath).RequireFieldError("start_date", api.FieldErrorCodeRequired)
	server.Manager.Get(exportPath+"?start_date=2027-01-08&end_date=2027-01-07").RequireFieldError("end_date", api.FieldErrorCodeTooSmall)
}

// copyOnlyRecord adds rows that can be counted but not decrypted.
func copyOnlyRecord(server *apitest.Server, copyCount int) {
	server.ExecuteSQL(`
		WITH copies AS (
			INSERT INTO verifications
			SELECT copy.* FROM verifications v, generate_series(1, $1) n,
				jsonb_populate_record(v, jsonb_build_object('id', md5(n::text))) copy
			RETURNING id, org_id
		)
		INSERT INTO data_keys SELECT id, 'verification', org_id, '1', '' FROM copies`, copyCount)
	server.ExecuteSQL("ANALYZE verifications, data_keys")
}

func TestSummaryCountsRecordsAcrossPages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification()
	copyOnlyRecord(server, 450)
	server.SealVerification(verification)

	summary := apitest.DecodeBody[api.InspectionSummary](server.Manager.Get("/inspection-export" + apitest.TodayQuery))

	assert.Equal(t, api.InspectionSummary{RecordCount: 451, SealedCount: 1}, summary)
}

func TestExportPastTheRecordLimitIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateVerification()
	copyOnlyRecord(server, 20_000)

	server.Manager.Get(exportPath+apitest.TodayQuery).RequireProblem(http.StatusConflict, api.ErrorCodeExportTooLarge)
}

func TestFailureDuringTheStreamLeavesAFailedTransferAndNoValidZIP(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 3 {
		server.CreateVerification(func(request *api.NewVerification) { request.Fields.Form = nil })
	}
	server.Clock.AdvanceTime(time.Minute)
	// Only this last record has a file to read.
	server.CreateVerification()
	server.Fakes.Objects.SetError(errors.New("bucket is down"))
	listener := httptest.NewServer(server.Handler)
	defer listener.Close()
	request := lo.Must(http.NewRequestWithContext(t.Context(), http.MethodGet, listener.URL+exportPath+apitest.TodayQuery, nil))
	request.Header.Set("Authorization", "Bearer "+server.Shop.Manager.Token)

	response, err := listener.Client().Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	_, err = openZIP(content)
	assert.ErrorIs(t, err, zip.ErrFormat)
}
