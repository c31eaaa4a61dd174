import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import type { SelectionProps } from './option';
import { Pressable, type PressHandler } from './Pressable';

interface ChipProps {
  readonly label: string;
  readonly onPress: PressHandler;
  readonly isSelected?: boolean;
  readonly icon?: LucideIcon;
  readonly trailingIcon?: LucideIcon;
  readonly accessibilityLabel?: string;
  readonly role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel,
  role = 'button',
}: ChipProps) {
  const color = isSelected ? 'background' : 'textPrimary';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="min-h-11 justify-center">
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${isSelected ? 'border-textPrimary bg-textPrimary' : 'border-border bg-surface'}`}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="caption" weight="medium" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}

/** A row of chips that scrolls to the edges of a screen with the standard margin. */
export function ChipRow({ ref, children }: PropsWithChildren<{ readonly ref?: Ref<ScrollView> }>) {
  return (
    <View className="-mx-4">
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4">
        {children}
      </ScrollView>
    </View>
  );
}

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
