import { pressButton, pressButtonContaining } from '../support/buttons';
import { test } from '../support/screenshotFixtures';

test.use({ organisationOptions: { branch_count: 3 } });

test('Menu', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/menu');
  await saveScreenshot('menu');

  await pressButtonContaining(page, t('menu.appearance'));
  await saveScreenshot('menu-appearance');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('menu.signOut.action'));
  await saveScreenshot('menu-sign-out');
});
