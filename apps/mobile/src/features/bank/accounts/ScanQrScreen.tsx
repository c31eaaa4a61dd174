import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Image from 'lucide-react-native/icons/image';

import { api, useIsOnline } from '@/api';
import { Button, ErrorNotice, OfflineState, StackScreen } from '@/components';
import { QrViewfinder, useGalleryScan } from '@/features/qr';
import { playHaptic, showToast } from '@/feedback';
import { useTranslation } from '@/i18n';

import { cacheSavedAccount } from './queries';
import { RouteAccount, type AccountProps } from './RouteAccount';

export function ScanQrScreen() {
  return <RouteAccount screen={AccountQrScanner} />;
}

function AccountQrScanner({ account: { id, name } }: AccountProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (payload: string) =>
      api.post('/bank-accounts/{id}/qr-codes', { path: { id }, body: { payload } }),
    onSuccess: (account) => {
      cacheSavedAccount(account);
      showToast(t('bank.qr.saved'));
    },
    onError: () => playHaptic('error'),
  });

  function saveCode(payload: string) {
    // This callback does not run if the user has left the screen.
    mutate(payload, {
      onSuccess: () => router.dismissTo({ pathname: '/bank-accounts/[id]/qr', params: { id } }),
    });
  }

  const scanGallery = useGalleryScan(saveCode);
  return (
    <StackScreen
      title={t('bank.qr.scan')}
      backIcon="close"
      layout="fill"
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('qr.gallery')}
            icon={Image}
            variant="secondary"
            onPress={scanGallery}
            isDisabled={isPending}
            requiresConnection
          />
        </>
      }>
      {isOnline ? (
        <QrViewfinder
          instruction={t('bank.qr.scanInstruction', { name })}
          onScan={saveCode}
          isBusy={isPending}
        />
      ) : (
        <OfflineState />
      )}
    </StackScreen>
  );
}
