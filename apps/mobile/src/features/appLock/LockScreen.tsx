import { useMutation } from '@tanstack/react-query';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect } from 'react';
import { BackHandler, View } from 'react-native';

import { BrandMark, Button, ErrorNotice, ScreenFrame, Text } from '@/components';
import { useAdapters } from '@/device/adapters';
import { useTranslation } from '@/i18n';
import { useAndroidBack } from '@/navigation';

import { unlockApp, type LockCause } from './lock';

export function LockScreen({ cause }: { readonly cause: LockCause }) {
  const { t } = useTranslation();
  const { security } = useAdapters();
  const { mutate: requestUnlock, isPending, error } = useMutation({ mutationFn: unlockApp });

  useAndroidBack(true, () => BackHandler.exitApp());

  useEffect(() => {
    // In a customer's hand, an automatic prompt would use up the biometric attempts.
    if (cause === 'resume') requestUnlock(security);
  }, [cause, requestUnlock, security]);

  return (
    <View className="absolute inset-0">
      <ScreenFrame
        layout="scrollWide"
        footer={
          <>
            <ErrorNotice error={error} />
            <Button
              label={t('appLock.unlock')}
              icon={LockOpen}
              isLoading={isPending}
              onPress={() => requestUnlock(security)}
            />
          </>
        }>
        <View className="grow items-center justify-center gap-2">
          <BrandMark size={80} />
          <Text role="heading" variant="title" className="mt-4 text-center">
            {t(`appLock.${cause}.title`)}
          </Text>
          <Text color="textSecondary" className="max-w-xs text-center">
            {t(`appLock.${cause}.message`)}
          </Text>
        </View>
      </ScreenFrame>
    </View>
  );
}
