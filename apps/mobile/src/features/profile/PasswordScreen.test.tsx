import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { mockApi, renderScreen } from '@/testing';

import { PasswordScreen } from './PasswordScreen';

async function enterPassword(password: string) {
  mockApi('get', '/me/password', { has_password: true, needs_current_password: false });
  const { user } = await renderScreen(<PasswordScreen />);
  await user.paste(await screen.findByLabelText('New password'), password);
  return user;
}

test('saves the password with its spaces', async () => {
  const requests = mockApi('put', '/me/password', undefined);
  const user = await enterPassword(' altın terazi ');

  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(requests[0]?.body.new_password).toBe(' altın terazi '));
});

test('rejects a short password', async () => {
  await enterPassword('1234567');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
});

test('reveals the password on request', async () => {
  const user = await enterPassword('altın terazi');

  await user.press(screen.getByRole('button', { name: 'Show' }));

  expect(screen.getByLabelText('New password')).toHaveProp('secureTextEntry', false);
});

test('asks for the current password once the sign-in is no longer recent', async () => {
  const user = await enterPassword('altın terazi');
  mockApi('get', '/me/password', { has_password: true, needs_current_password: true });
  mockApi(
    'put',
    '/me/password',
    new ApiError('validation_failed', { errors: [{ field: 'current_password', code: 'required' }] })
  );

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByLabelText('Current password')).toBeOnTheScreen();
});
