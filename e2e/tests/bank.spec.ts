import {
  chooseFile,
  createBankAccount,
  otherStatementPath,
  ownStatementPath,
} from '../support/bank';
import { expect, test } from '../support/fixtures';

/** The offline cache is written at most once a second. */
const CACHE_WRITE_TIMEOUT_MS = 3000;

test('a new account appears on Home and Refresh fills it', async ({ app, page }) => {
  await app.open();

  await page.getByRole('button', { name: 'Add bank account' }).click();
  await page.getByLabel('IBAN').fill('tr50 0006 2099 9900 0000 0000 03');
  await page.getByLabel('Account name').fill('Ana hesap');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('heading', { name: 'Ana hesap' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Refresh' }).click();

  await expect(page.getByRole('button', { name: 'Garanti BBVA · Ana hesap' })).toContainText(
    '₺1,311,733.24'
  );
});

test('an imported statement fills the movement list', async ({ api, app, page }) => {
  const account = await createBankAccount(api);
  await app.open('/bank');

  await page.getByRole('button', { name: 'Import statement' }).click();
  await chooseFile(page.getByRole('button', { name: 'Choose file' }), ownStatementPath);
  await page.getByRole('button', { name: 'Show movements' }).click();

  await expect(page.getByRole('button', { name: `Remove filter: ${account.name}` })).toBeVisible();
  await expect(page.getByRole('button', { name: 'IRMAK TEMSİLİ' })).toHaveCount(2);
});

test('the statement of another account is refused', async ({ api, app, page }) => {
  const account = await createBankAccount(api);
  await app.open(`/bank-accounts/${account.id}/statement`);

  await chooseFile(page.getByRole('button', { name: 'Choose file' }), otherStatementPath);

  await expect(page.getByText('another account, whose IBAN ends in 0001')).toBeVisible();
});

test('a picture of the IBAN code scans back into its account', async ({ api, app, page }) => {
  const account = await createBankAccount(api);
  await app.open(`/bank-accounts/${account.id}/qr`);
  const buffer = await page.getByRole('img', { name: 'IBAN QR' }).screenshot();

  await page.getByRole('button', { name: 'Scan bank QR' }).click();
  await chooseFile(page.getByRole('button', { name: 'From gallery' }), {
    name: 'code.png',
    mimeType: 'image/png',
    buffer,
  });

  await page.getByRole('img', { name: 'Bank QR' }).waitFor();
  const { items } = await api.get('/bank-accounts');
  expect(items[0]?.qr_codes).toMatchObject([{ payload: account.iban }]);
});

test.describe('with the sample shop', () => {
  test.use({ organisationOptions: { seed: true } });

  test('tapping an account card filters the movements', async ({ app, page }) => {
    await app.open('/bank');
    const card = page.getByRole('checkbox', { name: 'Tahsilat hesabı' });

    await card.click();

    await expect(card).toBeChecked();
    await expect(page.getByRole('button', { name: '₺' })).toHaveCount(3);
  });

  test('the QR screen pages from the bank code to the IBAN code', async ({ app, page }) => {
    await app.open();
    await page.getByRole('button', { name: 'QR', exact: true }).first().click();
    await expect(page.getByRole('img', { name: 'Bank QR' })).toBeInViewport();

    await page.getByRole('button', { name: 'Next code' }).click();

    await expect(page.getByRole('img', { name: 'IBAN QR' })).toBeInViewport({ ratio: 1 });
  });

  test('the uninvoiced row of Home replaces an earlier account filter', async ({ app, page }) => {
    await app.open();
    await page.getByRole('button', { name: 'Movements' }).first().click();
    await page.getByRole('button', { name: 'Remove filter: Ana hesap' }).waitFor();
    await page.getByRole('tab', { name: 'Home' }).click();

    await page.getByRole('button', { name: 'payments have no invoice' }).click();

    await expect(page.getByRole('checkbox', { name: 'No invoice' })).toBeChecked();
    await expect(page.getByRole('button', { name: 'NERMİN TAŞKIRAN' })).toBeVisible();
  });

  test('movements stay readable offline after a restart', async ({ app, page }) => {
    await app.open('/bank');
    const row = page.getByRole('button', { name: 'Gülşah Çetinkaya' });
    await row.waitFor();
    // A timer in the page fires after the cache's shorter one, however busy the machine is.
    await page.evaluate(
      (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
      CACHE_WRITE_TIMEOUT_MS
    );

    await app.goOffline();
    await page.reload();

    await expect(row).toBeVisible();
  });
});
