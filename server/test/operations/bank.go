package operations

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
		Cases[operationID] = func(server *apitest.Server) Case {
			return Case{Path: path + formatBranchQuery(server)}
		}
	}
	Cases["ListBanks"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/banks"}
	}
	Cases["CreateBankAccount"] = func(server *apitest.Server) Case {
		return Case{Path: "/bank-accounts", Body: server.PrepareBankAccount()}
	}
	Cases["UpdateBankAccount"] = func(server *apitest.Server) Case {
		account := server.CreateBankAccount()
		// The update names the last branch, so only the account itself hides it from that branch's manager.
		body := api.BankAccountUpdate{ExpectedVersion: 1, BranchID: server.Shop.Branches[2].ID, Name: account.Name, Iban: account.Iban}
		return Case{Path: formatBankAccountPath(account), Body: body}
	}
	Cases["DeleteBankAccount"] = func(server *apitest.Server) Case {
		return Case{Path: formatBankAccountPath(server.CreateBankAccount()) + "?expected_version=1"}
	}
	Cases["AddBankQrCode"] = func(server *apitest.Server) Case {
		account := server.CreateBankAccount()
		return Case{Path: formatBankAccountPath(account) + "/qr-codes", Body: api.NewBankQrCode{Payload: fixture.BuildPaymentQR(account.Iban, "")}}
	}
	Cases["DeleteBankQrCode"] = func(server *apitest.Server) Case {
		return Case{Path: formatBankAccountPath(server.CreateBankAccount()) + "/qr-codes/" + uuid.NewString()}
	}
	Cases["ImportStatement"] = func(server *apitest.Server) Case {
		return Case{Path: formatBankAccountPath(server.CreateBankAccount()) + "/statements", Body: []byte("Tarih;Tutar\n08.01.2027;100")}
	}
	Cases["ListBankMovements"] = func(server *apitest.Server) Case {
		return Case{Path: "/bank-movements?account=" + server.CreateBankAccount().ID.String()}
	}
	Cases["SetBankMovementExemption"] = func(server *apitest.Server) Case {
		body := api.BankMovementExemption{MovementIds: []uuid.UUID{server.CreateBankMovement("FAİZ", "100").ID}, IsExempt: true}
		return Case{Path: "/bank-movements/exemptions", Body: body}
	}

	Cases["AcceptKmtsDisclosure"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/kmts/consent"}
	}
	Cases["GetKmtsConsent"] = func(server *apitest.Server) Case {
		server.Manager.Post("/kmts/consent", nil).RequireSuccess()
		return Case{Scope: SessionScope, Path: "/kmts/consent", Marker: "kmts_consent_at"}
	}
	Cases["LookUpKmtsLabel"] = func(server *apitest.Server) Case {
		server.Manager.Post("/kmts/consent", nil).RequireSuccess()
		return Case{Scope: SessionScope, Path: "/kmts/lookup", Body: api.KmtsLookup{Code: fake.ActiveLabelCode}, Marker: "refinery"}
	}
	Cases["ListKmtsQueries"] = func(server *apitest.Server) Case {
		server.Manager.Post("/kmts/consent", nil).RequireSuccess()
		server.Manager.Post("/kmts/lookup", api.KmtsLookup{Code: fake.ActiveLabelCode}).RequireSuccess()
		return Case{Scope: SessionScope, Path: "/kmts/queries", Marker: fake.ActiveLabelCode}
	}
}
