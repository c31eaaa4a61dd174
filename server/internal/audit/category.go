package audit

import (
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
)

var categoriesByAction = map[api.AuditAction]api.AuditCategory{
	api.AuditActionSignedIn:      api.AuditCategorySession,
	api.AuditActionSignedOut:     api.AuditCategorySession,
	api.AuditActionPasswordSet:   api.AuditCategorySession,
	api.AuditActionDeviceRevoked: api.AuditCategorySession,

	api.AuditActionVerificationViewed: api.AuditCategoryView,
	api.AuditActionVerificationSealed: api.AuditCategorySeal,

	api.AuditActionBankAccountDeleted:  api.AuditCategoryDeletion,
	api.AuditActionContactDeleted:      api.AuditCategoryDeletion,
	api.AuditActionDocumentDeleted:     api.AuditCategoryDeletion,
	api.AuditActionRuleDeleted:         api.AuditCategoryDeletion,
	api.AuditActionVerificationDeleted: api.AuditCategoryDeletion,
	api.AuditActionVerificationErased:  api.AuditCategoryDeletion,

	api.AuditActionDocumentDownloaded:    api.AuditCategoryExport,
	api.AuditActionDocumentEmailed:       api.AuditCategoryExport,
	api.AuditActionEvidenceExported:      api.AuditCategoryExport,
	api.AuditActionInspectionExported:    api.AuditCategoryExport,
	api.AuditActionMonthlyReportEmailed:  api.AuditCategoryExport,
	api.AuditActionMonthlyReportExported: api.AuditCategoryExport,
	api.AuditActionPersonalDataExported:  api.AuditCategoryExport,

	api.AuditActionBranchCreated:          api.AuditCategorySetting,
	api.AuditActionBranchRenamed:          api.AuditCategorySetting,
	api.AuditActionIntegratorConnected:    api.AuditCategorySetting,
	api.AuditActionIntegratorDisconnected: api.AuditCategorySetting,
	api.AuditActionOrganisationUpdated:    api.AuditCategorySetting,
	api.AuditActionReferenceRateSet:       api.AuditCategorySetting,
	api.AuditActionLegalSettingChanged:    api.AuditCategorySetting,
	api.AuditActionRuleCreated:            api.AuditCategorySetting,
	api.AuditActionRuleUpdated:            api.AuditCategorySetting,
	api.AuditActionSeriesCreated:          api.AuditCategorySetting,
	api.AuditActionSeriesUpdated:          api.AuditCategorySetting,
	api.AuditActionSmsAccountConnected:    api.AuditCategorySetting,
	api.AuditActionSmsAccountDisconnected: api.AuditCategorySetting,
	api.AuditActionUserCreated:            api.AuditCategorySetting,
	api.AuditActionUserDeactivated:        api.AuditCategorySetting,
	api.AuditActionUserUpdated:            api.AuditCategorySetting,
}

var allCategories = append(lo.UniqValues(categoriesByAction), api.AuditCategoryChange)

// classifyAction treats an action that categoriesByAction does not list as a change.
func classifyAction(action api.AuditAction) api.AuditCategory {
	return lo.ValueOr(categoriesByAction, action, api.AuditCategoryChange)
}
