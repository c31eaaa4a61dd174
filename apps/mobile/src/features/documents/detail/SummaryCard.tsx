import { View } from 'react-native';

import type { Document } from '@/api';
import { RowGroup, Text, ValueRow } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { StatusTag } from '../cards/StatusTag';
import { getTotalLabelKey } from '../cards/TotalsCard';
import { IdentifierRow } from './IdentifierRow';

/** The total, status, number and date. A dispatch note has no prices, so it shows its pure weight. */
export function SummaryCard({ record }: { readonly record: Document }) {
  const { t } = useTranslation();
  const { formatDateTime, formatGrams, formatMoney } = useFormatter();
  const { number, totals, issued_at: issuedAt } = record;
  const hasPrices = record.doc_type !== 'dispatch';

  return (
    <RowGroup>
      <View accessible className="px-4 pb-3 pt-3.5">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="caption" color="textSecondary">
            {t(hasPrices ? getTotalLabelKey(totals) : 'documents.totals.pureGrams')}
          </Text>
          <StatusTag state={record} />
        </View>
        <Text
          variant="title"
          color={record.status === 'cancelled' ? 'textTertiary' : 'textPrimary'}>
          {hasPrices
            ? formatMoney(totals.payable_amount)
            : formatGrams(totals.pure_grams, { minDecimals: 3 })}
        </Text>
      </View>
      {number !== undefined && <IdentifierRow label={t('documents.number')} value={number} />}
      <ValueRow
        label={t(issuedAt === undefined ? 'documents.editedAt' : 'documents.issuedAt')}
        value={formatDateTime(issuedAt ?? record.edited_at)}
      />
    </RowGroup>
  );
}
