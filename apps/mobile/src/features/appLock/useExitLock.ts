import { useEffect, useRef } from 'react';

import { useAdapters } from '@/device/adapters';
import { showErrorToast } from '@/feedback';

import { lockApp, unlockApp } from './lock';

/**
 * For a screen that a customer holds: the app locks when the screen unmounts. The returned
 * function wraps a handler so that it authenticates first, and then leaves without locking.
 */
export function useExitLock(): (leaveScreen: () => void) => () => void {
  const { security } = useAdapters();
  const isAuthenticatedRef = useRef(false);

  useEffect(
    () => () => {
      if (!isAuthenticatedRef.current) lockApp('customer');
    },
    []
  );

  return (leaveScreen) => () => {
    unlockApp(security).then((isAuthenticated) => {
      isAuthenticatedRef.current = isAuthenticated;
      if (isAuthenticated) leaveScreen();
    }, showErrorToast);
  };
}
