import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { DeviceSecurity } from '@/device/security';
import { cancelConfirmations, showToast } from '@/feedback';
import { getTranslator } from '@/i18n';
import { createPreferenceStore } from '@/storage';

/** `resume` is a launch or a return from the background. `customer` follows the signing step. */
export type LockCause = 'resume' | 'customer';

/** The setting belongs to the phone and outlives a sign-out, since the SMS code may arrive on it. */
export const useLockSetting = createPreferenceStore('app-lock', { isEnabled: false });

/** `cause` is null once the user has authenticated. It has no effect while the setting is off. */
const useLockState = create<{ cause: LockCause | null }>(() => ({ cause: 'resume' }));

/** Returns null while the app is unlocked. */
export function useLockCause(): LockCause | null {
  const { isEnabled } = useLockSetting();
  const { cause } = useLockState();
  return isEnabled ? cause : null;
}

export function lockApp(cause: LockCause): void {
  useLockState.setState({ cause });
  if (!useLockSetting.getState().isEnabled) return;
  // The keyboard and dialogs are native windows, which the lock screen cannot cover.
  Keyboard.dismiss();
  cancelConfirmations();
}

/** Authenticates the user if the setting is on. Resolves with true if they may continue. */
export async function unlockApp(security: DeviceSecurity): Promise<boolean> {
  if (!useLockSetting.getState().isEnabled) return true;
  const { t } = getTranslator();
  const result = await security.authenticateUser(t('appLock.prompt'));
  if (result === 'rejected') return false;
  if (result === 'no_screen_lock') {
    // Removing the screen lock required the passcode, and nothing is left to check against.
    useLockSetting.setState({ isEnabled: false });
    showToast(t('appLock.turnedOff'), 'warning');
  }
  useLockState.setState({ cause: null });
  return true;
}

/** Changes the setting for a user who has just authenticated. */
export function setLockEnabled(isEnabled: boolean): void {
  useLockState.setState({ cause: null });
  useLockSetting.setState({ isEnabled });
}
