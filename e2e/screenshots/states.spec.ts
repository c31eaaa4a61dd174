import { randomUUID } from 'node:crypto';

import { pressButton } from '../support/buttons';
import { apiUrl } from '../support/environment';
import { test } from '../support/screenshotFixtures';
import { Wizard } from '../support/Wizard';

test.use({ organisationOptions: { branch_count: 3 } });

test('a list that is loading, failed or offline', async ({ app, page, t, saveScreenshot }) => {
  // The handler never answers, so the request stays pending.
  await page.route(`${apiUrl}/verifications?*`, () => undefined);
  await app.open('/verifications');
  await saveScreenshot('verifications-loading');

  await app.failRequests('/verifications');
  await page.getByRole('radio', { name: t('verifications.filters.draft') }).click();
  await page.getByText(t('common.loadFailed')).waitFor();
  await saveScreenshot('verifications-error');

  await app.goOffline();
  await page.getByRole('radio', { name: t('verifications.filters.sealed') }).click();
  await page.getByText(t('common.offline.message')).waitFor();
  await saveScreenshot('verifications-offline');
});

test('a record that is loading or missing', async ({ app, page, t, saveScreenshot }) => {
  const path = `/verifications/${randomUUID()}`;
  await page.route(apiUrl + path, () => undefined);
  await app.open(path);
  await saveScreenshot('verifications-detail-loading');

  await page.unroute(apiUrl + path);
  await page.reload();
  await page.getByText(t('common.errors.not_found')).waitFor();
  await saveScreenshot('verifications-detail-missing');
});

test('an unknown link', async ({ app, saveScreenshot }) => {
  await app.open('/no-such-screen');
  await saveScreenshot('not-found');
});

test('a queued record that is then rejected', async ({ app, page, t, saveScreenshot }) => {
  const wizard = new Wizard(page, t);
  await app.open('/verifications');
  await wizard.getButton('verifications.empty.action').click();
  await wizard.typeIdentity();
  await app.goOffline();
  await wizard.pressNext();
  await wizard.skipRemainingSteps();
  await page.getByText(t('wizard.savedOffline')).waitFor();
  await saveScreenshot('verifications-queued');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await pressButton(page, /^Gülşah Çetinkaya/);
  await saveScreenshot('verifications-queued-record');

  await page.context().route(`${apiUrl}/verifications`, (route) =>
    route.fulfill({
      status: 403,
      contentType: 'application/problem+json',
      json: { title: 'Forbidden', status: 403, code: 'card_expired' },
    })
  );
  await app.goOnline();
  await wizard.getButton('verifications.queued.correct').waitFor();
  await saveScreenshot('verifications-rejected-record');
  await pressButton(page, t('common.close'));
  await page.getByRole('tab', { name: t('home.tab') }).click();
  await page.getByText(t('verifications.home.rejectedHint')).scrollIntoViewIfNeeded();
  await saveScreenshot('home-rejected-record');
});

test('a 60-character name', async ({ app, page, t, saveScreenshot }) => {
  const wizard = new Wizard(page, t);
  await app.open('/verifications/new');
  await wizard.typeIdentity({
    first_name: 'Muhammed Abdurrahman Selahattin',
    last_name: 'Karamustafaoğulları Özyıldız',
  });
  await wizard.pressNext();
  await wizard.enterDetails();
  await wizard.verifyPhone();
  await page.getByRole('checkbox').waitFor();
  await saveScreenshot('long-name-form');
  await wizard.signForm();
  await wizard.getButton('common.save').click();
  const rowButtons = page.getByRole('button', { name: t('verifications.statuses.pending_seal') });
  await rowButtons.last().click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await saveScreenshot('long-name-list');
  await wizard.getButton('verifications.openRecord').click();
  await wizard.getButton('verifications.seal.action').waitFor();
  await saveScreenshot('long-name-detail');
  await page.getByRole('button', { name: t('contacts.verification.create') }).click();
  await page.getByText(t('contacts.account.emptyTitle')).waitFor();
  await saveScreenshot('long-name-contact');
});
