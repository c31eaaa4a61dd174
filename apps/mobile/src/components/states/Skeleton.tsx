import { useEffect, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useTranslation } from '@/i18n';

import { RowGroup } from '../layout/Card';

const PULSE_DURATION_MS = 800;

/** Pulses placeholder shapes, which are views with `bg-surfaceMuted`. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible aria-busy aria-label={t('common.loading')} style={{ opacity }}>
      {children}
    </Animated.View>
  );
}

export function SkeletonRows({ rowCount = 5 }: { readonly rowCount?: number }) {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <View className="h-10 w-10 rounded-full bg-surfaceMuted" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-1/2 rounded-control bg-surfaceMuted" />
              <View className="h-3 w-3/4 rounded-control bg-surfaceMuted" />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
