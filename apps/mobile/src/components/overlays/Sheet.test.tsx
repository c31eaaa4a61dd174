import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderScreen } from '@/testing';

import { Text } from '../content/Text';
import { Sheet } from './Sheet';

function renderSheet() {
  return renderScreen(
    <Sheet isOpen onClose={jest.fn()} title="Title">
      <Text>Body</Text>
    </Sheet>
  );
}

test('only the body scrolls', async () => {
  await renderSheet();

  const scrollView = screen.UNSAFE_getByType(BottomSheetScrollView);

  expect(within(scrollView).getByText('Body')).toBeOnTheScreen();
  expect(within(scrollView).queryByText('Title')).toBeNull();
  expect(within(scrollView).queryByRole('button', { name: 'Close' })).toBeNull();
});

test('the height is the sum of the handle, the header and the body', async () => {
  await renderSheet();

  fireEvent(screen.getByText('Title'), 'layout', { nativeEvent: { layout: { height: 56 } } });
  fireEvent(screen.getByText('Body'), 'contentSizeChange', 390, 300);

  expect(screen.UNSAFE_getByType(BottomSheetModal).props).toMatchObject({
    enableDynamicSizing: false,
    snapPoints: [20 + 56 + 300],
  });
});
