import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import { View } from 'react-native';

import type { DocumentListItem } from '@/api';
import { Button, Card, PagedList, ProgressBar, Row, StackScreen, Text } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import { goBack } from '@/navigation';

import { FailureText } from '../cards/FailureText';
import { StatusTag } from '../cards/StatusTag';
import { issueDocument } from '../issuing/issueDocument';
import { openDocument } from '../navigation';
import { useBulkInvoice } from '../queries';
import { isInProgress } from '../status';

export function BulkProgressScreen() {
  const { t } = useTranslation();
  const query = useBulkInvoice(useLocalSearchParams<{ id: string }>().id);
  const rows = query.data?.rows;

  return (
    <StackScreen
      title={t('documents.bulk.title')}
      layout="fill"
      footer={<Button label={t('common.done')} onPress={goBack} />}>
      <PagedList
        query={query}
        items={rows}
        header={rows && <ProgressCard rows={rows} />}
        renderRow={(row) => <ProgressRow row={row} />}
        emptyState={{
          icon: Files,
          title: t('documents.types.invoice.empty'),
          message: t('documents.bulk.description'),
        }}
      />
    </StackScreen>
  );
}

/** Stops when the user declines a question. */
async function retryRows(rows: readonly DocumentListItem[]): Promise<void> {
  for (const row of rows) {
    if (!(await issueDocument(row))) return;
  }
}

function ProgressCard({ rows }: { readonly rows: readonly DocumentListItem[] }) {
  const { t } = useTranslation();
  const pendingCount = rows.filter(isInProgress).length;
  const issuedCount = rows.filter(({ send_state }) => send_state === 'accepted').length;
  const scheduledCount = rows.filter(({ retry_deadline }) => retry_deadline !== undefined).length;
  const failedRows = rows.filter(
    ({ status, retry_deadline }) => status === 'failed' && retry_deadline === undefined
  );
  const failedCount = failedRows.length;
  const retryAll = useMutation({ mutationFn: retryRows });
  const title = t('documents.bulk.progress', { issuedCount, rowCount: rows.length });

  return (
    <Card>
      <Text variant="subheading" aria-live="polite">
        {title}
      </Text>
      <ProgressBar fraction={issuedCount / rows.length} accessibilityLabel={title} />
      {pendingCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('documents.bulk.continuesInBackground')}
        </Text>
      )}
      {scheduledCount > 0 && (
        <Text variant="caption" color="warning">
          {t('documents.automaticRetry.count', { count: scheduledCount })}
        </Text>
      )}
      {failedCount > 0 && (
        <Text variant="caption" color="error">
          {t('documents.failed.count', { count: failedCount })}
        </Text>
      )}
      {failedCount > 1 && (
        <Button
          label={t('documents.bulk.retryAll')}
          variant="secondary"
          size="small"
          onPress={() => retryAll.mutateAsync(failedRows)}
          isLoading={retryAll.isPending}
          requiresConnection
        />
      )}
    </Card>
  );
}

function ProgressRow({ row }: { readonly row: DocumentListItem }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  // The state is looked up by key, because the list recycles this component.
  const mutationKey = ['documents', 'retry', row.id];
  const { mutateAsync } = useMutation({ mutationKey, mutationFn: issueDocument });
  const isRetrying = useIsMutating({ mutationKey }) > 0;

  return (
    <View>
      <Row
        title={row.party_name}
        subtitle={[formatMoney(row.total_amount), row.number].filter(Boolean).join(' · ')}
        titleTrailing={<StatusTag state={row} />}
        onPress={() => openDocument(row.id)}
      />
      {row.status === 'failed' && (
        <View className="flex-row items-center gap-3 px-4 pb-3">
          <FailureText item={row} className="flex-1" />
          <Button
            label={t('common.retry')}
            variant="secondary"
            size="small"
            onPress={() => mutateAsync(row)}
            isLoading={isRetrying}
            requiresConnection
          />
        </View>
      )}
    </View>
  );
}
