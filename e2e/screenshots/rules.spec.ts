import { test } from '../support/screenshotFixtures';

test('Rules', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/rules');
  await page.getByRole('button', { name: 'Mert Şahinoğlu' }).waitFor();
  await saveScreenshot('rules-list');

  await page.getByRole('button', { name: 'Mert Şahinoğlu' }).click();
  await saveScreenshot('rules-editor');

  await page.getByRole('button', { name: t('rules.selectContact') }).click();
  await saveScreenshot('rules-contact-picker');

  await page.getByRole('button', { name: t('contacts.new') }).click();
  await saveScreenshot('rules-contact-picker-new');
});

test.describe('A new shop', () => {
  test.use({ organisationOptions: {} });

  test('No rules', async ({ app, page, t, saveScreenshot }) => {
    await app.open('/rules');
    await page.getByText(t('rules.empty.title')).waitFor();
    await saveScreenshot('rules-empty');
  });
});
