package apitest

import (
	"bytes"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/fixture"
)

// TodayQuery selects the business date of StartTime.
const TodayQuery = "?start_date=2027-01-08&end_date=2027-01-08"

// SetTimeAndSignIn moves the clock and renews the sessions of the shop's users, which would expire.
func (s *Server) SetTimeAndSignIn(now time.Time) {
	s.t.Helper()
	s.Clock.SetTime(now)
	signIn := func(login fixture.Login) Client {
		token, err := s.Auth.CreateSession(s.t.Context(), login.Actor, "")
		require.NoError(s.t, err)
		return s.NewClient(token)
	}
	s.Staff, s.Manager, s.OtherBranchManager = signIn(s.Shop.Staff), signIn(s.Shop.Manager), signIn(s.Shop.OtherBranchManager)
}

// InvoiceCustomer issues an invoice to the contact of a verification, after applying each edit.
func (s *Server) InvoiceCustomer(verification api.Verification, edits ...func(*api.NewDocument)) api.Document {
	s.t.Helper()
	s.SetReferenceRate("6800")
	contact := s.EnsureContact(verification)
	setContact := func(request *api.NewDocument) { request.Fields.ContactID = contact.ID }
	return s.IssueDocument(s.CreateDraft(api.DocumentTypeInvoice, append(edits, setContact)...))
}

// ReadSheet returns the rows below the header of a sheet, as unformatted values by column title.
func ReadSheet(t require.TestingT, workbook []byte, sheetName string) []map[string]string {
	file, err := excelize.OpenReader(bytes.NewReader(workbook))
	require.NoError(t, err)
	defer file.Close()
	rows, err := file.GetRows(sheetName, excelize.Options{RawCellValue: true})
	require.NoError(t, err)

	records := make([]map[string]string, len(rows)-1)
	for rowIndex, row := range rows[1:] {
		records[rowIndex] = map[string]string{}
		for columnIndex, value := range row {
			records[rowIndex][rows[0][columnIndex]] = value
		}
	}
	return records
}
