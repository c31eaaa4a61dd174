import Big from 'big.js';
import { useWatch } from 'react-hook-form';

import type { Contact } from '@/api';
import { checkRegistration } from '@/features/contacts';
import { SeriesField } from '@/features/series';
import { showErrorToast } from '@/feedback';
import { useFormatter } from '@/format';
import { SegmentedField, SelectField, TextField } from '@/forms';
import { useTranslation } from '@/i18n';

import { getTradeSide, resolveSeriesKind } from '../documentTypes';
import { getWithholdingRate } from '../rates';
import { invoiceTypes, withholdingKinds, type DocumentForm } from './documentSchema';
import type { DocumentSetup } from './setup';

interface TermsFieldsProps {
  readonly setup: DocumentSetup;
  readonly control: DocumentForm['control'];
  readonly contact: Contact | undefined;
}

/** The tax options, series and note. */
export function TermsFields({ setup: { docType, rates }, control, contact }: TermsFieldsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [branchId, invoiceType] = useWatch({ control, name: ['branch_id', 'invoice_type'] });
  const seriesKind = resolveSeriesKind(docType, invoiceType, contact);

  function checkUnknownRegistration() {
    if (contact && !seriesKind) checkRegistration(contact.id).catch(showErrorToast);
  }

  return (
    <>
      {docType === 'invoice' && (
        <SegmentedField
          control={control}
          name="invoice_type"
          label={t('documents.invoiceType')}
          options={invoiceTypes.map((value) => ({
            value,
            label: t(value === 'auto' ? 'documents.automatic' : `series.kinds.${value}`),
          }))}
        />
      )}
      {getTradeSide(docType) === 'purchase' && (
        <SelectField
          control={control}
          name="withholding_kind"
          label={t('documents.sellerStatus')}
          options={withholdingKinds.map((value) => ({
            value,
            label: t(`documents.withholdingKinds.${value}`),
            description: t('documents.totals.withholding', {
              percent: formatNumber(Big(getWithholdingRate(rates, value)).times(100)),
            }),
          }))}
        />
      )}
      <SeriesField
        control={control}
        name="series_id"
        kind={seriesKind}
        branchId={branchId}
        onSelectOther={checkUnknownRegistration}
      />
      <TextField
        control={control}
        name="note"
        label={t('documents.note')}
        isOptional
        maxLength={500}
        returnKeyType="done"
      />
    </>
  );
}
