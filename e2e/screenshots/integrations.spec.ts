import { test } from '../support/screenshotFixtures';

test('connecting an SMS account', async ({ app, page, t, saveScreenshot }) => {
  const submitButton = page.getByRole('button', { name: t('integrations.checkAndConnect') });
  await app.open('/integrations');
  await page.getByText(t('integrations.sms.explanation')).waitFor();
  await saveScreenshot('integrations');

  await page.getByRole('button', { name: t('integrations.sms.connect') }).click();
  await saveScreenshot('integrations-sms-form');

  await page.getByLabel(t('integrations.sms.username')).fill('908501234567');
  await page.getByLabel(t('integrations.sms.password')).fill('sms-password');
  await page.getByLabel(t('integrations.sms.senderName')).fill('ORNEK');
  await submitButton.click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await saveScreenshot('integrations-sms-sender-rejected');

  await page.getByLabel(t('integrations.sms.senderName')).fill('ORNEKKUYUM');
  await submitButton.click();
  await page.getByText(/1.250/).waitFor();
  await saveScreenshot('integrations-sms-connected');

  await page
    .getByRole('button', { name: t('integrations.disconnect') })
    .first()
    .click();
  await saveScreenshot('integrations-sms-disconnection');
});

test('an SMS account with no credit', async ({ app, api, page, t, saveScreenshot }) => {
  await api.put('/integrations/sms', {
    body: {
      sms_provider: 'goldmesaj',
      username: 'no-credit',
      password: 'sms-password',
      sender_name: 'ORNEKKUYUM',
    },
  });
  await app.open('/integrations');
  await page.getByText(t('integrations.sms.lowCredit')).waitFor();
  await saveScreenshot('integrations-sms-no-credit');

  await page.getByRole('button', { name: t('integrations.sms.test') }).click();
  await page.getByText(t('integrations.errors.sms_credit_insufficient')).waitFor();
  await saveScreenshot('integrations-sms-test-failed');

  await app.goOffline();
  await page.reload();
  await page.getByText(t('common.offline.message')).first().waitFor();
  await saveScreenshot('integrations-offline');
});
