import { useEffect } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/feedback/toast';
import { durationsMs, ThemeScope, useColors, useScheme } from '@/theme';

import { Icon } from '../content/Icon';
import { toneIcons } from '../content/Notice';
import { Text } from '../content/Text';

const TAB_BAR_HEIGHT = 60;

const visibleDurationsMs = { success: 3000, warning: 5000, error: 5000 };

/** Renders the toast of `showToast` above the tab bar, footer and keyboard. It takes no touches. */
export function ToastHost() {
  const { toast, bottomOffset } = useToastStore();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const inverseScheme = useScheme() === 'dark' ? 'light' : 'dark';
  const bottom = keyboardHeight + Math.max(bottomOffset, insets.bottom + TAB_BAR_HEIGHT);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, visibleDurationsMs[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View className="pointer-events-none absolute inset-x-6 pb-3" style={{ bottom }}>
      {toast && (
        <Animated.View
          entering={FadeInDown.duration(durationsMs.regular)}
          exiting={FadeOut.duration(durationsMs.fast)}>
          <ThemeScope scheme={inverseScheme} className="items-center">
            <View
              accessible
              role="status"
              className="max-w-full flex-row items-center gap-2.5 rounded-group bg-surface px-4 py-3"
              style={{ boxShadow: `0 8px 24px ${colors.shadow}` }}>
              <Icon icon={toneIcons[toast.tone]} color={toast.tone} />
              <Text weight="medium" className="shrink">
                {toast.message}
              </Text>
            </View>
          </ThemeScope>
        </Animated.View>
      )}
    </View>
  );
}
