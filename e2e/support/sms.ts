import type { Page } from '@playwright/test';

import { getButton } from './buttons';
import { getLatestCode } from './devServer';

export async function requestCode(page: Page, phone: string): Promise<void> {
  await page.getByLabel('Mobile phone').fill(phone);
  await getButton(page, 'Send code').click();
}

/** Requests an SMS code for `phone` and enters it. */
export async function verifyPhone(page: Page, phone: string): Promise<void> {
  await requestCode(page, phone);
  const codeInput = page.getByLabel('6-digit code');
  await codeInput.waitFor();
  await codeInput.fill(await getLatestCode(phone));
}
