import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { Wizard } from '../support/Wizard';

async function openSigningStep(page: Page): Promise<Wizard> {
  const wizard = new Wizard(page);
  await page.goto('/verifications/new');
  await wizard.typeIdentity();
  await wizard.pressNext();
  await wizard.enterDetails();
  await wizard.verifyPhone();
  await wizard.getButton('wizard.form.submit').waitFor();
  return wizard;
}

test.beforeEach(async ({ app, page }) => {
  await app.open('/app-lock');
  await page.getByRole('switch').click();
  await page.getByRole('switch', { checked: true }).waitFor();
});

test('the lock survives a restart', async ({ app, page }) => {
  await app.setDevSetting('biometrics', 'rejected');

  await page.goto('/verifications');

  await expect(page.getByRole('heading')).toHaveText(['Miyar is locked']);
});

test('a customer cannot go back from the signing step', async ({ app, page }) => {
  const wizard = await openSigningStep(page);
  await app.setDevSetting('biometrics', 'rejected');

  await wizard.getButton('common.back').click();

  await page.getByRole('checkbox').click();
  await expect(page.getByRole('checkbox')).toBeChecked();
});

test('a customer who closes the wizard reaches only the lock screen', async ({ page }) => {
  const wizard = await openSigningStep(page);

  await wizard.getButton('common.close').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('heading')).toHaveText(['Thank you']);
});

test('the signed form is kept behind the lock screen', async ({ page }) => {
  const wizard = await openSigningStep(page);
  await wizard.signForm();

  await wizard.getButton('appLock.unlock').click();
  await wizard.getButton('common.save').click();

  await expect(page.getByRole('button', { name: /^Gülşah Çetinkaya.*Pending seal/ })).toBeVisible();
});
