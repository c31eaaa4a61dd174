import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { tones, useColors, type Tone } from '@/theme';

import { IconTile } from '../content/IconTile';

interface IllustrationProps {
  readonly icon: LucideIcon;
  readonly tone: Tone;
}

/** Two record cards on a disc, with `icon` on the front card. */
export function Illustration({ icon, tone }: IllustrationProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const card = { x: 20, y: 36, width: 136, height: 76, rx: 12, stroke: colors.border };
  return (
    <View aria-hidden>
      <Svg width={176} height={144}>
        <Circle cx={88} cy={72} r={70} fill={colors[background]} />
        <Rect {...card} fill={colors.background} transform="rotate(-8 88 74)" />
        <Rect {...card} fill={colors.surface} />
        <Path
          d="M99 60h42M99 74h30M99 88h18"
          stroke={colors.border}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Path
          d="M148 22l4-10M156 22l4-10M164 22l4-10"
          stroke={colors[foreground]}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
      <View className="absolute left-8 top-12">
        <IconTile icon={icon} tone={tone} size="large" />
      </View>
    </View>
  );
}
