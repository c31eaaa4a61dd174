import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { managerProfile, mockApi, renderApp } from '@/testing';

async function submitPassword() {
  const { user } = await renderApp({ profile: null });
  await user.paste(await screen.findByLabelText('Mobile phone'), '0532 123 45 67');
  await user.press(screen.getByRole('radio', { name: 'Password' }));
  await user.paste(screen.getByDisplayValue(''), 'altın terazi');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('opens on the SMS tab', async () => {
  await renderApp({ profile: null });

  expect(await screen.findByRole('radio', { name: 'SMS' })).toBeChecked();
});

test('signs in with the number that was typed on the SMS tab', async () => {
  mockApi('get', '/me', managerProfile);
  const requests = mockApi('post', '/auth/password', { token: 'new-token' });

  await submitPassword();

  await screen.findByRole('heading', { name: 'Today' });
  expect(requests[0]?.body).toEqual({
    phone: '+905321234567',
    password: 'altın terazi',
    device_name: 'Test phone',
  });
});

test('points to SMS when the password is locked', async () => {
  mockApi('post', '/auth/password', new ApiError('password_locked', { status: 429 }));

  await submitPassword();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Sign in by SMS/);
});
