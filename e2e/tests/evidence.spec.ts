import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getLocks, openRecord } from '../support/verifications';

test.use({ organisationOptions: { seed: true, branch_count: 3 } });

/** Presses a button that shares a file, and returns the file with one character per byte. */
async function readSharedFile(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'latin1');
}

test('one tap on the lock sheet shares the evidence PDF', async ({ app, page }) => {
  await app.open('/verifications');
  await getLocks(page, 'Ayşe Yıldırım').click();

  expect(await readSharedFile(page, 'Share evidence file')).toMatch(/^%PDF-/);
});

test('a customer’s inspection file holds their sealed original and no other', async ({
  app,
  page,
}) => {
  await app.open('/verifications');
  await openRecord(page, 'Ayşe Yıldırım');
  await page.getByRole('button', { name: 'Inspection file' }).click();
  await page.getByRole('button', { name: 'Prepare file' }).click();

  const zip = await readSharedFile(page, 'Share or save');

  expect(new Set(zip.match(/asillar\/[\w-]+\.zip/g))).toEqual(
    new Set(['asillar/00001-ayse-yildirim.zip'])
  );
});

test('the monthly report is shared as a workbook', async ({ app, page }) => {
  await app.open('/monthly-report');

  expect(await readSharedFile(page, 'Share Excel')).toContain('xl/workbook.xml');
});

test('a record’s history shows who viewed it', async ({ app, page }) => {
  await app.open('/verifications');
  await openRecord(page, 'Ayşe Yıldırım');

  await page.getByRole('button', { name: 'Record history' }).click();

  await expect(page.getByText('ID details viewed').first()).toBeVisible();
});

test('a manager erases a record whose retention has ended', async ({ app, page }) => {
  await app.open('/');
  await page.getByRole('button', { name: '1 record to erase' }).click();

  await page.getByRole('button', { name: 'Erase', exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Erase' }).click();

  await expect(page.getByText('Nothing to erase')).toBeVisible();
});
