import path from 'node:path';

import { pressButton } from '../support/buttons';
import { test } from '../support/screenshotFixtures';
import { generateCustomerPhone, Wizard } from '../support/Wizard';

const HIDDEN_CAMERA_MENU_STYLE = '.dev-camera menu { opacity: 0 }';

test.use({ organisationOptions: { branch_count: 3 } });

test('wizard', async ({ app, page, t, saveScreenshot }) => {
  const wizard = new Wizard(page, t);
  await app.open('/verifications/new');
  await app.setDevSetting('specimen', '03-hard');
  await page.addStyleTag({ content: HIDDEN_CAMERA_MENU_STYLE });
  await saveScreenshot('wizard-start');
  await wizard.openCamera();
  await page.getByRole('button', { name: 'Specimen back' }).click();
  await page.getByText(t('cardScan.problems.wrong_side')).waitFor();
  await saveScreenshot('wizard-camera');
  await page.getByRole('button', { name: 'Specimen front' }).click();
  await page.getByRole('heading', { name: t('cardScan.back.title') }).waitFor();
  await wizard.getButton('cardScan.typeInstead').click();
  await saveScreenshot('wizard-confirm');
  await wizard.pressNext();
  await saveScreenshot('wizard-details');
  await wizard.enterDetails();
  const phone = generateCustomerPhone();
  await wizard.getField('auth.phoneLabel').fill(phone);
  await saveScreenshot('wizard-phone');
  await wizard.confirmPhone(phone);
  await page.getByRole('checkbox').waitFor();
  await saveScreenshot('wizard-form');
  await wizard.getButton('wizard.form.submit').click();
  await saveScreenshot('wizard-form-errors');
  await wizard.fillForm();
  await saveScreenshot('wizard-form-signed');
  await wizard.getButton('wizard.form.submit').click();
  await saveScreenshot('wizard-review');
  await wizard.getButton('common.close').click();
  await saveScreenshot('wizard-discard');
});

test('wizard problems', async ({ app, page, organisation, t, saveScreenshot }) => {
  const wizard = new Wizard(page, t);
  await app.open('/verifications/new', organisation.staff);
  await page.getByRole('button', { name: t('kycForm.privacyNotice') }).click();
  await saveScreenshot('wizard-privacy-notice');
  await pressButton(page.getByRole('dialog'), t('common.close'));
  await app.setDevSetting('camera', 'denied');
  await wizard.openCamera();
  await saveScreenshot('wizard-camera-denied');
  await page.reload();
  await wizard.typeIdentity({ national_id: '12345678901', doc_expiry: '01012026' });
  await saveScreenshot('wizard-expired');
});

test('a covered card', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/verifications/new');
  await page.addStyleTag({ content: HIDDEN_CAMERA_MENU_STYLE });
  await new Wizard(page, t).openCamera();
  await pressButton(page, 'Specimen front');
  await page.getByRole('heading', { name: t('cardScan.back.title') }).waitFor();
  await page.getByLabel('Photo file').setInputFiles(path.join(__dirname, 'covered-card-back.jpg'));
  await page.getByText(t('cardScan.problems.illegible')).waitFor();
  await saveScreenshot('wizard-camera-covered');
});

test.describe(() => {
  test.use({ organisationOptions: { seed: true, branch_count: 3 } });

  test('a returning customer', async ({ app, page, t, saveScreenshot }) => {
    const wizard = new Wizard(page, t);
    await app.open('/verifications/new');
    await wizard.typeIdentity();
    await wizard.pressNext();
    await wizard.getButton('wizard.returning.action').waitFor();
    await saveScreenshot('wizard-returning-customer');
  });
});

test('a passport', async ({ app, page, t, saveScreenshot }) => {
  const wizard = new Wizard(page, t);
  await app.open('/verifications/new');
  await wizard.typePassport();
  await saveScreenshot('wizard-passport');
  await wizard.pressNext();
  await wizard.enterDetails();
  await wizard.verifyPhone();
  await page.getByRole('checkbox').waitFor();
  await saveScreenshot('wizard-passport-form');
  await wizard.getButton('wizard.later').click();
  await saveScreenshot('wizard-review-incomplete');
});
