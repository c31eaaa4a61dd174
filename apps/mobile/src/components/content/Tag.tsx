import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { tones, useColors, type Tone } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface TagProps {
  readonly label: string;
  readonly tone?: Tone;
  readonly icon?: LucideIcon;
  /** The default is `tone`. */
  readonly iconTone?: Tone;
}

export function Tag({ label, tone = 'neutral', icon, iconTone }: TagProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View
      className="flex-row items-center gap-1 rounded-control px-2 py-[3px]"
      style={{ backgroundColor: colors[background] }}>
      {icon && <Icon icon={icon} size={13} color={tones[iconTone ?? tone].foreground} />}
      <Text variant="label" color={foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}
