import { useNavigation } from 'expo-router';

import { goBack } from './goBack';

/** Runs `navigate`. The default goes back. */
export type LeaveScreen = (navigate?: () => void) => void;

/**
 * Returns the function that leaves this screen after a request. It does nothing once the user has
 * left, because navigating then would remove another screen.
 */
export function useLeaveScreen(): LeaveScreen {
  const navigation = useNavigation();
  return (navigate = goBack) => {
    if (navigation.isFocused()) navigate();
  };
}
