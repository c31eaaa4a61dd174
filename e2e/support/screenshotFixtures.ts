import path from 'node:path';

import type { Page } from '@playwright/test';

import { getTranslator, type Translate } from '@/i18n/translator';
import { palettes, type ColorScheme } from '@/theme/tokens';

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
  /** Saves a light and a dark image. It waits for skeletons, unless `name` ends with `-loading`. */
  saveScreenshot: (name: string) => Promise<void>;
}

/** Changes the system's colour scheme and waits until the app has rendered in it. */
async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  const channels = Buffer.from(palettes[colorScheme].background.slice(1), 'hex');
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('body')).toHaveCSS('background-color', `rgb(${channels.join(', ')})`);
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
    const colorSchemes: ColorScheme[] = ['light', 'dark'];
    await use(async (name) => {
      const isLoadingState = name.endsWith('-loading');
      if (!isLoadingState) await skeletons.first().waitFor({ state: 'detached' });
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      for (const colorScheme of colorSchemes) {
        await setColorScheme(page, colorScheme);
        // A live update refetches a failed query, which shows its skeleton again.
        if (!isLoadingState) await skeletons.first().waitFor({ state: 'detached' });
        await page.screenshot({
          animations: 'disabled',
          path: path.join(OUTPUT_DIRECTORY, `${colorScheme}-${project.name}`, `${name}.png`),
        });
      }
      // The next screenshot starts with the scheme that is already set.
      colorSchemes.reverse();
    });
  },
});
