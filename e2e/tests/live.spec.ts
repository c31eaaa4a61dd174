import { expect, test } from '../support/fixtures';
import { getLocks } from '../support/verifications';
import { Wizard } from '../support/Wizard';

test('a record saved on one phone appears on the manager’s', async ({ app, page, secondApp }) => {
  await app.open('/verifications');
  await page.getByText('No verifications yet').waitFor();
  await secondApp.open('/verifications/new');
  const wizard = new Wizard(secondApp.page);

  await wizard.typeIdentity();
  await wizard.pressNext();
  await wizard.completeRemainingSteps();

  await expect(getLocks(page)).toHaveCount(1);
});

test('a promotion adds the manager’s settings to the open Menu', async ({
  app,
  page,
  secondApp,
  organisation,
}) => {
  await secondApp.open('/menu');
  await app.open('/users');

  await page.getByText(organisation.staff.name).click();
  await page.getByRole('radio', { name: 'Manager' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(secondApp.page.getByRole('button', { name: 'Integrations' })).toBeVisible();
});

test('revoking a device signs it out while it is idle', async ({
  app,
  page,
  secondApp,
  organisation,
}) => {
  await secondApp.open('/menu');
  await app.open('/devices');

  await page.getByRole('button', { name: `Sign out ${organisation.staff.name}` }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(secondApp.page.getByRole('heading', { name: 'Sign in to Miyar' })).toBeVisible();
});
