import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/device/adapters';
import { AppLock, AppSwitcherProtection } from '@/features/appLock';
import { ChallengePrefetch } from '@/features/chip';
import { IssuePromptHost } from '@/features/documents';
import { KycFormPrefetch } from '@/features/kycForm';
import { LiveUpdates } from '@/features/live';
import { QueueSync } from '@/features/sync';
import { useSessionStore } from '@/session';
import { ProfileRefresh } from '@/session/ProfileRefresh';

// From iOS 26 the back swipe starts anywhere by default, so a signature stroke would trigger it.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

export function SignedInLayout() {
  const isSignedIn = useSessionStore(({ session }) => session !== null);
  const { sharing } = useAdapters();

  // This layout unmounts when the session ends.
  useEffect(() => () => sharing.deleteSharedFiles(), [sharing]);

  // Screens and open sheets unmount in the render that ends the session, before they can read it.
  if (!isSignedIn) return null;
  return (
    <AppLock>
      <BottomSheetModalProvider>
        <Stack screenOptions={screenOptions}>
          <Stack.Screen name="(tabs)" />
        </Stack>
        <AppSwitcherProtection />
        <ChallengePrefetch />
        <IssuePromptHost />
        <KycFormPrefetch />
        <LiveUpdates />
        <ProfileRefresh />
        <QueueSync />
      </BottomSheetModalProvider>
    </AppLock>
  );
}
