import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { palettes, radii } from './src/theme/tokens';

export default {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    // ThemeScope sets these variables, so a class needs no `dark:` variant.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
    borderRadius: Object.fromEntries(
      Object.entries(radii).map(([name, radius]) => [name, `${radius}px`])
    ),
  },
} satisfies Config;
