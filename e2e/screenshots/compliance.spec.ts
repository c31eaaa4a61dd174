import { randomUUID } from 'node:crypto';

import { test } from '../support/screenshotFixtures';

test('company identification', async ({ api, app, page, t, saveScreenshot }) => {
  const { id } = await api.post('/contacts', {
    body: { id: randomUUID(), name: 'Işıltı Mücevherat A.Ş.', tax_id: '1234567890' },
  });
  await api.post('/contacts/{id}/beneficial-owners', {
    path: { id },
    body: {
      id: randomUUID(),
      name: 'Gülşah Çetinkaya',
      national_id: '10000000146',
      share_percent: '60',
    },
  });
  await app.open(`/contacts/${id}`);
  await page.getByRole('radio', { name: t('contacts.tabs.details') }).click();
  await page.getByRole('button', { name: t('compliance.chooseRecord') }).click();
  await saveScreenshot('compliance-representative');
  await page.getByRole('radio', { name: 'Ayşe Yıldırım' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: t('compliance.owners.add') }).scrollIntoViewIfNeeded();
  await saveScreenshot('compliance-company');
  await page.getByRole('button', { name: t('compliance.owners.add') }).click();
  await saveScreenshot('compliance-owner');
});

test.describe(() => {
  test.use({ organisationOptions: { branch_count: 1 } });

  test('legal settings', async ({ api, app, page, t, saveScreenshot }) => {
    await api.put('/legal-settings/{name}/{effective_from}', {
      path: { name: 'cash_limit', effective_from: '2099-01-01' },
      body: { value: '45000' },
    });
    await app.open('/legal-settings');
    await saveScreenshot('compliance-settings');
    await page
      .getByRole('button', { name: t('common.change') })
      .first()
      .click();
    await saveScreenshot('compliance-setting-editor');
  });
});
