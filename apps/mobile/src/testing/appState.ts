import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTime } from './render';

const listeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Moves the app to the foreground or the background. */
export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  act(() => [...listeners].forEach((listener) => listener(state)));
  await advanceTime(0);
}
