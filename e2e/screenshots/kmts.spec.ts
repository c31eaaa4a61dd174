import { test } from '../support/screenshotFixtures';

test('KMTS', async ({ app, page, t, saveScreenshot }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  async function lookUpCode(code: string) {
    await pressButton(t('kmts.typeCode'));
    await page.getByLabel(t('kmts.code')).fill(code);
    await saveScreenshot('kmts-typed-code');
    await pressButton(t('kmts.lookUp'));
  }

  await app.open('/kmts/history');
  await saveScreenshot('kmts-history-empty');
  await app.open('/kmts');
  await saveScreenshot('kmts-disclosure');
  await pressButton(t('kmts.disclosure.accept'));
  await saveScreenshot('kmts-start');
  await pressButton(t('kmts.scan'));
  await saveScreenshot('kmts-camera');
  await pressButton('Sample label');
  await saveScreenshot('kmts-result');
  await lookUpCode('KMTS-0002');
  await saveScreenshot('kmts-inactive');
  await lookUpCode('KMTS-9999');
  await saveScreenshot('kmts-not-found');
  await lookUpCode('KMTS-0503');
  await saveScreenshot('kmts-unavailable');

  await app.setDevSetting('camera', 'denied');
  await pressButton(t('kmts.scanAnother'));
  await saveScreenshot('kmts-camera-denied');
  await app.open('/kmts');
  await pressButton(t('kmts.history.title'));
  await saveScreenshot('kmts-history');
  await pressButton(t('common.back'));
  await app.goOffline();
  await saveScreenshot('kmts-offline');
});
