import { test } from '../support/screenshotFixtures';

test.describe('a new business', () => {
  test.use({ organisationOptions: { is_new: true } });

  test('set-up', async ({ app, page, t, saveScreenshot }) => {
    await app.open();
    await page.getByText(t('team.setup.completed'), { exact: true }).waitFor();
    await saveScreenshot('team-setup');

    await page.getByText(t('team.setup.organisation.title')).click();
    await page.getByRole('button', { name: t('common.save') }).click();
    await saveScreenshot('team-organisation-invalid');
  });
});

test('business details and branches', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/organisation');
  await saveScreenshot('team-organisation');

  await app.open('/branches');
  await page.getByText(t('team.branch.staffCount', { count: 1 })).waitFor();
  await saveScreenshot('team-branches');

  await page.getByRole('button', { name: t('team.branch.add') }).click();
  await page.getByLabel(t('team.branch.name')).fill('Kadıköy');
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByRole('alert').waitFor();
  await saveScreenshot('team-branch-duplicate');
});

test('users', async ({ app, api, page, organisation, t, saveScreenshot }) => {
  const fields = {
    name: 'Muhammed Abdurrahman Selahattin Karamustafaoğulları Yıldırım',
    phone: organisation.manager.phone.replace(/\d$/, '9'),
    role: 'staff' as const,
    branch_ids: [organisation.branches[0].id],
  };
  await api.post('/users', { body: { id: crypto.randomUUID(), fields } });
  await app.open('/users');
  await page.getByText(organisation.staff.name).click();
  await saveScreenshot('team-user');

  await page.getByRole('button', { name: t('team.user.deactivation.action') }).click();
  await saveScreenshot('team-user-deactivation');

  await page.getByRole('alertdialog').getByRole('button').first().click();
  await page.getByText(t('team.user.inactiveNotice')).waitFor();
  await saveScreenshot('team-user-inactive');

  await app.open('/users');
  await page.getByText(organisation.manager.name).waitFor();
  await saveScreenshot('team-users');

  await page.getByText(organisation.manager.name).click();
  await page.getByRole('radio', { name: t('common.roles.staff') }).click();
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByRole('alert').waitFor();
  await saveScreenshot('team-user-last-manager');
});

test('users without data', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/users');
  await page.getByPlaceholder(t('team.user.search')).fill('Zeki');
  await page.getByText(t('common.noResults.title')).waitFor();
  await saveScreenshot('team-users-no-results');

  await app.failRequests('/users');
  await page.reload();
  await page.getByText(t('common.loadFailed')).waitFor();
  await saveScreenshot('team-users-error');

  await app.goOffline();
  await page.getByRole('button', { name: t('team.user.add') }).click();
  await saveScreenshot('team-user-new-offline');
});

test('devices', async ({ app, page, organisation, t, saveScreenshot }) => {
  await app.open('/devices');
  await page.getByText(t('team.device.current')).waitFor();
  await saveScreenshot('team-devices');

  await page.getByRole('button', { name: organisation.staff.name }).click();
  await saveScreenshot('team-device-revocation');
});
