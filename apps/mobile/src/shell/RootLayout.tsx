import { Stack } from 'expo-router';

import { useSessionStore } from '@/session';

import { AppProviders } from './AppProviders';
import { useAppliedPreferences, useStartup } from './useStartup';

export function RootLayout() {
  useAppliedPreferences();
  const isStarted = useStartup();
  const isSignedIn = useSessionStore(({ session }) => session !== null);

  if (!isStarted) return null;
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}
