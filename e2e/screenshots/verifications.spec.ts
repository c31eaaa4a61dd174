import { test } from '../support/screenshotFixtures';

test('verifications', async ({ app, page, t, saveScreenshot }) => {
  const closeSheet = () =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: t('common.close') })
      .click();
  const openLock = (name: string, status: 'sealed' | 'draft') =>
    page
      .getByLabel(
        t('verifications.lockLabel', { name, status: t(`verifications.statuses.${status}`) })
      )
      .click();

  await app.open('/verifications');
  await saveScreenshot('verifications-list');
  await openLock('Ayşe Yıldırım', 'sealed');
  await saveScreenshot('verifications-seal');
  await closeSheet();
  await openLock('İsmail Özdoğan', 'draft');
  await saveScreenshot('verifications-missing');
  await page.getByRole('button', { name: t('verifications.openRecord') }).click();
  await saveScreenshot('verifications-detail-draft');
  await page.goBack();
  await page
    .getByRole('button', { name: /^Gülşah Çetinkaya/ })
    .first()
    .click();
  await saveScreenshot('verifications-detail');
  await page.getByRole('button', { name: t('verifications.signedForm') }).click();
  await saveScreenshot('verifications-signed-form');
});

test.describe(() => {
  test.use({ organisationOptions: { branch_count: 1 } });

  test('verifications without records', async ({ app, saveScreenshot }) => {
    await app.open('/verifications');
    await saveScreenshot('verifications-empty');
  });
});
