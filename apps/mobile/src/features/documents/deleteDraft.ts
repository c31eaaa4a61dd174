import { api, type Document } from '@/api';
import { requestConfirmation, showToast } from '@/feedback';
import { getTranslator } from '@/i18n';

import { invalidateDocuments } from './queries';

/** Deletes a document that has no number, after a confirmation. Returns whether it was deleted. */
export async function deleteDraft({ id, version }: Document): Promise<boolean> {
  const { t } = getTranslator();
  const isConfirmed = await requestConfirmation({
    title: t('documents.deletion.title'),
    message: t('documents.deletion.message'),
    confirmLabel: t('common.delete'),
    kind: 'destructive',
  });
  if (!isConfirmed) return false;
  await api.delete('/documents/{id}', { path: { id }, query: { expected_version: version } });
  invalidateDocuments();
  showToast(t('documents.deletion.done'));
  return true;
}
