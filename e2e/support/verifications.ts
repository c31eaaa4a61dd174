import type { Locator, Page } from '@playwright/test';

export function getLocks(page: Page, name = ''): Locator {
  return page.getByRole('button', { name: `Seal of ${name}` });
}

/** Opens a record from the list once the server has it. */
export async function openRecord(page: Page, name: string): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${name}.*(Pending seal|Sealed|Missing)`) })
    .click();
}

/** Seals the record whose detail screen is open. */
export async function sealOpenRecord(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Seal', exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Seal' }).click();
  await page.getByRole('button', { name: 'Record sealed' }).waitFor();
}
