import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';

import { Button, EmptyState, Icon, Row, RowGroup, Spinner, StackScreen } from '@/components';
import type { DownloadedFile } from '@/device/sharing';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import { useDiscardGuard } from '@/navigation';

const BYTES_PER_MEGABYTE = 1_000_000;

interface DownloadViewProps {
  readonly byteCount: number;
  /** Undefined until the download is complete. */
  readonly file: DownloadedFile | undefined;
  readonly onCancel: () => void;
}

export function DownloadView({ byteCount, file, onCancel }: DownloadViewProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const state = file ? 'ready' : 'downloading';
  const megabytes = (file?.byteCount ?? byteCount) / BYTES_PER_MEGABYTE;
  useDiscardGuard(!file, {
    title: t('evidence.inspection.leave.title'),
    message: t('evidence.inspection.leave.message'),
    confirmLabel: t('evidence.inspection.stop'),
    cancelLabel: t('common.continue'),
  });

  return (
    <StackScreen
      title={t('evidence.inspection.title')}
      footer={
        file ? (
          <Button label={t('evidence.inspection.share')} icon={Share} onPress={file.share} />
        ) : (
          <Button label={t('evidence.inspection.stop')} variant="secondary" onPress={onCancel} />
        )
      }>
      <EmptyState
        icon={FileArchive}
        tone={file ? 'success' : 'accent'}
        title={t(`evidence.inspection.${state}.title`)}
        message={t(`evidence.inspection.${state}.message`)}
      />
      <RowGroup>
        <Row
          leading={file ? <Icon icon={CircleCheck} color="success" /> : <Spinner />}
          title={t('evidence.inspection.downloaded', {
            megabytes: formatNumber(megabytes, { minDecimals: 1, maxDecimals: 1 }),
          })}
        />
      </RowGroup>
    </StackScreen>
  );
}
