import { screen, waitFor } from '@testing-library/react-native';

import type { BankMovement } from '@/api';
import { startBulkInvoice, startFromMovement } from '@/features/documents';
import { advanceTime, mockApi, renderScreen, staffProfile } from '@/testing';
import { bankAccount, incomingPayment } from '@/testing/bank';

import { MovementsScreen } from './MovementsScreen';

jest.mock('@/features/documents', () => ({
  startFromMovement: jest.fn(),
  startBulkInvoice: jest.fn(),
}));

const invoicedPayment: BankMovement = {
  ...incomingPayment,
  id: 'invoiced',
  document_id: 'document-1',
  document_status: 'issued',
  document_due_date: undefined,
};

async function renderMovements(items: BankMovement[], params?: Record<string, string>) {
  mockApi('get', '/bank-accounts', {
    items: [bankAccount, { ...bankAccount, id: 'account-2', name: 'POS hesabı' }],
  });
  const requests = mockApi('get', '/bank-movements', () => {
    jest.setSystemTime(new Date('2027-01-09T21:30:00Z'));
    return { items, next_cursor: null };
  });
  const { user } = await renderScreen(<MovementsScreen />, { params });
  await screen.findAllByText(/IŞIL ÖRNEKOĞLU/);
  return { user, getLastQuery: () => requests.at(-1)?.query };
}

test.each<[string, Partial<BankMovement>]>([
  ['No invoice · 5 days', {}],
  ['No invoice · last day', { document_due_date: '2027-01-10' }],
  ['No voucher · overdue', { amount: '-1', document_due_date: '2027-01-09' }],
  ['Draft · 5 days', { document_id: 'document-1', document_status: 'draft' }],
  ['Invoiced', invoicedPayment],
  [
    'Kimlik isteyin.',
    { warnings: [{ rule_id: 'rule-1', subject: 'Işıl', warning: 'Kimlik isteyin.' }] },
  ],
])('a row shows "%s" on 10 January in Istanbul', async (expectedText, fields) => {
  await renderMovements([{ ...incomingPayment, ...fields }]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('tapping an account card filters the list', async () => {
  const { user, getLastQuery } = await renderMovements([incomingPayment]);

  await user.press(screen.getByRole('checkbox', { name: /POS hesabı/ }));

  await waitFor(() => expect(getLastQuery()).toMatchObject({ account: 'account-2' }));
});

test('choosing a bank selects all of its accounts', async () => {
  const { user } = await renderMovements([incomingPayment], { account: bankAccount.id });

  await user.press(screen.getByRole('button', { name: 'Bank: All' }));
  await user.press(screen.getByRole('radio', { name: 'Garanti BBVA · 2 accounts' }));

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('internal transfers can be left out', async () => {
  const { user, getLastQuery } = await renderMovements([incomingPayment]);

  await user.press(screen.getByRole('button', { name: 'Transfer: All' }));
  await user.press(screen.getByRole('radio', { name: 'No internal transfers' }));

  await waitFor(() => expect(getLastQuery()).toMatchObject({ transfer: false }));
});

test('an active filter comes before the others', async () => {
  await renderMovements([incomingPayment], { transfer: 'hidden' });

  const [firstChip] = screen.getAllByRole('button', { name: /: All$|^Remove filter/ });

  expect(firstChip).toHaveTextContent('No internal transfers');
});

test('an account of another branch does not filter the list', async () => {
  const { getLastQuery } = await renderMovements([incomingPayment], { account: 'account-9' });

  expect(getLastQuery()).toMatchObject({ account: undefined });
});

test('an invoice starts with the branch and amount of its movement', async () => {
  const { user } = await renderMovements([incomingPayment]);

  await user.press(screen.getByText('IŞIL ÖRNEKOĞLU'));
  await user.press(screen.getByRole('button', { name: 'Create invoice' }));

  expect(startFromMovement).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'movement-1', branchId: bankAccount.branch_id, amount: '48000' })
  );
});

test('an invoiced movement offers its invoice instead of a second one', async () => {
  const { user } = await renderMovements([invoicedPayment]);

  await user.press(screen.getByText('IŞIL ÖRNEKOĞLU'));

  expect(screen.getByRole('button', { name: 'Open invoice' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create invoice' })).not.toBeOnTheScreen();
});

test('a bulk invoice starts with the uninvoiced incoming payments', async () => {
  const { user } = await renderMovements([
    incomingPayment,
    invoicedPayment,
    { ...incomingPayment, id: 'outgoing', amount: '-1' },
  ]);

  await user.press(screen.getByRole('button', { name: 'Select movements' }));
  await user.press(screen.getByRole('button', { name: 'Select uninvoiced' }));
  await user.press(screen.getByRole('button', { name: 'Invoice 1 payment' }));

  expect(startBulkInvoice).toHaveBeenCalledWith([expect.objectContaining({ id: 'movement-1' })]);
});

test('"Select uninvoiced" includes the payments of later pages', async () => {
  const { user } = await renderMovements([incomingPayment]);
  mockApi('get', '/bank-movements', ({ query }) => {
    const pageIndex = Number(query.cursor ?? 0);
    return {
      items: Array.from({ length: 40 }, (_, index) => ({
        ...incomingPayment,
        id: `${pageIndex}-${index}`,
      })),
      next_cursor: pageIndex < 2 ? String(pageIndex + 1) : null,
    };
  });

  await user.press(screen.getByRole('button', { name: 'Select movements' }));
  await user.press(screen.getByRole('button', { name: 'Select uninvoiced' }));
  await advanceTime(1000);

  expect(await screen.findByText('Invoice 120 payments')).toBeOnTheScreen();
});

test('a movement can be marked as needing no document', async () => {
  const requests = mockApi('post', '/bank-movements/exemptions', undefined);
  const { user } = await renderMovements([incomingPayment]);

  await user.press(screen.getByText('IŞIL ÖRNEKOĞLU'));
  await user.press(screen.getByRole('button', { name: 'Needs no document' }));

  await screen.findByText('Saved');
  expect(requests[0]?.body).toEqual({ movement_ids: ['movement-1'], is_exempt: true });
});

test('staff without accounts are told who adds them', async () => {
  mockApi('get', '/bank-accounts', { items: [] });

  await renderScreen(<MovementsScreen />, { profile: staffProfile });

  expect(await screen.findByText(/once a manager adds an account/)).toBeOnTheScreen();
});
