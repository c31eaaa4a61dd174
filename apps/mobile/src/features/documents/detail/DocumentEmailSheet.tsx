import { api, type Document } from '@/api';
import type { SheetProps } from '@/components';
import { showToast } from '@/feedback';
import { EmailSheet } from '@/forms';
import { useTranslation } from '@/i18n';

interface DocumentEmailSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  readonly record: Document;
}

export function DocumentEmailSheet({ record, ...sheetProps }: DocumentEmailSheetProps) {
  const { t } = useTranslation();

  async function sendDocument(email: string) {
    await api.post('/documents/{id}/email', { path: { id: record.id }, body: { email } });
    showToast(t('documents.email.done'));
  }

  return (
    <EmailSheet
      {...sheetProps}
      title={t('documents.email.title')}
      subtitle={record.number}
      label={t('documents.email.address')}
      submitLabel={t('documents.email.send')}
      initialEmail={record.party.email}
      onSend={sendDocument}
    />
  );
}
