import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import Landmark from 'lucide-react-native/icons/landmark';

import { api, ApiError, type StatementImport } from '@/api';
import { Button, EmptyState, Notice, Row, RowGroup, StackScreen, ValueRow } from '@/components';
import { useAdapters } from '@/device/adapters';
import type { PickedFile } from '@/device/filePicker';
import { playHaptic } from '@/feedback';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { maskIban } from './iban';
import { returnToMovements } from './navigation';
import { invalidateBankData } from './queries';
import { RouteAccount, type AccountProps } from './RouteAccount';

const MAX_STATEMENT_BYTES = 20 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 120_000;

async function uploadStatement(id: string, file: PickedFile) {
  if (file.status !== 'picked') throw new ApiError('statement_too_large');
  const counts = await api.post('/bank-accounts/{id}/statements', {
    path: { id },
    body: file.bytes,
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
  return { counts, fileName: file.name };
}

export function StatementImportScreen() {
  return <RouteAccount screen={StatementImporter} />;
}

function StatementImporter({ account }: AccountProps) {
  const { t, translateError } = useTranslation();
  const { pickFile } = useAdapters();
  const upload = useMutation({
    mutationFn: (file: PickedFile) => uploadStatement(account.id, file),
    onSuccess: () => playHaptic('success'),
    onError: () => playHaptic('error'),
    // After a timeout the server may still have stored the movements.
    onSettled: invalidateBankData,
  });

  async function chooseStatement() {
    const file = await pickFile(MAX_STATEMENT_BYTES);
    if (file.status !== 'cancelled') upload.mutate(file);
  }

  return (
    <StackScreen
      title={t('bank.statement.title')}
      footer={
        <>
          {upload.isSuccess && (
            <Button
              label={t('bank.statement.showMovements')}
              onPress={() => returnToMovements(account)}
            />
          )}
          <Button
            label={t(upload.isIdle ? 'bank.statement.choose' : 'bank.statement.chooseAnother')}
            icon={FileUp}
            variant={upload.isSuccess ? 'secondary' : 'primary'}
            onPress={chooseStatement}
            isLoading={upload.isPending}
            requiresConnection
          />
        </>
      }>
      <RowGroup>
        <Row
          icon={Landmark}
          tone="accent"
          title={account.name}
          subtitle={`${account.bank} · ${maskIban(account.iban)}`}
        />
      </RowGroup>
      {(upload.isIdle || upload.isPending) && (
        <EmptyState
          icon={FileSpreadsheet}
          title={t(`bank.statement.${upload.status}.title`)}
          message={t(`bank.statement.${upload.status}.message`)}
        />
      )}
      {upload.isError && (
        <EmptyState
          icon={FileX}
          tone="error"
          title={t('bank.statement.failed')}
          message={translateError(upload.error)}
        />
      )}
      {upload.isSuccess && <ImportReport {...upload.data} />}
    </StackScreen>
  );
}

interface ImportReportProps {
  readonly counts: StatementImport;
  readonly fileName: string;
}

function ImportReport({ counts, fileName }: ImportReportProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <>
      <RowGroup>
        <Row
          icon={CircleCheck}
          tone="success"
          title={t(
            counts.added_count > 0 ? 'bank.statement.imported' : 'bank.statement.nothingNew'
          )}
          subtitle={fileName}
        />
        <ValueRow label={t('bank.statement.added')} value={formatNumber(counts.added_count)} />
        <ValueRow label={t('bank.statement.skipped')} value={formatNumber(counts.skipped_count)} />
      </RowGroup>
      {counts.balance_gap_count > 0 && (
        <Notice
          tone="warning"
          message={t('bank.statement.gaps', { count: counts.balance_gap_count })}
        />
      )}
    </>
  );
}
