import { fillDocument, getButton, selectOption } from '../support/documents';
import { test } from '../support/screenshotFixtures';

test('Document list and detail', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/documents');
  await page.getByText('Elif Uğurlu').waitFor();
  await saveScreenshot('documents-list');
  await getButton(page, t('documents.new')).click();
  await saveScreenshot('documents-menu');
  await getButton(page, t('common.close')).click();

  await page.getByRole('button', { name: 'Burak Işık' }).click();
  await page.getByText('Müşteri vazgeçti').waitFor();
  await saveScreenshot('documents-detail-cancelled');
  await getButton(page, t('common.back')).click();

  await page.getByRole('button', { name: 'Elif Uğurlu' }).click();
  await getButton(page, t('documents.sharePdf')).waitFor();
  await saveScreenshot('documents-detail');
  await getButton(page, t('documents.email.action')).click();
  await saveScreenshot('documents-email');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('documents.cancellation.action')).click();
  await saveScreenshot('documents-cancellation');
});

test('Invoice', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/documents/new');
  await getButton(page, t('documents.preview')).click();
  await saveScreenshot('documents-editor-errors');
  await fillDocument(page, t, t('documents.types.invoice.party'), 'Mert Şahinoğlu');
  await saveScreenshot('documents-editor');
  await page.getByLabel(t('documents.note'), { exact: true }).fill('dev-reject');
  await saveScreenshot('documents-editor-terms');

  await getButton(page, t('documents.preview')).click();
  await saveScreenshot('documents-preview');
  await page.getByRole('button', { name: t('documents.line.quantity') }).click();
  await saveScreenshot('documents-preview-quantity');
  await app.goOffline();
  await saveScreenshot('documents-preview-offline');
  await app.goOnline();

  await getButton(page, t('documents.types.invoice.issue')).click();
  await page.getByRole('alertdialog').waitFor();
  await saveScreenshot('documents-rule-warning');
  await getButton(page, t('common.continue')).click();
  await getButton(page, t('common.retry')).waitFor();
  await saveScreenshot('documents-detail-rejected');

  await app.open('/documents/failed');
  await page.getByText('Mert Şahinoğlu').waitFor();
  await saveScreenshot('documents-failed');
});

test('Mixed invoice with a timeout', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/documents/new');
  await fillDocument(page, t, t('documents.types.invoice.party'), 'Altınbaşak');
  await getButton(page, t('documents.line.add')).click();
  await selectOption(page, t('stock.product'), 'Külçe altın (995)');
  await page.getByLabel(t('documents.line.quantity')).last().fill('5');
  await page.getByLabel(t('documents.note'), { exact: true }).fill('dev-timeout');
  await getButton(page, t('documents.preview')).click();
  await saveScreenshot('documents-split');
  await getButton(page, t('documents.split.confirm')).click();

  await getButton(page, t('common.change')).click();
  await page.getByLabel(t('documents.referenceRate.label')).fill('6812');
  await saveScreenshot('documents-reference-rate');
  await getButton(page, t('documents.referenceRate.save')).click();
  await getButton(page, t('documents.types.invoice.issue')).click();
  await page.getByText(t('documents.number'), { exact: true }).waitFor();
  await saveScreenshot('documents-detail-timeout');
});

test('e-Expense voucher', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/documents/new?doc_type=e_expense');
  await fillDocument(page, t, t('documents.types.e_expense.party'));
  await selectOption(
    page,
    `${t('documents.sellerStatus')}: ${t('documents.withholdingKinds.none')}`,
    t('documents.withholdingKinds.scrap')
  );
  await getButton(page, t('documents.preview')).click();
  await saveScreenshot('documents-voucher-preview');
  await getButton(page, t('documents.types.e_expense.issue')).click();
  await getButton(page, t('auth.sendCode')).waitFor();
  await saveScreenshot('documents-seller-code');
});

test('Dispatch note', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/documents/new?doc_type=dispatch');
  await selectOption(page, t('documents.types.dispatch.party'), 'Altınbaşak');
  await selectOption(page, t('stock.product'), 'Çeyrek altın');
  await page.getByLabel(t('documents.line.quantity')).fill('40');
  const texts = [
    ['postalCode', '34110'],
    ['firstName', 'Ali'],
    ['lastName', 'Korkmaz'],
    ['nationalId', '10000000146'],
    ['plate', '34 kym 122'],
  ] as const;
  for (const [key, text] of texts)
    await page.getByLabel(t(`documents.shipment.${key}`), { exact: true }).fill(text);
  await saveScreenshot('documents-dispatch-editor');
  await getButton(page, t('documents.preview')).click();
  await saveScreenshot('documents-dispatch-preview');
});

test('Bulk invoice', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/bulk-invoices/new');
  await page.getByLabel(t('contacts.paymentMethod')).selectOption('transfer');
  const rows = [
    ['Gülşah Çetinkaya', '48000'],
    ['Zeynep Ağaoğlu', '18750'],
    // These two buyers are not verified, and the amounts require it.
    ['Marmara', '496300'],
    ['Altınbaşak', '512000'],
  ] as const;
  for (const [index, [contactName, amount]] of rows.entries()) {
    if (index > 0) await getButton(page, t('documents.bulk.addRow')).click();
    await selectOption(page, t('documents.bulk.buyer', { number: index + 1 }), contactName);
    await page.getByLabel(t('documents.line.amount')).last().fill(amount);
  }
  await page.getByRole('button', { name: t('stock.product') }).focus();
  await saveScreenshot('documents-bulk-editor');

  await getButton(page, t('documents.bulk.issue')).click();
  await getButton(page, t('documents.bulk.confirm')).click();
  await page.getByText(t('documents.bulk.progress', { issuedCount: 2, rowCount: 4 })).waitFor();
  await getButton(page, t('documents.bulk.retryAll')).waitFor();
  await saveScreenshot('documents-bulk-progress');
});

test.describe('A new shop', () => {
  test.use({ organisationOptions: {} });

  test('Documents without data', async ({ app, page, t, saveScreenshot }) => {
    await app.open('/documents');
    await page.getByText(t('documents.types.invoice.empty')).waitFor();
    await saveScreenshot('documents-empty');

    await app.failRequests('/documents');
    await page.getByRole('radio', { name: t('documents.types.dispatch.tab') }).click();
    await page.getByText(t('common.loadFailed')).waitFor();
    await saveScreenshot('documents-error');
  });

  test('The first invoice', async ({ app, page, t, saveScreenshot }) => {
    await app.open('/documents/new');
    await page.getByText(t('integrator.notConnected.message')).waitFor();
    await saveScreenshot('documents-editor-not-connected');
    await getButton(page, t('stock.product')).click();
    await saveScreenshot('documents-editor-no-products');
  });

  test('Mysoft', async ({ app, page, t, saveScreenshot }) => {
    await app.open('/integrations');
    await getButton(page, t('integrator.connect')).click();
    await page.getByLabel(t('integrator.clientId')).fill('ornek-kuyumculuk');
    await page.getByLabel(t('integrator.clientSecret')).fill('deneme');
    await saveScreenshot('documents-mysoft-key');
    await getButton(page, t('integrations.checkAndConnect')).click();
    await page.getByText(t('integrator.connectedAt')).scrollIntoViewIfNeeded();
    await saveScreenshot('documents-mysoft-connected');
  });
});
