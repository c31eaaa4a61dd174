import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Image from 'lucide-react-native/icons/image';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { View } from 'react-native';

import { useIsOnline } from '@/api';
import { Button, IconButton, StackScreen, useDisclosure } from '@/components';
import { QrViewfinder, useGalleryScan } from '@/features/qr';
import { useTranslation } from '@/i18n';
import { goBack, useAndroidBack } from '@/navigation';

import { CodeSheet } from './CodeSheet';
import { LookupOutcome } from './LookupOutcome';
import { useLabelLookup } from './queries';

export function LookupScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const camera = useDisclosure();
  const codeSheet = useDisclosure();
  const lookup = useLabelLookup();
  const isScanning = camera.isOpen && isOnline;

  function lookUpCode(code: string) {
    camera.close();
    codeSheet.close();
    lookup.mutate(code);
  }

  const scanGallery = useGalleryScan(lookUpCode);
  useAndroidBack(isScanning, camera.close);

  const secondaryButtonProps = {
    variant: 'secondary',
    isDisabled: !isOnline || lookup.isPending,
    className: 'min-w-[45%] grow',
  } as const;
  return (
    <StackScreen
      title={t('kmts.title')}
      layout={isScanning ? 'fill' : 'scroll'}
      backIcon={isScanning ? 'close' : 'back'}
      onBack={isScanning ? camera.close : goBack}
      actions={
        !isScanning && (
          <IconButton
            icon={History}
            label={t('kmts.history.title')}
            onPress={() => router.navigate('/kmts/history')}
            className="-mr-2.5"
          />
        )
      }
      footer={
        <>
          {!isScanning && (
            <Button
              label={t(lookup.isIdle ? 'kmts.scan' : 'kmts.scanAnother')}
              icon={ScanLine}
              onPress={camera.open}
              isDisabled={lookup.isPending}
              requiresConnection
            />
          )}
          <View className="flex-row flex-wrap gap-2">
            <Button
              {...secondaryButtonProps}
              label={t('qr.gallery')}
              icon={Image}
              onPress={scanGallery}
            />
            <Button
              {...secondaryButtonProps}
              label={t('kmts.typeCode')}
              icon={Keyboard}
              onPress={codeSheet.open}
            />
          </View>
          <CodeSheet isOpen={codeSheet.isOpen} onClose={codeSheet.close} onSubmit={lookUpCode} />
        </>
      }>
      {isScanning ? (
        <QrViewfinder instruction={t('kmts.scanInstruction')} onScan={lookUpCode} />
      ) : (
        <LookupOutcome lookup={lookup} />
      )}
    </StackScreen>
  );
}
