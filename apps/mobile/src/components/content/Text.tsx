import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  fontFamilies,
  textVariants,
  useColors,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/theme';

export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  /** Overrides the variant's weight. */
  readonly weight?: FontWeight;
  /** For identifiers: national IDs, document numbers, IBANs. */
  readonly isMonospaced?: boolean;
}

/** Themed text. Size, weight and colour are props; `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isMonospaced = false,
  style,
  ...textProps
}: TextProps) {
  const colors = useColors();
  const { weight: variantWeight, ...metrics } = textVariants[variant];
  const fontFamily = fontFamilies[isMonospaced ? 'mono' : 'sans'][weight ?? variantWeight];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      // NativeWind appends to a style array in place, so a memoised one would keep old classes.
      style={StyleSheet.flatten([
        metrics,
        { fontFamily, color: colors[color], fontVariant: ['tabular-nums'] },
        style,
      ])}
    />
  );
}
