import { z } from 'zod';

import { api } from '@/api';
import { Button, ErrorNotice, Sheet, type SheetProps } from '@/components';
import { showToast } from '@/feedback';
import { emailSchema, TextField, useSchemaForm, useSubmit } from '@/forms';
import { useTranslation } from '@/i18n';
import { useProfile } from '@/session';
import { createPreferenceStore } from '@/storage';

const schema = z.object({ email: emailSchema });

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
  const form = useSchemaForm(schema, { email: lastEmail ?? '' });
  const { submit, isSubmitting, error } = useSubmit(form, async ({ email }) => {
    await api.post('/monthly-reports/{month}/email', { path: { month }, body: { email } });
    useAccountantEmails.setState({ [organisationId]: email });
    sheetProps.onClose();
    showToast(t('reports.email.done'));
  });

  return (
    <Sheet {...sheetProps} title={t('reports.email.title')}>
      <TextField
        control={form.control}
        name="email"
        label={t('reports.email.address')}
        hint={t('reports.email.hint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button
        label={t('reports.email.send')}
        onPress={submit}
        isLoading={isSubmitting}
        requiresConnection
      />
    </Sheet>
  );
}
