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
  const className = 'min-h-[46px] flex-row flex-wrap items-center gap-x-4 px-4 py-3';
  // An identifier that does not fit moves to its own line. Other text wraps beside the label.
  const valueClassName = isMonospaced ? 'max-w-full grow' : 'flex-1';
  const content = (
    <>
      <Text color="textSecondary" className="max-w-[50%] self-start">
        {label}
      </Text>
      <View className={`flex-row items-center justify-end gap-2 ${valueClassName}`}>
        <Text
          weight="medium"
          color={value === '' ? 'textTertiary' : valueColor}
          isMonospaced={isMonospaced}
          className="min-w-0 shrink text-right">
          {value === '' ? '—' : value}
        </Text>
        {trailing}
      </View>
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
