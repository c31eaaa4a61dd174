import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Switch, View, type AccessibilityProps } from 'react-native';

import { palettes, useColors, type ColorName, type Tone } from '@/theme';

import { Icon } from '../content/Icon';
import { IconTile } from '../content/IconTile';
import { Text } from '../content/Text';
import { CheckboxIcon } from '../controls/CheckboxIcon';
import { Pressable, type PressHandler } from '../controls/Pressable';

interface RowContentProps {
  readonly title: string;
  readonly titleColor?: ColorName;
  /** A string, or strings mixed with nested caption `Text`. */
  readonly subtitle?: ReactNode;
  /** Shown in an `IconTile` of `tone`. Use `leading` for any other element. */
  readonly icon?: LucideIcon;
  readonly tone?: Tone;
  readonly leading?: ReactNode;
  readonly isDisabled?: boolean;
}

interface RowProps extends RowContentProps, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  readonly trailing?: ReactNode;
  /** Ends the title's line. Unlike `trailing`, it leaves the subtitle its full width. */
  readonly titleTrailing?: ReactNode;
  /** Ends the subtitle's line, or moves below a subtitle that needs the width. */
  readonly subtitleTrailing?: ReactNode;
  /** A control with its own press handler. It is rendered outside the row's touch target. */
  readonly action?: ReactNode;
  readonly onPress?: PressHandler;
  readonly onLongPress?: () => void;
}

/** One line of a `RowGroup` or a `PagedList`. */
export function Row({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  titleTrailing,
  subtitleTrailing,
  action,
  onPress,
  isDisabled,
  ...pressableProps
}: RowProps) {
  const className = 'min-h-[52px] flex-1 flex-row items-center gap-3 px-4 py-3';
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <Text weight="medium" color={titleColor} className="flex-1">
            {title}
          </Text>
          {titleTrailing}
        </View>
        <View className="flex-row flex-wrap items-center justify-end gap-x-2">
          {subtitle ? (
            <Text variant="caption" color="textSecondary" className="max-w-full grow">
              {subtitle}
            </Text>
          ) : null}
          {subtitleTrailing}
        </View>
      </View>
      {trailing}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          {...pressableProps}
          onPress={onPress}
          isDisabled={isDisabled}
          className={className}>
          {content}
        </Pressable>
      ) : (
        <View className={`${className} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}>
          {content}
        </View>
      )}
      {action ? <View className="-ml-1 pr-3.5">{action}</View> : null}
    </View>
  );
}

interface NavigationRowProps extends RowContentProps, Pick<RowProps, 'trailing'> {
  /** The current value of the setting that the row opens. */
  readonly value?: string;
  readonly onPress: PressHandler;
}

export function NavigationRow({ value, trailing, ...rowProps }: NavigationRowProps) {
  return (
    <Row
      {...rowProps}
      trailing={
        <>
          {value !== undefined && (
            <Text color="textSecondary" numberOfLines={1} className="max-w-[40%]">
              {value}
            </Text>
          )}
          {trailing}
          <Icon icon={ChevronRight} size={18} color="textTertiary" />
        </>
      }
    />
  );
}

interface OptionRowProps extends RowContentProps {
  readonly isSelected: boolean;
  readonly onPress: PressHandler;
  /** Use `checkbox` where several rows can be selected. */
  readonly role?: 'radio' | 'checkbox';
}

export function OptionRow({ isSelected, role = 'radio', ...rowProps }: OptionRowProps) {
  const indicator =
    role === 'checkbox' ? (
      <CheckboxIcon isChecked={isSelected} />
    ) : (
      isSelected && <Icon icon={Check} color="accent" />
    );
  return <Row {...rowProps} role={role} aria-checked={isSelected} trailing={indicator} />;
}

interface SwitchRowProps extends RowContentProps {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Row
      {...rowProps}
      action={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          disabled={rowProps.isDisabled}
          thumbColor={palettes.light.surface}
          trackColor={{ false: colors.textTertiary, true: colors.accent }}
        />
      }
    />
  );
}
