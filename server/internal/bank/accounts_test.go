package bank_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

var garantiIBAN = fixture.GenerateIBAN(fixture.GarantiBankCode, 3)

func withIBAN(iban string) func(*api.NewBankAccount) {
	return func(request *api.NewBankAccount) { request.Iban = iban }
}

func formatAccountPath(account api.BankAccount) string {
	return "/bank-accounts/" + account.ID.String()
}

func listAccounts(client apitest.Client) []api.BankAccount {
	return apitest.DecodeBody[api.BankAccountList](client.Get("/bank-accounts")).Items
}

func prepareUpdate(account api.BankAccount) api.BankAccountUpdate {
	return api.BankAccountUpdate{ExpectedVersion: account.Version, BranchID: account.BranchID, Name: account.Name, Iban: account.Iban}
}

func addQRCode(server *apitest.Server, account api.BankAccount, payload string) apitest.Response {
	return server.Manager.Post(formatAccountPath(account)+"/qr-codes", api.NewBankQrCode{Payload: payload})
}

func TestBankIsDerivedFromAPastedIBAN(t *testing.T) {
	t.Parallel()

	actual := apitest.NewServer(t).CreateBankAccount(withIBAN("tr50 0006 2099 9900 0000 0000 03"))

	assert.Equal(t, []string{garantiIBAN, "Garanti BBVA"}, []string{actual.Iban, actual.Bank})
}

func TestInvalidIBANIsAFieldError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateBankAccount(withIBAN(garantiIBAN))
	for iban, expectedCode := range map[string]api.FieldErrorCode{
		"TR50 0006":                  api.FieldErrorCodeInvalid,
		"TR510006209999000000000003": api.FieldErrorCodeChecksum,
		garantiIBAN:                  api.FieldErrorCodeDuplicate,
	} {
		server.Manager.Post("/bank-accounts", server.PrepareBankAccount(withIBAN(iban))).RequireFieldError("iban", expectedCode)
	}
}

func TestUnknownBankCodeNeedsABankName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareBankAccount(withIBAN(fixture.GenerateIBAN("00999", 1)))

	server.Manager.Post("/bank-accounts", request).RequireFieldError("bank", api.FieldErrorCodeRequired)
}

func TestRepeatedCreationReturnsTheFirstAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.PrepareBankAccount()
	expected := server.Manager.Post("/bank-accounts", request).RequireSuccess()

	actual := server.Manager.Post("/bank-accounts", request)

	assert.JSONEq(t, string(expected.Body), string(actual.Body))
}

func TestStaleUpdateIsAConflict(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateBankAccount()
	server.Manager.Put(formatAccountPath(account), prepareUpdate(account)).RequireSuccess()

	server.Manager.Put(formatAccountPath(account), prepareUpdate(account)).RequireProblem(http.StatusConflict, api.ErrorCodeVersionConflict)
}

func TestIBANIsLockedOnceTheAccountHasMovements(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateBankAccount()
	server.ImportStatementRows(account, "08.01.2027;FAİZ;100").RequireSuccess()
	update := prepareUpdate(account)
	update.Iban = garantiIBAN

	server.Manager.Put(formatAccountPath(account), update).RequireFieldError("iban", api.FieldErrorCodeLocked)
}

func TestMovementsFollowTheirAccountToAnotherBranch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateBankAccount()
	server.ImportStatementRows(account, "08.01.2027;FAİZ;100").RequireSuccess()
	update := prepareUpdate(account)
	update.BranchID = server.Shop.Branches[1].ID

	server.Manager.Put(formatAccountPath(account), update).RequireSuccess()

	assert.Equal(t, update.BranchID, server.ListBankMovements("")[0].BranchID)
}

func TestDeletedAccountFreesItsIBAN(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateBankAccount()
	server.ImportStatementRows(account, "08.01.2027;FAİZ;100").RequireSuccess()
	server.Manager.Delete(formatAccountPath(account) + "?expected_version=1").RequireSuccess()

	replacement := server.CreateBankAccount(withIBAN(account.Iban))

	assert.Equal(t, []api.BankAccount{replacement}, listAccounts(server.Manager))
}

func TestQRCodeIsSavedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateBankAccount()
	payload := fixture.BuildPaymentQR(account.Iban, "")
	addQRCode(server, account, payload).RequireSuccess()

	actual := apitest.DecodeBody[api.BankAccount](addQRCode(server, account, payload)).QrCodes

	assert.Equal(t, []api.BankQrCode{{ID: actual[0].ID, Payload: payload, Warnings: []api.BankQrWarning{}}}, actual)
}

func TestUnusableQRCodeIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateBankAccount()
	damaged := strings.Replace(fixture.BuildPaymentQR(account.Iban, ""), "ORNEK", "BASKA", 1)
	for payload, expectedCode := range map[string]api.ErrorCode{
		damaged:                                 api.ErrorCodeQrCodeChecksum,
		fixture.BuildPaymentQR(garantiIBAN, ""): api.ErrorCodeQrCodeOtherAccount,
		"WIFI:S:Dukkan;;":                       api.ErrorCodeQrCodeUnrecognised,
	} {
		addQRCode(server, account, payload).RequireProblem(http.StatusBadRequest, expectedCode)
	}
}

func TestExpiredQRCodeWithAnAmountHasWarnings(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateBankAccount()

	response := addQRCode(server, account, fixture.BuildPaymentQR(account.Iban, "0712270108115959"+"5412000000015050"))

	expected := []api.BankQrWarning{api.BankQrWarningExpired, api.BankQrWarningFixedAmount}
	assert.Equal(t, expected, apitest.DecodeBody[api.BankAccount](response).QrCodes[0].Warnings)
}

func TestDeletedQRCodeLeavesTheAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateBankAccount()
	code := apitest.DecodeBody[api.BankAccount](addQRCode(server, account, fixture.BuildPaymentQR(account.Iban, ""))).QrCodes[0]

	server.Manager.Delete(formatAccountPath(account) + "/qr-codes/" + code.ID.String()).RequireSuccess()

	assert.Empty(t, listAccounts(server.Manager)[0].QrCodes)
}
