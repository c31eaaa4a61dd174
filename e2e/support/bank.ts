import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { FileChooser, Locator } from '@playwright/test';

import type { ApiClient } from '@/api/createApiClient';

const STATEMENT_DIRECTORY = path.join(__dirname, '../../server/internal/statement/testdata');

/** The sample statement of the account that `createBankAccount` adds. */
export const ownStatementPath = path.join(STATEMENT_DIRECTORY, 'garanti.xls');
export const otherStatementPath = path.join(STATEMENT_DIRECTORY, 'ziraat.xlsx');

export async function createBankAccount(
  api: ApiClient,
  name = 'Garanti hesabı',
  iban = 'TR500006209999000000000003'
) {
  const { branches } = await api.get('/me');
  return api.post('/bank-accounts', {
    body: { id: randomUUID(), branch_id: branches[0]?.id ?? '', name, iban },
  });
}

/** Presses a button that opens a picker, and chooses `file` in it. */
export async function chooseFile(
  button: Locator,
  file: Parameters<FileChooser['setFiles']>[0]
): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(file);
}
