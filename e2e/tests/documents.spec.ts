import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { App } from '../support/App';
import { getButton } from '../support/buttons';
import { createContact } from '../support/contacts';
import { expect, test } from '../support/fixtures';
import { selectSheetOption } from '../support/options';
import { verifyPhone } from '../support/sms';
import { generateCustomerPhone, Wizard } from '../support/Wizard';

const BUYER = 'Derya Aksoy';

test.beforeEach(async ({ api }) => {
  await api.put('/integrations/einvoice', { body: { client_id: 'shop', client_secret: 'deneme' } });
  await api.post('/products/starter-catalogue');
  await createContact(api, BUYER);
});

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Enters 10 g of a 22-karat bracelet at 2,000, paid by card. */
async function fillDocument(page: Page) {
  await page.getByRole('button', { name: /^(Buyer|Seller)$/ }).click();
  await selectSheetOption(page, BUYER);
  await getButton(page, 'Product').click();
  await selectSheetOption(page, '22 ayar bilezik');
  await page.getByLabel('Quantity').fill('10');
  await page.getByLabel('Unit price').fill('2000');
  await page.getByLabel('Payment method').selectOption({ label: 'Card' });
}

async function issueInvoice(page: Page) {
  await getButton(page, 'Preview').click();
  await getButton(page, 'Issue invoice').click();
}

test.describe("with the day's exchange price", () => {
  test.beforeEach(async ({ api }) => {
    await api.put('/rates/reference', { body: { metal: 'gold', rate: '2100' } });
  });

  test('acceptance check 7: cancelling a rule warning leaves no document', async ({
    api,
    app,
    page,
  }) => {
    await api.post('/rules', {
      body: { id: randomUUID(), party_name: BUYER, warning: 'Call before invoicing' },
    });
    await app.open('/documents/new');
    await fillDocument(page);

    await issueInvoice(page);
    await expect(page.getByRole('alertdialog')).toContainText('Call before invoicing');
    await getButton(page, 'Cancel').click();

    await expect(getButton(page, 'Issue invoice')).toBeEnabled();
    expect((await api.get('/documents')).items).toEqual([]);
  });

  test('acceptance check 8: the automatic type is e-Archive for an unregistered buyer', async ({
    api,
    app,
    page,
  }) => {
    await app.open('/documents/new');
    await fillDocument(page);
    await page.getByRole('radio', { name: 'Automatic' }).click();

    await issueInvoice(page);

    await expect(getVisibleText(page, 'Issued')).toBeVisible();
    await expect(getVisibleText(page, 'e-Archive')).toBeVisible();
    expect((await api.get('/documents')).items).toMatchObject([
      { status: 'issued', series_kind: 'e_archive' },
    ]);
  });

  test('acceptance check 9: in price mode, 12 g at 2,000 totals 24,000', async ({ app, page }) => {
    await app.open('/documents/new');
    await fillDocument(page);
    await getButton(page, 'Preview').click();

    await getButton(page, 'Quantity: 10.00 g').click();
    await page.getByRole('radio', { name: 'Price changes' }).click();
    await page.getByRole('textbox', { name: 'Quantity' }).fill('12');

    await expect(getVisibleText(page, 'Total').locator('..')).toContainText('₺24,000.00');
  });

  test('acceptance check 12: a series added inline numbers the invoice', async ({
    api,
    app,
    organisation,
    page,
  }) => {
    await api.post('/series', {
      body: {
        id: randomUUID(),
        kind: 'e_archive',
        prefix: 'KPC',
        default_for_branch_ids: [organisation.branches[0].id],
      },
    });
    await app.open('/documents/new');
    await fillDocument(page);

    await page.getByRole('radio', { name: 'Other' }).click();
    await getButton(page, 'Add series').click();
    await page.getByRole('textbox', { name: 'Series code' }).fill('B');
    await getButton(page, 'Save and select').click();
    await expect(page.getByLabel('Other series').locator('option:checked')).toHaveText('B00');
    await issueInvoice(page);

    await expect(getVisibleText(page, /^B0020\d{2}000000001$/)).toBeVisible();
  });

  test('Retry after a rejection ends in one issued invoice', async ({ api, app, page }) => {
    await app.open('/documents/new');
    await fillDocument(page);
    await page.getByLabel('Note').fill('dev-reject');
    await issueInvoice(page);

    await getButton(page, 'Retry').click();

    await expect(getVisibleText(page, 'Issued')).toBeVisible();
    expect((await api.get('/documents')).items).toHaveLength(1);
  });

  test('a saved draft is reopened from the list and issued', async ({ app, page }) => {
    await app.open('/documents');
    await getButton(page, 'New invoice').click();
    await fillDocument(page);
    await getButton(page, 'Save draft').click();

    await page.getByRole('button', { name: /Derya Aksoy.*Draft/ }).click();
    await issueInvoice(page);
    await getButton(page, 'Share PDF').waitFor();
    await getButton(page, 'Back').click();

    await expect(page.getByRole('button', { name: BUYER })).toContainText('Issued');
  });
});

test("the day's first invoice asks for the exchange price", async ({ app, organisation, page }) => {
  await app.open('/documents/new', organisation.staff);
  await fillDocument(page);
  await issueInvoice(page);

  await page.getByLabel('Closing price per pure gram').fill('2100');
  await getButton(page, 'Save and continue').click();

  await expect(getVisibleText(page, 'Issued')).toBeVisible();
  await expect(getVisibleText(page, '₺127.33')).toBeVisible();
});

test("an e-expense voucher is issued with the seller's code", async ({ app, page }) => {
  await app.open('/documents/new?doc_type=e_expense');
  await fillDocument(page);
  await getButton(page, 'Preview').click();
  await getButton(page, 'Confirm by SMS and issue').click();

  await verifyPhone(page, generateCustomerPhone());

  await expect(getVisibleText(page, 'Issued')).toBeVisible();
});

test.describe('legal limits', () => {
  test.beforeEach(async ({ api }) => {
    await api.put('/rates/reference', { body: { metal: 'gold', rate: '2100' } });
  });

  async function issueSale(app: App, quantity: string, paymentMethod = 'Card') {
    await app.open('/documents/new');
    await fillDocument(app.page);
    await app.page.getByLabel('Quantity').fill(quantity);
    await app.page.getByLabel('Payment method').selectOption({ label: paymentMethod });
    await issueInvoice(app.page);
  }

  test('two sales that together cross the threshold need a verification', async ({ app, page }) => {
    const wizard = new Wizard(page);
    await issueSale(app, '170');
    await expect(getVisibleText(page, 'Issued')).toBeVisible();

    await issueSale(app, '20');
    await expect(page.getByRole('alertdialog')).toContainText('₺380,000.00');
    await getButton(page, 'Verify now').click();
    await wizard.typeIdentity();
    await wizard.pressNext();
    await wizard.completeRemainingSteps();
    await getButton(page, 'Issue invoice').click();

    await expect(getVisibleText(page, 'Issued')).toBeVisible();
  });

  test('cash above the limit is issued after a confirmation', async ({ app, page }) => {
    await issueSale(app, '20', 'Cash');

    await getButton(page, 'Issue anyway').click();

    await expect(getVisibleText(page, 'Issued')).toBeVisible();
  });
});
