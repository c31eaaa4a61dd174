import { pressButton, pressButtonContaining } from '../support/buttons';
import { apiUrl } from '../support/environment';
import { test } from '../support/screenshotFixtures';

test('Inspection file', async ({ app, page, t, saveScreenshot }) => {
  const fileUrl = `${apiUrl}/inspection-export/file?*`;
  await app.open('/inspection');
  await page.getByText(t('evidence.inspection.index')).waitFor();
  await saveScreenshot('evidence-period');
  await page.getByRole('radio', { name: t('evidence.inspection.scopes.person') }).click();
  await pressButton(page, t('evidence.inspection.prepare'));
  await saveScreenshot('evidence-person-search');
  await page.getByRole('radio', { name: 'Ayşe Yıldırım' }).click();

  await page.route(fileUrl, () => undefined, { times: 1 });
  await pressButton(page, t('evidence.inspection.prepare'));
  await saveScreenshot('evidence-downloading');
  await pressButton(page, t('evidence.inspection.stop'));

  await page.route(fileUrl, (route) => route.abort(), { times: 1 });
  await pressButton(page, t('evidence.inspection.prepare'));
  await page.getByText(t('evidence.inspection.failed')).waitFor();
  await saveScreenshot('evidence-failed');
  await pressButton(page, t('evidence.inspection.prepare'));
  await page.getByText(t('evidence.inspection.ready.title'), { exact: true }).waitFor();
  await saveScreenshot('evidence-ready');
});

test('Audit log', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/audit-log');
  await page.getByText(t('audit.check.unchecked.title')).waitFor();
  await saveScreenshot('audit-log');
  await pressButton(page, t('audit.check.action'));
  await page.getByText(t('audit.check.intact.title')).waitFor();
  await pressButtonContaining(page, `${t('audit.filters.category')}:`);
  await saveScreenshot('audit-categories');
  await page.getByRole('radio', { name: t('audit.categories.seal') }).click();
  await pressButtonContaining(page, `${t('audit.filters.date')}:`);
  await saveScreenshot('audit-period');
});

test('A long audit log that was altered', async ({ app, page, t, saveScreenshot }) => {
  const lastPage = { is_intact: false, event_count: 100_000 };
  const progress = { verified_event_count: 40_000, next_cursor: 'next' };
  const checkUrl = `${apiUrl}/audit-events/check*`;
  await page.route(checkUrl, (route) => route.fulfill({ json: { ...lastPage, progress } }));
  await app.open('/audit-log');
  await pressButton(page, t('audit.check.action'));
  await page.getByText(t('audit.check.running.title')).waitFor();
  await saveScreenshot('audit-check-running');
  await page.route(checkUrl, (route) => route.fulfill({ json: lastPage }));
  await page.getByText(t('audit.check.altered.title')).waitFor();
  await saveScreenshot('audit-check-altered');
});

test('Monthly report', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/monthly-report');
  await page.getByText(t('reports.sales')).waitFor();
  await saveScreenshot('report-totals');
  await page.getByRole('button', { name: t('reports.previousMonth') }).click({ clickCount: 3 });
  await page.getByText(t('reports.empty.title')).waitFor();
  await saveScreenshot('report-empty');
  await pressButton(page, t('reports.email.action'));
  await saveScreenshot('report-email');
});

test('Erasure', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/erasable-records');
  await page.getByText('Neriman Soylu').waitFor();
  await saveScreenshot('privacy-erasable');
  await page.getByText('Neriman Soylu').click();
  const eraseButton = page.getByRole('button', { name: t('privacy.erasure.action'), exact: true });
  await eraseButton.scrollIntoViewIfNeeded();
  await saveScreenshot('privacy-detail');
  await eraseButton.click();
  await saveScreenshot('privacy-confirmation');
  await pressButton(page.getByRole('alertdialog'), t('privacy.erasure.confirm'));
  await page.getByText(t('privacy.erasable.emptyTitle')).waitFor();
  await saveScreenshot('privacy-erased');
});
