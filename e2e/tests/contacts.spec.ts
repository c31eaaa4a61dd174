import { createContact } from '../support/contacts';
import { expect, test } from '../support/fixtures';

test('a contact that staff add appears in the list', async ({ app, page, organisation }) => {
  await app.open('/contacts', organisation.staff);

  await page.getByRole('button', { name: 'New contact' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Burak Işık');
  await page.getByRole('textbox', { name: 'Tax ID' }).fill('10000000146');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('heading', { name: 'Burak Işık' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Burak Işık' })).toBeVisible();
});

test('a contact is found by a search without Turkish letters', async ({ api, app, page }) => {
  await createContact(api, 'Burak Işık');
  await createContact(api, 'Ege Altın A.Ş.', '6271036106');
  await app.open('/contacts');

  await page.getByRole('searchbox').fill('isik');

  await expect(page.getByRole('button', { name: /Burak|Ege/ })).toHaveText([/Burak Işık/]);
});

test('a collection appears in the account and its balance', async ({ app, api, page }) => {
  const { id } = await createContact(api, 'Burak Işık');
  await app.open(`/contacts/${id}`);

  await page.getByRole('button', { name: 'Collect' }).click();
  await page.getByLabel('Amount').fill('1.234,56');
  await page.getByLabel('Payment method').selectOption({ label: 'Cash' });
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Collection' })).toContainText('₺1,234.56');
  await expect(page.getByText('You owe', { exact: true })).toBeVisible();
});

test.describe('in the sample shop', () => {
  test.use({ organisationOptions: { seed: true } });

  test('one tap creates a contact from a verification', async ({ app, api, page }) => {
    const { items } = await api.get('/verifications', { query: { search: 'derya' } });
    await app.open(`/verifications/${items[0]?.id}`);

    await page.getByRole('button', { name: 'Create contact' }).click();

    await expect(page).toHaveURL(/\/contacts\//);
    await expect(page.getByRole('heading', { name: 'Derya Karagöz' })).toBeVisible();
  });

  test('an invoice in the account opens its document', async ({ app, page }) => {
    await app.open('/contacts');

    await page.getByRole('button', { name: 'Altınbaşak' }).click();
    await page
      .getByRole('button', { name: /^Invoice/ })
      .first()
      .click();
    await page.getByRole('button', { name: 'Open document' }).click();

    await expect(page).toHaveURL(/\/documents\/[\da-f-]{36}/);
  });

  test('a new invoice from a contact has that buyer', async ({ app, page }) => {
    await app.open('/contacts');

    await page.getByRole('button', { name: 'Burak Işık' }).click();
    await page.getByRole('button', { name: 'New invoice' }).click();

    await expect(page.getByRole('button', { name: 'Buyer: Burak Işık' })).toBeVisible();
  });

  test('the registration check reports a registered company', async ({ app, api, page }) => {
    const { id } = await createContact(api, 'Ege Altın A.Ş.', '6271036106');
    await app.open(`/contacts/${id}`);

    await page.getByRole('radio', { name: 'Details' }).click();
    await page.getByRole('button', { name: 'Query e-invoice registration' }).click();

    await expect(page.getByText('Registered for e-invoice', { exact: true })).toBeVisible();
  });
});
