import { View } from 'react-native';

import { playHaptic } from '@/feedback';

import { Text } from '../content/Text';
import type { SelectionProps } from './option';
import { Pressable } from './Pressable';

interface SegmentedControlProps<Value extends string> extends SelectionProps<Value> {
  readonly accessibilityLabel: string;
  readonly className?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  className = '',
}: SegmentedControlProps<Value>) {
  // Without outlines, a control that has no selection would look like an empty input.
  const hasSelection = options.some((option) => option.value === value);
  const unselectedClassName = hasSelection
    ? 'border-transparent bg-transparent'
    : 'border-border bg-background';

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={`flex-row rounded-control bg-surfaceMuted ${className}`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            className="min-h-11 flex-1 p-0.5"
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}>
            <View
              className={`grow justify-center rounded-control border p-1 ${isSelected ? 'border-border bg-surfaceRaised' : unselectedClassName}`}>
              <Text
                variant="segment"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
