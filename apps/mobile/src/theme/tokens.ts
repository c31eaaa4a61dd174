const light = {
  background: '#FAF8F2',
  surface: '#FFFFFF',
  surfaceMuted: '#F1EDE2',
  /** The selected segment on a `surfaceMuted` track. */
  surfaceRaised: '#FFFFFF',
  border: '#E2DCCD',
  textPrimary: '#1F1D1A',
  textSecondary: '#57524A',
  textTertiary: '#6E685D',
  accent: '#835B12',
  accentSurface: '#F5EBD3',
  accentBorder: '#E3CC98',
  success: '#1C6843',
  successSurface: '#E2F1E7',
  warning: '#8F4B00',
  warningSurface: '#FCEBD4',
  error: '#B0261C',
  errorSurface: '#FBE6E3',
  backdrop: '#0000008C',
  shadow: '#00000029',
};

export type ColorName = keyof typeof light;
export type Palette = Readonly<Record<ColorName, string>>;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  background: '#11100E',
  surface: '#1C1A17',
  surfaceMuted: '#26231F',
  surfaceRaised: '#3D3931',
  border: '#35312A',
  textPrimary: '#F4F0E6',
  textSecondary: '#BDB6A8',
  textTertiary: '#9C9587',
  accent: '#DDB963',
  accentSurface: '#332A14',
  accentBorder: '#57471F',
  success: '#74CE9C',
  successSurface: '#15291E',
  warning: '#F2B263',
  warningSurface: '#33230F',
  error: '#F58F85',
  errorSurface: '#361A17',
  backdrop: '#000000B3',
  shadow: '#00000080',
};

export const palettes: Readonly<Record<ColorScheme, Palette>> = { light, dark };

/** The brand's two materials, as gradient stops. They are the same in both colour schemes. */
export const gradients = {
  touchstone: ['#2C2923', '#141310'],
  gold: ['#F0D88F', '#C39A3C'],
} as const;

export const streakColors = ['#9A772F', '#C9A24B', '#EDCD7B'] as const;

export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  error: { foreground: 'error', background: 'errorSurface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const radii = { none: 0, control: 4, tile: 8, group: 12, card: 16, full: 9999 } as const;

/** Android cannot select a weight within a bundled family, so each weight is its own family. */
export const fontFamilies = {
  sans: {
    regular: 'IBMPlexSans_400Regular',
    medium: 'IBMPlexSans_500Medium',
    semibold: 'IBMPlexSans_600SemiBold',
  },
  mono: {
    regular: 'IBMPlexMono_400Regular',
    medium: 'IBMPlexMono_500Medium',
    semibold: 'IBMPlexMono_500Medium',
  },
} as const;

export type FontWeight = keyof typeof fontFamilies.sans;

export const textVariants = {
  display: { fontSize: 44, lineHeight: 52, letterSpacing: -0.8, weight: 'semibold' },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.4, weight: 'semibold' },
  code: { fontSize: 24, lineHeight: 32, weight: 'regular' },
  heading: { fontSize: 20, lineHeight: 28, letterSpacing: -0.2, weight: 'semibold' },
  subheading: { fontSize: 17, lineHeight: 24, weight: 'semibold' },
  control: { fontSize: 16, lineHeight: 22, weight: 'medium' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  segment: { fontSize: 14, lineHeight: 18, weight: 'medium' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  label: { fontSize: 12, lineHeight: 16, weight: 'medium' },
  tab: { fontSize: 11, lineHeight: 14, weight: 'medium' },
} as const;

export type TextVariant = keyof typeof textVariants;

export const durationsMs = { fast: 140, regular: 240 } as const;
