import { useFormState, useWatch } from 'react-hook-form';

import { Notice } from '@/components';
import { parseDecimal } from '@/format';
import { useTranslation } from '@/i18n';

import { TotalLine } from '../cards/TotalLine';
import { sumDecimals } from '../gold';
import type { BulkForm } from './bulkSchema';

/** The row count and total. It also names the first invalid row, which may be out of view. */
export function BulkSummary({ control }: Pick<BulkForm, 'control'>) {
  const { t, language } = useTranslation();
  const amounts = useWatch({
    control,
    name: 'rows',
    compute: (rows) => rows.map(({ amount }) => amount),
  });
  const { errors, isSubmitted } = useFormState({ control });
  const invalidIndex = amounts.findIndex((_amount, index) => errors.rows?.[index]);

  return (
    <>
      {isSubmitted && invalidIndex >= 0 && (
        <Notice
          tone="error"
          message={t('documents.bulk.invalidRow', { number: invalidIndex + 1 })}
        />
      )}
      <TotalLine
        label={t('documents.bulk.rowCount', { count: amounts.length })}
        amount={sumDecimals(amounts.map((amount) => parseDecimal(amount, language) ?? 0))}
      />
    </>
  );
}
