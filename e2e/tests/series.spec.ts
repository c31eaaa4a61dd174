import { expect, test } from '../support/fixtures';

test('a manager adds a series as a branch default', async ({ app, page }) => {
  await app.open('/menu');

  await page.getByRole('button', { name: 'Document series' }).click();
  await page.getByRole('button', { name: 'New series' }).first().click();
  await page.getByLabel('Series code').fill('b');
  await page.getByRole('checkbox', { name: 'Kapalıçarşı' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Default for Kapalıçarşı' })).toContainText(
    /B0020\d\d000000001/
  );
});
