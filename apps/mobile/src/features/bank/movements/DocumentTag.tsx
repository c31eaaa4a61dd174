import type { BankMovement } from '@/api';
import { Tag } from '@/components';
import { useTranslation } from '@/i18n';

import { countDaysLeft, isIncoming } from './movement';

const URGENT_DAY_COUNT = 2;

/** Shows whether a movement has its invoice or voucher, and how long is left to issue it. */
export function DocumentTag({ movement }: { readonly movement: BankMovement }) {
  const { t } = useTranslation();
  const kind = isIncoming(movement) ? 'invoice' : 'voucher';

  if (movement.document_status === 'issued')
    return <Tag label={t(`bank.movements.${kind}.issued`)} tone="success" />;
  if (movement.document_status === 'failed')
    return <Tag label={t('bank.movements.failed')} tone="error" />;
  if (movement.is_transfer) return <Tag label={t('bank.movements.transfer')} />;
  if (movement.document_due_date === undefined) return null;

  const state = t(
    movement.document_status === 'draft' ? 'bank.movements.draft' : `bank.movements.${kind}.missing`
  );
  const count = countDaysLeft(movement.document_due_date);
  if (count < 0) return <Tag label={t('bank.movements.overdue', { state })} tone="error" />;
  if (count === 0) return <Tag label={t('bank.movements.lastDay', { state })} tone="error" />;
  return (
    <Tag
      label={t('bank.movements.daysLeft', { state, count })}
      tone={count <= URGENT_DAY_COUNT ? 'error' : 'accent'}
    />
  );
}
