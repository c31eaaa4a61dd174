import {
  chooseFile,
  createBankAccount,
  otherStatementPath,
  ownStatementPath,
} from '../support/bank';
import { test } from '../support/screenshotFixtures';

/** The dev server's bank feed fails for this account. */
const UNAVAILABLE_IBAN = 'TR350001009999000000000503';

test('Bank movements', async ({ app, page, t, saveScreenshot }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).first().click();

  await app.open('/bank');
  await page.getByText('Gülşah Çetinkaya').waitFor();
  await saveScreenshot('bank-movements');
  await pressButton('Mert Şahinoğlu');
  await saveScreenshot('bank-movement');
  await pressButton(t('common.close'));

  await pressButton(t('bank.selection.start'));
  await pressButton(t('bank.selection.uninvoiced'));
  await saveScreenshot('bank-movements-selection');
  await pressButton(t('common.cancel'));

  await pressButton(t('bank.filters.bank'));
  await saveScreenshot('bank-movements-bank-filter');
  await page.getByRole('radio', { name: 'Garanti' }).click();
  await page.getByText('NERMİN TAŞKIRAN').waitFor();
  await app.goOffline();
  await saveScreenshot('bank-movements-offline');
  await app.goOnline();

  await app.open('/bank?transfer=only&uninvoiced=true');
  await saveScreenshot('bank-movements-no-results');
  await app.failRequests('/bank-movements');
  await app.open('/bank?transfer=hidden');
  await page.getByText(t('common.loadFailed')).waitFor();
  await saveScreenshot('bank-movements-error');
});

test('Bank accounts and QR codes', async ({ app, page, t, saveScreenshot }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).first().click();

  await app.open('/bank-accounts');
  await saveScreenshot('bank-accounts');
  await pressButton('Tahsilat hesabı');
  await saveScreenshot('bank-account');
  await pressButton(t('bank.qr.scan'));
  await pressButton('Sample bank code');
  await saveScreenshot('bank-qr-scan-rejected');
  await pressButton(t('common.close'));
  await pressButton(t('common.edit'));
  await saveScreenshot('bank-account-editor');

  await app.open();
  await pressButton(t('bank.qr.button'));
  await pressButton(t('bank.qr.next'));
  await saveScreenshot('bank-qr-iban');
  await pressButton(t('bank.qr.scan'));
  await pressButton('Sample bank code');
  await saveScreenshot('bank-qr-saved');
});

test.describe('Without sample data', () => {
  test.use({ organisationOptions: { branch_count: 3 } });

  test('First bank account', async ({ api, app, page, t, saveScreenshot }) => {
    const getButton = (name: string) => page.getByRole('button', { name });

    await app.open();
    await saveScreenshot('home-no-accounts');
    await page.getByRole('tab', { name: t('bank.tab') }).click();
    await saveScreenshot('bank-no-accounts');
    await getButton(t('bank.accounts.add')).click();
    await page.getByLabel('IBAN').fill('TR510006209999000000000003');
    await getButton(t('common.save')).click();
    await saveScreenshot('bank-account-editor-errors');

    await createBankAccount(api, 'Kapalıçarşı toptan satış ve kurumsal müşteri tahsilat hesabı');
    await app.open('/bank');
    await saveScreenshot('bank-movements-empty');
    await getButton(t('bank.statement.title')).click();
    await saveScreenshot('bank-statement');
    await chooseFile(getButton(t('bank.statement.choose')), otherStatementPath);
    await saveScreenshot('bank-statement-refused');
    await chooseFile(getButton(t('bank.statement.chooseAnother')), ownStatementPath);
    await saveScreenshot('bank-statement-imported');
    await getButton(t('bank.statement.showMovements')).click();
    await saveScreenshot('bank-movements-overdue');
  });

  test('Failed refresh', async ({ api, app, page, t, saveScreenshot }) => {
    await createBankAccount(api, 'Ana hesap', UNAVAILABLE_IBAN);
    await createBankAccount(api);
    await app.open();
    await page.getByRole('button', { name: t('common.refresh') }).click();
    await saveScreenshot('home-refresh-failed');
  });
});
