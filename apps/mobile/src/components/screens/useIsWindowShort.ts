import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 760;

/** Returns true on a small phone, where the regular layout pushes essential content out of view. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
