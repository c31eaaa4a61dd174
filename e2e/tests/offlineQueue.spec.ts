import type { App } from '../support/App';
import { apiUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getLocks } from '../support/verifications';
import { Wizard } from '../support/Wizard';

async function saveOffline(app: App): Promise<void> {
  const wizard = new Wizard(app.page);
  await app.openAndPrefetch('/verifications', '/kyc-form');
  await app.page.getByText('No verifications yet').waitFor();
  await app.goOffline();
  await wizard.getButton('verifications.empty.action').click();
  await wizard.scanSpecimen();
  await wizard.pressNext();
  await wizard.enterDetails();
  await expect(app.page.getByText('Needs connection')).toBeVisible();
  await wizard.skipPhone();
  await wizard.signForm();
  await wizard.getButton('common.save').click();
  await expect(getLocks(app.page)).toHaveAccessibleName(/Waiting to be sent/);
  // The browser's address follows the screen asynchronously, and a reload opens that address.
  await expect(app.page).not.toHaveURL(/\/new/);
}

test('acceptance check 11: a record saved offline survives a restart and syncs', async ({
  app,
  page,
  api,
}) => {
  await saveOffline(app);
  await page.reload();
  await expect(page.getByText('1 verification will be sent').last()).toBeVisible();

  await app.goOnline();

  await expect(getLocks(page)).toHaveAccessibleName('Seal of Pınar Altıntaş: Incomplete');
  expect((await api.get('/verifications')).items).toMatchObject([{ missing: ['phone'] }]);
});

test('a lost response and a restart during sync give one record', async ({ app, page, api }) => {
  await saveOffline(app);
  await page.route(`${apiUrl}/verifications`, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  const lostResponse = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/verifications')
  );
  await app.goOnline();
  await lostResponse;

  await page.unrouteAll();
  await page.reload();

  await expect(getLocks(page)).toHaveAccessibleName(/Incomplete/);
  expect((await api.get('/verifications')).items).toHaveLength(1);
});
