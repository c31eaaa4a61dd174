import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useIsOnline } from '@/api';
import type { ColorName } from '@/theme';

import { Icon } from '../content/Icon';
import { Spinner } from '../content/Spinner';
import { Text } from '../content/Text';
import { NeedsConnectionHint } from '../states/offline';
import { Pressable, type PressHandler } from './Pressable';

const variants = {
  primary: { className: 'border-textPrimary bg-textPrimary', color: 'background' },
  secondary: { className: 'border-border bg-surface', color: 'textPrimary' },
  /** For a `GradientCard`. */
  raised: { className: 'border-surfaceRaised bg-surfaceRaised', color: 'textPrimary' },
  destructive: { className: 'border-error bg-transparent', color: 'error' },
  dashed: { className: 'border-dashed border-accent bg-transparent', color: 'accent' },
  plain: { className: 'border-transparent bg-transparent', color: 'textSecondary' },
} satisfies Record<string, { className: string; color: ColorName }>;

const sizes = {
  regular: { className: 'min-h-[52px] px-4', textVariant: 'control', iconSize: 20 },
  small: { className: 'min-h-11 px-3', textVariant: 'caption', iconSize: 16 },
} as const;

export interface Action {
  readonly label: string;
  readonly onPress: PressHandler;
  readonly icon?: LucideIcon;
}

export interface ButtonProps extends Action {
  readonly variant?: keyof typeof variants;
  readonly size?: keyof typeof sizes;
  readonly isDisabled?: boolean;
  readonly isLoading?: boolean;
  /** While offline, disables the button and writes "Needs connection" above it. */
  readonly requiresConnection?: boolean;
  readonly className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isDisabled = false,
  isLoading = false,
  requiresConnection = false,
  className = '',
}: ButtonProps) {
  const isOnline = useIsOnline();
  const isConnectionMissing = requiresConnection && !isOnline;
  const { color, className: variantClassName } = variants[variant];
  const { textVariant, iconSize, className: sizeClassName } = sizes[size];
  return (
    <View className={`gap-2 ${className}`}>
      {isConnectionMissing && <NeedsConnectionHint />}
      <Pressable
        aria-label={label}
        aria-busy={isLoading}
        isDisabled={isDisabled || isLoading || isConnectionMissing}
        onPress={onPress}
        style={isLoading && { opacity: 1 }}
        className={`flex-row items-center justify-center gap-2 rounded-control border py-2 ${variantClassName} ${sizeClassName}`}>
        {isLoading ? (
          <Spinner color={color} />
        ) : (
          <>
            {icon && <Icon icon={icon} size={iconSize} color={color} />}
            <Text
              variant={textVariant}
              weight="medium"
              color={color}
              className="shrink text-center">
              {label}
            </Text>
          </>
        )}
      </Pressable>
    </View>
  );
}
