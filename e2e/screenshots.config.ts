import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';
import type { ScreenshotOptions } from './support/screenshotFixtures';

const phones = [
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 360, height: 640 }, safeAreaInsets: { top: 24, bottom: 0 } },
];
const locales = ['tr', 'en'];

export default defineConfig<ScreenshotOptions>({
  ...testConfig,
  testDir: 'screenshots',
  projects: phones.flatMap((phone) =>
    locales.map((locale) => ({
      name: `${locale}-${phone.viewport.width}`,
      use: { ...phone, locale },
    }))
  ),
});
