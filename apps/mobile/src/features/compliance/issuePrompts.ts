import type { ApiError } from '@/api';
import { requestConfirmation } from '@/feedback';
import { createFormatter } from '@/format';
import { getTranslator } from '@/i18n';

import { fetchIdentification } from './queries';
import { startVerification } from './startVerification';

function confirmLimit(
  name: 'threshold' | 'cashLimit',
  { params }: ApiError,
  confirmLabel?: string
): Promise<boolean> {
  const { t } = getTranslator();
  const { formatMoney } = createFormatter(getTranslator());
  const amounts = {
    total: formatMoney(String(params.total)),
    limit: formatMoney(String(params.limit)),
  };
  return requestConfirmation({
    title: t(`compliance.${name}.title`),
    message: t(`compliance.${name}.message`, amounts),
    confirmLabel: confirmLabel ?? t(`compliance.${name}.action`),
    kind: 'warning',
  });
}

/** Offers the wizard, which returns to the document. The user then issues it again. */
export async function offerVerification(error: ApiError): Promise<null> {
  if (await confirmLimit('threshold', error)) {
    const contactId = String(error.params.contact_id);
    const identification = await fetchIdentification(contactId);
    startVerification(contactId, identification, String(error.params.branch_id));
  }
  return null;
}

export async function confirmCashLimit(error: ApiError) {
  return (await confirmLimit('cashLimit', error)) ? { confirms_cash_limit: true } : null;
}

export function confirmCashTransaction(error: ApiError): Promise<boolean> {
  return confirmLimit('cashLimit', error, getTranslator().t('compliance.cashLimit.saveAction'));
}
