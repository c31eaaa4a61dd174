import type { ApiError, RuleWarning } from '@/api';
import { playHaptic, requestConfirmation } from '@/feedback';
import { getTranslator } from '@/i18n';

/**
 * Shows the warnings of a `rule_warning_unacknowledged` error in one dialog. Resolves with the
 * request field that acknowledges them, or with null if the user cancels.
 */
export async function confirmRuleWarnings({ params }: ApiError) {
  const warnings = params.warnings as RuleWarning[];
  const { t } = getTranslator();
  playHaptic('warning');
  const isConfirmed = await requestConfirmation({
    title: t('rules.confirmationTitle', { count: warnings.length }),
    message: warnings.map(({ subject, warning }) => `${subject}: ${warning}`).join('\n\n'),
    confirmLabel: t('common.continue'),
    kind: 'warning',
  });
  if (!isConfirmed) return null;
  return { acknowledged_rule_ids: [...new Set(warnings.map(({ rule_id }) => rule_id))] };
}
