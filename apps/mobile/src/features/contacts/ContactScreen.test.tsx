import { screen, waitFor } from '@testing-library/react-native';

import type { AccountEntry } from '@/api';
import {
  buildContact,
  mainBranch,
  mockApi,
  renderScreen,
  setOnline,
  staffProfile,
} from '@/testing';

import { ContactScreen } from './ContactScreen';

const contact = buildContact();
const params = { id: contact.id };
const payment: AccountEntry = {
  id: 'entry-1',
  branch_id: mainBranch.id,
  kind: 'payment',
  amount: '1500.5',
  payment_method: 'cash',
  is_reversal: false,
  is_reversed: false,
  created_at: '2027-01-08T09:00:00Z',
  created_by_name: 'Selin Demir',
};

beforeEach(() => {
  mockApi('get', '/contacts/{id}', contact);
  mockApi('get', '/contacts/{id}/account', {
    balance: '1500.5',
    items: [payment],
    next_cursor: null,
  });
});

test.each([
  ['250', 'Owes you'],
  ['-250', 'You owe'],
  ['0', 'Settled'],
])('labels a balance of %s as "%s"', async (balance, expectedLabel) => {
  mockApi('get', '/contacts/{id}/account', { balance, items: [], next_cursor: null });

  await renderScreen(<ContactScreen />, { params });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('lets a manager reverse a payment after a confirmation', async () => {
  const requests = mockApi('post', '/account-entries/{id}/reversal', undefined);
  const { user } = await renderScreen(<ContactScreen />, { params });

  await user.press(await screen.findByRole('button', { name: /Payment/ }));
  await user.press(screen.getByRole('button', { name: 'Reverse entry' }));
  await user.press(screen.getByRole('button', { name: 'Reverse' }));

  await waitFor(() => expect(requests[0]?.path).toEqual({ id: payment.id }));
});

test('hides the reversal from staff', async () => {
  const { user } = await renderScreen(<ContactScreen />, { params, profile: staffProfile });

  await user.press(await screen.findByRole('button', { name: /Payment/ }));

  expect(screen.getByText('Entered by')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reverse entry' })).toBeNull();
});

test('shows the result of the registration check', async () => {
  const checkedContact = buildContact({
    einvoice_registered: false,
    checked_at: payment.created_at,
  });
  const { user } = await renderScreen(<ContactScreen />, { params });
  await user.press(await screen.findByRole('radio', { name: 'Details' }));
  mockApi('post', '/contacts/{id}/einvoice-check', checkedContact);
  mockApi('get', '/contacts/{id}', checkedContact);

  await user.press(screen.getByRole('button', { name: 'Query e-invoice registration' }));

  expect(await screen.findByText('Not registered for e-invoice')).toBeOnTheScreen();
});

test('needs a connection for the registration check', async () => {
  const { user } = await renderScreen(<ContactScreen />, { params, profile: staffProfile });
  await user.press(await screen.findByRole('radio', { name: 'Details' }));

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Query e-invoice registration' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('an e-mail address can wrap before its domain', async () => {
  mockApi('get', '/contacts/{id}', { ...contact, email: 'muhasebe@altinbasak.example' });
  const { user } = await renderScreen(<ContactScreen />, { params });

  await user.press(await screen.findByRole('radio', { name: 'Details' }));

  expect(screen.getByText('muhasebe\u200B@altinbasak.example')).toBeOnTheScreen();
});
