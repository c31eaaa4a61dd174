import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { advanceTime, managerProfile, mockApi, renderApp } from '@/testing';

const challenge = { phone: '+905321234567', expires_in_seconds: 300, resend_in_seconds: 60 };

async function submitPhone(phone = '0532 123 45 67') {
  const { user } = await renderApp({ profile: null });
  await user.paste(await screen.findByLabelText('Mobile phone'), phone);
  await user.press(screen.getByRole('button', { name: 'Send code' }));
  return user;
}

async function submitCode(text = '123456') {
  mockApi('post', '/auth/otp', challenge);
  const user = await submitPhone();
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), text);
  return user;
}

test('sends the number in E.164 format', async () => {
  const requests = mockApi('post', '/auth/otp', challenge);

  await submitPhone('0532 123 45 67');
  await screen.findByLabelText('6-digit code');

  expect(requests[0]?.body).toEqual({ phone: '+905321234567', purpose: 'login', language: 'en' });
});

test('rejects an incomplete number without a request', async () => {
  const requests = mockApi('post', '/auth/otp', challenge);

  await submitPhone('532 12');

  expect(await screen.findByRole('alert')).toHaveTextContent(/valid phone number/);
  expect(requests).toHaveLength(0);
});

test('explains a number with no account', async () => {
  mockApi('post', '/auth/otp', new ApiError('account_not_found', { status: 404 }));

  await submitPhone();

  expect(await screen.findByRole('alert')).toHaveTextContent(/no account for this number/);
});

test('asks for the earlier code when a new one is requested too early', async () => {
  mockApi(
    'post',
    '/auth/otp',
    new ApiError('resend_too_early', { status: 429, params: { retry_after_seconds: 42 } })
  );

  await submitPhone();

  expect(await screen.findByText('You can request a new code in 0:42.')).toBeOnTheScreen();
});

test('offers a new code after 60 seconds', async () => {
  mockApi('post', '/auth/otp', challenge);
  await submitPhone();
  await screen.findByText('You can request a new code in 1:00.');

  await advanceTime(60_500);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('opens Home after a correct code', async () => {
  mockApi('post', '/auth/verify', { token: 'new-token' });
  mockApi('get', '/me', managerProfile);

  await submitCode();

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test.each(['481 205', 'Valid for 5 minutes. Your Miyar code is 481205.'])(
  'reads the code from the pasted text "%s"',
  async (text) => {
    const requests = mockApi('post', '/auth/verify', new ApiError('code_expired', { status: 410 }));

    await submitCode(text);
    await screen.findByRole('alert');

    expect(requests[0]?.body.code).toBe('481205');
  }
);

test('clears a wrong code and shows the attempts left', async () => {
  mockApi('post', '/auth/verify', new ApiError('code_wrong', { params: { attempts_left: 4 } }));

  await submitCode();

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong code. Attempts left: 4.');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('keeps the code when the server is unreachable', async () => {
  mockApi('post', '/auth/verify', new ApiError('network_error'));

  await submitCode('123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Could not reach the server/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});

test.each(['code_locked', 'code_expired'] as const)(
  'accepts no further code after %s',
  async (code) => {
    mockApi('post', '/auth/verify', new ApiError(code));

    await submitCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(/request a new code/i);
    expect(screen.getByLabelText('6-digit code')).toHaveProp('readOnly', true);
  }
);

test('accepts a code again once a locked one is replaced', async () => {
  mockApi('post', '/auth/verify', new ApiError('code_locked', { status: 429 }));
  const user = await submitCode();
  await advanceTime(60_500);

  await user.press(screen.getByRole('button', { name: 'Send a new code' }));
  await screen.findByText(/You can request a new code/);

  expect(screen.getByLabelText('6-digit code')).toHaveProp('readOnly', false);
});

test('disables sending while offline', async () => {
  await renderApp({ profile: null, isOnline: false });

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
});
