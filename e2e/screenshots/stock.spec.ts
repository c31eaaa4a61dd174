import { getButton, pressButton, pressButtonContaining } from '../support/buttons';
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

  await pressButtonContaining(page, 'Çeyrek altın');
  await page.getByText(t('stock.moves.titles.document.out'), { exact: true }).waitFor();
  await saveScreenshot('stock-product');

  await pressButton(page, t('common.edit'));
  await saveScreenshot('stock-product-editor');
});

test('Bulk stock', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/bulk-stock');
  const addButton = getButton(page, t('stock.bulk.addRow'));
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

  await pressButton(page, t('stock.bulk.save', { count: bulkRows.length }));
  await saveScreenshot('stock-bulk-confirmation');

  await pressButton(page, t('common.cancel'));
  await addButton.click();
  await saveScreenshot('stock-product-picker');
  await page.getByRole('dialog').getByRole('radio').last().scrollIntoViewIfNeeded();
  await saveScreenshot('stock-product-picker-end');
  await page.getByRole('searchbox').fill('pırlanta');
  await page.getByText(t('common.noResults.title')).waitFor();
  await saveScreenshot('stock-product-picker-no-results');

  await pressButton(page, t('stock.newProduct'));
  await page.getByLabel(t('stock.fields.purity')).fill('22');
  await pressButton(page, t('common.save'));
  await saveScreenshot('stock-product-editor-errors');
});

test.describe('A new shop', () => {
  test.use({ organisationOptions: {} });

  test('No products', async ({ app, page, t, saveScreenshot }) => {
    await app.open('/products');
    await page.getByText(t('stock.empty.title')).waitFor();
    await saveScreenshot('stock-products-empty');
  });
});
