import { expect, test } from '../support/fixtures';
import { getLocks, openRecord } from '../support/verifications';

// The shop has three branches, and its staff member works in the first.
test.use({ organisationOptions: { seed: true, branch_count: 3 } });

test('Home offers every quick action', async ({ app, organisation, page }) => {
  await app.open('/', organisation.staff);

  for (const name of ['New verification', 'New invoice', 'KMTS', 'Bulk stock', 'Sanctions']) {
    await expect(page.getByRole('button', { name: new RegExp(`^${name}`) })).toBeVisible();
  }
});

test('no tab has a branch chip', async ({ app, organisation, page }) => {
  await app.open('/menu', organisation.staff);

  for (const name of ['Home', 'Verifications', 'Documents', 'Bank']) {
    await page.getByRole('tab', { name }).click();
    await page.getByRole('tab', { name, selected: true }).waitFor();
    await expect(page.getByRole('button', { name: /^Branch:/ })).toHaveCount(0);
  }
});

test('the Menu has no management or inspection section', async ({ app, organisation, page }) => {
  await app.open('/menu', organisation.staff);

  await expect(page.getByRole('heading')).toHaveText([
    'Menu',
    'RECORDS',
    'LOOKUPS',
    'ACCOUNT',
    'PREFERENCES',
  ]);
});

test('a pending record has no Seal button', async ({ app, organisation, page }) => {
  await app.open('/verifications?status=pending_seal', organisation.staff);

  await openRecord(page, 'Gülşah Çetinkaya');

  await expect(page.getByRole('button', { name: /^Pending seal/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Seal', exact: true })).toHaveCount(0);
});

test('a record can be edited but not deleted', async ({ app, organisation, page }) => {
  await app.open('/verifications?status=pending_seal', organisation.staff);
  await openRecord(page, 'Gülşah Çetinkaya');

  await page.getByRole('button', { name: 'More' }).click();

  await expect(page.getByRole('dialog').getByRole('button', { name: 'Edit' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(0);
});

test('the lock of a sealed record shows its sealer', async ({ app, organisation, page }) => {
  await app.open('/verifications', organisation.staff);

  await getLocks(page, 'Ayşe Yıldırım').click();

  await expect(page.getByRole('dialog')).toContainText(organisation.manager.name);
});

test('a record of another branch is not found', async ({ api, app, organisation, page }) => {
  const { items } = await api.get('/verifications', {
    query: { branch_id: organisation.branches[1]?.id },
  });
  expect(items).not.toEqual([]);

  await app.open(`/verifications/${items[0]?.id ?? ''}`, organisation.staff);

  await expect(page.getByText('This record was not found.')).toBeVisible();
});

test('the invoice editor has no branch or series field', async ({ app, organisation, page }) => {
  await app.open('/documents/new', organisation.staff);

  await expect(page.getByRole('radiogroup', { name: 'Invoice type' })).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'Series' })).toHaveCount(0);
  await expect(page.getByRole('button', { name: /^Branch:/ })).toHaveCount(0);
});

test('the bank accounts are those of the own branch', async ({ app, organisation, page }) => {
  await app.open('/bank-accounts', organisation.staff);

  await expect(page.getByRole('button', { name: /TR\d\d/ })).toContainText([
    'Ana hesap',
    'Tahsilat hesabı',
  ]);
});

test('a bank account is read-only', async ({ app, organisation, page }) => {
  await app.open('/bank-accounts', organisation.staff);

  await page.getByRole('button', { name: /^Ana hesap/ }).click();

  await expect(page.getByRole('button', { name: 'Movements' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Edit|Import|Scan|Delete/ })).toHaveCount(0);
});

test('a link to Integrations is refused with the reason', async ({ app, organisation, page }) => {
  await app.open('/integrations', organisation.staff);

  await expect(page.getByText('Only a manager can do this.')).toBeVisible();
});
