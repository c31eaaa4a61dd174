import { pressButton, pressButtonContaining } from '../support/buttons';
import { test } from '../support/screenshotFixtures';

test('Series', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/series');
  await page.getByRole('button', { name: 'KPC' }).waitFor();
  await saveScreenshot('series-list');

  await pressButtonContaining(page, 'KPC');
  await saveScreenshot('series-editor');

  await app.open('/series/new');
  await page.getByLabel(t('series.prefix')).fill('b');
  await page.getByRole('checkbox', { name: 'Kapalıçarşı' }).click();
  await saveScreenshot('series-new');
});

test('Series in an invoice', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/documents/new?doc_type=invoice');
  await page.getByRole('radio', { name: t('series.modes.other') }).click();
  await pressButton(page, t('series.add'));
  await page.getByLabel(t('series.prefix')).fill('B');
  await saveScreenshot('series-field-new');

  await pressButton(page, t('series.saveAndSelect'));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await saveScreenshot('series-field');
});

test.describe('A new shop', () => {
  test.use({ organisationOptions: {} });

  test('No series', async ({ app, page, t, saveScreenshot }) => {
    await app.open('/series');
    await page.getByText(t('series.empty.title')).waitFor();
    await saveScreenshot('series-empty');
  });
});
