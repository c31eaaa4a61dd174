package apitest

import (
	"math/rand/v2"
	"strings"

	"github.com/google/uuid"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/fixture"
)

// PrepareBankAccount returns a valid request for a Ziraat account in the first branch.
func (s *Server) PrepareBankAccount(edits ...func(*api.NewBankAccount)) api.NewBankAccount {
	request := api.NewBankAccount{
		ID: uuid.New(), BranchID: s.Shop.Branches[0].ID, Name: "Ana hesap",
		Iban: fixture.GenerateIBAN(fixture.ZiraatBankCode, rand.IntN(1_000_000_000)),
	}
	for _, edit := range edits {
		edit(&request)
	}
	return request
}

// CreateBankAccount stores an account as the manager.
func (s *Server) CreateBankAccount(edits ...func(*api.NewBankAccount)) api.BankAccount {
	s.t.Helper()
	return DecodeBody[api.BankAccount](s.Manager.Post("/bank-accounts", s.PrepareBankAccount(edits...)))
}

// ImportStatementRows imports a CSV statement whose rows are "date;description;amount;balance;reference".
func (s *Server) ImportStatementRows(account api.BankAccount, rows ...string) Response {
	content := "Tarih;Açıklama;Tutar;Bakiye;Referans\n" + strings.Join(rows, "\n")
	return s.Manager.Post("/bank-accounts/"+account.ID.String()+"/statements", []byte(content))
}

// ListBankMovements returns the manager's first page of movements for a query string.
func (s *Server) ListBankMovements(query string) []api.BankMovement {
	s.t.Helper()
	return DecodeBody[api.BankMovementPage](s.Manager.Get("/bank-movements" + query)).Items
}

// CreateBankMovement stores one movement on StartTime's date, in a new account of the first branch.
func (s *Server) CreateBankMovement(description, amount string) api.BankMovement {
	s.t.Helper()
	account := s.CreateBankAccount()
	s.ImportStatementRows(account, "08.01.2027;"+description+";"+amount).RequireSuccess()
	return s.ListBankMovements("?account=" + account.ID.String())[0]
}
