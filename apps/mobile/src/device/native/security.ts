import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { getTranslator } from '@/i18n';

import type { DeviceSecurity } from '../security';

const MAX_BLUR_INTENSITY = 1;

export const security: DeviceSecurity = {
  async authenticateUser(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no_screen_lock';
    const { success } = await authenticateAsync({
      promptMessage,
      // The library's default is "Cancel" in every language.
      cancelLabel: getTranslator().t('common.cancel'),
      requireConfirmation: false,
    });
    return success ? 'accepted' : 'rejected';
  },

  setHiddenInAppSwitcher(isHidden) {
    // Android hides the preview through FLAG_SECURE, which also blocks screenshots.
    if (Platform.OS === 'android') {
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
