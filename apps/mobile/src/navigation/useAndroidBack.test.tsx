import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { renderScreen } from '@/testing';

import { useAndroidBack } from './useAndroidBack';

const listeners = new Set<() => unknown>();
const onBack = jest.fn();

function Subject() {
  useAndroidBack(true, onBack);
  return null;
}

/** Calls the listeners as Android does: newest first, until one consumes the event. */
function pressBackButton(): void {
  act(() => void [...listeners].reverse().some((listener) => listener()));
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    const listener = handler as () => unknown;
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test('the focused screen handles the back button', async () => {
  const { getUrl } = await renderScreen(<Subject />);

  pressBackButton();

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(getUrl()).toBe('/subject');
});

test('a covered screen leaves the back button to the navigator', async () => {
  const { getUrl } = await renderScreen(<Subject />);
  act(() => router.push('/contacts'));

  pressBackButton();

  expect(onBack).not.toHaveBeenCalled();
  expect(getUrl()).toBe('/subject');
});
