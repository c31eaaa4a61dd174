import type { ColorName } from '@/theme';

import { Icon } from '../content/Icon';
import { Spinner } from '../content/Spinner';
import { Text } from '../content/Text';
import type { Action } from './Button';
import { Pressable } from './Pressable';

interface TextButtonProps extends Action {
  readonly color?: ColorName;
  readonly isDisabled?: boolean;
  readonly isLoading?: boolean;
  readonly className?: string;
}

/** An inline action without a border, such as "Change" or "Refresh". */
export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
  isDisabled = false,
  isLoading = false,
  className = '',
}: TextButtonProps) {
  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 ${className}`}>
      {isLoading ? <Spinner color={color} /> : icon && <Icon icon={icon} size={15} color={color} />}
      <Text variant="caption" weight="medium" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
