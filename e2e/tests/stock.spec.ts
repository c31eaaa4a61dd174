import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';

test('acceptance check 6: negative stock is previewed and confirmed before it is saved', async ({
  app,
  api,
  page,
  organisation,
}) => {
  const product = await api.post('/products', {
    body: {
      id: randomUUID(),
      name: 'Çeyrek altın',
      unit: 'piece',
      unit_grams: '1.754',
      metal: 'gold',
      purity: '0.9166',
      tax_treatment: 'special_base',
    },
  });
  await api.post('/stock-batches', {
    body: {
      id: randomUUID(),
      branch_id: organisation.branches[0].id,
      rows: [{ product_id: product.id, direction: 'in', qty: '2' }],
    },
  });
  const getStock = async () => (await api.get('/products')).items[0]?.stock;
  await app.open();

  await page.getByRole('button', { name: 'Bulk stock' }).click();
  await page.getByRole('button', { name: 'Add row' }).click();
  await page.getByRole('radio', { name: product.name }).click();
  await page.getByRole('radio', { name: 'Out', exact: true }).click();
  await page.getByLabel('Quantity').fill('5');

  await expect(page.getByRole('group', { name: product.name })).toContainText('−3 pcs');
  await expect(page.getByRole('alert')).toHaveText('1 product will go below zero.');

  await page.getByRole('button', { name: 'Save 1 row' }).click();
  await expect(page.getByRole('alertdialog')).toContainText('Stock will go below zero');
  expect(await getStock()).toBe('2');

  await page.getByRole('button', { name: 'Save anyway' }).click();
  await expect.poll(getStock).toBe('-3');
});

test('a new shop adds the starter catalogue and sees its opening stock in the history', async ({
  app,
  page,
}) => {
  await app.open('/products');

  await page.getByRole('button', { name: 'Add starter catalogue' }).click();
  await page.getByRole('button', { name: '22 ayar bilezik' }).click();
  await page.getByRole('button', { name: 'Enter stock in or out' }).click();
  await page.getByLabel('Quantity').fill('842,1');
  await page.getByRole('button', { name: 'Save 1 row' }).click();

  await expect(page.getByText('+842.10 g')).toBeVisible();
});

test('a new product opens after it is saved', async ({ app, page }) => {
  await app.open('/products');

  await page.getByRole('button', { name: 'New product' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('14 ayar kolye');
  await page.getByLabel('Purity').fill('0,585');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: '14 ayar kolye' })).toBeVisible();
});
