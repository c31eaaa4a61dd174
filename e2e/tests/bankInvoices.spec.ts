import type { Page } from '@playwright/test';

import type { ApiClient } from '@/api/createApiClient';

import { expect, test } from '../support/fixtures';

test.use({ organisationOptions: { seed: true } });

test.beforeEach(async ({ app }) => {
  await app.open('/bank');
});

async function findDocument(api: ApiClient, contactName: string) {
  const { items } = await api.get('/bank-movements');
  const id = items.find((movement) => movement.contact?.name === contactName)?.document_id;
  return id === undefined ? undefined : api.get('/documents/{id}', { path: { id } });
}

async function invoicePayment(page: Page, contactName: string): Promise<void> {
  await page.getByRole('button', { name: contactName }).click();
  await page.getByRole('button', { name: 'Create invoice' }).click();
  await page.getByRole('button', { name: 'Issue invoice' }).click();
  await page.getByRole('button', { name: 'Share PDF' }).waitFor();
}

test('the payment of a known customer is invoiced in three taps', async ({ api, page }) => {
  await invoicePayment(page, 'Gülşah Çetinkaya');

  expect(await findDocument(api, 'Gülşah Çetinkaya')).toMatchObject({
    status: 'issued',
    payment_method: 'transfer',
    lines: [{ amount: '48000', gram_mode: 'rate' }],
  });
});

test('the list marks an invoiced payment', async ({ page }) => {
  await invoicePayment(page, 'Gülşah Çetinkaya');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Gülşah Çetinkaya' })).toContainText('Invoiced');
});

test('a payment to a person becomes an expense voucher', async ({ api, page }) => {
  await page.getByRole('button', { name: 'Hüseyin Kılıç' }).click();
  await page.getByRole('button', { name: 'Create expense voucher' }).click();
  await page.getByRole('button', { name: /^Issue/ }).click();

  await expect
    .poll(() => findDocument(api, 'Hüseyin Kılıç'))
    .toMatchObject({ doc_type: 'expense_voucher', status: 'issued' });
});

test('selected payments are invoiced in bulk', async ({ api, page }) => {
  await page.getByRole('button', { name: 'Select movements' }).click();
  await page.getByRole('checkbox', { name: 'Gülşah Çetinkaya' }).click();
  await page.getByRole('checkbox', { name: 'Elif Uğurlu' }).click();
  await page.getByRole('button', { name: 'Invoice 2 payments' }).click();
  await page.getByRole('button', { name: /^Issue/ }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Issue' }).click();

  for (const contactName of ['Gülşah Çetinkaya', 'Elif Uğurlu']) {
    await expect.poll(() => findDocument(api, contactName)).toMatchObject({ status: 'issued' });
  }
});
