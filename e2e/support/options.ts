import type { Page } from '@playwright/test';

/** Selects an option of the open sheet and waits until it has closed, which blurs every field. */
export async function selectSheetOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('dialog').getByRole('radio', { name }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
