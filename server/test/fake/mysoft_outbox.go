package fake

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"miyar.app/server/internal/pdf"
)

const (
	deliveredStatus = "ALICIYA_ULASTI"
	cancelledStatus = "IPTAL_EDILDI"
)

// MysoftDocument is a document that Mysoft accepted.
type MysoftDocument struct {
	Number string
	Status string
	// Model is the JSON body of the send request.
	Model map[string]any
}

// FindDocument returns the accepted document with an ETTN.
func (m *Mysoft) FindDocument(ettn uuid.UUID) (MysoftDocument, bool) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	document, ok := m.documents[ettn.String()]
	return lo.FromPtr(document), ok
}

// SetDocumentStatus changes the status text of an accepted document.
func (m *Mysoft) SetDocumentStatus(ettn uuid.UUID, status string) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.documents[ettn.String()].Status = status
}

func (m *Mysoft) registerOutboxOperations() {
	for controller, name := range map[string]string{"InvoiceOutbox": "invoice", "ExpenseVoucher": "expenseVoucher", "DespatchOutbox": "despatch"} {
		queryPrefix := "GET /api/" + controller + "/get" + lo.PascalCase(name) + "Outbox"
		m.HandleOperation("POST /api/"+controller+"/"+name+"Outbox", m.acceptDocument)
		m.handleDocumentOperation(queryPrefix+"PdfAsZip", name+"ETTN", renderArchive)
		m.handleDocumentOperation(queryPrefix+"Status", name+"ETTN", func(document *MysoftDocument) (any, error) {
			return map[string]any{"docNo": document.Number, name + "StatusText": document.Status}, nil
		})
	}
	m.handleDocumentOperation("GET /api/InvoiceOutbox/cancelEArchiveInvoice", "invoiceETTN", cancelDocument)
	m.handleDocumentOperation("GET /api/ExpenseVoucher/cancelExpenseVoucherOutbox", "expenseVoucherETTN", cancelDocument)

	m.HandleOperation("GET /api/Tenant/getDocumentNumberList", func(*http.Request) (any, error) {
		return lo.Map(m.prefixes, func(prefix string, _ int) map[string]string { return map[string]string{"prefix": prefix} }), nil
	})
	m.HandleOperation("POST /api/Tenant/addDocumentNumber", func(r *http.Request) (any, error) {
		var numerator struct{ Prefix string }
		err := json.NewDecoder(r.Body).Decode(&numerator)
		m.prefixes = append(m.prefixes, numerator.Prefix)
		return len(m.prefixes), err
	})
}

func (m *Mysoft) handleDocumentOperation(pattern, ettnParameter string, handler func(*MysoftDocument) (any, error)) {
	m.HandleOperation(pattern, func(r *http.Request) (any, error) {
		document, ok := m.documents[r.URL.Query().Get(ettnParameter)]
		if !ok {
			return nil, errors.New("belge bulunamadı")
		}
		return handler(document)
	})
}

// AddDocument stores a delivered document, as if it had been sent earlier.
func (m *Mysoft) AddDocument(ettn uuid.UUID, number string) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.documents[ettn.String()] = &MysoftDocument{Number: number, Status: deliveredStatus}
}

func (m *Mysoft) acceptDocument(r *http.Request) (any, error) {
	var model map[string]any
	if err := json.NewDecoder(r.Body).Decode(&model); err != nil {
		return nil, err
	}
	ettn, number := model["ettn"].(string), model["docNo"].(string)
	if _, isDuplicate := m.documents[ettn]; isDuplicate {
		return nil, errors.New("bu ETTN ile daha önce belge gönderilmiş")
	}
	m.documents[ettn] = &MysoftDocument{Number: number, Status: deliveredStatus, Model: model}
	return map[string]any{"docNo": number}, nil
}

func cancelDocument(document *MysoftDocument) (any, error) {
	if document.Status == cancelledStatus {
		return nil, errors.New("belge daha önce iptal edilmiş")
	}
	document.Status = cancelledStatus
	return true, nil
}

func renderArchive(document *MysoftDocument) (any, error) {
	page := pdf.NewDocument(document.Number, time.Unix(0, 0))
	page.AddText(pdf.TitleStyle, document.Number)
	page.AddText(pdf.BodyStyle, "Örnek entegratör çıktısı. Mali değeri yoktur.")
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	lo.Must(lo.Must(archive.Create(document.Number + ".pdf")).Write(lo.Must(page.Render())))
	err := archive.Close()
	return content.Bytes(), err
}
