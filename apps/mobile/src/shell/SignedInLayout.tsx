import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';

import { AppLock } from '@/features/appLock';
import { useSessionStore } from '@/session';

import * as sessionServices from './services.registry';

// From iOS 26 the back swipe starts anywhere by default, so a signature stroke would trigger it.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

export function SignedInLayout() {
  const isSignedIn = useSessionStore(({ session }) => session !== null);

  // Screens and open sheets unmount in the render that ends the session, before they can read it.
  if (!isSignedIn) return null;
  return (
    <AppLock>
      <BottomSheetModalProvider>
        <Stack screenOptions={screenOptions}>
          <Stack.Screen name="(tabs)" />
        </Stack>
        {Object.entries(sessionServices).map(([name, Service]) => (
          <Service key={name} />
        ))}
      </BottomSheetModalProvider>
    </AppLock>
  );
}
