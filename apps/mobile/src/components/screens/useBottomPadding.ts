import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const SCREEN_MARGIN = 16;

/** Returns the padding that keeps content clear of the system's home or navigation bar. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return isAboveTabBar ? SCREEN_MARGIN : Math.max(bottom + 4, SCREEN_MARGIN);
}
