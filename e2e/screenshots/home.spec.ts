import { test } from '../support/screenshotFixtures';
import { Wizard } from '../support/Wizard';

test('Home', async ({ app, page, t, saveScreenshot }) => {
  await app.open();
  await page.getByText('Ana hesap').waitFor();
  await saveScreenshot('home');

  await app.goOffline();
  await saveScreenshot('home-offline');

  await page.getByRole('button', { name: t('common.branchChip', { name: '' }) }).click();
  await saveScreenshot('home-branches');
});

test.describe('A hotel', () => {
  test.use({ organisationOptions: { sector: 'lodging', branch_count: 1 } });

  test('Home and Menu', async ({ app, page, t, saveScreenshot }) => {
    const wizard = new Wizard(page, t);
    await app.open('/verifications/new');
    await wizard.typeIdentity();
    await wizard.pressNext();
    await wizard.completeRemainingSteps();
    await page.getByRole('tab', { name: t('home.tab') }).click();
    await page.getByRole('heading', { name: t('verifications.home.recent') }).waitFor();
    await page.getByText(t('wizard.saved')).waitFor({ state: 'hidden' });
    await saveScreenshot('home-hotel');

    await page.getByRole('tab', { name: t('menu.title') }).click();
    await page.getByRole('button', { name: t('kmts.title') }).scrollIntoViewIfNeeded();
    await saveScreenshot('menu-hotel');
  });
});
