import { pressButton } from '../support/buttons';
import { test } from '../support/screenshotFixtures';

test('verifications', async ({ app, page, t, saveScreenshot }) => {
  const openLock = (name: string, status: 'sealed' | 'draft') =>
    pressButton(
      page,
      t('verifications.lockLabel', { name, status: t(`verifications.statuses.${status}`) })
    );

  await app.open('/verifications');
  await saveScreenshot('verifications-list');
  await page.getByRole('searchbox').fill('Zümrüt');
  await page.getByText(t('common.noResults.title')).waitFor();
  await saveScreenshot('verifications-no-results');
  await pressButton(page, t('common.clear'));

  await openLock('Ayşe Yıldırım', 'sealed');
  await page.getByText(t('verifications.seal.signatureValid')).waitFor();
  await saveScreenshot('verifications-seal');
  await pressButton(page, t('common.close'));
  await openLock('İsmail Özdoğan', 'draft');
  await saveScreenshot('verifications-missing');
  await pressButton(page, t('verifications.openRecord'));
  await saveScreenshot('verifications-detail-draft');
  await pressButton(page, t('common.more'));
  await saveScreenshot('verifications-detail-menu');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));

  await pressButton(page, /^Gülşah Çetinkaya/);
  await saveScreenshot('verifications-detail');
  await pressButton(page, t('verifications.cardPhotos'));
  await saveScreenshot('verifications-card-photos');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('verifications.signedForm'));
  await saveScreenshot('verifications-signed-form');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('verifications.seal.action'));
  await saveScreenshot('verifications-seal-confirmation');
  await pressButton(page.getByRole('alertdialog'), t('verifications.seal.action'));
  await page.getByText(t('verifications.seal.recordIntact')).scrollIntoViewIfNeeded();
  await saveScreenshot('verifications-detail-sealed');
});

test.describe(() => {
  test.use({ organisationOptions: { branch_count: 1 } });

  test('verifications without records', async ({ app, saveScreenshot }) => {
    await app.open('/verifications');
    await saveScreenshot('verifications-empty');
  });
});
