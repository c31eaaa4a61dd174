package app

import (
	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/auth"
	"miyar.app/server/internal/bank"
	"miyar.app/server/internal/bulkinvoices"
	"miyar.app/server/internal/chip"
	"miyar.app/server/internal/compliance"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/evidence"
	"miyar.app/server/internal/integrator"
	"miyar.app/server/internal/issuing"
	"miyar.app/server/internal/jobs"
	"miyar.app/server/internal/kmts"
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

// Services holds one service per feature.
type Services struct {
	Accounts      *accounts.Service
	Audit         *audit.Service
	Auth          *auth.Service
	Bank          *bank.Service
	BulkInvoices  *bulkinvoices.Service
	Chip          *chip.Service
	Compliance    *compliance.Service
	Contacts      *contacts.Service
	Documents     *documents.Service
	Evidence      *evidence.Service
	Integrator    *integrator.Service
	KMTS          *kmts.Service
	LegalSettings *legalsettings.Service
	Issuing       *issuing.Service
	Rates         *rates.Service
	Reports       *reports.Service
	Retention     *retention.Service
	Rules         *rules.Service
	Series        *series.Service
	Stock         *stock.Service
	SMS           *sms.Service
	Sanctions     *sanctions.Service
	Screening     *screening.Service
	Verifications *verifications.Service
}

// newServices creates each service after those that it depends on.
func newServices(d Dependencies, runner *jobs.Runner) Services {
	var s Services

	s.Accounts = &accounts.Service{Pool: d.Pool, Clock: d.Clock}

	s.SMS = &sms.Service{Gateway: d.SMS, Pool: d.Pool, Clock: d.Clock, Keyring: d.Keyring, Logger: d.Logger}

	s.Auth = &auth.Service{
		Pool: d.Pool, Clock: d.Clock, SessionKey: d.SessionKey, Limits: d.Settings.CodeLimits, SMS: s.SMS,
	}
	s.Auth.RegisterJobs(runner)

	s.Integrator = &integrator.Service{Pool: d.Pool, Clock: d.Clock, Keyring: d.Keyring, Client: d.Mysoft}

	s.Bank = &bank.Service{Pool: d.Pool, Clock: d.Clock, Logger: d.Logger, Feed: d.NewBankFeed(s.Integrator)}
	s.KMTS = &kmts.Service{Pool: d.Pool, Clock: d.Clock, Client: d.KMTS}

	s.Chip = &chip.Service{Pool: d.Pool, Clock: d.Clock, TrustStore: d.TrustStore}
	s.Chip.RegisterJobs(runner)

	s.Verifications = &verifications.Service{
		Pool: d.Pool, Clock: d.Clock, Keyring: d.Keyring, Signer: d.Signer, Objects: d.Objects, Auth: s.Auth, Chip: s.Chip,
	}
	s.Verifications.RegisterJobs(runner)

	s.Contacts = &contacts.Service{Pool: d.Pool, Clock: d.Clock, Verifications: s.Verifications}
	contacts.RegisterHooks(&s.Verifications.Hooks)

	s.Rules = &rules.Service{Pool: d.Pool, Clock: d.Clock}
	s.Series = &series.Service{Pool: d.Pool, Clock: d.Clock}
	s.Stock = &stock.Service{Pool: d.Pool, Clock: d.Clock}
	s.Sanctions = &sanctions.Service{Pool: d.Pool, Clock: d.Clock, Keyring: d.Keyring, Settings: d.Settings.Sanctions}
	s.Sanctions.RegisterJobs(runner)

	s.Screening = &screening.Service{Pool: d.Pool, Clock: d.Clock, Sanctions: s.Sanctions, Verifications: s.Verifications}
	s.Screening.RegisterHooks(&s.Verifications.Hooks)
	s.Screening.RegisterJobs(runner)

	s.Audit = &audit.Service{Pool: d.Pool, Clock: d.Clock, Signer: d.Signer}
	s.Audit.RegisterJobs(runner)
	s.Evidence = &evidence.Service{Pool: d.Pool, Clock: d.Clock, Signer: d.Signer, Audit: s.Audit, Verifications: s.Verifications}
	s.Reports = &reports.Service{Pool: d.Pool, Clock: d.Clock, Audit: s.Audit, Mail: d.Mail}
	s.Retention = &retention.Service{Pool: d.Pool, Clock: d.Clock, Jobs: runner, Verifications: s.Verifications}

	s.Rates = &rates.Service{Pool: d.Pool, Clock: d.Clock}
	s.Documents = &documents.Service{Pool: d.Pool, Clock: d.Clock}
	s.Bank.RegisterHooks(s.Documents)
	s.Issuing = &issuing.Service{
		Pool: d.Pool, Clock: d.Clock, Auth: s.Auth, Documents: s.Documents, Integrator: s.Integrator,
		Mail: d.Mail, Settings: d.Settings.Issuing,
	}
	s.Issuing.RegisterJobs(runner)
	s.BulkInvoices = &bulkinvoices.Service{Pool: d.Pool, Clock: d.Clock, Jobs: runner, Documents: s.Documents, Issuing: s.Issuing}
	s.BulkInvoices.RegisterJobs()

	s.LegalSettings = &legalsettings.Service{Pool: d.Pool, Clock: d.Clock}
	s.Compliance = &compliance.Service{Pool: d.Pool, Clock: d.Clock, Verifications: s.Verifications}
	s.Contacts.Hooks.BeforeTransaction = append(s.Contacts.Hooks.BeforeTransaction, s.Compliance.CheckTransaction)
	s.Issuing.Hooks.BeforeNumbering = append(s.Issuing.Hooks.BeforeNumbering, s.Compliance.CheckIssue)
	retention.RegisterHooks(&s.Verifications.Hooks, &s.Issuing.Hooks)

	return s
}
