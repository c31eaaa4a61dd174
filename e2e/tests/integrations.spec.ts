import type { Page } from '@playwright/test';

import { devServer } from '../support/devServer';
import { expect, test } from '../support/fixtures';

async function connectAccount(page: Page, username: string) {
  await page.getByRole('button', { name: 'Connect SMS account' }).click();
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('API password').fill('sms-password');
  await page.getByLabel('Sender name').fill('ornekkuyum');
  await page.getByRole('button', { name: 'Check and connect' }).click();
}

test.beforeEach(({ app }) => app.open('/integrations'));

test('a connected SMS account shows its balance', async ({ page }) => {
  await connectAccount(page, '908501234567');

  await expect(page.getByText('1,250 credits')).toBeVisible();
});

test('the test message reaches the manager', async ({ page, organisation }) => {
  await connectAccount(page, '908501234567');

  await page.getByRole('button', { name: 'Send me a test message' }).click();
  await page.getByText(/^Test message sent/).waitFor();

  const message = await devServer.get<{ text: string }>('/sms', {
    params: { phone: organisation.manager.phone },
  });
  expect(message.data.text).toContain('Your SMS account works');
});

test('a missing IP allow-list entry says what to do', async ({ page }) => {
  await connectAccount(page, 'no-ip');

  await expect(page.getByRole('alert')).toContainText('Add the server IP');
});

test('a new shop connects Mysoft without leaving its first invoice', async ({ app, page }) => {
  await app.open('/documents/new');
  await page.getByLabel('Quantity').fill('10');
  const notice = page.getByText('Until Mysoft is connected');
  await notice.waitFor();

  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await page.getByLabel('Client ID').fill('shop');
  await page.getByLabel('Client secret').fill('deneme');
  await page.getByRole('button', { name: 'Check and connect' }).click();

  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('10.00');
  await expect(notice).toHaveCount(0);
});
