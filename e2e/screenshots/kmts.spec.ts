import { pressButton, pressButtonContaining } from '../support/buttons';
import { test } from '../support/screenshotFixtures';

test.use({ organisationOptions: {} });

test('KMTS', async ({ app, page, t, saveScreenshot }) => {
  async function typeCode(code: string) {
    await pressButton(page, t('kmts.typeCode'));
    await page.getByRole('textbox').fill(code);
  }

  async function submitCode(expectedText: string) {
    await pressButton(page, t('kmts.lookUp'));
    await page.getByText(expectedText).waitFor();
  }

  await app.open('/kmts/history');
  await page.getByText(t('kmts.history.emptyTitle')).waitFor();
  await saveScreenshot('kmts-history-empty');
  await pressButton(page, t('kmts.history.emptyAction'));
  await page.getByText(t('kmts.disclosure.title')).waitFor();
  await saveScreenshot('kmts-disclosure');
  await pressButton(page, t('kmts.disclosure.accept'));
  await saveScreenshot('kmts-start');
  await pressButton(page, t('kmts.scan'));
  await saveScreenshot('kmts-camera');
  await pressButton(page, 'Sample label');
  await page.getByText(t('kmts.compareAdvice')).waitFor();
  await saveScreenshot('kmts-result');

  await typeCode('KMTS-0002');
  await saveScreenshot('kmts-typed-code');
  await submitCode(t('kmts.inactiveAdvice'));
  await saveScreenshot('kmts-inactive');
  await typeCode('KMTS-9999');
  await submitCode(t('kmts.notFoundAdvice'));
  await saveScreenshot('kmts-not-found');
  await typeCode('KMTS-0503');
  await submitCode(t('kmts.notChecked'));
  await saveScreenshot('kmts-unavailable');

  await app.setDevSetting('camera', 'denied');
  await pressButton(page, t('kmts.scanAnother'));
  await saveScreenshot('kmts-camera-denied');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('kmts.history.title'));
  await page.getByRole('button', { name: 'Gram altın' }).waitFor();
  await saveScreenshot('kmts-history');
  await pressButtonContaining(page, 'Gram altın');
  await saveScreenshot('kmts-history-result');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));
  await app.goOffline();
  await saveScreenshot('kmts-offline');
});
