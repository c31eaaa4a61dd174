import { test } from '../support/screenshotFixtures';

test('Home', async ({ app, page, t, saveScreenshot }) => {
  await app.open();
  await saveScreenshot('home');

  await app.goOffline();
  await saveScreenshot('home-offline');

  await page.getByRole('button', { name: t('common.branchChip', { name: '' }) }).click();
  await saveScreenshot('home-branches');
});
