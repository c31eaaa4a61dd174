import Ban from 'lucide-react-native/icons/ban';
import Trash from 'lucide-react-native/icons/trash';
import { z } from 'zod';

import { api, ApiError, type Document } from '@/api';
import { Button, ErrorNotice, Notice, Sheet, Text, useDisclosure } from '@/components';
import { showToast } from '@/feedback';
import { createTextSchema, TextField, useSchemaForm, useSubmit } from '@/forms';
import { useTranslation } from '@/i18n';
import { useLeaveScreen } from '@/navigation';
import { useIsManager } from '@/session';

import { deleteDraft } from '../deleteDraft';
import { cacheSavedDocument } from '../queries';

const cancellationSchema = z.object({ reason: createTextSchema(200) });

/** Deletes a document that has no number. A manager can instead cancel an issued one. */
export function RemovalAction({ record }: { readonly record: Document }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const leaveScreen = useLeaveScreen();

  async function deleteAndLeave() {
    if (await deleteDraft(record)) leaveScreen();
  }

  if (record.is_editable)
    return (
      <Button
        label={t('documents.deletion.action')}
        icon={Trash}
        variant="destructive"
        onPress={deleteAndLeave}
        requiresConnection
      />
    );
  if (!isManager || record.status !== 'issued') return null;
  if (record.is_cancellable) return <CancellationButton record={record} />;
  return (
    <Notice
      message={t(
        record.doc_type === 'invoice'
          ? 'documents.cancellation.eInvoiceHint'
          : 'documents.cancellation.dispatchHint'
      )}
    />
  );
}

function CancellationButton({ record }: { readonly record: Document }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const form = useSchemaForm(cancellationSchema, { reason: '' });
  const { submit, isSubmitting, error } = useSubmit(form, async (body) => {
    const cancelled = await api.post('/documents/{id}/cancel', { path: { id: record.id }, body });
    sheet.close();
    cacheSavedDocument(cancelled);
    showToast(t('documents.cancellation.done'));
  });
  const reason = error instanceof ApiError ? error.params.integrator_message : undefined;

  return (
    <>
      <Button
        label={t('documents.cancellation.action')}
        icon={Ban}
        variant="destructive"
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('documents.cancellation.title')}
        subtitle={record.number}>
        <Text color="textSecondary">{t('documents.cancellation.explanation')}</Text>
        <TextField
          control={form.control}
          name="reason"
          label={t('documents.cancellation.reason')}
          maxLength={200}
          returnKeyType="done"
        />
        {reason ? (
          <Notice
            tone="error"
            title={t('integrator.errors.integrator_rejected')}
            message={t('documents.notices.integratorReason', { reason })}
          />
        ) : (
          <ErrorNotice error={error} />
        )}
        <Button
          label={t('documents.cancellation.confirm')}
          variant="destructive"
          onPress={submit}
          isLoading={isSubmitting}
          requiresConnection
        />
      </Sheet>
    </>
  );
}
