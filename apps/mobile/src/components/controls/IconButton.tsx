import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '@/theme';

import { Icon } from '../content/Icon';
import { Pressable, type PressHandler } from './Pressable';

const variants = {
  plain: { className: 'h-11 w-11', color: 'textPrimary', iconSize: 24 },
  subtle: { className: 'h-11 w-11', color: 'textSecondary', iconSize: 18 },
  primary: {
    className: 'h-11 w-11 rounded-control bg-textPrimary',
    color: 'background',
    iconSize: 22,
  },
  round: {
    className: 'h-12 w-12 rounded-full bg-surfaceMuted',
    color: 'textSecondary',
    iconSize: 22,
  },
  roundSelected: {
    className: 'h-12 w-12 rounded-full bg-accent',
    color: 'background',
    iconSize: 22,
  },
} satisfies Record<string, { className: string; color: ColorName; iconSize: number }>;

interface IconButtonProps {
  readonly icon: LucideIcon;
  /** The accessible name. */
  readonly label: string;
  readonly onPress: PressHandler;
  readonly variant?: keyof typeof variants;
  readonly isDisabled?: boolean;
  readonly className?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  className = '',
  ...pressableProps
}: IconButtonProps) {
  const { color, iconSize, className: variantClassName } = variants[variant];
  return (
    <Pressable
      {...pressableProps}
      aria-label={label}
      className={`items-center justify-center ${variantClassName} ${className}`}>
      <Icon icon={icon} size={iconSize} color={color} />
    </Pressable>
  );
}
