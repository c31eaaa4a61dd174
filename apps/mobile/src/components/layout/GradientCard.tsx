import { useId, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { gradients, ThemeScope } from '@/theme';

interface GradientFillProps {
  readonly material: keyof typeof gradients;
}

/** Fills its parent with one of the brand's gradients. */
export function GradientFill({ material }: GradientFillProps) {
  const gradientId = useId();
  const [startColor, endColor] = gradients[material];
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface GradientCardProps extends GradientFillProps, PropsWithChildren {
  readonly className?: string;
}

/** A black or gold card. Its content takes the colour scheme that is readable on `material`. */
export function GradientCard({ material, className = '', children }: GradientCardProps) {
  return (
    <ThemeScope
      scheme={material === 'gold' ? 'light' : 'dark'}
      className={`overflow-hidden rounded-card p-4 ${className}`}>
      <GradientFill material={material} />
      {children}
    </ThemeScope>
  );
}
