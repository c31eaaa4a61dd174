import type { SanctionsQuery } from '@/api/schema.gen';

import { pressButton, pressButtonContaining } from '../support/buttons';
import { apiUrl } from '../support/environment';
import { test } from '../support/screenshotFixtures';

test.describe(() => {
  test.use({ organisationOptions: { branch_count: 1 } });

  test('Sanctions search', async ({ app, page, t, saveScreenshot }) => {
    await app.open('/sanctions');
    await saveScreenshot('sanctions-person');
    await pressButton(page, t('sanctions.history.title'));
    await page.getByText(t('sanctions.history.emptyTitle')).waitFor();
    await saveScreenshot('sanctions-history-empty');
    await pressButton(page, t('sanctions.history.emptyAction'));

    await page.getByRole('textbox').first().fill('Hüseyin Halit el-Misali');
    await pressButton(page, t('common.search'));
    await page.getByRole('button', { name: 'AL-MITHALI' }).waitFor();
    await saveScreenshot('sanctions-hits');
    await pressButton(page, /AL-MITHALI/);
    await saveScreenshot('sanctions-entry');
    await pressButton(page, t('common.close'));
    await pressButton(page, t('common.back'));

    await page.getByRole('radio', { name: t('sanctions.kinds.company') }).click();
    await pressButton(page, t('common.search'));
    await saveScreenshot('sanctions-company-invalid');
    await page
      .getByRole('textbox')
      .first()
      .fill('Nergis Kıymetli Madenler ve Kuyumculuk San. ve Tic. Ltd. Şti.');
    await page.getByRole('button', { name: t('sanctions.search.anyCountry') }).click();
    await saveScreenshot('sanctions-country');
    await page.getByRole('radio', { name: /Türkiye|Turkey/ }).click();
    await pressButton(page, t('common.search'));
    await page.getByRole('heading', { name: t('sanctions.result.noMatch') }).waitFor();
    await saveScreenshot('sanctions-no-match');
    await pressButton(page, t('common.back'));
    await pressButton(page, t('sanctions.history.title'));
    await saveScreenshot('sanctions-history');
  });

  test('Sanctions search failures', async ({ app, page, t, saveScreenshot }) => {
    await page.route(`${apiUrl}/sanctions/search`, async (route) => {
      const response = await route.fetch();
      const result = (await response.json()) as SanctionsQuery;
      const lists = result.lists
        .filter(({ list }) => list !== 'masak')
        .map((status) =>
          status.list === 'eu'
            ? { ...status, is_stale: true, refreshed_at: '2026-12-20T03:00:00Z' }
            : status
        );
      await route.fulfill({ response, json: { ...result, lists } });
    });
    await app.open('/sanctions');
    await page.getByRole('radio', { name: t('sanctions.kinds.address') }).click();
    await page.getByRole('textbox').fill('Zafer Mah. Akasya Sok. No: 8 İzmir');
    await pressButton(page, t('common.search'));
    await page.getByText(t('sanctions.result.masakAbsent')).waitFor();
    await saveScreenshot('sanctions-stale');
    await pressButton(page, t('common.back'));

    await app.failRequests('/sanctions/search');
    await pressButton(page, t('common.search'));
    await page.getByRole('alert').waitFor();
    await saveScreenshot('sanctions-error');

    await app.goOffline();
    await page.reload();
    await page.getByText(t('common.needsConnection')).waitFor();
    await saveScreenshot('sanctions-offline');
  });
});

test('Screening', async ({ app, page, t, saveScreenshot }) => {
  await app.open();
  await pressButtonContaining(page, t('sanctions.pending.hint'));
  await saveScreenshot('screening-pending');

  await app.open('/verifications?status=pending_seal');
  await pressButton(page, /^Yusuf Temsili.*·/);
  const matchRow = page.getByRole('button', { name: 'TEMSILI, Yousef' });
  await matchRow.waitFor();
  await saveScreenshot('screening-possible-match');
  await pressButton(page, t('sanctions.screening.reviewMatch'));
  await saveScreenshot('screening-review');
  await pressButton(page, t('sanctions.review.submit'));
  await page.getByText(t('common.validation.required')).scrollIntoViewIfNeeded();
  await saveScreenshot('screening-review-invalid');

  await page.getByRole('radio', { name: t('sanctions.screening.outcomes.confirmed') }).click();
  await page.getByRole('textbox').fill('Doğum yeri ve baba adı listedeki kayıtla aynı.');
  await pressButton(page, t('sanctions.review.submit'));
  await matchRow.waitFor();
  await saveScreenshot('screening-confirmed');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await matchRow.scrollIntoViewIfNeeded();
  await saveScreenshot('screening-section');
  await matchRow.click();
  await saveScreenshot('screening-decided');

  await app.open('/screenings');
  await page.getByText(t('sanctions.pending.emptyTitle')).waitFor();
  await saveScreenshot('screening-pending-empty');
});
