//go:build faults

package faults_test

import (
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/verifications"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

const liveEventTimeout = 5 * time.Second

// verificationWorkload names the only workload that needs the bucket.
const verificationWorkload = "verifications"

// Every invoice sells one gram, and every stock batch adds one.
var (
	oneGram   = decimal.NewFromInt(1)
	pureRate  = decimal.NewFromInt(7000)
	gramPrice = pureRate.Mul(apitest.PrepareProduct().Purity)
)

// shop performs the users' tasks and records what the server acknowledges.
type shop struct {
	*system
	acknowledged  acknowledgements
	customerCount int
	// scheduledInvoiceCount counts the issue requests whose response had a retry_deadline.
	scheduledInvoiceCount atomic.Int64
}

func newShop(s *system) *shop {
	return &shop{system: s, acknowledged: acknowledgements{idsByTable: map[string][]uuid.UUID{}, numbers: map[uuid.UUID]string{}}}
}

func (s *shop) listWorkloads() []workload {
	return []workload{
		{verificationWorkload, 200 * time.Millisecond, s.saveAndSealVerification},
		{"invoices", 100 * time.Millisecond, s.issueInvoice},
		{"bulk invoices", time.Second, func() error { return s.queueInvoices(3) }},
		{"stock batches", 20 * time.Millisecond, s.addStock},
		{"bank refreshes", time.Second, s.refreshBankAccount},
		{"KMTS lookups", 500 * time.Millisecond, s.lookUpLabel},
		{"sanctions searches", 500 * time.Millisecond, s.searchSanctions},
		{"e-mails", time.Second, s.emailInvoice},
		{"live events", 500 * time.Millisecond, s.receiveLiveEvent},
	}
}

// createRow posts a request whose response is a new row of the table.
func (s *shop) createRow(table, path string, body any) (uuid.UUID, error) {
	row, err := sendRequest[struct{ ID uuid.UUID }](s.client, http.MethodPost, path, body)
	if err == nil {
		s.acknowledged.addRow(table, row.ID)
	}
	return row.ID, err
}

func (s *shop) createContact() (uuid.UUID, error) {
	return s.createRow("contacts", "/contacts", apitest.PrepareContact())
}

func (s *shop) verifyPhone(phone string) (proof *string, err error) {
	purpose := new(api.CodePurposeVerification)
	if _, err := sendRequest[any](s.client, http.MethodPost, "/auth/otp", api.CodeRequest{Phone: phone, Purpose: purpose}); err != nil {
		return nil, err
	}
	message, _ := s.installation.Verimor.Outbox.FindLatestMessage(phone)
	result, err := sendRequest[api.CodeResult](s.client, http.MethodPost, "/auth/verify", api.CodeAttempt{Phone: phone, Code: message.Code, Purpose: purpose})
	return result.PhoneProof, err
}

func (s *shop) saveAndSealVerification() error {
	s.customerCount++
	phone, identity := fmt.Sprintf("+90533%07d", s.customerCount), fixture.NewIdentity()
	identity.NationalID = new(fixture.GenerateNationalID(s.customerCount))
	proof, err := s.verifyPhone(phone)
	// After a lost response, the code has already been sent or used.
	if hasProblemCode(err, api.ErrorCodeResendTooEarly, api.ErrorCodeCodeExpired) {
		return errInterrupted
	}
	if err != nil {
		return err
	}

	id := uuid.New()
	path, signature := "/verifications/"+id.String(), fixture.DrawSignature(uint64(id.ID()))
	signatureHash := verifications.ComputeFileHash(signature)
	if _, err := sendRequest[any](s.client, http.MethodPut, path+"/files/signature/"+signatureHash, signature); err != nil {
		return err
	}
	_, err = s.createRow("verifications", "/verifications", api.NewVerification{
		ID: id, BranchID: s.branchID, CapturedAt: time.Now(), PhoneProof: proof,
		Fields: api.VerificationFields{Identity: identity, Phone: &phone, Form: fixture.NewFormAnswers(signatureHash)},
	})
	if err != nil {
		return err
	}
	_, err = sendRequest[any](s.client, http.MethodPost, path+"/seal", api.VersionedRequest{ExpectedVersion: 1})
	return lo.Ternary(hasProblemCode(err, api.ErrorCodeVerificationSealed), nil, err)
}

func (s *shop) prepareInvoice(contactID uuid.UUID) api.NewDocument {
	line := api.DocumentLineFields{ProductID: s.product.ID, Grams: &oneGram, Purity: s.product.Purity, PureRate: &pureRate, UnitPrice: &gramPrice}
	return api.NewDocument{ID: uuid.New(), DocType: api.DocumentTypeInvoice, Fields: api.DocumentFields{
		BranchID: s.branchID, ContactID: contactID, PaymentMethod: new(api.PaymentMethodTransfer), Lines: []api.DocumentLineFields{line},
	}}
}

// issueInvoice does not retry a failed invoice.
func (s *shop) issueInvoice() error {
	contactID, err := s.createContact()
	if err != nil {
		return err
	}
	id, err := s.createRow("documents", "/documents", s.prepareInvoice(contactID))
	if err != nil {
		return err
	}
	return s.requestIssue(id)
}

func (s *shop) requestIssue(id uuid.UUID) error {
	document, err := sendRequest[api.Document](s.client, http.MethodPost, apitest.FormatDocumentPath(id)+"/issue", api.IssueRequest{ExpectedVersion: 1})
	if err != nil {
		return err
	}
	if document.RetryDeadline != nil {
		s.scheduledInvoiceCount.Add(1)
	}
	if document.Status != api.DocumentStatusIssued {
		return fmt.Errorf("%w: document has failure_code %s", errInterrupted, lo.FromPtr(document.FailureCode))
	}
	s.acknowledged.addNumber(id, *document.Number)
	return nil
}

func (s *shop) queueInvoices(rowCount int) error {
	contactID, err := s.createContact()
	if err != nil {
		return err
	}
	batch, err := sendRequest[api.BulkInvoice](s.client, http.MethodPost, "/bulk-invoices", api.NewBulkInvoice{
		ID: uuid.New(), ProductID: s.product.ID, PureRate: pureRate, PaymentMethod: api.PaymentMethodTransfer,
		Rows: slices.Repeat([]api.BulkInvoiceRow{{ContactID: contactID, BranchID: s.branchID, Amount: gramPrice}}, rowCount),
	})
	for _, row := range batch.Rows {
		s.acknowledged.addRow("documents", row.ID)
	}
	return err
}

func (s *shop) addStock() error {
	_, err := s.createRow("stock_batches", "/stock-batches", api.NewStockBatch{
		ID: uuid.New(), BranchID: s.branchID, AllowNegative: new(true),
		Rows: []api.StockRow{{ProductID: s.product.ID, Direction: api.StockDirectionIn, Qty: oneGram}},
	})
	return err
}

func (s *shop) refreshBankAccount() error {
	s.providers.bankTransactionCount.Add(1)
	accounts, err := sendRequest[api.BankAccountList](s.client, http.MethodPost, "/bank-accounts/refresh", nil)
	if err == nil && accounts.Items[0].RefreshError != nil {
		return errInterrupted
	}
	return err
}

func (s *shop) lookUpLabel() error {
	_, err := s.createRow("kmts_queries", "/kmts/lookup", api.KmtsLookup{Code: "KMTS-0001"})
	return err
}

func (s *shop) searchSanctions() error {
	search := api.SanctionsSearch{Kind: api.SanctionsSearchKindPerson, Terms: api.SanctionsTerms{Name: new("Hamid Misali")}}
	_, err := s.createRow("sanctions_queries", "/sanctions/search", search)
	return err
}

func (s *shop) emailInvoice() error {
	path := apitest.FormatDocumentPath(s.acknowledged.listIDs("documents")[0]) + "/email"
	_, err := sendRequest[any](s.client, http.MethodPost, path, api.DocumentEmail{Email: "gulsah@example.com"})
	return err
}

// receiveLiveEvent subscribes on one instance, and waits for the event of a write on any instance.
func (s *shop) receiveLiveEvent() error {
	dialer := websocket.Dialer{TLSClientConfig: s.installation.NewClientTLSConfig(), HandshakeTimeout: liveEventTimeout}
	socket, response, err := dialer.DialContext(s.t.Context(), strings.Replace(s.client.selectTargetURL(), "https", "wss", 1)+"/live", nil)
	if err != nil {
		return errInterrupted
	}
	defer response.Body.Close()
	defer socket.Close()
	var event api.LiveEvent
	deadline := time.Now().Add(liveEventTimeout)
	if errors.Join(socket.SetReadDeadline(deadline), socket.WriteJSON(api.SessionToken{Token: s.client.token}), socket.ReadJSON(&event)) != nil {
		return errInterrupted
	}
	contactID, err := s.createContact()
	for err == nil && event.ID != contactID {
		if socket.ReadJSON(&event) != nil {
			return errInterrupted
		}
	}
	return err
}
