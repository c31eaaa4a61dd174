package bank_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func TestSecondImportAddsOnlyNewMovements(t *testing.T) {
	t.Parallel()
	const transfer = "02.01.2027;GELEN FAST - IRMAK TEMSİLİ - kapora;500;"
	server := apitest.NewServer(t)
	for name, testCase := range map[string]struct {
		firstRows, secondRows []string
		expectedAddedCount    int
	}{
		"same file":                         {[]string{transfer + "600", transfer + "1100"}, []string{transfer + "600", transfer + "1100"}, 0},
		"overlapping period":                {[]string{"01.01.2027;FAİZ;100;100", transfer + "600"}, []string{transfer + "600", "03.01.2027;FAİZ;1;601"}, 1},
		"identical transfer, next balance":  {[]string{transfer + "600"}, []string{transfer + "1100"}, 1},
		"identical transfer, no balances":   {[]string{transfer}, []string{transfer, transfer}, 1},
		"identical transfer, new reference": {[]string{transfer + ";R1"}, []string{transfer + ";R2"}, 1},
		"export with other wording":         {[]string{transfer + "600;R1"}, []string{"02.01.2027;IRMAK TEMSILI*0010*kapora*1*FAST;500;600;77"}, 0},
		"export without balances":           {[]string{transfer + "600"}, []string{transfer}, 0},
		"another sender, equal balance":     {[]string{transfer + "500"}, []string{"02.01.2027;GELEN FAST - UĞUR TASLAKÇI - kapora;500;500"}, 1},
	} {
		account := server.CreateBankAccount()
		server.ImportStatementRows(account, testCase.firstRows...).RequireSuccess()

		actual := apitest.DecodeBody[api.StatementImport](server.ImportStatementRows(account, testCase.secondRows...))

		expected := api.StatementImport{AddedCount: testCase.expectedAddedCount, SkippedCount: len(testCase.secondRows) - testCase.expectedAddedCount}
		assert.Equal(t, expected, actual, name)
	}
}

func TestConcurrentImportsStoreAMovementOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateBankAccount()

	var imports sync.WaitGroup
	for range 8 {
		imports.Go(func() { server.ImportStatementRows(account, "08.01.2027;FAİZ;100") })
	}
	imports.Wait()

	assert.Len(t, server.ListBankMovements(""), 1)
}

func TestFileWithOneInvalidRowWritesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.ImportStatementRows(server.CreateBankAccount(), "07.01.2027;FAİZ;100", "08.01.2027;FAİZ;yüz")

	response.RequireProblem(http.StatusBadRequest, api.ErrorCodeStatementAmountInvalid)
	assert.Empty(t, server.ListBankMovements(""))
}

func TestFileOverTwentyMegabytesIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Manager.Post(formatAccountPath(server.CreateBankAccount())+"/statements", make([]byte, 20<<20+1))

	response.RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestOlderStatementLeavesTheBalance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.CreateBankAccount()
	server.ImportStatementRows(account, "08.01.2027;ÜCRET;-5;295", "08.01.2027;FAİZ;100;300").RequireSuccess()

	server.ImportStatementRows(account, "01.01.2027;FAİZ;100;200").RequireSuccess()

	assert.Equal(t, "295", listAccounts(server.Manager)[0].Balance.String())
}
