import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';

import { api } from '@/api';
import { requestConfirmation } from '@/feedback';
import { useFormatter } from '@/format';
import { FormScreen, useSchemaForm } from '@/forms';
import { useTranslation } from '@/i18n';
import type { LeaveScreen } from '@/navigation';
import { useActiveBranch } from '@/session';

import { CatalogueLoader } from '../editor/CatalogueLoader';
import type { Catalogue } from '../editor/initialValues';
import { sumDecimals } from '../gold';
import { ISSUE_TIMEOUT_MS, sendWithConfirmations } from '../issuing/issueDocument';
import { useBulkSources } from '../navigation';
import { invalidateDocuments } from '../queries';
import { BatchFields } from './BatchFields';
import { BulkRowList } from './BulkRowList';
import { buildBulkValues, createBulkSchema, type ValidBulkInvoice } from './bulkSchema';
import { BulkSummary } from './BulkSummary';

export function BulkEditorScreen() {
  const { t } = useTranslation();
  return (
    <CatalogueLoader title={t('documents.bulk.title')}>
      {(catalogue) => <BulkEditor catalogue={catalogue} />}
    </CatalogueLoader>
  );
}

function BulkEditor({ catalogue }: { readonly catalogue: Catalogue }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [id] = useState(randomUUID);
  const { sources } = useBulkSources();
  const branchId = useActiveBranch().id;
  const form = useSchemaForm(
    createBulkSchema(catalogue.products),
    buildBulkValues(sources, branchId, catalogue)
  );

  async function issueBatch(content: ValidBulkInvoice, leaveScreen: LeaveScreen) {
    const total = formatMoney(sumDecimals(content.rows.map(({ amount }) => amount)));
    const isConfirmed = await requestConfirmation({
      title: t('documents.bulk.confirmationTitle', { count: content.rows.length }),
      message: t('documents.bulk.confirmationMessage', { total }),
      confirmLabel: t('documents.bulk.confirm'),
    });
    if (!isConfirmed) return;
    const batch = await sendWithConfirmations(id, ({ acknowledged_rule_ids }) =>
      api.post('/bulk-invoices', {
        body: { ...content, id, acknowledged_rule_ids },
        timeoutMs: ISSUE_TIMEOUT_MS,
      })
    );
    if (!batch) return;
    invalidateDocuments();
    leaveScreen(() => router.replace({ pathname: '/bulk-invoices/[id]', params: { id } }));
  }

  return (
    <FormScreen
      title={t('documents.bulk.title')}
      backIcon="close"
      layout="fill"
      form={form}
      footer={<BulkSummary control={form.control} />}
      submitLabel={t('documents.bulk.issue')}
      onSubmit={issueBatch}>
      <BulkRowList form={form} header={<BatchFields form={form} catalogue={catalogue} />} />
    </FormScreen>
  );
}
