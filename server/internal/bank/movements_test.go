package bank_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

const customerPayment = "GELEN FAST - IŞIL ÖRNEKOĞLU - kolye"

func listDescriptions(movements []api.BankMovement) []string {
	return lo.Map(movements, func(movement api.BankMovement, _ int) string { return movement.Description })
}

func TestFiltersSelectMovements(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstAccount := server.CreateBankAccount()
	server.ImportStatementRows(firstAccount, "01.01.2027;first;1", "02.01.2027;virman;2").RequireSuccess()
	server.ImportStatementRows(server.CreateBankAccount(), "03.01.2027;second;-3").RequireSuccess()
	server.ImportStatementRows(server.CreateBankAccount(withIBAN(garantiIBAN)), "04.01.2027;garanti;4").RequireSuccess()

	for query, expected := range map[string][]string{
		"":                                     {"garanti", "second", "virman", "first"},
		"?account=&bank=&transfer=":            {"garanti", "second", "virman", "first"},
		"?account=" + firstAccount.ID.String(): {"virman", "first"},
		"?bank=ziraat+bankasi":                 {"second", "virman", "first"},
		"?bank=00062":                          {"garanti"},
		"?transfer=true":                       {"virman"},
		"?bank=00010&transfer=false":           {"second", "first"},
		"?uninvoiced=true":                     {"garanti", "first"},
	} {
		assert.Equal(t, expected, listDescriptions(server.ListBankMovements(query)), query)
	}
}

func TestPagesContinueWithinADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ImportStatementRows(server.CreateBankAccount(), "08.01.2027;first;1", "08.01.2027;second;1").RequireSuccess()
	server.CreateBankMovement("third", "1")
	firstPage := apitest.DecodeBody[api.BankMovementPage](server.Staff.Get("/bank-movements?limit=2"))

	secondPage := server.ListBankMovements("?cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []string{"third", "second", "first"}, listDescriptions(append(firstPage.Items, secondPage...)))
}

func TestOtherBranchSeesNoMovements(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateBankMovement(customerPayment, "100")

	assert.Empty(t, apitest.DecodeBody[api.BankMovementPage](server.OtherBranchManager.Get("/bank-movements")).Items)
}

func TestPaymentFromTheHolderIsAnInternalTransfer(t *testing.T) {
	t.Parallel()

	actual := apitest.NewServer(t).CreateBankMovement("GELEN EFT - ÖRNEK KUYUMCULUK LTD. ŞTİ. - kasa", "100")

	assert.True(t, actual.IsTransfer)
}

func TestAddingAnAccountMarksEarlierPaymentsToItAsTransfers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateBankMovement("KEMAL AYDIN*"+garantiIBAN+"*kasa*1", "-100")

	server.CreateBankAccount(withIBAN(garantiIBAN))

	assert.Len(t, server.ListBankMovements("?transfer=true"), 1)
}

func TestDocumentIsDueSevenDaysAfterThePayment(t *testing.T) {
	t.Parallel()

	actual := apitest.NewServer(t).CreateBankMovement(customerPayment, "100")

	assert.Equal(t, "2027-01-15", actual.DocumentDueDate.String())
}

func TestOnlyPaymentsToPeopleNeedAVoucher(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for description, expected := range map[string]bool{
		"GİDEN FAST - HÜSEYİN KILIÇ - hurda":       true,
		"GİDEN EFT - DENEME RAFİNERİ A.Ş. - külçe": false,
		"EFT ÜCRETİ": false,
	} {
		assert.Equal(t, expected, server.CreateBankMovement(description, "-100").DocumentDueDate != nil, description)
	}
}

func TestContactAddedLaterIsMatchedByName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateBankMovement("GELEN FAST - ISIL ORNEKOGLU - kolye", "100")

	expected := server.CreateContact(func(contact *api.NewContact) { contact.Name = "Işıl Örnekoğlu" })

	assert.Equal(t, &expected, server.ListBankMovements("")[0].Contact)
}

func TestMovementShowsAMatchingRule(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateRule(api.NewRule{ID: uuid.New(), MatchText: new("kolye"), Warning: "Sipariş formunu kontrol edin."})

	actual := server.CreateBankMovement(customerPayment, "100")

	assert.Equal(t, "Sipariş formunu kontrol edin.", actual.Warnings[0].Warning)
}

func TestSummaryTotalsUninvoicedPayments(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ImportStatementRows(server.CreateBankAccount(),
		"01.01.2027;kolye;100,25", "02.01.2027;yüzük;200", "03.01.2027;VİRMAN;400", "04.01.2027;ÜCRET;-8").RequireSuccess()

	actual := server.Staff.Get("/bank-movements/summary")

	assert.JSONEq(t, `{"uninvoiced_count": 2, "uninvoiced_total": "300.25"}`, string(actual.Body))
}

func TestExemptPaymentIsNotUninvoiced(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	movement := server.CreateBankMovement("FAİZ", "100")

	server.Staff.Post("/bank-movements/exemptions", api.BankMovementExemption{MovementIds: []uuid.UUID{movement.ID}, IsExempt: true}).RequireSuccess()

	assert.Empty(t, server.ListBankMovements("?uninvoiced=true"))
}
