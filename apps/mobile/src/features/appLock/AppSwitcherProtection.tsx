import { useEffect } from 'react';

import { useAdapters } from '@/device/adapters';

/** Applies to every signed-in screen, because lists and documents show identities too. */
export function AppSwitcherProtection() {
  const { security } = useAdapters();
  useEffect(() => {
    void security.setHiddenInAppSwitcher(true);
    return () => void security.setHiddenInAppSwitcher(false);
  }, [security]);
  return null;
}
