import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { View } from 'react-native';

import { renderScreen } from '@/testing';

import { openVerification } from './routes';

test('a double tap opens a record once', async () => {
  const { getUrl } = await renderScreen(<View />);

  act(() => openVerification('record-1'));
  act(() => openVerification('record-1'));
  act(() => router.back());

  expect(getUrl()).toBe('/subject');
});
