import { getButton, pressButton } from '../support/buttons';
import { test } from '../support/screenshotFixtures';

test.use({ organisationOptions: {} });

test('Connecting an SMS account', async ({ app, page, t, saveScreenshot }) => {
  const submitButton = getButton(page, t('integrations.checkAndConnect'));
  await app.open('/integrations');
  await page.getByText(t('integrations.sms.explanation')).waitFor();
  await saveScreenshot('integrations');

  await pressButton(page, t('integrations.sms.connect'));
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

  await pressButton(page, t('integrations.disconnect'));
  await saveScreenshot('integrations-sms-disconnection');
});

test('An SMS account with no credit', async ({ app, api, page, t, saveScreenshot }) => {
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

  await pressButton(page, t('integrations.sms.test'));
  await page.getByText(t('integrations.errors.sms_credit_insufficient')).waitFor();
  await saveScreenshot('integrations-sms-test-failed');

  await app.goOffline();
  await page.reload();
  await page.getByText(t('common.offline.message')).first().waitFor();
  await saveScreenshot('integrations-offline');
});

test('Mysoft', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/integrations');
  await pressButton(page, t('integrator.connect'));
  await page.getByLabel(t('integrator.clientId')).fill('ornek-kuyumculuk');
  await page.getByLabel(t('integrator.clientSecret')).fill('wrong-secret');
  await saveScreenshot('integrations-mysoft-key');
  await pressButton(page, t('integrations.checkAndConnect'));
  await page.getByText(t('integrator.errors.integrator_credentials_rejected')).waitFor();
  await saveScreenshot('integrations-mysoft-key-rejected');

  await page.getByLabel(t('integrator.clientSecret')).fill('deneme');
  await pressButton(page, t('integrations.checkAndConnect'));
  await page.getByText(t('integrator.connectedAt')).scrollIntoViewIfNeeded();
  await saveScreenshot('integrations-mysoft-connected');
});
