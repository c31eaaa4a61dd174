import {
  chooseFile,
  createBankAccount,
  otherStatementPath,
  ownStatementPath,
} from '../support/bank';
import { getButton, pressButton, pressButtonContaining } from '../support/buttons';
import { test } from '../support/screenshotFixtures';

/** The dev server's bank feed fails for this account. */
const UNAVAILABLE_IBAN = 'TR350001009999000000000503';

test('Bank movements', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/bank');
  await page.getByText('Gülşah Çetinkaya').waitFor();
  await saveScreenshot('bank-movements');
  await pressButtonContaining(page, 'Mert Şahinoğlu');
  await saveScreenshot('bank-movement');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('bank.selection.start'));
  await pressButton(page, t('bank.selection.uninvoiced'));
  await saveScreenshot('bank-movements-selection');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, `${t('bank.filters.bank')}: ${t('common.all')}`);
  await saveScreenshot('bank-movements-bank-filter');
  await page.getByRole('radio', { name: 'Garanti' }).click();
  await page.getByText('Gülşah Çetinkaya').waitFor({ state: 'hidden' });
  await app.goOffline();
  await saveScreenshot('bank-movements-offline');
});

test('Bank movements without rows', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/bank?transfer=only&uninvoiced=true');
  await page.getByText(t('common.noResults.title')).waitFor();
  await saveScreenshot('bank-movements-no-results');

  await app.failRequests('/bank-movements');
  await page.getByRole('checkbox', { name: t('bank.movements.invoice.missing') }).click();
  await page.getByText(t('common.loadFailed')).waitFor();
  await saveScreenshot('bank-movements-error');
});

test('Bank accounts and QR codes', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/bank-accounts');
  await page.getByText('Tahsilat hesabı').waitFor();
  await saveScreenshot('bank-accounts');
  await pressButtonContaining(page, 'Tahsilat hesabı');
  await saveScreenshot('bank-account');
  await pressButton(page, t('bank.accounts.deletion.action'));
  await saveScreenshot('bank-account-deletion');
  await pressButton(page, t('common.cancel'));
  await pressButtonContaining(page, t('bank.qr.scan'));
  await pressButton(page, 'Sample bank code');
  await page.getByRole('alert').waitFor();
  await saveScreenshot('bank-qr-scan-rejected');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.edit'));
  await saveScreenshot('bank-account-editor');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await pressButtonContaining(page, 'Ana hesap');
  await pressButton(page, t('bank.qr.button'));
  await pressButton(page, t('bank.qr.next'));
  await page.getByRole('img', { name: t('bank.qr.ibanCode') }).waitFor();
  await saveScreenshot('bank-qr-iban');
  await pressButton(page, t('bank.qr.scan'));
  await pressButton(page, 'Sample bank code');
  await page.getByText('1/3').waitFor();
  await saveScreenshot('bank-qr-saved');
});

test.describe('Without sample data', () => {
  test.use({ organisationOptions: { branch_count: 3 } });

  test('First bank account', async ({ api, app, page, t, saveScreenshot }) => {
    await app.open();
    await getButton(page, t('bank.accounts.add')).waitFor();
    await saveScreenshot('home-no-accounts');
    await page.getByRole('tab', { name: t('bank.tab') }).click();
    await saveScreenshot('bank-no-accounts');
    await pressButton(page, t('bank.accounts.add'));
    await page.getByLabel('IBAN').fill('TR510006209999000000000003');
    await pressButton(page, t('common.save'));
    await saveScreenshot('bank-account-editor-errors');

    await createBankAccount(api, 'Kapalıçarşı toptan satış ve kurumsal müşteri tahsilat hesabı');
    await app.open('/bank');
    await getButton(page, t('bank.statement.title')).waitFor();
    await saveScreenshot('bank-movements-empty');
    await pressButton(page, t('bank.statement.title'));
    await saveScreenshot('bank-statement');
    await chooseFile(getButton(page, t('bank.statement.choose')), otherStatementPath);
    await page.getByText(t('bank.statement.failed')).waitFor();
    await saveScreenshot('bank-statement-refused');
    await chooseFile(getButton(page, t('bank.statement.chooseAnother')), ownStatementPath);
    await page.getByText(t('bank.statement.imported')).waitFor();
    await saveScreenshot('bank-statement-imported');
    await pressButton(page, t('bank.statement.showMovements'));
    await page.getByText('SEÇİL DENEYSEL').waitFor();
    await saveScreenshot('bank-movements-overdue');
  });

  test('Failed refresh', async ({ api, app, page, t, saveScreenshot }) => {
    await createBankAccount(api, 'Ana hesap', UNAVAILABLE_IBAN);
    await createBankAccount(api);
    await app.open();
    await pressButton(page, t('common.refresh'));
    await page.getByText(t('bank.refresh.accountFailed'), { exact: true }).waitFor();
    await saveScreenshot('home-refresh-failed');
    await page.getByRole('tab', { name: t('bank.tab') }).click();
    await saveScreenshot('bank-movements-refresh-failed');
  });
});
