import { expect, test } from '../support/fixtures';
import { getLocks, openRecord } from '../support/verifications';
import { generateCustomerPhone, Wizard } from '../support/Wizard';

test('a tourist is verified with a passport and a foreign phone number', async ({ app, page }) => {
  const wizard = new Wizard(page);
  await app.open('/verifications/new');
  await wizard.typePassport();
  await wizard.pressNext();
  await wizard.enterDetails();
  await wizard.verifyPhone(`+49 1512 ${generateCustomerPhone().slice(-7)}`);
  await wizard.signForm();
  await wizard.getButton('common.save').click();

  await openRecord(page, 'Erika Mustermann');

  await expect(page.getByText('Germany')).toBeVisible();
  await expect(wizard.getButton('verifications.seal.action')).toBeEnabled();
});

test('a returning customer needs no typing but the SMS code', async ({ app, page }) => {
  const wizard = new Wizard(page);
  const phone = generateCustomerPhone();
  await app.open('/verifications/new');
  await wizard.scanSpecimen();
  await wizard.pressNext();
  await wizard.enterDetails();
  await wizard.verifyPhone(phone);
  await wizard.signForm();
  await wizard.getButton('common.save').click();
  await getLocks(page, 'Pınar Altıntaş: Pending seal').waitFor();

  await wizard.getButton('verifications.new').click();
  await wizard.scanSpecimen();
  await wizard.pressNext();
  await wizard.getButton('wizard.returning.action').click();
  await wizard.pressNext();
  await wizard.confirmPhone(phone);
  await wizard.signForm();
  await wizard.getButton('common.save').click();

  await expect(getLocks(page, 'Pınar Altıntaş: Pending seal')).toHaveCount(2);
});
