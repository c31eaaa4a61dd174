import { expect, test } from '../support/fixtures';

test('acceptance check 10: the disclosure comes first, then a typed code returns a result card', async ({
  app,
  page,
}) => {
  await app.open();

  await page.getByRole('button', { name: 'KMTS' }).click();
  await expect(page.getByRole('heading', { name: 'KMTS disclosure' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Type code' })).toBeHidden();
  await page.getByRole('button', { name: 'I have read and accept' }).click();
  await page.getByRole('button', { name: 'Type code' }).click();
  await page.getByLabel('Label code').fill('KMTS-0001');
  await page.getByRole('button', { name: 'Look up' }).click();

  for (const expectedText of ['Gram altın', '995.0', '10.00 g', 'Örnek Rafineri', 'Active']) {
    await expect(page.getByText(expectedText, { exact: true }).first()).toBeVisible();
  }
});

test('a colleague is not asked to accept the disclosure again', async ({
  api,
  app,
  organisation,
  page,
}) => {
  await api.post('/kmts/consent');

  await app.open('/kmts', organisation.staff);

  await expect(page.getByRole('button', { name: 'Scan label' })).toBeVisible();
});

test('a scanned label appears in the history', async ({ api, app, page }) => {
  await api.post('/kmts/consent');
  await app.open('/kmts');

  await page.getByRole('button', { name: 'Scan label' }).click();
  await page.getByRole('button', { name: 'Sample label' }).click();
  await page.getByText('Refinery').waitFor();
  await page.getByRole('button', { name: 'Lookup history' }).click();

  await expect(page.getByRole('button', { name: 'Gram altın · 10.00 g' })).toBeVisible();
});
