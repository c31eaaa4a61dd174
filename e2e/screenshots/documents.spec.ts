import { getButton, pressButton, pressButtonContaining } from '../support/buttons';
import { fillDocument, selectOption } from '../support/documents';
import { apiUrl } from '../support/environment';
import { test } from '../support/screenshotFixtures';

test('Document list and detail', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/documents');
  await page.getByText('Elif Uğurlu').waitFor();
  await saveScreenshot('documents-list');
  await pressButton(page, t('documents.new'));
  await saveScreenshot('documents-menu');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.branchChip', { name: 'Kapalıçarşı' }));
  await saveScreenshot('documents-branches');
  await pressButton(page, t('common.close'));

  await pressButtonContaining(page, 'Ayşe Yıldırım');
  await getButton(page, `${t('documents.types.invoice.party')}: Ayşe Yıldırım`).waitFor();
  await saveScreenshot('documents-draft');
  await pressButton(page, t('common.close'));

  await pressButtonContaining(page, 'Burak Işık');
  await page.getByText('Müşteri vazgeçti').waitFor();
  await saveScreenshot('documents-detail-cancelled');
  await pressButton(page, t('common.back'));

  await pressButtonContaining(page, 'Elif Uğurlu');
  await getButton(page, t('documents.sharePdf')).waitFor();
  await saveScreenshot('documents-detail');
  await pressButton(page, t('documents.email.action'));
  await saveScreenshot('documents-email');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('documents.cancellation.action'));
  await saveScreenshot('documents-cancellation');
});

test('Invoice', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/documents/new');
  await pressButton(page, t('documents.preview'));
  await saveScreenshot('documents-editor-errors');
  await fillDocument(page, t, t('documents.types.invoice.party'), 'Mert Şahinoğlu');
  await page.getByLabel(t('documents.line.unitPrice')).blur();
  await saveScreenshot('documents-editor');
  await page.getByLabel(t('documents.note'), { exact: true }).fill('dev-reject');
  await saveScreenshot('documents-editor-terms');

  await pressButton(page, t('documents.preview'));
  await saveScreenshot('documents-preview');
  await pressButtonContaining(page, t('documents.line.quantity'));
  await saveScreenshot('documents-preview-quantity');
  await app.goOffline();
  await saveScreenshot('documents-preview-offline');
  await app.goOnline();

  await pressButton(page, t('documents.types.invoice.issue'));
  await page.getByRole('alertdialog').waitFor();
  await saveScreenshot('documents-rule-warning');
  await pressButton(page, t('common.continue'));
  await getButton(page, t('common.retry')).waitFor();
  await saveScreenshot('documents-detail-rejected');

  await pressButton(page, t('common.back'));
  await page.getByRole('tab', { name: t('documents.title') }).click();
  await getButton(page, t('documents.failed.review')).waitFor();
  await saveScreenshot('documents-list-failure');
  await pressButton(page, t('documents.failed.review'));
  await page.getByRole('button', { name: 'Mert Şahinoğlu' }).waitFor();
  await saveScreenshot('documents-failed');
  await selectOption(page, t('common.branchChip', { name: 'Kapalıçarşı' }), 'Kadıköy');
  await page.getByText(t('documents.failed.emptyTitle')).waitFor();
  await saveScreenshot('documents-failed-empty');
});

test('Mixed invoice with a timeout', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/documents/new');
  await fillDocument(page, t, t('documents.types.invoice.party'), 'Altınbaşak');
  await pressButton(page, t('documents.line.add'));
  await selectOption(page, t('stock.product'), 'Külçe altın (995)');
  await page.getByLabel(t('documents.line.quantity')).last().fill('5');
  await page.getByText(t('documents.split.notice')).scrollIntoViewIfNeeded();
  await saveScreenshot('documents-editor-mixed');
  await page.getByLabel(t('documents.note'), { exact: true }).fill('dev-timeout');
  await pressButton(page, t('documents.preview'));
  await saveScreenshot('documents-split');
  await pressButton(page, t('documents.split.confirm'));

  await pressButton(page, t('common.change'));
  await page.getByLabel(t('documents.referenceRate.label')).fill('6812');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await saveScreenshot('documents-reference-rate');
  await pressButton(page, t('documents.referenceRate.save'));

  // The server resolves the timeout within seconds, so refetches get the issue response again.
  const issueResponse = page.waitForResponse('**/issue');
  await page.route(`${apiUrl}/documents/*-*`, async (route) =>
    route.fulfill({ contentType: 'application/json', body: await (await issueResponse).body() })
  );
  await pressButton(page, t('documents.types.invoice.issue'));
  await page.getByText(t('documents.number'), { exact: true }).waitFor();
  await saveScreenshot('documents-detail-timeout');
});

test('e-Expense voucher', async ({ app, organisation, page, t, saveScreenshot }) => {
  await app.open('/documents/new?doc_type=e_expense');
  await fillDocument(page, t, t('documents.types.e_expense.party'));
  await selectOption(
    page,
    `${t('documents.sellerStatus')}: ${t('documents.withholdingKinds.none')}`,
    t('documents.withholdingKinds.scrap')
  );
  await pressButton(page, t('documents.preview'));
  await saveScreenshot('documents-voucher-preview');
  await pressButton(page, t('documents.types.e_expense.issue'));
  await getButton(page, t('auth.sendCode')).waitFor();
  await saveScreenshot('documents-seller-phone');

  // Every seeded shop has the same seller, and codes are rate-limited by phone number.
  await page.getByLabel(t('auth.phoneLabel')).fill(organisation.staff.phone);
  await pressButton(page, t('auth.sendCode'));
  await getButton(page, t('documents.sellerCode.confirm')).waitFor();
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
  await page.getByLabel(t('documents.shipment.plate')).blur();
  await saveScreenshot('documents-dispatch-editor');
  await pressButton(page, t('documents.preview'));
  await saveScreenshot('documents-dispatch-preview');
  await pressButton(page, t('documents.types.dispatch.issue'));
  await getButton(page, t('documents.sharePdf')).waitFor();
  await saveScreenshot('documents-dispatch-issued');
});

test('Documents from bank movements', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/bank?uninvoiced=true');
  await pressButtonContaining(page, 'NERMİN TAŞKIRAN');
  await pressButton(page, t('bank.movements.invoice.create'));
  await page.getByText(t('documents.fromMovement')).waitFor();
  await saveScreenshot('documents-editor-movement');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('bank.selection.start'));
  await page.getByRole('checkbox', { name: 'NERMİN TAŞKIRAN' }).click();
  await pressButton(page, t('bank.selection.invoice', { count: 1 }));
  await pressButton(page, t('documents.bulk.issue'));
  await saveScreenshot('documents-bulk-errors');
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
    if (index > 0) await pressButton(page, t('documents.bulk.addRow'));
    await selectOption(page, t('documents.bulk.buyer', { number: index + 1 }), contactName);
    await page.getByLabel(t('documents.line.amount')).last().fill(amount);
  }
  await page.getByRole('button', { name: t('stock.product') }).focus();
  await saveScreenshot('documents-bulk-editor');

  await pressButton(page, t('documents.bulk.issue'));
  await saveScreenshot('documents-bulk-confirmation');
  await pressButton(page, t('documents.bulk.confirm'));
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
    await pressButton(page, t('stock.product'));
    await saveScreenshot('documents-editor-no-products');
  });
});
