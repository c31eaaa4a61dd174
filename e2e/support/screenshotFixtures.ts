import path from 'node:path';

import { getTranslator, type Translate } from '@/i18n/translator';

import { test as baseTest, expect } from './fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../build/screenshots');

// Sheets and toasts animate in JavaScript, which Playwright cannot fast-forward.
const ANIMATION_TIMEOUT_MS = 500;

export interface ScreenshotOptions {
  safeAreaInsets: { top: number; bottom: number };
}

interface ScreenshotFixtures extends ScreenshotOptions {
  /** Translates into the project's language, so that one script serves both. */
  t: Translate;
  saveScreenshot: (name: string) => Promise<void>;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  organisationOptions: { seed: true, branch_count: 3 },
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  page: async ({ page, safeAreaInsets }, use) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await use(page);
  },
  t: async ({ locale }, use) => {
    await use(getTranslator(locale).t);
  },
  saveScreenshot: async ({ page }, use, { project }) => {
    await use(async (name) => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    });
  },
});

export { expect };
