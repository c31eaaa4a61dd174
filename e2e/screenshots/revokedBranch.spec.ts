import type { ApiClient } from '@/api/createApiClient';

import type { TestOrganisation } from '../support/devServer';
import { fillDocument, selectOption } from '../support/documents';
import { test } from '../support/screenshotFixtures';

async function moveStaffToSecondBranch(api: ApiClient, { branches, staff }: TestOrganisation) {
  const { items: users } = await api.get('/users');
  const user = users.find(({ fields }) => fields.name === staff.name);
  if (!user) throw new Error(`No user has name=${staff.name}`);
  await api.put('/users/{id}', {
    path: { id: user.id },
    body: {
      expected_version: user.version,
      fields: { ...user.fields, branch_ids: branches.slice(1, 2).map(({ id }) => id) },
    },
  });
}

test('An invoice', async ({ api, app, organisation, page, t, saveScreenshot }) => {
  await app.open('/documents/new', organisation.staff);
  await fillDocument(page, t, t('documents.types.invoice.party'));
  await moveStaffToSecondBranch(api, organisation);
  await page.getByText(t('team.branch.accessRevoked')).scrollIntoViewIfNeeded();
  await saveScreenshot('revoked-branch-invoice');
});

test('A bulk invoice', async ({ api, app, organisation, page, t, saveScreenshot }) => {
  await app.open('/bulk-invoices/new', organisation.staff);
  await selectOption(page, t('documents.bulk.buyer', { number: 1 }), 'Gülşah Çetinkaya');
  await page.getByLabel(t('documents.line.amount')).fill('48000');
  await moveStaffToSecondBranch(api, organisation);
  await page.getByText(t('team.branch.accessRevoked')).last().scrollIntoViewIfNeeded();
  await saveScreenshot('revoked-branch-bulk-invoice');
});

test('Bulk stock', async ({ api, app, organisation, page, t, saveScreenshot }) => {
  await app.open('/bulk-stock', organisation.staff);
  await selectOption(page, t('stock.bulk.addRow'), 'Çeyrek altın');
  await page.getByRole('group').getByRole('textbox').fill('5');
  await moveStaffToSecondBranch(api, organisation);
  await page.getByRole('alert').waitFor();
  await saveScreenshot('revoked-branch-bulk-stock');
});
