import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';

import { api, useIsOnline, type Document } from '@/api';
import { Button, ErrorNotice, NeedsConnectionHint, Notice, useDisclosure } from '@/components';
import { useAdapters } from '@/device/adapters';
import { useTranslation } from '@/i18n';

import { issueDocument } from '../issuing/issueDocument';
import { openDraft } from '../navigation';
import { isInProgress } from '../status';
import { DocumentEmailSheet } from './DocumentEmailSheet';

interface ActionProps {
  readonly record: Document;
}

export function DocumentActions({ record }: ActionProps) {
  const { t } = useTranslation();
  const retry = useMutation({ mutationFn: issueDocument });

  if (record.send_state === 'accepted') return <ShareActions record={record} />;
  if (isInProgress(record))
    return <Notice tone="accent" message={t('documents.notices.inProgress')} />;
  if (record.status === 'draft')
    return <Button label={t('documents.continueDraft')} onPress={() => openDraft(record.id)} />;
  return (
    <>
      <ErrorNotice error={retry.error} />
      <View className="flex-row flex-wrap items-end gap-2">
        {record.is_editable && (
          <Button
            label={t('common.edit')}
            variant="secondary"
            className="min-w-[45%] grow"
            onPress={() => openDraft(record.id)}
            isDisabled={retry.isPending}
          />
        )}
        <Button
          label={t('common.retry')}
          icon={RotateCw}
          className="min-w-[45%] grow"
          onPress={() => retry.mutate(record)}
          isLoading={retry.isPending}
          requiresConnection
        />
      </View>
    </>
  );
}

function ShareActions({ record }: ActionProps) {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const isOnline = useIsOnline();
  const emailSheet = useDisclosure();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const bytes = await api.download('/documents/{id}/pdf', { path: { id: record.id } });
      await sharing.shareFile({
        name: `${record.number ?? record.id}.pdf`,
        mimeType: 'application/pdf',
        bytes,
      });
    },
  });

  return (
    <>
      <ErrorNotice error={error} />
      {!isOnline && <NeedsConnectionHint />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('documents.email.action')}
          icon={Mail}
          variant="secondary"
          className="min-w-[45%] grow"
          onPress={emailSheet.open}
          isDisabled={!isOnline}
        />
        <Button
          label={t('documents.sharePdf')}
          icon={Share}
          className="min-w-[45%] grow"
          onPress={() => mutate()}
          isLoading={isPending}
          isDisabled={!isOnline}
        />
      </View>
      <DocumentEmailSheet isOpen={emailSheet.isOpen} onClose={emailSheet.close} record={record} />
    </>
  );
}
