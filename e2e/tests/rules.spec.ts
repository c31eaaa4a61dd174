import { randomUUID } from 'node:crypto';

import { createContact } from '../support/contacts';
import { expect, test } from '../support/fixtures';
import { selectSheetOption } from '../support/options';

test('a rule for a picked contact holds its tax ID', async ({ app, api, page }) => {
  const contact = await createContact(api, 'Burak Işık');
  await app.open('/rules');

  await page.getByRole('button', { name: 'New rule' }).first().click();
  await page.getByLabel('Warning message').fill('Ask the manager.');
  await page.getByRole('button', { name: 'Select a contact' }).click();
  await selectSheetOption(page, contact.name);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Ask the manager.' }).waitFor();

  expect((await api.get('/rules')).items).toMatchObject([{ party_tax_id: contact.tax_id }]);
});

test('a deleted rule leaves the list', async ({ app, api, page }) => {
  await api.post('/rules', {
    body: { id: randomUUID(), match_text: 'kapora', warning: 'Deposit' },
  });
  await app.open('/rules');

  await page.getByRole('button', { name: 'kapora' }).click();
  await page.getByRole('button', { name: 'Delete rule' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('heading', { name: 'No rules yet' })).toBeVisible();
});
