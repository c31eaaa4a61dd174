import 'react-native-gesture-handler/jestSetup';

import { FakeWebSocket } from './FakeWebSocket';

Object.assign(globalThis, { WebSocket: FakeWebSocket });

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock')
);
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual<object>('react-native-keyboard-controller/jest'),
  useKeyboardState: (selectState: (state: object) => unknown) =>
    selectState({ isVisible: false, height: 0 }),
}));

// expo-router's testing library installs Reanimated's mock, which lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-reanimated', () =>
  jest.requireMock<object>('react-native-reanimated/mock')
);

// Without Nitro, MMKV uses its own in-memory implementation.
jest.mock('react-native-nitro-modules', () => ({}));

jest.mock('expo-crypto', () => jest.requireActual<object>('./expoCrypto'));

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
  ...jest.requireActual<object>('./BottomSheetModal'),
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));
