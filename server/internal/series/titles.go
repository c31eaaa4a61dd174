package series

import "miyar.app/server/internal/api"

var documentTitles = map[api.SeriesKind]string{
	api.SeriesKindEInvoice:       "e-Fatura",
	api.SeriesKindEArchive:       "e-Arşiv Fatura",
	api.SeriesKindExpenseVoucher: "Gider Pusulası",
	api.SeriesKindEExpense:       "e-Gider Pusulası",
	api.SeriesKindDispatch:       "e-İrsaliye",
}

// GetDocumentTitle returns the legal Turkish name of the documents that a kind of series numbers.
func GetDocumentTitle(kind api.SeriesKind) string { return documentTitles[kind] }
