import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { streakColors } from '@/theme';

import { GradientFill } from '../layout/GradientCard';

/** The three gold streaks, for use on a dark surface. */
export function BrandStreaks({ size }: { readonly size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        {streakColors.map((color, index) => (
          <Line
            key={color}
            x1={3 + index * 12}
            y1={32}
            x2={13 + index * 12}
            y2={8}
            stroke={color}
            strokeWidth={5}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}

/** The app's mark: three gold streaks on a black touchstone. */
export function BrandMark({ size = 64 }: { readonly size?: number }) {
  return (
    <View
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size / 4 }}>
      <GradientFill material="touchstone" />
      <BrandStreaks size={size * 0.625} />
    </View>
  );
}
