import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';

import { api, invalidateResources, type Verification } from '@/api';
import { Button, ErrorNotice } from '@/components';
import { formatMissingItems } from '@/features/identity';
import { ReviewMatchButton } from '@/features/sanctions';
import { requestConfirmation, showToast } from '@/feedback';
import { useTranslation } from '@/i18n';

import { storeVerification } from './queries';

export function SealButton({
  verification: { id, version, missing, screening_status },
}: {
  readonly verification: Verification;
}) {
  const { t } = useTranslation();
  const sealing = useMutation({
    mutationFn: (expectedVersion: number) =>
      api.post('/verifications/{id}/seal', {
        path: { id },
        body: { expected_version: expectedVersion },
      }),
    onSuccess: (sealed) => {
      storeVerification(sealed);
      if (sealed.seal_signature_valid) showToast(t('verifications.seal.done'));
      else showToast(t('verifications.seal.signatureInvalid'), 'error');
    },
    // The record may have changed, or the seal may have succeeded with its response lost.
    onError: () => invalidateResources('verifications'),
  });

  async function confirmSeal() {
    const missingNote = missing.length > 0 ? `${formatMissingItems(missing, t)}. ` : '';
    const isConfirmed = await requestConfirmation({
      title: t('verifications.seal.confirmTitle'),
      message: missingNote + t('verifications.seal.confirmMessage'),
      confirmLabel: t('verifications.seal.action'),
      kind: missing.length > 0 ? 'warning' : undefined,
    });
    if (isConfirmed) sealing.mutate(version);
  }

  if (screening_status === 'possible_match') return <ReviewMatchButton verificationId={id} />;
  return (
    <>
      <ErrorNotice error={sealing.error} />
      <Button
        label={t('verifications.seal.action')}
        icon={Lock}
        onPress={confirmSeal}
        isLoading={sealing.isPending}
        requiresConnection
      />
    </>
  );
}
