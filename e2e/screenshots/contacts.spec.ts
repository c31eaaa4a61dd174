import { randomUUID } from 'node:crypto';

import { getButton, pressButton, pressButtonContaining } from '../support/buttons';
import { test } from '../support/screenshotFixtures';

test('Current account', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/contacts');
  await page.getByRole('button', { name: 'Altınbaşak' }).waitFor();
  await saveScreenshot('contacts-list');

  await pressButtonContaining(page, 'Altınbaşak');
  await page.getByText('Sipariş avansı').waitFor();
  await saveScreenshot('contacts-account');

  await page.getByText('Sipariş avansı').click();
  await saveScreenshot('contacts-account-entry');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('contacts.transaction.actions.payment'));
  await pressButton(page, t('common.save'));
  await saveScreenshot('contacts-transaction-errors');
  await page.getByRole('radio', { name: t('contacts.entryKinds.collection') }).click();
  await page.getByLabel(t('contacts.transaction.amount')).fill('45000');
  await page.getByLabel(t('contacts.transaction.amount')).blur();
  await page.getByLabel(t('contacts.paymentMethod')).selectOption('cash');
  await saveScreenshot('contacts-transaction');
  await pressButton(page, t('common.save'));
  await page.getByRole('alertdialog').waitFor();
  await saveScreenshot('contacts-transaction-cash-limit');
  await pressButton(page, t('compliance.cashLimit.saveAction'));

  await pressButtonContaining(page, t('contacts.paymentMethods.cash'));
  await pressButton(page, t('contacts.account.reverse'));
  await pressButton(page, t('contacts.account.reverseConfirm'));
  await page
    .getByText(t('contacts.account.reversalOf', { kind: t('contacts.entryKinds.collection') }))
    .waitFor();
  await saveScreenshot('contacts-account-reversal');
});

test('Contact details', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/contacts');
  await pressButtonContaining(page, 'Altınbaşak');

  await page.getByRole('radio', { name: t('contacts.tabs.details') }).click();
  await saveScreenshot('contacts-details');

  await pressButton(page, t('common.edit'));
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
    await pressButton(page, t('contacts.registration.check'));
    await page.getByRole('alert').waitFor();
    await getButton(page, t('contacts.deletion.action')).scrollIntoViewIfNeeded();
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
    await pressButton(page, t('contacts.new'));
    await saveScreenshot('contacts-new-offline');
  });
});
