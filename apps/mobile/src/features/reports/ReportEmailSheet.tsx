import { api } from '@/api';
import type { SheetProps } from '@/components';
import { showToast } from '@/feedback';
import { EmailSheet } from '@/forms';
import { useTranslation } from '@/i18n';
import { useProfile } from '@/session';
import { createPreferenceStore } from '@/storage';

/** The last address used on this phone, by organisation ID. */
const useAccountantEmails = createPreferenceStore<Partial<Record<string, string>>>(
  'accountant-emails',
  {}
);

interface ReportEmailSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'subtitle'> {
  readonly month: string;
}

export function ReportEmailSheet({ month, ...sheetProps }: ReportEmailSheetProps) {
  const { t } = useTranslation();
  const organisationId = useProfile().organisation.id;
  const lastEmail = useAccountantEmails((emails) => emails[organisationId]);

  async function sendReport(email: string) {
    await api.post('/monthly-reports/{month}/email', { path: { month }, body: { email } });
    useAccountantEmails.setState({ [organisationId]: email });
    showToast(t('reports.email.done'));
  }

  return (
    <EmailSheet
      {...sheetProps}
      title={t('reports.email.title')}
      label={t('reports.email.address')}
      hint={t('reports.email.hint')}
      submitLabel={t('reports.email.send')}
      initialEmail={lastEmail}
      onSend={sendReport}
    />
  );
}
