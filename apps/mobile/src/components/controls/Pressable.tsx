import { useState } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { showErrorToast } from '@/feedback';

/** A press handler may be asynchronous. If it fails, the error is shown as a toast. */
export type PressHandler = () => unknown;

interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'disabled' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  readonly onPress: PressHandler;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every tappable element. It has the button role and shows that it is pressed. */
export function Pressable({
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: PressableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const enabledOpacity = isPressed ? 0.7 : 1;

  async function handlePress() {
    try {
      await onPress();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <NativePressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => void handlePress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      // NativeWind appends to a style array in place, so a memoised one would keep old classes.
      style={StyleSheet.flatten([
        {
          opacity: isDisabled ? 0.4 : enabledOpacity,
          transform: [{ scale: isPressed && !isMotionReduced ? 0.98 : 1 }],
        },
        style,
      ])}
    />
  );
}
