import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing';

import { SearchInput } from './SearchInput';

const createLayoutEvent = (width: number) => ({ nativeEvent: { layout: { width } } });

test.each([
  [150, 'Search by name'],
  [149, 'Search'],
])('a placeholder of width 150 in an input of width %i reads "%s"', async (width, expected) => {
  await renderScreen(<SearchInput placeholder="Search by name" onSearch={jest.fn()} />);
  const measuredText = screen.getByText('Search by name', { includeHiddenElements: true });
  const input = screen.getByLabelText('Search by name');

  fireEvent(measuredText, 'layout', createLayoutEvent(150));
  fireEvent(input, 'layout', createLayoutEvent(width));

  expect(input).toHaveProp('placeholder', expected);
});
