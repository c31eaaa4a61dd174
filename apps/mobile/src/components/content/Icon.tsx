import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useColors, type ColorName } from '@/theme';

interface IconProps {
  readonly icon: LucideIcon;
  readonly size?: number;
  readonly color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'textPrimary' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.75} />
    </View>
  );
}
