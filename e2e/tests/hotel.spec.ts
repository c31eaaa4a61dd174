import { expect, test } from '../support/fixtures';
import { Wizard } from '../support/Wizard';

test.use({ organisationOptions: { sector: 'lodging', branch_count: 1 } });

test('the tabs and Home leave out the gold back office', async ({ app, page }) => {
  await app.open();

  await expect(page.getByRole('tab')).toHaveText(['Home', 'Verifications', 'Menu']);
  await expect(page.getByRole('button', { name: /KMTS|stock|invoice|bank/ })).toHaveCount(0);
});

test('the Menu still opens the documents', async ({ app, page }) => {
  await app.open('/menu');

  await page.getByRole('button', { name: 'Documents' }).click();

  await expect(page.getByText('No invoices yet')).toBeVisible();
});

test('Home lists a new verification', async ({ app, page }) => {
  const wizard = new Wizard(page);
  await app.open();
  await page.getByRole('button', { name: 'New verification' }).click();
  await wizard.typeIdentity();
  await wizard.pressNext();
  await wizard.skipRemainingSteps();

  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByRole('heading', { name: 'Recent verifications' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Gülşah Çetinkaya/ })).toBeVisible();
});
