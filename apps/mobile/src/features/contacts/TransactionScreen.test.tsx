import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError, type AccountEntry } from '@/api';
import { buildContact, mainBranch, mockApi, renderScreen, secondBranch } from '@/testing';

import { TransactionScreen } from './TransactionScreen';

const contact = buildContact();

const collection: AccountEntry = {
  id: 'entry-1',
  branch_id: mainBranch.id,
  kind: 'collection',
  amount: '-1500.5',
  is_reversal: false,
  is_reversed: false,
  created_at: '2027-01-08T09:00:00Z',
  created_by_name: 'Selin Demir',
};

async function enterWholeBalance(paymentMethod: string) {
  mockApi('get', '/contacts/{id}', contact);
  mockApi('get', '/contacts/{id}/account', { balance: '1500.5', items: [], next_cursor: null });
  const { user, pressButton } = await renderScreen(<TransactionScreen />, {
    params: { id: contact.id },
  });
  await pressButton('Whole balance');
  await pressButton('Payment method');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', paymentMethod);
  await pressButton('Done');
  return { user, pressButton };
}

async function submitCashAboveLimit() {
  const params = { total: '31500.5', limit: '30000' };
  mockApi(
    'post',
    '/contacts/{id}/transactions',
    new ApiError('cash_limit_exceeded', { status: 409, params })
  );
  const { pressButton } = await enterWholeBalance('cash');
  await pressButton('Save');
  await screen.findByText('Above the cash limit');
  return { pressButton, requests: mockApi('post', '/contacts/{id}/transactions', collection) };
}

test('collects the whole balance in the chosen branch', async () => {
  const requests = mockApi('post', '/contacts/{id}/transactions', collection);
  const { user, pressButton } = await enterWholeBalance('card');

  await pressButton(`Branch: ${mainBranch.name}`);
  await user.press(screen.getByRole('radio', { name: secondBranch.name }));
  await pressButton('Save');

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({
      kind: 'collection',
      amount: '1500.5',
      payment_method: 'card',
      branch_id: secondBranch.id,
    })
  );
});

test('saves cash above the limit after a confirmation', async () => {
  const { pressButton, requests } = await submitCashAboveLimit();

  await pressButton('Save anyway');

  await waitFor(() => expect(requests[0]?.body).toMatchObject({ confirms_cash_limit: true }));
});

test('saves nothing when the cash warning is cancelled', async () => {
  const { pressButton, requests } = await submitCashAboveLimit();

  await pressButton('Cancel');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  expect(requests).toHaveLength(0);
});
