import Big from 'big.js';
import { View } from 'react-native';

import type { DocumentLine, DocumentTotals, DocumentType } from '@/api';
import { Card, Divider, Text } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation, type TranslationKey } from '@/i18n';

interface TotalsProps {
  readonly lines: readonly DocumentLine[];
  readonly totals: DocumentTotals;
}

export function getTotalLabelKey({ withholding_amount }: DocumentTotals): TranslationKey {
  return Big(withholding_amount).gt(0) ? 'documents.totals.payable' : 'documents.totals.total';
}

export function TotalsCard({
  docType,
  lines,
  totals,
}: TotalsProps & { readonly docType: DocumentType }) {
  const { t } = useTranslation();
  const { formatGrams, formatMoney, formatNumber } = useFormatter();
  const withholdingRate = Big(lines[0]?.withholding_rate ?? 0);

  return (
    <Card>
      <View className="gap-2">
        <TotalRow
          label={t('documents.totals.pureGrams')}
          value={formatGrams(totals.pure_grams, { minDecimals: 3 })}
        />
        {docType === 'invoice' && <VatRows lines={lines} totals={totals} />}
        {withholdingRate.gt(0) && (
          <>
            <TotalRow label={t('documents.totals.gross')} value={formatMoney(totals.amount)} />
            <TotalRow
              label={t('documents.totals.withholding', {
                percent: formatNumber(withholdingRate.times(100)),
              })}
              value={formatMoney(Big(totals.withholding_amount).neg())}
            />
          </>
        )}
      </View>
      {docType !== 'dispatch' && (
        <>
          <Divider />
          <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="subheading">{t(getTotalLabelKey(totals))}</Text>
            <Text variant="title">{formatMoney(totals.payable_amount)}</Text>
          </View>
        </>
      )}
    </Card>
  );
}

function VatRows({ lines, totals }: TotalsProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const specialBaseLines = lines.filter(({ tax_treatment }) => tax_treatment === 'special_base');
  const taxedLine = lines.find(({ tax_treatment }) => tax_treatment !== 'exempt');

  if (!taxedLine)
    return <TotalRow label={t('documents.totals.vat')} value={t('documents.totals.exempt')} />;
  if (specialBaseLines.some(({ reference_rate }) => reference_rate === undefined)) {
    return (
      <TotalRow label={t('documents.totals.vat')} value={t('documents.totals.computedAtIssue')} />
    );
  }
  return (
    <>
      {specialBaseLines.length > 0 && (
        <TotalRow
          label={t('documents.totals.metalValue')}
          value={formatMoney(totals.metal_value)}
        />
      )}
      <TotalRow label={t('documents.totals.taxBase')} value={formatMoney(totals.tax_base)} />
      <TotalRow
        label={t('documents.totals.vatWithRate', {
          percent: formatNumber(Big(taxedLine.vat_rate).times(100)),
        })}
        value={formatMoney(totals.vat_amount)}
      />
    </>
  );
}

function TotalRow({ label, value }: { readonly label: string; readonly value: string }) {
  return (
    <View accessible className="flex-row justify-between gap-3">
      <Text color="textSecondary" className="shrink">
        {label}
      </Text>
      <Text>{value}</Text>
    </View>
  );
}
