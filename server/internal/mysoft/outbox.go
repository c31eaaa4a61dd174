package mysoft

import (
	"archive/zip"
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"path"
	"strings"
	"time"

	"github.com/google/uuid"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
)

// ErrDocumentNotFound reports that Mysoft has no document with an ETTN.
var ErrDocumentNotFound = errors.New("mysoft has no document with this ETTN")

// outbox holds the operation paths of one kind of document.
type outbox struct {
	ettnParameter                 string
	sendPath, statusPath, pdfPath string
}

var invoiceOutbox = outbox{
	ettnParameter: "invoiceETTN",
	sendPath:      "/InvoiceOutbox/invoiceOutbox",
	statusPath:    "/InvoiceOutbox/getInvoiceOutboxStatus",
	pdfPath:       "/InvoiceOutbox/getInvoiceOutboxPdfAsZip",
}

var outboxes = map[api.SeriesKind]outbox{
	api.SeriesKindEInvoice: invoiceOutbox,
	api.SeriesKindEArchive: invoiceOutbox,
	api.SeriesKindEExpense: {
		ettnParameter: "expenseVoucherETTN",
		sendPath:      "/ExpenseVoucher/expenseVoucherOutbox",
		statusPath:    "/ExpenseVoucher/getExpenseVoucherOutboxStatus",
		pdfPath:       "/ExpenseVoucher/getExpenseVoucherOutboxPdfAsZip",
	},
	api.SeriesKindDispatch: {
		ettnParameter: "despatchETTN",
		sendPath:      "/DespatchOutbox/despatchOutbox",
		statusPath:    "/DespatchOutbox/getDespatchOutboxStatus",
		pdfPath:       "/DespatchOutbox/getDespatchOutboxPdfAsZip",
	},
}

// deliveryStatuses groups Mysoft's status texts. Any other text is pending.
var deliveryStatuses = map[string]api.DeliveryStatus{
	"ALICIYA_ULASTI":   api.DeliveryStatusDelivered,
	"YANIT_BEKLENIYOR": api.DeliveryStatusDelivered,
	"KABUL_KUYRUGUNDA": api.DeliveryStatusDelivered,
	"KABUL":            api.DeliveryStatusDelivered,
	"ONAYLANDI":        api.DeliveryStatusDelivered,
	"YANITLANDI":       api.DeliveryStatusDelivered,
	"ISLENDI":          api.DeliveryStatusDelivered,
	"RED_KUYRUGUNDA":   api.DeliveryStatusRejected,
	"RED":              api.DeliveryStatusRejected,
	"HATA":             api.DeliveryStatusFailed,
	"IPTAL_EDILDI":     api.DeliveryStatusCancelled,
}

// Reference identifies a document at Mysoft.
type Reference struct {
	Kind api.SeriesKind
	ETTN uuid.UUID
}

func (r Reference) buildQuery(account Account) url.Values {
	return url.Values{outboxes[r.Kind].ettnParameter: {r.ETTN.String()}, "tenantIdentifierNumber": {account.TaxID}}
}

// SendDocument hands a document to Mysoft, which signs and delivers it later.
func (c *Client) SendDocument(ctx context.Context, account Account, document Document) error {
	call, header := operation{path: outboxes[document.Kind].sendPath}, c.buildHeader(account, document)
	switch document.Kind {
	case api.SeriesKindEInvoice, api.SeriesKindEArchive:
		call.body = buildInvoice(header, document)
	case api.SeriesKindEExpense:
		call.body = buildVoucher(header, document)
	case api.SeriesKindDispatch:
		call.body = buildDespatch(header, document)
	default:
		return fmt.Errorf("kind %q has no outbox", document.Kind)
	}
	_, err := callAPI[any](ctx, c, account, call)
	return err
}

// Status is the progress of an accepted document. Reason explains a rejection or failure, in Turkish.
type Status struct {
	Delivery api.DeliveryStatus
	Reason   string
}

// statusModel merges the status models of the three outboxes.
type statusModel struct {
	InvoiceStatus    string `json:"invoiceStatusText"`
	VoucherStatus    string `json:"expenseVoucherStatusText"`
	DespatchStatus   string `json:"despatchStatusText"`
	DeclineReason    string `json:"declineReason"`
	ErrorDescription string `json:"errorDescription"`
	EnvelopeStatus   string `json:"envelopeStatusText"`
}

// GetStatus returns a document's progress. Mysoft does not document its answer for an unknown ETTN,
// so both a refusal and an empty result are ErrDocumentNotFound.
func (c *Client) GetStatus(ctx context.Context, account Account, reference Reference) (Status, error) {
	model, err := callAPI[statusModel](ctx, c, account, operation{path: outboxes[reference.Kind].statusPath, query: reference.buildQuery(account)})
	statusText := cmp.Or(model.InvoiceStatus, model.VoucherStatus, model.DespatchStatus)
	if IsRejection(err) || (err == nil && statusText == "") {
		return Status{}, ErrDocumentNotFound
	}
	if err != nil {
		return Status{}, err
	}
	status := Status{Delivery: cmp.Or(deliveryStatuses[statusText], api.DeliveryStatusPending)}
	if status.Delivery == api.DeliveryStatusRejected || status.Delivery == api.DeliveryStatusFailed {
		status.Reason = cmp.Or(model.DeclineReason, model.ErrorDescription, model.EnvelopeStatus)
	}
	return status, nil
}

// CancelDocument cancels an e-Archive invoice or an e-expense voucher.
func (c *Client) CancelDocument(ctx context.Context, account Account, reference Reference, cancelledAt time.Time, reason string) error {
	call := operation{query: reference.buildQuery(account)}
	switch reference.Kind {
	case api.SeriesKindEArchive:
		call.path = "/InvoiceOutbox/cancelEArchiveInvoice"
		call.query.Set("cancelDate", cancelledAt.In(clock.Istanbul).Format(time.DateOnly))
		call.query.Set("cancelType", "GIB")
		call.query.Set("cancelNote", reason)
	case api.SeriesKindEExpense:
		call.path = "/ExpenseVoucher/cancelExpenseVoucherOutbox"
		call.query.Set("cancelDate", formatDateTime(cancelledAt))
	default:
		return fmt.Errorf("kind %q has no cancel operation", reference.Kind)
	}
	isCancelled, err := callAPI[bool](ctx, c, account, call)
	if err == nil && !isCancelled {
		return &RejectionError{}
	}
	return err
}

// DownloadPDF returns the PDF that Mysoft renders for a document.
func (c *Client) DownloadPDF(ctx context.Context, account Account, reference Reference) ([]byte, error) {
	content, err := callAPI[[]byte](ctx, c, account, operation{path: outboxes[reference.Kind].pdfPath, query: reference.buildQuery(account)})
	if err != nil {
		return nil, err
	}
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, fmt.Errorf("open PDF archive of %s: %w", reference.ETTN, err)
	}
	for _, entry := range archive.File {
		if strings.EqualFold(path.Ext(entry.Name), ".pdf") && entry.UncompressedSize64 <= maxResponseBytes {
			return readArchiveEntry(entry)
		}
	}
	return nil, fmt.Errorf("archive of %s has no PDF of at most %d bytes", reference.ETTN, maxResponseBytes)
}

func readArchiveEntry(entry *zip.File) ([]byte, error) {
	reader, err := entry.Open()
	if err != nil {
		return nil, fmt.Errorf("open archive entry: %w", err)
	}
	defer reader.Close()
	return io.ReadAll(reader)
}
