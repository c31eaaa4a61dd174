import Big from 'big.js';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { View } from 'react-native';

import type { MonthlyTotal } from '@/api';
import { EmptyState, GradientCard, LabeledValue, Row, RowGroup, Section, Text } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

function sumTotals(totals: readonly MonthlyTotal[], field: 'amount' | 'vat_amount'): Big {
  return totals.reduce((sum, total) => sum.plus(total[field]), Big(0));
}

export function ReportTotals({ totals }: { readonly totals: readonly MonthlyTotal[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (totals.length === 0) {
    return (
      <EmptyState
        icon={FileSpreadsheet}
        title={t('reports.empty.title')}
        message={t('reports.empty.message')}
      />
    );
  }

  const sales = totals.filter((total) => total.tax_treatment);
  const purchases = totals.filter((total) => !total.tax_treatment);
  const branchNamesById = new Map(totals.map((total) => [total.branch_id, total.branch_name]));
  return (
    <>
      <GradientCard material="touchstone" className="gap-3 border border-border">
        <View>
          <Text variant="caption" color="textSecondary">
            {t('reports.sales')}
          </Text>
          <Text variant="title">{formatMoney(sumTotals(sales, 'amount'))}</Text>
        </View>
        <View className="flex-row flex-wrap gap-x-8 gap-y-2">
          <LabeledValue
            label={t('reports.vat')}
            value={formatMoney(sumTotals(sales, 'vat_amount'))}
          />
          <LabeledValue
            label={t('reports.purchases')}
            value={formatMoney(sumTotals(purchases, 'amount'))}
          />
        </View>
      </GradientCard>
      {[...branchNamesById].map(([branchId, branchName]) => (
        <Section key={branchId} label={branchName}>
          <RowGroup>
            {totals
              .filter((total) => total.branch_id === branchId)
              .map((total) => (
                <TotalRow key={total.tax_treatment ?? 'purchases'} total={total} />
              ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

function TotalRow({ total }: { readonly total: MonthlyTotal }) {
  const { t } = useTranslation();
  const { formatMoney, formatGrams } = useFormatter();
  const treatment = total.tax_treatment;
  return (
    <Row
      title={treatment ? t(`stock.taxTreatments.${treatment}`) : t('reports.purchases')}
      subtitle={`${t('reports.documentCount', { count: total.document_count })} · ${formatGrams(total.grams)}`}
      trailing={
        <View className="items-end">
          <Text weight="medium">{formatMoney(total.amount)}</Text>
          <Text variant="caption" color="textSecondary">
            {treatment
              ? `${t('reports.vat')} ${formatMoney(total.vat_amount)}`
              : `${t('reports.withholding')} ${formatMoney(total.withholding_amount)}`}
          </Text>
        </View>
      }
    />
  );
}
