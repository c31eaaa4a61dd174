import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '@/api';
import { useColors } from '@/theme';

/** Returns a pull-to-refresh control that spins for the user's pull, not for background refetches. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  const colors = useColors();

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      // An offline refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.accent}
    />
  );
}
