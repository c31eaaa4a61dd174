import { screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { ApiError, type SmsBalance, type SmsIntegration } from '@/api';
import { mockApi, renderScreen, setOnline } from '@/testing';

import { SmsAccountScreen } from './SmsAccountScreen';
import { SmsCard } from './SmsCard';

const defaultIntegration: SmsIntegration = { server_ip_addresses: ['203.0.113.10'] };
const connectedIntegration: SmsIntegration = {
  ...defaultIntegration,
  account: {
    sms_provider: 'verimor',
    sender_name: 'ORNEKKUYUM',
    connected_at: '2027-01-08T09:00:00Z',
  },
};

async function openForm() {
  mockApi('get', '/integrations/sms', defaultIntegration);
  const { user } = await renderScreen(<SmsAccountScreen />);
  await screen.findByLabelText('Username');
  return user;
}

async function submitAccount() {
  const user = await openForm();
  await user.press(screen.getByRole('radio', { name: 'GoldMesaj' }));
  await user.paste(screen.getByLabelText('Username'), 'ornek');
  await user.paste(screen.getByLabelText('API password'), 'secret');
  await user.paste(screen.getByLabelText('Sender name'), 'ORNEK');
  await user.press(screen.getByRole('button', { name: 'Check and connect' }));
}

async function openConnectedCard(balance: SmsBalance | ApiError = { credit_count: 1250 }) {
  mockApi('get', '/integrations/sms', connectedIntegration);
  mockApi('get', '/integrations/sms/balance', balance);
  const { user } = await renderScreen(<SmsCard />);
  await screen.findByText('Connected');
  return user;
}

test('sends the credentials of the chosen provider', async () => {
  const requests = mockApi('put', '/integrations/sms', connectedIntegration);

  await submitAccount();

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({
      sms_provider: 'goldmesaj',
      username: 'ornek',
      password: 'secret',
      sender_name: 'ORNEK',
    })
  );
});

test('lists the approved sender names after a rejection', async () => {
  const params = { approved_names: 'ORNEKKUYUM, ORNEKALTIN' };
  mockApi('put', '/integrations/sms', new ApiError('sms_sender_rejected', { status: 502, params }));

  await submitAccount();

  expect(await screen.findByRole('alert')).toHaveTextContent(/ORNEKKUYUM, ORNEKALTIN/);
});

test('copies the server address for Verimor’s allow-list', async () => {
  const user = await openForm();

  await user.press(screen.getByText('203.0.113.10'));

  expect(setStringAsync).toHaveBeenCalledWith('203.0.113.10');
});

test('shows the balance', async () => {
  await openConnectedCard();

  expect(await screen.findByText('1,250 credits')).toBeOnTheScreen();
});

test('warns about a low balance', async () => {
  await openConnectedCard({ credit_count: 3 });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Buy credits/);
});

test('says what to do when the provider refuses the balance request', async () => {
  await openConnectedCard(new ApiError('sms_ip_not_allowed', { status: 502 }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Add the server IP/);
});

test('names the number that received the test message', async () => {
  mockApi('post', '/integrations/sms/test', undefined);
  const user = await openConnectedCard();

  await user.press(screen.getByRole('button', { name: 'Send me a test message' }));

  expect(await screen.findByText('Test message sent to 0532 000 00 01')).toBeOnTheScreen();
});

test('disables the test message while offline', async () => {
  await openConnectedCard();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Send me a test message' })).toBeDisabled();
});

test('returns to the default account after a confirmed disconnection', async () => {
  const user = await openConnectedCard();
  mockApi(
    'delete',
    '/integrations/sms',
    () => void mockApi('get', '/integrations/sms', defaultIntegration)
  );

  await user.press(screen.getByRole('button', { name: 'Disconnect' }));
  const dialog = within(screen.getByLabelText('Disconnect the SMS account?'));
  await user.press(dialog.getByRole('button', { name: 'Disconnect' }));

  expect(await screen.findByText('Not connected')).toBeOnTheScreen();
});
