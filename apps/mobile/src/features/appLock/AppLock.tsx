import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState, View } from 'react-native';

import { lockApp, useLockCause, useLockSetting } from './lock';
import { LockScreen } from './LockScreen';

/** Android moves the app to the background for the gallery, the share sheet and the passcode. */
const BACKGROUND_TIMEOUT_MS = 60_000;

/** Locks the app after the background timeout. Returns true while the app is in the background. */
function useBackgroundLock(): boolean {
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => {
    let backgroundedAt: number | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        backgroundedAt ??= Date.now();
        setIsInBackground(true);
      }
      if (state !== 'active' || backgroundedAt === undefined) return;
      const elapsedMs = Date.now() - backgroundedAt;
      backgroundedAt = undefined;
      if (elapsedMs < 0 || elapsedMs >= BACKGROUND_TIMEOUT_MS) lockApp('resume');
      setIsInBackground(false);
    });
    return () => {
      subscription.remove();
      // Android can recreate the screens without restarting JavaScript.
      lockApp('resume');
    };
  }, []);
  return isInBackground;
}

/** Covers `children` while the app is locked. They stay mounted, so no draft is lost. */
export function AppLock({ children }: PropsWithChildren) {
  const cause = useLockCause();
  const { isEnabled } = useLockSetting();
  const isInBackground = useBackgroundLock();
  return (
    <View className="flex-1">
      <View aria-hidden={cause !== null} collapsable={false} className="flex-1">
        {children}
      </View>
      {/* Without this cover, the screen would show on return until the lock has rendered. */}
      {isEnabled && isInBackground && <View className="absolute inset-0 bg-background" />}
      {cause && <LockScreen cause={cause} />}
    </View>
  );
}
