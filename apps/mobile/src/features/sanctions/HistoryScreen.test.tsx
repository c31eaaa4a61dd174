import { screen } from '@testing-library/react-native';

import { mockApi, renderScreen, sampleSanctionsQuery } from '@/testing';

import { HistoryScreen } from './HistoryScreen';

test('a row of the history opens the logged result', async () => {
  mockApi('get', '/sanctions/queries', { items: [sampleSanctionsQuery], next_cursor: null });
  const { user, getUrl } = await renderScreen(<HistoryScreen />);

  await user.press(await screen.findByRole('button', { name: /Hüseyin Misali/ }));

  expect(getUrl()).toContain('/sanctions/queries/query-1');
});
