import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button, Text } from '@/components';
import type { AuthenticationResult } from '@/device/security';
import { advanceTime, renderApp, renderScreen, setAppState } from '@/testing';

import { AppLock } from './AppLock';
import { AppLockSettingsScreen } from './AppLockSettingsScreen';
import { setLockEnabled, useLockSetting } from './lock';
import { useExitLock } from './useExitLock';

function createAdapters(result: AuthenticationResult) {
  return {
    security: {
      authenticateUser: () => Promise.resolve(result),
      setHiddenInAppSwitcher: jest.fn(() => Promise.resolve()),
    },
  };
}

function SigningStep({ onLeave }: { readonly onLeave: () => void }) {
  const requireUnlock = useExitLock();
  return (
    <>
      <Button label="Back" onPress={requireUnlock(onLeave)} />
      <Button label="Continue" onPress={onLeave} />
    </>
  );
}

function SigningFlow() {
  const [isSigning, setIsSigning] = useState(true);
  return (
    <AppLock>
      {isSigning ? <SigningStep onLeave={() => setIsSigning(false)} /> : <Text>Staff screen</Text>}
    </AppLock>
  );
}

async function launchLockedApp(result: AuthenticationResult) {
  useLockSetting.setState({ isEnabled: true });
  await renderApp({ url: '/menu', adapters: createAdapters(result) });
}

async function leaveSigningStep(buttonName: string, result: AuthenticationResult) {
  const { user } = await renderScreen(<SigningFlow />, { adapters: createAdapters(result) });
  await user.press(screen.getByRole('button', { name: buttonName }));
}

beforeEach(() => {
  useLockSetting.setState({ isEnabled: false });
});

test('hides the app after a rejected prompt at launch', async () => {
  await launchLockedApp('rejected');

  expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Menu' })).toBeNull();
});

test.each(['accepted', 'no_screen_lock'] as const)(
  'opens at launch with result %s',
  async (result) => {
    await launchLockedApp(result);

    expect(await screen.findByRole('heading', { name: 'Menu' })).toBeOnTheScreen();
  }
);

test.each([
  { elapsedMs: 59_000, expectedIsLocked: false },
  { elapsedMs: 60_000, expectedIsLocked: true },
  { elapsedMs: -1000, expectedIsLocked: true },
])(
  'after $elapsedMs ms in the background, locked is $expectedIsLocked',
  async ({ elapsedMs, expectedIsLocked }) => {
    setLockEnabled(true);
    await renderScreen(<AppLock />, { adapters: createAdapters('rejected') });

    await setAppState('background');
    jest.setSystemTime(Date.now() + elapsedMs);
    await setAppState('active');

    expect(screen.queryByText('Miyar is locked') !== null).toBe(expectedIsLocked);
  }
);

test('stays on the signing step when going back is rejected', async () => {
  setLockEnabled(true);

  await leaveSigningStep('Back', 'rejected');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('goes back from the signing step after one accepted prompt', async () => {
  setLockEnabled(true);

  await leaveSigningStep('Back', 'accepted');

  expect(await screen.findByText('Staff screen')).toBeOnTheScreen();
});

test('asks the customer to return the phone after the signing step', async () => {
  setLockEnabled(true);

  await leaveSigningStep('Continue', 'accepted');

  expect(screen.getByText(/hand the phone back/)).toBeOnTheScreen();
  expect(screen.queryByText('Staff screen')).toBeNull();
});

test.each(['Back', 'Continue'])('%s needs no prompt while the lock is off', async (buttonName) => {
  await leaveSigningStep(buttonName, 'rejected');

  expect(await screen.findByText('Staff screen')).toBeOnTheScreen();
});

test.each([
  { wasEnabled: false, result: 'accepted', expectedIsEnabled: true },
  { wasEnabled: false, result: 'no_screen_lock', expectedIsEnabled: false },
  { wasEnabled: true, result: 'accepted', expectedIsEnabled: false },
  { wasEnabled: true, result: 'rejected', expectedIsEnabled: true },
] as const)(
  'switching from $wasEnabled with result $result gives $expectedIsEnabled',
  async ({ wasEnabled, result, expectedIsEnabled }) => {
    setLockEnabled(wasEnabled);
    await renderScreen(<AppLockSettingsScreen />, { adapters: createAdapters(result) });

    fireEvent(screen.getByLabelText('Lock Miyar'), 'valueChange', !wasEnabled);
    await advanceTime(0);

    expect(useLockSetting.getState().isEnabled).toBe(expectedIsEnabled);
  }
);

test('hides the app switcher preview while the lock is off', async () => {
  const adapters = createAdapters('accepted');

  await renderApp({ url: '/menu', adapters });
  await screen.findByRole('heading', { name: 'Menu' });

  expect(adapters.security.setHiddenInAppSwitcher).toHaveBeenLastCalledWith(true);
});
