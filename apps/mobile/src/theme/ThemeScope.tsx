import { vars } from 'nativewind';
import { createContext, use } from 'react';
import { useColorScheme, View, type ViewProps } from 'react-native';

import { usePreferences } from '@/storage';

import { palettes, type ColorScheme, type Palette } from './tokens';

const SchemeContext = createContext<ColorScheme>('light');

const variables = { light: vars(palettes.light), dark: vars(palettes.dark) };

interface ThemeScopeProps extends Omit<ViewProps, 'style'> {
  /** Forces a colour scheme. The default follows the appearance setting. */
  readonly scheme?: ColorScheme;
}

/** A view that sets the colour scheme of its subtree, for both class names and `useColors`. */
export function ThemeScope({ scheme, ...viewProps }: ThemeScopeProps) {
  const preferredScheme = usePreferredScheme();
  const activeScheme = scheme ?? preferredScheme;
  return (
    <SchemeContext value={activeScheme}>
      <View {...viewProps} style={variables[activeScheme]} />
    </SchemeContext>
  );
}

function usePreferredScheme(): ColorScheme {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}

export function useScheme(): ColorScheme {
  return use(SchemeContext);
}

/** Returns colour values for props that take no class name, such as an SVG fill. */
export function useColors(): Palette {
  return palettes[useScheme()];
}
