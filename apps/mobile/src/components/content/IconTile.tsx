import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { radii, tones, useColors, type Tone } from '@/theme';

import { Icon } from './Icon';

const sizes = {
  regular: { side: 40, iconSize: 18, radius: radii.tile },
  large: { side: 52, iconSize: 24, radius: radii.group },
};

interface IconTileProps {
  readonly icon: LucideIcon;
  readonly tone?: Tone;
  readonly size?: keyof typeof sizes;
  /** `dashed` is an outline without a fill, for an incomplete item. */
  readonly shape?: 'square' | 'circle' | 'dashed';
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 'regular',
  shape = 'square',
}: IconTileProps) {
  const colors = useColors();
  const { side, iconSize, radius } = sizes[size];
  const { foreground, background } = tones[tone];
  return (
    <View
      className="items-center justify-center"
      style={[
        { width: side, height: side, borderRadius: shape === 'circle' ? side / 2 : radius },
        shape === 'dashed'
          ? { borderWidth: 1, borderStyle: 'dashed', borderColor: colors[foreground] }
          : { backgroundColor: colors[background] },
      ]}>
      <Icon icon={icon} size={iconSize} color={foreground} />
    </View>
  );
}
