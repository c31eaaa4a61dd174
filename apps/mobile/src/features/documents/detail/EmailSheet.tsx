import { z } from 'zod';

import { api, type Document } from '@/api';
import { Button, ErrorNotice, Sheet, type SheetProps } from '@/components';
import { showToast } from '@/feedback';
import { emailSchema, TextField, useSchemaForm, useSubmit } from '@/forms';
import { useTranslation } from '@/i18n';

const schema = z.object({ email: emailSchema });

interface EmailSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  readonly record: Document;
}

export function EmailSheet({ isOpen, onClose, record }: EmailSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { email: record.party.email ?? '' });
  const { submit, isSubmitting, error } = useSubmit(form, async (body) => {
    await api.post('/documents/{id}/email', { path: { id: record.id }, body });
    onClose();
    showToast(t('documents.email.done'));
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('documents.email.title')}
      subtitle={record.number}>
      <TextField
        control={form.control}
        name="email"
        label={t('documents.email.address')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button
        label={t('documents.email.send')}
        onPress={submit}
        isLoading={isSubmitting}
        requiresConnection
      />
    </Sheet>
  );
}
