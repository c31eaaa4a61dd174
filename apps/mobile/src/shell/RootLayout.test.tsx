import { screen } from '@testing-library/react-native';

import { createMemorySecureStorage, renderApp } from '@/testing';

test('sends a signed-out user from a protected link to sign-in', async () => {
  await renderApp({ url: '/menu', profile: null });

  expect(await screen.findByRole('heading', { name: 'Sign in to Miyar' })).toBeOnTheScreen();
});

test('leads from an unknown link to Home', async () => {
  const { user, getUrl } = await renderApp({ url: '/no-such-screen' });

  await user.press(await screen.findByRole('button', { name: 'Go to Home' }));

  expect(getUrl()).toBe('/');
});

test('starts on Retry after secure storage failed', async () => {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const secureStorage = createMemorySecureStorage();
  jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
  const { user } = await renderApp({ profile: null, adapters: { secureStorage } });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('heading', { name: 'Sign in to Miyar' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
