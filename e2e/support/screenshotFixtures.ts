import path from 'node:path';

import { getTranslator, type Translate } from '@/i18n/translator';

import { test as baseTest } from './fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../build/screenshots');

// Sheets and toasts animate in JavaScript, which Playwright cannot fast-forward.
const ANIMATION_TIMEOUT_MS = 500;

export interface ScreenshotOptions {
  safeAreaInsets: { top: number; bottom: number };
}

interface ScreenshotFixtures extends ScreenshotOptions {
  /** Translates into the project's language, so that one script serves both. */
  t: Translate;
  /** Waits until no skeleton is visible, unless `name` ends with `-loading`. */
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
  saveScreenshot: async ({ page, t }, use, { project }) => {
    const skeletons = page.locator(
      `[aria-busy="true"][aria-label="${t('common.loading')}"]:visible`
    );
    await use(async (name) => {
      if (!name.endsWith('-loading')) await skeletons.first().waitFor({ state: 'detached' });
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    });
  },
});
