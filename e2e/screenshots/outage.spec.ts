import { randomUUID } from 'node:crypto';

import type { Document } from '@/api/schema.gen';

import { getButton, pressButtonContaining } from '../support/buttons';
import { fillDocument } from '../support/documents';
import { apiUrl } from '../support/environment';
import { test } from '../support/screenshotFixtures';

test('Documents during a Mysoft outage', async ({ api, app, page, t, saveScreenshot }) => {
  await app.open('/documents/new');
  await fillDocument(page, t, t('documents.types.invoice.party'));
  await page.getByLabel(t('documents.note'), { exact: true }).fill('dev-outage');
  await getButton(page, t('documents.preview')).click();
  await getButton(page, t('documents.types.invoice.issue')).click();
  await page.getByText(t('documents.notices.unknownTitle')).waitFor();

  const id = new URL(page.url()).pathname.replace('/documents/', '');
  const { branch_id, contact_id, lines } = await api.get('/documents/{id}', { path: { id } });
  const batch = await api.post('/bulk-invoices', {
    body: {
      id: randomUUID(),
      product_id: lines[0]?.product_id ?? '',
      pure_rate: '6850',
      payment_method: 'transfer',
      rows: ['18750', '24000'].map((amount) => ({ branch_id, contact_id, amount })),
    },
  });
  await app.open(`/bulk-invoices/${batch.id}`);
  await page.getByText(t('documents.automaticRetry.count', { count: 2 })).waitFor();
  await saveScreenshot('documents-outage-bulk');

  await app.open('/documents');
  const scheduledRow = page.getByText(t('documents.automaticRetry.title')).first();
  await scheduledRow.waitFor();
  await saveScreenshot('documents-outage-list');

  await scheduledRow.click();
  await getButton(page, t('common.retry')).waitFor();
  await saveScreenshot('documents-outage-detail');
});

test('A rejected access key', async ({ api, app, page, t, saveScreenshot }) => {
  await app.open('/documents');
  await pressButtonContaining(page, 'Elif Uğurlu');
  await getButton(page, t('documents.sharePdf')).waitFor();
  const id = new URL(page.url()).pathname.replace('/documents/', '');
  const blockedInvoice: Document = {
    ...(await api.get('/documents/{id}', { path: { id } })),
    status: 'failed',
    send_state: 'unknown',
    failure_code: 'integrator_credentials_rejected',
  };
  await page.route(`${apiUrl}/documents/${id}`, (route) => route.fulfill({ json: blockedInvoice }));
  await page.reload();
  await getButton(page, t('common.retry')).waitFor();
  await saveScreenshot('documents-detail-key-rejected');
});
