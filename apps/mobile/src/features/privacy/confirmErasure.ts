import { api } from '@/api';
import { invalidateVerificationLists } from '@/features/verifications';
import { requestConfirmation, showToast } from '@/feedback';
import { getTranslator } from '@/i18n';

/** Erases a record once the user confirms it. Returns whether the record was erased. */
export async function confirmErasure(id: string, name: string): Promise<boolean> {
  const { t } = getTranslator();
  const isConfirmed = await requestConfirmation({
    title: t('privacy.erasure.title'),
    message: t('privacy.erasure.message', { name }),
    confirmLabel: t('privacy.erasure.confirm'),
    kind: 'destructive',
  });
  if (!isConfirmed) return false;

  await api.post('/verifications/{id}/erasure', { path: { id } });
  invalidateVerificationLists();
  showToast(t('privacy.erasure.done'));
  return true;
}
