import { expect, test } from '../support/fixtures';
import { verifyPhone } from '../support/sms';

test('a user whom the manager adds to a new branch signs in to that branch', async ({
  app,
  page,
  secondApp,
  organisation,
}) => {
  const phone = organisation.manager.phone.replace(/\d$/, '9');
  await app.open('/branches');
  await page.getByRole('button', { name: 'Add branch' }).click();
  await page.getByLabel('Branch name').fill('Bakırköy');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /Bakırköy/ }).waitFor();

  await page.goto('/users/new');
  await page.getByLabel('Full name').fill('Deniz Koç');
  await page.getByLabel('Mobile phone').fill(phone);
  await page.getByRole('checkbox', { name: 'Bakırköy' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Deniz Koç can now sign in').waitFor();

  await secondApp.page.goto('/');
  await verifyPhone(secondApp.page, phone);
  await secondApp.page.getByRole('button', { name: /^Branch:/ }).click();
  await expect(secondApp.page.getByRole('radio', { name: 'Bakırköy' })).toBeVisible();
});

test('a password that was set in the Menu signs in on another phone', async ({
  app,
  page,
  secondApp,
  organisation,
}) => {
  await app.open('/menu');
  await page.getByRole('button', { name: 'Password' }).click();
  await page.getByLabel('New password').fill('altın terazi 22');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Password saved').waitFor();

  await secondApp.page.goto('/');
  await secondApp.page.getByRole('radio', { name: 'Password' }).click();
  await secondApp.page.getByLabel('Mobile phone').fill(organisation.manager.phone);
  await secondApp.page.getByRole('textbox', { name: 'Password' }).fill('altın terazi 22');
  await secondApp.page.getByRole('button', { name: 'Sign in' }).click();

  await expect(secondApp.page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test.describe('a new business', () => {
  test.use({ organisationOptions: { is_new: true } });

  test('completes a set-up step by entering its details', async ({ app, page }) => {
    await app.open();
    const step = page.getByRole('button', { name: /Enter business details/ });

    await step.click();
    await page.getByLabel('Tax number or national ID').fill('454 053 6920');
    await page.getByLabel('Tax office').fill('Konak');
    await page.getByLabel('Address').fill('Anafartalar Cad. 5');
    await page.getByLabel('District').fill('Konak');
    await page.getByLabel('City').fill('İzmir');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(step).toContainText('Completed');
  });

  test('hides the set-up list', async ({ app, page }) => {
    await app.open();
    const heading = page.getByRole('heading', { name: 'Set-up' });
    await heading.waitFor();

    await page.getByRole('button', { name: 'Hide', exact: true }).click();

    await expect(heading).toBeHidden();
  });
});
