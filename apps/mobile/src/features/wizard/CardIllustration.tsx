import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/theme';

/** An ID card inside scan marks. It shrinks to fit its parent. */
export function CardIllustration() {
  const colors = useColors();
  return (
    <View aria-hidden className="absolute h-full max-h-72 w-full">
      <Svg viewBox="0 0 300 260" width="100%" height="100%">
        <Circle cx={150} cy={130} r={124} fill={colors.accentSurface} opacity={0.55} />
        <Circle cx={150} cy={130} r={94} fill={colors.accentSurface} />
        <G transform="rotate(7 150 130)">
          <Rect
            transform="translate(54 66)"
            width={200}
            height={126}
            rx={12}
            fill={colors.surfaceMuted}
            stroke={colors.accentBorder}
          />
        </G>
        <G transform="rotate(-4 150 130)">
          <Rect
            transform="translate(50 67)"
            width={200}
            height={126}
            rx={12}
            fill={colors.surface}
            stroke={colors.accentBorder}
          />
          <Rect transform="translate(66 83)" width={84} height={7} rx={3.5} fill={colors.accent} />
          <Rect
            transform="translate(66 103)"
            width={56}
            height={74}
            rx={6}
            fill={colors.surfaceMuted}
          />
          <G fill="none" stroke={colors.textTertiary} strokeWidth={2} strokeLinecap="round">
            <Circle cx={94} cy={131} r={9} />
            <Path d="M78 158a16 16 0 0 1 32 0" />
          </G>
          <Path
            d="M140 111h90M140 131h62M140 151h78M140 171h44"
            stroke={colors.border}
            strokeWidth={7}
            strokeLinecap="round"
          />
        </G>
        <Path
          d="M28 70V56a14 14 0 0 1 14-14h14M244 42h14a14 14 0 0 1 14 14v14M272 190v14a14 14 0 0 1-14 14h-14M56 218H42a14 14 0 0 1-14-14v-14"
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
