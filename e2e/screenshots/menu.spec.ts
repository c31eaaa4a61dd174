import { test } from '../support/screenshotFixtures';

test('Menu', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/menu');
  await saveScreenshot('menu');

  await page.getByRole('button', { name: t('menu.signOut.action') }).click();
  await saveScreenshot('menu-sign-out');
});
