package app

import (
	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/auth"
	"miyar.app/server/internal/bank"
	"miyar.app/server/internal/bulkinvoices"
	"miyar.app/server/internal/chip"
	"miyar.app/server/internal/compliance"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/evidence"
	"miyar.app/server/internal/health"
	"miyar.app/server/internal/integrator"
	"miyar.app/server/internal/issuing"
	"miyar.app/server/internal/kmts"
	"miyar.app/server/internal/kycform"
	"miyar.app/server/internal/legalsettings"
	"miyar.app/server/internal/rates"
	"miyar.app/server/internal/reports"
	"miyar.app/server/internal/retention"
	"miyar.app/server/internal/rules"
	"miyar.app/server/internal/sanctions"
	"miyar.app/server/internal/screening"
	"miyar.app/server/internal/series"
	"miyar.app/server/internal/sms"
	"miyar.app/server/internal/stock"
	"miyar.app/server/internal/verifications"
)

// An embedded field is named after its type, so each Handler needs a distinct alias.
type (
	accountsHandler      = accounts.Handler
	auditHandler         = audit.Handler
	authHandler          = auth.Handler
	bankHandler          = bank.Handler
	bulkInvoicesHandler  = bulkinvoices.Handler
	chipHandler          = chip.Handler
	complianceHandler    = compliance.Handler
	contactsHandler      = contacts.Handler
	documentsHandler     = documents.Handler
	evidenceHandler      = evidence.Handler
	healthHandler        = health.Handler
	integratorHandler    = integrator.Handler
	kmtsHandler          = kmts.Handler
	issuingHandler       = issuing.Handler
	kycFormHandler       = kycform.Handler
	legalSettingsHandler = legalsettings.Handler
	ratesHandler         = rates.Handler
	reportsHandler       = reports.Handler
	retentionHandler     = retention.Handler
	rulesHandler         = rules.Handler
	seriesHandler        = series.Handler
	stockHandler         = stock.Handler
	smsHandler           = sms.Handler
	sanctionsHandler     = sanctions.Handler
	screeningHandler     = screening.Handler
	verificationsHandler = verifications.Handler
)

// handlers implements the whole API from the features' handlers.
type handlers struct {
	accountsHandler
	auditHandler
	authHandler
	bankHandler
	bulkInvoicesHandler
	chipHandler
	complianceHandler
	contactsHandler
	documentsHandler
	evidenceHandler
	healthHandler
	integratorHandler
	kmtsHandler
	issuingHandler
	kycFormHandler
	legalSettingsHandler
	ratesHandler
	reportsHandler
	retentionHandler
	rulesHandler
	seriesHandler
	stockHandler
	smsHandler
	sanctionsHandler
	screeningHandler
	verificationsHandler
}

func newHandlers(d Dependencies, s Services) api.StrictServerInterface {
	return handlers{
		accountsHandler{Service: s.Accounts},
		auditHandler{Service: s.Audit},
		authHandler{Service: s.Auth},
		bankHandler{Service: s.Bank},
		bulkInvoicesHandler{Service: s.BulkInvoices},
		chipHandler{Service: s.Chip},
		complianceHandler{Service: s.Compliance},
		contactsHandler{Service: s.Contacts},
		documentsHandler{Service: s.Documents},
		evidenceHandler{Service: s.Evidence, Logger: d.Logger},
		healthHandler{Pool: d.Pool},
		integratorHandler{Service: s.Integrator},
		kmtsHandler{Service: s.KMTS},
		issuingHandler{Service: s.Issuing},
		kycFormHandler{Pool: d.Pool},
		legalSettingsHandler{Service: s.LegalSettings},
		ratesHandler{Service: s.Rates},
		reportsHandler{Service: s.Reports},
		retentionHandler{Service: s.Retention},
		rulesHandler{Service: s.Rules},
		seriesHandler{Service: s.Series},
		stockHandler{Service: s.Stock},
		smsHandler{Service: s.SMS},
		sanctionsHandler{Service: s.Sanctions},
		screeningHandler{Service: s.Screening},
		verificationsHandler{Service: s.Verifications},
	}
}
