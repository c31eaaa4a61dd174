import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';

import { ThemeScope } from '@/theme';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import type { Action } from './Button';
import { Pressable } from './Pressable';

interface ActionCardProps extends Required<Action> {
  readonly description: string;
}

/** A screen's most prominent link, such as "New verification" on Home. */
export function ActionCard({ icon, label, description, onPress }: ActionCardProps) {
  return (
    <Pressable
      aria-label={label}
      accessibilityHint={description}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-group border border-accentBorder bg-accentSurface p-4">
      <ThemeScope scheme="dark">
        <View className="h-11 w-11 items-center justify-center rounded-tile bg-surface">
          <Icon icon={icon} size={22} color="accent" />
        </View>
      </ThemeScope>
      <View className="flex-1">
        <Text variant="subheading">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      <Icon icon={ArrowRight} />
    </Pressable>
  );
}
