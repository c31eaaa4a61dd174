import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { BrandMark, Notice, ScreenFrame, Text, useIsWindowShort } from '@/components';
import { useTranslation } from '@/i18n';
import { useSessionStore } from '@/session';

interface SignInFrameProps extends PropsWithChildren {
  readonly submitButton: ReactNode;
}

/** The parts of the sign-in screen that do not depend on the sign-in method. */
export function SignInFrame({ submitButton, children }: SignInFrameProps) {
  const { t } = useTranslation();
  const isSessionExpired = useSessionStore(({ expiredPhone }) => expiredPhone !== null);
  const isWindowShort = useIsWindowShort();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <ScreenFrame
      layout="scrollWide"
      footer={
        <>
          {submitButton}
          {!isKeyboardVisible && (
            <Text
              variant="caption"
              color="textSecondary"
              className="mt-2 max-w-64 self-center text-center">
              {t('auth.disclaimer')}
            </Text>
          )}
        </>
      }>
      <View className={isWindowShort ? 'pt-2' : 'pt-9'}>
        <BrandMark size={isWindowShort ? 56 : 64} />
      </View>
      <View className="mb-1 mt-1 gap-2">
        <Text role="heading" variant="title">
          {t('auth.title')}
        </Text>
        <Text color="textSecondary">{t('auth.tagline')}</Text>
      </View>
      {isSessionExpired && <Notice tone="warning" message={t('common.errors.unauthenticated')} />}
      {children}
    </ScreenFrame>
  );
}
