import appConfig from '@miyar/mobile/tailwind.config';
import type { Config } from 'tailwindcss';

export default {
  ...appConfig,
  content: { relative: true, files: ['./src/**/*.tsx', '../../apps/mobile/src/**/*.tsx'] },
} satisfies Config;
