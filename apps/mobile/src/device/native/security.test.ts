import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { applyLanguagePreference } from '@/i18n';

import { security } from './security';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(() => Promise.resolve(1)),
  authenticateAsync: jest.fn(() => Promise.resolve({ success: true })),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test('accepts the user of a phone that has only a passcode', async () => {
  expect(await security.authenticateUser('Unlock')).toBe('accepted');
});

test("labels the prompt's cancel button in the app's language", async () => {
  applyLanguagePreference('tr', null);

  await security.authenticateUser('Kilidi aç');

  expect(jest.mocked(authenticateAsync).mock.lastCall?.[0]?.cancelLabel).toBe('Vazgeç');
});

test('rejects a cancelled prompt', async () => {
  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error: 'user_cancel' });

  expect(await security.authenticateUser('Unlock')).toBe('rejected');
});

test('reports a phone with no screen lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValueOnce(SecurityLevel.NONE);

  expect(await security.authenticateUser('Unlock')).toBe('no_screen_lock');
});

test.each([
  { platform: 'ios', expectedCall: enableAppSwitcherProtectionAsync },
  { platform: 'android', expectedCall: preventScreenCaptureAsync },
] as const)('hides the app switcher preview on $platform', async ({ platform, expectedCall }) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await security.setHiddenInAppSwitcher(true);

  expect(expectedCall).toHaveBeenCalledTimes(1);
});
