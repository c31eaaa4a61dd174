import { useState } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

/** Returns a scroll handler, and a line for the top edge while content is scrolled under it. */
export function useScrollDivider() {
  const [isScrolled, setIsScrolled] = useState(false);

  return {
    divider: isScrolled && <View className="absolute inset-x-0 top-0 h-px bg-border" />,
    handleScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolled(nativeEvent.contentOffset.y > 0),
  };
}
