import { useEffect, type PropsWithChildren } from 'react';
import { AppState, View } from 'react-native';

import { lockApp, useLockCause } from './lock';
import { LockScreen } from './LockScreen';

/** Android moves the app to the background for the gallery, the share sheet and the passcode. */
const BACKGROUND_TIMEOUT_MS = 60_000;

function useAutomaticLock(): void {
  useEffect(() => {
    let backgroundedAt: number | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') backgroundedAt ??= Date.now();
      if (state !== 'active' || backgroundedAt === undefined) return;
      const elapsedMs = Date.now() - backgroundedAt;
      backgroundedAt = undefined;
      if (elapsedMs < 0 || elapsedMs >= BACKGROUND_TIMEOUT_MS) lockApp('resume');
    });
    return () => {
      subscription.remove();
      // Android can recreate the screens without restarting JavaScript.
      lockApp('resume');
    };
  }, []);
}

/** Covers `children` while the app is locked. They stay mounted, so no draft is lost. */
export function AppLock({ children }: PropsWithChildren) {
  const cause = useLockCause();
  useAutomaticLock();
  return (
    <View className="flex-1">
      <View aria-hidden={cause !== null} collapsable={false} className="flex-1">
        {children}
      </View>
      {cause && <LockScreen cause={cause} />}
    </View>
  );
}
