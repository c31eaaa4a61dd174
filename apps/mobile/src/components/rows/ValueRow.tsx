import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { Text } from '../content/Text';
import { Pressable, type PressHandler } from '../controls/Pressable';

interface ValueRowProps {
  readonly label: string;
  /** An absent or empty value is shown as a dash. */
  readonly value: string | undefined;
  readonly valueColor?: ColorName;
  readonly isMonospaced?: boolean;
  readonly trailing?: ReactNode;
  readonly onPress?: PressHandler;
}

/** A label and its value on one line of a `RowGroup`. */
export function ValueRow({
  label,
  value = '',
  valueColor,
  isMonospaced,
  trailing,
  onPress,
}: ValueRowProps) {
  const className = 'min-h-[46px] flex-row items-center gap-2 px-4 py-3';
  const content = (
    <>
      <Text color="textSecondary" className="mr-2 max-w-[50%] self-start">
        {label}
      </Text>
      <Text
        weight="medium"
        color={value === '' ? 'textTertiary' : valueColor}
        isMonospaced={isMonospaced}
        className="min-w-0 flex-1 text-right">
        {value === '' ? '—' : value}
      </Text>
      {trailing}
    </>
  );
  return onPress ? (
    <Pressable onPress={onPress} className={className}>
      {content}
    </Pressable>
  ) : (
    <View accessible className={className}>
      {content}
    </View>
  );
}
