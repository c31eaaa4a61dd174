import { getButton, pressButton, pressButtonContaining } from '../support/buttons';
import { fillDocument, selectOption } from '../support/documents';
import { test } from '../support/screenshotFixtures';

// The shop has three branches, and its staff member works in the first.

test('Home and Menu', async ({ app, organisation, page, t, saveScreenshot }) => {
  await app.open('/', organisation.staff);
  await page.getByText('Ana hesap').waitFor();
  await saveScreenshot('staff-home');
  await page.getByRole('tab', { name: t('menu.title') }).click();
  await saveScreenshot('staff-menu');

  await app.open('/integrations', organisation.staff);
  await page.getByText(t('common.errors.manager_required')).first().waitFor();
  await saveScreenshot('staff-forbidden');
});

test('Documents', async ({ app, organisation, page, t, saveScreenshot }) => {
  await app.open('/documents', organisation.staff);
  await page.getByText('Elif Uğurlu').waitFor();
  await saveScreenshot('staff-documents');

  await app.open('/documents/new', organisation.staff);
  await saveScreenshot('staff-invoice-editor');
  await fillDocument(page, t, t('documents.types.invoice.party'));
  await pressButton(page, t('documents.preview'));
  await saveScreenshot('staff-invoice-preview');
  await pressButton(page, t('documents.types.invoice.issue'));
  await getButton(page, t('documents.sharePdf')).waitFor();
  await saveScreenshot('staff-invoice-issued');

  await app.open('/bulk-invoices/new', organisation.staff);
  await saveScreenshot('staff-bulk-invoice');
});

test('Stock', async ({ app, organisation, page, t, saveScreenshot }) => {
  await app.open('/products', organisation.staff);
  await saveScreenshot('staff-products');
  await pressButtonContaining(page, 'Çeyrek altın');
  await page.getByText(t('stock.moves.titles.document.out'), { exact: true }).waitFor();
  await saveScreenshot('staff-product');

  await app.open('/bulk-stock', organisation.staff);
  await selectOption(page, t('stock.bulk.addRow'), 'Çeyrek altın');
  await page.getByRole('group').getByRole('textbox').fill('5');
  await saveScreenshot('staff-bulk-stock');
});

test('Bank', async ({ app, organisation, page, t, saveScreenshot }) => {
  await app.open('/bank', organisation.staff);
  await page.getByText('Gülşah Çetinkaya').waitFor();
  await saveScreenshot('staff-bank-movements');
  await pressButtonContaining(page, 'Gülşah Çetinkaya');
  await saveScreenshot('staff-bank-movement');

  await app.open('/bank-accounts', organisation.staff);
  await saveScreenshot('staff-bank-accounts');
  await pressButtonContaining(page, 'Ana hesap');
  await saveScreenshot('staff-bank-account');
  await pressButton(page, t('bank.qr.button'));
  await saveScreenshot('staff-bank-qr');
});

test('Contacts', async ({ app, organisation, page, t, saveScreenshot }) => {
  await app.open('/contacts', organisation.staff);
  await saveScreenshot('staff-contacts');
  await pressButtonContaining(page, 'Altınbaşak');
  await getButton(page, t('contacts.transaction.actions.payment')).waitFor();
  await saveScreenshot('staff-contact-account');
  await pressButton(page, t('contacts.transaction.actions.payment'));
  await saveScreenshot('staff-contact-transaction');
  await page.goBack();
  await page.getByRole('radio', { name: t('contacts.tabs.details') }).click();
  await getButton(page, t('contacts.registration.check')).scrollIntoViewIfNeeded();
  await saveScreenshot('staff-contact-details');
});

test.describe('A new shop', () => {
  test.use({ organisationOptions: {} });

  test('Nothing is set up', async ({ app, organisation, page, t, saveScreenshot }) => {
    await app.open('/', organisation.staff);
    await saveScreenshot('staff-home-empty');
    await page.getByRole('tab', { name: t('bank.tab') }).click();
    await page.getByText(t('bank.accounts.empty.staff')).waitFor();
    await saveScreenshot('staff-bank-no-accounts');
  });
});
