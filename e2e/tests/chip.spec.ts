import type { App } from '../support/App';
import { enterAccessValues, startChipRead } from '../support/chip';
import { expect, test } from '../support/fixtures';
import { getLocks, openRecord, sealOpenRecord } from '../support/verifications';
import { Wizard } from '../support/Wizard';

async function openWizard(app: App, scenario: string): Promise<Wizard> {
  await app.setDevSetting('chip', scenario);
  await app.openAndPrefetch('/verifications/new', '/chip/challenges', '/kyc-form');
  return new Wizard(app.page);
}

test('a genuine chip becomes a sealed, authentic record', async ({ app, page }) => {
  const wizard = await openWizard(app, 'genuine');
  await startChipRead(wizard);
  await wizard.pressNext();
  await wizard.completeRemainingSteps();
  await openRecord(page, 'Pınar Altıntaş');
  await expect(page.getByText('Chip verified')).toBeVisible();

  await sealOpenRecord(page);

  await app.open('/verifications');
  await getLocks(page).click();
  await expect(page.getByRole('dialog')).toContainText(/Signature valid.*The chip is genuine/i);
});

test('a cloned chip is reported in the wizard and on its record', async ({ app, page }) => {
  const wizard = await openWizard(app, 'cloned');
  await startChipRead(wizard);
  await expect(page.getByText('This card may be a clone')).toBeVisible();

  await wizard.getButton('chip.continueAfterFailure.action').click();
  await wizard.getButton('common.continue').click();
  await wizard.completeRemainingSteps();
  await openRecord(page, 'Pınar Altıntaş');

  await expect(page.getByRole('alert')).toContainText(/failed the check.*may be a clone/);
});

test('tampered data is reported', async ({ app, page }) => {
  await startChipRead(await openWizard(app, 'tampered data'));

  await expect(page.getByText('changed after the card was issued')).toBeVisible();
});

test('a read that loses the tag resumes and is authentic', async ({ app, page }) => {
  await startChipRead(await openWizard(app, 'tag lost'));

  await expect(page.getByText('The chip is genuine')).toBeVisible();
});

test('a card without a portrait is authentic', async ({ app, page }) => {
  await startChipRead(await openWizard(app, 'no portrait'), 'child');

  await expect(page.getByText('The chip is genuine')).toBeVisible();
});

test('the back of the card supplies the access values', async ({ app, page }) => {
  const wizard = await openWizard(app, 'genuine');
  await wizard.getButton('chip.start.action').click();

  await page.getByRole('button', { name: 'Scan the back of the card' }).click();
  await page.getByRole('button', { name: 'Specimen back' }).click();

  await page.getByRole('heading', { name: 'Card read' }).waitFor();
  await expect(page.getByText('The chip is genuine')).toBeVisible();
});

test('wrong access values can be corrected', async ({ app, page }) => {
  const wizard = await openWizard(app, 'genuine');
  await startChipRead(wizard, 'child');

  await wizard.getButton('chip.actions.checkDetails').click();
  await enterAccessValues(wizard);

  await expect(page.getByText('The chip is genuine')).toBeVisible();
});

test('a chip that was read offline is authentic once its record is sent', async ({ app, page }) => {
  const wizard = await openWizard(app, 'genuine');
  await app.goOffline();
  await startChipRead(wizard);
  await wizard.pressNext();
  await wizard.enterDetails();
  await wizard.skipPhone();
  await wizard.signForm();
  await wizard.getButton('common.save').click();

  await app.goOnline();

  await openRecord(page, 'Pınar Altıntaş');
  await expect(page.getByText('Chip verified')).toBeVisible();
});
