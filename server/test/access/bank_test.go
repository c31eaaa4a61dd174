package access_test

import (
	"github.com/google/uuid"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
	"miyar.app/server/test/fixture"
)

func formatBankAccountPath(account api.BankAccount) string {
	return "/bank-accounts/" + account.ID.String()
}

func init() {
	for operationID, path := range map[string]string{
		"ListBankAccounts":       "/bank-accounts",
		"RefreshBankAccounts":    "/bank-accounts/refresh",
		"GetBankMovementSummary": "/bank-movements/summary",
	} {
		accessCases[operationID] = func(server *apitest.Server) accessCase {
			return accessCase{path: path + formatBranchQuery(server)}
		}
	}
	accessCases["ListBanks"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/banks"}
	}
	accessCases["CreateBankAccount"] = func(server *apitest.Server) accessCase {
		return accessCase{path: "/bank-accounts", body: server.PrepareBankAccount()}
	}
	accessCases["UpdateBankAccount"] = func(server *apitest.Server) accessCase {
		account := server.CreateBankAccount()
		// The update names the last branch, so only the account itself hides it from that branch's manager.
		body := api.BankAccountUpdate{ExpectedVersion: 1, BranchID: server.Shop.Branches[2].ID, Name: account.Name, Iban: account.Iban}
		return accessCase{path: formatBankAccountPath(account), body: body}
	}
	accessCases["DeleteBankAccount"] = func(server *apitest.Server) accessCase {
		return accessCase{path: formatBankAccountPath(server.CreateBankAccount()) + "?expected_version=1"}
	}
	accessCases["AddBankQrCode"] = func(server *apitest.Server) accessCase {
		account := server.CreateBankAccount()
		return accessCase{path: formatBankAccountPath(account) + "/qr-codes", body: api.NewBankQrCode{Payload: fixture.BuildPaymentQR(account.Iban, "")}}
	}
	accessCases["DeleteBankQrCode"] = func(server *apitest.Server) accessCase {
		return accessCase{path: formatBankAccountPath(server.CreateBankAccount()) + "/qr-codes/" + uuid.NewString()}
	}
	accessCases["ImportStatement"] = func(server *apitest.Server) accessCase {
		return accessCase{path: formatBankAccountPath(server.CreateBankAccount()) + "/statements", body: []byte("Tarih;Tutar\n08.01.2027;100")}
	}
	accessCases["ListBankMovements"] = func(server *apitest.Server) accessCase {
		return accessCase{path: "/bank-movements?account=" + server.CreateBankAccount().ID.String()}
	}
	accessCases["SetBankMovementExemption"] = func(server *apitest.Server) accessCase {
		body := api.BankMovementExemption{MovementIds: []uuid.UUID{server.CreateBankMovement("FAİZ", "100").ID}, IsExempt: true}
		return accessCase{path: "/bank-movements/exemptions", body: body}
	}

	accessCases["AcceptKmtsDisclosure"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/kmts/consent"}
	}
	accessCases["GetKmtsConsent"] = func(server *apitest.Server) accessCase {
		server.Manager.Post("/kmts/consent", nil).RequireSuccess()
		return accessCase{scope: sessionScope, path: "/kmts/consent", marker: "kmts_consent_at"}
	}
	accessCases["LookUpKmtsLabel"] = func(server *apitest.Server) accessCase {
		server.Manager.Post("/kmts/consent", nil).RequireSuccess()
		return accessCase{scope: sessionScope, path: "/kmts/lookup", body: api.KmtsLookup{Code: fake.ActiveLabelCode}, marker: "refinery"}
	}
	accessCases["ListKmtsQueries"] = func(server *apitest.Server) accessCase {
		server.Manager.Post("/kmts/consent", nil).RequireSuccess()
		server.Manager.Post("/kmts/lookup", api.KmtsLookup{Code: fake.ActiveLabelCode}).RequireSuccess()
		return accessCase{scope: sessionScope, path: "/kmts/queries", marker: fake.ActiveLabelCode}
	}
}
