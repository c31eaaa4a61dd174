import { test } from '../support/screenshotFixtures';

test.use({ organisationOptions: { branch_count: 3 } });

test('sign-in', async ({ page, organisation, t, saveScreenshot }) => {
  await page.goto('/');
  await page.getByLabel(t('auth.phoneLabel')).waitFor();
  await saveScreenshot('auth-phone');

  await page.getByLabel(t('auth.phoneLabel')).fill(organisation.staff.phone);
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  await page.getByLabel(t('auth.codeLabel')).fill('481');
  await saveScreenshot('auth-code');

  await page.getByLabel(t('auth.codeLabel')).fill('481000');
  await page.getByRole('alert').waitFor();
  await saveScreenshot('auth-wrong-code');
});
