import { randomUUID } from 'node:crypto';

import { pressButton, pressButtonContaining } from '../support/buttons';
import { test } from '../support/screenshotFixtures';

test.use({ organisationOptions: { branch_count: 3 } });

test.describe('A new business', () => {
  test.use({ organisationOptions: { is_new: true } });

  test('Set-up', async ({ app, page, t, saveScreenshot }) => {
    await app.open();
    await page.getByText(t('team.setup.completed'), { exact: true }).waitFor();
    await saveScreenshot('team-setup');

    await page.getByText(t('team.setup.organisation.title')).click();
    await pressButton(page, t('common.save'));
    await saveScreenshot('team-organisation-invalid');
  });
});

test('Business details and branches', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/organisation');
  await saveScreenshot('team-organisation');

  await app.open('/branches');
  await page.getByText(t('team.branch.staffCount', { count: 1 })).waitFor();
  await saveScreenshot('team-branches');

  await pressButton(page, t('team.branch.add'));
  await page.getByLabel(t('team.branch.name')).fill('Kadıköy');
  await pressButton(page, t('common.save'));
  await page.getByRole('alert').waitFor();
  await saveScreenshot('team-branch-duplicate');
});

test('Users', async ({ app, api, page, organisation, t, saveScreenshot }) => {
  const fields = {
    name: 'Muhammed Abdurrahman Selahattin Karamustafaoğulları Yıldırım',
    phone: organisation.manager.phone.replace(/\d$/, '9'),
    role: 'staff' as const,
    branch_ids: [organisation.branches[0].id],
  };
  await api.post('/users', { body: { id: randomUUID(), fields } });
  await app.open('/users');
  await page.getByText(organisation.staff.name).click();
  await saveScreenshot('team-user');

  await pressButton(page, t('team.user.deactivation.action'));
  await saveScreenshot('team-user-deactivation');

  await page.getByRole('alertdialog').getByRole('button').first().click();
  await page.getByText(t('team.user.inactiveNotice')).waitFor();
  await saveScreenshot('team-user-inactive');

  await pressButton(page, t('common.back'));
  await page.getByRole('status').waitFor({ state: 'hidden' });

  await saveScreenshot('team-users');

  await page.getByText(organisation.manager.name).click();
  await page.getByRole('radio', { name: t('common.roles.staff') }).click();
  await pressButton(page, t('common.save'));
  await page.getByRole('alert').waitFor();
  await saveScreenshot('team-user-last-manager');
});

test('Users without data', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/users');
  await page.getByPlaceholder(t('team.user.search')).fill('Zeki');
  await page.getByText(t('common.noResults.title')).waitFor();
  await saveScreenshot('team-users-no-results');

  await app.failRequests('/users');
  await page.reload();
  await page.getByText(t('common.loadFailed')).waitFor();
  await saveScreenshot('team-users-error');

  await app.goOffline();
  await pressButton(page, t('team.user.add'));
  await saveScreenshot('team-user-new-offline');
});

test('Devices', async ({ app, page, organisation, t, saveScreenshot }) => {
  await app.open('/devices');
  await page.getByText(t('team.device.current')).waitFor();
  await saveScreenshot('team-devices');

  await pressButtonContaining(page, organisation.staff.name);
  await saveScreenshot('team-device-revocation');
});
