import { api, ApiError, type RuleSubject, type RuleWarning } from '@/api';
import { playHaptic, requestConfirmation } from '@/feedback';
import { getTranslator } from '@/i18n';

/** Asks the server which rules apply to `subjects`, then calls `confirmWarnings`. Stores nothing. */
export async function confirmRuleWarnings(subjects: RuleSubject[]): Promise<string[] | null> {
  const { items } = await api.post('/rules/match', { body: { subjects } });
  return confirmWarnings(items);
}

/**
 * Shows the warnings in one dialog, if there are any. Resolves with the IDs of the acknowledged
 * rules, or with null if the user cancels.
 */
export async function confirmWarnings(warnings: readonly RuleWarning[]): Promise<string[] | null> {
  if (warnings.length === 0) return [];
  const { t } = getTranslator();
  playHaptic('warning');
  const isConfirmed = await requestConfirmation({
    title: t('rules.confirmationTitle', { count: warnings.length }),
    message: warnings.map(({ subject, warning }) => `${subject}: ${warning}`).join('\n\n'),
    confirmLabel: t('common.continue'),
    kind: 'warning',
  });
  return isConfirmed ? [...new Set(warnings.map(({ rule_id }) => rule_id))] : null;
}

/** Returns the warnings of a `rule_warning_unacknowledged` error, or undefined for any other error. */
export function getUnacknowledgedWarnings(error: unknown): RuleWarning[] | undefined {
  if (!(error instanceof ApiError) || error.code !== 'rule_warning_unacknowledged')
    return undefined;
  return error.params.warnings as RuleWarning[];
}
