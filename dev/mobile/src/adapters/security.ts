import type { DeviceSecurity } from '@/device/security';

import { createDevSetting } from '../devSetting';

export const biometricsSetting = createDevSetting('biometrics', 'Biometrics', [
  'accepted',
  'rejected',
  'no_screen_lock',
]);

export const security: DeviceSecurity = {
  authenticateUser: () => Promise.resolve(biometricsSetting.getValue()),
  // A browser has no app switcher.
  setHiddenInAppSwitcher: () => Promise.resolve(),
};
