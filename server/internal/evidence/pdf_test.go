package evidence_test

import (
	"bytes"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

func readEvidence(client apitest.Client, verification api.Verification) string {
	return extractText(client.Get(formatPath(verification) + "/evidence").RequireSuccess().Body)
}

func readPersonalData(client apitest.Client, verification api.Verification) string {
	return extractText(client.Get(formatPath(verification) + "/personal-data").RequireSuccess().Body)
}

func newServerWithDismissedMatch(t *testing.T) (*apitest.Server, api.Verification) {
	t.Helper()
	server := apitest.NewServer(t)
	server.ImportSanctionsList(api.SanctionsListOfac, fixture.NewListedCustomer())
	verification := server.CreateVerification()
	server.DecideMatch(verification, api.ScreeningOutcomeDismissed)
	return server, verification
}

func TestEvidenceShowsTheFieldsFormSealAndDocuments(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	sealed := server.SealVerification(server.CreateVerification())
	invoice := server.InvoiceCustomer(sealed)

	text := readEvidence(server.Staff, sealed)

	for _, expected := range []string{
		"GÜLŞAH ÇETİNKAYA", "10000000146", "Kendi hesabıma", "Kemal Aydın, 08.01.2027 12:00", "Kayıt mühürden beri değişmedi.", *invoice.Number,
	} {
		assert.Contains(t, text, expected)
	}
}

func TestEvidenceTransliteratesAScriptThatTheFontLacks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	verification := server.CreateVerification(func(request *api.NewVerification) { request.Fields.Address = new("北京 12, Москва") })

	assert.Contains(t, readEvidence(server.Staff, verification), "BeiJing 12, Москва")
}

func TestEvidenceEmbedsTheCardPhotoUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	photo := fixture.DrawCardFront(fixture.NewIdentity())
	verification := server.CreateVerification(func(request *api.NewVerification) {
		hash := lo.Must(fixture.UploadFile(t.Context(), server.Services, server.Shop.Manager.Actor, request.ID, api.FileKindCardFront, photo))
		request.Fields.Images = &api.IdentityImages{CardFront: &hash}
	})

	response := server.Staff.Get(formatPath(verification) + "/evidence").RequireSuccess()

	assert.True(t, bytes.Contains(response.Body, photo))
}

func TestFormIsShownInTheLanguageThatWasSigned(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tourist := server.CreateVerification(usePassport)

	assert.Contains(t, readEvidence(server.Staff, tourist), tourist.SignedForm.Text.AccountQuestion)
}

func TestEvidenceOfAnIncompleteRecordSaysSo(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.CreateVerification(func(request *api.NewVerification) { request.Fields.Form = nil })

	assert.Contains(t, readEvidence(server.Staff, draft), "Durum Eksik, mühürlenmemiş")
}

func TestEvidenceNamesAnAlteredFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sealed := server.SealVerification(server.CreateVerification())

	alterStoredSignature(t, server)

	assert.Contains(t, readEvidence(server.Staff, sealed), "BOZULMUŞ DOSYALAR Müşterinin imzası")
}

func TestOnlyAManagersEvidenceHasTheScreeningNotes(t *testing.T) {
	t.Parallel()
	server, verification := newServerWithDismissedMatch(t)

	assert.Contains(t, readEvidence(server.Manager, verification), "Anne adı soruldu.")
	assert.NotContains(t, readEvidence(server.Staff, verification), "Anne adı soruldu.")
}

func TestEvidenceHasTheHeadThatCoversItsOwnExport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	text := readEvidence(server.Staff, server.CreateVerification())

	digests := apitest.QueryColumn[string](server,
		"SELECT digest FROM audit_batches JOIN audit_events e ON e.id = ANY(event_ids) WHERE e.action = 'evidence_exported'")
	assert.Contains(t, text, "digest="+digests[0])
}

func TestPersonalDataCoversEveryRecordOfThePersonAndNoOther(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.CreateVerification()
	server.CreateVerification()
	server.CreateVerification(usePassport)

	text := readPersonalData(server.Manager, first)

	assert.Equal(t, 2, strings.Count(text, "Kimlik tespiti kaydı"))
	assert.NotContains(t, text, "MUSTERMANN")
}

func TestPersonalDataListsTheContactAndItsTransactions(t *testing.T) {
	t.Parallel()
	server := apitest.NewInvoicingServer(t)
	verification := server.CreateVerification()
	invoice := server.InvoiceCustomer(verification)
	server.Manager.Post("/contacts/"+invoice.ContactID.String()+"/transactions", server.PrepareCollection("500")).RequireSuccess()

	text := readPersonalData(server.Manager, verification)

	for _, expected := range []string{"Cari kart Ad soyad Gülşah Çetinkaya", *invoice.Number, "Tahsilat 500,00 TL"} {
		assert.Contains(t, text, expected)
	}
}

func TestPersonalDataDescribesOnlyThePersonsOwnBankMovements(t *testing.T) {
	t.Parallel()
	const described, undescribed = "Gelen: Bilezik bedeli", "Gelen 134.000,00 TL"
	for name, payer := range map[string]struct{ name, taxID, expected string }{
		"own tax ID":    {"", *fixture.NewIdentity().NationalID, described},
		"own name":      {"GULSAH CETINKAYA", "", described},
		"other tax ID":  {"GULSAH CETINKAYA", fixture.GenerateNationalID(7), undescribed},
		"other name":    {"CEMAL NUMUNE", "", undescribed},
		"unknown payer": {"", "", undescribed},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewInvoicingServer(t)
			verification := server.CreateVerification()
			movement := server.CreateBankMovement("Bilezik bedeli", "134000")
			server.ExecuteSQL("UPDATE bank_movements SET counterparty_name = $1, counterparty_tax_id = $2", payer.name, payer.taxID)
			server.InvoiceCustomer(verification, func(request *api.NewDocument) { request.BankMovementID = &movement.ID })

			assert.Contains(t, readPersonalData(server.Manager, verification), payer.expected)
		})
	}
}

func TestPersonalDataNamesTheCompaniesThatThePersonOwns(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification()
	company := server.CreateContact(func(request *api.NewContact) { request.Name, request.TaxID = "Altınbaşak Ltd.", "4540536920" })
	owner := api.BeneficialOwner{ID: uuid.New(), Name: "Gülşah Çetinkaya", NationalID: verification.Fields.Identity.NationalID}
	server.Manager.Post("/contacts/"+company.ID.String()+"/beneficial-owners", owner).RequireSuccess()

	assert.Contains(t, readPersonalData(server.Manager, verification), "Şirket Altınbaşak Ltd.")
}

func TestPersonalDataDisclosesNoScreening(t *testing.T) {
	t.Parallel()
	server, verification := newServerWithDismissedMatch(t)

	assert.NotRegexp(t, "Yaptırım|Eşleş|OFAC|Anne adı", readPersonalData(server.Manager, verification))
}
