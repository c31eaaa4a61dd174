import { test } from '../support/screenshotFixtures';

const bulkRows = [
  { name: '22 ayar bilezik', direction: 'in', quantity: '120,5' },
  { name: 'Ata lira', direction: 'out', quantity: '5' },
  { name: 'Gram altın (1 g)', direction: 'in', quantity: '20' },
] as const;

test('Products', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/products');
  await page.getByRole('button', { name: 'Çeyrek altın' }).waitFor();
  await saveScreenshot('stock-products');

  await page.getByRole('button', { name: 'Çeyrek altın' }).click();
  await saveScreenshot('stock-product');

  await page.getByRole('button', { name: t('common.edit') }).click();
  await saveScreenshot('stock-product-editor');
});

test('Bulk stock', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/bulk-stock');
  const addButton = page.getByRole('button', { name: t('stock.bulk.addRow') });
  await addButton.waitFor();
  await saveScreenshot('stock-bulk-empty');

  for (const { name, direction, quantity } of bulkRows) {
    await addButton.click();
    await page.getByRole('radio', { name }).click();
    const row = page.getByRole('group', { name });
    await row.getByRole('radio', { name: t(`stock.directions.${direction}`) }).click();
    await row.getByRole('textbox').fill(quantity);
    await row.getByRole('textbox').blur();
  }
  await saveScreenshot('stock-bulk');

  await page
    .getByRole('button', { name: t('stock.bulk.save', { count: bulkRows.length }) })
    .click();
  await saveScreenshot('stock-bulk-confirmation');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await addButton.click();
  await saveScreenshot('stock-product-picker');
});

test.describe('A new shop', () => {
  test.use({ organisationOptions: {} });

  test('No products', async ({ app, page, t, saveScreenshot }) => {
    await app.open('/products');
    await page.getByText(t('stock.empty.title')).waitFor();
    await saveScreenshot('stock-products-empty');
  });
});
