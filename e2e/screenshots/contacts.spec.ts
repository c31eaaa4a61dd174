import { randomUUID } from 'node:crypto';

import { test } from '../support/screenshotFixtures';

test('Contacts', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/contacts');
  await page.getByRole('button', { name: 'Altınbaşak' }).waitFor();
  await saveScreenshot('contacts-list');

  await page.getByRole('button', { name: 'Altınbaşak' }).click();
  await page.getByText('Sipariş avansı').waitFor();
  await saveScreenshot('contacts-account');

  await page.getByText('Sipariş avansı').click();
  await saveScreenshot('contacts-account-entry');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page
    .getByRole('button', { name: t('contacts.transaction.actions.payment'), exact: true })
    .click();
  await page.getByRole('button', { name: t('common.save') }).click();
  await saveScreenshot('contacts-transaction');
  await page.getByRole('button', { name: t('common.back') }).click();

  await page.getByRole('radio', { name: t('contacts.tabs.details') }).click();
  await saveScreenshot('contacts-details');

  await page.getByRole('button', { name: t('common.edit'), exact: true }).click();
  await saveScreenshot('contacts-editor');
});

test('A contact from a verification', async ({ app, api, page, t, saveScreenshot }) => {
  const { items } = await api.get('/verifications', { query: { search: 'derya' } });
  await app.open(`/verifications/${items[0]?.id}`);
  await page
    .getByRole('button', { name: t('contacts.verification.create') })
    .scrollIntoViewIfNeeded();
  await saveScreenshot('contacts-from-verification');
});

test.describe('A new shop', () => {
  test.use({ organisationOptions: {} });

  test('A long name and no entries', async ({ app, api, page, t, saveScreenshot }) => {
    const name = 'Anadolu Kuyumculuk Mücevherat Sanayi ve Dış Ticaret Ltd. Şti.';
    const { id } = await api.post('/contacts', {
      body: { id: randomUUID(), name, tax_id: '4540536920' },
    });
    await app.open(`/contacts/${id}`);
    await page.getByText(t('contacts.account.emptyTitle')).waitFor();
    await saveScreenshot('contacts-account-empty');

    await page.getByRole('radio', { name: t('contacts.tabs.details') }).click();
    await page.getByRole('button', { name: t('contacts.registration.check') }).click();
    await page.getByRole('alert').waitFor();
    await saveScreenshot('contacts-registration-failed');
  });

  test('Contacts without data', async ({ app, page, t, saveScreenshot }) => {
    await app.open('/contacts');
    await page.getByText(t('contacts.empty.title')).waitFor();
    await saveScreenshot('contacts-empty');

    await page.getByRole('searchbox').fill('Derya');
    await page.getByText(t('common.noResults.title')).waitFor();
    await saveScreenshot('contacts-no-results');

    await app.failRequests('/contacts');
    await page.getByRole('searchbox').fill('Deniz');
    await page.getByText(t('common.loadFailed')).waitFor();
    await saveScreenshot('contacts-error');

    await app.goOffline();
    await page.getByRole('button', { name: t('contacts.new') }).click();
    await saveScreenshot('contacts-new-offline');
  });
});
