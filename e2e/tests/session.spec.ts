import { expect, test } from '../support/fixtures';

test.use({ organisationOptions: { branch_count: 2 } });

test('signing out revokes the session', async ({ app, api, page }) => {
  await app.open('/menu');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in to Miyar' })).toBeVisible();
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a revoked session returns to sign-in with the reason', async ({ app, api, page }) => {
  await app.open();
  await page.getByRole('button', { name: /^Branch:/ }).click();
  await app.goOffline();

  await api.post('/auth/sign-out');
  await app.goOnline();

  await expect(page.getByRole('alert')).toHaveText('Your session has ended. Please sign in again.');
});

test('starts offline for a signed-in user', async ({ app, page, organisation }) => {
  await app.open('/menu');
  await app.goOffline();

  await page.reload();

  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(page.getByText(organisation.manager.name)).toBeVisible();
});

test('keeps the selected branch over a restart', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: /^Branch:/ }).click();
  const otherBranch = page.getByRole('dialog').getByRole('radio', { checked: false });
  const branchChip = page.getByRole('button', { name: `Branch: ${await otherBranch.innerText()}` });
  await otherBranch.click();
  await branchChip.waitFor();

  await page.reload();

  await expect(branchChip).toBeVisible();
});

test('a language choice applies to screens that are already open', async ({ app, page }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Menu' }).click();

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await page.getByRole('tab', { name: 'Ana sayfa' }).click();

  await expect(page.getByRole('heading', { name: 'Bugün' })).toBeVisible();
});

test('the dark appearance overrides a light system setting', async ({ app, page }) => {
  await app.open('/menu');

  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(17, 16, 14)');
});
