import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { type AccountEntry, ApiError } from '@/api';
import {
  buildContact,
  mainBranch,
  mockApi,
  renderScreen,
  secondBranch,
  setOnline,
  staffProfile,
} from '@/testing';

import { EditContactScreen } from './ContactEditorScreen';
import { ContactScreen } from './ContactScreen';
import { FOREIGN_TAX_ID } from './schema';
import { TransactionScreen } from './TransactionScreen';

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

test('collects the whole balance in the chosen branch', async () => {
  const requests = mockApi('post', '/contacts/{id}/transactions', payment);
  const { user } = await renderScreen(<TransactionScreen />, { params });

  await user.press(await screen.findByRole('button', { name: 'Whole balance' }));
  await user.press(screen.getByRole('button', { name: 'Payment method' }));
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'card');
  await user.press(screen.getByRole('button', { name: 'Done' }));
  await user.press(screen.getByRole('button', { name: `Branch: ${mainBranch.name}` }));
  await user.press(screen.getByRole('radio', { name: secondBranch.name }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({
      kind: 'collection',
      amount: '1500.5',
      payment_method: 'card',
      branch_id: secondBranch.id,
    })
  );
});

async function submitCashAboveLimit() {
  const limitError = new ApiError('cash_limit_exceeded', {
    status: 409,
    params: { total: '31500.5', limit: '30000' },
  });
  mockApi('post', '/contacts/{id}/transactions', limitError);
  const { user } = await renderScreen(<TransactionScreen />, { params });
  await user.press(await screen.findByRole('button', { name: 'Whole balance' }));
  await user.press(screen.getByRole('button', { name: 'Payment method' }));
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'cash');
  await user.press(screen.getByRole('button', { name: 'Done' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Above the cash limit');
  return { user, requests: mockApi('post', '/contacts/{id}/transactions', payment) };
}

test('saves cash above the limit after a confirmation', async () => {
  const { user, requests } = await submitCashAboveLimit();

  await user.press(screen.getByRole('button', { name: 'Save anyway' }));

  await waitFor(() => expect(requests[0]?.body).toMatchObject({ confirms_cash_limit: true }));
});

test('saves nothing when the cash warning is cancelled', async () => {
  const { user, requests } = await submitCashAboveLimit();

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  expect(requests).toHaveLength(0);
});

test('saves a foreign customer with their placeholder tax ID', async () => {
  const foreignContact = buildContact({ tax_id: FOREIGN_TAX_ID });
  mockApi('get', '/contacts/{id}', foreignContact);
  const requests = mockApi('put', '/contacts/{id}', foreignContact);
  const { user } = await renderScreen(<EditContactScreen />, { params });

  await user.press(await screen.findByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({
      name: contact.name,
      tax_id: FOREIGN_TAX_ID,
      expected_version: 1,
    })
  );
});
