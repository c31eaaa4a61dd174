import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/feedback/toast';
import { durationsMs, useColors } from '@/theme';

import { Icon } from '../content/Icon';
import { toneIcons } from '../content/Notice';
import { Text } from '../content/Text';

const visibleDurationsMs = { success: 3000, warning: 5000, error: 5000 };

/** Renders the toast of `showToast`. Touches pass through it to the header underneath. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const colors = useColors();

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, visibleDurationsMs[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View className="pointer-events-none absolute inset-x-4" style={{ top: insets.top + 8 }}>
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(durationsMs.regular)}
          exiting={FadeOut.duration(durationsMs.fast)}>
          <View
            accessible
            role="status"
            className="flex-row items-center gap-3 rounded-group border border-border bg-surface px-4 py-3.5"
            style={{ boxShadow: `0 8px 24px ${colors.shadow}` }}>
            <Icon icon={toneIcons[toast.tone]} color={toast.tone} />
            <Text weight="medium" className="flex-1">
              {toast.message}
            </Text>
          </View>
        </Animated.View>
      )}
    </View>
  );
}
