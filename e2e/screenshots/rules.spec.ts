import { pressButton, pressButtonContaining } from '../support/buttons';
import { test } from '../support/screenshotFixtures';

test('Rules', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/rules');
  await page.getByRole('button', { name: 'Mert Şahinoğlu' }).waitFor();
  await saveScreenshot('rules-list');

  await pressButtonContaining(page, 'Mert Şahinoğlu');
  await saveScreenshot('rules-editor');

  await pressButton(page, t('rules.selectContact'));
  await page.getByRole('radio').first().waitFor();
  await saveScreenshot('rules-contact-picker');

  await pressButton(page, t('contacts.new'));
  await saveScreenshot('rules-contact-picker-new');
});

test.describe('A new shop', () => {
  test.use({ organisationOptions: {} });

  test('No rules', async ({ app, page, t, saveScreenshot }) => {
    await app.open('/rules');
    await page.getByText(t('rules.empty.title')).waitFor();
    await saveScreenshot('rules-empty');

    await pressButton(page, t('rules.new'));
    await pressButton(page, t('common.save'));
    await saveScreenshot('rules-editor-errors');
  });
});
