import { getLatestCode } from '../support/devServer';
import { expect, test } from '../support/fixtures';
import { requestCode, verifyPhone } from '../support/sms';

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance check 1: five wrong codes lock the challenge', async ({ page, organisation }) => {
  const { phone } = organisation.staff;
  await requestCode(page, phone);
  const codeInput = page.getByLabel('6-digit code');
  await codeInput.waitFor();
  const wrongCode = (await getLatestCode(phone)) === '000000' ? '111111' : '000000';

  for (const attemptsLeft of [4, 3, 2, 1]) {
    await codeInput.fill(wrongCode);
    await expect(page.getByRole('alert')).toHaveText(`Wrong code. Attempts left: ${attemptsLeft}.`);
  }
  await codeInput.fill(wrongCode);

  await expect(page.getByRole('alert')).toContainText('This code is locked; request a new code.');
  await expect(codeInput).not.toBeEditable();
  await expect(page.getByRole('button', { name: 'Send a new code' })).toBeVisible();
});

test('moves the focus to the code field', async ({ page, organisation }) => {
  await requestCode(page, organisation.staff.phone);

  await expect(page.getByLabel('6-digit code')).toBeFocused();
});

test('a correct code starts a session that survives a restart', async ({ page, organisation }) => {
  await verifyPhone(page, organisation.staff.phone);
  await page.getByRole('heading', { name: 'Today' }).waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('explains a number with no account', async ({ page }) => {
  await requestCode(page, '0501 999 99 99');

  await expect(page.getByRole('alert')).toContainText('There is no account for this number.');
});
